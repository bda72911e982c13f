import {
  ONCE,
  OPTIONAL,
  check,
  choice,
  fault,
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
} from "./authoring.js";
import {
  applicator,
  officeNote,
  productsApplied,
  withEvidence,
} from "./commonSteps.js";

const hasStations = check("Any stations or traps here?", {
  key: "pest.has-stations",
  ...ONCE,
});
const treating = check("Applying any product?", {
  key: "pest.treating",
  help: "Fresh bait counts.",
});

export const pestService = starter({
  slug: "pest",
  trade: "pest",
  name: "Pest service visit",
  keepYears: 2,
  sections: [
    section("Inspect", [
      note("Customer's concerns", {
        phrases: ["None today", "Nobody home", "Ants", "Roaches", "Rodents"],
      }),
      ...withEvidence(
        fault("Any entry points?", { key: "pest.entry-points" }),
        "entry point",
        ["Gap under a door", "Gap around a pipe", "Torn screen", "Open vent"],
      ),
      hasStations,
    ]),
    section(
      "Check and service",
      [
        choice("Activity", ["None", "Light", problem("Heavy")], {
          allowCantDo: true,
        }),
        choice(
          "Station left",
          [
            "As found",
            "Rebaited or reset",
            "Replaced",
            problem("Damaged or missing"),
          ],
          { allowCantDo: true },
        ),
      ],
      {
        repeat: { kind: "station", noun: "Station" },
        ...when(is(hasStations, true)),
      },
    ),
    section("Plan", [treating]),
    section(
      "Treat",
      [
        note("Target pest", {
          phrases: ["Ants", "Roaches", "Spiders", "Wasps", "Rodents"],
        }),
        must("People and pets clear?"),
        productsApplied,
        choice(
          "Method",
          ["Crack and crevice", "Perimeter spray", "Bait", "Dust", "Granules"],
          { multiple: true },
        ),
        note("Where applied", {
          phrases: ["Foundation", "Kitchen", "Bathrooms", "Garage", "Stations"],
        }),
        reading("Area treated", {
          unit: "sq ft",
          allowCantDo: true,
          ...plausible(1, 2_000_000),
        }),
        ...applicator,
      ],
      when(is(treating, true)),
    ),
    section("Before you leave", [
      must("Service notice left?"),
      officeNote("Needs a follow-up visit", "Quote for sealing gaps"),
      signature("Customer's signature", OPTIONAL),
    ]),
  ],
});
