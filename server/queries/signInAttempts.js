export const insertAttempt = (db, { details, ...attempt }) =>
  db
    .insertInto("signInAttempts")
    .values({ ...attempt, details: JSON.stringify(details) })
    .execute();

/** Gives an attempt's details once, however many requests ask at a time. */
export async function takeAttempt(db, { secretHash, now }) {
  const attempt = await db
    .deleteFrom("signInAttempts")
    .where("secretHash", "=", secretHash)
    .where("expiresAt", ">", now)
    .returning("details")
    .executeTakeFirst();
  return attempt && JSON.parse(attempt.details);
}
