// What sync reads from the outbox and the uploads, and notes in them.
import { MERGED } from "../../../../rules/index.js";
import { addNotice } from "./notices.js";
import { AWAITING_BYTES } from "./queries/syncStatus.js";
import { LIST } from "./tables.js";

const acknowledged = (tx, row) => ({
  ...row,
  state: "acknowledged",
  lastError: null,
  acknowledgedAt: tx.now(),
});

const failed = (row, message, state = "queued") => ({
  ...row,
  state,
  attempts: row.attempts + 1,
  lastError: message,
});

export const queuedItems = (tx, { exceptLanes, limit }) =>
  tx.list(
    "outbox",
    `WHERE state = 'queued' AND lane NOT IN ${LIST} ORDER BY seq LIMIT ?`,
    [exceptLanes, limit],
  );

function afterVerdict(tx, item, { status, code, message = code }) {
  if (status === "rejected") return failed(item, message, "rejected");
  if (status === "retry") return failed(item, message);
  return acknowledged(tx, item);
}

/** An item that a newer edit replaced on the way is no longer there to settle. */
export async function settleItems(tx, verdicts) {
  const items = await tx.byId(
    "outbox",
    verdicts.map(({ id }) => id),
  );
  const known = verdicts.filter(({ id }) => items.has(id));
  await tx.put(
    "outbox",
    known.map((verdict) => afterVerdict(tx, items.get(verdict.id), verdict)),
  );
  const conflicts = known.filter(({ status }) => status === "conflict");
  for (const { id, code, message } of conflicts) {
    if (code === MERGED) continue;
    await addNotice(tx, { jobId: items.get(id).lane, code, message });
  }
}

/** `table` is "outbox" or "uploads". */
export async function noteFailure(tx, { table, ids, message, state }) {
  const rows = await tx.list(
    table,
    `WHERE id IN ${LIST} AND +state = 'queued'`,
    [ids],
  );
  await tx.put(
    table,
    rows.map((row) => failed(row, message, state)),
  );
}

export async function requeueRejected(tx) {
  for (const table of ["outbox", "uploads"]) {
    const rows = await tx.list(table, "WHERE state = 'rejected'");
    await tx.put(
      table,
      rows.map((row) => ({ ...row, state: "queued" })),
    );
  }
}

/** Those that have failed least go first, so a bad photo holds up no other. */
export const queuedUploads = (tx) =>
  tx.list(
    "uploads",
    `WHERE state = 'queued' AND ${AWAITING_BYTES} ORDER BY attempts, seq`,
  );

export async function noteUploaded(tx, { id, remoteUrl }) {
  const upload = await tx.get("uploads", id);
  if (upload) await tx.put("uploads", acknowledged(tx, upload));
  const photo = await tx.get("photos", id);
  if (photo && remoteUrl) await tx.put("photos", { ...photo, remoteUrl });
}

export const noteSuccess = (tx) =>
  tx.put("syncState", { id: "lastSuccess", at: tx.now() });
