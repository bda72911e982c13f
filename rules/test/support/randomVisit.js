import { derivedId } from "../../ids.js";
import { TODAY } from "./visit.js";

const drawNumber = (dice, step) =>
  dice.pick([...step.picks, 0, 1, 3, 6, 7.5, 75, 15_000]);

const drawChoices = (dice, step) => [
  ...new Set(dice.several(2, () => dice.pick(step.options).id)),
];

const DRAW_ANSWER = {
  check: (dice) => ({ boolValue: dice.oneIn(2) }),
  reading: (dice, step) => ({ numberValue: drawNumber(dice, step) }),
  choice: (dice, step) => ({ choices: drawChoices(dice, step) }),
  note: (dice) => ({ text: dice.pick(["Fine", "Not fine", ""]) }),
  signature: (dice) => ({ signerName: dice.pick(["Sam", ""]) }),
  photo: () => ({}),
  materials: (dice) => ({
    boolValue: dice.pick([null, false]),
    materials: dice.several(1, () => ({
      productId: null,
      name: "Sand",
      amount: 2,
      unit: "lb",
      strength: null,
      registration: dice.pick([null, "1-23"]),
      rate: "1 lb per 1,000 sq ft",
      dose: null,
    })),
  }),
};

function drawEntry(dice, step, partId) {
  const date = dice.pick(["2026-06-14", "2026-06-09", "2026-05-01"]);
  const answer = DRAW_ANSWER[step.type](dice, step);
  const ownValue = step.type === "materials" ? null : Object.values(answer)[0];
  return {
    partId,
    key: step.key,
    type: step.type,
    unit: step.type === "reading" ? step.unit : null,
    value: step.type === "signature" ? true : (ownValue ?? true),
    at: `${date}T12:00:00.000Z`,
    date,
    visitId: derivedId("visit", date),
  };
}

/** Answers fall on any slot, shown or not, and on one part that is not in the basis. */
export function drawVisit(dice, template) {
  const kindOf = (step) =>
    template.sections.find(({ id }) => id === step.sectionId)?.repeat?.kind;
  const parts = [...new Set(template.steps.map(kindOf))]
    .filter(Boolean)
    .flatMap((kind) =>
      dice.several(2, (index) => ({
        id: derivedId("part", kind, index),
        kind,
        name: `${kind} ${index + 1}`,
        removed: dice.oneIn(4),
      })),
    );
  const [results, photos, memory] = [[], [], []];
  const stamp = (rows, name) => ({
    id: derivedId(name, rows.length),
    [name]: `${TODAY}T09:0${dice.upTo(9)}:00.000Z`,
  });

  for (const step of template.steps) {
    const kind = kindOf(step);
    const ownParts = parts.filter((part) => part.kind === kind);
    const partIds = kind
      ? [...ownParts.map(({ id }) => id), derivedId("retired part")]
      : [null];
    for (const partId of partIds) {
      const slot = { stepId: step.id, partId };
      dice.several(2, () =>
        results.push({
          ...slot,
          ...stamp(results, "recordedAt"),
          ...(dice.oneIn(6)
            ? { cantDoReason: "No access" }
            : DRAW_ANSWER[step.type](dice, step)),
        }),
      );
      if (step.type === "photo" || step.type === "signature") {
        dice.several(2, () =>
          photos.push({ ...slot, ...stamp(photos, "takenAt") }),
        );
      }
      dice.several(2, () => memory.push(drawEntry(dice, step, partId)));
    }
  }
  return { template, results, photos, basis: { parts, memory }, date: TODAY };
}
