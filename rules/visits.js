import {
  evaluateChecklist,
  latestMemory,
  memoryFromVisit,
  visitLines,
} from "./checklist/index.js";
import { visitId } from "./ids.js";
import { UNWORKED } from "./jobs.js";
import { LIMITS } from "./limits.js";

const RECENT_VISITS = 3;

/** The refusal of one more row in `table`, "results" or "photos". */
export const visitIsFull = (table) =>
  `A visit holds at most ${LIMITS.rowsPerVisit} ${table === "photos" ? "photos" : "answers"}.`;

/** `seen` is the job as its worker saw it: {siteId, templateVersionId, date}. */
export const newVisit = ({ job, run, userId, seen = job }) => ({
  ...UNWORKED,
  id: visitId({ jobId: job.id, run, userId }),
  jobId: job.id,
  run,
  userId,
  siteId: seen.siteId,
  templateVersionId: seen.templateVersionId,
  date: seen.date,
  status: "started",
  basis: null,
  conflicts: [],
  flags: [],
  isRecord: false,
  reviewedAt: null,
});

/** What a visit that starts now would rely on. */
export const currentBasis = ({ parts, memory }) => ({
  parts: parts
    .filter((part) => !part.retiredAt)
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1))
    .map(({ id, kind, name }) => ({ id, kind, name })),
  memory,
});

/**
 * A visit's record. `basis` is for a visit that has none of its own yet.
 * A late answer or photo is evidence only: a completed record does not change.
 */
export const evaluateVisit = ({ visit, results, photos, basis, ...rest }) =>
  evaluateChecklist({
    ...rest,
    results: results.filter((result) => !result.late),
    photos: photos.filter((photo) => !photo.late),
    basis: visit.basis ?? basis,
    date: visit.date,
  });

export const finishedAtOf = (visit) => visit.completedAt ?? visit.skippedAt;

/**
 * What a finished visit gives its site's memory. `at` dates the values, and a
 * skipped visit needs no evaluation.
 */
export function rememberedOf({ visit, template, evaluation, at }) {
  const completed = visit.status === "completed";
  const finishedAt = at ?? finishedAtOf(visit);
  const { id, jobId, date, status, skipReason } = visit;
  return {
    entries: completed
      ? memoryFromVisit(evaluation, { visitId: id, at: finishedAt, date })
      : [],
    summary: {
      id,
      jobId,
      date,
      status,
      templateName: template.name,
      finishedAt,
      skipReason,
      lines: completed ? visitLines(evaluation) : [],
    },
  };
}

/** A site's memory with these `rememberedOf` visits in it. Safe to repeat. */
export function withVisits(siteMemory, remembered) {
  const ids = new Set(remembered.map(({ summary }) => summary.id));
  return {
    ...siteMemory,
    entries: latestMemory([
      ...siteMemory.entries.filter((entry) => !ids.has(entry.visitId)),
      ...remembered.flatMap(({ entries }) => entries),
    ]),
    recentVisits: [
      ...siteMemory.recentVisits.filter((visit) => !ids.has(visit.id)),
      ...remembered.map(({ summary }) => summary),
    ]
      .sort((a, b) => (a.finishedAt + a.id < b.finishedAt + b.id ? 1 : -1))
      .slice(0, RECENT_VISITS),
  };
}

/** `record` is what `rememberedOf` takes. */
export const rememberVisit = (siteMemory, record) =>
  withVisits(siteMemory, [rememberedOf(record)]);

export const memoryOfFact = (fact) => ({
  partId: fact.partId ?? null,
  key: fact.key,
  type: fact.type,
  unit: fact.unit ?? null,
  value: fact.value,
  at: fact.recordedAt,
  date: fact.date ?? fact.recordedAt.slice(0, 10),
  visitId: null,
});
