// Files a person's work under their visit, and notes what it conflicts with.
import {
  applyVisitChange,
  isFinished,
  newVisit,
  raisesStatus,
  visitId,
} from "../../../rules/index.js";
import { recoverVersion } from "./templateVersions.js";
import { Rejected, waitIfRestored, Waiting } from "./verdicts.js";

/** Something new to look at puts a reviewed visit back before the office. */
export function withConflicts(visit, codes) {
  const added = codes.filter((code) => !visit.conflicts.includes(code));
  if (added.length === 0) return visit;
  const conflicts = [...visit.conflicts, ...added];
  return { ...visit, conflicts, reviewedAt: null };
}

const thatHold = (conditions) =>
  Object.keys(conditions).filter((code) => conditions[code]);

/** What stands between this visit and the job as it is now, gravest first. */
export async function conflictsOf({ rows, sender }, job, visit) {
  const holders = await rows.children("jobHolders", job.id);
  const held = holders.some(({ userId }) => userId === sender.userId);
  return thatHold({
    member_removed: sender.removed,
    reopened: visit.run < job.run,
    job_deleted: job.deletedAt && !job.deletedWithSite,
    reassigned: held && job.assigneeId !== sender.userId,
    site_changed: visit.siteId !== job.siteId,
  });
}

/** The sender's visit for this run. A new one is not stored until it is saved. */
export async function visitFor(push, job, { run, seen }) {
  const { rows, sender } = push;
  const { userId } = sender;
  const id = visitId({ jobId: job.id, run, userId });
  const stored = (await rows.children("visits", job.id)).find(
    (visit) => visit.id === id,
  );
  if (stored) return stored;

  const visit = newVisit({ job, run, userId, seen });
  const holdings = (await rows.children("jobHolders", job.id)).filter(
    (holder) => sender.office || holder.userId === userId,
  );
  const heldThere = holdings.some(({ siteId }) => siteId === visit.siteId);
  if (holdings.length === 0 || (seen && !heldThere)) {
    waitIfRestored(push, "visit");
  }
  if (holdings.length === 0) {
    throw new Rejected("forbidden", "This job was never given to you.");
  }
  // Work is filed only under a site that the job had while the sender held it.
  if (!heldThere) visit.siteId = holdings.at(-1).siteId;
  const version = await recoverVersion(rows, visit.templateVersionId);
  if (!version) throw new Waiting("visit");
  return visit;
}

export async function saveVisit(push, job, visit) {
  const { rows } = push;
  const isNew = visit.rev === undefined;
  rows.put("visits", visit);
  push.touchedVisits.add(visit.id);

  // Phones that hold the job may lack what this visit needs beside it.
  const bringsMore =
    job.deletedAt ||
    visit.siteId !== job.siteId ||
    visit.templateVersionId !== job.templateVersionId;
  if (isNew && bringsMore) rows.resend("jobs", { ...job, scopeRev: rows.rev });
}

async function supersedeRecords(push, job) {
  for (const visit of await push.rows.children("visits", job.id)) {
    if (visit.isRecord)
      await saveVisit(push, job, { ...visit, isRecord: false });
  }
}

/** Applies a transition to the visit, and gives the conflict that it met. */
export async function recordTransition(push, job, before, change) {
  const conflicts = await conflictsOf(push, job, before);
  const visit = applyVisitChange(before, change);
  const finishes = isFinished(change) && raisesStatus(before, change);
  const counts = !push.sender.removed && visit.run === job.run;

  if (finishes) visit.finishReceivedAt = push.now;
  if (finishes && visit.status === "skipped") visit.reviewedAt = null;
  if (finishes && counts && raisesStatus(job, change)) {
    await supersedeRecords(push, job);
    visit.isRecord = true;
  } else if (counts && change.status && isFinished(job) && !visit.isRecord) {
    conflicts.push("already_finished");
  }
  await saveVisit(push, job, withConflicts(visit, conflicts));
  return conflicts[0];
}

/** Flags the visits that an office change has come after. */
export async function followOfficeChange(push, before, job) {
  if (job.run !== before.run) return supersedeRecords(push, job);
  for (const visit of await push.rows.children("visits", job.id)) {
    if (visit.run !== job.run) continue;
    const flagged = withConflicts(
      visit,
      thatHold({
        job_deleted: job.deletedAt && !before.deletedAt,
        site_changed:
          job.siteId !== before.siteId && job.siteId !== visit.siteId,
        reassigned:
          job.assigneeId !== before.assigneeId &&
          visit.userId === before.assigneeId &&
          !isFinished(visit),
      }),
    );
    push.rows.put("visits", flagged);
  }
}

export async function applyReview({ rows }, { entityId, payload }) {
  const visit = await rows.require("visits", entityId, "entityId");
  rows.put("visits", { ...visit, reviewedAt: payload.reviewedAt });
}
