// Refusals about one step. Each function yields messages.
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

function* readingProblems(step, place) {
  const ranges = [step, ...step.ranges];
  if (ranges.some(({ min, max }) => isBackwards(min, max))) {
    yield "The minimum is above the maximum";
  }
  if (isBackwards(step.plausibleMin, step.plausibleMax)) {
    yield "The lowest plausible value is above the highest";
  } else {
    const usual = [
      ...ranges.flatMap(({ min, max }) => [min, max]),
      ...step.picks,
    ];
    const odd = usual.find(
      (each) => each !== null && isImplausible(step, each),
    );
    if (odd !== undefined) {
      yield `${formatNumber(odd)} is a quick pick or a range's end, but not a plausible value`;
    }
  }
  if (hasRepeats(step.picks)) yield "Two quick picks are the same";
  for (const { when } of step.ranges) yield* conditionProblems(when, place);
  if (step.calculation) yield* calculationProblems(step, place);
}

function* choiceProblems({ options }) {
  if (options.length === 0) yield "Add something to choose from";
  const labels = options.map(({ label }) => label.toLowerCase());
  if (hasRepeats(idsOf(options)) || hasRepeats(labels)) {
    yield "Two options are the same";
  }
}

function* materialsProblems(step, place) {
  if (hasRepeats(idsOf(step.products))) yield "Two products have the same id";
  if (hasRepeats(idsOf(step.doses))) yield "Two doses have the same id";
  for (const dose of step.doses) yield* doseProblems(dose, step, place);
}

function* askProblems(step) {
  if (step.ask === "days" && step.everyDays === null) {
    yield "Say how many days apart to ask";
  }
  if (step.ask === "once" && isRememberedAsDone(step)) {
    yield "Photos, signatures and materials can't be asked only once";
  }
  if (!step.identifiesWorker) return;
  if (!CAN_IDENTIFY.includes(step.type)) {
    yield "Only a note, photo or signature can identify the worker";
  } else if (step.ask !== "visit") {
    yield "A step that identifies the worker is asked on every visit";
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
  yield* conditionProblems(step.when, place);
  yield* PROBLEMS_OF_TYPE[step.type]?.(step, place) ?? [];
}
