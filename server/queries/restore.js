// Accounts across every company, for whoever restores the server.

export const listUsers = (db) =>
  db
    .selectFrom("users")
    .select(["id", "displayName", "deleteRequestedAt", "purgedAt"])
    .execute();

/** Past ones too, by company and then by length of service. */
export const listAllMemberships = (db) =>
  db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .innerJoin("workspaces", "workspaces.id", "memberships.workspaceId")
    .selectAll("memberships")
    .select(["displayName", "workspaces.name as company", "ownerId"])
    .orderBy("workspaces.name")
    .orderBy("workspaceId")
    .orderBy("joinedAt")
    .execute();

export async function revokeSessionsAndCodes(db) {
  await db.deleteFrom("sessionTokens").execute();
  await db.deleteFrom("signInAttempts").execute();
  await db.updateTable("inviteCodes").set({ revoked: 1 }).execute();
}
