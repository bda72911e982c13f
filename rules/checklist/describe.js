// Answers in words.
import { isRememberedAsDone } from "./answers.js";
import { formatAmount } from "./numbers.js";

/** "32 fl oz Liquid chlorine (12%)" */
export function describeMaterial(row) {
  const details = [
    row.strength && `${row.strength}%`,
    row.registration && `reg. ${row.registration}`,
    row.rate && `rate ${row.rate}`,
  ].filter(Boolean);
  const suffix = details.length > 0 ? ` (${details.join(", ")})` : "";
  return `${formatAmount(row.amount, row.unit)} ${row.name}${suffix}`;
}

const WORDS_FOR = {
  check: (value) => (value ? "Yes" : "No"),
  reading: (value, step) => formatAmount(value, step.unit),
  note: (text) => text,
  choice: (ids, step) =>
    step.options
      .filter(({ id }) => ids.includes(id))
      .map(({ label }) => label)
      .join(", "),
  materials: (rows) => rows.map(describeMaterial).join("; ") || "None used",
  photo: (count) => (count === 1 ? "1 photo" : `${count} photos`),
  signature: (name) => `Signed by ${name}`,
  parts: (names) => names.join(", "),
};

/** For an item's value, or that of a memory entry such as one of `previous`. */
export const describeValue = (step, value) =>
  value === true && isRememberedAsDone(step)
    ? "Done on an earlier visit"
    : WORDS_FOR[step.type](value, step);

export function describeAnswer({ step, value, cantDo, computed }) {
  if (cantDo) return `Can't do: ${cantDo}`;
  if (value === null) return computed?.gap ?? "Not answered";
  return describeValue(step, value);
}

/** "pH: 7.5", but "Gate latched? No". */
export const afterLabel = (label, words) =>
  `${label}${label.endsWith("?") ? "" : ":"} ${words}`;
