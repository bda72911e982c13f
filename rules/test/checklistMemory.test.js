import assert from "node:assert/strict";
import { test } from "node:test";
import { evaluateChecklist, latestMemory, reliedBasis } from "../index.js";
import {
  forEach,
  options,
  step,
  templateOf,
  when,
} from "./support/templates.js";
import { startVisit, titlesOf } from "./support/visit.js";

const VOLUME = step("reading", "Volume", {
  unit: "gal",
  ask: "once",
  plausibleMax: 99_000,
  allowCantDo: true,
});
const MONTHLY = { ask: "days", everyDays: 30 };
const NEXT_WEEK = { date: "2026-06-22" };

const visitTo = (...entries) =>
  startVisit({ template: templateOf(...entries) });
const asked = (visit) => titlesOf(visit.evaluate().asked);

const entry = (day, value, fields) => ({
  partId: null,
  key: VOLUME.id,
  type: "reading",
  unit: "gal",
  value,
  at: `2026-06-${day}T12:00:00.000Z`,
  date: `2026-06-${day}`,
  visitId: `visit ${day}`,
  ...fields,
});
const volumeGiven = (...memory) =>
  startVisit({ template: templateOf(VOLUME), basis: { memory } }).item(
    "Volume",
  );

test("a fact is asked once, and then feeds conditions and ranges", () => {
  const salty = when("Salt pool?", "is", true);
  const later = visitTo(
    step("check", "Salt pool?", { ask: "once" }),
    step("reading", "Salt", { when: salty }),
    step("reading", "Stabiliser", {
      max: 50,
      ranges: [{ when: salty, max: 80 }],
    }),
  )
    .answer({ "Salt pool?": true })
    .next(NEXT_WEEK);
  assert.deepEqual(asked(later), ["Salt", "Stabiliser"]);
  assert.deepEqual(later.item("Stabiliser").range, { min: null, max: 80 });
});

test("a periodic step is due on its day, and skipping it does not put that off", () => {
  const between = visitTo(
    step("reading", "Calcium", MONTHLY),
    step("photo", "Pad", MONTHLY),
  )
    .answerEverything()
    .next({ date: "2026-07-14" });
  assert.deepEqual(asked(between), []);
  assert.deepEqual(asked(between.next({ date: "2026-07-15" })), [
    "Calcium",
    "Pad",
  ]);
});

test("a periodic step stays due after a problem answer or a date far ahead", () => {
  const drained = step("check", "Drained?", {
    ...MONTHLY,
    problemAnswer: false,
  });
  assert.deepEqual(
    asked(visitTo(drained).answer({ "Drained?": false }).next(NEXT_WEEK)),
    ["Drained?"],
  );
  assert.deepEqual(
    asked(
      visitTo(drained)
        .answer({ "Drained?": true })
        .next({ date: "2025-06-15" }),
    ),
    ["Drained?"],
  );
});

test("a can't-do and an implausible value are not remembered", () => {
  for (const Volume of [{ cantDoReason: "Unknown" }, 150_000]) {
    const later = visitTo(VOLUME).answer({ Volume }).next(NEXT_WEEK);
    assert.deepEqual(later.input.basis.memory, []);
  }
});

test("answering a remembered fact corrects it, and a change is flagged", () => {
  const later = visitTo(VOLUME).answer({ Volume: 15_000 }).next(NEXT_WEEK);
  assert.deepEqual(later.answer({ Volume: 15_000 }).evaluate().flags, []);
  const [flag] = later.answer({ Volume: 18_000 }).evaluate().flags;
  assert.equal(flag.kind, "changedFact");
  assert.equal(flag.message, "Volume: Changed from 15,000 gal to 18,000 gal");
  assert.equal(later.next({ date: "2026-06-29" }).item("Volume").value, 18_000);
});

test("a part's facts are its own", () => {
  const later = visitTo(forEach("water", "Water", [VOLUME]))
    .addParts("water", "Pool", "Spa")
    .answer({ "Pool: Volume": 15_000 })
    .next(NEXT_WEEK);
  assert.deepEqual(asked(later), ["Spa: Volume"]);
});

test("a fact is asked again when its unit changes or its option is deleted", () => {
  const filter = (...labels) =>
    step("choice", "Filter", { ask: "once", options: options(...labels) });
  const first = visitTo(VOLUME, filter("Sand", "DE")).answer({
    Volume: 500,
    Filter: "DE",
  });
  const template = templateOf({ ...VOLUME, unit: "L" }, filter("Sand"));
  const later = first.next({ ...NEXT_WEEK, template });
  assert.deepEqual(asked(later), ["Volume", "Filter"]);
  assert.deepEqual(later.item("Volume").previous, []);
});

test("the latest value wins by visit time, and the office can forget a fact", () => {
  assert.equal(volumeGiven(entry(12, 900), entry(10, 500)).value, 900);
  assert.equal(
    volumeGiven(entry(10, 500), entry(10, 700, { visitId: null })).value,
    700,
  );
  assert.equal(volumeGiven(entry(10, 500), entry(12, null)).state, "asked");
});

test("memory keeps three of a reading and one of anything else, without copies", () => {
  const check = { type: "check", unit: null };
  const kept = latestMemory([
    ...[10, 13, 11, 13, 12].map((day) => entry(day, day)),
    entry(10, true, check),
    entry(11, false, check),
  ]);
  assert.deepEqual(
    kept.map(({ value }) => value),
    [13, 12, 11, false],
  );
});

test("the relied basis leaves out previous values, which history brings back", () => {
  const { input } = visitTo(VOLUME, step("reading", "pH"))
    .addParts("room", "Lobby")
    .answer({ Volume: 500, pH: 7.4 })
    .next(NEXT_WEEK);
  const basis = reliedBasis(evaluateChecklist(input));
  assert.deepEqual(basis, { parts: [], memory: [input.basis.memory[0]] });

  const review = startVisit({ ...input, basis, history: input.basis.memory });
  assert.deepEqual(
    review.item("pH").previous.map(({ value }) => value),
    [7.4],
  );
});
