import { requestWholeDownload } from "../downloads.js";

const ROW_MADE_BY = {
  stepResult: ({ entityId }) => ["results", entityId],
  photo: ({ entityId }) => ["photos", entityId],
  template: ({ payload }) => ["templates", payload.versionId ?? null],
};

async function dropPhotoBytes(tx, id) {
  await tx.remove("uploads", "WHERE id = ?", [id]);
  await tx.remove("photoBytes", "WHERE id = ?", [id]);
}

// A download keeps the rows of unfinished work, so it would not take these back.
async function undo(tx, item) {
  const [table, id] = ROW_MADE_BY[item.entity]?.(item) ?? [];
  if (table) await tx.remove(table, "WHERE id = ?", [id]);
  if (item.entity === "photo") await dropPhotoBytes(tx, item.entityId);
  if (item.entity === "job") {
    await tx.remove("jobs", "WHERE id = ? AND data ->> 'version' IS NULL", [
      item.entityId,
    ]);
  }
}

/** What waited for the item would wait for ever. Refused, it can be discarded too. */
async function refuseFollowers(tx, { entityId }) {
  const followers = await tx.list(
    "outbox",
    "WHERE state = 'queued' AND data ->> 'isWaiting' AND instr(data, ?)",
    [entityId],
  );
  const lastError = "It needs a change that was discarded.";
  await tx.put(
    "outbox",
    followers.map((item) => ({ ...item, state: "rejected", lastError })),
  );
}

/** Gives up a change or a photo that the server refused, and nothing that it may yet take. */
export async function discardRefused(tx, { id }) {
  const upload = await tx.get("uploads", id);
  if (upload?.state === "rejected") await dropPhotoBytes(tx, id);

  const item = await tx.get("outbox", id);
  if (item?.state !== "rejected") return;
  await tx.remove("outbox", "WHERE id = ?", [id]);
  await undo(tx, item);
  await refuseFollowers(tx, item);
  // The change still shows in rows that the server has no reason to send again.
  await requestWholeDownload(tx);
}
