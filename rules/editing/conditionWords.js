// Conditions as an author reads and builds them.
import { CONDITION_OPS } from "../checklist/conditions.js";
import { formatAmount } from "../checklist/numbers.js";
import { isStepRow, typedNumber } from "./draft.js";

const AMONG_SEVERAL = { is: "is only", isNot: "does not include" };

const OPS_OFFERED = {
  check: ["is"],
  choice: ["is", "isNot"],
  several: ["includes", "isNot", "is"],
  reading: ["outOfRange", "above", "below", "is", "isNot"],
};

const takesSeveral = (step) => step.type === "choice" && step.multiple;

export const rowName = (row) =>
  isStepRow(row)
    ? row.label.trim() || "Unnamed step"
    : (row.title ?? "No section").trim() || "Unnamed section";

export const opsOffered = (step) =>
  OPS_OFFERED[takesSeveral(step) ? "several" : step.type] ?? [];

export const opWords = (step, op) =>
  (takesSeveral(step) && AMONG_SEVERAL[op]) || CONDITION_OPS[op].label;

/** [{value, label}] for a check or a choice. */
export function answersOffered(step) {
  if (step.type === "choice") {
    return step.options.map(({ id, label }) => ({ value: id, label }));
  }
  return [
    { value: true, label: "Yes" },
    { value: false, label: "No" },
  ];
}

/** The answer is left for the author to give: a guess could be saved unread. */
export const testOn = (step) => ({
  stepId: step.id,
  op: opsOffered(step)[0],
  value: null,
});

function answerWords(step, value) {
  if (step.type !== "reading") {
    return answersOffered(step).find((each) => each.value === value)?.label;
  }
  const number = typedNumber(value);
  return Number.isFinite(number) ? formatAmount(number, step.unit) : null;
}

function testWords({ op, value }, step) {
  if (!step) return "a deleted step is answered";
  const start = `“${rowName(step)}” ${opWords(step, op)}`;
  if (op === "outOfRange") return start;
  return `${start} ${answerWords(step, value) || "…"}`;
}

/** `“Any leaks?” is Yes and “pH” is above 8` */
export const conditionWords = ({ match, tests }, { rows }) =>
  tests
    .map((test) =>
      testWords(
        test,
        rows.find(({ id }) => id === test.stepId),
      ),
    )
    .join(match === "any" ? " or " : " and ");
