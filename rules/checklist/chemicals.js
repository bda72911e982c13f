// `perPpm` is what moves 10,000 US gallons by 1 ppm at `strength` percent, in
// fluid ounces for a liquid and ounces otherwise. `atOnce` is the most to add
// to that volume in one go. docs/calculations.md has the sources.
import { fluidOuncesIn, ouncesIn } from "./units.js";

export const REFERENCE_GALLONS = 10_000;
export const HIGHEST_CHLORINE_TARGET = 5;
export const LOWEST_PH_FOR_ACID = 7.2;

export const CHEMICALS = {
  liquidChlorine: {
    label: "Liquid chlorine",
    isChlorine: true,
    isLiquid: true,
    strength: 12,
    perPpm: 10.7,
  },
  calciumHypochlorite: {
    label: "Calcium hypochlorite",
    isChlorine: true,
    strength: 67,
    perPpm: 2,
  },
  sodiumBicarbonate: {
    label: "Sodium bicarbonate",
    strength: 100,
    perPpm: (1.4 * 16) / 10,
  },
  calciumChloride: {
    label: "Calcium chloride",
    strength: 77,
    perPpm: (1.25 * 16) / 10,
    atOnce: 3 * 16,
    afterwards: "Add the rest in doses no larger, 12 hours apart.",
  },
  cyanuricAcid: { label: "Cyanuric acid", strength: 100, perPpm: 13 / 10 },
  salt: { label: "Salt", strength: 100, perPpm: (8.3 * 16) / 100 },
  muriaticAcid: {
    label: "Muriatic acid",
    isAcid: true,
    isLiquid: true,
    strength: 31.4,
    perPpm: 26 / 10,
    atOnce: 32,
    afterwards: "Retest after 12 hours before adding more.",
  },
};

/** One `unit` in the chemical's own measure; null for oz of a liquid, say. */
export const unitSize = (chemical, unit) =>
  chemical.isLiquid ? fluidOuncesIn(unit) : ouncesIn(unit);
