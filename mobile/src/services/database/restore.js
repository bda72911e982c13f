// How a phone notices that the server was put back from a backup, and mends it.
import { requestWholeDownload } from "./downloads.js";
import { QUEUED } from "./outbox.js";
import { LIST } from "./tables.js";

// Pulls, pushes and uploads overlap, so only each kind's own stamps are in order.
const SOURCES = ["pull", "push", "upload"];

const stampId = (source) => `stamp/${source}`;

export const noteStamp = (tx, source, stamp) =>
  tx.put("syncState", stamp ? { id: stampId(source), stamp } : []);

/** The newest revisions that the server has named, for it to check. */
export async function seenStamps(tx) {
  const rows = await tx.byId("syncState", SOURCES.map(stampId));
  return [...rows.values()].map(({ stamp }) => stamp);
}

export const isAfterRestore = async (tx) =>
  (await tx.get("syncState", "restore")) !== null;

/**
 * Queues again all that the server had acknowledged, in its first order and under
 * its first ids. `seen` is what the server did not know.
 */
export async function noteRestore(tx, { seen }) {
  const stamps = await seenStamps(tx);
  // Both loops may be told of one restore.
  if (!seen.some((stamp) => stamps.includes(stamp))) return;
  await tx.remove("syncState", `WHERE id IN ${LIST}`, [SOURCES.map(stampId)]);
  for (const table of ["outbox", "uploads"]) {
    const rows = await tx.list(table, "WHERE state = 'acknowledged'");
    await tx.put(
      table,
      rows.map((row) => ({ ...row, state: "queued", attempts: 0 })),
    );
  }
  await tx.put("syncState", { id: "restore" });
  await requestWholeDownload(tx);
  tx.changed.add(QUEUED);
}

/** Other phones get as long to send their part as they keep it. */
export async function ageRestore(tx, { now, cutoff }) {
  const restore = await tx.get("syncState", "restore");
  if (!restore) return;
  if (!restore.at) await tx.put("syncState", { ...restore, at: now });
  if (restore.at < cutoff) await tx.remove("syncState", "WHERE id = 'restore'");
}
