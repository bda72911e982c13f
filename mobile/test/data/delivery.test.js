import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { pull, saveTemplate } from "../../../server/test/support/work.js";
import {
  hasDownloaded,
  loadVisit,
  nextJob,
  skipJob,
  syncQueue,
} from "../../src/services/database/index.js";
import { record } from "../../src/services/database/outbox.js";
import {
  assertBadge,
  begin,
  MINUTE,
  SECOND,
  startCrew,
  work,
  workerWithJob,
} from "./support/crew.js";

const PUSH = "POST /sync/push";

const statusOf = async (crew, { id }) =>
  (await pull(crew.owner)).jobs.find((job) => job.id === id).status;

test("work done offline survives a relaunch and then reaches the office", async (t) => {
  const { crew, faults, job, phone } = await workerWithJob(t);
  phone.online = false;
  faults.disconnect("*");
  await work(phone, job);
  await phone.relaunch();
  assertBadge(phone, 7);
  await phone.wait(200 * MINUTE);
  const queue = await phone.read(syncQueue);
  assert.deepEqual([...new Set(queue.map(({ attempts }) => attempts))], [0]);

  phone.online = true;
  faults.clear();
  await phone.sync();
  assertBadge(phone, 0);
  const { jobs, results, photos } = await pull(crew.owner);
  assert.equal(jobs[0].status, "completed");
  assert.equal(results.length, 3);
  assert.equal(photos.filter(({ remoteUrl }) => remoteUrl).length, 2);
});

test("failures back off at 5 s, 30 s, 2 min and 10 min, and the tenth shows Error", async (t) => {
  const { faults, job, phone } = await workerWithJob(t);
  faults.fail(PUSH, 503);
  const visit = await begin(phone, job);
  const tries = () => faults.requests(PUSH).length;
  const waits = [SECOND, 5 * SECOND, 30 * SECOND, 2 * MINUTE];
  while (waits.length < 10) waits.push(10 * MINUTE);

  for (const [before, wait] of waits.entries()) {
    await phone.wait(wait - 1);
    assert.equal(tries(), before);
    assertBadge(phone, 1, 0);
    await phone.wait(1);
    assert.equal(tries(), before + 1);
  }
  assertBadge(phone, 1, 1);

  await visit.answer("Skimmed", { boolValue: true });
  await phone.wait(MINUTE);
  assert.equal(tries(), 10, "a write does not cut the backoff short");
  faults.clear();
  await phone.wait(9 * MINUTE);
  assertBadge(phone, 0, 0);
});

test("foregrounding syncs at once, in a backoff and when the system claims to be offline", async (t) => {
  const { crew, faults, job, phone } = await workerWithJob(t);
  faults.fail(PUSH, 500);
  await begin(phone, job);
  await phone.wait(5 * MINUTE);
  faults.clear();
  phone.online = false;
  await phone.sync();
  assert.equal(await statusOf(crew, job), "started");
});

test("a day's 450 writes go up in one gzipped request", async (t) => {
  const crew = await startCrew(t);
  const steps = Array.from({ length: 16 }, (_, n) => ({
    type: "reading",
    label: `Reading ${n}`,
  }));
  const template = await saveTemplate(crew.owner, { name: "Day", steps });
  const jobs = [];
  while (jobs.length < 25) jobs.push(await crew.schedule({ template }));
  const phone = await crew.phoneOf(crew.worker);
  for (const job of jobs) {
    const visit = await begin(phone, job);
    for (const { label } of steps) {
      await visit.answer(label, { numberValue: 7.4 });
    }
    await visit.complete();
  }

  crew.faults.forgetRequests();
  await phone.sync();
  const [request, ...others] = crew.faults.requests(PUSH);
  assert.deepEqual([request.body.items.length, others.length], [450, 0]);
  assert.equal(request.headers["content-encoding"], "gzip");
  assert.ok(Number(request.headers["content-length"]) < 12_000);
  assertBadge(phone, 0);
  assert.equal((await pull(crew.owner)).results.length, 400);
});

test("an idle sync is one request, and an answer is sent without a download", async (t) => {
  const { faults, job, phone } = await workerWithJob(t);
  const routes = () => faults.requests().map(({ route }) => route);
  await phone.wait(5 * MINUTE);
  assert.deepEqual(routes(), ["/sync/pull"]);

  const visit = await begin(phone, job);
  await phone.wait(SECOND);
  faults.forgetRequests();
  await visit.answer("pH", { numberValue: 7.4 });
  await phone.wait(SECOND);
  assert.deepEqual(routes(), ["/sync/push"]);
});

test("a completion whose reply is lost is sent again and changes nothing", async (t) => {
  const { crew, faults, job, phone } = await workerWithJob(t);
  await work(phone, job);
  faults.dropReply(PUSH, { times: 1 });
  faults.disconnect("POST /photos/:id");
  await phone.sync();
  assertBadge(phone, 7);
  const committed = await pull(crew.owner);
  assert.equal(committed.jobs[0].status, "completed");

  await phone.wait(5 * SECOND);
  assertBadge(phone, 2);
  assert.equal((await pull(crew.owner)).cursor, committed.cursor);
});

test("an answer edited while its first version is on the way is not lost", async (t) => {
  const { crew, faults, job, phone } = await workerWithJob(t);
  const visit = await begin(phone, job);
  await visit.answer("pH", { numberValue: 7.1 });
  const reply = faults.hold(PUSH, { afterCommit: true, times: 1 });
  const syncing = phone.sync();
  await reply.arrived;
  await visit.answer("pH", { numberValue: 7.5 });
  reply.release();
  await syncing;
  const { results } = await pull(crew.owner);
  assert.deepEqual(
    results.map(({ numberValue }) => numberValue),
    [7.5],
  );
});

test("a login page, a proxy's 403 and a 429 are not verdicts", async (t) => {
  const { crew, faults, job, phone } = await workerWithJob(t);
  await phone.run(skipJob, { jobId: job.id, reason: "Gate locked" });
  for (const breakIt of [
    () => faults.loginPage("*"),
    () => faults.fail("*", 403),
    () => faults.fail("*", 429),
  ]) {
    breakIt();
    await phone.sync();
    assertBadge(phone, 1, 0);
    faults.clear();
  }
  await phone.wait(5 * SECOND);
  assert.equal(await statusOf(crew, job), "skipped");
});

test("a phone behind a login page has not downloaded yet", async (t) => {
  const crew = await startCrew(t);
  crew.faults.loginPage("*");
  const phone = await crew.phoneOf(crew.worker);
  assert.equal(await phone.read(hasDownloaded), false);
  assert.equal(phone.status.lastSuccessAt, null);
  crew.faults.clear();
  await phone.sync();
  assert.equal(await phone.read(hasDownloaded), true);
  assert.equal(await phone.read(nextJob, { date: phone.today() }), null);
});

test("a refused note shows Error at once, stays readable and holds up nothing", async (t) => {
  let refusing = true;
  const { crew, job, phone } = await workerWithJob(t, {
    hooks: {
      async preHandler({ body }) {
        const note = body?.items?.find(({ payload }) => payload.text);
        if (note && refusing) note.payload.stepId = randomUUID();
      },
    },
  });
  const visit = await begin(phone, job);
  await visit.answer("Notes", { text: "Leak at the pump" });
  await visit.finish();
  await phone.sync();

  assertBadge(phone, 1, 1);
  assert.equal(await statusOf(crew, job), "completed");
  assert.match((await phone.read(syncQueue))[0].lastError, /stepId/);
  const { evaluation } = await phone.read(loadVisit, visit);
  assert.equal(evaluation.items[3].value, "Leak at the pump");

  refusing = false;
  await phone.retry();
  assertBadge(phone, 0, 0);
});

test("an item that must wait holds up only its own job", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  await phone.run(record, {
    entity: "job",
    entityId: randomUUID(),
    payload: { status: "started", run: 1 },
  });
  await phone.sync();
  await work(phone, job);
  await phone.wait(SECOND);
  assert.equal(await statusOf(crew, job), "completed");
  assertBadge(phone, 1, 0);
});

test("an item that fails the whole request is found, and the other jobs go", async (t) => {
  const poisoned = new Set();
  const crashOnPoison = async ({ body }) => {
    if (body?.items?.some(({ entityId }) => poisoned.has(entityId))) {
      throw Object.assign(new Error("Poisoned"), { statusCode: 400 });
    }
  };
  const crew = await startCrew(t, { preHandler: crashOnPoison });
  const [bad, good] = [await crew.schedule(), await crew.schedule()];
  const phone = await crew.phoneOf(crew.worker);
  poisoned.add(bad.id);
  await begin(phone, bad);
  await work(phone, good);
  await phone.wait(MINUTE);
  assert.equal(await statusOf(crew, good), "completed");
  assertBadge(phone, 1, 0);
});

test("a pull leaves unsent work and the open visit as they are", async (t) => {
  const { crew, faults, job, phone } = await workerWithJob(t);
  const visit = await begin(phone, job);
  await visit.answer("pH", { numberValue: 8.1 });
  await phone.sync();
  await visit.finish({ ph: 7.3 });
  await crew.changeJob(job, { routeOrder: 5 });
  faults.fail(PUSH, 503);
  await phone.sync();

  const shown = await phone.read(loadVisit, visit);
  assert.deepEqual(
    [shown.job.routeOrder, shown.job.status, shown.visit.status],
    [5, "completed", "completed"],
  );
  assert.equal(shown.evaluation.items[1].value, 7.3);
});
