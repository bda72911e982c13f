// A unit is free text on a step. These are the spellings that calculations understand.
export const spelling = (unit) =>
  (unit ?? "").toLowerCase().replace(/[\s.°º]|^deg(rees)?/g, "");

export const LITRES_IN_A_GALLON = 3.785411784;
export const GRAMS_IN_AN_OUNCE = 28.349523125;

const sizeFinder = (sizes) => (unit) =>
  sizes.find(([pattern]) => pattern.test(spelling(unit)))?.[1] ?? null;

export const FLUID_OUNCES_IN_A_GALLON = 128;

/** How many US fluid ounces one of this unit is, or null if it is no volume. */
export const fluidOuncesIn = sizeFinder([
  [/^floz$/, 1],
  [/^(qt|quarts?)$/, 32],
  [/^(us)?gal(lon)?s?$/, FLUID_OUNCES_IN_A_GALLON],
  [/^ml$/, FLUID_OUNCES_IN_A_GALLON / LITRES_IN_A_GALLON / 1000],
  [/^(l|lit(re|er)s?)$/, FLUID_OUNCES_IN_A_GALLON / LITRES_IN_A_GALLON],
  [/^m[3³]$/, (FLUID_OUNCES_IN_A_GALLON / LITRES_IN_A_GALLON) * 1000],
]);

/** How many ounces one of this unit is, or null if it is no weight. */
export const ouncesIn = sizeFinder([
  [/^(oz|ounces?)$/, 1],
  [/^(lb|pound)s?$/, 16],
  [/^(g|grams?)$/, 1 / GRAMS_IN_AN_OUNCE],
  [/^kg$/, 1000 / GRAMS_IN_AN_OUNCE],
]);

const isCelsius = (unit) => /^(c|celsius)$/.test(spelling(unit));

export const isTemperature = (unit) =>
  isCelsius(unit) || /^(f|fahrenheit)$/.test(spelling(unit));

export const toFahrenheit = (value, unit) =>
  isCelsius(unit) ? (value * 9) / 5 + 32 : value;

export const isConcentration = (unit) => /^(ppm|mg\/l)$/.test(spelling(unit));

export const isPh = (unit) => /^(ph)?$/.test(spelling(unit));
