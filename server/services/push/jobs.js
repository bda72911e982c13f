import {
  applyJobChange,
  isFinished,
  isTransition,
  jobSchema,
  MERGED,
  OFFICE_JOB_FIELDS,
  pickFields,
  POSITION_FIELDS,
  UNWORKED,
} from "../../../rules/index.js";
import { listMembers } from "../../queries/memberships.js";
import { lastVersionByOthers, saveJob, saveOfficeChange } from "./jobRows.js";
import { newestVersion, recoverVersion } from "./templateVersions.js";
import {
  invalid,
  parseOrReject,
  Rejected,
  waitForRow,
  Waiting,
} from "./verdicts.js";
import { recordTransition, visitFor } from "./visits.js";

/** The run that a change was made in, for a sender that did not name it. */
function runOf(job, { run, version, status }) {
  if (run) return run;
  // A whole row that was read before the job was finished is no reopen.
  const sawAt = status === "scheduled" ? job.version : job.runVersion;
  if (version === undefined || version >= sawAt) return job.run;
  return status === "scheduled" ? 0 : Math.max(1, job.run - 1);
}

/**
 * A client may send back a whole row to change one field. The status and the
 * version id that it only read are no changes, and must not reopen or work the job.
 */
function withoutCopiedFields({ userId }, stored, payload) {
  const { status, siteId, assigneeId, version } = payload;
  if (!(stored && status && siteId && assigneeId)) return payload;
  const change = { ...payload };
  const isOwnWork = assigneeId === userId && isTransition(payload);
  if (status === stored.status || (version < stored.version && !isOwnWork)) {
    delete change.status;
  }
  if (payload.templateVersionId === stored.templateVersionId) {
    delete change.templateVersionId;
  }
  return change;
}

async function namedVersion(rows, templateId, fields) {
  if (fields.templateVersionId) {
    return recoverVersion(rows, fields.templateVersionId);
  }
  if (!fields.templateVersion) return newestVersion(rows, templateId);
  const versions = await rows.children("templateVersions", templateId);
  return versions.find(({ version }) => version === fields.templateVersion);
}

/** Checks what the office's fields point to, and settles the template version. */
async function checkedOfficeFields(push, job, change) {
  const { rows } = push;
  const fields = pickFields(change, OFFICE_JOB_FIELDS);
  if (fields.siteId) await rows.require("sites", fields.siteId, "siteId");
  if (fields.assigneeId) {
    push.members ??= await listMembers(rows.trx, rows.workspaceId);
    if (!push.members.some(({ userId }) => userId === fields.assigneeId)) {
      throw invalid("assigneeId: this person is not in the company.");
    }
  }
  const templateId = fields.templateId ?? job.templateId;
  const keepsVersion =
    templateId === job?.templateId &&
    !fields.templateVersionId &&
    !fields.templateVersion;
  if (keepsVersion) return fields;

  const version = await namedVersion(rows, templateId, fields);
  if (!version) throw new Waiting("templateId");
  if (version.templateId !== templateId) {
    throw invalid("templateVersionId: this is another checklist's version.");
  }
  return {
    ...fields,
    templateVersionId: version.id,
    templateVersion: version.version,
  };
}

async function applyOfficeFields(push, stored, { entityId, payload }) {
  if (!stored) parseOrReject(jobSchema, payload);
  const fields = await checkedOfficeFields(push, stored, payload);
  const job = stored ?? { id: entityId, ...UNWORKED, routeOrder: 0, run: 1 };
  // A phone reopens only what it saw finished, though that finish may come later.
  const sawFinish = push.keepsHistory && payload.run === job.run;
  const reopens =
    payload.status === "scheduled" && (isFinished(job) || sawFinish);
  const change = reopens
    ? { ...fields, status: "scheduled", run: runOf(job, payload) }
    : fields;
  const base = reopens && sawFinish ? { ...job, status: "completed" } : job;
  return saveOfficeChange(push, stored, applyJobChange(base, change));
}

async function applyTransition(push, job, payload) {
  const { now } = push;
  const { status, visit: seen, basis, skipReason } = payload;
  const run = runOf(job, payload);
  const change = {
    ...pickFields(payload, POSITION_FIELDS),
    status: status === "scheduled" ? undefined : status,
    startedAt: payload.startedAt ?? (status === "started" ? now : null),
    completedAt: payload.completedAt ?? now,
    skippedAt: payload.skippedAt ?? now,
    skipReason,
    basis,
    run,
  };
  const visit = await visitFor(push, job, { run, seen });
  const conflict = await recordTransition(push, job, visit, change);
  if (!push.sender.removed) {
    const current = await push.rows.find("jobs", job.id);
    await saveJob(push, current, applyJobChange(current, change));
  }
  return conflict;
}

export async function applyJob(push, { entityId, op, payload: sent }) {
  const { rows, sender, now } = push;
  const stored = await rows.find("jobs", entityId);
  if (!stored && !jobSchema.safeParse(sent).success) {
    waitForRow(push);
  }
  if (sent.run > stored?.run) throw new Waiting("run");
  if (op === "delete") {
    if (stored && (!stored.deletedAt || stored.deletedWithSite)) {
      const deleted = { ...stored, deletedAt: now, deletedWithSite: false };
      await saveOfficeChange(push, stored, deleted);
    }
    return;
  }
  const payload = sender.office
    ? withoutCopiedFields(sender, stored, sent)
    : sent;
  if (!sender.office && !isTransition(payload)) {
    throw new Rejected(
      "forbidden",
      "Only the office can schedule, move or reopen a job.",
    );
  }
  if (stored && sender.office && payload.insertOnly) {
    // The sender is showing its own copy, and needs the job as it now stands.
    rows.resend("jobs", stored);
    return;
  }
  if (!stored && !(sender.office && payload.siteId))
    throw new Waiting("entityId");

  // A worker's copy of the office's fields is passed over: the office's win.
  const job = sender.office
    ? await applyOfficeFields(push, stored, { entityId, payload })
    : stored;
  const conflict = isTransition(payload)
    ? await applyTransition(push, job, payload)
    : null;
  const stale =
    stored && payload.version < lastVersionByOthers(stored, sender.userId);
  return conflict ?? (stale ? MERGED : null);
}
