// An ordinary pool stop, by which taps and waits are measured.
import { checklistOn } from "./checklist.js";
import { starterContent } from "./workday.js";

const READINGS = {
  "Free chlorine": 3,
  pH: 7.5,
  Alkalinity: 100,
  Calcium: 300,
  Stabiliser: 40,
  "Water temperature": 82,
  "Filter pressure": 14,
};

const required = (type, label) => ({ type, label, required: true });

function shippedReading(label) {
  const { unit, min, max, picks, help } = starterContent(
    "Weekly pool visit",
  ).steps.find((step) => step.label === label);
  return { ...required("reading", label), unit, min, max, picks, help };
}

export const REFERENCE_STOP = {
  name: "Reference stop",
  steps: [
    ...Object.keys(READINGS).map(shippedReading),
    ...Array.from({ length: 10 }, (_, n) => required("check", `Task ${n + 1}`)),
    required("photo", "Before"),
    required("photo", "After"),
    { type: "note", label: "Notes" },
  ],
};

/** Answers one of its steps as normal, and so moves on. */
export function answerNormally(list, { type, label }) {
  if (type === "photo") return list.photograph(label);
  if (type === "note") return list.pass(label);
  return list.tap(label, READINGS[label] ?? "Yes");
}

/** From Next job back to Next job. `inspect(step)` runs on each step's screen. */
export async function tapsForReferenceStop(phone, inspect) {
  const list = checklistOn(phone);
  const before = await phone.use();
  await list.start();
  for (const step of REFERENCE_STOP.steps) {
    await list.at(step.label);
    await inspect?.(step);
    await answerNormally(list, step);
  }
  await list.complete();
  return (await phone.use()).taps - before.taps;
}
