// Shorthand for writing starters. It only produces what the editor can.
import { templateContentSchema } from "../checklist/index.js";
import { derivedId } from "../ids.js";

const slugOf = (words) =>
  words
    .toLowerCase()
    .match(/[a-z0-9]+/g)
    .join("-");

/** A step that another refers to needs a `key`, from which its id comes. */
export const idOf = (step) => derivedId("starter step", step.key);

const stepOf = (type) => (label, fields) => ({
  type,
  label,
  required: true,
  ...fields,
});

export const check = stepOf("check");
export const reading = stepOf("reading");
export const photo = stepOf("photo");
export const note = stepOf("note");
export const signature = stepOf("signature");

/** A check whose No the office must hear about. */
export const must = (label, fields) =>
  check(label, { problemAnswer: false, ...fields });

/** A check whose Yes the office must hear about. */
export const fault = (label, fields) =>
  check(label, { problemAnswer: true, ...fields });

export const problem = (label) => ({ label, problem: true });

export const choice = (label, options, fields) =>
  stepOf("choice")(label, {
    options: options
      .map((each) => (typeof each === "string" ? { label: each } : each))
      .map((option) => ({ id: slugOf(option.label), ...option })),
    ...fields,
  });

export const product = (name, unit, strength) => ({
  id: slugOf(name),
  name,
  unit,
  strength,
});

export const materials = (label, products, fields) =>
  stepOf("materials")(label, { products, ...fields });

export const computed = (label, formula, inputs, fields) =>
  reading(label, {
    required: false,
    calculation: {
      formula,
      inputs: Object.fromEntries(
        Object.entries(inputs).map(([name, step]) => [name, idOf(step)]),
      ),
    },
    ...fields,
  });

export const ONCE = { ask: "once" };
export const OPTIONAL = { required: false };
export const every = (everyDays) => ({ ask: "days", everyDays });
export const plausible = (plausibleMin, plausibleMax) => ({
  plausibleMin,
  plausibleMax,
});

/** An option is named by its label. */
const testOf = (op) => (step, value) => ({
  stepId: idOf(step),
  op,
  value: typeof value === "string" ? slugOf(value) : value,
});

export const is = testOf("is");
export const isNot = testOf("isNot");
export const includes = testOf("includes");
export const above = testOf("above");
export const below = testOf("below");
export const outOfRange = testOf("outOfRange");

export const when = (...tests) => ({ when: { match: "all", tests } });
export const whenAny = (...tests) => ({ when: { match: "any", tests } });

export const section = (title, steps, fields) => ({ title, steps, ...fields });

function assemble(slug, sections, fields) {
  const sectionId = (title) => derivedId("starter section", slug, title);
  return templateContentSchema.parse({
    ...fields,
    sections: sections.map((each) => ({ ...each, id: sectionId(each.title) })),
    steps: sections.flatMap(({ title, steps }) =>
      steps
        .map((step) => ({ key: `${slug}.${slugOf(step.label)}`, ...step }))
        .map((step) => ({
          ...step,
          id: idOf(step),
          sectionId: sectionId(title),
        })),
    ),
  });
}

/**
 * A step without a key gets one of this starter's own, so history is shared
 * only where two starters name the same key.
 */
export function starter({ slug, trade, sections, ...fields }) {
  let content;
  return {
    id: derivedId("starter", slug),
    slug,
    trade,
    // Built on first use, to keep it out of the app's launch.
    get content() {
      return (content ??= assemble(slug, sections, fields));
    },
  };
}
