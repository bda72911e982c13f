export const insertTokens = (db, tokens) =>
  db.insertInto("sessionTokens").values(tokens).execute();

/** `hash` is {tokenHash} or {refreshHash}. */
export const findTokens = (db, hash, issuedAfter) =>
  db
    .selectFrom("sessionTokens")
    .select(["sessionId", "userId", "generation"])
    .where((eb) => eb.and(hash))
    .where("issuedAt", ">", issuedAfter)
    .executeTakeFirst();

export const deleteEarlierTokens = (db, { sessionId, generation }) =>
  db
    .deleteFrom("sessionTokens")
    .where("sessionId", "=", sessionId)
    .where("generation", "<", generation)
    .execute();

/** `owner` is {sessionId} or {userId}. */
export const deleteTokens = (db, owner) =>
  db
    .deleteFrom("sessionTokens")
    .where((eb) => eb.and(owner))
    .execute();

/** Gives nothing when the token has been used before. */
export const claimIdentityToken = (db, used) =>
  db
    .insertInto("usedIdentityTokens")
    .values(used)
    .onConflict((conflict) => conflict.doNothing())
    .returning("hash")
    .executeTakeFirst();
