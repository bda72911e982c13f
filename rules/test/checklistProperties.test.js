import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { z } from "zod";
import {
  answerFields,
  basisSchema,
  evaluateChecklist,
  latestMemory,
  memoryFromVisit,
  reliedBasis,
  slotId,
  templateContentSchema,
  templateProblems,
  visitLines,
} from "../index.js";
import { anyTemplate, anyVisit } from "./support/arbitraries.js";
import { TODAY, answerEverything, recordOf } from "./support/visit.js";

const holds = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), { seed: 1, numRuns: 250 });

const overTheWire = (schema, value) =>
  schema.parse(JSON.parse(JSON.stringify(value)));

const STAMP = { visitId: null, at: `${TODAY}T15:00:00.000Z`, date: TODAY };

function everythingFrom(input) {
  const evaluation = evaluateChecklist(input);
  return {
    record: recordOf(evaluation),
    memory: memoryFromVisit(evaluation, STAMP),
    lines: visitLines(evaluation),
  };
}

const keeping = (input, isKept) => ({
  ...input,
  results: input.results.filter(isKept),
  photos: input.photos.filter(isKept),
});

test("every template that saves can be completed from nothing", () => {
  holds(anyTemplate, (template) => {
    assert.deepEqual(templateProblems(template), []);
    assert.ok(evaluateChecklist(answerEverything({ template })).complete);
  });
});

test("a visit can be completed from any state", () => {
  holds(anyVisit, (input) => {
    assert.ok(evaluateChecklist(answerEverything(input)).complete);
  });
});

test("a hidden answer never counts", () => {
  holds(anyVisit, (input) => {
    const { items, outsideRecord } = evaluateChecklist(input);
    const shown = new Set(
      items.filter(({ state }) => state !== "hidden").map(({ id }) => id),
    );
    const isShown = (row) => shown.has(slotId(row.stepId, row.partId));
    assert.deepEqual(
      everythingFrom(keeping(input, isShown)),
      everythingFrom(input),
    );

    const outside = new Set(Object.values(outsideRecord).flat());
    for (const row of [...input.results, ...input.photos]) {
      assert.ok(isShown(row) || outside.has(row.id));
    }
  });
});

test("the server gets the phone's record from what is sent at completion", () => {
  holds(anyVisit, (input) => {
    const evaluation = evaluateChecklist(input);
    const outside = new Set(Object.values(evaluation.outsideRecord).flat());
    const sent = keeping(input, ({ id }) => !outside.has(id));
    const received = {
      ...sent,
      template: overTheWire(templateContentSchema, input.template),
      results: overTheWire(z.array(z.looseObject(answerFields)), sent.results),
      basis: overTheWire(basisSchema, reliedBasis(evaluation)),
    };
    assert.deepEqual(everythingFrom(received), everythingFrom(input));
  });
});

test("the order of rows, extra history and pruned memory change nothing", () => {
  holds(anyVisit, (input) => {
    const { parts, memory } = input.basis;
    const rearranged = {
      ...input,
      results: input.results.toReversed(),
      photos: input.photos.toReversed(),
      basis: { parts, memory: latestMemory(memory) },
      history: memoryFromVisit(evaluateChecklist(input), STAMP),
    };
    assert.deepEqual(everythingFrom(rearranged), everythingFrom(input));
  });
});

test("what a visit remembers fits the schema of a basis", () => {
  holds(anyVisit, (input) => {
    const { memory } = everythingFrom(input);
    assert.deepEqual(overTheWire(basisSchema, { memory }).memory, memory);
  });
});
