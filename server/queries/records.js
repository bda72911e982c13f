// Record visits, a page at a time. A page starts after a given visit, so its
// cost does not grow with the pages before it.
import { sql } from "kysely";
import { decodeRows } from "./workRows.js";

const finishedAt = (eb) => eb.fn.coalesce("completedAt", "skippedAt");

async function pageOf(query, { beyond, direction, limit }) {
  const isAscending = direction === "asc";
  const rows = await query
    .$if(Boolean(beyond), (narrowed) =>
      narrowed
        // The date alone is what the index can use.
        .where("date", isAscending ? ">=" : "<=", beyond.date)
        .where((eb) =>
          eb(
            eb.refTuple("date", finishedAt(eb), "id"),
            isAscending ? ">" : "<",
            eb.tuple(
              beyond.date,
              beyond.completedAt ?? beyond.skippedAt,
              beyond.id,
            ),
          ),
        ),
    )
    .orderBy("date", direction)
    .orderBy(finishedAt, direction)
    .orderBy("id", direction)
    .limit(limit)
    .execute();
  return decodeRows("visits", rows);
}

const recordVisits = (db) =>
  db.selectFrom("visits").selectAll().where("isRecord", "=", 1);

/** Oldest first. */
export const recordsOfDays = (db, { workspaceId, from, to, after, limit }) =>
  pageOf(
    recordVisits(db)
      .where("workspaceId", "=", workspaceId)
      .where("date", ">=", from)
      .where("date", "<=", to),
    { beyond: after, direction: "asc", limit },
  );

/** Newest first. */
export const completedRecordsOfSite = (db, { siteId, before, limit }) =>
  pageOf(
    recordVisits(db)
      .where("siteId", "=", siteId)
      .where("status", "=", "completed"),
    { beyond: before, direction: "desc", limit },
  );

/**
 * `needsAttention` as a query, over the jobs that have left the office's phones.
 * Its values are literals, or SQLite would not use the partial index.
 */
const unreviewedVisits = (db, { workspaceId, before }) =>
  db
    .selectFrom("visits")
    .innerJoin("jobs", "jobs.id", "visits.jobId")
    .where("visits.workspaceId", "=", workspaceId)
    .where("visits.reviewedAt", "is", null)
    .where((eb) =>
      eb.or([
        eb("visits.status", "=", sql.lit("skipped")),
        eb("visits.conflicts", "!=", sql.lit("[]")),
        eb("visits.flags", "!=", sql.lit("[]")),
      ]),
    )
    .where("jobs.date", "<", before)
    .where("jobs.status", "!=", "started");

export async function countUnreviewed(db, scope) {
  const { count } = await unreviewedVisits(db, scope)
    .select((eb) => eb.fn.countAll().as("count"))
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function newestUnreviewed(db, scope, limit) {
  const rows = await unreviewedVisits(db, scope)
    .selectAll("visits")
    .orderBy("visits.date", "desc")
    .orderBy("visits.jobId", "desc")
    .limit(limit)
    .execute();
  return decodeRows("visits", rows);
}
