import { parseReading } from "../checklist/numbers.js";
import { templateProblems } from "../checklist/templateProblems.js";
import { isStepRow, typedNumber, uncheckedContent } from "./draft.js";
import { valueAt } from "./paths.js";
import { uncheckedUnit } from "./stepChanges.js";

function unitProblems(draft, step) {
  const change = uncheckedUnit(draft, step);
  if (!change) return [];
  const reason = `Check the numbers that were written in ${change.was}`;
  return [{ rowId: step.id, path: ["unit"], reason }];
}

const UNCHOSEN = {
  when: "Choose the step that it depends on",
  chemical: "Choose a chemical",
  productId: "Choose a product",
};

const lacksAnswer = ({ op, value }) =>
  op !== "outOfRange" && typedNumber(value) === null;

/** Plainer words than the schema's, for a field that is mistyped or not filled in yet. */
function reasonFor(held, field) {
  if (held === null) return UNCHOSEN[field];
  if (held?.typed) return parseReading(held.typed).error;
  if (held?.tests?.some(lacksAnswer)) return "Say which answer it depends on";
}

function refusalsOf(draft, otherTemplates) {
  const rows = new Map(draft.rows.map((row) => [row.id, row]));
  return templateProblems(uncheckedContent(draft), otherTemplates).map(
    ({ stepId, sectionId, path, reason }) => {
      const rowId = stepId ?? sectionId ?? null;
      const held = valueAt(rows.get(rowId) ?? draft, path);
      return { rowId, path, reason: reasonFor(held, path.at(-1)) ?? reason };
    },
  );
}

/** The checklist is given a stand-in name, since a missing one would hide these. */
export function rowProblems(rows, otherTemplates) {
  const draft = { name: "Draft", keepYears: null, rows };
  const places = new Map(rows.map(({ id }, index) => [id, index]));
  return [
    ...rows.filter(isStepRow).flatMap((step) => unitProblems(draft, step)),
    ...refusalsOf(draft, otherTemplates).filter(({ rowId }) => rowId),
  ].sort((a, b) => places.get(a.rowId) - places.get(b.rowId));
}

/**
 * Why a draft cannot be saved, in running order, as [{rowId, path, reason}].
 * `rowId` is null for the checklist's own fields.
 */
export const draftProblems = (draft, otherTemplates) => [
  ...refusalsOf(draft).filter(({ rowId }) => !rowId),
  ...rowProblems(draft.rows, otherTemplates),
];
