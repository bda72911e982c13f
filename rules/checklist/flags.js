// What the office should hear about an answer.
import { isSameValue } from "./answers.js";
import { afterLabel, describeAnswer, describeValue } from "./describe.js";
import { formatRange } from "./numbers.js";
import { shorten } from "./shorten.js";

const answerOf = (item) => shorten(describeAnswer(item));

// Flags outlive an account's deletion, so what identifies a worker is left out of them.
const impersonal = (item, instead) =>
  item.step.identifiesWorker ? instead : answerOf(item);

function removalWords({ parts = [] }) {
  const names = parts.filter(({ removed }) => removed).map(({ name }) => name);
  return names.length > 0 && `Removed ${shorten(names.join(", "))}`;
}

const FLAG_WORDS = {
  outOfRange: (item) =>
    item.outOfRange &&
    `${answerOf(item)} (should be ${formatRange(item.range, item.step.unit)})`,
  implausible: (item) => item.implausible && `${answerOf(item)} looks wrong`,
  problem: (item) => item.problem && answerOf(item),
  cantDo: (item) => item.cantDo && impersonal(item, "Can't do"),
  changedFact: (item) =>
    item.remembered &&
    !isSameValue(item.value, item.remembered.value) &&
    `Changed from ${shorten(describeValue(item.step, item.remembered.value))} to ${answerOf(item)}`,
  doseChanged: (item) =>
    item.doses?.rowsToCheck.length > 0 &&
    "A reading or the volume changed after a dose was taken. Check the amount",
  note: (item) =>
    item.step.type === "note" &&
    item.step.tellsOffice &&
    item.state === "asked" &&
    item.value &&
    impersonal(item, "See the note"),
  partRemoved: removalWords,
  nothingApplies: (item) =>
    item.nothingApplies &&
    `Nothing in this checklist applies to ${answerOf(item)}`,
};

const FLAG_KINDS = Object.keys(FLAG_WORDS);

/** What is wrong with an asked item, as [{kind, words}]. */
export const concernsOf = (item) =>
  FLAG_KINDS.map((kind) => ({ kind, words: FLAG_WORDS[kind](item) })).filter(
    ({ words }) => words,
  );

const flagMessage = ({ step, part, title }, words) =>
  afterLabel(part ? `${part.name} · ${step.label}` : title, words);

/** The flags that an asked item raises. */
export const flagsOf = (item) =>
  concernsOf(item).map(({ kind, words }) => ({
    kind,
    stepId: item.step.id,
    partId: item.part?.id ?? null,
    message: flagMessage(item, words),
  }));
