import { chunks } from "./workRows.js";

/** Item id to {conflict, acceptedAt}, where `conflict` is null if it met none. */
export async function findReceipts(db, { workspaceId, userId }, itemIds) {
  const receipts = new Map();
  for (const chunk of chunks(itemIds)) {
    const rows = await db
      .selectFrom("receipts")
      .select(["id", "conflict", "acceptedAt"])
      .where("workspaceId", "=", workspaceId)
      .where("userId", "=", userId)
      .where("id", "in", chunk)
      .execute();
    for (const row of rows) receipts.set(row.id, row);
  }
  return receipts;
}

export async function insertReceipts(db, receipts) {
  for (const chunk of chunks(receipts)) {
    await db.insertInto("receipts").values(chunk).execute();
  }
}

/** The names of a row's fields that were edited after `instant`. */
export async function editsSince(db, workspaceId, { entityId }, instant) {
  const rows = await db
    .selectFrom("receipts")
    .select("fields")
    .where("entityId", "=", entityId)
    .where("workspaceId", "=", workspaceId)
    .where("acceptedAt", ">", instant)
    .execute();
  return rows.flatMap(({ fields }) => fields.split(" "));
}

export const deleteReceipts = (db, acceptedBefore) =>
  db.deleteFrom("receipts").where("acceptedAt", "<", acceptedBefore).execute();
