import assert from "node:assert/strict";
import { test } from "node:test";
import {
  checkFact,
  exportRows,
  lateAnswers,
  readVisit,
  renderReport,
  siteFacts,
  starters,
} from "../index.js";
import {
  forEach,
  idOf,
  options,
  step,
  templateOf,
  when,
} from "./support/templates.js";
import { startVisit, TODAY } from "./support/visit.js";

const NAMES = {
  company: "Blue Heron",
  customer: "Ada Marsh",
  address: "12 Heron Way",
  worker: "Walt",
};

function recordOf({ input }, fields) {
  const visit = {
    id: "visit",
    jobId: "job",
    date: input.date,
    status: "completed",
    completedAt: `${input.date}T13:00:00.000Z`,
    basis: input.basis,
    ...fields,
  };
  const { template, results, photos } = input;
  return { visit, template, results, photos };
}

function reportOf(worked, fields) {
  const record = recordOf(worked);
  const evaluation = readVisit(record);
  return renderReport({
    ...NAMES,
    ...record,
    evaluation,
    pictures: {},
    ...fields,
  });
}

const entry = (label, type, value, day, fields) => ({
  partId: null,
  key: idOf(label),
  type,
  unit: null,
  value,
  at: `${day}T12:00:00.000Z`,
  date: day,
  visitId: day,
  ...fields,
});

test("previous values are those from before the visit", () => {
  const template = templateOf(step("reading", "pH"));
  const later = entry("pH", "reading", 7.9, "2026-06-22");
  const memory = [
    later,
    entry("pH", "reading", 7.4, TODAY, { visitId: "visit" }),
    entry("pH", "reading", 7.1, "2026-06-08"),
  ];
  const worked = startVisit({ template, basis: { memory: [later] } });
  const [item] = readVisit({ ...recordOf(worked), memory }).items;
  assert.deepEqual(
    item.previous.map(({ value }) => value),
    [7.1],
  );
});

test("a skipped visit keeps its answers for a part that was retired since", () => {
  const template = templateOf(
    forEach("zone", "Zones", [step("check", "Runs")]),
  );
  const worked = startVisit({ template }).addParts("zone", "Front", "Back");
  worked.answer({ "Front: Runs": true });
  const parts = worked.input.basis.parts.map((part) => ({
    ...part,
    retiredAt: "then",
  }));
  const record = recordOf(worked, { status: "skipped", basis: null });
  const evaluation = readVisit({ ...record, parts });
  assert.deepEqual(
    exportRows({ ...record, evaluation }).map(({ part, value }) => [
      part,
      value,
    ]),
    [["Front", "Yes"]],
  );
});

test("a late answer is readable, and leaves the record as it was", () => {
  const template = templateOf(step("reading", "pH"), step("check", "Done"));
  const worked = startVisit({ template }).answer({ pH: 7.4, Done: true });
  const record = recordOf(
    worked.answer({ pH: { numberValue: 9, late: true } }),
  );
  assert.equal(readVisit(record).items[0].value, 7.4);
  assert.deepEqual(
    lateAnswers(record).map(({ title, text }) => [title, text]),
    [["pH", "9"]],
  );
});

test("what users typed stays text in the report", () => {
  const markup = '"><script>alert(1)</script>';
  const template = templateOf(
    { title: markup, steps: [step("note", `${markup} note`)] },
    step("signature", `${markup} signature`),
  );
  const worked = startVisit({ template }).answer({
    [`${markup} note`]: `${markup}{{company}}`,
    [`${markup} signature`]: { signerName: markup, photoCount: 1 },
  });
  const pictures = { [worked.input.photos[0].id]: "data:image/png;base64,AA" };
  const names = Object.keys(NAMES).map((name) => [name, markup]);
  const page = reportOf(worked, { ...Object.fromEntries(names), pictures });
  assert.ok(!page.includes("<script"));
  assert.match(page, /&lt;script&gt;alert\(1\).*{{company}}/);
});

test("the report leaves out hidden answers, and optional or remembered notes unless asked", () => {
  const template = templateOf(
    step("check", "Leak?"),
    step("note", "Where?", { when: when("Leak?", "is", true) }),
    step("note", "Gate code", { ask: "once" }),
    step("note", "For the office", { required: false }),
    step("note", "Licence"),
  );
  const worked = startVisit({ template })
    .answer({ "Leak?": true, "Where?": "Under the pump", "Gate code": "#4471" })
    .answer({
      "For the office": "Pays late",
      Licence: "TX-88",
      "Leak?": false,
    });
  assert.match(reportOf(worked), /TX-88/);
  assert.doesNotMatch(reportOf(worked), /Under the pump|#4471|Pays late/);

  const asked = reportOf(worked, {
    noteIds: ["For the office", "Where?"].map(idOf),
  });
  assert.match(asked, /Pays late/);
  assert.doesNotMatch(asked, /Under the pump/);
});

test("the report says what is missing", () => {
  const template = templateOf(
    step("photo", "After"),
    step("check", "Gate shut"),
  );
  const worked = startVisit({ template }).answer({ After: { photoCount: 3 } });
  const pictures = { [worked.input.photos[0].id]: "data:image/jpeg;base64,AA" };
  const page = reportOf(worked, { pictures });
  assert.equal(page.match(/<img/g).length, 1);
  assert.match(page, /2 of 3 pictures could not be included/);
  assert.match(page, /Gate shut.*Not answered/);
});

test("every starter gives a report and export rows in plain words", () => {
  for (const { content: template } of starters) {
    const worked = startVisit({
      template: { ...template, version: 1 },
    }).answerEverything();
    const record = recordOf(worked);
    const rows = exportRows({ ...record, evaluation: readVisit(record) });
    assert.ok(rows.every(({ value }) => /string|number/.test(typeof value)));
    assert.doesNotMatch(
      reportOf(worked),
      /undefined|null|NaN|\[object|Not answered/,
    );
  }
});

test("a site's facts are each part's own, listed once, known or not", () => {
  const template = templateOf(
    forEach("body", "Water", [
      step("reading", "Volume", { ask: "once" }),
      step("reading", "pH"),
    ]),
  );
  const parts = ["Pool", "Spa", "Pond"].map((name) => ({
    id: name,
    kind: "body",
    name,
  }));
  const memory = [
    entry("Volume", "reading", 15000, TODAY, { partId: "Pool" }),
    entry("Volume", "reading", null, TODAY, { partId: "Spa" }),
    entry("pH", "reading", 7.4, TODAY, { partId: "Pool" }),
  ];
  const facts = siteFacts({ templates: [template, template], parts, memory });
  assert.deepEqual(
    facts.map(({ title, value }) => [title, value]),
    [
      ["Pool: Volume", 15000],
      ["Spa: Volume", null],
      ["Pond: Volume", null],
    ],
  );
});

test("a corrected fact is read as people type it, and must answer its step", () => {
  const [volume, kind, size] = templateOf(
    step("reading", "Volume", { unit: "gal", plausibleMin: 100 }),
    step("choice", "Kind", { options: options("Salt", "Chlorine") }),
    step("note", "Filter size"),
  ).steps;
  assert.deepEqual(checkFact(volume, " 450,5 "), { value: 450.5 });
  assert.deepEqual(checkFact(volume, "15,000"), { value: 15000 });
  assert.match(checkFact(volume, "150,000").error, /Write 150000, or/);
  assert.deepEqual(checkFact(kind, ["salt"]), { value: ["salt"] });
  assert.match(checkFact(volume, "15").error, /at least 100 gal/);
  assert.match(checkFact(volume, "big").error, /Enter a number/);
  for (const [each, blank] of [
    [volume, ""],
    [kind, []],
    [kind, null],
    [size, "  "],
  ]) {
    assert.deepEqual(checkFact(each, blank), { error: "Give an answer" });
  }
});
