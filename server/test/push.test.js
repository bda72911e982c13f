import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { gzipSync } from "node:zlib";
import { LIMITS } from "../../rules/index.js";
import { companyForEachTest } from "./support/company.js";
import { ok, refused, startCompany } from "./support/server.js";
import {
  addSite,
  answer,
  complete,
  item,
  pull,
  push,
  pushAll,
  saveTemplate,
  scheduleJob,
  skip,
  start,
} from "./support/work.js";

const statuses = (results) => results.map(({ status }) => status);

describe("push", () => {
  const company = companyForEachTest();

  test("a malformed request names the field", async () => {
    const send = (body) =>
      refused(company.worker.post("/sync/push", body), 400, "invalid_request");
    assert.match((await send({})).message, /^items:/);
    assert.match(
      (await send({ items: [{ entity: "job" }] })).message,
      /^items\.0\.id:/,
    );
    const tooMany = Array(LIMITS.itemsPerPush + 1).fill({ id: "x" });
    assert.match((await send({ items: tooMany })).message, /^items:.*1000/);
  });

  test("a bad item is refused by its field, and holds up nothing", async () => {
    const job = await scheduleJob(company);
    const results = await push(company.worker, [
      start(job),
      answer(job, "pH", { numberValue: "high" }),
      item("invoice", job.id, {}),
      answer(job, "pH", { stepId: randomUUID(), numberValue: 7 }),
      skip(job, "no"),
      item("job", job.id, { status: "skipped" }),
      complete(job, { completedAt: "yesterday" }),
      complete(job),
    ]);
    assert.deepEqual(
      results.map(({ status, message }) => message?.split(":")[0] ?? status),
      [
        "applied",
        "numberValue",
        "entity",
        "stepId",
        "skipReason",
        "skipReason",
        "completedAt",
        "applied",
      ],
    );
    assert.equal((await pull(company.owner)).jobs[0].status, "completed");
  });

  test("nothing passes a waiting item within its job, and other jobs do", async () => {
    const { owner } = company;
    const other = await scheduleJob(company);
    const siteId = randomUUID();
    const job = await scheduleJob(company);
    const queue = [
      item("job", job.id, { siteId }),
      item("job", job.id, { routeOrder: 7 }),
      item("job", other.id, { routeOrder: 5 }),
    ];
    assert.deepEqual(statuses(await push(owner, queue)), [
      "retry",
      "retry",
      "applied",
    ]);

    await addSite(owner, { id: siteId });
    assert.deepEqual(statuses(await push(owner, queue)), [
      "applied",
      "applied",
      "applied",
    ]);
    const { jobs } = await pull(owner);
    assert.equal(jobs.find(({ id }) => id === job.id).routeOrder, 7);
  });

  test("a replay succeeds and changes nothing", async () => {
    const { owner, worker } = company;
    const job = await scheduleJob(company);
    const items = [
      start(job),
      answer(job, "pH", { numberValue: 7.4 }),
      complete(job),
    ];
    const first = await push(worker, items);
    await pushAll(owner, [
      item("job", job.id, { status: "scheduled", run: 1 }),
    ]);
    const before = await pull(owner);

    assert.deepEqual(await push(worker, items), first);
    assert.deepEqual(await pull(owner), before);
    assert.equal(before.jobs[0].status, "scheduled");
  });

  test("the same push sent twice at once is applied once", async () => {
    const job = await scheduleJob(company);
    const items = [start(job), complete(job)];
    await Promise.all([1, 2, 3].map(() => pushAll(company.worker, items)));
    assert.equal((await pull(company.owner)).jobs[0].version, 3);
  });

  test("a day's 450 writes go up in one gzipped request", async () => {
    const steps = Array.from({ length: 16 }, (_, n) => ({
      type: "reading",
      label: `Reading ${n}`,
    }));
    const template = await saveTemplate(company.owner, { name: "Long", steps });
    const items = [];
    for (let stop = 0; stop < 25; stop++) {
      const job = await scheduleJob(company, { template });
      const answers = steps.map(({ label }) =>
        answer(job, label, { numberValue: stop }),
      );
      items.push(start(job), ...answers, complete(job));
    }
    const { results } = await ok(
      company.worker.post("/sync/push", gzipSync(JSON.stringify({ items })), {
        "content-type": "application/json",
        "content-encoding": "gzip",
      }),
    );
    assert.deepEqual(statuses(results), Array(450).fill("applied"));
    const office = await pull(company.dispatcher);
    assert.equal(office.results.length, 400);
    assert.deepEqual(statuses(office.jobs), Array(25).fill("completed"));
  });

  test("the server works out outOfRange, and the range's ends are inside", async () => {
    const job = await scheduleJob(company);
    const id = randomUUID();
    for (const [numberValue, expected] of [
      [8.1, true],
      [7.8, false],
      [7.2, false],
      [0, true],
    ]) {
      await pushAll(company.worker, [
        answer(job, "pH", { numberValue, outOfRange: !expected }, id),
      ]);
      const [result] = (await pull(company.owner)).results;
      assert.deepEqual(
        [result.numberValue, result.outOfRange],
        [numberValue, expected],
      );
    }
  });

  test("an answer that arrives after its replacement does not undo it", async () => {
    const job = await scheduleJob(company);
    const id = randomUUID();
    const at = (minute) => ({ recordedAt: `2027-01-01T10:0${minute}:00Z` });
    const reading = (numberValue, minute) =>
      answer(job, "pH", { numberValue, ...at(minute) }, id);
    await pushAll(company.worker, [reading(7.4, 2), reading(9, 1)]);
    assert.equal((await pull(company.owner)).results[0].numberValue, 7.4);

    const cleared = { ...answer(job, "pH", at(4), id), op: "delete" };
    await pushAll(company.worker, [cleared, reading(8.1, 3)]);
    assert.deepEqual((await pull(company.owner)).results, []);
  });

  test("a change keeps the fields that it does not name", async () => {
    const site = await addSite(company.owner, { phone: "555-0100" });
    await pushAll(company.dispatcher, [
      item("customer", site.customerId, { notes: "Dog" }),
    ]);
    const [{ name, phone, notes }] = (await pull(company.owner)).customers;
    assert.deepEqual([name, phone, notes], ["Ada Marsh", "555-0100", "Dog"]);
  });

  test("text loses a NUL and half an emoji, on either engine", async () => {
    await addSite(company.owner, { name: " Zoë\u0000 🌴\ud83c " });
    assert.equal((await pull(company.owner)).customers[0].name, "Zoë 🌴");
  });

  test("a worker can't work another's job or change the office's fields", async () => {
    const job = await scheduleJob(company);
    const colleague = await company.hire(randomUUID());
    const theirs = [start(job), answer(job, "pH", { numberValue: 7 })];
    assert.deepEqual(statuses(await push(colleague, theirs)), [
      "rejected",
      "rejected",
    ]);

    const results = await push(company.worker, [
      item("job", job.id, { routeOrder: 9 }),
      complete(job, { routeOrder: 9, assigneeId: colleague.user.id }),
      item("job", job.id, { status: "scheduled" }),
    ]);
    assert.deepEqual(statuses(results), ["rejected", "applied", "rejected"]);
    const [stored] = (await pull(company.owner)).jobs;
    assert.deepEqual(
      [stored.status, stored.routeOrder, stored.assigneeId],
      ["completed", 1, company.worker.user.id],
    );
  });

  test("no id from another company can be written or pointed to", async () => {
    const job = await scheduleJob(company);
    const before = await pull(company.owner);
    const rival = await startCompany(company.server);
    const own = await scheduleJob(rival);

    const results = await push(rival.owner, [
      item("customer", job.site.customerId, { name: "Mine now" }),
      item("customer", job.site.customerId, {}, "delete"),
      item("site", randomUUID(), {
        customerId: job.site.customerId,
        address: "1 A St",
      }),
      item("template", job.templateId, job.template),
      item("job", own.id, { siteId: job.siteId }),
      item("job", own.id, { templateId: job.templateId }),
      item("job", own.id, { assigneeId: job.assigneeId }),
      complete(job),
      answer(job, "pH", { numberValue: 7 }),
    ]);
    assert.deepEqual(statuses(results), Array(9).fill("rejected"));
    assert.deepEqual(await pull(company.owner), before);
  });

  test("work is never filed under a site that the job did not have", async () => {
    const job = await scheduleJob(company);
    const secret = await addSite(company.owner, { name: "Not on this route" });
    const visit = {
      siteId: secret.id,
      templateVersionId: job.template.versionId,
      date: job.date,
    };
    await pushAll(company.worker, [start(job, { visit })]);
    const seen = await pull(company.worker);
    assert.equal(seen.visits[0].siteId, job.siteId);
    assert.deepEqual(
      seen.customers.map(({ name }) => name),
      ["Ada Marsh"],
    );
  });

  test("both workers are notified when a stop moves, and nobody for an answer", async () => {
    const job = await scheduleJob(company);
    const { notifications } = company.server;
    notifications.length = 0;
    await pushAll(company.worker, [
      start(job),
      answer(job, "pH", { numberValue: 7 }),
    ]);
    assert.deepEqual(notifications, []);

    const assigneeId = company.dispatcher.user.id;
    await pushAll(company.owner, [item("job", job.id, { assigneeId })]);
    assert.deepEqual(
      notifications.map(({ workerId }) => workerId),
      [assigneeId, company.worker.user.id],
    );
  });

  test("a time that would not sort as text is refused", async () => {
    const job = await scheduleJob(company);
    const results = await push(company.worker, [
      start(job, { startedAt: "9999-12-31T23:59:59-05:00" }),
      start(job, { startedAt: "0000-01-01T00:00:00+01:00" }),
    ]);
    for (const { message } of results) assert.match(message, /^startedAt/);
  });
});
