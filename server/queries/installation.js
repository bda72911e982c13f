/** Stamps a new database with `kind`, and gives the stamp that it has. */
export async function stampDatabase(db, kind) {
  await db
    .insertInto("installation")
    .values({ id: 1, kind })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stamp = await db
    .selectFrom("installation")
    .select("kind")
    .executeTakeFirstOrThrow();
  return stamp.kind;
}
