// A stop is `{job, site, customer, templateName, visit}`, where `visit` is this
// user's own on the job's current run, or null.
import { visitId } from "../../../../../rules/index.js";
import { LIST } from "../tables.js";

const IN_ROUTE_ORDER = "date, routeOrder, id";

/** Looks up `{site, customer, templateName}` for each of these jobs or visits. */
export async function placesOf(tx, rows) {
  const sites = await tx.byId(
    "sites",
    rows.map(({ siteId }) => siteId),
  );
  const customers = await tx.byId(
    "customers",
    [...sites.values()].map(({ customerId }) => customerId),
  );
  const templates = await tx.sql(
    `SELECT id, data ->> 'name' AS name FROM templates WHERE id IN ${LIST}`,
    [rows.map(({ templateVersionId }) => templateVersionId)],
  );
  const names = new Map(templates.map(({ id, name }) => [id, name]));
  return ({ siteId, templateVersionId }) => ({
    site: sites.get(siteId) ?? null,
    customer: customers.get(sites.get(siteId)?.customerId) ?? null,
    templateName: names.get(templateVersionId) ?? null,
  });
}

export async function stopsOf(tx, jobs) {
  const placeOf = await placesOf(tx, jobs);
  const ownVisitId = ({ id, run }) =>
    visitId({ jobId: id, run, userId: tx.userId });
  const visitIds = jobs.map(ownVisitId);
  const visits = await tx.byId("visits", visitIds);
  return jobs.map((job, at) => ({
    job,
    ...placeOf(job),
    visit: visits.get(visitIds[at]) ?? null,
  }));
}

const stopOf = async (tx, job) => job && (await stopsOf(tx, [job]))[0];

export const jobStop = async (tx, { jobId }) =>
  stopOf(tx, await tx.get("jobs", jobId));

/** A job that this user started wins on any date; then the day's first open one. */
export async function nextJob(tx, { date }) {
  const begun = await tx.first(
    "jobs",
    `WHERE assigneeId = ? AND status = 'started' AND NOT hidden AND EXISTS (
       SELECT 1 FROM visits
       WHERE jobId = jobs.id AND run = jobs.run AND +userId = jobs.assigneeId)
     ORDER BY ${IN_ROUTE_ORDER}`,
    [tx.userId],
  );
  const job =
    begun ??
    (await tx.first(
      "jobs",
      `WHERE assigneeId = ? AND date = ? AND NOT hidden
       AND +status IN ('scheduled', 'started')
       ORDER BY status = 'started' DESC, ${IN_ROUTE_ORDER}`,
      [tx.userId, date],
    ));
  return stopOf(tx, job);
}

export async function stopsWhere(tx, condition, params) {
  const clause = `WHERE ${condition} AND NOT hidden ORDER BY ${IN_ROUTE_ORDER}`;
  return stopsOf(tx, await tx.list("jobs", clause, params));
}

/** One person's stops on a day, finished or not. The user's own by default. */
export const dayRoute = (tx, { date, assigneeId = tx.userId }) =>
  stopsWhere(tx, "assigneeId = ? AND date = ?", [assigneeId, date]);

/** Everyone's stops on a day. */
export const dayStops = (tx, { date }) => stopsWhere(tx, "date = ?", [date]);

/** One person's stops from before `date` that were never finished. */
export const unfinishedStops = (tx, { date, assigneeId = tx.userId }) =>
  stopsWhere(
    tx,
    "assigneeId = ? AND status IN ('scheduled', 'started') AND date < ?",
    [assigneeId, date],
  );
