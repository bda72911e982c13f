// Items that reach the server later than those that were made after them.
import assert from "node:assert/strict";
import { test } from "node:test";
import { takeBackup } from "../../../server/test/support/backup.js";
import { item, pull, pushAll } from "../../../server/test/support/work.js";
import * as data from "../../src/services/database/index.js";
import { discardRefused } from "../../src/services/database/operations/discard.js";
import { assertBadge, rowsOf, startCrew, work } from "./support/crew.js";

const PUSH = "POST /sync/push";

/** An office phone. `refuse` runs an operation whose item the server rejects once. */
async function deskWithJob(t) {
  let spoils = false;
  const crew = await startCrew(t, {
    async preHandler({ body }) {
      if (spoils && body?.items) body.items.at(-1).entityId = "spoilt";
    },
  });
  const job = await crew.schedule();
  const desk = await crew.phoneOf(crew.owner);
  async function send(operation, input) {
    const result = await desk.run(operation, input);
    await desk.sync();
    return result;
  }
  async function refuse(operation, input) {
    spoils = true;
    const result = await send(operation, input);
    spoils = false;
    return result;
  }
  return { crew, job, desk, send, refuse };
}

test("a refused edit neither hides nor, on Retry, undoes a later one", async (t) => {
  const { crew, job, desk, send, refuse } = await deskWithJob(t);
  const id = job.site.customerId;
  const named = (name) => ({
    ...job.template,
    content: { ...job.template, name },
  });
  await refuse(data.saveCustomer, { id, notes: "Old", phone: "555" });
  await refuse(data.saveTemplate, named("Old"));
  await send(data.saveCustomer, { id, notes: "New" });
  await send(data.saveTemplate, named("New"));
  assert.equal((await rowsOf(desk, "customers"))[0].notes, "New");

  await desk.retry();
  assertBadge(desk, 0);
  const [{ notes, phone }] = (await pull(crew.owner)).customers;
  assert.deepEqual([notes, phone], ["New", "555"]);
  assert.equal((await desk.read(data.listTemplates))[0].name, "New");
});

test("a new job that a later edit passed is still whole for a restore", async (t) => {
  const { crew, job, desk, send, refuse } = await deskWithJob(t);
  const backup = await takeBackup(crew.server.db);
  crew.faults.dropReply(PUSH, { times: 1 });
  const { id } = await send(data.saveJob, { ...job, id: undefined });
  await refuse(() => {});
  await send(data.saveJob, { id, assigneeId: crew.owner.user.id });
  await desk.retry();
  await backup.restore();

  await desk.sync();
  assertBadge(desk, 0);
  const { jobs } = await pull(crew.owner);
  assert.equal(
    jobs.find((row) => row.id === id).assigneeId,
    crew.owner.user.id,
  );
});

test("a delete or an archive waits for the refused item that makes its row", async (t) => {
  const { crew, job, desk, send, refuse } = await deskWithJob(t);
  await send(
    data.deleteCustomer,
    await refuse(data.saveCustomer, { name: "Typo" }),
  );
  const { id } = await refuse(data.saveTemplate, { content: job.template });
  await send(data.archiveTemplate, { id });
  assertBadge(desk, 4, 2);
  assert.equal(desk.status.problem, null);

  await desk.retry();
  assertBadge(desk, 0);
  const { customers, templates } = await pull(crew.owner);
  assert.ok(customers.every(({ name }) => name !== "Typo"));
  assert.equal(templates.find((row) => row.id === id).archived, true);
});

test("discarding a refused customer leaves nothing waiting for it", async (t) => {
  const { desk, send, refuse } = await deskWithJob(t);
  const { id: customerId } = await refuse(data.saveCustomer, { name: "Typo" });
  const site = await send(data.saveSite, { customerId, address: "1 Elm" });
  await send(data.saveSite, { id: site.id, accessNotes: "Gate" });
  for (let left = 3; left > 0; left--) {
    const [oldest] = await desk.read(data.syncQueue);
    await send(discardRefused, oldest);
    assert.equal(desk.status.pending, left - 1);
  }
  assert.equal((await rowsOf(desk, "sites")).length, 1);
});

test("work on a reopened job waits for a refused reopen, and keeps its own run", async (t) => {
  const { crew, job, desk, refuse } = await deskWithJob(t);
  await work(desk, job, { ph: 7.3 });
  await refuse(data.reopenJob, job);
  await work(desk, job, { ph: 7.6 });
  await desk.sync();

  await desk.retry();
  assertBadge(desk, 0);
  const { visits, results } = await pull(crew.owner);
  assert.deepEqual(visits.map(({ run }) => run).sort(), [1, 2]);
  assert.ok(results.every(({ late }) => !late));
});

test("an edit whose reply was lost does not hide a colleague's later one for good", async (t) => {
  const { crew, job, desk, send } = await deskWithJob(t);
  const id = job.site.customerId;
  crew.faults.dropReply(PUSH, { times: 1 });
  await send(data.saveCustomer, { id, notes: "Mine" });
  await pushAll(crew.dispatcher, [item("customer", id, { notes: "Theirs" })]);
  crew.faults.fail(PUSH, 503, { times: 1 });
  await desk.sync();
  assert.equal((await rowsOf(desk, "customers"))[0].notes, "Mine");

  await desk.sync();
  assert.equal((await rowsOf(desk, "customers"))[0].notes, "Theirs");
});

test("a phone that is demoted mid-visit drops a colleague's work on that job", async (t) => {
  const { crew, job, desk } = await deskWithJob(t);
  const setRole = (role) =>
    crew.owner.patch(`/members/${crew.worker.user.id}`, { role });
  await setRole("dispatcher");
  const phone = await crew.phoneOf(crew.worker);
  await phone.run(data.startJob, { jobId: job.id });
  await work(desk, job);
  await desk.sync();
  await phone.sync();
  assert.equal((await rowsOf(phone, "visits")).length, 2);

  await setRole("worker");
  await phone.sync();
  assert.equal((await rowsOf(phone, "visits")).length, 1);
  assert.deepEqual(await rowsOf(phone, "photos"), []);
});
