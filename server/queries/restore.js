// Accounts across every company, and open connections, for whoever restores the server.
import { sql } from "kysely";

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

/** For PostgreSQL, through a pool that has made no other query. */
export async function hasOtherConnections(db) {
  const { rows } = await sql`
    select 1 from pg_stat_activity
    where datname = current_database() and pid != pg_backend_pid()
    and application_name = current_setting('application_name')`.execute(db);
  return rows.length > 0;
}
