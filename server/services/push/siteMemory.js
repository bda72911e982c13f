// A site's memory is worked out from its record visits and the office's facts.
import {
  latestMemory,
  memoryOfFact,
  withVisits,
} from "../../../rules/index.js";
import { rowsWhere } from "../../queries/workRows.js";

const emptyMemory = (siteId) => ({ id: siteId, entries: [], recentVisits: [] });

export const memoryOf = async (rows, siteId) =>
  (await rows.find("siteMemories", siteId)) ?? emptyMemory(siteId);

/** A phone's clock can't date a value later than the server received it. */
export const noLaterThan = (limit, instant) =>
  instant < limit ? instant : limit;

export async function applySiteFact({ rows, now }, { entityId, payload }) {
  const { siteId, recordedAt = now } = payload;
  await rows.require("sites", siteId, "siteId");
  if (await rows.find("siteFacts", entityId)) return;

  const entry = memoryOfFact({
    ...payload,
    recordedAt: noLaterThan(now, recordedAt),
  });
  rows.put("siteFacts", { id: entityId, siteId, entry });
  const memory = await memoryOf(rows, siteId);
  const entries = latestMemory([...memory.entries, entry]);
  rows.put("siteMemories", { ...memory, entries });
}

export async function addToMemory(rows, visit) {
  const memory = await memoryOf(rows, visit.siteId);
  rows.put("siteMemories", withVisits(memory, [visit.remembered]));
}

/** Reads the site's whole history, so it is only for taking something back. */
export async function rebuildMemory(rows, siteId) {
  await rows.save();
  const visits = await rowsWhere(rows.trx, "visits", "siteId", [siteId]);
  const facts = await rows.children("siteFacts", siteId);
  const fromFacts = {
    ...emptyMemory(siteId),
    entries: facts.map(({ entry }) => entry),
  };
  const remembered = visits.map((visit) => visit.remembered).filter(Boolean);
  rows.resend("siteMemories", withVisits(fromFacts, remembered));
}
