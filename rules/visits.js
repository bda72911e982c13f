import {
  evaluateChecklist,
  latestMemory,
  memoryFromVisit,
  visitLines,
} from "./checklist/index.js";
import { visitId } from "./ids.js";
import { UNWORKED } from "./jobs.js";

export const RECENT_VISITS = 3;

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
 * A late answer is evidence only: a completed record does not change.
 */
export const evaluateVisit = ({ visit, results, basis, ...rest }) =>
  evaluateChecklist({
    ...rest,
    results: results.filter((result) => !result.late),
    basis: visit.basis ?? basis,
    date: visit.date,
  });

export const finishedAtOf = (visit) => visit.completedAt ?? visit.skippedAt;

/** A finished visit as the site's history shows it. */
export const summariseVisit = ({ visit, template, evaluation }) => ({
  id: visit.id,
  jobId: visit.jobId,
  date: visit.date,
  status: visit.status,
  templateName: template.name,
  finishedAt: finishedAtOf(visit),
  skipReason: visit.skipReason,
  lines: visit.status === "completed" ? visitLines(evaluation) : [],
});

export const memoryOfVisit = ({ visit, evaluation, at = visit.completedAt }) =>
  visit.status === "completed"
    ? memoryFromVisit(evaluation, { visitId: visit.id, at, date: visit.date })
    : [];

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

/** A site's memory with one more finished visit in it. Safe to repeat. */
export function rememberVisit(siteMemory, record) {
  const { id } = record.visit;
  return {
    ...siteMemory,
    entries: latestMemory([
      ...siteMemory.entries.filter((entry) => entry.visitId !== id),
      ...memoryOfVisit(record),
    ]),
    recentVisits: [
      summariseVisit(record),
      ...siteMemory.recentVisits.filter((visit) => visit.id !== id),
    ]
      .sort((a, b) => (a.finishedAt < b.finishedAt ? 1 : -1))
      .slice(0, RECENT_VISITS),
  };
}
