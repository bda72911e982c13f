import {
  ONCE,
  check,
  choice,
  fault,
  is,
  must,
  plausible,
  reading,
  section,
  starter,
  when,
} from "../authoring.js";
import {
  afterPhoto,
  gateLatched,
  officeNote,
  withEvidence,
} from "../commonSteps.js";

const INCHES_BY_GRASS = {
  "St. Augustine": { min: 3.5, max: 4 },
  Bahia: { min: 3, max: 4 },
  "Tall fescue": { min: 3, max: 4 },
  Zoysia: { min: 1, max: 3 },
  Centipede: { min: 1.5, max: 2 },
  Bermuda: { min: 0.5, max: 1.5 },
};

const grass = choice("Grass type", [...Object.keys(INCHES_BY_GRASS), "Other"], {
  key: "lawn.grass",
  ...ONCE,
});

export const mowingVisit = starter({
  slug: "mowing",
  trade: "landscaping",
  name: "Mowing visit",
  sections: [
    section("Mow", [
      grass,
      check("Litter and sticks picked up?"),
      reading("Mowing height", {
        unit: "in",
        help: "Cut at most a third of the blade.",
        ranges: Object.entries(INCHES_BY_GRASS).map(([name, range]) => ({
          ...when(is(grass, name)),
          ...range,
        })),
        picks: [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5],
        allowCantDo: true,
        ...plausible(0.25, 8),
      }),
      must("Whole lawn mowed?"),
      check("Trimmed?", { help: "Fences, trees and beds." }),
      check("Edged?", { help: "Walks, drive and kerb." }),
      must("Hard surfaces blown off?"),
      choice("Clippings", ["Mulched", "Bagged", "Hauled away"]),
    ]),
    section("Before you leave", [
      ...withEvidence(fault("Any damage?", { key: "lawn.damage" }), "damage", [
        "Sprinkler head",
        "Fence",
        "Window",
        "Ruts in the lawn",
        "There before we came",
      ]),
      afterPhoto,
      gateLatched,
      officeNote("Lawn is dry", "Weeds spreading", "Too wet in places"),
    ]),
  ],
});
