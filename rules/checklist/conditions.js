const equals = (answer, value) =>
  Array.isArray(answer)
    ? answer.length === 1 && answer[0] === value
    : answer === value;

const includes = (answer, value) =>
  Array.isArray(answer) ? answer.includes(value) : answer === value;

/** Each test, its words, and the step types that it applies to. */
export const CONDITION_OPS = {
  is: {
    label: "is",
    types: ["check", "choice", "reading"],
    holds: (item, value) => equals(item.value, value),
  },
  isNot: {
    label: "is not",
    types: ["check", "choice", "reading"],
    holds: (item, value) => !includes(item.value, value),
  },
  includes: {
    label: "includes",
    types: ["choice"],
    holds: (item, value) => includes(item.value, value),
  },
  above: {
    label: "is above",
    types: ["reading"],
    holds: (item, value) => item.value > value,
  },
  below: {
    label: "is below",
    types: ["reading"],
    holds: (item, value) => item.value < value,
  },
  outOfRange: {
    label: "is out of range",
    types: ["reading"],
    holds: (item) => item.outOfRange,
  },
};

/** No test holds on a step that is hidden or unanswered, not even "is not". */
export function conditionHolds(condition, itemOf) {
  if (!condition) return true;
  const passes = ({ stepId, op, value }) => {
    const item = itemOf(stepId);
    return item?.value != null && CONDITION_OPS[op].holds(item, value);
  };
  return condition.match === "any"
    ? condition.tests.some(passes)
    : condition.tests.every(passes);
}
