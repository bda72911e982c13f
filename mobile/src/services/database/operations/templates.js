import {
  templateContentSchema,
  templateProblems,
} from "../../../../../rules/index.js";
import { record } from "../outbox.js";
import { currentTemplate } from "../queries/templates.js";
import { notOnPhone, parseOrRefuse, Refusal } from "../refusal.js";

/** Adds a version, and answers it. The server may give it another number. */
export async function saveTemplate(tx, { id = tx.newId(), content }) {
  const checklist = parseOrRefuse(templateContentSchema, content);
  const problems = templateProblems(checklist);
  if (problems.length > 0) {
    throw new Refusal("invalid", problems[0].message, problems);
  }
  const current = await currentTemplate(tx, { templateId: id });
  const versionId = tx.newId();
  const payload = { ...checklist, versionId };
  await record(tx, { entity: "template", entityId: id, payload });
  const template = {
    ...payload,
    id,
    version: (current?.version ?? 0) + 1,
    archived: current?.archived ?? false,
    createdAt: tx.now(),
    provisional: true,
  };
  await tx.put("templates", template);
  return template;
}

export async function archiveTemplate(tx, { id, archived = true }) {
  const current = await currentTemplate(tx, { templateId: id });
  if (!current) throw notOnPhone("templates");
  await record(tx, { entity: "template", entityId: id, payload: { archived } });
  await tx.put("templates", { ...current, archived });
}
