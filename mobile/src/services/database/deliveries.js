// What sync reads from the outbox and the uploads, and notes in them.
import { editedFields, MERGED } from "../../../../rules/index.js";
import { requestWholeDownload } from "./downloads.js";
import { addNotice } from "./notices.js";
import { UNSENT } from "./outbox.js";
import { AWAITING_BYTES } from "./queries/syncStatus.js";
import { LIST } from "./tables.js";

const acknowledged = (tx, row, { acceptedAt = tx.now() }) => ({
  ...row,
  state: "acknowledged",
  lastError: null,
  isWaiting: undefined,
  coversDownload: undefined,
  acceptedAt,
});

const failed = (row, message, state = "queued") => ({
  ...row,
  state,
  attempts: row.attempts + 1,
  lastError: message,
  isWaiting: undefined,
});

export const queuedItems = (tx, { exceptLanes, limit }) =>
  tx.list(
    "outbox",
    `WHERE state = 'queued' AND lane NOT IN ${LIST} ORDER BY seq LIMIT ?`,
    [exceptLanes, limit],
  );

function afterVerdict(tx, item, verdict) {
  const { status, code, message = code } = verdict;
  if (status === "rejected") return failed(item, message, "rejected");
  if (status === "retry") return { ...failed(item, message), isWaiting: true };
  return acknowledged(tx, item, verdict);
}

const isEdit = (item) =>
  item.entity === "template" || editedFields(item).length > 0;

/** A refused edit that is sent again must not undo the later ones that passed it. */
async function outdatePassedEdits(tx, edits) {
  const unsent = await tx.list(
    "outbox",
    `WHERE entityId IN ${LIST} AND +${UNSENT}`,
    [edits.map(({ entityId }) => entityId)],
  );
  const passedIds = new Set(unsent.map(({ entityId }) => entityId));
  for (const edit of edits.filter(({ entityId }) => passedIds.has(entityId))) {
    const passed = await tx.list(
      "outbox",
      `WHERE entityId = ? AND +${UNSENT}
       AND seq < (SELECT seq FROM outbox WHERE id = ?)`,
      [edit.entityId, edit.id],
    );
    const justBefore = new Date(Date.parse(edit.acceptedAt) - 1).toISOString();
    for (const item of passed.filter(isEdit)) {
      // The payload stays whole, as after a restore it may have to make the row.
      const outdated = [...(item.outdated ?? []), ...editedFields(edit)];
      const acceptedAt = item.acceptedAt ?? justBefore;
      await tx.put("outbox", { ...item, outdated, acceptedAt });
    }
  }
}

// Such an item may change nothing, and then the server won't send its row again.
const leavesRowStale = (item, { code, repeated, acceptedAt }) =>
  code === "member_removed" ||
  (acceptedAt && item.coversDownload && (repeated || item.acceptedAt));

/** An item that a newer edit replaced on the way is no longer there to settle. */
export async function settleItems(tx, verdicts) {
  const items = await tx.byId(
    "outbox",
    verdicts.map(({ id }) => id),
  );
  const known = verdicts.filter(({ id }) => items.has(id));
  const settled = known.map((verdict) =>
    afterVerdict(tx, items.get(verdict.id), verdict),
  );
  await tx.put("outbox", settled);
  await outdatePassedEdits(
    tx,
    settled.filter((item) => item.state === "acknowledged" && isEdit(item)),
  );
  if (known.some((verdict) => leavesRowStale(items.get(verdict.id), verdict))) {
    await requestWholeDownload(tx);
  }
  for (const verdict of known.filter(({ remoteUrl }) => remoteUrl)) {
    await noteUploaded(tx, { ...verdict, id: items.get(verdict.id).entityId });
  }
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

export async function noteUploaded(tx, { id, remoteUrl, acceptedAt }) {
  const upload = await tx.get("uploads", id);
  if (upload) await tx.put("uploads", acknowledged(tx, upload, { acceptedAt }));
  const photo = await tx.get("photos", id);
  if (photo && remoteUrl) await tx.put("photos", { ...photo, remoteUrl });
}

export const noteSuccess = (tx) =>
  tx.put("syncState", { id: "lastSuccess", at: tx.now() });
