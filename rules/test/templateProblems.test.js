import assert from "node:assert/strict";
import { test } from "node:test";
import { templateContentSchema, templateProblems } from "../index.js";
import {
  draftOf,
  forEach,
  idOf,
  options,
  starterContent,
  step,
  templateOf,
  when,
} from "./support/templates.js";

const LEAK = step("check", "Leak?");
const IF_LEAK = { when: when("Leak?", "is", true) };
const reading = (label, fields) => step("reading", label, fields);
const difference = (inputs) =>
  reading("Bad", {
    unit: "psi",
    calculation: { formula: "difference", inputs },
  });

function assertRefused(draft, words, otherTemplates) {
  const problems = templateProblems(draft, otherTemplates);
  assert.equal(problems.length, 1, JSON.stringify(problems));
  assert.match(problems[0].message, words);
  return problems[0];
}

test("a template with only the basic fields parses, the same way each time", () => {
  const plain = {
    name: " Quick ",
    steps: [
      { order: 2, type: "photo", label: "After", required: true, unit: null },
      { order: 1, type: "reading", label: "pH", min: 7.2, max: 7.8 },
    ],
  };
  const parsed = templateContentSchema.parse(plain);
  assert.deepEqual(
    parsed.steps.map(({ label }) => label),
    ["pH", "After"],
  );
  assert.ok(parsed.steps.every(({ id, key }) => id && key === id));
  assert.deepEqual(templateContentSchema.parse(plain), parsed);
  assert.deepEqual(templateContentSchema.parse(parsed), parsed);
  assert.deepEqual(templateProblems(plain), []);
});

const BAD_STEPS = [
  [/minimum is above/, reading("Bad", { min: 8, max: 7 })],
  [
    /minimum is above/,
    LEAK,
    reading("Bad", { ranges: [{ ...IF_LEAK, min: 8, max: 7 }] }),
  ],
  [/not a plausible value/, reading("Bad", { picks: [75], plausibleMax: 9 })],
  [/0 to 10/, step("photo", "Bad", { minPhotos: 11 })],
  [/only once/, step("photo", "Bad", { ask: "once" })],
  [/how many days/, step("check", "Bad", { ask: "days" })],
  [/every visit/, step("note", "Bad", { ask: "once", identifiesWorker: true })],
  [/can identify/, step("check", "Bad", { identifiesWorker: true })],
  [/something to choose/, step("choice", "Bad")],
  [
    /options are the same/,
    step("choice", "Bad", { options: options("A", "a") }),
  ],
  [/was deleted/, step("note", "Bad", IF_LEAK)],
  [/must come before/, step("note", "Bad", IF_LEAK), LEAK],
  [/must come before/, step("check", "Bad", { when: when("Bad", "is", true) })],
  [
    /other parts/,
    forEach("zone", "Zones", [LEAK]),
    step("note", "Bad", IF_LEAK),
  ],
  [
    /can't test/,
    LEAK,
    step("note", "Bad", { when: when("Leak?", "above", 1) }),
  ],
  [
    /can't give/,
    step("choice", "Look", { options: options("A") }),
    step("note", "Bad", { when: when("Look", "is", "b") }),
  ],
  [
    /can't give/,
    reading("pH"),
    step("note", "Bad", { when: when("pH", "outOfRange") }),
  ],
  [
    /needs its input "Reading to subtract"/,
    reading("A", { unit: "psi" }),
    difference({ from: idOf("A") }),
  ],
  [
    /same unit/,
    reading("A", { unit: "psi" }),
    reading("B", { unit: "bar" }),
    difference({ from: idOf("A"), subtract: idOf("B") }),
  ],
  [/same key as "Leak\?"/, LEAK, step("check", "Bad", { key: LEAK.id })],
  [/section was deleted/, step("check", "Bad", { sectionId: idOf("Gone") })],
];

test("a step that could not be finished or understood is refused by name", () => {
  for (const [words, ...entries] of BAD_STEPS) {
    const { stepId, message } = assertRefused(draftOf(...entries), words);
    assert.equal(stepId, idOf("Bad"));
    assert.match(message, /^Step \d, "Bad": /);
  }
});

test("a section must have its steps together, and test only what comes before it", () => {
  const draft = draftOf(
    { title: "Pad", steps: [LEAK, reading("A")] },
    reading("B"),
  );
  const [first, second, outside] = draft.steps;
  const { sectionId } = assertRefused(
    { ...draft, steps: [first, outside, second] },
    /"Pad": "A" is apart/,
  );
  assert.equal(sectionId, idOf("Pad"));
  assertRefused({ ...draft, steps: [outside] }, /no steps/);
  assertRefused(
    draftOf({ title: "Pad", steps: [LEAK], ...IF_LEAK }),
    /must come before/,
  );
  assertRefused(draftOf(), /Add a step/);
});

test("a key shared with another template needs the same type and unit", () => {
  const others = [
    templateOf(reading("Volume", { key: "volume", unit: "gal" })),
  ];
  const sharing = (type, unit) =>
    draftOf(step(type, "Size", { key: "volume", unit }));
  assert.deepEqual(templateProblems(sharing("reading", "gal"), others), []);
  assertRefused(sharing("reading", "L"), /"Volume" in Test/, others);
  assertRefused(sharing("note", "gal"), /same type and unit/, others);
});

test("an unsafe dose is refused", () => {
  const edits = [
    [
      /can't aim above 5 ppm/,
      ({ dose, test }) => Object.assign(dose, { target: (test.max = 10) }),
    ],
    [/range that holds the target/, ({ dose }) => (dose.target = 1)],
    [/needs its input "Volume"/, ({ dose }) => (dose.volumeStepId = null)],
    [/a product from/, ({ dose }) => (dose.productId = "gone")],
    [/measured in fl oz/, ({ product }) => (product.unit = "oz")],
    [/the strength of/, ({ product }) => (product.strength = null)],
    [/in gal, L or m³/, ({ volume }) => (volume.unit = "ft")],
    [/to catch a typo/, ({ volume }) => (volume.plausibleMax = null)],
    [
      /each part's own "Volume"/,
      ({ volume }) => Object.assign(volume, { sectionId: null, order: 0 }),
    ],
    [/needs its input "pH"/, ({ dose }) => (dose.chemical = "muriaticAcid")],
  ];
  for (const [words, edit] of edits) {
    const draft = JSON.parse(JSON.stringify(starterContent("pool-weekly")));
    const labelled = (label) =>
      draft.steps.find((each) => each.label === label);
    const added = labelled("Chemicals added");
    added.doses.length = 1;
    edit({
      dose: added.doses[0],
      product: added.products[0],
      test: labelled("Free chlorine"),
      volume: labelled("Volume"),
    });
    assertRefused(draft, words);
  }
});

test("a dose can't come from a calculation, which may rest on old readings", () => {
  const { steps, ...rest } = starterContent("pool-weekly");
  const stepOf = (label) => steps.find((each) => each.label === label);
  const { id } = stepOf("Calcium");
  const calculation = {
    formula: "difference",
    inputs: { from: id, subtract: id },
  };
  const edited = steps.map((each) =>
    each === stepOf("Salt") ? { ...each, calculation, ask: "visit" } : each,
  );
  assertRefused({ ...rest, steps: edited }, /"Salt" is calculated/);
});
