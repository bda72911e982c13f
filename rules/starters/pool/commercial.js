import {
  ONCE,
  above,
  below,
  check,
  choice,
  computed,
  fault,
  is,
  must,
  note,
  outOfRange,
  plausible,
  reading,
  section,
  signature,
  starter,
  when,
  whenAny,
} from "../authoring.js";
import { chemicalsAdded } from "./chemicals.js";
import * as water from "./water.js";

const { FOR_EACH_POOL, IN_A_SPA, WITH_CHLORINE } = water;

/** In a regulated log every value is typed, never picked. */
const logged = (step, fields) => ({ ...step, picks: [], ...fields });

const usesStabiliser = check("Stabiliser in use?", {
  key: "pool.uses-stabiliser",
  help: "Yes for tablets or any added cyanuric acid.",
  ...ONCE,
  ...WITH_CHLORINE,
});

const freeChlorine = logged(water.freeChlorine, {
  min: 1,
  max: null,
  ranges: [
    { ...IN_A_SPA, min: 3 },
    { ...when(is(usesStabiliser, true)), min: 2 },
  ],
});
const totalChlorine = reading("Total chlorine", {
  key: "pool.total-chlorine",
  unit: "ppm",
  allowCantDo: true,
  ...plausible(0, 30),
  ...WITH_CHLORINE,
});
const combinedChlorine = computed(
  "Combined chlorine",
  "difference",
  { from: totalChlorine, subtract: freeChlorine },
  {
    unit: "ppm",
    max: 0.2,
    help: "The limit is set locally.",
    ...plausible(0, 10),
    ...WITH_CHLORINE,
  },
);
const bromine = logged(water.bromine);
const ph = logged(water.ph, { min: 7, max: 7.8 });
const temperature = logged(water.waterTemperature);
const isClear = must("Main drain clearly visible?", { key: "pool.clarity" });
const coversSound = must("Drain covers secure?", { key: "pool.drain-covers" });

const PH_CLOSES = [below(ph, 6.5), above(ph, 8)];
const WHEN_CLOSED = {
  ...FOR_EACH_POOL,
  ...whenAny(
    ...PH_CLOSES,
    outOfRange(freeChlorine),
    outOfRange(bromine),
    outOfRange(temperature),
    is(isClear, false),
    is(coversSound, false),
  ),
};

const retest = (step, condition = when(outOfRange(step))) => ({
  ...step,
  key: `${step.key}-retest`,
  label: `${step.label} retest`,
  ...condition,
});

const incident = fault("Any incident?", {
  key: "pool.incident",
  help: "Since the last entry: fouling, injury, rescue or chemical spill.",
});

export const commercialLog = starter({
  slug: "pool-log",
  trade: "pool",
  name: "Commercial pool log",
  keepYears: 3,
  sections: [
    section(
      "Test the water",
      [
        water.poolOrSpa,
        water.sanitiser,
        usesStabiliser,
        freeChlorine,
        totalChlorine,
        combinedChlorine,
        bromine,
        ph,
        temperature,
        isClear,
        coversSound,
        reading("Flow rate", {
          unit: "gpm",
          allowCantDo: true,
          ...plausible(0, 5000),
        }),
      ],
      FOR_EACH_POOL,
    ),
    section(
      "Closure",
      [
        must("Closed to bathers?", {
          help: "A closure limit was passed. Clear the water and post the sign.",
        }),
        note("Action taken", {
          phrases: ["Adjusted the feeder", "Dosed by hand", "Told the manager"],
        }),
      ],
      WHEN_CLOSED,
    ),
    section("Treat", [chemicalsAdded], FOR_EACH_POOL),
    section(
      "Retest",
      [
        retest(freeChlorine),
        retest(bromine),
        retest(ph, whenAny(...PH_CLOSES)),
        retest(temperature),
        must("Reopened?", { help: "Only once it is back within every limit." }),
      ],
      WHEN_CLOSED,
    ),
    section("Deck", [
      must("Safety gear in place?", {
        help: "Ring buoy, reaching pole, first-aid kit, phone and signs.",
      }),
      incident,
    ]),
    section(
      "Incident",
      [
        choice("Kind of incident", [
          "Formed stool",
          "Diarrhoea",
          "Vomit or blood",
          "Injury or rescue",
          "Chemical spill",
          "Other",
        ]),
        note("What happened, and when?"),
        note("What was done?", { help: "Give the times closed and reopened." }),
        must("Manager told?"),
      ],
      when(is(incident, true)),
    ),
    section("Sign off", [
      signature("Tester's signature", { identifiesWorker: true }),
    ]),
  ],
});
