// Numbers as people type and read them. Hermes has little of Intl, so none is used.
import { LIMITS } from "../limits.js";

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([ ,.])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

function withoutGrouping(digits) {
  if (PLAIN.test(digits)) return digits;
  const separator = GROUPED.exec(digits)?.[1];
  return separator ? digits.split(separator).join("") : null;
}

/**
 * `{value}`, which is null for empty text, or `{error}`. "15,000" can be read two
 * ways, so it is taken only where the `step` finds just one of them plausible.
 */
export function parseReading(text, step = {}) {
  const typed = text.trim().replace(/\s+/g, " ");
  if (typed === "") return { value: null };

  const digits = typed.replace(/^[-+−–] ?/, "");
  if (THOUSANDS_OR_DECIMAL.test(digits)) {
    const [whole, decimal] = ["", "."].map((mark) => typed.replace(",", mark));
    const meanings = [whole, decimal]
      .map((each) => parseReading(each))
      .filter(({ value }) => !isImplausible(step, value));
    return meanings.length === 1
      ? meanings[0]
      : {
          error: `Write ${whole}, or ${decimal} if the comma is a decimal point`,
        };
  }
  const plain = withoutGrouping(digits);
  if (plain === null) return { error: "Enter a number, such as 7.5" };

  const size = Number(plain.replace(",", "."));
  if (size > LIMITS.largestNumber) return { error: "This number is too large" };
  return { value: /^[-−–]/.test(typed) ? 0 - size : size };
}

/** Adding 0 turns -0 into 0, which JSON would do on the way to the server. */
export const roundTo = (value, decimals) => Number(value.toFixed(decimals)) + 0;

/** For display: "15,000". To edit a value, start from String(value). */
export function formatNumber(value) {
  const [whole, fraction] = String(roundTo(value, 6)).split(".");
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ",");
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** pH is a scale and not a unit, so "pH: 7.5 pH" is never written. */
export const formatAmount = (value, unit) =>
  unit && unit !== "pH"
    ? `${formatNumber(value)} ${unit}`
    : formatNumber(value);

/** "7.2–7.8", "at least 1 ppm", "at most 104 °F", or "" with no ends. */
export function formatRange(range, unit) {
  const { min, max } = range ?? {};
  if (min == null)
    return max == null ? "" : `at most ${formatAmount(max, unit)}`;
  if (max == null) return `at least ${formatAmount(min, unit)}`;
  const joint = min < 0 ? " to " : "–";
  return `${formatNumber(min)}${joint}${formatAmount(max, unit)}`;
}

/** The ends are inside the range. */
export const isOutside = (value, { min, max }) =>
  (min != null && value < min) || (max != null && value > max);

export const isImplausible = (step, value) =>
  isOutside(value, { min: step.plausibleMin, max: step.plausibleMax });

const DECIMAL_SLIPS = [0.1, 10, 0.01, 100, 0.001, 1000];

/** What an implausible value was probably meant to be (75 -> 7.5), or null. */
export function likelyMeant(step, value, range = step) {
  if (!isImplausible(step, value)) return null;
  const candidates = DECIMAL_SLIPS.map((factor) =>
    roundTo(value * factor, 6),
  ).filter((candidate) => !isImplausible(step, candidate));
  return (
    candidates.find((candidate) => !isOutside(candidate, range)) ??
    candidates[0] ??
    null
  );
}
