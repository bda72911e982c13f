export const findUser = (db, id) =>
  db
    .selectFrom("users")
    .select([
      "id",
      "displayName",
      "authProvider",
      "createdAt",
      "deleteRequestedAt",
    ])
    .where("id", "=", id)
    .executeTakeFirst();

export const insertUser = (db, user) =>
  db.insertInto("users").values(user).execute();

export const updateUser = (db, id, changes) =>
  db.updateTable("users").set(changes).where("id", "=", id).execute();

export const deleteUser = (db, id) =>
  db.deleteFrom("users").where("id", "=", id).execute();

/**
 * Holds the person's row until the transaction ends. An update, because SQLite
 * has no "select for update". Take it before any workspace's lock.
 */
export const lockUser = (trx, id) =>
  trx
    .updateTable("users")
    .set((eb) => ({ createdAt: eb.ref("createdAt") }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const findIdentity = (db, { provider, subject }) =>
  db
    .selectFrom("identities")
    .selectAll()
    .where("provider", "=", provider)
    .where("subject", "=", subject)
    .executeTakeFirst();

/** An identity that is already known keeps its user, whose id is returned. */
export const saveIdentity = (db, identity) =>
  db
    .insertInto("identities")
    .values(identity)
    .onConflict((conflict) =>
      conflict.columns(["provider", "subject"]).doUpdateSet((eb) => ({
        providerRefreshToken: eb.fn.coalesce(
          "excluded.providerRefreshToken",
          "identities.providerRefreshToken",
        ),
      })),
    )
    .returning("userId")
    .executeTakeFirstOrThrow();
