// An item is `queued`, `rejected` or `acknowledged`, and so is a photo's upload.
import { laneOf, mayPush, PAYLOADS } from "../../../../rules/index.js";
import { effectsOf } from "./effects.js";
import { parseOrRefuse, Refusal } from "./refusal.js";

export const UNSENT = "state IN ('queued', 'rejected')";

/** Among a commit's changed tables when it queued something to send. */
export const QUEUED = Symbol("queued");

export const FAILURES_BEFORE_ERROR = 10;

export const untried = (tx) => ({
  state: "queued",
  attempts: 0,
  lastError: null,
  createdAt: tx.now(),
});

export const unsentItems = (tx) =>
  tx.list("outbox", `WHERE ${UNSENT} ORDER BY seq`);

/** Checks a change, shows it in the phone's rows and queues it for the server. */
export async function record(tx, { entity, entityId, op = "upsert", payload }) {
  if (!mayPush(tx.role, { entity, op })) {
    throw new Refusal("forbidden", "Only the office can change this.");
  }
  const change = {
    entity,
    entityId,
    op,
    payload: parseOrRefuse(PAYLOADS[entity][op], payload ?? {}),
  };
  const item = {
    id: tx.newId(),
    ...change,
    lane: laneOf(change),
    ...untried(tx),
  };
  for (const { table, id, apply } of effectsOf(item, tx)) {
    const row = apply(await tx.get(table, id));
    if (row) await tx.put(table, row);
    else await tx.remove(table, "WHERE id = ?", [id]);
  }
  await tx.put("outbox", item);
  tx.changed.add(QUEUED);
}

/**
 * For a change that makes a row's unsent ones pointless. It gets an id of its
 * own, as the server may have a receipt for an earlier one whose reply was lost.
 */
export async function recordInstead(tx, change) {
  await tx.remove("outbox", `WHERE entityId = ? AND +${UNSENT}`, [
    change.entityId,
  ]);
  await record(tx, change);
}
