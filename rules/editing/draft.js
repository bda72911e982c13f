// A draft is a checklist being edited: {name, keepYears, rows}. Its rows are
// steps and headings in running order, and a step belongs to the heading above
// it. A number that the author has touched is held as {typed: "7,5"}.
import { sectionRuns } from "../checklist/evaluate.js";
import { parseReading } from "../checklist/numbers.js";
import {
  stepSchema,
  templateContentSchema,
} from "../checklist/templateSchema.js";
import { derivedId } from "../ids.js";

const OF_EVERY_STEP =
  "id key type label required help when ask everyDays allowCantDo";

const OF_TYPE = {
  check: "problemAnswer",
  reading: "unit min max ranges picks plausibleMin plausibleMax calculation",
  photo: "minPhotos identifiesWorker",
  note: "phrases offerLast tellsOffice identifiesWorker",
  signature: "identifiesWorker",
  choice: "options multiple",
  materials: "products doses regulated",
};

export const fieldsOfType = (type) =>
  `${OF_EVERY_STEP} ${OF_TYPE[type]}`.split(" ");

export const isStepRow = (row) => row.type in OF_TYPE;
export const isSectionRow = (row) => row.type === "section";

/** The heading over steps that follow a section without being in one. */
export const looseHeading = (id) => ({ id, type: "loose" });

const stepRow = ({ order, sectionId, ...step }) => ({
  ...step,
  checkedUnit: step.unit,
});

export const blankOption = (id) => ({ id, label: "", problem: false });

export const blankStep = (type, id) => ({
  ...stepRow(stepSchema.parse({ id, key: id, type, label: type })),
  label: "",
  required: true,
});

export const blankSection = (id) => ({
  id,
  type: "section",
  title: "",
  help: null,
  when: null,
  repeat: null,
});

export const blankDraft = () => ({ name: "", keepYears: null, rows: [] });

function headingOf({ section, steps }, index) {
  if (section) return [{ ...section, type: "section" }];
  return index > 0 ? [looseHeading(derivedId("loose", steps[0].id))] : [];
}

export function draftOf(template) {
  const content = templateContentSchema.parse(template);
  return {
    name: content.name,
    keepYears: content.keepYears,
    rows: sectionRuns(content).flatMap((run, index) => [
      ...headingOf(run, index),
      ...run.steps.map(stepRow),
    ]),
  };
}

/** Text that is no number gives NaN, which the schema refuses in its place. */
export function typedNumber(held) {
  if (held?.typed === undefined) return held;
  const { value, error } = parseReading(held.typed);
  return error ? NaN : value;
}

function withNumbers(held) {
  if (held === null || typeof held !== "object") return held;
  if (Array.isArray(held)) return held.map(withNumbers);
  if ("typed" in held) return typedNumber(held);
  return Object.fromEntries(
    Object.entries(held).map(([name, each]) => [name, withNumbers(each)]),
  );
}

/** A row keeps what it held as another type, in case the author changes back. */
function stepOf(row, sectionId) {
  const step = { sectionId };
  for (const field of fieldsOfType(row.type)) step[field] = row[field];
  if (step.ask !== "days") step.everyDays = null;
  return step;
}

/** The draft in a template's shape, not yet checked. */
export function uncheckedContent({ name, keepYears, rows }) {
  let sectionId = null;
  const steps = [];
  for (const row of rows) {
    if (isStepRow(row)) steps.push(stepOf(row, sectionId));
    else sectionId = isSectionRow(row) ? row.id : null;
  }
  const sections = rows.filter(isSectionRow).map(({ type, ...rest }) => rest);
  return withNumbers({ name, keepYears, steps, sections });
}

/** What a draft without problems saves as. */
export const contentOfDraft = (draft) =>
  templateContentSchema.parse(uncheckedContent(draft));

function fingerprint(draft) {
  const content = uncheckedContent(draft);
  const parsed = templateContentSchema.safeParse(content);
  return JSON.stringify(parsed.data ?? content);
}

/** "7,50" typed over 7.5 is no change, and nor is an edit that was undone. */
export const saveTheSame = (a, b) =>
  a === b ||
  (a.name.trim() === b.name.trim() && fingerprint(a) === fingerprint(b));
