import assert from "node:assert/strict";
import { test } from "node:test";
import { carbonateAlkalinity } from "../checklist/saturationIndex.js";
import { describeAnswer, saturationIndex } from "../index.js";
import { idOf, step, templateOf } from "./support/templates.js";
import { startVisit } from "./support/visit.js";

const WATER = { ph: 7.5, temperatureF: 85, calcium: 200, alkalinity: 100 };

const assertNear = (actual, expected, within) =>
  assert.ok(
    Math.abs(actual - expected) <= within,
    `${actual} is not ${expected}`,
  );

const computed = (formula, labels) => {
  const inputs = Object.entries(labels).map(([name, label]) => [
    name,
    idOf(label),
  ]);
  return step("reading", "Result", {
    calculation: { formula, inputs: Object.fromEntries(inputs) },
  });
};

test("the saturation index matches published values", () => {
  assertNear(
    saturationIndex({ ph: 7, temperatureF: 84, calcium: 300, alkalinity: 25 }),
    -0.9,
    0.1,
  );
  assertNear(saturationIndex(WATER), 0, 0.1);
});

test("the stabiliser correction matches the published table", () => {
  const shares = {
    7: 0.23,
    7.2: 0.27,
    7.4: 0.31,
    7.6: 0.33,
    7.8: 0.35,
    8: 0.36,
  };
  for (const [ph, share] of Object.entries(shares)) {
    const water = { ph: Number(ph), alkalinity: 120, cyanuricAcid: 100 };
    assertNear(carbonateAlkalinity(water), 120 - 100 * share, 0.6);
  }
});

test("temperature is interpolated, and solids above 1,000 ppm cost a tenth", () => {
  const change = (fields) =>
    saturationIndex({ ...WATER, temperatureF: 32, ...fields }) -
    saturationIndex({ ...WATER, temperatureF: 32 });
  for (const [temperatureF, term] of [
    [20, 0],
    [60, 0.4],
    [80, 0.65],
    [128, 1],
    [140, 1],
  ]) {
    assertNear(change({ temperatureF }), term, 1e-9);
  }
  assertNear(change({ dissolvedSolids: 1000 }), 0, 1e-9);
  assertNear(change({ dissolvedSolids: 3200 }), -0.1, 1e-9);
});

test("there is no index without calcium, carbonate or an input", () => {
  const faults = [
    { calcium: 0 },
    { alkalinity: 30, cyanuricAcid: 100 },
    { ph: null },
    { temperatureF: NaN },
  ];
  for (const fault of faults)
    assert.equal(saturationIndex({ ...WATER, ...fault }), null);
});

test("a step computes the index from °C, or names what it lacks", () => {
  const visit = startVisit({
    template: templateOf(
      step("reading", "pH", { plausibleMax: 9 }),
      step("reading", "Water", { unit: "°C" }),
      step("reading", "Calcium", { unit: "mg/L" }),
      step("reading", "Alkalinity", { unit: "ppm" }),
      computed("saturationIndex", {
        ph: "pH",
        temperature: "Water",
        calcium: "Calcium",
        alkalinity: "Alkalinity",
      }),
    ),
  });
  const resultAfter = (answers) =>
    describeAnswer(visit.answer(answers).item("Result"));
  assert.equal(
    resultAfter({ pH: 7.5, Water: 30, Alkalinity: 100 }),
    "Calcium is missing",
  );
  assert.equal(resultAfter({ Calcium: 200 }), "0.02");
  assert.equal(
    visit.item("Result").computed.working,
    "pH 7.5 + temperature 0.72 + calcium 1.9 + alkalinity 2 − solids 12.1",
  );
  assert.equal(resultAfter({ pH: 75 }), "pH looks wrong");
  assert.ok(visit.evaluate().complete);
});

test("a difference is exact at the end of its range, and ignores a stored result", () => {
  const visit = startVisit({
    template: templateOf(step("reading", "Total"), step("reading", "Free"), {
      ...computed("difference", { from: "Total", subtract: "Free" }),
      max: 0.2,
    }),
  }).answer({ Total: 3.2, Free: 3, Result: 9 });
  const { value, outOfRange, computed: shown } = visit.item("Result");
  assert.deepEqual(
    [value, outOfRange, shown.working],
    [0.2, false, "Total 3.2 − Free 3"],
  );
});
