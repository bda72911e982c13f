import {
  ONCE,
  check,
  choice,
  fault,
  is,
  must,
  problem,
  section,
  starter,
  when,
  whenAny,
} from "../authoring.js";
import {
  afterPhoto,
  beforePhoto,
  gateLatched,
  officeNote,
  withEvidence,
} from "../commonSteps.js";
import { chemicalsWithDoses } from "./chemicals.js";
import { fillHoseOff, filterPressure, leakSteps } from "./equipment.js";
import {
  FOR_EACH_POOL,
  fullWaterTests,
  poolOrSpa,
  sanitiser,
  volume,
  waterLook,
} from "./water.js";

const heater = choice("Heater", ["Gas", "Electric", "None"], {
  key: "pool.heater",
  ...ONCE,
});
const WITH_A_HEATER = whenAny(is(heater, "Gas"), is(heater, "Electric"));

const testAndTreat = section(
  "Test and treat",
  [
    poolOrSpa,
    volume,
    sanitiser,
    waterLook,
    ...fullWaterTests,
    chemicalsWithDoses,
  ],
  FOR_EACH_POOL,
);

const repairSteps = withEvidence(
  fault("Any repairs needed?", { key: "pool.repairs" }),
  "repair",
  ["Cracked tile", "Torn liner", "Loose coping", "Light is out"],
);

export const opening = starter({
  slug: "pool-opening",
  trade: "pool",
  name: "Pool opening",
  sections: [
    section("Uncover", [
      beforePhoto,
      must("Cover off, cleaned and stored?"),
      choice("Cover condition", ["Good", "Worn", problem("Torn")]),
      must("Winter plugs out?", { help: "Skimmers and returns." }),
      must("Fittings back in?", {
        help: "Eyeballs, baskets, ladders and rails.",
      }),
      must("Water at mid-skimmer?"),
    ]),
    section("Start up", [
      must("Drain plugs back in?", { help: "Pump, filter and heater." }),
      must("Pump primed and running?"),
      filterPressure,
      heater,
      must("Heater starts?", WITH_A_HEATER),
      ...leakSteps,
    ]),
    testAndTreat,
    section("Before you leave", [
      ...repairSteps,
      afterPhoto,
      fillHoseOff,
      gateLatched,
      officeNote("Needs a second visit", "Leave the pump running"),
    ]),
  ],
});

export const closing = starter({
  slug: "pool-closing",
  trade: "pool",
  name: "Pool closing",
  sections: [
    testAndTreat,
    section("Winterise", [
      check("Skimmed and vacuumed?"),
      must("Water lowered?", { help: "To the level that the cover needs." }),
      must("Fittings out and stored?", {
        help: "Eyeballs, baskets, ladders and rails.",
      }),
      must("Equipment drained?", {
        help: "Pump, filter, heater and feeder. Leave the plugs in the pump basket.",
      }),
      must("Lines blown out?"),
      must("Lines plugged?", { help: "Skimmers and returns." }),
      heater,
      must("Gas off?", when(is(heater, "Gas"))),
      must("Breakers off?"),
    ]),
    section("Cover", [
      ...repairSteps,
      must("Cover on and secured?"),
      afterPhoto,
      gateLatched,
      officeNote("Anchors need replacing", "Cover pump left on site"),
    ]),
  ],
});
