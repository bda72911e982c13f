import { LIMITS, logEntry } from "../../../rules/index.js";
import { refusal } from "../../errors.js";
import { completedRecordsOfSite } from "../../queries/records.js";
import { rowsWhere } from "../../queries/workRows.js";
import { evaluateAll } from "./lookUps.js";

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
