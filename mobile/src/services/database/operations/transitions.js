// Start, skip and complete. Each answers the visit, and is safe to repeat.
import {
  basisSchema,
  isFinished,
  newVisit,
  pickFields,
  raisesStatus,
  reliedBasis,
  skipReasonSchema,
  visitId as visitIdOf,
} from "../../../../../rules/index.js";
import { record } from "../outbox.js";
import { siteBasis, visitRecord } from "../queries/visits.js";
import { getOrRefuse, parseOrRefuse, Refusal } from "../refusal.js";
import { removeResults } from "./answers.js";
import { keepLastAnswers } from "./lastAnswers.js";
import {
  alreadyFinished,
  nextInstant,
  openVisit,
  ownVisit,
} from "./openVisit.js";
import { removePhotos } from "./photos.js";

const seenBy = (visit) =>
  pickFields(visit, ["siteId", "templateVersionId", "date"]);

async function recordChange(tx, visit, change) {
  const { version } = await getOrRefuse(tx, "jobs", visit.jobId);
  await record(tx, {
    entity: "job",
    entityId: visit.jobId,
    payload: { ...change, run: visit.run, version },
  });
  return tx.get("visits", visit.id);
}

async function currentVisit(tx, job) {
  const { userId } = tx;
  return tx.get("visits", visitIdOf({ jobId: job.id, run: job.run, userId }));
}

async function beginVisit(tx, job) {
  if (isFinished(job)) throw alreadyFinished();
  if (job.withdrawn || job.deletedAt) {
    throw new Refusal("withdrawn", "This job is no longer on your route.");
  }
  const seen = { ...job, date: tx.today() };
  const visit = newVisit({ job, run: job.run, userId: tx.userId, seen });
  await tx.put("visits", visit);
  return visit;
}

export async function startJob(tx, { jobId, position }) {
  const job = await getOrRefuse(tx, "jobs", jobId);
  const begun = await currentVisit(tx, job);
  if (begun && isFinished(begun)) throw alreadyFinished();
  const visit = begun ?? (await beginVisit(tx, job));
  const basis = visit.basis ?? (await siteBasis(tx, visit));
  await tx.put("visits", { ...visit, basis });
  if (begun) return { ...visit, basis };
  return recordChange(tx, visit, {
    status: "started",
    startedAt: tx.now(),
    startedPosition: position ?? undefined,
    visit: seenBy(visit),
  });
}

/** A job that is skipped without being opened has no `evaluation`. */
async function finish(tx, visit, evaluation, change) {
  const job = await getOrRefuse(tx, "jobs", visit.jobId);
  const isRecord = visit.run === job.run && raisesStatus(job, change);
  await tx.put("visits", {
    ...visit,
    isRecord,
    flags: evaluation?.flags ?? [],
  });
  await tx.remove("drafts", "WHERE visitId = ?", [visit.id]);
  // One that is too large to send is left out, and the server uses its own.
  const basis = evaluation
    ? basisSchema.safeParse(reliedBasis(evaluation)).data
    : undefined;
  return recordChange(tx, visit, { ...change, basis });
}

async function visitToSkip(tx, { jobId, visitId }) {
  if (visitId) return ownVisit(tx, visitId);
  const job = await getOrRefuse(tx, "jobs", jobId);
  return (await currentVisit(tx, job)) ?? beginVisit(tx, job);
}

/** Takes the job, or a visit that the job has since moved on from. */
export async function skipJob(tx, { reason, position, ...target }) {
  const skipReason = parseOrRefuse(skipReasonSchema, reason ?? "");
  const visit = await visitToSkip(tx, target);
  if (visit.status === "skipped") return visit;
  if (isFinished(visit)) throw alreadyFinished();
  const evaluation = visit.basis && (await visitRecord(tx, visit)).evaluation;
  return finish(tx, visit, evaluation, {
    status: "skipped",
    skippedAt: await nextInstant(tx, visit),
    skipReason,
    skippedPosition: position ?? undefined,
    visit: visit.startedAt ? undefined : seenBy(visit),
  });
}

export async function completeJob(tx, { visitId, position }) {
  const known = await ownVisit(tx, visitId);
  if (known.status === "completed") return known;
  const visit = await openVisit(tx, visitId);
  const { evaluation, results, photos } = await visitRecord(tx, visit);
  if (!evaluation.complete) {
    const titles = evaluation.missing.map(({ title }) => title);
    throw new Refusal("incomplete", `Still to do: ${titles.join(", ")}.`);
  }
  const { resultIds, photoIds } = evaluation.outsideRecord;
  const among = (ids) => (row) => ids.includes(row.id);
  await removeResults(tx, visit, results.filter(among(resultIds)));
  await removePhotos(tx, visit, photos.filter(among(photoIds)));
  await keepLastAnswers(tx, evaluation);
  return finish(tx, visit, evaluation, {
    status: "completed",
    completedAt: await nextInstant(tx, visit),
    completedPosition: position ?? undefined,
  });
}

/** For a fix that came just after the transition named by `status` was saved. */
export async function attachPosition(tx, { visitId, status, position }) {
  const visit = await ownVisit(tx, visitId);
  const field = `${status}Position`;
  if (visit[field] || !position) return visit;
  return recordChange(tx, visit, { [field]: position });
}
