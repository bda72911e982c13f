const asInvite = (row) => row && { ...row, revoked: row.revoked === 1 };

/** Gives nothing when the code is taken. */
export const insertInvite = (db, invite) =>
  db
    .insertInto("inviteCodes")
    .values(invite)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst()
    .then(asInvite);

export const findInvite = (db, code) =>
  db
    .selectFrom("inviteCodes")
    .selectAll()
    .where("code", "=", code)
    .executeTakeFirst()
    .then(asInvite);

export async function listInvites(db, { workspaceId, expiringAfter }) {
  const rows = await db
    .selectFrom("inviteCodes")
    .selectAll()
    .where("workspaceId", "=", workspaceId)
    .where("expiresAt", ">", expiringAfter)
    .orderBy("rev", "desc")
    .execute();
  return rows.map(asInvite);
}

/** Gives nothing when no use is left to take. */
export const takeInviteUse = (db, code) =>
  db
    .updateTable("inviteCodes")
    .set((eb) => ({ uses: eb("uses", "+", 1) }))
    .where("code", "=", code)
    .where("revoked", "=", 0)
    .whereRef("uses", "<", "maxUses")
    .returning("uses")
    .executeTakeFirst();

/** Revokes the workspace's codes, or those that match `code`, `role` or `createdBy`. */
export const revokeInvites = (db, { workspaceId, code, role, createdBy }) =>
  db
    .updateTable("inviteCodes")
    .set({ revoked: 1 })
    .where((eb) => eb.and({ workspaceId, code, role, createdBy }))
    .execute();

export const revokeInviteUsedBy = (db, { workspaceId, userId, role }) =>
  db
    .updateTable("inviteCodes")
    .set({ revoked: 1 })
    .where("role", "=", role)
    .whereRef("uses", "<", "maxUses")
    .where(
      "code",
      "in",
      db
        .selectFrom("memberships")
        .select("inviteCode")
        .where((eb) => eb.and({ workspaceId, userId })),
    )
    .execute();

/** Counts one more try under `key`, afresh if its last count has expired. */
export async function countTry(db, { key, now, expiresAt }) {
  await db
    .deleteFrom("codeTries")
    .where("key", "=", key)
    .where("expiresAt", "<=", now)
    .execute();
  const { tries } = await db
    .insertInto("codeTries")
    .values({ key, tries: 1, expiresAt })
    .onConflict((conflict) =>
      conflict
        .column("key")
        .doUpdateSet((eb) => ({ tries: eb("codeTries.tries", "+", 1) })),
    )
    .returning("tries")
    .executeTakeFirstOrThrow();
  return tries;
}

export const uncountTry = (db, key) =>
  db
    .updateTable("codeTries")
    .set((eb) => ({ tries: eb("tries", "-", 1) }))
    .where("key", "=", key)
    .where("tries", ">", 0)
    .execute();
