import assert from "node:assert/strict";
import { test } from "node:test";
import {
  formatNumber,
  formatRange,
  likelyMeant,
  parseReading,
} from "../index.js";

test("a reading is understood as people type it", () => {
  const typed = [
    ["7,4", 7.4],
    [" 7.40 ", 7.4],
    ["7.", 7],
    [",5", 0.5],
    ["0,125", 0.125],
    ["1.000", 1],
    ["- 3", -3],
    ["−0,3", -0.3],
    ["-0", 0],
    ["15\u00a0000", 15_000],
    ["1,234.5", 1234.5],
    ["1.234,5", 1234.5],
    ["1,000,000", 1_000_000],
    ["  ", null],
  ];
  for (const [text, value] of typed)
    assert.deepEqual(parseReading(text), { value }, text);
});

test("text that is ambiguous or no number gives an error", () => {
  assert.deepEqual(parseReading("15,000"), {
    error: "Write 15000, or 15.000 if the comma is a decimal point",
  });
  for (const text of [
    "-",
    ".",
    "7 5",
    "7.4.1",
    "1,000,5",
    "1e3",
    "0x10",
    "7-",
    "--7",
    "9".repeat(400),
  ]) {
    assert.deepEqual(Object.keys(parseReading(text)), ["error"], text);
  }
});

test("numbers and ranges are written for reading", () => {
  assert.deepEqual([0.1 + 0.2, -1234.5678, 15_000, -1e-9].map(formatNumber), [
    "0.3",
    "-1,234.5678",
    "15,000",
    "0",
  ]);
  assert.equal(formatRange({ min: 2, max: 4 }, "ppm"), "2–4 ppm");
  assert.equal(formatRange({ min: -0.3, max: 0.3 }), "-0.3 to 0.3");
  assert.equal(formatRange({ min: 0 }), "at least 0");
  assert.equal(formatRange({ max: 104 }, "°F"), "at most 104 °F");
  assert.equal(formatRange(null), "");
});

test("a slipped decimal point is suggested, in range where it can be", () => {
  const ph = { plausibleMin: 6, plausibleMax: 9 };
  const chlorine = { min: 2, max: 4, plausibleMin: 0, plausibleMax: 30 };
  assert.deepEqual(
    [75, 0.75, 740, 7.5, 12].map((value) => likelyMeant(ph, value)),
    [7.5, 7.5, 7.4, null, null],
  );
  assert.equal(likelyMeant(chlorine, 250), 2.5);
});
