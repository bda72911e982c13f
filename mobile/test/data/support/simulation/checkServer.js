// Holds what the server has against the ledger of what was saved.
import { isDeepStrictEqual } from "node:util";
import {
  isFinished,
  isTransition,
  JOB_STATUSES,
  visitId,
} from "../../../../../rules/index.js";
import { pull } from "../../../../../server/test/support/work.js";

const ANSWER = ["stepId", "recordedAt", "boolValue", "numberValue", "text"];
const EDITED = {
  customer: ["name", "notes"],
  site: ["address", "accessNotes"],
  job: ["assigneeId", "date", "siteId", "templateVersionId", "routeOrder"],
  template: ["name", "archived"],
};

const agree = (a, b, fields) =>
  fields.every((name) => isDeepStrictEqual(a[name] ?? null, b[name] ?? null));

async function readServer({ company: { owner }, made }) {
  const truth = await pull(owner);
  const work = { jobs: [], visits: [], results: [], photos: [] };
  for (const id of made.jobs) {
    const { body } = await owner.get(`/jobs/${id}`);
    for (const list of Object.keys(work))
      work[list].push(...(body[list] ?? []));
  }
  for (const photo of work.photos) {
    const reply = photo.remoteUrl && (await owner.get(photo.remoteUrl));
    photo.base64 = reply?.body.toString("base64");
  }
  const templates = truth.templates.sort((a, b) => b.version - a.version);
  return { ...truth, ...work, templates };
}

/** By entity, whether the server shows that saved item, or rightly does not. */
function judges({ ledger, hasRemoved }, server) {
  const find = (list, id) => server[list].find((row) => row.id === id);
  const ofSameRow = ({ entityId }) =>
    ledger.saved.filter((other) => other.entityId === entityId);
  const visitOf = ({ lane: jobId, payload: { run }, userId }) =>
    find("visits", visitId({ jobId, run, userId }));
  const wasTooLate = (item) =>
    visitOf(item)?.conflicts.includes("after_completion");
  const isDeleted = (entityId) =>
    ofSameRow({ entityId }).some(({ op }) => op === "delete");

  // Of each phone's own last change to a field, the last to commit wins.
  function winner(item, field) {
    const changes = ofSameRow(item).filter(
      ({ payload }) => payload[field] !== undefined,
    );
    return [...new Map(changes.map((each) => [each.phone, each])).values()]
      .sort((a, b) =>
        ledger.committedAt(a).localeCompare(ledger.committedAt(b)),
      )
      .at(-1);
  }
  const keepsFields = (item, row) =>
    EDITED[item.entity].every(
      (field) =>
        winner(item, field) !== item || agree(row, item.payload, [field]),
    );

  function record(item, list) {
    const row = find(list, item.entityId);
    if (item.op === "delete") return !row || row.deletedAt;
    const { customerId } = ofSameRow(item)[0].payload;
    if (!row) return isDeleted(item.entityId) || isDeleted(customerId);
    return keepsFields(item, row);
  }

  function transition(item) {
    const { status, visit: seen, startedPosition } = item.payload;
    const visit = visitOf(item);
    const rank = (name) => JOB_STATUSES.indexOf(name);
    // The same person's other phone, or an answer past a refused start, may be first.
    const isOnlyWord = !item.phone.hasTwin && !item.phone.wasRefused;
    return (
      visit &&
      rank(visit.status) >= rank(status) &&
      (!startedPosition || visit.startedPosition) &&
      (!seen || !isOnlyWord || agree(visit, seen, Object.keys(seen)))
    );
  }

  return {
    customer: (item) => record(item, "customers"),
    site: (item) => record(item, "sites"),
    sitePart: ({ entityId }) => hasRemoved || find("siteParts", entityId),
    visit: ({ entityId }) => find("visits", entityId),
    template: (item) =>
      (!item.payload.versionId ||
        server.templates.some((row) =>
          agree(row, item.payload, ["versionId", "name"]),
        )) &&
      keepsFields(item, find("templates", item.entityId)),
    job(item) {
      const { status, run } = item.payload;
      if (!find("jobs", item.entityId)) return false;
      if (isTransition(item.payload)) return transition(item);
      if (status) return find("jobs", item.entityId).run > run;
      return record(item, "jobs");
    },
    stepResult(item) {
      const isReplaced = ofSameRow(item).some(
        (other) =>
          other !== item && other.payload.recordedAt >= item.payload.recordedAt,
      );
      if (isReplaced) return true;
      if (item.op === "delete") {
        return !find("results", item.entityId) || wasTooLate(item);
      }
      return server.results.some(
        (row) =>
          row.visitId === visitOf(item)?.id && agree(row, item.payload, ANSWER),
      );
    },
    photo(item) {
      const row = find("photos", item.entityId);
      if (item.op === "delete") return !row || wasTooLate(item);
      return (
        isDeleted(item.entityId) ||
        (row?.visitId === visitOf(item)?.id &&
          row?.base64 === ledger.photoBytes.get(item.entityId))
      );
    },
  };
}

function doubles({ ledger, hasRestored }, server) {
  const saved = (entity) =>
    ledger.saved.filter((item) => item.entity === entity);
  const timesSaved = (row) =>
    saved("stepResult").filter(({ payload }) => agree(row, payload, ANSWER));
  const lastReopened = ({ id }) =>
    saved("job")
      .filter((item) => item.entityId === id)
      .filter(({ payload }) => payload.status === "scheduled")
      .reduce((last, { payload }) => Math.max(last, payload.run), 0);
  // A finish that was sent while removed may have been given a new run.
  const lastSpent = ({ id, run }) =>
    Math.max(
      0,
      ...server.visits
        .filter((visit) => visit.jobId === id && visit.run < run)
        .filter((visit) => isFinished(visit))
        .filter(({ conflicts }) => conflicts.includes("member_removed"))
        .map((visit) => visit.run),
    );
  const isSaved = (row) =>
    saved("template").some(({ payload }) =>
      agree(row, payload, [hasRestored ? "name" : "versionId"]),
    );
  return [
    ...server.results.filter(
      (row) =>
        server.results.filter((other) => agree(row, other, ANSWER)).length >
        timesSaved(row).length,
    ),
    ...server.photos.filter(({ id }) => !ledger.photoBytes.has(id)),
    ...server.jobs.filter(
      (job) => job.run !== Math.max(lastReopened(job), lastSpent(job)) + 1,
    ),
    ...server.templates.filter((row) => !isSaved(row)),
  ];
}

// A job is finished exactly when one visit of its present run is the record.
const lacksOneRecord = (server) => (job) =>
  !isDeepStrictEqual(
    server.visits
      .filter(({ jobId, isRecord }) => jobId === job.id && isRecord)
      .map(({ run, status }) => [run, status]),
    isFinished(job) ? [[job.run, job.status]] : [],
  );

const isDueAtDeletedSite = (server) => (job) =>
  job.status === "scheduled" &&
  !job.deletedAt &&
  !server.sites.some(({ id, deletedAt }) => id === job.siteId && !deletedAt);

export async function checkServer(world) {
  const server = await readServer(world);
  const isShown = judges(world, server);
  const lost = world.ledger.saved
    .filter((item) => !isShown[item.entity](item))
    .map(({ phone, ...item }) => ({
      phone: world.phones.indexOf(phone),
      ...item,
    }));
  const describe = (what) => (row) => `${what}: ${JSON.stringify(row)}`;
  const problems = [
    ...lost.map(describe("Lost")),
    ...doubles(world, server).map(describe("Doubled")),
    ...server.jobs.filter(lacksOneRecord(server)).map(describe("No record")),
    ...server.jobs.filter(isDueAtDeletedSite(server)).map(describe("No site")),
  ];
  return { lost, problems, jobs: server.jobs };
}
