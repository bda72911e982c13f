import { rowsWhere } from "../../queries/workRows.js";
import { pluck } from "../rows.js";

const notDeleted = (query) => query.where("deletedAt", "is", null);

/**
 * Adds to the page all that these jobs need. The office is sent every record
 * anyway, so those that it has, up to revision `holds`, are left out.
 */
export async function addJobNeeds(db, page, jobs, { viewer, holds = 0 }) {
  if (jobs.length === 0) return;
  async function add(table, column, values, narrow) {
    const rows = await rowsWhere(db, table, column, values, narrow);
    for (const row of rows) page.add(table, row);
    return rows;
  }
  const unheld = (query) => query.where("rev", ">", holds);
  const unheldOrDeleted = (query) =>
    query.where((eb) =>
      eb.or([eb("rev", ">", holds), eb("deletedAt", "is not", null)]),
    );

  const visits = await add("visits", "jobId", pluck(jobs, "id"), (query) =>
    viewer.office ? query : query.where("userId", "=", viewer.userId),
  );
  await add("results", "visitId", pluck(visits, "id"), notDeleted);
  await add("photos", "visitId", pluck(visits, "id"), notDeleted);

  const users = [...jobs, ...visits];
  const siteIds = pluck(users, "siteId");
  await add(
    "templateVersions",
    "id",
    pluck(users, "templateVersionId"),
    unheld,
  );
  await add("siteParts", "siteId", siteIds, unheld);
  await add("siteMemories", "id", siteIds, unheld);
  const sites = await add("sites", "id", siteIds, unheldOrDeleted);
  await add("customers", "id", pluck(sites, "customerId"), unheldOrDeleted);
}
