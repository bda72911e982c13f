// What stands beside a list of visits, read for all of them at once.
import { groupBy } from "../../../rules/checklist/memory.js";
import { readVisit } from "../../../rules/index.js";
import { listMembers } from "../../queries/memberships.js";
import { rowsWhere } from "../../queries/workRows.js";
import { live, pluck } from "../rows.js";
import { photoView, resultView, templateView } from "../views.js";

/** Gives a lookup from a value of `column` to the table's rows that have it. */
export async function lookUp(db, table, column, values) {
  const rows = await rowsWhere(db, table, column, values);
  const groups = groupBy(rows, (row) => row[column]);
  return (value) => groups.get(value) ?? [];
}

/** Each visit as {visit, template, evaluation}, in a fixed number of queries. */
export async function evaluateAll(db, visits) {
  const ids = pluck(visits, "id");
  const versionIds = pluck(visits, "templateVersionId");
  const withoutBasis = visits.filter(({ basis }) => !basis);
  const siteIds = pluck(withoutBasis, "siteId");
  const versions = await lookUp(db, "templateVersions", "id", versionIds);
  const results = await lookUp(db, "results", "visitId", ids);
  const photos = await lookUp(db, "photos", "visitId", ids);
  const parts = await lookUp(db, "siteParts", "siteId", siteIds);
  const memories = await lookUp(db, "siteMemories", "id", siteIds);

  return visits.map((visit) => {
    const template = templateView(versions(visit.templateVersionId)[0]);
    const evaluation = readVisit({
      visit,
      template,
      results: live(results(visit.id)).map(resultView),
      photos: live(photos(visit.id)).map(photoView),
      parts: parts(visit.siteId),
      memory: memories(visit.siteId)[0]?.entries,
    });
    return { visit, template, evaluation };
  });
}

/** Gives a lookup from one of the visits to its {address, customer} in words. */
export async function placesOf(db, visits) {
  const siteIds = pluck(visits, "siteId");
  const sites = await lookUp(db, "sites", "id", siteIds);
  const customerIds = pluck(siteIds.flatMap(sites), "customerId");
  const customers = await lookUp(db, "customers", "id", customerIds);
  return ({ siteId }) => {
    const [{ address, customerId }] = sites(siteId);
    return { address, customer: customers(customerId)[0].name };
  };
}

export async function workerNames(db, workspaceId) {
  const members = await listMembers(db, workspaceId);
  return new Map(members.map((row) => [row.userId, row.displayName]));
}
