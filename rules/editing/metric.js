// Turns a draft in US units into one in metric units, numbers and all.
import { isOutside, roundTo } from "../checklist/numbers.js";
import {
  GRAMS_IN_AN_OUNCE,
  LITRES_IN_A_GALLON,
  spelling,
} from "../checklist/units.js";
import { derivedId } from "../ids.js";
import { typedNumber } from "./draft.js";
import { changeTestsOn } from "./references.js";

/** `zero` is the US value at which the metric scale begins. */
const METRIC = [
  [/^(f|fahrenheit)$/, { unit: "°C", factor: 5 / 9, zero: 32 }],
  [/^(us)?gal(lon)?s?$/, { unit: "L", factor: LITRES_IN_A_GALLON }],
  [/^(qt|quarts?)$/, { unit: "L", factor: LITRES_IN_A_GALLON / 4 }],
  [/^floz$/, { unit: "mL", factor: (LITRES_IN_A_GALLON * 1000) / 128 }],
  [/^gpm$/, { unit: "L/min", factor: LITRES_IN_A_GALLON }],
  [/^(oz|ounces?)$/, { unit: "g", factor: GRAMS_IN_AN_OUNCE }],
  [/^(lb|pound)s?$/, { unit: "kg", factor: (GRAMS_IN_AN_OUNCE * 16) / 1000 }],
  [/^psi$/, { unit: "kPa", factor: 6.894757 }],
  [/^in(ch|ches)?$/, { unit: "cm", factor: 2.54 }],
  [/^(ft|feet)$/, { unit: "m", factor: 0.3048 }],
  [/^sqft$/, { unit: "m²", factor: 0.3048 ** 2 }],
  [/^cuyd$/, { unit: "m³", factor: 0.9144 ** 3 }],
  [/^mph$/, { unit: "km/h", factor: 1.609344 }],
];

const metricFor = (unit) =>
  METRIC.find(([pattern]) => pattern.test(spelling(unit)))?.[1];

function measuredThings(row) {
  if (row.type === "materials") return row.products;
  return row.type === "reading" ? [row] : [];
}

/** What `inMetric` would change, as [{from, to}] with each unit once. */
export function metricChanges({ rows }) {
  const units = new Set(rows.flatMap(measuredThings).map(({ unit }) => unit));
  return [...units]
    .filter(metricFor)
    .map((from) => ({ from, to: metricFor(from).unit }));
}

const limit = (value) =>
  Number(roundTo(value, Math.abs(value) < 1 ? 2 : 1).toPrecision(3));
const pick = (value) => Number(roundTo(value, 1).toPrecision(2));
const wholeDegrees = (value) => roundTo(value, 0);

const NAMES_A_DIFFERENCE =
  /super[ -]?heat|sub[ -]?cool|\b(rise|drop|delta|differen\w+|temp\w* split)\b|Δ/i;

const isDifference = ({ calculation, label }) =>
  calculation?.formula === "difference" || NAMES_A_DIFFERENCE.test(label);

/** A difference has no zero to move: a split of 18 °F is one of 10 °C. */
function converter(step) {
  const { factor, zero = 0 } = metricFor(step.unit);
  const offset = isDifference(step) ? 0 : zero;
  return (held, round = limit) => {
    const value = typedNumber(held);
    return Number.isFinite(value) ? round((value - offset) * factor) : held;
  };
}

function metricReading(step, convert) {
  const { unit, zero } = metricFor(step.unit);
  const withEnds = (range) => ({
    ...range,
    min: convert(range.min),
    max: convert(range.max),
  });
  const ranges = [step, ...step.ranges].map(withEnds);
  // A round number, unless that would take the pick into or out of a range.
  const picks = step.picks.map((each) => {
    const close = convert(each);
    const round = convert(each, zero ? wholeDegrees : pick);
    const crosses = (range) =>
      isOutside(round, range) !== isOutside(close, range);
    return ranges.some(crosses) ? close : round;
  });
  return {
    ...withEnds(step),
    unit,
    checkedUnit: unit,
    // Derived, so that checklists which shared a history share it again once each is converted.
    key: derivedId("metric", step.key),
    ranges: step.ranges.map(withEnds),
    picks: [...new Set(picks)],
    plausibleMin: convert(step.plausibleMin),
    plausibleMax: convert(step.plausibleMax),
  };
}

const metricProduct = (product) => ({
  ...product,
  unit: metricFor(product.unit)?.unit ?? product.unit,
});

function metricRow(row) {
  if (row.type === "materials") {
    return { ...row, products: row.products.map(metricProduct) };
  }
  return isUsReading(row) ? metricReading(row, converter(row)) : row;
}

const isUsReading = ({ type, unit }) => type === "reading" && metricFor(unit);

export const inMetric = (draft) =>
  draft.rows.filter(isUsReading).reduce(
    (latest, step) =>
      changeTestsOn(latest, step.id, ({ value }) => ({
        value: converter(step)(value),
      })),
    { ...draft, rows: draft.rows.map(metricRow) },
  );
