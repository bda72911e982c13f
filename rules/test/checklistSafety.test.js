// What must hold for water however an owner has written or edited the checklist.
import assert from "node:assert/strict";
import { test } from "node:test";
import { templateProblems } from "../index.js";
import {
  forEach,
  idOf,
  options,
  starterContent,
  step,
  templateOf,
} from "./support/templates.js";
import { startVisit } from "./support/visit.js";

const WEEKLY = starterContent("pool-weekly");

const editedWeekly = (change) => ({
  ...WEEKLY,
  steps: WEEKLY.steps.map(change),
});

const poolWith = (answers, template = WEEKLY) =>
  startVisit({ template })
    .addParts("water", "Pool")
    .answer({ "Pool: Volume": 15_000, ...answers })
    .answerEverything();

const indexOf = (visit) => visit.item("Pool: Saturation index");
const adviceIn = (visit) => visit.item("Pool: Chemicals added").doses;

test("a salt pool's index counts its salt, with or without a reading", () => {
  const water = { "Pool: Sanitiser": "Salt", "Pool: Stabiliser": 70 };
  const untested = { ...water, "Pool: Salt": { cantDoReason: "No strips" } };
  const unlinked = editedWeekly(({ calculation, ...rest }) => ({
    ...rest,
    calculation: calculation && {
      ...calculation,
      inputs: { ...calculation.inputs, dissolvedSolids: null },
    },
  }));
  const reworded = editedWeekly((each) => ({
    ...each,
    options: each.options.map((option) =>
      option.id === "salt" ? { ...option, label: "Generator" } : option,
    ),
  }));
  const { value } = indexOf(poolWith({ ...water, "Pool: Salt": 3200 }));
  const visits = [
    poolWith(untested),
    poolWith(water, unlinked),
    poolWith({ ...untested, "Pool: Sanitiser": "Generator" }, reworded),
  ];
  for (const visit of visits) assert.equal(indexOf(visit).value, value);
  assert.match(indexOf(poolWith({})).computed.working, /solids 12.1$/);
});

test("an index says when it does without a reading that was asked for", () => {
  const visit = poolWith({
    "Pool: Sanitiser": "Chlorine",
    "Pool: Stabiliser": { cantDoReason: "No reagent" },
  });
  assert.match(indexOf(visit).computed.working, /Stabiliser is missing/);
});

test("products that must not meet bring a warning, listed or typed in", () => {
  const warningFor = (names, answers) => {
    const materials = names.map((name) => ({ name, amount: 1, unit: "oz" }));
    const visit = poolWith({
      ...answers,
      "Pool: Chemicals added": { materials },
    });
    return adviceIn(visit).warning;
  };
  const chlorines = [
    "Cal-hypo",
    "Chlorine tablets",
    "Bromine tablets",
    "TRICHLOR pucks",
    "Bleach",
  ];
  for (const name of chlorines) {
    assert.match(warningFor([name], { "Pool: Alkalinity": 150 }), /acid/, name);
    assert.match(warningFor([name, "pH Down"]), /acid/, name);
  }
  for (const name of ["Citric acid", "Spa acid", "Sulfamic Acid", "pH-"]) {
    assert.match(warningFor(["Cal-hypo", name]), /acid/, name);
  }
  assert.match(warningFor(["Cal-hypo", "Chlorine tablets"]), /one another/);
  assert.equal(warningFor(["Trichloroisocyanuric acid", "pH-Up"]), null);
  assert.equal(warningFor(["Cal-hypo", "Cyanuric acid"]), null);
  assert.equal(warningFor(["Calcium chloride", "Hydrochloric acid"]), null);
});

const ownChecklist = (
  { chemical = "liquidChlorine", reading = "Level", ph = "pH" },
  ...more
) =>
  templateOf(
    forEach("water", "Water", [
      step("reading", "Volume", { unit: "gal", plausibleMax: 1e5 }),
      step("reading", "pH"),
      step("reading", reading, { unit: "ppm", min: 2, max: 4 }),
      step("materials", "Chemicals added", {
        products: [{ id: "jug", name: "Jug", unit: "fl oz", strength: 12 }],
        doses: [
          {
            id: "dose",
            chemical,
            productId: "jug",
            target: 3,
            readingStepId: idOf(reading),
            volumeStepId: idOf("Volume"),
            phStepId: idOf(ph),
          },
        ],
      }),
      ...more,
    ]),
  );

test("bromine water gets no chlorine dose, whichever way the site says so", () => {
  const low = { "Pool: Level": 1 };
  const withStep = (added, answer) =>
    poolWith(
      { ...low, [`Pool: ${added.label}`]: answer },
      ownChecklist({}, added),
    );
  const kinds = step("choice", "Kind", { options: options("Tabs", "bromine") });
  const tablets = [{ name: "Bromine tablets", amount: 2, unit: "tablets" }];
  const bromineSite = poolWith({ "Pool: Sanitiser": "Bromine" });
  const date = "2026-06-22";
  const visits = [
    poolWith(
      { "Pool: Sanitiser": "Bromine", "Pool: Free chlorine": 1 },
      editedWeekly((each) => ({ ...each, when: null })),
    ),
    withStep(kinds, "bromine"),
    poolWith({ "Pool: Bromine": 0 }, ownChecklist({ reading: "Bromine" })),
    withStep(step("check", "On bromine?"), true),
    withStep(step("reading", "Total bromine"), 4),
    withStep(step("materials", "Feeder"), { materials: tablets }),
    bromineSite
      .next({ date, template: ownChecklist({}) })
      .answer({ ...low, "Pool: Volume": 400 }),
  ];
  for (const visit of visits) {
    const { suggestions, gaps } = adviceIn(visit);
    assert.deepEqual(suggestions, []);
    assert.match(gaps[0], /bromine/);
  }

  const dosed = [
    withStep(kinds, "Tabs"),
    withStep(step("check", "On bromine?"), false),
    bromineSite
      .next({ date })
      .answer({ "Pool: Sanitiser": "Chlorine", "Pool: Free chlorine": 1 }),
  ];
  for (const visit of dosed)
    assert.equal(adviceIn(visit).suggestions.length, 1);
});

test("acid in one step and chlorine in another warn in both, for that water alone", () => {
  const materials = [{ name: "Muriatic acid", amount: 8, unit: "fl oz" }];
  const visit = startVisit({
    template: ownChecklist({}, step("materials", "Balancers")),
  })
    .addParts("water", "Pool", "Spa")
    .answer({
      "Pool: Volume": 15_000,
      "Pool: Level": 1,
      "Pool: Balancers": { materials },
      "Spa: Balancers": { materials },
    });
  const warningIn = (title) => visit.item(title).doses.warning;
  assert.match(warningIn("Pool: Chemicals added"), /Never mix acid/);
  assert.match(warningIn("Pool: Balancers"), /Never mix acid/);
  assert.equal(warningIn("Spa: Balancers"), null);
});

test("acid needs a true pH, even with no typo guard", () => {
  const acid = { chemical: "muriaticAcid" };
  const visit = poolWith(
    { "Pool: Level": 9, "Pool: pH": 68 },
    ownChecklist(acid),
  );
  assert.deepEqual(adviceIn(visit).gaps, ["No dose for Level: pH looks wrong"]);
  const [problem] = templateProblems(ownChecklist({ ...acid, ph: "Level" }));
  assert.match(problem.reason, /"Level" in pH/);
});
