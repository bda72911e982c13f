import { sql } from "kysely";

const required = (column) => column.notNull();
const key = (column) => column.primaryKey().notNull();
const to = (target) => (column) => column.notNull().references(target);
const zero = (column) => column.notNull().defaultTo(0);

const index = (db, table, ...columns) =>
  db.schema
    .createIndex([table, ...columns].join("_"))
    .on(table)
    .columns(columns);

async function createPeople(db) {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", key)
    .addColumn("displayName", "text", required)
    .addColumn("authProvider", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("deleteRequestedAt", "text")
    .addColumn("purgedAt", "text")
    .execute();

  await db.schema
    .createTable("identities")
    .addColumn("provider", "text", required)
    .addColumn("subject", "text", required)
    .addColumn("userId", "text", to("users.id"))
    .addColumn("providerRefreshToken", "text")
    .addPrimaryKeyConstraint("identities_key", ["provider", "subject"])
    .execute();
  await index(db, "identities", "userId").execute();

  // A deleted person's visits that are legal records, until their time is up.
  await db.schema
    .createTable("keptRecords")
    .addColumn("visitId", "text", key)
    .addColumn("keptThrough", "text", required)
    .execute();
}

async function createSignIn(db) {
  // One row for each pair of tokens. A refresh adds the next generation.
  await db.schema
    .createTable("sessionTokens")
    .addColumn("tokenHash", "text", key)
    .addColumn("refreshHash", "text", (column) => column.notNull().unique())
    .addColumn("sessionId", "text", required)
    .addColumn("generation", "integer", required)
    .addColumn("userId", "text", to("users.id"))
    .addColumn("issuedAt", "text", required)
    .execute();
  await index(db, "sessionTokens", "sessionId").execute();
  await index(db, "sessionTokens", "userId").execute();

  await db.schema
    .createTable("signInAttempts")
    .addColumn("secretHash", "text", key)
    .addColumn("details", "text", required)
    .addColumn("expiresAt", "text", required)
    .execute();

  await db.schema
    .createTable("usedIdentityTokens")
    .addColumn("hash", "text", key)
    .addColumn("expiresAt", "text", required)
    .execute();
}

async function createWorkspaces(db) {
  await db.schema
    .createTable("workspaces")
    .addColumn("id", "text", key)
    .addColumn("name", "text", required)
    .addColumn("ownerId", "text", to("users.id"))
    .addColumn("createdAt", "text", required)
    // Once it is closed: when more of its records next fall due to be erased.
    .addColumn("eraseAt", "text")
    .addColumn("rev", "integer", zero)
    .addColumn("stamp", "text", (column) => column.notNull().defaultTo(""))
    .execute();

  // One row for each revision of any workspace.
  await db.schema
    .createTable("stamps")
    .addColumn("stamp", "text", key)
    .execute();

  await db.schema
    .createTable("memberships")
    .addColumn("id", "text", key)
    .addColumn("workspaceId", "text", to("workspaces.id"))
    .addColumn("userId", "text", to("users.id"))
    .addColumn("role", "text", (column) =>
      column.notNull().check(sql`role in ('owner', 'dispatcher', 'worker')`),
    )
    .addColumn("active", "integer", required)
    .addColumn("inviteCode", "text")
    .addColumn("joinedAt", "text", required)
    .addColumn("removedAt", "text")
    .addColumn("rev", "integer", required)
    .execute();
  await index(db, "memberships", "userId", "workspaceId").unique().execute();
  await index(db, "memberships", "workspaceId", "rev").execute();
  // A person works for one company at a time.
  await index(db, "memberships", "userId")
    .unique()
    .where(sql.ref("active"), "=", 1)
    .execute();
}

async function createInvites(db) {
  await db.schema
    .createTable("inviteCodes")
    .addColumn("code", "text", key)
    .addColumn("workspaceId", "text", to("workspaces.id"))
    .addColumn("role", "text", (column) =>
      column.notNull().check(sql`role in ('dispatcher', 'worker')`),
    )
    .addColumn("expiresAt", "text", required)
    .addColumn("maxUses", "integer", required)
    .addColumn("uses", "integer", zero)
    .addColumn("revoked", "integer", zero)
    .addColumn("createdBy", "text", to("users.id"))
    .addColumn("createdAt", "text", required)
    .addColumn("rev", "integer", required)
    .addCheckConstraint("inviteCodes_uses", sql`uses <= "maxUses"`)
    .execute();
  await index(db, "inviteCodes", "workspaceId").execute();

  await db.schema
    .createTable("codeTries")
    .addColumn("key", "text", key)
    .addColumn("tries", "integer", required)
    .addColumn("expiresAt", "text", required)
    .execute();
}

export async function up(db) {
  // One row, which says whether this is the demo's database or a real one.
  await db.schema
    .createTable("installation")
    .addColumn("id", "integer", key)
    .addColumn("kind", "text", required)
    .execute();

  await createPeople(db);
  await createSignIn(db);
  await createWorkspaces(db);
  await createInvites(db);
}
