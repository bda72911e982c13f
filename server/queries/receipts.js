import { chunks } from "./workRows.js";

/** Item id to the conflict that it met, or to null if it met none. */
export async function findReceipts(db, { workspaceId, userId }, itemIds) {
  const receipts = new Map();
  for (const chunk of chunks(itemIds)) {
    const rows = await db
      .selectFrom("receipts")
      .select(["id", "conflict"])
      .where("workspaceId", "=", workspaceId)
      .where("userId", "=", userId)
      .where("id", "in", chunk)
      .execute();
    for (const { id, conflict } of rows) receipts.set(id, conflict);
  }
  return receipts;
}

export async function insertReceipts(db, receipts) {
  for (const chunk of chunks(receipts)) {
    await db.insertInto("receipts").values(chunk).execute();
  }
}
