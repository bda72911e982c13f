// Stores a job's next version, with all that follows from the change.
import {
  derivedId,
  isFinished,
  OFFICE_JOB_FIELDS,
  UNWORKED,
} from "../../../rules/index.js";
import { rowsWhere } from "../../queries/workRows.js";
import { followOfficeChange } from "./visits.js";
import { WorkingSet } from "./workingSet.js";

const SCOPE_FIELDS = [
  "assigneeId",
  "date",
  "siteId",
  "templateVersionId",
  "deletedWithSite",
];
const ROUTE_FIELDS = [...OFFICE_JOB_FIELDS, "run", "deletedAt"];

const differs = (before, after, fields) =>
  fields.some((field) => (before?.[field] ?? null) !== (after[field] ?? null));

export const lastVersionByOthers = (job, userId) =>
  job.changedBy === userId ? job.othersVersion : job.version;

/**
 * A job is deleted for as long as it is scheduled at a deleted site. It comes
 * back with a start or another site, so the order of arrival does not matter.
 */
async function followingSite({ rows }, job) {
  if (job.deletedAt && !job.deletedWithSite) return job;
  const site =
    job.status === "scheduled" ? await rows.find("sites", job.siteId) : null;
  const deletedAt = site?.deletedAt ?? null;
  return { ...job, deletedAt, deletedWithSite: deletedAt !== null };
}

export async function saveJob(push, before, changed) {
  const { rows, sender, now } = push;
  const after = differs(before, changed, ["siteId", "status"])
    ? await followingSite(push, changed)
    : changed;
  if (before && !differs(before, after, Object.keys(after))) return before;

  const version = (before?.version ?? 0) + 1;
  const job = rows.put("jobs", {
    ...after,
    version,
    updatedAt: now,
    changedBy: sender.userId,
    othersVersion: before ? lastVersionByOthers(before, sender.userId) : 0,
    runVersion: before?.run === after.run ? before.runVersion : version,
    scopeRev: differs(before, after, SCOPE_FIELDS) ? rows.rev : after.scopeRev,
  });
  if (differs(before, job, ["assigneeId", "siteId"])) {
    const { id: jobId, assigneeId: userId, siteId } = job;
    const id = derivedId("holder", jobId, userId, siteId);
    rows.put("jobHolders", { id, jobId, userId, siteId });
  }
  if (differs(before, job, ROUTE_FIELDS)) {
    push.rerouted.add(job.assigneeId);
    if (before) push.rerouted.add(before.assigneeId);
  }
  return job;
}

/**
 * A finish that was sent while removed ends its visit and not the job, and a
 * person has one visit a run. So to do that job again they need a new run.
 */
async function withRunForAssignee({ rows }, job) {
  if (isFinished(job)) return job;
  const isSpent = (await rows.children("visits", job.id)).some(
    (visit) =>
      visit.userId === job.assigneeId &&
      visit.run === job.run &&
      isFinished(visit),
  );
  return isSpent ? { ...job, ...UNWORKED, run: job.run + 1 } : job;
}

export async function saveOfficeChange(push, before, after) {
  const isReassigned = before && before.assigneeId !== after.assigneeId;
  const next = isReassigned ? await withRunForAssignee(push, after) : after;
  const job = await saveJob(push, before, next);
  if (before) await followOfficeChange(push, before, job);
  return job;
}

/** For a deleted site, whose deleter may not have held all of its jobs. */
export async function deleteScheduledJobs(push, siteId) {
  for (const job of await push.rows.children("jobs", siteId)) {
    await saveJob(push, job, await followingSite(push, job));
  }
}

/** For someone who joins a company again. */
export async function renewSpentRuns(trx, { workspaceId, userId, rev, now }) {
  const rows = new WorkingSet(trx, { workspaceId, rev });
  const push = {
    rows,
    sender: { userId },
    now: now.toISOString(),
    rerouted: new Set(),
  };
  const open = await rowsWhere(trx, "jobs", "assigneeId", [userId], (query) =>
    query
      .where("workspaceId", "=", workspaceId)
      .where("status", "in", ["scheduled", "started"]),
  );
  await rows.preloadChildren(
    "visits",
    open.map(({ id }) => id),
  );
  for (const job of open)
    await saveJob(push, job, await withRunForAssignee(push, job));
  await rows.save();
}
