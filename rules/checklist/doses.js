// Suggested doses. A wrong one can hurt someone, so any doubt suggests nothing.
import { inputGap } from "./calculations.js";
import {
  CHEMICALS,
  LOWEST_PH_FOR_ACID,
  REFERENCE_GALLONS,
  unitSize,
} from "./chemicals.js";
import { conditionHolds } from "./conditions.js";
import { groupBy } from "./memory.js";
import { formatAmount, isOutside, roundTo } from "./numbers.js";
import { FLUID_OUNCES_IN_A_GALLON, fluidOuncesIn } from "./units.js";
import { isBromineWater, mixingWarning } from "./water.js";

const TOP_OF_PH_SCALE = 14;

/** Two significant figures, or whole units: as fine as a jug or scoop measures. */
function measurable(amount, round = Math.round) {
  const scale = 10 ** Math.max(0, 1 - Math.floor(Math.log10(amount)));
  return round(roundTo(amount * scale, 6)) / scale;
}

const inputItems = (dose, itemOf) => ({
  reading: itemOf(dose.readingStepId),
  volume: itemOf(dose.volumeStepId),
  ph: CHEMICALS[dose.chemical].isAcid ? itemOf(dose.phStepId) : null,
});

const inputValues = ({ reading, volume, ph }) => ({
  reading: reading?.value ?? null,
  volume: volume?.value ?? null,
  ph: ph?.value ?? null,
});

function callsForDose(dose, { value, range, outOfRange }) {
  if (!outOfRange || value < 0 || isOutside(dose.target, range)) return false;
  return CHEMICALS[dose.chemical].isAcid
    ? value > dose.target
    : value < dose.target;
}

function volumeGap(volume) {
  const gap = inputGap(volume, "Volume");
  return gap ?? (volume.value > 0 ? null : `${volume.step.label} looks wrong`);
}

function acidGap(ph) {
  if (ph?.state !== "asked") return "Today's pH is missing";
  if (ph.value > TOP_OF_PH_SCALE) return `${ph.step.label} looks wrong`;
  const tooLow = `pH is below ${LOWEST_PH_FOR_ACID}`;
  return inputGap(ph) ?? (ph.value < LOWEST_PH_FOR_ACID ? tooLow : null);
}

const chlorineGap = (reading, { neighbours, memory }) =>
  isBromineWater({ reading, items: neighbours(), memory: memory() })
    ? "This water uses bromine"
    : null;

function suggestion(dose, product, inputs) {
  const chemical = CHEMICALS[dose.chemical];
  const { reading, volume } = inputs;
  const { id: productId, ...onTheLabel } = product;
  const inUnit = (amount) => formatAmount(amount, product.unit);

  const gallons =
    (volume.value * fluidOuncesIn(volume.step.unit)) / FLUID_OUNCES_IN_A_GALLON;
  const scale =
    ((gallons / REFERENCE_GALLONS) * chemical.strength) /
    (product.strength ?? chemical.strength) /
    unitSize(chemical, product.unit);
  const change = Math.abs(dose.target - reading.value);
  const total = measurable(chemical.perPpm * change * scale);
  const amount = chemical.atOnce
    ? Math.min(total, measurable(chemical.atOnce * scale, Math.floor))
    : total;

  const [from, to] = [reading.value, dose.target].map((level) =>
    formatAmount(level, reading.step.unit),
  );
  const water = formatAmount(volume.value, volume.step.unit);
  const strength = product.strength ? ` at ${product.strength}%` : "";
  return {
    id: dose.id,
    row: {
      productId,
      ...onTheLabel,
      amount,
      dose: { id: dose.id, ...inputValues(inputs) },
    },
    working: `${reading.step.label} from ${from} to ${to} in ${water} takes ${inUnit(total)}${strength}.`,
    caution:
      amount < total
        ? `Add at most ${inUnit(amount)} at once. ${chemical.afterwards}`
        : null,
  };
}

/** `{suggested}`, `{gap}`, or null when this dose has nothing to say. */
function consider(dose, step, scope) {
  const { itemOf } = scope;
  const { isAcid, isChlorine } = CHEMICALS[dose.chemical];
  const inputs = inputItems(dose, itemOf);
  const { reading } = inputs;
  if (reading?.state !== "asked") return null;
  if (!conditionHolds(dose.when, itemOf)) return null;

  const readingGap = inputGap(reading);
  if (readingGap) return { gap: `No dose: ${readingGap}` };
  if (!callsForDose(dose, reading)) return null;

  const gap =
    (isChlorine ? chlorineGap(reading, scope) : null) ??
    volumeGap(inputs.volume) ??
    (isAcid ? acidGap(inputs.ph) : null);
  if (gap) return { gap: `No dose for ${reading.step.label}: ${gap}` };

  const product = step.products.find(({ id }) => id === dose.productId);
  const suggested = suggestion(dose, product, inputs);
  return suggested.row.amount > 0 ? { suggested } : null;
}

function inputsChanged(row, step, itemOf) {
  const dose = step.doses.find(({ id }) => id === row.dose?.id);
  if (!dose) return false;
  return Object.entries(inputValues(inputItems(dose, itemOf))).some(
    ([name, value]) => value !== (row.dose[name] ?? null),
  );
}

const rowsOf = ({ value }) => value ?? [];

function adviceFor(item, scope) {
  const { step } = item;
  const rows = rowsOf(item);
  const isRecorded = (productId) =>
    rows.some((row) => row.productId === productId);
  const suggestions = [];
  const gaps = [];
  const settledReadings = new Set();

  for (const dose of step.doses) {
    if (settledReadings.has(dose.readingStepId)) continue;
    const outcome = consider(dose, step, scope);
    if (!outcome) continue;
    settledReadings.add(dose.readingStepId);
    if (outcome.gap) {
      gaps.push(outcome.gap);
    } else {
      const taken = isRecorded(dose.productId);
      suggestions.push({ ...outcome.suggested, taken });
    }
  }

  return {
    suggestions,
    gaps,
    warning: null,
    rowsToCheck: rows.flatMap((row, index) =>
      inputsChanged(row, step, scope.itemOf) ? [index] : [],
    ),
  };
}

function productsInPlay(item) {
  const { step, doses } = item;
  const suggested = doses.suggestions.map(({ row }) => row);
  return [...rowsOf(item), ...suggested].map((row) => {
    const dose = step.doses.find(
      ({ productId }) => productId === row.productId,
    );
    return { ...CHEMICALS[dose?.chemical], name: row.name };
  });
}

/** Gives each asked materials item its `doses`. `scopeOf(part)` is what it may read. */
export function adviseDoses(items, scopeOf) {
  const asked = items.filter(
    ({ step, state }) => step.type === "materials" && state === "asked",
  );
  for (const [part, steps] of groupBy(asked, (item) => item.part)) {
    for (const item of steps) item.doses = adviceFor(item, scopeOf(part));
    // One water takes the products of all its steps.
    const products = steps.map(productsInPlay);
    const warning = mixingWarning(products.flat());
    for (const [at, item] of steps.entries()) {
      if (products[at].length > 0) item.doses.warning = warning;
    }
  }
}
