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
