// What comes out of finished visits: a site's log, old visits that await
// review, and the export of answers.
import { setImmediate } from "node:timers/promises";
import {
  exportRows,
  LIMITS,
  logEntry,
  readVisit,
  windowAround,
} from "../../rules/index.js";
import { groupBy } from "../../rules/checklist/memory.js";
import { refusal } from "../errors.js";
import { listMembers } from "../queries/memberships.js";
import {
  completedRecordsOfSite,
  countUnreviewed,
  newestUnreviewed,
  recordsOfDays,
} from "../queries/records.js";
import { rowsWhere } from "../queries/workRows.js";
import { photoView, resultView, templateView, visitView } from "./views.js";

const VISITS_PER_BATCH = 100;

const valuesOf = (rows, field) => rows.map((row) => row[field]);

/** Gives a lookup from a value of `column` to the table's rows that have it. */
async function lookUp(db, table, column, values) {
  const rows = await rowsWhere(db, table, column, values);
  const groups = groupBy(rows, (row) => row[column]);
  return (value) => groups.get(value) ?? [];
}

/** Each visit as {visit, template, evaluation}, in a fixed number of queries. */
async function evaluateAll(db, visits) {
  const ids = valuesOf(visits, "id");
  const versionIds = valuesOf(visits, "templateVersionId");
  const withoutBasis = visits.filter(({ basis }) => !basis);
  const siteIds = valuesOf(withoutBasis, "siteId");
  const versions = await lookUp(db, "templateVersions", "id", versionIds);
  const results = await lookUp(db, "results", "visitId", ids);
  const photos = await lookUp(db, "photos", "visitId", ids);
  const parts = await lookUp(db, "siteParts", "siteId", siteIds);
  const memories = await lookUp(db, "siteMemories", "id", siteIds);
  const isKept = ({ deletedAt }) => !deletedAt;

  return visits.map((visit) => {
    const template = templateView(versions(visit.templateVersionId)[0]);
    const evaluation = readVisit({
      visit,
      template,
      results: results(visit.id).filter(isKept).map(resultView),
      photos: photos(visit.id).filter(isKept).map(photoView),
      parts: parts(visit.siteId),
      memory: memories(visit.siteId)[0]?.entries,
    });
    return { visit, template, evaluation };
  });
}

async function ownRow(db, caller, table, id) {
  const [row] = await rowsWhere(db, table, "id", [id]);
  return row?.workspaceId === caller.membership.workspaceId ? row : null;
}

/** `before` is the `next` of the page that came before. */
export async function showSiteLog({ db }, caller, { siteId, before }) {
  if (!(await ownRow(db, caller, "sites", siteId))) {
    throw refusal("not_found", "There is no such site.");
  }
  const last = before && (await ownRow(db, caller, "visits", before));
  if (before && !(last?.siteId === siteId && last.completedAt)) {
    throw refusal("invalid_request", "before: not a visit in this log.");
  }

  const size = LIMITS.visitsPerLogPage;
  const found = await completedRecordsOfSite(db, {
    siteId,
    before: last,
    limit: size + 1,
  });
  const visits = found.slice(0, size);
  const memory = await ownRow(db, caller, "siteMemories", siteId);
  return {
    entries: (await evaluateAll(db, visits)).map(logEntry),
    next: found.length > size ? visits.at(-1).id : null,
    memory: memory?.entries ?? [],
  };
}

/** Gives a lookup from one of the visits to its {address, customer} in words. */
async function placesOf(db, visits) {
  const siteIds = valuesOf(visits, "siteId");
  const sites = await lookUp(db, "sites", "id", siteIds);
  const customerIds = valuesOf(siteIds.flatMap(sites), "customerId");
  const customers = await lookUp(db, "customers", "id", customerIds);
  return ({ siteId }) => {
    const [{ address, customerId }] = sites(siteId);
    return { address, customer: customers(customerId)[0].name };
  };
}

async function workerNames(db, workspaceId) {
  const members = await listMembers(db, workspaceId);
  return new Map(members.map((row) => [row.userId, row.displayName]));
}

/** `today` is the phone's, since that decides which jobs it holds itself. */
export async function listOlderUnreviewed({ db }, caller, { today }) {
  const { workspaceId } = caller.membership;
  const scope = { workspaceId, before: windowAround(today, true).from };
  const visits = await newestUnreviewed(db, scope, LIMITS.visitsPerLogPage);
  const versionIds = valuesOf(visits, "templateVersionId");
  const versions = await lookUp(db, "templateVersions", "id", versionIds);
  const placeOf = await placesOf(db, visits);
  const workers = await workerNames(db, workspaceId);
  return {
    count: await countUnreviewed(db, scope),
    rows: visits.map((visit) => ({
      visit: { ...visitView(visit), basis: null },
      customer: { name: placeOf(visit).customer },
      site: { address: placeOf(visit).address },
      worker: { displayName: workers.get(visit.userId) ?? null },
      templateName: versions(visit.templateVersionId)[0].content.name,
    })),
  };
}

async function rowsOfBatch(db, visits, workers) {
  const placeOf = await placesOf(db, visits);
  return (await evaluateAll(db, visits)).flatMap((record) =>
    exportRows({
      ...record,
      ...placeOf(record.visit),
      worker: workers.get(record.visit.userId),
    }),
  );
}

/** Holds one batch at a time, and no connection between batches. */
export async function* exportAnswers({ db }, caller, { from, to }) {
  const { workspaceId } = caller.membership;
  const workers = await workerNames(db, workspaceId);
  const range = { workspaceId, from, to, limit: VISITS_PER_BATCH };

  let visits = await recordsOfDays(db, range);
  while (visits.length > 0) {
    yield* await rowsOfBatch(db, visits, workers);
    // SQLite answers without ever yielding, which would stall other requests.
    await setImmediate();
    visits = await recordsOfDays(db, { ...range, after: visits.at(-1) });
  }
}
