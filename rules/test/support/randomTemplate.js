import {
  CONDITION_OPS,
  STEP_TYPES,
  templateContentSchema,
} from "../../checklist/index.js";
import { derivedId } from "../../ids.js";

const OPTIONS = [
  { id: "a", label: "A" },
  { id: "b", label: "B" },
  { id: "c", label: "C", problem: true },
];

function drawCondition(dice, reachable) {
  const testable = reachable.filter(({ type }) =>
    CONDITION_OPS.is.types.includes(type),
  );
  if (testable.length === 0) return null;
  const drawTest = () => {
    const { id, type } = dice.pick(testable);
    const ops = Object.keys(CONDITION_OPS).filter((op) =>
      CONDITION_OPS[op].types.includes(type),
    );
    const values = {
      check: [true, false],
      choice: ["a", "c"],
      reading: [3, 6],
    };
    return { stepId: id, op: dice.pick(ops), value: dice.pick(values[type]) };
  };
  return {
    match: dice.pick(["any", "all"]),
    tests: [drawTest(), ...dice.several(1, drawTest)],
  };
}

function drawReading(dice, reachable) {
  const when = dice.oneIn(3) ? drawCondition(dice, reachable) : null;
  const inputs = reachable.filter(({ type }) => type === "reading");
  const drawInput = () => dice.pick(inputs).id;
  return {
    unit: "ppm",
    min: 2,
    max: 6,
    ranges: when ? [{ when, min: 5, max: 8 }] : [],
    plausibleMax: dice.pick([null, 9]),
    ...(inputs.length > 0 &&
      dice.oneIn(3) && {
        ask: "visit",
        calculation: {
          formula: "difference",
          inputs: { from: drawInput(), subtract: drawInput() },
        },
      }),
  };
}

function drawStep(dice, number, reachable) {
  const type = dice.pick([...STEP_TYPES, "reading", "check"]);
  const canBeOnce = !["photo", "signature", "materials"].includes(type);
  return {
    id: derivedId("step", number),
    type,
    label: `Step ${number}`,
    required: !dice.oneIn(4),
    allowCantDo: dice.oneIn(3),
    ask: dice.pick(["visit", "days", canBeOnce ? "once" : "visit"]),
    everyDays: 7,
    when: dice.oneIn(2) ? drawCondition(dice, reachable) : null,
    problemAnswer: dice.pick([null, true, false]),
    minPhotos: dice.pick([null, 0, 2, 10]),
    options: OPTIONS,
    multiple: dice.oneIn(2),
    regulated: dice.oneIn(2),
    tellsOffice: dice.oneIn(2),
    ...(type === "reading" && drawReading(dice, reachable)),
  };
}

export function drawTemplate(dice) {
  const steps = [];
  const sections = [];
  for (let runs = 1 + dice.upTo(4); runs > 0; runs -= 1) {
    const kind = dice.pick([null, null, "zone", "zone", "room"]);
    const reachable = () =>
      steps.filter((step) => step.kind === null || step.kind === kind);
    const sectionId = kind || dice.oneIn(2) ? derivedId("section", runs) : null;
    if (sectionId) {
      sections.push({
        id: sectionId,
        title: `Section ${runs}`,
        repeat: kind && { kind, noun: kind },
        when: dice.oneIn(3) ? drawCondition(dice, reachable()) : null,
      });
    }
    for (let count = 1 + dice.upTo(3); count > 0; count -= 1) {
      const step = drawStep(dice, steps.length + 1, reachable());
      steps.push({ ...step, sectionId, kind });
    }
  }
  return templateContentSchema.parse({ name: "Random", steps, sections });
}
