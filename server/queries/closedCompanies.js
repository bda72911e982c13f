// A deleted row takes its children with it, through their foreign keys.

export const listCompaniesToErase = (db, now) =>
  db
    .selectFrom("workspaces")
    .select("id")
    .where("eraseAt", "<=", now)
    .execute();

export const listVisitDates = (db, workspaceId) =>
  db
    .selectFrom("visits")
    .select(["id", "date", "templateVersionId"])
    .where("workspaceId", "=", workspaceId)
    .execute();

export async function deleteVisit(db, id) {
  await db.deleteFrom("keptRecords").where("visitId", "=", id).execute();
  await db.deleteFrom("visits").where("id", "=", id).execute();
}

const NO_PART_OF_A_RECORD = [
  "inviteCodes",
  "jobHolders",
  "receipts",
  "siteFacts",
  "siteMemories",
];

/** [table, the column that points to it, the tables with that column], children first. */
const KEPT_WHILE_NAMED = [
  ["jobs", "jobId", ["visits"]],
  ["templateVersions", "templateVersionId", ["visits", "jobs"]],
  ["sites", "siteId", ["visits", "jobs"]],
  ["customers", "customerId", ["sites"]],
];

/** Leaves the company's remaining visits, with whom and where each was for. */
export async function deleteAllButVisits(trx, workspaceId) {
  const own = (query) => query.where("workspaceId", "=", workspaceId);
  for (const table of NO_PART_OF_A_RECORD) {
    await own(trx.deleteFrom(table)).execute();
  }
  for (const [table, column, namers] of KEPT_WHILE_NAMED) {
    const isUnnamed = (eb) =>
      eb.and(
        namers.map((namer) =>
          eb("id", "not in", own(trx.selectFrom(namer).select(column))),
        ),
      );
    await own(trx.deleteFrom(table)).where(isUnnamed).execute();
  }
  await own(trx.updateTable("customers"))
    .set({ phone: null, notes: null })
    .execute();
  await own(trx.updateTable("sites")).set({ accessNotes: null }).execute();
}
