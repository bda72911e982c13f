import { insertStamp, newStamp } from "./stamps.js";

/**
 * Takes the workspace's next revision. The update also locks its row until
 * the transaction ends, so revisions commit in order.
 */
export async function nextRevision(trx, workspaceId) {
  const stamp = newStamp();
  const { rev } = await trx
    .updateTable("workspaces")
    .set((eb) => ({ rev: eb("rev", "+", 1), stamp }))
    .where("id", "=", workspaceId)
    .returning("rev")
    .executeTakeFirstOrThrow();
  await insertStamp(trx, stamp);
  return rev;
}

export const findWorkspace = (db, id) =>
  db
    .selectFrom("workspaces")
    .select(["id", "name", "ownerId", "createdAt"])
    .where("id", "=", id)
    .executeTakeFirst();

/** Gives nothing when the id is taken. */
export const insertWorkspace = (db, workspace) =>
  db
    .insertInto("workspaces")
    .values(workspace)
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();

export const updateWorkspace = (db, id, changes) =>
  db.updateTable("workspaces").set(changes).where("id", "=", id).execute();
