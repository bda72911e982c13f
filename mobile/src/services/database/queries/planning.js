import {
  copyId,
  dayAfter,
  planCopies,
  PURGED_NAME,
  starters,
} from "../../../../../rules/index.js";
import { LIST } from "../tables.js";
import { listMembers } from "./directory.js";
import { dayStops, placesOf, stopsWhere } from "./stops.js";
import { hasDownloaded } from "./syncStatus.js";
import { listTemplates } from "./templates.js";

const IS_OPEN = "status IN ('scheduled', 'started')";
const NEWEST_FIRST = "ORDER BY seq DESC";

export const siteById = (tx, { siteId }) => tx.get("sites", siteId);

/** The jobs that nobody has begun, at one site or at all of a customer's. */
export const scheduledJobsAt = (tx, { siteId, customerId }) =>
  tx.list(
    "jobs",
    `WHERE siteId IN (SELECT id FROM sites WHERE id = ? OR customerId = ?)
     AND status = 'scheduled' AND NOT hidden`,
    [siteId, customerId],
  );

const starterRank = ({ name }) =>
  starters.findIndex(({ content }) => content.name === name);

// A company's own checklist comes first, and then its trade's everyday visit.
const likeliest = (templates) =>
  [...templates].sort((a, b) => starterRank(a) - starterRank(b))[0];

async function onlySiteId(tx) {
  const sites = await tx.list("sites", "WHERE hidden = 0 LIMIT 2");
  return sites.length === 1 ? sites[0].id : null;
}

/** A new job is like the site's last one, or else like the company's last one. */
async function suggestedJob(tx, { siteId, templates, workers }) {
  const atSite = await tx.first(
    "jobs",
    `WHERE siteId = ? AND NOT hidden ${NEWEST_FIRST}`,
    [siteId],
  );
  const latest = await tx.first("jobs", `WHERE NOT hidden ${NEWEST_FIRST}`);
  const earlier = [atSite, latest].filter(Boolean);
  const inUse = (field, ids) =>
    earlier.map((job) => job[field]).find((id) => ids.includes(id));
  const templateIds = templates.map(({ id }) => id);
  const userIds = workers.map(({ userId }) => userId);
  return {
    siteId,
    templateId: inUse("templateId", templateIds) ?? likeliest(templates)?.id,
    assigneeId: inUse("assigneeId", userIds) ?? tx.userId,
    windowStart: atSite?.windowStart,
    windowEnd: atSite?.windowEnd,
  };
}

const activeMembers = async (tx) =>
  (await listMembers(tx)).filter(({ active }) => active);

/** What the job form offers: the stored `job`, or else one that is `suggested`. */
export async function jobChoices(tx, { jobId, siteId: chosenSiteId }) {
  const job = await tx.first("jobs", "WHERE id = ? AND NOT hidden", [jobId]);
  const siteId = chosenSiteId ?? job?.siteId ?? (await onlySiteId(tx));
  const templates = (await listTemplates(tx)).map(({ id, name }) => ({
    id,
    name,
  }));
  const workers = await activeMembers(tx);
  const shown = { ...job, siteId };
  return {
    job,
    suggested: job
      ? null
      : await suggestedJob(tx, { siteId, templates, workers }),
    templates,
    workers,
    ...(await placesOf(tx, [shown]))(shown),
  };
}

// It hops along the index from one assignee to the next, where DISTINCT reads every job.
const UNKNOWN_ASSIGNEES = `
  WITH RECURSIVE assignees (userId) AS (
    SELECT min(assigneeId) FROM jobs
    UNION SELECT (SELECT min(assigneeId) FROM jobs WHERE assigneeId > userId)
    FROM assignees)
  SELECT userId FROM assignees WHERE userId NOT NULL
  EXCEPT SELECT userId FROM memberships`;

/** After a restore, jobs may name someone who joined later than the backup. */
const forgottenMembers = async (tx) =>
  (await tx.sql(UNKNOWN_ASSIGNEES)).map(({ userId }) => ({
    userId,
    displayName: PURGED_NAME,
    active: false,
  }));

/**
 * A day's `routes`, each `{member, stops}`. From today on it also holds what would
 * otherwise be forgotten: stops left from `earlier` days, and those that `needWorker`.
 */
export async function dayBoard(tx, { date, today }) {
  const members = [...(await listMembers(tx)), ...(await forgottenMembers(tx))];
  const removedIds = members
    .filter((each) => !each.active)
    .map((each) => each.userId);
  const looksAhead = date >= today;
  const openStops = async (condition, params) =>
    looksAhead ? stopsWhere(tx, `${IS_OPEN} AND ${condition}`, params) : [];

  const needWorker = await openStops(`assigneeId IN ${LIST}`, [removedIds]);
  const earlier = await openStops(`date < ? AND assigneeId NOT IN ${LIST}`, [
    today,
    removedIds,
  ]);
  const listed = new Set(needWorker.map(({ job }) => job.id));
  const routes = new Map(
    members.map((member) => [member.userId, { member, stops: [] }]),
  );
  for (const stop of await dayStops(tx, { date })) {
    if (!listed.has(stop.job.id))
      routes.get(stop.job.assigneeId)?.stops.push(stop);
  }
  return {
    date,
    members,
    needWorker,
    earlier,
    routes: [...routes.values()].filter(({ stops }) => stops.length > 0),
  };
}

export const movableStops = async (tx, { jobIds }) => ({
  stops: await stopsWhere(tx, `id IN ${LIST} AND ${IS_OPEN}`, [jobIds]),
  workers: await activeMembers(tx),
});

const jobsBetween = (tx, from, to) =>
  tx.list(
    "jobs",
    "WHERE date BETWEEN ? AND ? AND NOT hidden ORDER BY date, routeOrder, id",
    [from, to],
  );

const idsFrom = async (tx, statement, params) =>
  new Set((await tx.sql(statement, params)).map(({ id }) => id));

/** `{copies, leftOut}` for copying the jobs dated `from` to `to` forward by `days`. */
export async function copyPlan(tx, { from, to, days }) {
  const jobs = await jobsBetween(tx, from, to);
  const ids = jobs.map((job) => copyId(job, days));
  return planCopies({
    jobs,
    days,
    today: tx.today(),
    standing: await jobsBetween(tx, dayAfter(from, days), dayAfter(to, days)),
    // A deleted copy leaves the phone, but what was sent about it stays a while.
    madeIds: await idsFrom(
      tx,
      `SELECT id FROM jobs WHERE id IN ${LIST}
       UNION SELECT entityId FROM outbox WHERE entityId IN ${LIST}`,
      [ids, ids],
    ),
    siteIds: await idsFrom(
      tx,
      `SELECT id FROM sites WHERE id IN ${LIST} AND NOT hidden`,
      [jobs.map(({ siteId }) => siteId)],
    ),
    templateIds: new Set((await listTemplates(tx)).map(({ id }) => id)),
  });
}

/** What a new company does next: "customer", "checklist", "job", "crew", or null. */
export async function nextSetupStep(tx) {
  const dismissed = await tx.get("milestones", "setupDismissed");
  if (dismissed || !(await hasDownloaded(tx))) return null;
  if (!(await tx.first("sites", "WHERE hidden = 0"))) return "customer";
  if (!(await tx.first("jobs", "WHERE NOT hidden"))) {
    return (await listTemplates(tx)).length > 0 ? "job" : "checklist";
  }
  return (await listMembers(tx)).length > 1 ? null : "crew";
}
