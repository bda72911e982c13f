// Changes to one step that reach further than the field that was touched.
import { unitOf } from "../checklist/memory.js";
import { cleanText } from "../fields.js";
import { blankOption, blankSection, blankStep, typedNumber } from "./draft.js";
import { changeRow } from "./outline.js";
import { changeTestsOn, rowsReferring } from "./references.js";

export function withType(step, type, newId) {
  const needsOptions = type === "choice" && step.options.length === 0;
  const options = needsOptions
    ? [blankOption(newId()), blankOption(newId())]
    : step.options;
  return { ...step, type, options };
}

/** `type` is a step's type, or "section". */
export const blankRow = (type, newId) =>
  type === "section"
    ? blankSection(newId())
    : withType(blankStep(type, newId()), type, newId);

/** Among several answers "is" means "is only", which the author did not write. */
export function allowMultiple(draft, id, multiple) {
  const [from, to] = multiple ? ["is", "includes"] : ["includes", "is"];
  return changeTestsOn(
    changeRow(draft, id, (step) => ({ ...step, multiple })),
    id,
    ({ op }) => ({ op: op === from ? to : op }),
  );
}

const cleanUnit = (unit) => cleanText(unit ?? "") || null;

const isNumber = (held) => typeof typedNumber(held) === "number";

const ownNumbers = (step) => [
  ...[step, ...step.ranges].flatMap(({ min, max }) => [min, max]),
  ...step.picks,
  step.plausibleMin,
  step.plausibleMax,
];

/**
 * A maximum of 104 means something else once °F has become °C. Gives the old
 * unit and the other rows with numbers in it, until `withUnitChecked`.
 */
export function uncheckedUnit(draft, step) {
  const was = cleanUnit(step.checkedUnit);
  if (step.type !== "reading" || !was || was === cleanUnit(step.unit)) {
    return null;
  }
  const rows = rowsReferring(
    draft,
    ({ stepId, value }) => stepId === step.id && isNumber(value),
  );
  const hasNumbers = rows.length > 0 || ownNumbers(step).some(isNumber);
  return hasNumbers ? { was, rows } : null;
}

export const withUnitChecked = (step) => ({ ...step, checkedUnit: step.unit });

/** A remembered choice is its option's id, so options with the same words take the other's. */
export function shareHistory(draft, id, other) {
  const words = ({ label }) => cleanText(label).toLowerCase();
  const theirs = new Map(other.options.map((each) => [words(each), each.id]));
  const step = draft.rows.find((row) => row.id === id);
  const ids = new Map(
    step.options.map((each) => [each.id, theirs.get(words(each)) ?? each.id]),
  );
  const options = step.options.map((each) => ({
    ...each,
    id: ids.get(each.id),
  }));
  return changeTestsOn(
    changeRow(draft, id, () => ({ ...step, key: other.key, options })),
    id,
    ({ value }) => ({ value: ids.get(value) ?? value }),
  );
}

export const isSameMeasure = (step, other) =>
  other.type === step.type && unitOf(other) === cleanUnit(unitOf(step));

/** A difference is in its readings' unit, so the author need not type that. */
export function withCalculationInput(step, name, source) {
  const { formula, inputs } = step.calculation;
  const takesUnit = formula === "difference" && source && !cleanUnit(step.unit);
  return {
    ...step,
    ...(takesUnit && { unit: source.unit, checkedUnit: source.unit }),
    calculation: { formula, inputs: { ...inputs, [name]: source?.id ?? null } },
  };
}
