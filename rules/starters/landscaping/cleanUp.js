import {
  check,
  choice,
  is,
  materials,
  must,
  plausible,
  problem,
  product,
  reading,
  section,
  starter,
  when,
} from "../authoring.js";
import {
  afterPhoto,
  beforePhoto,
  gateLatched,
  officeNote,
} from "../commonSteps.js";

const mulched = check("Mulch laid?", { key: "clean-up.mulched" });

export const seasonalCleanUp = starter({
  slug: "clean-up",
  trade: "landscaping",
  name: "Seasonal clean-up",
  sections: [
    section("Clear", [
      beforePhoto,
      must("Leaves and debris cleared?"),
      check("Beds weeded and edged?"),
      check("Shrubs and perennials cut back?"),
      mulched,
    ]),
    section(
      "Mulch",
      [
        reading("Mulch depth", {
          unit: "in",
          min: 2,
          max: 3,
          help: "Keep it off trunks and stems.",
          picks: [1, 1.5, 2, 2.5, 3, 4],
          ...plausible(0, 12),
        }),
        materials("Mulch used", [
          product("Bulk mulch", "cu yd"),
          product("Bagged mulch", "bags"),
          product("Pine straw", "bales"),
        ]),
      ],
      when(is(mulched, true)),
    ),
    section("Before you leave", [
      choice("Debris", [
        "Hauled away",
        "Left for collection",
        problem("Needs another load"),
      ]),
      must("Hard surfaces blown off?"),
      afterPhoto,
      gateLatched,
      officeNote("Dead plants to replace", "Tree work needed"),
    ]),
  ],
});
