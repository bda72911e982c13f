import assert from "node:assert/strict";
import { test } from "node:test";
import { describeAnswer, numberedPartNames, visitLines } from "../index.js";
import {
  forEach,
  idOf,
  options,
  step,
  templateOf,
  when,
} from "./support/templates.js";
import { startVisit, titlesOf } from "./support/visit.js";

const visitTo = (...entries) =>
  startVisit({ template: templateOf(...entries) });
const asked = (visit) => titlesOf(visit.evaluate().asked);
const missing = (visit) => titlesOf(visit.evaluate().missing);
const messages = (visit) =>
  visit.evaluate().flags.map(({ message }) => message);

const PH = step("reading", "pH", {
  min: 7.2,
  max: 7.8,
  plausibleMin: 6,
  plausibleMax: 9,
});

test("No and 0 are answers, blank text is not, and an optional step is never missing", () => {
  const visit = visitTo(
    step("check", "Skimmed?"),
    step("reading", "Chlorine"),
    step("note", "Remarks"),
    step("note", "Extras", { required: false }),
  );
  assert.deepEqual(missing(visit), ["Skimmed?", "Chlorine", "Remarks"]);
  visit.answer({ "Skimmed?": false, Chlorine: 0, Remarks: "  " });
  assert.deepEqual(missing(visit), ["Remarks"]);
  assert.ok(visit.answer({ Remarks: "Fine" }).evaluate().complete);
});

test("a range includes its ends, and a reading outside it is kept and flagged", () => {
  const visit = visitTo(PH);
  for (const pH of [7.2, 7.8])
    assert.deepEqual(messages(visit.answer({ pH })), []);
  const { flags, complete } = visit.answer({ pH: 8.1 }).evaluate();
  assert.ok(complete);
  assert.deepEqual(flags, [
    {
      kind: "outOfRange",
      stepId: PH.id,
      partId: null,
      message: "pH: 8.1 (should be 7.2–7.8)",
    },
  ]);
});

test("a cleared reading leaves no value and no flag", () => {
  const visit = visitTo(PH)
    .answer({ pH: 8.1 })
    .answer({ pH: { numberValue: null } });
  assert.equal(visit.item("pH").value, null);
  assert.deepEqual(messages(visit), []);
  assert.equal(visit.evaluate().outsideRecord.resultIds.length, 2);
});

test("an implausible reading is kept, with what was probably meant", () => {
  const item = visitTo(PH).answer({ pH: 75 }).item("pH");
  assert.deepEqual(
    [item.value, item.done, item.implausible, item.likelyMeant],
    [75, true, true, 7.5],
  );
});

test("a photo step needs its minimum, and a signature needs ink and a name", () => {
  const visit = visitTo(
    step("photo", "After", { minPhotos: 3 }),
    step("signature", "Sign"),
  );
  visit.answer({ After: { photoCount: 1 }, Sign: { signerName: "Ana" } });
  assert.deepEqual(
    visit.evaluate().missing.map(({ needs }) => needs),
    ["Take 2 more photos", "Sign and give a name"],
  );
  visit.answer({
    After: { photoCount: 2 },
    Sign: { signerName: "", photoCount: 1 },
  });
  assert.deepEqual(missing(visit), ["Sign"]);
  assert.ok(visit.answer({ Sign: { signerName: "Ana" } }).evaluate().complete);
});

test("a follow-up stops counting when hidden, and comes back with its step", () => {
  const visit = visitTo(
    step("check", "Leak?", { problemAnswer: true }),
    step("check", "Bad?", {
      problemAnswer: true,
      when: when("Leak?", "is", true),
    }),
    step("photo", "Evidence", { when: when("Bad?", "is", true) }),
  );
  visit.answer({ "Leak?": true, "Bad?": true, Evidence: { photoCount: 1 } });
  assert.deepEqual(messages(visit), ["Leak? Yes", "Bad? Yes"]);

  visit.answer({ "Leak?": false });
  assert.deepEqual(asked(visit), ["Leak?"]);
  assert.deepEqual(messages(visit), []);
  assert.deepEqual(visit.evaluate().outsideRecord.photoIds, [
    visit.input.photos[0].id,
  ]);

  assert.equal(visit.answer({ "Leak?": true }).item("Evidence").value, 1);
});

test("each kind of test holds on the right answers, and none on no answer", () => {
  const work = step("choice", "Work", {
    options: options("A", "B"),
    multiple: true,
  });
  const cases = [
    [work, "is", "a", { choices: ["a"] }, { choices: ["a", "b"] }],
    [work, "isNot", "a", { choices: ["b"] }, { choices: ["a", "b"] }],
    [work, "includes", "a", { choices: ["b", "a"] }, { choices: ["b"] }],
    [PH, "above", 8, 8.1, 8],
    [PH, "below", 7, 6.9, 7],
    [PH, "isNot", 7, 0, 7],
    [PH, "outOfRange", null, 7.1, 7.2],
  ];
  for (const [first, op, value, shows, hides] of cases) {
    const visit = visitTo(
      first,
      step("note", "Then", { when: when(first.label, op, value) }),
    );
    const stateAfter = (given) =>
      visit.answer({ [first.label]: given }).item("Then").state;
    assert.deepEqual(
      [stateAfter({}), stateAfter(shows), stateAfter(hides)],
      ["hidden", "asked", "hidden"],
      op,
    );
  }
});

test("a reason stands in for an answer only where the author allows it", () => {
  const reason = { cantDoReason: "Out of reagent" };
  const visit = visitTo({ ...PH, allowCantDo: true }, step("reading", "Salt"));
  visit.answer({ pH: reason, Salt: reason });
  assert.deepEqual(missing(visit), ["Salt"]);
  assert.deepEqual(messages(visit), ["pH: Can't do: Out of reagent"]);
});

test("a choice takes only its own options, and one of them unless it allows many", () => {
  const visit = visitTo(
    step("choice", "Look", { options: options("Clear", "Green") }),
  );
  for (const choices of [[], ["blue"], ["clear", "green"]]) {
    assert.deepEqual(missing(visit.answer({ Look: { choices } })), ["Look"]);
  }
  assert.equal(
    describeAnswer(visit.answer({ Look: "Green" }).item("Look")),
    "Green",
  );
});

test("materials need rows or an explicit none, and a regulated row its label details", () => {
  const visit = visitTo(step("materials", "Used", { regulated: true }));
  const itemAfter = (Used) => visit.answer({ Used }).item("Used");
  const row = { name: "Weedout", amount: 3, unit: "fl oz" };
  assert.equal(itemAfter({ materials: [] }).done, false);
  assert.equal(describeAnswer(itemAfter(false)), "None used");
  assert.match(
    itemAfter({ materials: [row] }).needs,
    /registration number and rate of Weedout/,
  );
  const whole = itemAfter({
    materials: [{ ...row, registration: "1-23", rate: "1%" }],
  });
  assert.ok(whole.done);
  assert.equal(describeAnswer(whole), "3 fl oz Weedout (reg. 1-23, rate 1%)");
});

const zones = () =>
  visitTo(
    step("check", "Dry spell?"),
    forEach("Zone", "Run", [step("check", "Leak?")]),
    forEach("Zone", "Fix", [
      step("note", "Repair", {
        when: {
          tests: ["Leak?", "Dry spell?"].map((label) => ({
            stepId: idOf(label),
            op: "is",
            value: true,
          })),
        },
      }),
    ]),
  );

test("a site is asked for its parts once, however many sections repeat", () => {
  const visit = zones();
  assert.deepEqual(missing(visit), ["Dry spell?", "Zone"]);
  visit.addParts("Zone", "Front", "zone2");
  assert.deepEqual(asked(visit), [
    "Dry spell?",
    "Zone",
    "Front: Leak?",
    "zone2: Leak?",
  ]);
  assert.deepEqual(numberedPartNames(visit.item("Zone"), 3), [
    "Zone 1",
    "Zone 3",
    "Zone 4",
  ]);
  assert.equal(
    visit.next({ date: "2026-06-22" }).item("Zone").state,
    "remembered",
  );
});

test("a condition reads its own part's answer, and the site's", () => {
  const visit = zones().addParts("Zone", "Front", "Back");
  visit.answer({ "Front: Leak?": false, "Back: Leak?": true });
  assert.deepEqual(missing(visit), ["Dry spell?"]);
  assert.deepEqual(missing(visit.answer({ "Dry spell?": true })), [
    "Back: Repair",
  ]);
});

test("a site's history lists readings, notes and flags, and nothing about the worker", () => {
  const visit = visitTo(
    PH,
    step("check", "Skimmed?"),
    step("check", "Gate?", { problemAnswer: false }),
    step("note", "Remarks"),
    step("note", "Licence", { identifiesWorker: true }),
    step("signature", "Sign"),
  );
  visit.answer({ pH: 7.5, "Gate?": false }).answerEverything();
  assert.deepEqual(visitLines(visit.evaluate()), [
    { label: "pH", text: "7.5", flagged: false },
    { label: "Gate?", text: "No", flagged: true },
    { label: "Remarks", text: "All in order", flagged: false },
  ]);
});
