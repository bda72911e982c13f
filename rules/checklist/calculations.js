// Readings that are worked out from earlier readings and never stored.
import { formatAmount, formatNumber, roundTo } from "./numbers.js";
import { saturationIndex, saturationTerms } from "./saturationIndex.js";
import { isConcentration, isTemperature, toFahrenheit } from "./units.js";

const IN_PPM = { fits: isConcentration, units: "ppm" };

function difference({ from, subtract }) {
  const [first, second] = [from, subtract].map(
    ({ step, value }) => `${step.label} ${formatAmount(value, step.unit)}`,
  );
  return {
    value: roundTo(from.value - subtract.value, 6),
    working: `${first} − ${second}`,
  };
}

function waterBalance(items) {
  const { temperature } = items;
  const water = {
    ph: items.ph.value,
    temperatureF: toFahrenheit(temperature.value, temperature.step.unit),
    calcium: items.calcium.value,
    alkalinity: items.alkalinity.value,
    cyanuricAcid: items.cyanuricAcid?.value,
    dissolvedSolids: items.dissolvedSolids?.value,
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
  return { value: roundTo(index, 2), working };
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
      { name: "ph", label: "pH" },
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
export function calculate(calculation, itemOf) {
  const { inputs, compute } = CALCULATIONS[calculation.formula];
  const items = {};
  for (const { name, label, optional } of inputs) {
    const item = itemOf(calculation.inputs[name]);
    if (optional && item?.value == null) continue;
    const gap = inputGap(item, label);
    if (gap) return { gap };
    items[name] = item;
  }
  return compute(items);
}
