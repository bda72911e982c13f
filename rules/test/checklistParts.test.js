import assert from "node:assert/strict";
import { test } from "node:test";
import { withPartRemoved } from "../index.js";
import { starterContent } from "./support/templates.js";
import { startVisit, titlesOf } from "./support/visit.js";

const firstVisit = () =>
  startVisit({ template: starterContent("pest") })
    .answer({ "Any stations or traps here?": true })
    .addParts("station", "Porch", "Shed");

const secondVisit = () => firstVisit().next({ date: "2026-07-15" });

function afterRemoving(name, { input }) {
  const { id } = input.basis.parts.find((part) => part.name === name);
  const parts = withPartRemoved(input.basis.parts, id);
  return startVisit({ ...input, basis: { ...input.basis, parts } }).evaluate();
}

const ofShed = (items) =>
  titlesOf(items.filter(({ part }) => part?.name === "Shed"));
const messagesOf = ({ flags }) => flags.map(({ message }) => message);

test("a removed part keeps today's answers, is asked no more, and is flagged", () => {
  const visit = secondVisit().answer({ "Shed: Activity": "Heavy" });
  const evaluation = afterRemoving("Shed", visit);
  assert.deepEqual(ofShed(evaluation.asked), ["Shed: Activity"]);
  assert.deepEqual(evaluation.outsideRecord.resultIds, []);
  assert.deepEqual(messagesOf(evaluation), [
    "Station: Removed Shed",
    "Shed · Activity: Heavy",
  ]);
});

test("a part removed before any answer leaves only its flag", () => {
  const evaluation = afterRemoving("Shed", secondVisit());
  assert.deepEqual(ofShed(evaluation.asked), []);
  assert.deepEqual(messagesOf(evaluation), ["Station: Removed Shed"]);
});

test("a removed part's half answer does not hold up the visit", () => {
  const { input } = secondVisit();
  const steps = input.template.steps.map((step) =>
    step.label === "Activity" ? { ...step, type: "photo", minPhotos: 2 } : step,
  );
  const visit = startVisit({
    ...input,
    template: { ...input.template, steps },
  });
  visit.answer({ "Shed: Activity": { photoCount: 1 } });
  const { asked, missing } = afterRemoving("Shed", visit);
  assert.deepEqual([asked, missing].map(ofShed), [["Shed: Activity"], []]);
});

test("a part added by mistake in this visit leaves nothing", () => {
  const visit = firstVisit().answer({ "Shed: Activity": "Heavy" });
  const evaluation = afterRemoving("Shed", visit);
  assert.deepEqual(
    [ofShed(evaluation.asked), messagesOf(evaluation)],
    [[], []],
  );
});
