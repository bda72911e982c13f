// A visit as the office reads it. The review, the report, the site log and the
// export all start here, so they cannot disagree about what was answered.
import {
  describeAnswer,
  describeMaterial,
  isAnswered,
  slotId,
} from "../checklist/index.js";
import { currentBasis, evaluateVisit, finishedAtOf } from "../visits.js";

const isEarlierThan = (visit) => {
  const end = finishedAtOf(visit) ?? visit.startedAt;
  return (entry) => entry.visitId !== visit.id && (!end || entry.at < end);
};

/**
 * `parts` and `memory` are the site's as they are now. Only a finished visit
 * has a basis of its own; any other is read against what came before it.
 */
export function readVisit({ parts = [], memory = [], ...rows }) {
  const { visit, results, photos } = rows;
  const isEarlier = isEarlierThan(visit);
  const history = memory.filter(isEarlier);
  const worked = new Set([...results, ...photos].map((row) => row.partId));
  const partsThen = parts.map((part) =>
    worked.has(part.id) ? { ...part, retiredAt: null } : part,
  );
  const basis = currentBasis({ parts: partsThen, memory: history });
  const evaluation = evaluateVisit({ ...rows, basis, history });
  // A basis that the server filled in on a late upload can hold later values.
  for (const item of evaluation.items) {
    item.previous = item.previous.filter(isEarlier);
  }
  return evaluation;
}

export const hasAnswer = (item) =>
  item.state === "asked" && item.step.type !== "parts" && isAnswered(item);

/** When the item was answered, or null. */
export const answeredAt = (item) =>
  item.result?.recordedAt ?? item.photos.at(-1)?.takenAt ?? null;

/** An answer in words, with a line for each material. */
export const answerLines = (item) =>
  item.step.type === "materials" && item.value?.length > 0
    ? item.value.map(describeMaterial)
    : [describeAnswer(item)];

const headingOf = ({ part, section }) =>
  [part?.name, section?.title].filter(Boolean).join(": ");

/** Neighbouring items under one heading, as [{id, title, items}]. */
export function underHeadings(items) {
  const groups = [];
  for (const item of items) {
    const title = headingOf(item);
    const last = groups.at(-1);
    if (last?.title === title) last.items.push(item);
    else groups.push({ id: item.id, title, items: [item] });
  }
  return groups;
}

/** A site's parts head their own answers, so they are listed only when missing. */
export const recordItems = ({ items }) =>
  items.filter(
    (item) =>
      item.state !== "hidden" && !(item.step.type === "parts" && item.done),
  );

/** The record's photos and signatures, or those of one type of step. */
export const recordPhotos = ({ asked }, type) =>
  asked
    .filter((item) => hasAnswer(item) && (!type || item.step.type === type))
    .flatMap((item) => item.photos);

/** What was changed after completion, as [{id, step, title, text, photos, recordedAt}]. */
export function lateAnswers(rows) {
  const isLate = ({ late }) => late;
  const lateSlots = new Set(
    [...rows.results, ...rows.photos]
      .filter(isLate)
      .map(({ stepId, partId }) => slotId(stepId, partId)),
  );
  if (lateSlots.size === 0) return [];
  const latePhotoIds = new Set(rows.photos.filter(isLate).map(({ id }) => id));
  const [results, photos] = [rows.results, rows.photos].map((list) =>
    list.map((row) => ({ ...row, late: false })),
  );
  return readVisit({ ...rows, results, photos })
    .asked.filter((item) => lateSlots.has(item.id))
    .map((item) => ({
      id: item.id,
      step: item.step,
      title: item.title,
      text: item.step.type === "photo" ? null : describeAnswer(item),
      photos: item.photos.filter(({ id }) => latePhotoIds.has(id)),
      recordedAt: answeredAt(item),
    }));
}
