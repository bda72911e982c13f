import { derivedId } from "./ids.js";

const byName = ([a], [b]) => (a < b ? -1 : 1);

const inNameOrder = (name, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(byName))
    : value;

/** The same for equal JSON values, whatever the order of their fields. */
export const digestOf = (value) =>
  derivedId("digest", JSON.stringify(value, inNameOrder));
