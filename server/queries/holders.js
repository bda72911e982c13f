import { rowsWhere } from "./workRows.js";

export async function hasHeldSite(db, userId, siteId) {
  const held = await db
    .selectFrom("jobHolders")
    .select("id")
    .where("siteId", "=", siteId)
    .where("userId", "=", userId)
    .limit(1)
    .executeTakeFirst();
  return Boolean(held);
}

/** Those of the jobs that this person has held or, with no `userId`, anyone has. */
export async function heldAmong(db, { workspaceId, userId }, jobIds) {
  const holders = await rowsWhere(db, "jobHolders", "jobId", jobIds, (query) =>
    query.where((eb) => eb.and({ workspaceId, userId })),
  );
  return new Set(holders.map(({ jobId }) => jobId));
}
