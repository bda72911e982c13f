import assert from "node:assert/strict";
import { test } from "node:test";
import { format, subDays } from "date-fns";
import { FIVE_STEPS } from "../../../server/test/support/work.js";
import * as data from "../../src/services/database/index.js";
import { begin, startCrew, work, workerWithJob } from "./support/crew.js";

// West of UTC, so that the evening is already tomorrow on the server.
process.env.TZ = "America/Los_Angeles";

/** Calls `spy(sql, params)` before each statement. */
const spying = (spy) => (driver) => ({
  ...driver,
  async open(name, key) {
    const connection = await driver.open(name, key);
    async function query(sql, params) {
      spy(sql, params);
      return connection.query(sql, params);
    }
    return { ...connection, query };
  },
});

const nextId = async (phone) =>
  (await phone.read(data.nextJob, { date: phone.today() }))?.job.id;

test("the next job is the first open one, unless one is started on any day", async (t) => {
  const crew = await startCrew(t);
  const date = format(subDays(new Date(), 1), "yyyy-MM-dd");
  const yesterdays = await crew.schedule({ date });
  const tenth = await crew.schedule({ routeOrder: 10 });
  const second = await crew.schedule({ routeOrder: 2 });
  const phone = await crew.phoneOf(crew.worker);
  assert.equal(await nextId(phone), second.id);
  const [left] = await phone.read(data.unfinishedStops, {
    date: phone.today(),
  });
  assert.equal(left.job.id, yesterdays.id);

  for (const job of [yesterdays, tenth]) {
    const visit = await begin(phone, job);
    assert.equal(await nextId(phone), job.id);
    await visit.finish();
  }
  await work(phone, second);
  assert.equal(await nextId(phone), undefined);
});

test("at 17:30 on 10 March in Los Angeles, today is the 10th", async (t) => {
  const crew = await startCrew(t);
  const job = await crew.schedule({ date: "2027-03-10" });
  await crew.schedule({ date: "2027-03-11" });
  const phone = await crew.phoneOf(crew.worker);
  for (const { clock } of [phone, crew.server]) clock.set("2027-03-11T01:30Z");
  await phone.sync();
  assert.equal(await nextId(phone), job.id);
  assert.equal((await work(phone, job)).date, "2027-03-10");
});

test("a live query runs again only for the tables that it read", async (t) => {
  const { job, phone } = await workerWithJob(t);
  const seen = [];
  const stop = phone.state.db.watch(data.nextJob, job, ({ data: next }) =>
    seen.push(next.job.status),
  );
  const visit = await begin(phone, job);
  await visit.answer("pH", { numberValue: 7.4 });
  await visit.photo();
  stop();
  await visit.finish();
  assert.deepEqual(seen, ["scheduled", "started"]);
});

test("launch, a visit and an idle sync read through no table that grows with the company", async (t) => {
  const crew = await startCrew(t);
  const job = await crew.schedule({ worker: crew.owner });
  const statements = new Map();
  const wrapDriver = spying((sql, params) => statements.set(sql, params));
  const phone = await crew.phoneOf(crew.owner, { wrapDriver });
  statements.clear();
  await phone.relaunch();
  await nextId(phone);
  await phone.read(data.dayRoute, job);
  await phone.read(data.loadVisit, { visitId: (await work(phone, job)).id });
  await phone.sync();

  const large = /^SCAN (customers|sites|jobs|visits|results|photos|outbox)\b/;
  for (const [sql, params] of [...statements]) {
    if (!/^(SELECT|DELETE|\s)/.test(sql)) continue;
    const plan = await phone.read((tx) =>
      tx.sql(`EXPLAIN QUERY PLAN ${sql}`, params),
    );
    assert.ok(!plan.some(({ detail }) => large.test(detail)), sql);
  }
});

test("search finds a customer by name, phone or address, however it is typed", async (t) => {
  const crew = await startCrew(t);
  const phone = await crew.phoneOf(crew.owner);
  const save = (fields) => phone.run(data.saveCustomer, fields);
  const zoe = await save({ name: "Zoë O'Neil", phone: "(602) 555-0134" });
  await save({ name: "100% Pools" });
  await phone.run(data.saveSite, { customerId: zoe.id, address: "4 Elm St." });
  const found = async (text) =>
    (await phone.read(data.searchCustomers, { text })).map(({ name }) => name);

  for (const text of ["ZOE", "oneil", " 555-0134", "602 555", "elm zoë"]) {
    assert.deepEqual(await found(text), [zoe.name], text);
  }
  assert.deepEqual(await found(""), ["100% Pools", zoe.name]);
  await phone.run(data.deleteCustomer, zoe);
  assert.deepEqual(await found("elm"), []);
});

test("the office queues only what changed, and a bulk change is all or nothing", async (t) => {
  const crew = await startCrew(t);
  const job = await crew.schedule();
  const phone = await crew.phoneOf(crew.dispatcher);
  const moved = { id: job.id, assigneeId: crew.owner.user.id };
  await assert.rejects(phone.run(data.saveJobs, [moved, { date: "Monday" }]));
  await phone.run(data.saveJob, job);
  assert.deepEqual(await phone.read(data.syncQueue), []);

  await phone.run(data.saveJob, { ...job, windowStart: "09:00" });
  const [{ payload }] = await phone.read(data.syncQueue);
  assert.deepEqual(payload, { windowStart: "09:00" });

  const content = { ...FIVE_STEPS, name: "Newer" };
  await phone.run(data.saveTemplate, { id: job.templateId, content });
  const copy = { ...job, id: undefined, routeOrder: undefined };
  const saved = await phone.run(data.saveJob, copy);
  assert.deepEqual([saved.templateVersion, saved.routeOrder], [2, 2]);
});
