import assert from "node:assert/strict";
import { test } from "node:test";
import {
  TRADES,
  describeAnswer,
  numberedPartNames,
  starters,
  templateProblems,
} from "../index.js";
import { starterContent } from "./support/templates.js";
import { startVisit, titlesOf } from "./support/visit.js";

const visitWith = (slug) => startVisit({ template: starterContent(slug) });
const missing = (visit) => titlesOf(visit.evaluate().missing);
const flagged = (visit) => visit.evaluate().flags.map(({ message }) => message);

test("there are fourteen starters, and some for each of six trades", () => {
  assert.equal(new Set(starters.map(({ id }) => id)).size, 14);
  assert.deepEqual([...new Set(starters.map(({ trade }) => trade))], TRADES);
  assert.deepEqual(TRADES, [
    "pool",
    "landscaping",
    "pest",
    "hvac",
    "cleaning",
    "snow",
  ]);
});

for (const { content } of starters) {
  test(`${content.name} saves beside the others and can be completed`, () => {
    const others = starters
      .map((each) => each.content)
      .filter((each) => each !== content);
    assert.deepEqual(templateProblems(content, others), []);
    assert.ok(
      startVisit({ template: content }).answerEverything().evaluate().complete,
    );
  });
}

test("the weekly visit offers the usual values as picks, and the regulated log none", () => {
  const usual = {
    "Free chlorine": 3,
    pH: 7.5,
    Alkalinity: 100,
    Calcium: 300,
    Stabiliser: 40,
    "Water temperature": 82,
    "Filter pressure": 14,
  };
  const { steps } = starterContent("pool-weekly");
  for (const [label, value] of Object.entries(usual)) {
    assert.ok(
      steps.find((step) => step.label === label).picks.includes(value),
      label,
    );
  }
  assert.deepEqual(
    starterContent("pool-log").steps.flatMap(({ picks }) => picks),
    [],
  );
});

test("the answer to Pool or spa? sets the ranges, whatever the part's name", () => {
  const visit = visitWith("pool-weekly").addParts("water", "spa");
  visit.answer({ "spa: Pool or spa?": "Spa" });
  assert.deepEqual(visit.item("spa: Calcium").range, { min: 150, max: 250 });

  visit.answer({ "spa: Pool or spa?": "Pool" });
  assert.deepEqual(visit.item("spa: Calcium").range, { min: 200, max: 400 });
});

test("a salt pool with a spa is asked its facts and monthly tests on the first visit only", () => {
  const first = visitWith("pool-weekly").addParts("water", "Pool", "Spa");
  for (const part of ["Pool", "Spa"]) {
    first.answer({
      [`${part}: Pool or spa?`]: part,
      [`${part}: Sanitiser`]: "Salt",
    });
  }
  first.answer({ "Pool: pH": 7.4, "Spa: pH": 7.6 }).answerEverything();
  assert.deepEqual(first.item("Pool: Stabiliser").range, { min: 60, max: 80 });
  assert.deepEqual(first.item("Spa: Calcium").range, { min: 150, max: 250 });

  const second = first.next({ date: "2026-06-22" }).answerEverything();
  const perPart = [
    "Pool or spa?",
    "Volume",
    "Sanitiser",
    "Calcium",
    "Stabiliser",
    "Salt",
  ];
  assert.deepEqual(
    titlesOf(
      second.evaluate().items.filter(({ state }) => state === "remembered"),
    ),
    [
      "Pool or spa",
      ...["Pool", "Spa"].flatMap((part) =>
        perPart.map((label) => `${part}: ${label}`),
      ),
      "Filter type",
      "Clean-filter pressure",
    ],
  );
  assert.equal(second.item("Spa: pH").previous[0].value, 7.6);
  assert.match(
    second.item("Pool: Saturation index").computed.working,
    /solids 12.2/,
  );

  const spaOnly = first.next({
    date: "2026-06-22",
    template: starterContent("pool-spa"),
  });
  assert.equal(spaOnly.item("Pool: pH").state, "hidden");
  assert.equal(spaOnly.item("Spa: pH").previous[0].value, 7.6);
});

function spaServiceAfter(part) {
  return visitWith("pool-weekly")
    .addParts("water", part)
    .answer({ [`${part}: Pool or spa?`]: part })
    .answerEverything()
    .next({ date: "2026-06-22", template: starterContent("pool-spa") });
}

test("spa service asks for the spa where only a pool is on file", () => {
  assert.equal(spaServiceAfter("Spa").item("Pool or spa").state, "remembered");
  const visit = spaServiceAfter("Pool");
  assert.equal(visit.item("Pool or spa").state, "asked");
  visit.addParts("water", "Tub").answer({ "Tub: Pool or spa?": "Spa" });
  assert.equal(visit.item("Pool or spa").state, "asked");
  assert.equal(visit.item("Tub: pH").state, "asked");
});

test("a spa service that finds no spa to test is flagged", () => {
  const visit = spaServiceAfter("Pool");
  const nothingFor = (names) => [
    `Pool or spa: Nothing in this checklist applies to ${names}`,
  ];
  assert.deepEqual(flagged(visit), nothingFor("Pool"));
  assert.deepEqual(flagged(visit.addParts("water", "Tub")), []);
  visit.answer({ "Tub: Pool or spa?": "Pool" });
  assert.deepEqual(flagged(visit), nothingFor("Pool, Tub"));
  assert.deepEqual(flagged(visit.answer({ "Tub: Pool or spa?": "Spa" })), []);
});

test("a refilled spa is not judged by its old water's calcium", () => {
  const visit = spaServiceAfter("Spa").answer({
    "Spa: Drained and refilled?": true,
  });
  assert.ok(missing(visit).includes("Spa: Calcium"));
});

test("a filter clean sets the baseline that the weekly visit compares with", () => {
  const weekly = visitWith("pool-filter")
    .answer({ "Filter type": "Cartridge", "Pressure after": 11 })
    .next({ date: "2026-06-22", template: starterContent("pool-weekly") })
    .answer({ "Filter pressure": 20 });
  assert.equal(
    weekly.evaluate().flags[0].message,
    "Pressure rise: 9 psi (should be at most 7 psi)",
  );
  assert.equal(weekly.item("Backwashed?").state, "hidden");
});

test("a commercial pH past a closure limit opens the action and a retest", () => {
  const visit = visitWith("pool-log")
    .addParts("water", "Pool")
    .answerEverything();
  assert.deepEqual(missing(visit.answer({ "Pool: pH": 8 })), []);
  for (const ph of [8.1, 6.4]) {
    assert.deepEqual(missing(visit.answer({ "Pool: pH": ph })), [
      "Pool: Closed to bathers?",
      "Pool: Action taken",
      "Pool: pH retest",
      "Pool: Reopened?",
    ]);
  }
  assert.notEqual(
    visit.item("Pool: pH retest").step.key,
    visit.item("Pool: pH").step.key,
  );
});

test("an irrigation check runs through eight zones", () => {
  const visit = visitWith("irrigation");
  visit.addParts("zone", ...numberedPartNames(visit.item("Zone"), 8));
  visit.answer({ "Zone 8: Heads": "Broken" }).answerEverything();
  const { asked, flags } = visit.evaluate();
  assert.equal(asked.filter(({ step }) => step.label === "Heads").length, 8);
  assert.deepEqual(
    flags.map(({ message }) => message),
    ["Zone 8 · Heads: Broken"],
  );
});

test("an application record takes two products, and is kept two years", () => {
  const materials = ["Weedout", "Grubstop"].map((name, index) => ({
    name,
    amount: 4,
    unit: "fl oz",
    registration: `100-${index}`,
    rate: "1 fl oz/gal",
  }));
  const visit = visitWith("application")
    .answer({ "Products applied": { materials } })
    .answerEverything();
  assert.match(
    describeAnswer(visit.item("Products applied")),
    /Weedout \(reg. 100-0.*Grubstop \(reg. 100-1/,
  );
  assert.ok(visit.item("Licence number").step.identifiesWorker);
  assert.equal(visit.input.template.keepYears, 2);
});

test("the grass sets the mowing height, and the weather what is tested or spread", () => {
  const mowing = visitWith("mowing").answer({ "Grass type": "St. Augustine" });
  assert.deepEqual(mowing.item("Mowing height").range, { min: 3.5, max: 4 });

  const hvac = visitWith("hvac").answer({ "System type": "Heat pump" });
  const splitAt = (degrees) =>
    hvac.answer({ "Outdoor temperature": degrees }).item("Temperature split")
      .state;
  assert.deepEqual([splitAt(59), splitAt(60)], ["hidden", "asked"]);

  const snow = visitWith("snow").answer({ "Pavement temperature": 14 });
  assert.ok(missing(snow).includes("Spreading dry salt?"));
});

test("a gas leak stops the furnace test, and a cold day tests a heat pump's heating", () => {
  const furnace = visitWith("hvac").answer({
    "System type": "Gas furnace",
    "Any gas leak?": true,
  });
  assert.ok(missing(furnace).includes("Gas shut off?"));
  assert.equal(furnace.item("Burner flame steady and blue?").state, "hidden");

  const pump = visitWith("hvac").answer({ "System type": "Heat pump" });
  const heatingAt = (degrees) =>
    pump.answer({ "Outdoor temperature": degrees }).item("Heat pump heats?")
      .state;
  assert.deepEqual([heatingAt(59), heatingAt(60)], ["asked", "hidden"]);
});

for (const [slug, answers, message] of [
  [
    "snow",
    { "Notes for the office": "Needs another pass" },
    "Notes for the office: Needs another pass",
  ],
  [
    "pest",
    {
      "Customer's concerns": "Ants",
      "Applying any product?": true,
      "Products applied": false,
    },
    "Products applied: None used",
  ],
  [
    "pool-filter",
    { "Pressure before": 20, "Pressure after": 25 },
    "Pressure change: 5 psi (should be at most 0 psi)",
  ],
]) {
  test(`the office hears of "${message}"`, () => {
    assert.deepEqual(flagged(visitWith(slug).answer(answers)), [message]);
  });
}
