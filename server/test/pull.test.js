import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { dayAfter } from "../../rules/index.js";
import { decodeCursor, encodeCursor } from "../services/pull/cursor.js";
import { companyForEachTest } from "./support/company.js";
import { ok, refused, startCompany } from "./support/server.js";
import {
  addSite,
  answer,
  complete,
  item,
  pull,
  pushAll,
  scheduleJob,
  start,
  today,
} from "./support/work.js";

const ids = (rows) => rows.map(({ id }) => id).sort();
const inDays = (days) => dayAfter(today(), days);

describe("pull", () => {
  const company = companyForEachTest();

  test("a worker reads no customer outside their own jobs", async () => {
    const { owner, worker } = company;
    const own = await scheduleJob(company, { customer: "On my route" });
    const theirs = await scheduleJob(company, {
      customer: "Hidden one",
      worker: owner,
    });
    await scheduleJob(company, { customer: "Hidden two", date: inDays(20) });
    const first = await pull(worker);
    await addSite(owner, { name: "Hidden three" });
    await pushAll(owner, [
      item("customer", theirs.site.customerId, { notes: "Hidden four" }),
      item("customer", own.site.customerId, { notes: "Call first" }),
      answer(theirs, "Notes", { text: "Hidden five" }),
      complete(theirs),
    ]);
    const second = await pull(worker, { since: first.cursor });

    assert.doesNotMatch(JSON.stringify([first, second]), /Hidden|Olive/);
    assert.deepEqual(ids(first.jobs), [own.id]);
    assert.deepEqual(
      [second.customers[0].notes, second.gone],
      ["Call first", []],
    );
  });

  test("an unjoined or removed person gets only their own membership", async () => {
    const { worker } = company;
    await scheduleJob(company);
    const { cursor } = await pull(worker);
    await ok(company.owner.delete(`/members/${worker.user.id}`));
    const [page] = (await pull(worker, { since: cursor })).pages;
    assert.deepEqual(Object.keys(page), ["cursor", "more", "memberships"]);
    assert.deepEqual(
      page.memberships.map(({ active }) => active),
      [false],
    );

    const [empty] = (await pull(await company.server.signIn(randomUUID())))
      .pages;
    assert.deepEqual(Object.keys(empty), ["cursor", "more"]);
  });

  test("an idle pull is under 200 bytes", async () => {
    await scheduleJob(company);
    const { cursor } = await pull(company.worker);
    const [page] = (await pull(company.worker, { since: cursor })).pages;
    assert.deepEqual(page, { cursor, more: false });
    assert.ok(JSON.stringify(page).length < 200);
  });

  test("a job that enters the view brings all it needs, and one that leaves is gone", async () => {
    const { owner, worker } = company;
    const job = await scheduleJob(company, { worker: owner });
    const before = await pull(worker);
    await pushAll(owner, [item("job", job.id, { assigneeId: worker.user.id })]);
    const entered = await pull(worker, { since: before.cursor });
    assert.deepEqual(
      [entered.jobs, entered.sites, entered.customers, entered.templates].map(
        ids,
      ),
      [[job.id], [job.siteId], [job.site.customerId], [job.templateId]],
    );

    await pushAll(owner, [item("job", job.id, { assigneeId: owner.user.id })]);
    const left = await pull(worker, { since: entered.cursor });
    assert.deepEqual(
      [left.jobs, left.gone],
      [[], [{ entity: "job", id: job.id }]],
    );
  });

  test("the window moves with the day, and a started job stays in it", async () => {
    const { worker } = company;
    const leaving = await scheduleJob(company, { date: inDays(-7) });
    const started = await scheduleJob(company, { date: inDays(-7) });
    const entering = await scheduleJob(company, { date: inDays(15) });
    await pushAll(worker, [start(started)]);
    const before = await pull(worker);
    assert.deepEqual(ids(before.jobs), ids([leaving, started]));

    company.server.clock.advance({ days: 1 });
    const after = await pull(worker, {
      since: before.cursor,
      today: inDays(1),
    });
    assert.deepEqual(ids(after.gone), [leaving.id]);
    assert.ok(ids(after.sites).includes(entering.siteId));
  });

  test("a phone's own answers come back only when the server changed them", async () => {
    const { worker } = company;
    const job = await scheduleJob(company);
    const { cursor } = await pull(worker);
    await pushAll(worker, [
      answer(job, "Skimmed", { boolValue: true }),
      answer(job, "pH", { numberValue: 8.1 }),
    ]);
    const { results } = await pull(worker, { since: cursor });
    assert.deepEqual(
      results.map(({ outOfRange }) => outOfRange),
      [true],
    );
    assert.equal((await pull(worker)).results.length, 2);
  });

  test("the first page is today's route, whole, and paging loses nothing", async () => {
    const { owner } = company;
    const job = await scheduleJob(company, { worker: owner, date: inDays(-1) });
    const many = Array.from({ length: 900 }, (_, n) =>
      item("customer", randomUUID(), { name: `No. ${n}` }),
    );
    await pushAll(owner, many);
    const todays = await scheduleJob(company, { worker: owner });

    const first = await ok(owner.get(`/sync/pull?today=${today()}`));
    assert.deepEqual([first.more, ids(first.jobs)], [true, [todays.id]]);
    assert.ok(ids(first.sites).includes(todays.siteId));
    assert.ok(ids(first.customers).includes(todays.site.customerId));

    const sent = first.customers.at(-1);
    await pushAll(owner, [
      item("customer", sent.id, { name: "Renamed meanwhile" }),
    ]);
    const rest = await pull(owner, { since: first.cursor });
    assert.equal(
      new Set(ids([...first.customers, ...rest.customers])).size,
      902,
    );
    assert.ok(ids(rest.jobs).includes(job.id));
    const next = await pull(owner, { since: rest.cursor });
    assert.equal(next.customers[0].name, "Renamed meanwhile");
  });

  test("a new role, or a cursor from elsewhere, starts the download again", async () => {
    const { owner, dispatcher } = company;
    await scheduleJob(company);
    const { cursor } = await pull(dispatcher);
    await ok(owner.patch(`/members/${dispatcher.user.id}`, { role: "worker" }));
    const foreign = await pull((await startCompany(company.server)).worker);
    for (const since of [cursor, foreign.cursor, "nonsense"]) {
      const seen = await pull(dispatcher, { since });
      assert.deepEqual([seen.pages[0].reset, seen.customers], [true, []]);
    }
  });

  test("a deleted customer is gone, unless a job still needs it", async () => {
    const { owner } = company;
    const unused = await addSite(owner);
    const job = await scheduleJob(company);
    await pushAll(company.worker, [start(job)]);
    const { cursor } = await pull(owner);
    await pushAll(
      owner,
      [unused, job.site].map(({ customerId }) =>
        item("customer", customerId, {}, "delete"),
      ),
    );
    const changes = await pull(owner, { since: cursor });
    assert.deepEqual(ids(changes.gone), [unused.id, unused.customerId].sort());
    for (const { customers } of [changes, await pull(owner)]) {
      assert.deepEqual(ids(customers), [job.site.customerId]);
      assert.ok(customers[0].deletedAt);
    }
  });

  test("the office reads an old job on demand", async () => {
    const job = await scheduleJob(company, { date: inDays(-200) });
    await pushAll(company.worker, [
      answer(job, "pH", { numberValue: 7.4 }),
      complete(job),
    ]);
    assert.deepEqual((await pull(company.owner)).jobs, []);
    const rival = await startCompany(company.server);
    await refused(rival.owner.get(`/jobs/${job.id}`), 404, "not_found");

    const old = await ok(company.dispatcher.get(`/jobs/${job.id}`));
    assert.deepEqual(
      [old.results[0].numberValue, old.customers[0].name],
      [7.4, "Ada Marsh"],
    );
  });

  test("a cursor that names another day does not move the window there", async () => {
    const { worker } = company;
    await scheduleJob(company, { date: inDays(-60) });
    const { scope, held } = decodeCursor((await pull(worker)).cursor);
    const since = encodeCursor({ scope, goal: { ...held, day: inDays(-60) } });
    const seen = await pull(worker, { since });
    assert.deepEqual([seen.pages[0].reset, seen.customers], [true, []]);
  });

  test("a cursor whose place does not fit its list is no failure", async () => {
    const { worker } = company;
    const { scope, held } = decodeCursor((await pull(worker)).cursor);
    const after = { date: today(), id: randomUUID() };
    const since = encodeCursor({ scope, goal: held, list: 0, after });
    assert.equal((await pull(worker, { since })).memberships.length, 1);
  });
});
