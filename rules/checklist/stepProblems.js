// Refusals about one step. Each function yields [path of the field, message].
import { isRememberedAsDone } from "./answers.js";
import { formatNumber, isImplausible } from "./numbers.js";
import {
  calculationProblems,
  conditionProblems,
  doseProblems,
} from "./referenceProblems.js";

const CAN_IDENTIFY = ["note", "photo", "signature"];

const hasRepeats = (values) => new Set(values).size < values.length;
const idsOf = (rows) => rows.map(({ id }) => id);
const isBackwards = (min, max) => min !== null && max !== null && min > max;

const at = (path, messages) => [...messages].map((words) => [path, words]);

function* readingProblems(step, place) {
  const ranges = [step, ...step.ranges];
  const backwards = ranges.findIndex(({ min, max }) => isBackwards(min, max));
  if (backwards >= 0) {
    const range = backwards > 0 ? ["ranges", backwards - 1] : [];
    yield [[...range, "min"], "The minimum is above the maximum"];
  }
  if (isBackwards(step.plausibleMin, step.plausibleMax)) {
    yield [["plausibleMin"], "The lowest plausible value is above the highest"];
  } else {
    const usual = [
      ...ranges.flatMap(({ min, max }) => [min, max]),
      ...step.picks,
    ];
    const odd = usual.find(
      (each) => each !== null && isImplausible(step, each),
    );
    if (odd !== undefined) {
      const end = odd < (step.plausibleMin ?? odd) ? "Min" : "Max";
      yield [
        [`plausible${end}`],
        `${formatNumber(odd)} is a quick pick or a range's end, but not a plausible value`,
      ];
    }
  }
  if (hasRepeats(step.picks)) yield [["picks"], "Two quick picks are the same"];
  for (const [index, { when }] of step.ranges.entries()) {
    yield* at(["ranges", index, "when"], conditionProblems(when, place));
  }
  if (step.calculation)
    yield* at(["calculation"], calculationProblems(step, place));
}

function* choiceProblems({ options }) {
  if (options.length === 0) yield [["options"], "Add something to choose from"];
  const labels = options.map(({ label }) => label.toLowerCase());
  if (hasRepeats(idsOf(options)) || hasRepeats(labels)) {
    yield [["options"], "Two options are the same"];
  }
}

function* materialsProblems(step, place) {
  if (hasRepeats(idsOf(step.products)))
    yield [["products"], "Two products have the same id"];
  if (hasRepeats(idsOf(step.doses)))
    yield [["doses"], "Two doses have the same id"];
  for (const [index, dose] of step.doses.entries()) {
    yield* at(["doses", index], doseProblems(dose, step, place));
  }
}

function* askProblems(step) {
  if (step.ask === "days" && step.everyDays === null) {
    yield [["everyDays"], "Say how many days apart to ask"];
  }
  if (step.ask === "once" && isRememberedAsDone(step)) {
    yield [
      ["ask"],
      "Photos, signatures and materials can't be asked only once",
    ];
  }
  if (!step.identifiesWorker) return;
  if (!CAN_IDENTIFY.includes(step.type)) {
    yield [
      ["identifiesWorker"],
      "Only a note, photo or signature can identify the worker",
    ];
  } else if (step.ask !== "visit") {
    yield [
      ["ask"],
      "A step that identifies the worker is asked on every visit",
    ];
  }
}

const PROBLEMS_OF_TYPE = {
  reading: readingProblems,
  choice: choiceProblems,
  materials: materialsProblems,
};

/** Fields left over from another type are ignored, as the evaluation ignores them. */
export function* stepProblems(step, place) {
  yield* askProblems(step);
  yield* at(["when"], conditionProblems(step.when, place));
  yield* PROBLEMS_OF_TYPE[step.type]?.(step, place) ?? [];
}
