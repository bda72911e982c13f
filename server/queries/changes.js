// What has changed for one viewer, as lists that are read a page at a time.
// A viewer is {workspaceId, userId, sessionId, office, today, window}.
import { sql } from "kysely";
import { decodeRows, WORK_TABLES } from "./workRows.js";

const within = (eb, { from, to }) =>
  eb.and([eb("jobs.date", ">=", from), eb("jobs.date", "<=", to)]);

const some = (eb, table, column, reference) =>
  eb
    .selectFrom(table)
    .select(`${table}.id`)
    .whereRef(`${table}.${column}`, "=", reference);

/** The rule of who sees which job, as a condition on `jobs`. */
const jobInView = (viewer) => (eb) => {
  const kept = eb("jobs.deletedAt", "is", null);
  return eb.and([
    eb.or([within(eb, viewer.window), eb("jobs.status", "=", "started")]),
    viewer.office
      ? eb.or([kept, eb.exists(some(eb, "visits", "jobId", "jobs.id"))])
      : eb.and([kept, eb("jobs.assigneeId", "=", viewer.userId)]),
  ]);
};

const hasJobInView = (eb, viewer, column, reference) =>
  eb.exists(some(eb, "jobs", column, reference).where(jobInView(viewer)));

const ownVisitsOnly = (viewer) => (query) =>
  viewer.office ? query : query.where("visits.userId", "=", viewer.userId);

const siteInView = (eb, viewer, siteId) =>
  eb.or([
    hasJobInView(eb, viewer, "siteId", siteId),
    eb.exists(
      some(eb, "visits", "siteId", siteId)
        .$call(ownVisitsOnly(viewer))
        .where((inner) => hasJobInView(inner, viewer, "id", "visits.jobId")),
    ),
  ]);

const customerInView = (eb, viewer) =>
  eb.exists(
    some(eb, "sites", "customerId", "customers.id").where((inner) =>
      siteInView(inner, viewer, "sites.id"),
    ),
  );

const workInView = (table) => (eb, viewer) =>
  eb.and([
    hasJobInView(eb, viewer, "id", `${table}.jobId`),
    eb.exists(
      some(eb, "visits", "id", `${table}.visitId`).$call(ownVisitsOnly(viewer)),
    ),
  ]);

/** Whether a job in view needs the row. */
const NEEDED = {
  customers: customerInView,
  sites: (eb, viewer) => siteInView(eb, viewer, "sites.id"),
  siteParts: (eb, viewer) => siteInView(eb, viewer, "siteParts.siteId"),
  siteMemories: (eb, viewer) => siteInView(eb, viewer, "siteMemories.id"),
  visits: (eb, viewer) =>
    eb.and([
      hasJobInView(eb, viewer, "id", "visits.jobId"),
      ...(viewer.office ? [] : [eb("visits.userId", "=", viewer.userId)]),
    ]),
  results: workInView("results"),
  photos: workInView("photos"),
};

const inWorkspace = (db, table, viewer) =>
  db
    .selectFrom(table)
    .selectAll(table)
    .where(`${table}.workspaceId`, "=", viewer.workspaceId);

/**
 * Gives a reader of pages, ordered by one column and then by id. Each page is
 * {rows, last}, and the next one is read `after` that last.
 */
const paged = (table, column, query) => async (after, limit) => {
  const order = [`${table}.${column}`, `${table}.id`];
  const rows = await query
    .$if(after?.[column] !== undefined, (rest) =>
      rest.where((eb) =>
        eb(eb.refTuple(...order), ">", eb.tuple(after[column], after.id)),
      ),
    )
    .orderBy(order[0])
    .orderBy(order[1])
    .limit(limit)
    .execute();
  const last = rows.at(-1);
  return {
    rows: WORK_TABLES[table] ? decodeRows(table, rows) : rows,
    last: last && { [column]: last[column], id: last.id },
  };
};

const changedIn = (db, table, viewer, since) =>
  inWorkspace(db, table, viewer).where(`${table}.rev`, ">", since);

/** Those of `tables` in which anything at all has changed. */
export async function changedTables(db, tables, { workspaceId }, since) {
  const probes = tables.map(
    (table) => sql`select ${sql.lit(table)} as name where exists (
      select 1 from ${sql.id(table)}
      where "workspaceId" = ${workspaceId} and rev > ${since})`,
  );
  const { rows } = await sql.join(probes, sql` union all `).execute(db);
  return rows.map(({ name }) => name);
}

const flag = (eb, condition) =>
  eb.case().when(condition).then(eb.lit(1)).else(eb.lit(0)).end();

/** Changed rows that the viewer's jobs need. */
export const neededChanges = (db, table, viewer, since) =>
  paged(
    table,
    "rev",
    changedIn(db, table, viewer, since)
      .where((eb) => NEEDED[table](eb, viewer))
      .$if(table === "results", (query) =>
        query.where("writtenBy", "is distinct from", viewer.sessionId),
      ),
  );

/** Every changed row. A deleted one says whether a job in view still `needs` it. */
export const allChanges = (db, table, viewer, since) =>
  paged(
    table,
    "rev",
    changedIn(db, table, viewer, since).$if(
      table === "customers" || table === "sites",
      (query) =>
        query.select((eb) =>
          flag(
            eb,
            eb.and([
              eb(`${table}.deletedAt`, "is not", null),
              NEEDED[table](eb, viewer),
            ]),
          ).as("stillNeeded"),
        ),
    ),
  );

export const memberChanges = (db, viewer, since) =>
  paged(
    "memberships",
    "rev",
    changedIn(db, "memberships", viewer, since)
      .innerJoin("users", "users.id", "memberships.userId")
      .select("users.displayName")
      .$if(!viewer.office, (own) =>
        own.where("memberships.userId", "=", viewer.userId),
      ),
  );

// Each list of jobs says whether a job is `inView`, so that one that is not can
// be named as gone.
const jobsOf = (db, viewer) =>
  inWorkspace(db, "jobs", viewer).select((eb) =>
    flag(eb, jobInView(viewer)(eb)).as("inView"),
  );

const assignedJobs = (db, viewer) =>
  jobsOf(db, viewer).where("jobs.assigneeId", "=", viewer.userId);

const watchedJobs = (db, viewer) =>
  viewer.office ? jobsOf(db, viewer) : assignedJobs(db, viewer);

export const ownJobsToday = (db, viewer, since) =>
  paged(
    "jobs",
    "date",
    assignedJobs(db, viewer)
      .where("jobs.date", "=", viewer.today)
      // The plus keeps SQLite off the index of every job that the company has had.
      .where(sql`+jobs.rev`, ">", since),
  );

export const startedJobs = (db, viewer) =>
  paged(
    "jobs",
    "date",
    watchedJobs(db, viewer).where("jobs.status", "=", "started"),
  );

/** Jobs dated inside one window and, if there is another, outside that one. */
export const jobsDated = (db, viewer, inside, outside) =>
  paged(
    "jobs",
    "date",
    watchedJobs(db, viewer)
      .where((eb) => within(eb, inside))
      .$if(Boolean(outside), (query) =>
        query.where((eb) => eb.not(within(eb, outside))),
      ),
  );

export const changedJobs = (db, viewer, since) =>
  paged(
    "jobs",
    "rev",
    jobsOf(db, viewer)
      .where("jobs.rev", ">", since)
      .$if(!viewer.office, (query) =>
        query.where((eb) =>
          eb.exists(
            some(eb, "jobHolders", "jobId", "jobs.id").where(
              "jobHolders.userId",
              "=",
              viewer.userId,
            ),
          ),
        ),
      ),
  );
