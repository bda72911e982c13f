// Refusals about one step's use of another: conditions, calculations and doses.
// Each function yields messages. `place` is where the reference is made from:
// {kind, find}, where `find(stepId)` gives {step, kind, isEarlier} or nothing.
import { CALCULATIONS, PH } from "./calculations.js";
import { CHEMICALS, HIGHEST_CHLORINE_TARGET, unitSize } from "./chemicals.js";
import { CONDITION_OPS } from "./conditions.js";
import { isOutside } from "./numbers.js";
import { fluidOuncesIn, isConcentration } from "./units.js";

/** Yields why a step cannot be used from here, or returns the step. */
function* reach(stepId, what, place) {
  const target = place.find(stepId);
  if (!target) {
    yield `${what} uses a step that was deleted`;
  } else if (!target.isEarlier) {
    yield `${what} uses "${target.step.label}", which must come before it`;
  } else if (target.kind !== null && target.kind !== place.kind) {
    yield `${what} uses "${target.step.label}", which repeats for other parts`;
  } else {
    return target.step;
  }
}

function comparesWith(step, { op, value }) {
  if (op === "outOfRange") {
    return step.min != null || step.max != null || step.ranges.length > 0;
  }
  if (step.type === "choice")
    return step.options.some(({ id }) => id === value);
  return typeof value === (step.type === "check" ? "boolean" : "number");
}

export function* conditionProblems(condition, place) {
  for (const test of condition?.tests ?? []) {
    const step = yield* reach(test.stepId, "A condition", place);
    if (!step) continue;
    const { label, types } = CONDITION_OPS[test.op];
    if (!types.includes(step.type)) {
      yield `A condition can't test whether "${step.label}" ${label}`;
    } else if (!comparesWith(step, test)) {
      yield `A condition waits for an answer that "${step.label}" can't give`;
    }
  }
}

/** Yields why an input is unusable, or returns its step. */
function* readingInput(stepId, { label, fits, units }, what, place) {
  if (!stepId) return yield `${what} needs its input "${label}"`;
  const step = yield* reach(stepId, what, place);
  if (!step) return null;
  if (step.type !== "reading") {
    return yield `${what} uses "${step.label}", which is not a reading`;
  }
  if (fits && !fits(step.unit)) {
    return yield `${what} needs "${step.label}" in ${units}`;
  }
  return step;
}

export function* calculationProblems(step, place) {
  const { formula, inputs } = step.calculation;
  const units = new Set();
  for (const input of CALCULATIONS[formula].inputs) {
    const stepId = inputs[input.name];
    if (input.optional && !stepId) continue;
    const used = yield* readingInput(stepId, input, "The calculation", place);
    if (used) units.add(used.unit);
  }
  if (formula === "difference") {
    const [unit, other] = units;
    if (other !== undefined) {
      yield "A difference and its two readings need the same unit";
    } else if (unit !== undefined && unit !== step.unit) {
      yield `This step needs the same unit as its readings: ${unit ?? "none"}`;
    }
  }
  if (step.ask !== "visit") yield "A calculation is worked out on every visit";
}

const READING = { label: "Reading", fits: isConcentration, units: "ppm" };
const VOLUME = { label: "Volume", fits: fluidOuncesIn, units: "gal, L or m³" };

function* doseInput(stepId, input, what, place) {
  const step = yield* readingInput(stepId, input, what, place);
  if (step && place.find(stepId).kind !== place.kind) {
    yield `${what} needs each part's own "${step.label}", so that step must repeat too`;
  }
  return step;
}

function* doseProductProblems(product, chemical, what) {
  if (!product) {
    yield `${what} needs a product from this step's list`;
    return;
  }
  if (!unitSize(chemical, product.unit)) {
    const units = chemical.isLiquid
      ? "fl oz, qt, gal, mL or L"
      : "oz, lb, g or kg";
    yield `${what} needs "${product.name}" measured in ${units}`;
  }
  if (chemical.strength < 100 && product.strength === null) {
    yield `${what} needs the strength of "${product.name}"`;
  }
}

function canAimAt(target, reading, chemical) {
  const end = chemical.isAcid ? "max" : "min";
  return [reading, ...reading.ranges].some(
    (range) => range[end] != null && !isOutside(target, range),
  );
}

export function* doseProblems(dose, step, place) {
  const chemical = CHEMICALS[dose.chemical];
  const what = `The ${chemical.label.toLowerCase()} dose`;
  const product = step.products.find(({ id }) => id === dose.productId);
  yield* doseProductProblems(product, chemical, what);
  yield* conditionProblems(dose.when, place);

  const reading = yield* doseInput(dose.readingStepId, READING, what, place);
  if (reading && !canAimAt(dose.target, reading, chemical)) {
    const end = chemical.isAcid ? "maximum" : "minimum";
    yield `${what} needs "${reading.label}" to have a ${end}, and a range that holds the target`;
  }
  if (reading?.calculation) {
    yield `${what} needs a measured reading, and "${reading.label}" is calculated`;
  }
  if (chemical.isChlorine && dose.target > HIGHEST_CHLORINE_TARGET) {
    yield `${what} can't aim above ${HIGHEST_CHLORINE_TARGET} ppm`;
  }
  const volume = yield* doseInput(dose.volumeStepId, VOLUME, what, place);
  if (volume && volume.plausibleMax === null) {
    yield `${what} needs a highest plausible value on "${volume.label}", to catch a typo`;
  }
  if (chemical.isAcid) {
    yield* doseInput(dose.phStepId, PH, what, place);
  }
}
