import { record } from "../outbox.js";

/** `fact` is `{siteId, partId?, key, type, unit, value}`. A null value forgets it. */
export const correctFact = (tx, fact) =>
  record(tx, {
    entity: "siteFact",
    entityId: tx.newId(),
    payload: { ...fact, recordedAt: tx.now(), date: tx.today() },
  });

export async function markReviewed(tx, { visitId, reviewed = true }) {
  const payload = { reviewedAt: reviewed ? tx.now() : null };
  await record(tx, { entity: "visit", entityId: visitId, payload });
}

export const dismissNotice = (tx, { id }) =>
  tx.remove("notices", "WHERE id = ?", [id]);
