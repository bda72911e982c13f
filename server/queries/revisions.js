import { nextRevision } from "./workspaces.js";

/**
 * Runs `write(trx, rev)` as the workspace's next revision. If it reports that
 * nothing `changed`, the revision is given back, so that a replay wakes no phone.
 */
export async function inRevision(db, workspaceId, write) {
  const unchanged = new Error("Nothing changed");
  let outcome;
  try {
    await db.transaction().execute(async (trx) => {
      outcome = await write(trx, await nextRevision(trx, workspaceId));
      if (!outcome.changed) throw unchanged;
    });
  } catch (error) {
    if (error !== unchanged) throw error;
  }
  return outcome;
}

export const currentRevision = (db, workspaceId) =>
  db
    .selectFrom("workspaces")
    .select(["rev", "stamp"])
    .where("id", "=", workspaceId)
    .executeTakeFirstOrThrow();
