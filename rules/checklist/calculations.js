// Readings that are worked out from earlier readings and never stored.
import { formatAmount, formatNumber, roundTo } from "./numbers.js";
import {
  MUCH_SOLIDS,
  saturationIndex,
  saturationTerms,
} from "./saturationIndex.js";
import { isConcentration, isPh, isTemperature, toFahrenheit } from "./units.js";
import { isSaltWater } from "./water.js";

const IN_PPM = { fits: isConcentration, units: "ppm" };
export const PH = { label: "pH", fits: isPh, units: "pH, or with no unit" };

function difference({ from, subtract }) {
  const [first, second] = [from, subtract].map(
    ({ step, value }) => `${step.label} ${formatAmount(value, step.unit)}`,
  );
  return {
    value: roundTo(from.value - subtract.value, 6),
    working: `${first} − ${second}`,
  };
}

function waterBalance(items, neighbours) {
  const { temperature, cyanuricAcid, dissolvedSolids } = items;
  const water = {
    ph: items.ph.value,
    temperatureF: toFahrenheit(temperature.value, temperature.step.unit),
    calcium: items.calcium.value,
    alkalinity: items.alkalinity.value,
    cyanuricAcid: cyanuricAcid?.value,
    dissolvedSolids: dissolvedSolids?.value,
    isSalt:
      dissolvedSolids?.range?.min > MUCH_SOLIDS || isSaltWater(neighbours()),
  };
  const index = saturationIndex(water);
  if (index === null) {
    return { gap: "Calcium or alkalinity is too low to give an index" };
  }
  const working = Object.entries(saturationTerms(water))
    .map(([name, term]) => {
      const size = formatNumber(roundTo(Math.abs(term), 2));
      return `${term < 0 ? "−" : "+"} ${name} ${size}`;
    })
    .join(" ")
    .replace(/^\+ /, "");
  const doubt =
    cyanuricAcid?.value === null
      ? `. ${cyanuricAcid.step.label} is missing, so the true index may be lower`
      : "";
  return { value: roundTo(index, 2), working: working + doubt };
}

export const CALCULATIONS = {
  difference: {
    label: "Difference",
    inputs: [
      { name: "from", label: "Reading to start from" },
      { name: "subtract", label: "Reading to subtract" },
    ],
    compute: difference,
  },
  saturationIndex: {
    label: "Saturation index",
    inputs: [
      { name: "ph", ...PH },
      {
        name: "temperature",
        label: "Water temperature",
        fits: isTemperature,
        units: "°F or °C",
      },
      { name: "calcium", label: "Calcium", ...IN_PPM },
      { name: "alkalinity", label: "Alkalinity", ...IN_PPM },
      { name: "cyanuricAcid", label: "Stabiliser", optional: true, ...IN_PPM },
      {
        name: "dissolvedSolids",
        label: "Salt or dissolved solids",
        optional: true,
        ...IN_PPM,
      },
    ],
    compute: waterBalance,
  },
};

/** Why an item cannot be calculated with, or null when it can. */
export function inputGap(item, fallbackLabel) {
  const label = item?.step.label ?? fallbackLabel;
  if (item?.value == null) return `${label} is missing`;
  return item.implausible ? `${label} looks wrong` : null;
}

/** `{value, working}`, or `{gap}` naming the input that prevents an answer. */
export function calculate(calculation, { itemOf, neighbours }) {
  const { inputs, compute } = CALCULATIONS[calculation.formula];
  const items = {};
  for (const { name, label, optional } of inputs) {
    const item = itemOf(calculation.inputs[name]);
    if (optional && (!item || item.state === "hidden")) continue;
    const gap = optional && item.value === null ? null : inputGap(item, label);
    if (gap) return { gap };
    items[name] = item;
  }
  return compute(items, neighbours);
}
