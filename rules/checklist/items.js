// The state of one slot: a step, for one part or for the whole site.
import {
  answerValue,
  isProblemAnswer,
  stillNeeded,
  takesPictures,
} from "./answers.js";
import { calculate } from "./calculations.js";
import { conditionHolds } from "./conditions.js";
import { standsInFor } from "./memory.js";
import { isImplausible, isOutside, likelyMeant } from "./numbers.js";

export const slotId = (stepId, partId) =>
  partId ? `${stepId}:${partId}` : stepId;

export const slotTitle = (step, part) =>
  part ? `${part.name}: ${step.label}` : step.label;

export const hiddenItem = (step, part, section) => ({
  id: slotId(step.id, part?.id),
  step,
  part,
  section,
  title: slotTitle(step, part),
  state: "hidden",
  value: null,
  done: false,
  needs: null,
  result: null,
  photos: [],
  cantDo: null,
  problem: false,
  remembered: null,
  previous: [],
  range: null,
  outOfRange: false,
  implausible: false,
  likelyMeant: null,
  computed: null,
  doses: null,
});

export const isAnswered = (item) => item.value !== null || Boolean(item.cantDo);

function computedFields(step, scope) {
  const { value, working, gap } = calculate(step.calculation, scope);
  return {
    state: "asked",
    value: value ?? null,
    done: true,
    computed: { working: working ?? null, gap: gap ?? null },
  };
}

function answeredFields(step, { result, photos, latest, date }) {
  const value = answerValue(step, result, photos);
  const remembered = standsInFor(step, latest, date) ? latest : null;
  if (remembered && value === null) {
    return {
      state: "remembered",
      value: remembered.value,
      done: true,
      remembered,
    };
  }
  const needs = stillNeeded(step, value);
  const cantDo =
    (needs && step.allowCantDo && result?.cantDoReason?.trim()) || null;
  return {
    state: "asked",
    value,
    done: !needs || cantDo !== null,
    needs: cantDo ? null : needs,
    result,
    photos: takesPictures(step) ? photos : [],
    cantDo,
    problem: isProblemAnswer(step, value),
    // Only a fact can be contradicted; a periodic test is simply taken early.
    remembered: step.ask === "once" ? remembered : null,
  };
}

function readingFields({ step, value }, itemOf) {
  const { min, max } =
    step.ranges.find(({ when }) => conditionHolds(when, itemOf)) ?? step;
  const range = min == null && max == null ? null : { min, max };
  if (value === null) return { range };
  return {
    range,
    outOfRange: isOutside(value, { min, max }),
    implausible: isImplausible(step, value),
    likelyMeant: step.calculation
      ? null
      : likelyMeant(step, value, { min, max }),
  };
}

/** Fills in a hidden item whose step turns out to be shown. */
export function showItem(item, slot, scope) {
  const { step } = item;
  const isReading = step.type === "reading";
  Object.assign(
    item,
    isReading && step.calculation
      ? computedFields(step, scope)
      : answeredFields(step, slot),
  );
  item.previous = slot.previous;
  if (isReading) Object.assign(item, readingFields(item, scope.itemOf));
}
