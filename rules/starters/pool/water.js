// The water's facts and tests. Every pool starter uses these keys and this kind
// of part, so a site has one history for each pool or spa.
import { WATER_TYPE_KEY } from "../../checklist/parts.js";
import {
  ONCE,
  choice,
  computed,
  every,
  is,
  isNot,
  plausible,
  problem,
  reading,
  when,
} from "../authoring.js";

export const FOR_EACH_POOL = {
  repeat: { kind: "water", noun: "Pool or spa", suggestions: ["Pool", "Spa"] },
};

export const poolOrSpa = choice("Pool or spa?", ["Pool", "Spa"], {
  key: WATER_TYPE_KEY,
  ...ONCE,
});
export const IN_A_SPA = when(is(poolOrSpa, "Spa"));

export const volume = reading("Volume", {
  key: "pool.volume",
  unit: "gal",
  help: "Length × width × mean depth: feet × 7.5 gives gal, metres × 1,000 gives L. Don't guess.",
  allowCantDo: true,
  ...plausible(100, 100_000),
  ...ONCE,
});

export const sanitiser = choice("Sanitiser", ["Chlorine", "Salt", "Bromine"], {
  key: "pool.sanitiser",
  ...ONCE,
});
export const WITH_CHLORINE = when(isNot(sanitiser, "Bromine"));
export const WITH_SALT = when(is(sanitiser, "Salt"));

export const waterLook = choice(
  "How does the water look?",
  ["Clear", "Hazy", problem("Cloudy"), problem("Green")],
  { key: "pool.look" },
);

const ppmTest = (label, key, fields) =>
  reading(label, { key, unit: "ppm", allowCantDo: true, ...fields });

export const freeChlorine = ppmTest("Free chlorine", "pool.free-chlorine", {
  min: 2,
  max: 4,
  ranges: [{ ...IN_A_SPA, min: 3, max: 5 }],
  picks: [0, 0.5, 1, 2, 3, 4, 5, 10],
  ...plausible(0, 30),
  ...WITH_CHLORINE,
});

export const bromine = ppmTest("Bromine", "pool.bromine", {
  min: 3,
  ranges: [{ ...IN_A_SPA, min: 4 }],
  picks: [0, 1, 2, 3, 4, 5, 6, 10],
  ...plausible(0, 30),
  ...when(is(sanitiser, "Bromine")),
});

export const ph = reading("pH", {
  key: "pool.ph",
  min: 7.2,
  max: 7.8,
  picks: [7, 7.2, 7.4, 7.5, 7.6, 7.8, 8, 8.2],
  allowCantDo: true,
  ...plausible(6, 9),
});

export const alkalinity = ppmTest("Alkalinity", "pool.alkalinity", {
  min: 80,
  max: 120,
  picks: [60, 70, 80, 90, 100, 110, 120, 150],
  ...plausible(0, 500),
});

export const calcium = ppmTest("Calcium", "pool.calcium", {
  min: 200,
  max: 400,
  ranges: [{ ...IN_A_SPA, min: 150, max: 250 }],
  picks: [100, 150, 200, 250, 300, 350, 400, 500],
  help: "Only replacing water brings it down.",
  ...plausible(0, 3000),
  ...every(30),
});

export const stabiliser = ppmTest("Stabiliser", "pool.stabiliser", {
  min: 30,
  max: 50,
  ranges: [
    { ...IN_A_SPA, max: 50 },
    { ...WITH_SALT, min: 60, max: 80 },
  ],
  picks: [0, 20, 30, 40, 50, 70, 80, 100],
  help: "Cyanuric acid. Only replacing water brings it down.",
  ...plausible(0, 400),
  ...every(30),
  ...WITH_CHLORINE,
});

export const salt = ppmTest("Salt", "pool.salt", {
  min: 2700,
  max: 3400,
  picks: [2400, 2700, 2900, 3000, 3200, 3400, 3800],
  help: "The generator's manual has its own range.",
  ...plausible(0, 10_000),
  ...every(30),
  ...WITH_SALT,
});

export const waterTemperature = reading("Water temperature", {
  key: "pool.temperature",
  unit: "°F",
  max: 104,
  picks: [60, 70, 75, 78, 82, 86, 90, 102],
  allowCantDo: true,
  ...plausible(25, 130),
});

const waterBalance = computed(
  "Saturation index",
  "saturationIndex",
  {
    ph,
    temperature: waterTemperature,
    calcium,
    alkalinity,
    cyanuricAcid: stabiliser,
    dissolvedSolids: salt,
  },
  {
    key: "pool.saturation-index",
    min: -0.3,
    max: 0.3,
    help: "A low index etches plaster and metal. A high one leaves scale.",
  },
);

export const waterTests = [
  freeChlorine,
  bromine,
  ph,
  alkalinity,
  calcium,
  stabiliser,
  salt,
  waterTemperature,
  waterBalance,
];

/** Every test, however recently it was taken. */
export const fullWaterTests = waterTests.map((step) => ({
  ...step,
  ask: "visit",
  everyDays: null,
}));
