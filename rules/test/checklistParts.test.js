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

const ofShed = ({ asked }) =>
  titlesOf(asked.filter(({ part }) => part?.name === "Shed"));
const messagesOf = ({ flags }) => flags.map(({ message }) => message);

test("a removed part keeps today's answers, is asked no more, and is flagged", () => {
  const visit = secondVisit().answer({ "Shed: Activity": "Heavy" });
  const evaluation = afterRemoving("Shed", visit);
  assert.deepEqual(ofShed(evaluation), ["Shed: Activity"]);
  assert.deepEqual(evaluation.outsideRecord.resultIds, []);
  assert.deepEqual(messagesOf(evaluation), [
    "Station: Removed Shed",
    "Shed · Activity: Heavy",
  ]);
});

test("a part removed before any answer leaves only its flag", () => {
  const evaluation = afterRemoving("Shed", secondVisit());
  assert.deepEqual(ofShed(evaluation), []);
  assert.deepEqual(messagesOf(evaluation), ["Station: Removed Shed"]);
});

test("a part added by mistake in this visit leaves nothing", () => {
  const visit = firstVisit().answer({ "Shed: Activity": "Heavy" });
  const evaluation = afterRemoving("Shed", visit);
  assert.deepEqual([ofShed(evaluation), messagesOf(evaluation)], [[], []]);
});
