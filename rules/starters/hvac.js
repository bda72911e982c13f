import {
  ONCE,
  OPTIONAL,
  above,
  below,
  choice,
  computed,
  fault,
  includes,
  is,
  must,
  note,
  plausible,
  problem,
  reading,
  section,
  signature,
  starter,
  when,
  whenAny,
} from "./authoring.js";
import { airTemperature, officeNote } from "./commonSteps.js";

const system = choice(
  "System type",
  ["Air conditioner", "Heat pump", "Gas furnace"],
  { key: "hvac.system", multiple: true, ...ONCE },
);
const COOLS = whenAny(
  includes(system, "Air conditioner"),
  includes(system, "Heat pump"),
);

const outdoors = {
  ...airTemperature,
  label: "Outdoor temperature",
  help: "Below 60 °F (15.5 °C) the cooling test is left out.",
  ...COOLS,
};

const AT_THE_DUCT = { unit: "°F", allowCantDo: true, ...plausible(30, 120) };
const returnAir = reading("Return air", { key: "hvac.return", ...AT_THE_DUCT });
const supplyAir = reading("Supply air", { key: "hvac.supply", ...AT_THE_DUCT });

const gasLeak = fault("Any gas leak?", { key: "hvac.gas-leak" });

const coil = (label, fields) =>
  choice(
    label,
    [
      "Clean",
      "Cleaned today",
      problem("Needs a deep clean"),
      problem("Damaged"),
    ],
    fields,
  );

export const hvacTuneUp = starter({
  slug: "hvac",
  trade: "hvac",
  name: "HVAC tune-up",
  sections: [
    section("Start", [
      system,
      must("Thermostat works?"),
      note("Filter size", {
        phrases: ["16×20×1", "16×25×1", "20×20×1", "20×25×1"],
        allowCantDo: true,
        ...ONCE,
      }),
      choice("Filter", ["Clean", "Replaced", problem("Needs replacing")]),
    ]),
    section("Power off", [
      must("Power off at the disconnect?"),
      must("Connections tight?", { help: "Look for burnt or loose wires." }),
      must("Condensate drain clear?", COOLS),
      coil("Indoor coil", COOLS),
      coil("Outdoor coil", COOLS),
      must("Blower clean and turning freely?"),
      must("Panels on and power back?"),
      outdoors,
    ]),
    section(
      "Cooling test",
      [
        returnAir,
        supplyAir,
        computed(
          "Temperature split",
          "difference",
          { from: returnAir, subtract: supplyAir },
          { unit: "°F", min: 14, max: 20 },
        ),
      ],
      {
        help: "Let it run until the temperatures settle.",
        ...when(above(outdoors, 59.9)),
      },
    ),
    section(
      "Heating test",
      [must("Heat pump heats?", { help: "With the backup heat off." })],
      when(includes(system, "Heat pump"), below(outdoors, 60)),
    ),
    section(
      "Gas heat",
      [
        gasLeak,
        must("Gas shut off?", {
          help: "Light nothing. If the smell stays, get everyone out and call the gas company from outside.",
          ...when(is(gasLeak, true)),
        }),
        must("Burner flame steady and blue?", when(is(gasLeak, false))),
        fault("Heat exchanger cracked?"),
        must("Flue clear and sealed?"),
      ],
      when(includes(system, "Gas furnace")),
    ),
    section("Before you leave", [
      must("Thermostat set as found?"),
      officeNote("Capacitor is weak", "Ducts leak", "Quote for a repair"),
      signature("Customer's signature", OPTIONAL),
    ]),
  ],
});
