// Which step comes next. A place is an item's id, or SUMMARY.
import { isAnswered, optionInName } from "@rules";

export const SUMMARY = "summary";

const indexOf = ({ items }, place) =>
  place === SUMMARY ? items.length : items.findIndex(({ id }) => id === place);

const isAsked = (item) => item.state === "asked";

function isAnsweredByName(item) {
  const option = optionInName(item);
  return option && item.value?.includes(option);
}

const isToShow = (item) => isAsked(item) && !isAnsweredByName(item);

// Parts that are asked for again count as done, though none has been added.
const isOpen = ({ done, parts }) =>
  !done || parts?.every(({ added }) => !added);

/** The item at a place, unless the place is the summary or is now hidden. */
export const itemAt = ({ items }, place) =>
  items.find(({ id, state }) => id === place && state !== "hidden") ?? null;

/** Where to begin: the remembered place if it is still there, else the first open step. */
export function startingPlace(evaluation, place) {
  if (place === SUMMARY || itemAt(evaluation, place)) return place;
  return evaluation.asked.find(isOpen)?.id ?? SUMMARY;
}

/** After a detour, only steps that have become necessary come before `returnTo`. `passed` are places just answered. */
export function placeAfter(evaluation, place, returnTo, passed = []) {
  const from = indexOf(evaluation, place) + 1;
  const isNext = (item) => isToShow(item) && !passed.includes(item.id);
  if (!returnTo)
    return evaluation.items.slice(from).find(isNext)?.id ?? SUMMARY;
  const necessary = evaluation.items
    .slice(from, Math.max(from, indexOf(evaluation, returnTo)))
    .find((item) => isAsked(item) && item.step.required && !item.done);
  return necessary?.id ?? startingPlace(evaluation, returnTo);
}

/** The later steps of a place's part for which its "can't do" could stand too. */
export function restOfPart(evaluation, place) {
  const [item, ...later] = evaluation.items.slice(indexOf(evaluation, place));
  if (!item?.part) return [];
  return later.filter(
    (each) =>
      each.part === item.part &&
      each.step.allowCantDo &&
      isAsked(each) &&
      !isAnswered(each),
  );
}

const askedBefore = (evaluation, place) =>
  evaluation.items.slice(0, indexOf(evaluation, place)).filter(isAsked);

export const placeBefore = (evaluation, place) =>
  askedBefore(evaluation, place).pop()?.id ?? null;

/** How many of the visit's steps come before this place. */
export const stepsBefore = (evaluation, place) =>
  askedBefore(evaluation, place).length;
