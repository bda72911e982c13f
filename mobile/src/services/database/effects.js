// What an outbox item does to the phone's rows. The same effects run when a
// change is made and again over each download until the server has it, so
// every one of them is safe to repeat.
import {
  applyJobChange,
  applyVisitChange,
  isTransition,
  latestMemory,
  memoryOfFact,
  UNWORKED,
  visitId,
} from "../../../../rules/index.js";

export const emptyMemory = (id) => ({ id, entries: [], recentVisits: [] });

const deleted = (row, { createdAt }) =>
  row && { ...row, deletedAt: row.deletedAt ?? createdAt };

const officeRecord = (table) => (item) => [
  {
    table,
    id: item.entityId,
    apply: (row) =>
      item.op === "delete"
        ? deleted(row, item)
        : { id: item.entityId, ...row, ...item.payload },
  },
];

// `provisional` marks a finish that the site's memory does not reflect yet.
function changedVisit(visit, change) {
  const next = applyVisitChange(visit, change);
  return next.status === visit.status ? next : { ...next, provisional: true };
}

function job(item, { userId, workspaceId }) {
  const { entityId: id, op, payload } = item;
  const blank = { id, workspaceId, run: 1, ...UNWORKED };
  function onJob(row) {
    if (op === "delete") return deleted(row, item);
    if (row && payload.insertOnly) return row;
    return applyJobChange(row ?? blank, payload);
  }
  const effects = [{ table: "jobs", id, apply: onJob }];
  if (isTransition(payload)) {
    effects.push({
      table: "visits",
      id: visitId({ jobId: id, run: payload.run, userId }),
      apply: (visit) => visit && changedVisit(visit, payload),
    });
  }
  return effects;
}

function workRow({ entityId, payload: { run, ...fields } }, { userId }) {
  const { jobId } = fields;
  return { id: entityId, visitId: visitId({ jobId, run, userId }), ...fields };
}

function stepResult(item, member) {
  function apply(row) {
    if (row?.recordedAt >= item.payload.recordedAt) return row;
    if (item.op === "delete") return null;
    return { ...workRow(item, member), outOfRange: false, late: false };
  }
  return [{ table: "results", id: item.entityId, apply }];
}

function photo(item, member) {
  const apply = (row) =>
    item.op === "delete"
      ? null
      : (row ?? { ...workRow(item, member), remoteUrl: null });
  return [{ table: "photos", id: item.entityId, apply }];
}

// An old visit can be reviewed without being on the phone.
const review = ({ entityId, payload }) => [
  {
    table: "visits",
    id: entityId,
    apply: (row) => row && { ...row, ...payload },
  },
];

function siteFact({ payload }) {
  function apply(row) {
    const memory = row ?? emptyMemory(payload.siteId);
    const entries = latestMemory([memoryOfFact(payload), ...memory.entries]);
    return { ...memory, entries };
  }
  return [{ table: "siteMemories", id: payload.siteId, apply }];
}

// A version is immutable, so only archiving shows over a downloaded one.
function template({ entityId, payload: { archived } }) {
  const apply = (row) => row && { ...row, archived };
  return archived === undefined
    ? []
    : [{ table: "templates", id: entityId, apply }];
}

const EFFECTS = {
  customer: officeRecord("customers"),
  site: officeRecord("sites"),
  sitePart: officeRecord("siteParts"),
  visit: review,
  job,
  stepResult,
  photo,
  siteFact,
  template,
};

/** `[{table, id, apply(row) -> row}]`, where a missing row is null. */
export const effectsOf = (item, member) => EFFECTS[item.entity](item, member);
