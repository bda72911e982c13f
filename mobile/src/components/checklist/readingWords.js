import { formatRange, isOutside } from "@rules";

/** What NumberDisplay says beside a reading: its unit, its range, and whether `value` is in it. */
export function readingWords({ step, range }, value) {
  if (!range) return { detail: step.unit };
  return {
    caption: "Range",
    detail: formatRange(range, step.unit),
    warning: value != null && isOutside(value, range) ? "Out of range" : null,
  };
}
