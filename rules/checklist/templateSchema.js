// The shape of a template. Whether its steps make sense together is for
// templateProblems.
import { z } from "zod";
import { requiredText, uuid } from "../fields.js";
import { derivedId } from "../ids.js";
import { LIMITS } from "../limits.js";
import { CALCULATIONS } from "./calculations.js";
import { CHEMICALS } from "./chemicals.js";
import { CONDITION_OPS } from "./conditions.js";
import {
  STEP_TYPES,
  fitsInOneChange,
  handle,
  list,
  listOrEmpty,
  number,
  orNull,
  productFields,
  textOrNull,
  wholeNumber,
  withFallback,
} from "./schemaFields.js";

const label = requiredText(LIMITS.labelLength);
const name = requiredText(LIMITS.nameLength);
const help = textOrNull(LIMITS.helpLength);
const offByDefault = withFallback(z.boolean(), false);

const condition = z.object({
  match: withFallback(z.enum(["all", "any"]), "all"),
  tests: list(
    z.object({
      stepId: uuid,
      op: z.enum(Object.keys(CONDITION_OPS)),
      value: orNull(z.union([z.boolean(), number, handle])),
    }),
    LIMITS.testsPerCondition,
  ).min(1, "A condition needs something to test"),
});

const inputNames = Object.values(CALCULATIONS).flatMap(({ inputs }) =>
  inputs.map((input) => input.name),
);

const calculation = z.object({
  formula: z.enum(Object.keys(CALCULATIONS)),
  inputs: z.partialRecord(z.enum(inputNames), uuid.nullish()),
});

const dose = z.object({
  id: handle,
  chemical: z.enum(Object.keys(CHEMICALS)),
  productId: handle,
  target: number,
  readingStepId: orNull(uuid),
  volumeStepId: orNull(uuid),
  phStepId: orNull(uuid),
  when: orNull(condition),
});

export const stepSchema = z.object({
  id: orNull(uuid),
  order: orNull(z.int()),
  type: z.enum(STEP_TYPES),
  label,
  required: offByDefault,
  unit: textOrNull(LIMITS.unitLength),
  min: orNull(number),
  max: orNull(number),
  minPhotos: orNull(wholeNumber(0, LIMITS.photosPerStep)),

  key: orNull(handle),
  sectionId: orNull(uuid),
  help,
  when: orNull(condition),
  ask: withFallback(z.enum(["visit", "once", "days"]), "visit"),
  everyDays: orNull(wholeNumber(1, LIMITS.longestIntervalDays)),
  allowCantDo: offByDefault,
  identifiesWorker: offByDefault,

  problemAnswer: orNull(z.boolean()),

  ranges: listOrEmpty(
    z.object({ when: condition, min: orNull(number), max: orNull(number) }),
    LIMITS.rangesPerStep,
  ),
  picks: listOrEmpty(number, LIMITS.picksPerStep),
  plausibleMin: orNull(number),
  plausibleMax: orNull(number),
  calculation: orNull(calculation),

  options: listOrEmpty(
    z.object({ id: handle, label: name, problem: offByDefault }),
    LIMITS.optionsPerStep,
  ),
  multiple: offByDefault,

  phrases: listOrEmpty(label, LIMITS.optionsPerStep),
  offerLast: offByDefault,
  tellsOffice: offByDefault,

  products: listOrEmpty(
    z.object({ id: handle, ...productFields }),
    LIMITS.materialsPerStep,
  ),
  doses: listOrEmpty(dose, LIMITS.materialsPerStep),
  regulated: offByDefault,
});

export const sectionSchema = z.object({
  id: uuid,
  title: name,
  help,
  when: orNull(condition),
  repeat: orNull(
    z.object({
      kind: handle,
      noun: requiredText(LIMITS.handleLength),
      suggestions: listOrEmpty(name, LIMITS.optionsPerStep),
    }),
  ),
});

/** Steps run by `order` when all have one, and otherwise as listed. */
const inOrder = (steps) =>
  steps.every((step) => step.order != null)
    ? [...steps].sort((a, b) => a.order - b.order)
    : steps.map((step, index) => ({ ...step, order: index + 1 }));

/** Ids are derived, so that parsing the same content twice gives the same. */
const withIdentities = (content) => ({
  ...content,
  steps: inOrder(content.steps).map((step, index) => {
    const id =
      step.id ??
      derivedId("step", content.name, index, step.type, step.label, step.unit);
    return { ...step, id, key: step.key ?? id };
  }),
});

export const templateContentSchema = z
  .object({
    name,
    steps: list(stepSchema, LIMITS.stepsPerTemplate).min(1, "Add a step"),
    sections: listOrEmpty(sectionSchema, LIMITS.stepsPerTemplate),
    keepYears: orNull(wholeNumber(1, LIMITS.longestKeepYears)),
  })
  .overwrite(withIdentities)
  .refine(fitsInOneChange, "This checklist is too long. Split it in two");
