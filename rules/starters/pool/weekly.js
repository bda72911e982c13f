import {
  check,
  computed,
  isNot,
  must,
  section,
  starter,
  when,
} from "../authoring.js";
import { afterPhoto, gateLatched, officeNote } from "../commonSteps.js";
import { chemicalsWithDoses } from "./chemicals.js";
import {
  cleanPressure,
  fillHoseOff,
  filterPressure,
  filterType,
  leakSteps,
} from "./equipment.js";
import {
  FOR_EACH_POOL,
  poolOrSpa,
  sanitiser,
  volume,
  waterLook,
  waterTests,
} from "./water.js";

export const weeklyVisit = starter({
  slug: "pool-weekly",
  trade: "pool",
  name: "Weekly pool visit",
  sections: [
    section(
      "Test the water",
      [poolOrSpa, volume, sanitiser, waterLook, ...waterTests],
      FOR_EACH_POOL,
    ),
    section("Clean", [
      check("Surface skimmed?"),
      check("Walls and tile brushed?"),
      check("Floor vacuumed?"),
      must("Baskets emptied?", { help: "Skimmers and pump." }),
    ]),
    section("Equipment", [
      filterType,
      cleanPressure,
      filterPressure,
      computed(
        "Pressure rise",
        "difference",
        { from: filterPressure, subtract: cleanPressure },
        {
          unit: "psi",
          max: 7,
          help: "Clean the filter at 7 to 10 psi (50 to 70 kPa) above its clean pressure.",
        },
      ),
      check("Backwashed?", when(isNot(filterType, "Cartridge"))),
      ...leakSteps,
    ]),
    section("Treat", [chemicalsWithDoses], FOR_EACH_POOL),
    section("Before you leave", [
      afterPhoto,
      fillHoseOff,
      gateLatched,
      officeNote("Water level low", "Filter needs a clean", "Pump is noisy"),
    ]),
  ],
});
