// A job's states, and who wins when two people change it. The server applies
// these to its rows, and the phone to show its unsent changes over a download.
// Applying a change twice is the same as applying it once.

export const JOB_STATUSES = ["scheduled", "started", "skipped", "completed"];

export const OFFICE_JOB_FIELDS = [
  "siteId",
  "templateId",
  "templateVersion",
  "templateVersionId",
  "assigneeId",
  "date",
  "routeOrder",
  "windowStart",
  "windowEnd",
];

export const POSITION_FIELDS = [
  "startedPosition",
  "completedPosition",
  "skippedPosition",
];

export const UNWORKED = {
  status: "scheduled",
  startedAt: null,
  completedAt: null,
  skippedAt: null,
  skipReason: null,
};

export const isFinished = ({ status }) =>
  status === "completed" || status === "skipped";

/** Whether a job's change is work done on it, which belongs to a visit. */
export const isTransition = (change) =>
  (change.status && change.status !== "scheduled") ||
  POSITION_FIELDS.some((field) => change[field]);

const rank = (status) => JOB_STATUSES.indexOf(status);

/** Within a run a status only rises, whichever phone reports first. */
export const raisesStatus = (row, change) =>
  rank(change.status) > rank(row.status);

/** The named fields that `source` has. Null is a value; undefined is not. */
export const pickFields = (source, fields) =>
  Object.fromEntries(
    fields
      .filter((field) => source[field] !== undefined)
      .map((field) => [field, source[field]]),
  );

function withStatus(row, change) {
  const startedAt = row.startedAt ?? change.startedAt ?? null;
  if (!raisesStatus(row, change)) return { ...row, startedAt };
  const skipped = change.status === "skipped";
  return {
    ...row,
    status: change.status,
    startedAt,
    completedAt: change.status === "completed" ? change.completedAt : null,
    skippedAt: skipped ? change.skippedAt : null,
    skipReason: skipped ? change.skipReason : null,
  };
}

/**
 * `change.run` is the run that its author saw. A status from an earlier run
 * changes nothing, and "scheduled" reopens a finished job as a new run.
 */
export function applyJobChange(job, change) {
  const edited = { ...job, ...pickFields(change, OFFICE_JOB_FIELDS) };
  if (!change.status || change.run !== job.run) return edited;
  if (change.status !== "scheduled") return withStatus(edited, change);
  return isFinished(job)
    ? { ...edited, ...UNWORKED, run: job.run + 1 }
    : edited;
}

/** What the same change does to its author's visit. */
export function applyVisitChange(visit, change) {
  const finishes = isFinished(change) && raisesStatus(visit, change);
  const next = withStatus(visit, change);
  for (const field of POSITION_FIELDS) next[field] ??= change[field] ?? null;
  if (finishes && change.basis) next.basis = change.basis;
  return next;
}
