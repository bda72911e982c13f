// How rows lean on earlier steps: through conditions, calculations and doses.
import { fieldsOfType, isStepRow } from "./draft.js";

const DOSE_INPUTS = ["readingStepId", "volumeStepId", "phStepId"];

/** Rebuilds a row with `change` applied to each {stepId, op?, value?} that it holds. */
function mapReferences(row, change) {
  const condition = (when) =>
    when && { ...when, tests: when.tests.map(change) };
  const input = ([name, stepId]) => [name, stepId && change({ stepId }).stepId];
  const inputs = (entries) => Object.fromEntries(entries.map(input));
  const mappers = {
    when: condition,
    ranges: (ranges) =>
      ranges.map((range) => ({ ...range, when: condition(range.when) })),
    calculation: (calculation) =>
      calculation && {
        ...calculation,
        inputs: inputs(Object.entries(calculation.inputs)),
      },
    doses: (doses) =>
      doses.map((dose) => ({
        ...dose,
        ...inputs(DOSE_INPUTS.map((name) => [name, dose[name]])),
        when: condition(dose.when),
      })),
  };
  const fields = isStepRow(row) ? fieldsOfType(row.type) : Object.keys(row);
  const mapped = fields
    .filter((field) => field in mappers)
    .map((field) => [field, mappers[field](row[field])]);
  return { ...row, ...Object.fromEntries(mapped) };
}

export function rowsReferring({ rows }, matches) {
  return rows.filter((row) => {
    let found = false;
    mapReferences(row, (reference) => {
      found ||= matches(reference);
      return reference;
    });
    return found;
  });
}

/** The other rows that would need mending if these steps went. */
export function rowsUsingSteps(draft, stepIds) {
  const ids = new Set(stepIds);
  return rowsReferring(draft, ({ stepId }) => ids.has(stepId)).filter(
    ({ id }) => !ids.has(id),
  );
}

export const rowsUsingOption = (draft, id, optionId) =>
  rowsReferring(
    draft,
    ({ stepId, value }) => stepId === id && value === optionId,
  );

export const changeTestsOn = (draft, stepId, change) => ({
  ...draft,
  rows: draft.rows.map((row) =>
    mapReferences(row, (test) =>
      test.op && test.stepId === stepId ? { ...test, ...change(test) } : test,
    ),
  ),
});

/** Copies have their own ids and history, and lean on each other as the originals did. */
export function copiedRows(rows, newId, { shareHistory = false } = {}) {
  const ids = new Map(rows.map(({ id }) => [id, newId()]));
  return rows.map((row) => ({
    ...mapReferences(row, (reference) => ({
      ...reference,
      stepId: ids.get(reference.stepId) ?? reference.stepId,
    })),
    id: ids.get(row.id),
    ...(isStepRow(row) && !shareHistory && { key: ids.get(row.id) }),
  }));
}
