import { sql } from "kysely";
import { POSITION_FIELDS } from "../../rules/jobs.js";
import { isSqlite } from "./tables.js";
import { chunks } from "./workRows.js";

export const listUsersToPurge = (db, requestedBefore) =>
  db
    .selectFrom("users")
    .select(["id", "deleteRequestedAt"])
    .where("deleteRequestedAt", "<=", requestedBefore)
    .where("purgedAt", "is", null)
    .execute();

export const listIdentities = (db, userId) =>
  db
    .selectFrom("identities")
    .selectAll()
    .where("userId", "=", userId)
    .execute();

export const deleteIdentities = (db, userId) =>
  db.deleteFrom("identities").where("userId", "=", userId).execute();

/** Gives the visits, as {id, date, templateVersionId}. */
export const erasePositions = (db, { workspaceId, userId, rev }) =>
  db
    .updateTable("visits")
    .set(Object.fromEntries(POSITION_FIELDS.map((field) => [field, null])))
    .set({ rev })
    .where("workspaceId", "=", workspaceId)
    .where("userId", "=", userId)
    .returning(["id", "date", "templateVersionId"])
    .execute();

/** The rows stay, emptied and deleted, so that phones are told they are gone. */
export async function eraseAnswers(db, { visitIds, stepIds, rev, deletedAt }) {
  for (const ids of chunks(visitIds)) {
    const ofThoseSteps = (eb) =>
      eb.and([eb("visitId", "in", ids), eb("stepId", "in", stepIds)]);
    await db
      .updateTable("results")
      .set({ answer: "{}", writtenBy: null, deletedAt, rev })
      .where(ofThoseSteps)
      .execute();
    await db
      .deleteFrom("photoBytes")
      .where(
        "id",
        "in",
        db.selectFrom("photos").select("id").where(ofThoseSteps),
      )
      .execute();
    await db
      .updateTable("photos")
      .set({ receivedAt: null, deletedAt, rev })
      .where(ofThoseSteps)
      .execute();
  }
}

export async function keepRecords(db, records) {
  for (const chunk of chunks(records)) {
    await db.insertInto("keptRecords").values(chunk).execute();
  }
}

export const listLapsedRecords = (db, today) =>
  db
    .selectFrom("keptRecords")
    .innerJoin("visits", "visits.id", "keptRecords.visitId")
    .select(["id", "workspaceId", "date", "templateVersionId"])
    .where("keptThrough", "<", today)
    .execute();

export const releaseRecord = (db, visitId) =>
  db.deleteFrom("keptRecords").where("visitId", "=", visitId).execute();

export async function deleteExpired(db, { now, sessionsIssuedBefore }) {
  for (const table of ["signInAttempts", "usedIdentityTokens", "codeTries"]) {
    await db.deleteFrom(table).where("expiresAt", "<", now).execute();
  }
  await db
    .deleteFrom("sessionTokens")
    .where("issuedAt", "<", sessionsIssuedBefore)
    .execute();
}

/**
 * SQLite's log holds old copies of pages until it is emptied. While a backup is
 * reading it is left for next time, as waiting would hold up every request.
 */
export async function emptyWriteAheadLog(db) {
  if (!isSqlite(db)) return;
  await db.connection().execute(async (connection) => {
    const pragma = (text) => sql.raw(`pragma ${text}`).execute(connection);
    const [{ timeout }] = (await pragma("busy_timeout")).rows;
    await pragma("busy_timeout = 0");
    await pragma("wal_checkpoint(truncate)").finally(() =>
      pragma(`busy_timeout = ${timeout}`),
    );
  });
}
