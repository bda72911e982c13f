import assert from "node:assert/strict";
import { test } from "node:test";
import { materialRowSchema, templateProblems } from "../index.js";
import { idOf, starterContent, step, templateOf } from "./support/templates.js";
import { startVisit } from "./support/visit.js";

function doseFor({
  chemical,
  unit,
  strength,
  from,
  to,
  volume = 10_000,
  volumeUnit = "gal",
}) {
  const template = templateOf(
    step("reading", "Volume", { unit: volumeUnit, plausibleMax: 1e6 }),
    step("reading", "pH"),
    step("reading", "Level", { unit: "ppm", min: to, max: to }),
    step("materials", "Added", {
      products: [{ id: "product", name: "Product", unit, strength }],
      doses: [
        {
          id: "dose",
          chemical,
          productId: "product",
          target: to,
          readingStepId: idOf("Level"),
          volumeStepId: idOf("Volume"),
          phStepId: idOf("pH"),
        },
      ],
    }),
  );
  assert.deepEqual(templateProblems(template), []);
  const visit = startVisit({ template }).answer({
    Volume: volume,
    pH: 7.5,
    Level: from,
  });
  return visit.item("Added").doses.suggestions[0];
}

const CHLORINE = { chemical: "liquidChlorine", unit: "fl oz", strength: 12 };
const CALCIUM = { chemical: "calciumChloride", unit: "lb", strength: 77 };
const ACID = { chemical: "muriaticAcid", unit: "fl oz", strength: 31.4 };

test("doses for 10,000 gallons match the published table, as finely as they are rounded", () => {
  const published = [
    [{ ...CHLORINE, from: 2, to: 3 }, 10.7],
    [
      {
        chemical: "calciumHypochlorite",
        unit: "oz",
        strength: 67,
        from: 2,
        to: 3,
      },
      2,
    ],
    [{ chemical: "sodiumBicarbonate", unit: "lb", from: 90, to: 100 }, 1.4],
    [{ ...CALCIUM, from: 190, to: 200 }, 1.25],
    [{ chemical: "cyanuricAcid", unit: "oz", from: 30, to: 40 }, 13],
    [{ chemical: "salt", unit: "lb", from: 3100, to: 3200 }, 8.3],
    [{ ...ACID, from: 110, to: 100 }, 26],
  ];
  for (const [dose, amount] of published) {
    assert.equal(
      doseFor(dose).row.amount,
      Number(amount.toPrecision(2)),
      dose.chemical,
    );
  }
});

test("a dose scales with strength, and works in litres", () => {
  assert.equal(
    doseFor({ ...CHLORINE, strength: 6, from: 1, to: 3 }).row.amount,
    43,
  );
  const metric = { volume: 50_000, volumeUnit: "litres" };
  assert.equal(
    doseFor({ ...CHLORINE, ...metric, unit: "mL", from: 1, to: 3 }).row.amount,
    836,
  );
  assert.equal(
    doseFor({ chemical: "salt", ...metric, unit: "kg", from: 2700, to: 3200 })
      .row.amount,
    25,
  );
});

test("one dose of acid or calcium stops at a limit that scales with volume", () => {
  const acid = doseFor({ ...ACID, from: 150, to: 100, volume: 5000 });
  assert.equal(acid.row.amount, 16);
  assert.match(acid.working, /takes 65 fl oz/);
  assert.match(acid.caution, /at most 16 fl oz at once. Retest after 12 hours/);
  assert.equal(
    doseFor({ ...CALCIUM, from: 100, to: 250, volume: 12_900 }).row.amount,
    3.8,
  );
  assert.equal(doseFor({ ...ACID, from: 110, to: 100 }).caution, null);
});

const poolWith = (answers) =>
  startVisit({ template: starterContent("pool-weekly") })
    .addParts("water", "Pool")
    .answer({ "Pool: Volume": 15_000 })
    .answerEverything()
    .answer(answers);
const adviceIn = (visit, part = "Pool") =>
  visit.item(`${part}: Chemicals added`).doses;
const productsIn = (visit) =>
  adviceIn(visit).suggestions.map(({ row }) => row.name);
const LOW_CHLORINE = { "Pool: Free chlorine": 1 };
const HIGH_ALKALINITY = { "Pool: Alkalinity": 150 };

test("chlorine of 1 in 15,000 gallons suggests 32 fl oz, and records nothing", () => {
  const visit = poolWith(LOW_CHLORINE);
  const [{ row, working, taken }, ...others] = adviceIn(visit).suggestions;
  assert.deepEqual(
    [row.amount, row.unit, row.name, row.strength],
    [32, "fl oz", "Liquid chlorine", 12],
  );
  assert.equal(
    working,
    "Free chlorine from 1 ppm to 3 ppm in 15,000 gal takes 32 fl oz at 12%.",
  );
  assert.deepEqual(materialRowSchema.parse(row), row);
  assert.deepEqual(
    [taken, others, visit.item("Pool: Chemicals added").value],
    [false, [], []],
  );
});

test("a spa is dosed for its own volume, and not at all without one", () => {
  const visit = poolWith(LOW_CHLORINE).addParts("water", "Spa").answer({
    "Spa: Pool or spa?": "Spa",
    "Spa: Sanitiser": "Chlorine",
    "Spa: Free chlorine": 1,
  });
  assert.deepEqual(adviceIn(visit, "Spa").suggestions, []);
  assert.equal(
    adviceIn(visit, "Spa").gaps[0],
    "No dose for Free chlorine: Volume is missing",
  );
  visit.answer({ "Spa: Volume": 400 });
  assert.equal(adviceIn(visit, "Spa").suggestions[0].row.amount, 0.86);
});

test("when in doubt, nothing is suggested", () => {
  const doubts = [
    [{ "Pool: Free chlorine": 2 }, []],
    [{ "Pool: Free chlorine": 10, "Pool: pH": 8.2, "Pool: Calcium": 500 }, []],
    [{ ...LOW_CHLORINE, "Pool: Sanitiser": "Bromine" }, []],
    [
      { ...LOW_CHLORINE, "Pool: Volume": 150_000 },
      ["No dose for Free chlorine: Volume looks wrong"],
    ],
    [{ "Pool: Alkalinity": 1000 }, ["No dose: Alkalinity looks wrong"]],
    [
      { ...HIGH_ALKALINITY, "Pool: pH": 7.1 },
      ["No dose for Alkalinity: pH is below 7.2"],
    ],
    [
      { ...HIGH_ALKALINITY, "Pool: pH": 75 },
      ["No dose for Alkalinity: pH looks wrong"],
    ],
    [
      { ...HIGH_ALKALINITY, "Pool: pH": { cantDoReason: "No reagent" } },
      ["No dose for Alkalinity: pH is missing"],
    ],
  ];
  for (const [answers, gaps] of doubts) {
    const advice = adviceIn(poolWith(answers));
    assert.deepEqual([advice.suggestions, advice.gaps], [[], gaps]);
  }
});

test("an earlier visit's reading is never dosed, though its volume serves", () => {
  const first = poolWith({ "Pool: Calcium": 100 });
  assert.deepEqual(productsIn(first), ["Calcium chloride"]);
  const later = first.next({ date: "2026-06-22" }).answer(LOW_CHLORINE);
  assert.deepEqual(productsIn(later), ["Liquid chlorine"]);
});

test("acid with chlorine brings the never-mix warning", () => {
  assert.equal(adviceIn(poolWith(HIGH_ALKALINITY)).warning, null);
  const visit = poolWith({ ...LOW_CHLORINE, ...HIGH_ALKALINITY });
  assert.deepEqual(productsIn(visit), ["Liquid chlorine", "Muriatic acid"]);
  assert.match(adviceIn(visit).warning, /Never mix acid and chlorine/);
});

test("a taken dose is flagged when an input changes, until its amount is confirmed", () => {
  const visit = poolWith(LOW_CHLORINE);
  const [{ row }] = adviceIn(visit).suggestions;
  const record = (taken) =>
    visit.answer({ "Pool: Chemicals added": { materials: [taken] } });
  const isFlagged = () =>
    visit.evaluate().flags.some(({ kind }) => kind === "doseChanged");

  assert.ok(adviceIn(record(row)).suggestions[0].taken);
  assert.ok(!isFlagged());
  assert.deepEqual(
    adviceIn(visit.answer({ "Pool: Volume": 12_000 })).rowsToCheck,
    [0],
  );
  assert.ok(isFlagged());
  record({ ...row, dose: null });
  assert.ok(!isFlagged());
});
