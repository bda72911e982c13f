const asMembership = ({ id, workspaceId, userId, role, active }) => ({
  id,
  workspaceId,
  userId,
  role,
  active: active === 1,
});

export async function findActiveMembership(db, userId) {
  const row = await db
    .selectFrom("memberships")
    .selectAll()
    .where("userId", "=", userId)
    .where("active", "=", 1)
    .executeTakeFirst();
  return row ? asMembership(row) : null;
}

/** Every company that the person is or was in, in the order of their locks. */
export const listMembershipsOf = (db, userId) =>
  db
    .selectFrom("memberships")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("workspaceId")
    .execute();

/** Past members too, longest-serving first. */
export async function listMembers(db, workspaceId) {
  const rows = await db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .selectAll("memberships")
    .select("displayName")
    .where("workspaceId", "=", workspaceId)
    .orderBy("joinedAt")
    .orderBy("memberships.id")
    .execute();
  return rows.map((row) => ({
    ...asMembership(row),
    displayName: row.displayName,
    joinedAt: row.joinedAt,
    inviteCode: row.inviteCode,
  }));
}

/** Someone who comes back takes up their old row. */
export function activateMembership(db, { id, ...membership }) {
  const fields = { ...membership, active: 1, removedAt: null };
  return db
    .insertInto("memberships")
    .values({ id, ...fields })
    .onConflict((conflict) =>
      conflict.columns(["userId", "workspaceId"]).doUpdateSet(fields),
    )
    .execute();
}

export const updateMembership = (db, id, changes) =>
  db.updateTable("memberships").set(changes).where("id", "=", id).execute();

/** Ends one person's membership or, with no `userId`, everyone's. */
export const endMemberships = (db, { workspaceId, userId, removedAt, rev }) =>
  db
    .updateTable("memberships")
    .set({ active: 0, removedAt, rev })
    .where((eb) => eb.and({ workspaceId, userId, active: 1 }))
    .execute();
