import { LIMITS, windowAround } from "../../../rules/index.js";
import { countUnreviewed, newestUnreviewed } from "../../queries/records.js";
import { pluck } from "../rows.js";
import { visitView } from "../views.js";
import { lookUp, placesOf, workerNames } from "./lookUps.js";

/** `today` is the phone's, since that decides which jobs it holds itself. */
export async function listOlderUnreviewed({ db }, caller, { today }) {
  const { workspaceId } = caller.membership;
  const scope = { workspaceId, before: windowAround(today, true).from };
  const visits = await newestUnreviewed(db, scope, LIMITS.visitsPerLogPage);
  const versionIds = pluck(visits, "templateVersionId");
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
