import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { derivedId, starters, templateProblems } from "../../rules/index.js";
import { refusal } from "../errors.js";
import { changeWorkspace } from "./access.js";
import { addVersion, newestVersion } from "./push/templateVersions.js";
import { Rejected } from "./push/verdicts.js";
import { WorkingSet } from "./push/workingSet.js";
import { templateView } from "./views.js";

export const starterTemplateId = (workspaceId, starter) =>
  derivedId(workspaceId, starter.id);

export async function installStarters(trx, { workspaceId, rev, trades, now }) {
  const rows = new WorkingSet(trx, { workspaceId, rev });
  for (const starter of starters) {
    if (!trades?.includes(starter.trade)) continue;
    await addVersion(
      { rows, now: now.toISOString() },
      {
        id: starterTemplateId(workspaceId, starter),
        versionId: randomUUID(),
        content: starter.content,
      },
    );
  }
  await rows.save();
}

/** Adds a version, unless this content is the current one. */
export async function saveTemplate(context, caller, { id, content }) {
  const [problem] = templateProblems(content);
  if (problem) throw refusal("invalid_request", problem.message);

  return changeWorkspace(context, caller, "office", async (trx, locked) => {
    const rows = new WorkingSet(trx, locked);
    const newest = await newestVersion(rows, id).catch((error) => {
      throw error instanceof Rejected
        ? refusal("forbidden", error.message)
        : error;
    });
    if (isDeepStrictEqual(newest?.content, content))
      return templateView(newest);
    const version = await addVersion(
      { rows, now: context.now().toISOString() },
      { id, versionId: randomUUID(), content },
    );
    await rows.save();
    return templateView(version);
  });
}
