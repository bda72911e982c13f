// What the Sync screen reads.
import { visitId } from "../../../../../rules/index.js";
import { syncQueue } from "./syncStatus.js";

const RECORD_TABLES = {
  customer: "customers",
  site: "sites",
  sitePart: "siteParts",
};

/** The steps of the visit that an answer or a photo belongs to, read once for each. */
function stepFinder(tx) {
  const stepsByVisit = new Map();
  return async ({ jobId, run, stepId }) => {
    if (!stepId) return null;
    const id = visitId({ jobId, run, userId: tx.userId });
    if (!stepsByVisit.has(id)) {
      const visit = await tx.get("visits", id);
      const template =
        visit && (await tx.get("templates", visit.templateVersionId));
      stepsByVisit.set(id, template?.steps ?? []);
    }
    return stepsByVisit.get(id).find((step) => step.id === stepId) ?? null;
  };
}

async function recordNames(tx, items) {
  const names = new Map();
  for (const [entity, table] of Object.entries(RECORD_TABLES)) {
    const ids = items
      .filter((item) => item.entity === entity)
      .map(({ entityId }) => entityId);
    for (const [id, row] of await tx.byId(table, ids)) {
      names.set(id, row.name ?? row.address);
    }
  }
  return names;
}

/** `[{id, stop, name, items}]`: one for each job or record, the oldest first. */
export async function unsentWork(tx) {
  const items = await syncQueue(tx);
  const names = await recordNames(tx, items);
  const stepOf = stepFinder(tx);
  const groups = new Map();
  for (const { stop, ...item } of items) {
    const { lane: id, payload } = item;
    if (!groups.has(id)) {
      const name = stop?.customer?.name ?? names.get(id) ?? payload.name;
      groups.set(id, { id, stop, name, items: [] });
    }
    groups.get(id).items.push({ ...item, step: await stepOf(payload) });
  }
  return [...groups.values()];
}
