import {
  above,
  choice,
  must,
  note,
  plausible,
  reading,
  section,
  starter,
  when,
} from "../authoring.js";
import {
  airTemperature,
  applicator,
  gateLatched,
  productsApplied,
} from "../commonSteps.js";

const windSpeed = reading("Wind speed", {
  key: "wind-speed",
  unit: "mph",
  help: "The product's label sets the limit.",
  ...plausible(0, 60),
});

export const applicationRecord = starter({
  slug: "application",
  trade: "landscaping",
  name: "Application record",
  keepYears: 2,
  sections: [
    section("Before you apply", [
      note("Target", {
        help: "The weed, insect or disease.",
        phrases: ["Broadleaf weeds", "Crabgrass", "Grubs", "Turf disease"],
      }),
      windSpeed,
      choice(
        "Wind from",
        ["N", "NE", "E", "SE", "S", "SW", "W", "NW"],
        when(above(windSpeed, 0)),
      ),
      airTemperature,
      must("People and pets clear?"),
    ]),
    section("Application", [
      productsApplied,
      choice("Method", [
        "Broadcast spray",
        "Spot spray",
        "Spreader",
        "Drench or injection",
      ]),
      choice(
        "Where applied",
        ["Lawn", "Beds", "Trees and shrubs", "Hard surfaces"],
        { multiple: true },
      ),
      reading("Area treated", { unit: "sq ft", ...plausible(1, 2_000_000) }),
    ]),
    section("Sign off", [must("Sign posted?"), gateLatched, ...applicator]),
  ],
});
