import {
  OPTIONAL,
  choice,
  fault,
  is,
  isNot,
  materials,
  must,
  photo,
  problem,
  product,
  section,
  starter,
  whenAny,
} from "../authoring.js";
import { gateLatched, officeNote } from "../commonSteps.js";

const heads = choice(
  "Heads",
  ["All good", "Fixed today", problem("Clogged or sunken"), problem("Broken")],
  { key: "irrigation.heads" },
);
const leak = fault("Any leaks?", { key: "irrigation.leak" });

export const irrigationCheck = starter({
  slug: "irrigation",
  trade: "landscaping",
  name: "Irrigation check",
  sections: [
    section("System", [
      must("Controller set right?", { help: "Date, time and watering days." }),
      choice("Rain sensor", ["Works", problem("Faulty"), "None fitted"]),
      choice("Backflow preventer", [
        "Dry and sound",
        problem("Leaking or damaged"),
        problem("None fitted"),
      ]),
    ]),
    section(
      "Run and inspect",
      [
        must("Valve opens and closes?"),
        heads,
        fault("Any overspray?", { help: "On paving, walls or the street." }),
        leak,
        photo("Photo of the fault", {
          ...OPTIONAL,
          ...whenAny(isNot(heads, "All good"), is(leak, true)),
        }),
      ],
      { repeat: { kind: "zone", noun: "Zone" } },
    ),
    section("Before you leave", [
      materials(
        "Parts used",
        ["Spray head", "Rotor", "Nozzle", "Solenoid"].map((name) =>
          product(name, "each"),
        ),
        OPTIONAL,
      ),
      must("Controller back on auto?"),
      gateLatched,
      officeNote("Pressure is low", "Changed the run times", "Needs a quote"),
    ]),
  ],
});
