// What the operations on a visit in progress share.
import { isFinished, LIMITS, visitIsFull } from "../../../../../rules/index.js";
import { getOrRefuse, Refusal } from "../refusal.js";

export const alreadyFinished = () =>
  new Refusal("already_finished", "This job is already finished.");

export async function ownVisit(tx, visitId) {
  const visit = await getOrRefuse(tx, "visits", visitId);
  if (visit.userId !== tx.userId) {
    throw new Refusal("forbidden", "This visit is someone else's.");
  }
  return visit;
}

export async function openVisit(tx, visitId) {
  const visit = await ownVisit(tx, visitId);
  if (isFinished(visit)) throw alreadyFinished();
  return visit;
}

export const slotOf = (visit, { stepId, partId }) => ({
  jobId: visit.jobId,
  run: visit.run,
  stepId,
  partId: partId ?? undefined,
});

export const rowsInSlot = (tx, table, { visitId, stepId, partId }) =>
  tx.list(
    table,
    `WHERE visitId = ? AND data ->> 'stepId' = ? AND data ->> 'partId' IS ?
     ORDER BY seq`,
    [visitId, stepId, partId],
  );

export async function requireRoom(tx, table, visit) {
  const [{ held }] = await tx.sql(
    `SELECT count(*) AS held FROM ${table} WHERE visitId = ?`,
    [visit.id],
  );
  if (held >= LIMITS.rowsPerVisit) {
    throw new Refusal("visit_full", visitIsFull(table));
  }
}

/** Now, but after all that the visit has recorded, even if the clock went back. */
export async function nextInstant(tx, visit) {
  const [{ answered, queued }] = await tx.sql(
    `SELECT (SELECT max(recordedAt) FROM results WHERE visitId = ?) AS answered,
            (SELECT max(recordedAt) FROM outbox WHERE lane = ?) AS queued`,
    [visit.id, visit.jobId],
  );
  const justAfter = [visit.startedAt, answered, queued]
    .filter(Boolean)
    .map((instant) => Date.parse(instant) + 1);
  return new Date(Math.max(Date.parse(tx.now()), ...justAfter)).toISOString();
}
