import assert from "node:assert/strict";
import { test } from "node:test";
import {
  contentOfDraft,
  draftOf,
  draftProblems,
  inMetric,
  metricChanges,
  starters,
} from "../index.js";
import { starterContent, step, templateOf } from "./support/templates.js";
import { startVisit } from "./support/visit.js";

const metric = (content) => contentOfDraft(inMetric(draftOf(content)));

test("every starter turns metric, and saves beside the others in either units", () => {
  const contents = starters.map(({ content }) => content);
  const others = [...contents, ...contents.map(metric)];
  for (const content of contents) {
    const draft = inMetric(draftOf(content));
    assert.deepEqual(draftProblems(draft, others), [], content.name);
    assert.deepEqual(metricChanges(draft), [], content.name);
  }
});

test("a metric weekly visit asks the volume again, and doses the same water the same", () => {
  const weekly = starterContent("pool-weekly");
  const water = {
    "Pool: Free chlorine": 1,
    "Pool: pH": 7.5,
    "Pool: Alkalinity": 150,
    "Pool: Calcium": 100,
  };
  const before = startVisit({ template: weekly })
    .addParts("water", "Pool")
    .answer({ "Pool: Volume": 15_000, "Pool: Water temperature": 86, ...water })
    .answerEverything();
  const after = before.next({ date: "2026-06-22", template: metric(weekly) });
  assert.equal(after.item("Pool: Volume").state, "asked");

  after.answer({
    "Pool: Volume": 56_781,
    "Pool: Water temperature": 30,
    ...water,
  });
  const doses = (visit) =>
    visit
      .item("Pool: Chemicals added")
      .doses.suggestions.map(({ row }) => `${row.amount} ${row.unit}`);
  assert.deepEqual(doses(before), ["32 fl oz", "48 fl oz", "4.5 lb"]);
  assert.deepEqual(doses(after), ["949 mL", "1419 mL", "2 kg"]);
  const [usIndex, metricIndex] = [before, after].map(
    (visit) => visit.item("Pool: Saturation index").value,
  );
  assert.equal(metricIndex, usIndex);
  assert.equal(after.item("Pool: Water temperature").range.max, 40);
});

test("a condition's temperature moves with the scale, and a difference only shrinks", () => {
  const visit = startVisit({ template: metric(starterContent("hvac")) }).answer(
    {
      "System type": "Heat pump",
      "Outdoor temperature": 15,
    },
  );
  assert.equal(visit.item("Return air").state, "hidden");
  visit.answer({
    "Outdoor temperature": 16,
    "Return air": 24,
    "Supply air": 14,
  });
  const { value, range } = visit.item("Temperature split");
  assert.deepEqual([value, range], [10, { min: 7.8, max: 11.1 }]);
});

const metricReading = (label, fields) =>
  metric(templateOf(step("reading", label, fields))).steps[0];

test("a difference that is read off a gauge only shrinks too", () => {
  const rangeOf = (label) => {
    const { min, max } = metricReading(label, { unit: "°F", min: 9, max: 18 });
    return [min, max];
  };
  for (const label of ["Superheat", "Sub-cooling", "Temp rise", "Delta T"]) {
    assert.deepEqual(rangeOf(label), [5, 10], label);
  }
  for (const label of ["Freezer", "Sunrise temperature", "Mini-split outlet"]) {
    assert.deepEqual(rangeOf(label), [-12.8, -7.8], label);
  }
});

test("a quick pick stays on its side of a range's end", () => {
  const cases = [
    [{ unit: "in", min: 4, picks: [3, 4] }, [7.6, 10.2]],
    [{ unit: "°F", max: 41, min: 38, picks: [36, 38, 41] }, [2, 3.3, 5]],
    [{ unit: "psi", max: 20, picks: [20, 21, 25] }, [138, 140, 170]],
    [{ unit: "psi", max: 30, picks: [29.9] }, [206]],
  ];
  for (const [fields, picks] of cases) {
    assert.deepEqual(metricReading("Level", fields).picks, picks);
  }
});
