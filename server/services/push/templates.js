import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import {
  templateContentSchema,
  templateProblems,
} from "../../../rules/index.js";
import {
  addVersion,
  makeCurrentAgain,
  newestVersion,
} from "./templateVersions.js";
import { invalid, parseOrReject, waitForRow } from "./verdicts.js";

function checkedContent(draft) {
  const content = parseOrReject(templateContentSchema, draft);
  const [problem] = templateProblems(content);
  if (problem) throw invalid(problem.message);
  return content;
}

export async function applyTemplate(push, { entityId, op, payload }) {
  const { rows } = push;
  const freshId = randomUUID();
  const {
    versionId = freshId,
    archived = op === "delete" ? true : undefined,
    ...draft
  } = payload;

  const isEdit = archived === undefined || "steps" in draft || "name" in draft;
  if (isEdit) {
    const newest = await newestVersion(rows, entityId);
    // A change of the name alone keeps the steps.
    const kept =
      "steps" in draft ? { name: newest?.content.name } : newest?.content;
    const content = checkedContent({ ...kept, ...draft });
    const taken = await rows.find("templateVersions", versionId);
    if (taken && taken.templateId !== entityId) {
      throw invalid("versionId: this names another checklist's version.");
    }
    // An edited copy of a downloaded row still names the version it was read as.
    if (!isDeepStrictEqual(taken?.content, content)) {
      const unused = taken ? freshId : versionId;
      await addVersion(push, { id: entityId, versionId: unused, content });
      if (push.isResent && newest?.createdAt > push.now) {
        await makeCurrentAgain(rows, newest);
      }
    }
  }

  const current = await newestVersion(rows, entityId);
  if (!current) waitForRow(push);
  if (current && archived !== undefined) {
    rows.put("templateVersions", { ...current, archived });
  }
}
