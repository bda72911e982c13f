import {
  check,
  choice,
  every,
  must,
  problem,
  section,
  starter,
} from "../authoring.js";
import { afterPhoto, officeNote } from "../commonSteps.js";
import { chemicalsWithDoses } from "./chemicals.js";
import {
  FOR_EACH_POOL,
  IN_A_SPA,
  fullWaterTests,
  poolOrSpa,
  sanitiser,
  volume,
  waterLook,
  waterTemperature,
} from "./water.js";

// A site's pool is a part of the same kind, and this visit passes it over.
const FOR_EACH_SPA = { ...FOR_EACH_POOL, ...IN_A_SPA };

export const spaService = starter({
  slug: "pool-spa",
  trade: "pool",
  name: "Spa service",
  sections: [
    section("This site", [poolOrSpa], {
      ...FOR_EACH_POOL,
      help: "This visit tests only spas. List the pool too, for other visits.",
    }),
    section(
      "Test the water",
      [
        volume,
        sanitiser,
        waterLook,
        // Before the tests, or the doses would be for water that has gone.
        must("Drained and refilled?", {
          help: "Due every 90 days. Drain before you test. If not today, it stays due.",
          ...every(90),
        }),
        { ...waterTemperature, picks: [90, 96, 98, 100, 101, 102, 104, 106] },
        // Every time, as after a refill last month's readings are of other water.
        ...fullWaterTests.filter(({ key }) => key !== waterTemperature.key),
      ],
      FOR_EACH_SPA,
    ),
    section(
      "Clean and treat",
      [
        check("Waterline wiped?"),
        choice("Filter", ["Rinsed", "Replaced", problem("Needs replacing")]),
        chemicalsWithDoses,
        must("Cover on and locked?"),
      ],
      FOR_EACH_SPA,
    ),
    section("Before you leave", [
      afterPhoto,
      officeNote("Cover is waterlogged", "Not heating", "Jets are weak"),
    ]),
  ],
});
