import {
  currentBasis,
  evaluateVisit,
  rememberVisit,
} from "../../../../../rules/index.js";
import { emptyMemory } from "../effects.js";
import { placesOf } from "./stops.js";

const PAGE = 100;

async function evaluated(tx, visit, { basis, history } = {}) {
  const inVisit = (table) =>
    tx.list(table, "WHERE visitId = ? ORDER BY seq", [visit.id]);
  const template = await tx.get("templates", visit.templateVersionId);
  const results = await inVisit("results");
  const photos = await inVisit("photos");
  const record = { visit, template, results, photos };
  const evaluation = template && evaluateVisit({ ...record, basis, history });
  return { ...record, evaluation };
}

/** The server's memory of a site, plus the visits that it does not reflect yet. */
export async function siteMemory(tx, { siteId }) {
  let memory = (await tx.get("siteMemories", siteId)) ?? emptyMemory(siteId);
  const visits = await tx.list(
    "visits",
    `WHERE siteId = ? AND data ->> 'provisional'
     AND run = (SELECT run FROM jobs WHERE id = visits.jobId)`,
    [siteId],
  );
  for (const visit of visits) {
    const record = await evaluated(tx, visit);
    if (record.evaluation) memory = rememberVisit(memory, record);
  }
  return memory;
}

/** Retired parts come too, with `retiredAt`. */
export const siteParts = (tx, { siteId }) =>
  tx.list("siteParts", "WHERE siteId = ? ORDER BY data ->> 'order', id", [
    siteId,
  ]);

/** What a visit to the site would rely on if it started now. */
export const siteBasis = async (tx, site) =>
  currentBasis({
    parts: await siteParts(tx, site),
    memory: (await siteMemory(tx, site)).entries,
  });

/** `{visit, template, results, photos, basis, evaluation}` */
export async function visitRecord(tx, visit) {
  if (visit.status === "started" && visit.basis) {
    return { ...(await evaluated(tx, visit)), basis: visit.basis };
  }
  const now = await siteBasis(tx, visit);
  const before = visit.startedAt ?? visit.completedAt ?? visit.skippedAt;
  const history = now.memory.filter(
    ({ visitId, at }) => visitId !== visit.id && at < before,
  );
  const basis = visit.basis ?? now;
  return { ...(await evaluated(tx, visit, { basis, history })), basis };
}

/** Each visit as `{visit, job, site, customer, templateName, worker}`. */
async function describeVisits(tx, visits) {
  const placeOf = await placesOf(tx, visits);
  const jobs = await tx.byId(
    "jobs",
    visits.map(({ jobId }) => jobId),
  );
  const members = await tx.list("memberships");
  const workers = new Map(members.map((member) => [member.userId, member]));
  return visits.map((visit) => ({
    visit,
    job: jobs.get(visit.jobId) ?? null,
    ...placeOf(visit),
    worker: workers.get(visit.userId) ?? null,
  }));
}

/** All that the runner, the summary and a review show, or null. */
export async function loadVisit(tx, { visitId }) {
  const visit = await tx.get("visits", visitId);
  if (!visit) return null;
  const [described] = await describeVisits(tx, [visit]);
  return { ...described, ...(await visitRecord(tx, visit)) };
}

const visitsWhere = async (tx, clause, params) =>
  describeVisits(tx, await tx.list("visits", `WHERE ${clause}`, params));

export const visitsNeedingAttention = (tx, { limit = PAGE } = {}) =>
  visitsWhere(tx, "attention = 1 ORDER BY finishedAt DESC LIMIT ?", [limit]);

export const finishedVisits = (tx, { limit = PAGE } = {}) =>
  visitsWhere(tx, "finishedAt IS NOT NULL ORDER BY finishedAt DESC LIMIT ?", [
    limit,
  ]);

/** This user's visits in progress, those whose job has been withdrawn included. */
export const openVisits = (tx) =>
  visitsWhere(tx, "userId = ? AND status = 'started' ORDER BY seq", [
    tx.userId,
  ]);

/** `{name: value}` */
export async function visitDrafts(tx, { visitId }) {
  const drafts = await tx.list("drafts", "WHERE visitId = ?", [visitId]);
  return Object.fromEntries(drafts.map(({ name, value }) => [name, value]));
}

export const lastAnswerId = ({ type, key }) => `${type}/${key}`;

/** For a step, this user's last note or the products that they typed, on this phone. */
export const lastAnswer = async (tx, step) =>
  (await tx.get("lastAnswers", lastAnswerId(step)))?.value ?? null;

export async function photoBytes(tx, { photoId }) {
  const [row] = await tx.sql("SELECT bytes FROM photoBytes WHERE id = ?", [
    photoId,
  ]);
  return row?.bytes ?? null;
}
