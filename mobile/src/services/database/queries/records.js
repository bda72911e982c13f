// What the office reads of finished work.
import {
  isJobRecord,
  logEntry,
  readVisit,
} from "../../../../../rules/index.js";
import { LIST } from "../tables.js";
import { listTemplates } from "./templates.js";
import { siteMemory, siteParts } from "./visits.js";

export async function attentionCount(tx) {
  const [{ count }] = await tx.sql(
    "SELECT count(*) AS count FROM visits WHERE attention = 1",
  );
  return count;
}

const rowsById = async (tx, table, rows, field) => [
  ...(
    await tx.byId(
      table,
      rows.map((row) => row[field]),
    )
  ).values(),
];

/** A job with all that it needs, in the lists of `GET /jobs/{id}`, or null. */
export async function jobLists(tx, { jobId }) {
  const job = await tx.get("jobs", jobId);
  if (!job) return null;
  const ofJob = (table) => tx.list(table, "WHERE jobId = ?", [jobId]);
  const visits = await ofJob("visits");
  const sites = await rowsById(tx, "sites", [job, ...visits], "siteId");
  const siteMemories = [];
  for (const { id } of sites) {
    siteMemories.push(await siteMemory(tx, { siteId: id }));
  }
  return {
    jobs: [job],
    visits,
    sites,
    siteMemories,
    siteParts: await tx.list("siteParts", `WHERE siteId IN ${LIST}`, [
      sites.map(({ id }) => id),
    ]),
    customers: await rowsById(tx, "customers", sites, "customerId"),
    templates: await rowsById(tx, "templates", visits, "templateVersionId"),
    results: await ofJob("results"),
    photos: await ofJob("photos"),
  };
}

async function logEntries(tx, siteId) {
  const visits = await tx.list(
    "visits",
    "WHERE siteId = ? AND status = 'completed'",
    [siteId],
  );
  const entries = [];
  for (const visit of visits) {
    const template = await tx.get("templates", visit.templateVersionId);
    const job = await tx.get("jobs", visit.jobId);
    if (!template || !isJobRecord(visit, job)) continue;
    const results = await tx.list("results", "WHERE visitId = ?", [visit.id]);
    const photos = await tx.list("photos", "WHERE visitId = ?", [visit.id]);
    const evaluation = readVisit({ visit, template, results, photos });
    entries.push(logEntry({ visit, template, evaluation }));
  }
  return entries;
}

async function templatesUsedFirst(tx, siteId) {
  const jobs = await tx.list("jobs", "WHERE siteId = ?", [siteId]);
  const used = new Set(jobs.map(({ templateId }) => templateId));
  return (await listTemplates(tx)).sort(
    (a, b) => used.has(b.id) - used.has(a.id),
  );
}

/** As much of a site's log as this phone holds. */
export async function siteLog(tx, { siteId }) {
  return {
    site: await tx.get("sites", siteId),
    entries: await logEntries(tx, siteId),
    memory: (await siteMemory(tx, { siteId })).entries,
    parts: await siteParts(tx, { siteId }),
    templates: await templatesUsedFirst(tx, siteId),
  };
}
