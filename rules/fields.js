// Field types that the phone's forms and the server's checks share.
import { z } from "zod";

const NUL_OR_HALF_A_PAIR =
  // eslint-disable-next-line no-control-regex
  /[\ud800-\udbff][\udc00-\udfff]|([\u0000\ud800-\udfff])/g;

/** PostgreSQL refuses a NUL or half an emoji, so neither side stores them. */
export const cleanText = (text) =>
  text.replace(NUL_OR_HALF_A_PAIR, (match, bad) => (bad ? "" : match)).trim();

export const text = (maxLength) =>
  z
    .string()
    .overwrite(cleanText)
    .max(maxLength, `Use at most ${maxLength} characters`);

export const requiredText = (maxLength) =>
  text(maxLength).min(1, "This can't be empty");

export const uuid = z.guid("Expected a uuid").toLowerCase();

/** Names one revision of the server's database. */
export const stamp = z.string().regex(/^[0-9a-f]{21}$/);

export const day = z.iso.date("Expected a date as yyyy-MM-dd");

export const clockTime = z.iso.time({
  precision: -1,
  error: "Expected a time as HH:mm",
});

/** Always comes out in UTC with milliseconds, so instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true, error: "Expected an ISO 8601 date and time" })
  .overwrite((value) => new Date(value).toJSON() ?? value)
  .regex(/^[^+-]/, "Expected a year from 0000 to 9999");

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** Listing every fault of a request that is full of them would take seconds. */
export const parseToFirstFault = (schema, value) =>
  schema.safeParse(value, { abortEarly: true });

/** "steps.2.label: This can't be empty", for the first few faults. */
export const describeIssues = (issues) =>
  issues
    .slice(0, 3)
    .map(({ path, message }) =>
      path.length > 0 ? `${path.join(".")}: ${message}` : message,
    )
    .join("; ");
