import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import {
  derivedId,
  templateContentSchema,
  templateProblems,
} from "../../../rules/index.js";
import { invalid, parseOrReject, waitForRow } from "./verdicts.js";

export async function newestVersion(rows, templateId) {
  const versions = await rows.children("templateVersions", templateId);
  return versions.sort((a, b) => b.version - a.version)[0];
}

function checkedContent(draft) {
  const content = parseOrReject(templateContentSchema, draft);
  const [problem] = templateProblems(content);
  if (problem) throw invalid(problem.message);
  return content;
}

export async function addVersion({ rows, now }, { id, versionId, content }) {
  const newest = await newestVersion(rows, id);
  return rows.put("templateVersions", {
    id: versionId,
    templateId: id,
    version: (newest?.version ?? 0) + 1,
    content,
    archived: newest?.archived ?? false,
    createdAt: now,
  });
}

// No phone can send a copy again after a restore, so its id says what it copies.
const RANDOM_DIGITS = 8;
const copyPrefix = ({ templateId, content }) =>
  derivedId("copy", templateId, JSON.stringify(content)).slice(
    0,
    -RANDOM_DIGITS,
  );

const addCopy = (rows, { templateId, content, createdAt }, versionId) =>
  addVersion({ rows, now: createdAt }, { id: templateId, versionId, content });

/** Versions are numbered as they arrive, so a copy of the newer one goes on top. */
const makeCurrentAgain = (rows, newer) =>
  addCopy(rows, newer, copyPrefix(newer) + randomUUID().slice(-RANDOM_DIGITS));

/** The version with this id. A copy that a restore lost is made again. */
export async function recoverVersion(rows, templateId, versionId) {
  const stored = await rows.find("templateVersions", versionId);
  if (stored) return stored;
  const original = (await rows.children("templateVersions", templateId)).find(
    (version) => versionId.startsWith(copyPrefix(version)),
  );
  if (!original) return undefined;
  const newest = await newestVersion(rows, templateId);
  const copy = await addCopy(rows, original, versionId);
  if (copyPrefix(newest) !== copyPrefix(copy)) {
    await makeCurrentAgain(rows, newest);
  }
  return copy;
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
