import {
  below,
  choice,
  fault,
  is,
  materials,
  must,
  note,
  plausible,
  product,
  reading,
  section,
  starter,
  when,
} from "./authoring.js";
import {
  afterPhoto,
  beforePhoto,
  officeNote,
  withEvidence,
} from "./commonSteps.js";

const pavement = reading("Pavement temperature", {
  key: "snow.pavement",
  unit: "°F",
  picks: [0, 10, 15, 20, 25, 28, 32, 35],
  allowCantDo: true,
  ...plausible(-40, 70),
});
const allReached = must("Every area reached?", { key: "snow.all-reached" });

export const snowVisit = starter({
  slug: "snow",
  trade: "snow",
  name: "Snow and ice visit",
  sections: [
    section("On arrival", [
      beforePhoto,
      reading("Snow depth", {
        unit: "in",
        picks: [0, 0.5, 1, 2, 3, 4, 6, 12],
        ...plausible(0, 60),
      }),
      pavement,
      choice("Pavement state", ["Dry", "Wet", "Slush", "Snow", "Ice"]),
    ]),
    section("Work", [
      fault("Spreading dry salt?", {
        help: "Below 15 °F (−9 °C) it does not melt ice. Use sand or a cold-weather product.",
        ...when(below(pavement, 15)),
      }),
      choice(
        "Work done",
        ["Ploughed", "Shovelled", "De-iced", "Sanded", "Checked only"],
        { multiple: true },
      ),
      materials("Material spread", [
        product("Rock salt", "lb"),
        product("Treated salt", "lb"),
        product("Calcium chloride", "lb"),
        product("Brine", "gal"),
        product("Sand", "lb"),
      ]),
    ]),
    section("Before you leave", [
      allReached,
      note("Which areas, and why?", {
        phrases: ["Cars parked", "Gate locked", "Blocked by a drift"],
        ...when(is(allReached, false)),
      }),
      ...withEvidence(
        fault("Any hazards left?", { key: "snow.hazard" }),
        "hazard",
        ["Refreeze likely", "Blocked drain", "Ice from the roof"],
      ),
      afterPhoto,
      officeNote("Still snowing", "Needs another pass", "Piles need hauling"),
    ]),
  ],
});
