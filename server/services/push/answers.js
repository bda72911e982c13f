// Answers and photos, each filed under its sender's own visit.
import { isDeepStrictEqual } from "node:util";
import {
  answerFields,
  derivedId,
  LIMITS,
  pickFields,
  takesPictures,
  visitIsFull,
} from "../../../rules/index.js";
import { deletePhotoBytes } from "../../queries/photos.js";
import { live } from "../rows.js";
import { withDefaultPart } from "./defaultPart.js";
import { invalid, Rejected, Waiting } from "./verdicts.js";
import { conflictsOf, saveVisit, visitFor, withConflicts } from "./visits.js";

const ANSWER_FIELDS = Object.keys(answerFields);

const sameSlot = (a, b) => a.stepId === b.stepId && a.partId === b.partId;

/**
 * Where an item belongs: {job, visit, step, slot, stored}. A delete may name
 * only its row; null if the server has never heard of that row.
 */
async function placeOf(push, table, { entityId, op, payload }) {
  const { rows, sender } = push;
  let stored = await rows.find(table, entityId);
  const storedVisit = stored && (await rows.find("visits", stored.visitId));
  const own = storedVisit?.userId === sender.userId;
  const named = payload.jobId && payload.stepId;
  if (!named && !stored) return null;
  if (stored && !own && (op === "delete" || table === "photos")) {
    throw new Rejected("forbidden", "This belongs to someone else's visit.");
  }

  const { jobId, stepId, partId = null } = named ? payload : stored;
  const job = await rows.require("jobs", jobId, "jobId");
  if (payload.run > job.run) throw new Waiting("run");
  const keepsRun = own && (op === "delete" || table === "photos");
  const run = payload.run ?? (keepsRun ? storedVisit.run : job.run);
  const visit = await visitFor(push, job, { run });
  const { content } = await rows.find(
    "templateVersions",
    visit.templateVersionId,
  );
  const step = content.steps.find(({ id }) => id === stepId);
  if (!step) throw invalid("stepId: the job's checklist has no such step.");
  if (table === "photos" && op === "upsert" && !takesPictures(step)) {
    throw invalid(`stepId: "${step.label}" takes no photos.`);
  }

  // An id that is taken by another visit's answer never replaces that answer.
  let id = entityId;
  if (stored && stored.visitId !== visit.id) {
    if (table === "photos")
      throw invalid("entityId: another visit has this photo.");
    id = derivedId(entityId, visit.id);
    stored = await rows.find(table, id);
  }
  const section = content.sections.find(({ id }) => id === step.sectionId);
  const filed =
    section?.repeat && !partId
      ? await withDefaultPart(push, visit, section.repeat)
      : { visit, partId };
  const slot = { id, visitId: visit.id, jobId, stepId, partId: filed.partId };
  return { job, visit: filed.visit, step, slot, stored };
}

async function touchVisit(push, { job, visit }, late) {
  const conflicts = await conflictsOf(push, job, visit);
  if (late) conflicts.push("after_completion");
  await saveVisit(push, job, withConflicts(visit, conflicts));
  return conflicts[0];
}

const isAfterCompletion = (visit, at) =>
  visit.status === "completed" && at > visit.completedAt;

async function othersInSlot(rows, table, slot) {
  return (await rows.children(table, slot.visitId)).filter(
    (row) => sameSlot(row, slot) && !row.deletedAt,
  );
}

async function requireRoom(rows, table, { visitId }) {
  const most = LIMITS.rowsPerVisit;
  if ((await rows.mostChildren(table, visitId)) < most) return;
  const held = await rows.children(table, visitId);
  if (live(held).length >= most) {
    throw invalid(visitIsFull(table));
  }
}

const standingInSlot = async (rows, table, slot) =>
  (await othersInSlot(rows, table, slot)).filter(({ late }) => !late);

/** Whether an answer would change a completed record, whatever time it claims. */
async function isLate({ rows, sender }, { visit, slot }, recordedAt) {
  if (visit.status !== "completed") return false;
  if (sender.removed && visit.isRecord) return true;
  const standing = await standingInSlot(rows, "results", slot);
  return (
    standing.length > 0 &&
    (isAfterCompletion(visit, recordedAt) ||
      standing.every((row) => row.recordedAt <= recordedAt))
  );
}

export async function applyResult(push, item) {
  const { rows, sender, now } = push;
  const place = await placeOf(push, "results", item);
  if (!place) return;
  const { slot, stored } = place;
  const { recordedAt = now, partId = null } = item.payload;
  const clears = item.op === "delete";
  const answer = clears ? {} : pickFields(item.payload, ANSWER_FIELDS);
  // A request that timed out can arrive after the one that replaced it.
  if (item.payload.recordedAt && stored?.recordedAt > recordedAt) return;
  const isRepeat =
    !clears &&
    stored?.recordedAt === recordedAt &&
    sameSlot(stored, slot) &&
    isDeepStrictEqual(stored.answer, answer);
  if (isRepeat) return;
  if (!clears && (!stored || stored.deletedAt)) {
    await requireRoom(rows, "results", slot);
  }

  const late = await isLate(push, place, recordedAt);
  const isAsSent = !late && slot.id === item.entityId && slot.partId === partId;
  const result = {
    ...slot,
    answer,
    outOfRange: false,
    late,
    recordedAt,
    deletedAt: clears ? now : null,
    writtenBy: isAsSent ? sender.sessionId : null,
  };
  if (late && stored && !stored.late) {
    // The sender's phone has replaced its copy of the answer that stands.
    rows.resend("results", { ...stored, writtenBy: null });
    result.id = derivedId("late", slot.id);
  }
  rows.put("results", result);
  return touchVisit(push, place, late);
}

/** A delayed picture joins a completed record. One that alters it does not. */
async function isLatePhoto({ rows, sender }, { visit, step, slot }, takenAt) {
  if (visit.status !== "completed") return false;
  if (sender.removed && visit.isRecord) return true;
  const { length } = await standingInSlot(rows, "photos", slot);
  if (step.type === "signature") return length > 0;
  return length >= (step.minPhotos || 1) && isAfterCompletion(visit, takenAt);
}

export async function applyPhoto(push, item) {
  const { rows, now } = push;
  const place = await placeOf(push, "photos", item);
  if (!place || place.stored?.deletedAt) return;
  const { visit, slot, stored } = place;

  if (item.op === "delete") {
    const late = Boolean(stored) && visit.status === "completed";
    if (late) {
      rows.resend("photos", stored);
    } else {
      rows.put("photos", {
        takenAt: now,
        late: false,
        ...(stored ?? slot),
        deletedAt: now,
      });
      if (stored?.receivedAt) await deletePhotoBytes(rows.trx, slot.id);
    }
    return touchVisit(push, place, late);
  }

  if (stored) return;
  const taken = await othersInSlot(rows, "photos", slot);
  if (taken.length >= LIMITS.photosPerStep) {
    throw invalid(`A step takes at most ${LIMITS.photosPerStep} photos.`);
  }
  await requireRoom(rows, "photos", slot);
  const { width, height, takenAt } = item.payload;
  const late = await isLatePhoto(push, place, takenAt);
  rows.put("photos", { ...slot, width, height, late, takenAt: takenAt ?? now });
  return touchVisit(push, place, late);
}
