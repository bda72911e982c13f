import {
  choice,
  computed,
  is,
  materials,
  must,
  photo,
  problem,
  product,
  section,
  starter,
  when,
} from "../authoring.js";
import { gateLatched, officeNote } from "../commonSteps.js";
import {
  cleanPressure,
  filterPressure,
  filterType,
  leakSteps,
} from "./equipment.js";

export const filterClean = starter({
  slug: "pool-filter",
  trade: "pool",
  name: "Filter clean",
  sections: [
    section("Shut down", [
      filterType,
      { ...filterPressure, label: "Pressure before" },
      must("Power off at the breaker?"),
      must("Air relief open?", {
        help: "Never open the tank until the gauge reads 0.",
      }),
    ]),
    section("Clean", [
      must("Filter rinsed?", { help: "Cartridges, grids or sand bed." }),
      choice("Filter condition", [
        "Good",
        "Replaced",
        problem("Worn"),
        problem("Torn or cracked"),
      ]),
      photo("Photo of the clean filter"),
      choice("O-ring", ["Lubricated", "Replaced", problem("Needs replacing")]),
      must("Clamp seated and tight?"),
    ]),
    section("Restart", [
      must("Air bled off?", {
        help: "Stand clear, start the pump, and close the relief when water comes.",
      }),
      materials("DE recharge", [product("DE powder", "lb")], {
        help: "The filter's label gives the amount.",
        ...when(is(filterType, "DE")),
      }),
      ...leakSteps,
      {
        ...cleanPressure,
        label: "Pressure after",
        help: "Weekly visits compare the gauge with this.",
        ask: "visit",
      },
      computed(
        "Pressure change",
        "difference",
        { from: cleanPressure, subtract: filterPressure },
        {
          unit: "psi",
          max: 0,
          help: "A clean lowers it. If it rose, check the valves and the gauge.",
        },
      ),
      gateLatched,
      officeNote("Gauge is broken", "Order new cartridges", "Sand is due"),
    ]),
  ],
});
