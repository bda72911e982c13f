import assert from "node:assert/strict";
import { randomUUID as newId } from "node:crypto";
import { describe, test } from "node:test";
import {
  addRow,
  allowMultiple,
  blankDraft,
  blankRow,
  changeRow,
  comesFromStarter,
  conditionWords,
  contentOfDraft,
  copyOfDraft,
  deleteHeading,
  deleteRow,
  draftOf,
  draftProblems,
  duplicateRow,
  moveBlock,
  moveRow,
  rowName,
  rowsUsingOption,
  rowsUsingSteps,
  saveTheSame,
  shareHistory,
  starters,
  stepsBefore,
  stepsToShareWith,
  templateContentSchema,
  testOn,
  withCalculationInput,
  withType,
  withUnitChecked,
} from "../index.js";

const [weekly] = starters;
const pool = draftOf(weekly.content);

const find = (draft, name) => draft.rows.find((row) => rowName(row) === name);
const idOf = (name, draft = pool) => find(draft, name).id;
const set = (draft, name, fields) =>
  changeRow(draft, idOf(name, draft), (row) => ({ ...row, ...fields }));
const refusals = (draft, others) =>
  draftProblems(draft, others).map(({ rowId, path, reason }) => {
    const row = draft.rows.find(({ id }) => id === rowId);
    return `${row ? rowName(row) : "-"} | ${path.join(".")} | ${reason}`;
  });

/** Capitals are sections, and other words are checks. */
const outlined = (words) =>
  words
    .split(" ")
    .reduce(
      (draft, word) =>
        addRow(
          draft,
          /[A-Z]/.test(word)
            ? { ...blankRow("section", newId), title: word }
            : { ...blankRow("check", newId), label: word },
        ),
      { ...blankDraft(), name: "Test" },
    );

function saved(draft) {
  const { steps, sections } = contentOfDraft(draft);
  const titleOf = (id) => sections.find((each) => each.id === id)?.title ?? "";
  return steps.map((step) => titleOf(step.sectionId) + step.label).join(" ");
}

describe("opening and saving", () => {
  for (const { content } of starters) {
    test(`${content.name} comes back unchanged`, () => {
      const draft = JSON.parse(JSON.stringify(draftOf(content)));
      const others = starters.map((each) => each.content);
      assert.deepEqual(draftProblems(draft, others), []);
      assert.deepEqual(contentOfDraft(draft), content);
    });
  }

  test("a step after a section stays outside it", () => {
    const id = newId();
    const content = templateContentSchema.parse({
      name: "Mixed",
      sections: [{ id, title: "A" }],
      steps: [
        { type: "check", label: "a", sectionId: id },
        { type: "check", label: "b" },
      ],
    });
    assert.deepEqual(contentOfDraft(draftOf(content)), content);
  });

  test("numbers are read as people type them", () => {
    const typed = { min: { typed: " 7,20 " }, max: { typed: "7.8" } };
    assert.ok(saveTheSame(set(pool, "pH", typed), pool));
    assert.ok(!saveTheSame(set(pool, "pH", { min: { typed: "7,3" } }), pool));

    const salty = set(pool, "Salt", { max: { typed: "3 500" } });
    assert.equal(find(draftOf(contentOfDraft(salty)), "Salt").max, 3500);
  });

  test("a refusal names its row and field, in running order", () => {
    const unclear = set(pool, "Salt", { max: { typed: "3,500" } });
    assert.deepEqual(refusals({ ...unclear, name: " " }), [
      "- | name | This can't be empty",
      "Salt | max | Write 3500, or 3.500 if the comma is a decimal point",
    ]);
    assert.deepEqual(refusals(set(pool, "pH", { min: { typed: "8" } })), [
      "pH | min | The minimum is above the maximum",
    ]);
  });

  test("a field that is not filled in yet is asked for in plain words", () => {
    const ranges = [{ when: null, min: 1, max: 2 }];
    assert.deepEqual(refusals(set(pool, "pH", { ranges })), [
      "pH | ranges.0.when | Choose the step that it depends on",
    ]);
    const when = { match: "all", tests: [testOn(find(pool, "Sanitiser"))] };
    assert.deepEqual(refusals({ ...set(pool, "pH", { when }), name: "" }), [
      "- | name | This can't be empty",
      "pH | when | Say which answer it depends on",
    ]);
  });
});

describe("the outline", () => {
  test("a step moved past a heading changes section", () => {
    const draft = outlined("A a b B c");
    assert.equal(saved(moveRow(draft, 2, 3)), "Aa Bb Bc");
    assert.equal(saved(moveRow(draft, 1, 0)), "a Ab Bc");
  });

  test("a section moves with its steps and takes in no others", () => {
    const moved = moveBlock(outlined("a B b C c"), 1, 0, newId);
    assert.equal(saved(moved), "Bb a Cc");
    assert.equal(moveBlock(moved, 1, 0, newId).rows.length, 5);
  });

  test("a section is deleted with its steps or without them", () => {
    const draft = outlined("A a B b C c");
    assert.equal(saved(deleteRow(draft, idOf("B", draft))), "Aa Cc");
    assert.equal(saved(deleteHeading(draft, idOf("B", draft))), "Aa b Cc");
  });

  test("a copied section has fresh keys and leans on its own steps", () => {
    const { draft } = duplicateRow(pool, idOf("Equipment"), newId);
    assert.deepEqual(refusals(draft), []);
    const copyOf = (name) => draft.rows.findLast((row) => row.label === name);
    assert.notEqual(copyOf("Any leaks?").key, find(pool, "Any leaks?").key);
    assert.equal(
      copyOf("Photo of the leak").when.tests[0].stepId,
      copyOf("Any leaks?").id,
    );
    assert.equal(
      copyOf("Pressure rise").calculation.inputs.from,
      copyOf("Filter pressure").id,
    );
  });

  test("a copied checklist shares history only when asked to", () => {
    const keyIn = (options) =>
      find(copyOfDraft(pool, newId, options), "pH").key;
    assert.notEqual(keyIn(), "pool.ph");
    assert.equal(keyIn({ shareHistory: true }), "pool.ph");

    const copy = copyOfDraft(pool, newId);
    assert.deepEqual(refusals(copy), []);
    assert.ok(!comesFromStarter(contentOfDraft(copy), weekly));
    assert.ok(comesFromStarter(contentOfDraft(pool), weekly));
  });

  test("a condition is offered only answers that are known by then", () => {
    const offered = (name) =>
      stepsBefore(pool, idOf(name)).map(({ row }) => row.label);
    assert.deepEqual(offered("Sanitiser"), ["Pool or spa?", "Volume"]);
    assert.deepEqual(offered("Walls and tile brushed?"), ["Surface skimmed?"]);
    assert.ok(offered("Treat").includes("pH"));
  });
});

describe("a step that others lean on", () => {
  const leaks = idOf("Any leaks?");
  const evidence = ["Photo of the leak", "Describe the leak"];
  const refused = (draft) => refusals(draft).map((at) => at.split(" | ")[0]);

  test("names them", () => {
    assert.deepEqual(rowsUsingSteps(pool, [leaks]).map(rowName), evidence);
    assert.deepEqual(rowsUsingSteps(pool, [idOf("Volume")]).map(rowName), [
      "Chemicals added",
    ]);
    assert.deepEqual(
      rowsUsingOption(pool, idOf("Filter type"), "cartridge").map(rowName),
      ["Backwashed?"],
    );
  });

  test("can't be saved deleted, retyped or moved after them", () => {
    const from = pool.rows.findIndex(({ id }) => id === leaks);
    assert.deepEqual(refused(deleteRow(pool, leaks)), evidence);
    assert.deepEqual(refused(moveRow(pool, from, from + 2)), evidence);
    const asNote = changeRow(pool, leaks, (row) =>
      withType(row, "note", newId),
    );
    assert.deepEqual(refused(asNote), evidence);
  });

  test("can't be saved without an option that they wait for", () => {
    const options = find(pool, "Filter type").options.slice(0, 1);
    assert.deepEqual(refused(set(pool, "Filter type", { options })), [
      "Backwashed?",
    ]);
  });

  test("loses nothing when its type is changed and changed back", () => {
    const retype = (draft, type) =>
      changeRow(draft, idOf("pH"), (row) => withType(row, type, newId));
    assert.ok(saveTheSame(retype(retype(pool, "choice"), "reading"), pool));
  });

  test("keeps their meaning when it starts to take several answers", () => {
    const several = allowMultiple(pool, idOf("Sanitiser"), true);
    const words = (draft) => conditionWords(find(draft, "Salt").when, draft);
    assert.equal(words(pool), "“Sanitiser” is Salt");
    assert.equal(words(several), "“Sanitiser” includes Salt");
  });

  test("needs its numbers checked after a change of unit", () => {
    const celsius = set(pool, "Water temperature", { unit: "°C" });
    assert.deepEqual(refusals(celsius), [
      "Water temperature | unit | Check the numbers that were written in °F",
    ]);
    const id = idOf("Water temperature");
    const checked = changeRow(celsius, id, withUnitChecked);
    assert.deepEqual(refusals(checked), []);
    assert.match(
      refusals(checked, [weekly.content])[0],
      /^Water temperature \| key \| .* same type and unit/,
    );
  });
});

describe("sharing history", () => {
  const own = copyOfDraft(pool, newId);
  const offered = (name) =>
    stepsToShareWith(own, idOf(name, own), [weekly.content]).map(
      ({ step }) => step.label,
    );

  test("is offered for the same type, unit and parts", () => {
    assert.deepEqual(offered("Volume"), ["Volume"]);
    assert.deepEqual(offered("Filter type"), ["Filter type"]);
  });

  test("makes a choice understand the other's remembered answers", () => {
    const draft = outlined("kind rinsed");
    const id = idOf("kind", draft);
    const options = [{ id: "mine", label: "cartridge " }];
    const when = { tests: [{ stepId: id, op: "is", value: "mine" }] };
    const built = set(
      set(draft, "kind", { type: "choice", options }),
      "rinsed",
      { when },
    );

    const shared = shareHistory(built, id, find(pool, "Filter type"));
    const [kind, rinsed] = contentOfDraft(shared).steps;
    assert.equal(kind.key, "pool.filter-type");
    assert.equal(kind.options[0].id, "cartridge");
    assert.equal(rinsed.when.tests[0].value, "cartridge");
  });
});

test("a difference takes its readings' unit, and a wrong one is named", () => {
  const rise = find(pool, "Pressure rise");
  const gauge = find(pool, "Filter pressure");
  assert.equal(
    withCalculationInput({ ...rise, unit: "" }, "from", gauge).unit,
    "psi",
  );
  const [refusal] = refusals(
    set(pool, "Pressure rise", { unit: "bar", checkedUnit: "bar" }),
  );
  assert.match(refusal, /same unit as its readings: psi/);
});
