/** Stamps a new database with `kind`, and gives the stamp that it has. */
export async function stampDatabase(db, kind) {
  await db
    .insertInto("installation")
    .values({ id: 1, kind })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return kindOf(db);
}

/** "demo" or "real", or nothing before a server has started on it. */
export async function kindOf(db) {
  const stamp = await db
    .selectFrom("installation")
    .select("kind")
    .executeTakeFirst();
  return stamp?.kind;
}
