// Field types that templates, answers and site memory have in common.
import { z } from "zod";
import { requiredText, text } from "../fields.js";
import { LIMITS } from "../limits.js";

export const STEP_TYPES = [
  "check",
  "reading",
  "photo",
  "note",
  "signature",
  "choice",
  "materials",
];

/** Names a key, an option, a product or a kind of part. A uuid fits. */
export const handle = requiredText(LIMITS.handleLength);

export const number = z
  .number("Enter a number")
  .min(-LIMITS.largestNumber, "This number is too small")
  .max(LIMITS.largestNumber, "This number is too large");

export const wholeNumber = (min, max) => {
  const message = `Use a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
};

export const list = (element, maxLength) =>
  z.array(element).max(maxLength, `Use at most ${maxLength}`);

/** For the two shapes whose fields' own limits add up to more than a request. */
export const fitsInOneChange = (value) =>
  JSON.stringify(value).length <= LIMITS.changeLength;

/** Null and missing both come out as the fallback. */
export const withFallback = (schema, fallback) =>
  schema.nullish().transform((value) => value ?? fallback);

export const orNull = (schema) => withFallback(schema, null);

export const listOrEmpty = (element, maxLength) =>
  list(element, maxLength)
    .nullish()
    .transform((value) => value ?? []);

export const textOrNull = (maxLength) =>
  text(maxLength)
    .nullish()
    .transform((value) => value || null);

/** What a product's label says, on the template's list and on a recorded row. */
export const productFields = {
  name: requiredText(LIMITS.nameLength),
  unit: requiredText(LIMITS.unitLength),
  strength: orNull(
    number
      .positive("A strength is above 0%")
      .max(100, "A strength is at most 100%"),
  ),
  registration: textOrNull(LIMITS.nameLength),
  rate: textOrNull(LIMITS.nameLength),
};
