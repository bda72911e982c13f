import { setImmediate as letRequestsIn } from "node:timers/promises";
import { addHours } from "date-fns";
import {
  deleteAllButVisits,
  deleteVisit,
  listVisitDates,
} from "../queries/closedCompanies.js";
import { rowsWhere } from "../queries/workRows.js";
import { nextRevision, updateWorkspace } from "../queries/workspaces.js";
import { keptThrough } from "./purge.js";
import { utcDay } from "./utcDay.js";

const ERASED_NAME = "Closed company";

/** Gives the first day on which one of the legal records that are left ends. */
async function eraseLapsedVisits(db, { workspaceId, today }) {
  const versions = await rowsWhere(db, "templateVersions", "workspaceId", [
    workspaceId,
  ]);
  const contents = new Map(versions.map(({ id, content }) => [id, content]));
  const lastDays = [];
  for (const visit of await listVisitDates(db, workspaceId)) {
    const lastDay = keptThrough(visit, contents.get(visit.templateVersionId));
    if (lastDay && lastDay >= today) {
      lastDays.push(lastDay);
    } else {
      // One at a time: years of photos in one go would hold up every other company.
      await deleteVisit(db, visit.id);
      await letRequestsIn();
    }
  }
  return lastDays.sort()[0];
}

/**
 * Erases all but the legal records, and notes when to come back for those. The
 * company's row stays, so that nobody else can take its id.
 */
export async function eraseClosedCompany({ db, now }, workspaceId) {
  const today = utcDay(now());
  const lastDay = await eraseLapsedVisits(db, { workspaceId, today });
  await db.transaction().execute(async (trx) => {
    await nextRevision(trx, workspaceId);
    await deleteAllButVisits(trx, workspaceId);
    await updateWorkspace(
      trx,
      workspaceId,
      lastDay
        ? { eraseAt: addHours(new Date(lastDay), 24).toISOString() }
        : { eraseAt: null, name: ERASED_NAME },
    );
  });
}
