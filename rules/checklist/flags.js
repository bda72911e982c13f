// What the office should hear about an answer.
import { isSameValue } from "./answers.js";
import { afterLabel, describeAnswer, describeValue } from "./describe.js";
import { formatRange } from "./numbers.js";
import { shorten } from "./shorten.js";

const answerOf = (item) => shorten(describeAnswer(item));

const FLAG_WORDS = {
  outOfRange: (item) =>
    item.outOfRange &&
    `${answerOf(item)} (should be ${formatRange(item.range, item.step.unit)})`,
  implausible: (item) => item.implausible && `${answerOf(item)} looks wrong`,
  problem: (item) => item.problem && answerOf(item),
  // Flags outlive an account's deletion, so these reasons are left out of them.
  cantDo: (item) =>
    item.cantDo && (item.step.identifiesWorker ? "Can't do" : answerOf(item)),
  changedFact: (item) =>
    item.remembered &&
    !isSameValue(item.value, item.remembered.value) &&
    `Changed from ${shorten(describeValue(item.step, item.remembered.value))} to ${answerOf(item)}`,
  doseChanged: (item) =>
    item.doses?.rowsToCheck.length > 0 &&
    "A reading or the volume changed after a dose was taken. Check the amount",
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
