import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { companyForEachTest } from "./support/company.js";
import { ok, refused, startCompany } from "./support/server.js";
import {
  addSite,
  answer,
  complete,
  item,
  photo,
  pushAll,
  saveTemplate,
  scheduleJob,
  skip,
  today,
} from "./support/work.js";

const company = companyForEachTest();

const path = (from = today(), to = from) =>
  `/exports/readings.csv?from=${from}&to=${to}`;

const exported = async (...range) =>
  parse(await ok(company.dispatcher.get(path(...range))), {
    columns: true,
    bom: true,
  });

const cells = (rows, ...columns) =>
  rows.map((row) => columns.map((column) => row[column]));

async function finishWith(steps, answers, options) {
  const content = { name: "Service", steps };
  const job = await scheduleJob(company, { content, ...options });
  const items = Object.entries(answers).map((each) => answer(job, ...each));
  await pushAll(company.worker, [...items, complete(job)]);
  return job;
}

test("a worker can't export, and another company's office gets none of ours", async () => {
  await finishWith([{ type: "check", label: "Done" }], {
    Done: { boolValue: true },
  });
  await refused(company.worker.get(path()), 403, "forbidden");
  assert.equal((await exported()).length, 1);

  Object.assign(company, await startCompany(company.server));
  assert.deepEqual(await exported(), []);
  assert.match(await ok(company.owner.get(path())), /date,customer,.*\r\n$/);
});

test("a bad range is refused, naming the field", async () => {
  for (const [query, words] of [
    ["to=2027-01-01", /^from: /],
    ["from=2027-02-30&to=2027-03-01", /^from: /],
    ["from=2027-01-02&to=2027-01-01", /^to: The last day/],
    ["from=2000-01-01&to=2027-01-01", /^to: Export at most 3660 days/],
  ]) {
    const reply = company.owner.get(`/exports/readings.csv?${query}`);
    assert.match((await refused(reply, 400, "invalid_request")).message, words);
  }
});

test("each of the five kinds of answer is a row", async () => {
  const job = await scheduleJob(company);
  await pushAll(company.worker, [
    answer(job, "Skimmed", { boolValue: false }),
    answer(job, "pH", { numberValue: 8.1 }),
    photo(job, "After photo"),
    answer(job, "Notes", { text: 'Said "fine",\nthen left' }),
    photo(job, "Customer sign-off"),
    answer(job, "Customer sign-off", { signerName: "Ada" }),
    complete(job),
  ]);
  const rows = await exported();
  assert.deepEqual(cells(rows, "step", "value", "min", "max", "outOfRange"), [
    ["Skimmed", "No", "", "", ""],
    ["pH", "8.1", "7.2", "7.8", "true"],
    ["After photo", "1", "", "", ""],
    ["Notes", 'Said "fine",\nthen left', "", "", ""],
    ["Customer sign-off", "Ada", "", "", ""],
  ]);
  assert.deepEqual(
    cells(rows, "date", "customer", "address", "worker", "jobId")[0],
    [today(), "Ada Marsh", "12 Heron Way", "Walt Worker", job.id],
  );
});

test("each material is a row with its label's details", async () => {
  const materials = [
    {
      name: "Prodiamine",
      amount: 1.5,
      unit: "lb",
      registration: "100-834",
      rate: "0.4 oz",
    },
    { name: "Chlorine", amount: 32, unit: "fl oz", strength: 12 },
  ];
  await finishWith([{ type: "materials", label: "Used" }], {
    Used: { materials },
  });
  assert.deepEqual(
    cells(
      await exported(),
      "product",
      "value",
      "unit",
      "strength",
      "registration",
      "rate",
    ),
    [
      ["Prodiamine", "1.5", "lb", "", "100-834", "0.4 oz"],
      ["Chlorine", "32", "fl oz", "12", "", ""],
    ],
  );
});

test("text can't run as a formula, and a negative number stays a number", async () => {
  const texts = ["=1+1", "+1", "-2+3", "@SUM(A1)", "a;=1+1"];
  const notes = texts.map((text, index) => [`Note ${index}`, { text }]);
  await finishWith(
    [
      { type: "reading", label: "=Cold", unit: "°F", min: -10 },
      ...notes.map(([label]) => ({ type: "note", label })),
    ],
    { "=Cold": { numberValue: -4.5 }, ...Object.fromEntries(notes) },
    { customer: "=Zoë Núñez 李" },
  );
  const [reading, ...rest] = await exported();
  assert.deepEqual(cells([reading], "customer", "step", "value", "min"), [
    ["'=Zoë Núñez 李", "'=Cold", "-4.5", "-10"],
  ]);
  assert.deepEqual(
    rest.map(({ value }) => value),
    ["'=1+1", "'+1", "'-2+3", "'@SUM(A1)", "a;=1+1"],
  );

  const { body, headers } = await company.owner.get(path());
  assert.ok(body.startsWith("\ufeffdate,"));
  assert.ok(body.includes(',"a;=1+1",'));
  assert.match(
    headers.get("content-disposition"),
    /^attachment; filename="answers-/,
  );
});

test("a hidden follow-up and a cleared reading are not exported", async () => {
  const leak = { id: randomUUID(), type: "check", label: "Leak?" };
  const when = { tests: [{ stepId: leak.id, op: "is", value: true }] };
  const steps = [
    leak,
    { type: "note", label: "Where?", when },
    { type: "reading", label: "pH", max: 7.8 },
  ];
  const job = await scheduleJob(company, { content: { name: "Leaks", steps } });
  const yes = answer(job, "Leak?", { boolValue: true });
  const reading = answer(job, "pH", { numberValue: 8.1 });
  await pushAll(company.worker, [
    yes,
    answer(job, "Where?", { text: "Under the pump" }),
    answer(job, "Leak?", { boolValue: false }, yes.entityId),
    reading,
    item("stepResult", reading.entityId, {}, "delete"),
    complete(job),
  ]);
  assert.deepEqual(cells(await exported(), "step", "value"), [["Leak?", "No"]]);
});

test("only the visit that finished a job's current run is exported", async () => {
  const job = await scheduleJob(company);
  const ph = (numberValue, run) => answer(job, "pH", { numberValue, run });
  await pushAll(company.worker, [ph(7.1, 1), complete(job, { run: 1 })]);
  await pushAll(company.owner, [
    item("job", job.id, { status: "scheduled", run: 1 }),
  ]);
  await pushAll(company.worker, [ph(7.3, 2)]);
  assert.deepEqual(await exported(), []);

  await pushAll(company.owner, [ph(7.5, 2), skip(job, "Storm", { run: 2 })]);
  assert.deepEqual(cells(await exported(), "value", "worker", "status"), [
    ["7.5", "Olive Owner", "skipped"],
  ]);
});

test("a range holds both its ends, and every visit once across batches", async () => {
  const site = await addSite(company.owner);
  const template = await saveTemplate(company.owner);
  const days = ["2026-03-01", "2026-03-02", "2026-03-03", "2026-03-04"];
  const jobs = Array.from({ length: 440 }, (_, index) => ({
    id: randomUUID(),
    siteId: site.id,
    templateId: template.id,
    assigneeId: company.worker.user.id,
    date: days[index % 4],
  }));
  await pushAll(
    company.owner,
    jobs.map((job) => item("job", job.id, job)),
  );
  // One instant for all, so that a batch ends among visits that tie.
  const at = "2026-03-04T12:00:00.000Z";
  await pushAll(
    company.worker,
    jobs.flatMap((job) => [
      answer({ ...job, template }, "pH", { numberValue: 7.4, recordedAt: at }),
      complete(job, { completedAt: at }),
    ]),
  );

  const rows = await exported(days[1], days[2]);
  const wanted = jobs.filter(({ date }) => days.slice(1, 3).includes(date));
  assert.deepEqual(
    rows.map(({ jobId }) => jobId).sort(),
    wanted.map(({ id }) => id).sort(),
  );
  assert.deepEqual([rows[109].date, rows[110].date], days.slice(1, 3));
});
