import assert from "node:assert/strict";
import { test } from "node:test";
import { takeBackup } from "../../../server/test/support/backup.js";
import { ok } from "../../../server/test/support/server.js";
import { addSite, pull } from "../../../server/test/support/work.js";
import * as data from "../../src/services/database/index.js";
import { dayBoard } from "../../src/services/database/queries/planning.js";
import {
  assertBadge,
  begin,
  jpeg,
  namesOn,
  rowsOf,
  SECOND,
  work,
  workerWithJob,
} from "./support/crew.js";

const UPLOAD = "POST /photos/:id";

/** A worker's phone, two in the office, and a backup from before all that follows. */
async function backedUp(t) {
  const { crew, ...rest } = await workerWithJob(t);
  const desks = [
    await crew.phoneOf(crew.owner),
    await crew.phoneOf(crew.dispatcher),
  ];
  const { restore } = await takeBackup(crew.server.db);
  return { crew, ...rest, desks, restore };
}

async function change(phone, operation, input) {
  await phone.run(operation, input);
  await phone.sync();
}

test("a completion that the backup lacks comes back with its photos, once", async (t) => {
  const { crew, faults, job, phone, restore } = await backedUp(t);
  await work(phone, job);
  await phone.sync();
  const { visits, results, photos } = await pull(crew.owner);
  const bytes = await ok(crew.owner.get(photos[0].remoteUrl));
  await restore();
  assert.deepEqual((await pull(crew.owner)).visits, []);

  await phone.sync();
  assertBadge(phone, 0);
  const after = await pull(crew.owner);
  assert.equal(after.jobs[0].status, "completed");
  assert.deepEqual(
    [after.visits, after.results, after.photos],
    [visits, results, photos],
  );
  assert.deepEqual(await ok(crew.owner.get(photos[0].remoteUrl)), bytes);

  faults.forgetRequests();
  await phone.sync();
  assert.deepEqual(
    faults.requests().map(({ route }) => route),
    ["/sync/pull"],
  );
});

test("a restore is noticed after the server has run past the same revision", async (t) => {
  const { crew, job, phone, desks, restore } = await backedUp(t);
  await change(phone, data.skipJob, { jobId: job.id, reason: "Gate locked" });
  await addSite(crew.owner, { name: "Lost" });
  await desks[0].sync();
  await restore();
  for (const name of ["B", "C", "D"]) await addSite(crew.owner, { name });

  await phone.sync();
  await desks[0].sync();
  assert.equal((await rowsOf(desks[0], "jobs"))[0].status, "skipped");
  assert.deepEqual(await namesOn(desks[0]), ["Ada Marsh", "B", "C", "D"]);
});

test("a lost answer or upload is noticed though no download followed it", async (t) => {
  const { crew, faults, job, phone } = await workerWithJob(t);
  const visit = await begin(phone, job);
  await visit.photo();
  await phone.sync();
  await phone.sync();
  const beforeAnswer = await takeBackup(crew.server.db);
  await visit.answer("pH", { numberValue: 7.4 });
  await phone.wait(SECOND);
  await beforeAnswer.restore();
  await phone.sync();
  assert.equal((await pull(crew.owner)).results.length, 1);

  const upload = faults.hold(UPLOAD);
  const { id } = await visit.photo(jpeg());
  await phone.session.workplaces().syncNow();
  await upload.arrived;
  const beforeBytes = await takeBackup(crew.server.db);
  upload.release();
  await phone.idle();
  await beforeBytes.restore();
  faults.forgetRequests();
  await phone.sync();
  await ok(crew.owner.get(`/photos/${id}`));
  assert.equal(faults.requests(UPLOAD).length, 1, "the backup had the other");
});

test("resent edits undo no newer ones, whichever phone is back first", async (t) => {
  const { crew, job, desks, restore } = await backedUp(t);
  const [early, late] = desks;
  const customer = { id: job.site.customerId };
  const named = (name) => ({
    ...job.template,
    content: { ...job.template, name },
  });
  await early.run(data.saveCustomer, { ...customer, notes: "1", phone: "1" });
  await early.run(data.saveJob, { id: job.id, routeOrder: 5 });
  await change(early, data.saveTemplate, named("Older"));
  await late.run(data.saveCustomer, { ...customer, notes: "2" });
  await change(late, data.saveTemplate, named("Newer"));
  await restore();
  await change(late, data.saveJob, { id: job.id, routeOrder: 7 });

  await early.sync();
  const { customers, jobs, templates } = await pull(crew.owner);
  assert.deepEqual(
    [customers[0].notes, customers[0].phone, jobs[0].routeOrder],
    ["2", "1", 7],
  );
  assert.ok(templates.some(({ name }) => name === "Older"));
  assert.equal((await early.read(data.listTemplates))[0].name, "Newer");
});

test("work waits for the reassignment and the reopen that it followed", async (t) => {
  const { crew, job, phone, desks } = await backedUp(t);
  const relief = await crew.hire("Rita Relief");
  const reliefPhone = await crew.phoneOf(relief);
  const backup = await takeBackup(crew.server.db);
  await change(phone, data.skipJob, { jobId: job.id, reason: "Gate locked" });
  await desks[0].sync();
  await desks[0].run(data.reopenJob, job);
  await change(desks[0], data.saveJob, {
    id: job.id,
    assigneeId: relief.user.id,
  });
  await reliefPhone.sync();
  await work(reliefPhone, job);
  await reliefPhone.sync();
  await backup.restore();

  await reliefPhone.sync();
  assertBadge(reliefPhone, 7, 0);
  for (const each of [desks[0], reliefPhone, phone]) await each.sync();
  assertBadge(reliefPhone, 0);
  const { jobs, visits } = await pull(crew.owner);
  assert.deepEqual([jobs[0].run, jobs[0].status], [2, "completed"]);
  assert.deepEqual(visits.map(({ run, status }) => [run, status]).sort(), [
    [1, "skipped"],
    [2, "completed"],
  ]);
});

test("rows that only the lost database had leave a phone that is mid-visit", async (t) => {
  const { faults, job, phone, desks, restore } = await backedUp(t);
  const [desk] = desks;
  await begin(desk, job);
  await work(phone, job);
  await phone.sync();
  await desk.sync();
  assert.equal((await rowsOf(desk, "siteMemories")).length, 1);
  await restore();
  await desk.run(data.saveSite, { id: job.siteId, accessNotes: "Unsent" });
  faults.fail("POST /sync/push", 503);

  await desk.sync();
  for (const table of ["siteMemories", "results", "photos"]) {
    assert.deepEqual(await rowsOf(desk, table), []);
  }
  assert.equal((await rowsOf(desk, "visits")).length, 1);
});

test("a clock that jumps during a pull drops no work that a restore needs", async (t) => {
  const { crew, faults, job, phone, restore } = await backedUp(t);
  await change(phone, data.skipJob, { jobId: job.id, reason: "Gate locked" });
  const reply = faults.hold("/sync/pull", { afterCommit: true, times: 1 });
  const syncing = phone.sync();
  await reply.arrived;
  phone.clock.advance({ years: 1 });
  reply.release();
  await syncing;
  await restore();

  await phone.sync();
  assert.equal((await pull(crew.owner)).jobs[0].status, "skipped");
});

test("a visit to a job that the backup lacks keeps its site, but not its memory", async (t) => {
  const { crew, phone, restore } = await backedUp(t);
  const first = await crew.schedule();
  const second = await crew.schedule({ site: first.site });
  await phone.sync();
  await work(phone, first);
  const visit = await begin(phone, second);
  await phone.sync();
  assert.equal((await rowsOf(phone, "siteMemories")).length, 1);
  await restore();

  await phone.sync();
  assert.equal((await phone.read(data.loadVisit, visit)).site.id, first.siteId);
  assert.deepEqual(await rowsOf(phone, "siteMemories"), []);
});

test("stops moved to someone whom the backup lacks stay on the board", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  const done = await crew.schedule();
  const desk = await crew.phoneOf(crew.owner);
  const { restore } = await takeBackup(crew.server.db);
  const nico = await crew.hire("Nico New");
  for (const { id } of [job, done]) {
    await change(desk, data.saveJob, { id, assigneeId: nico.user.id });
  }
  await restore();
  await phone.sync();
  await change(phone, data.skipJob, { jobId: done.id, reason: "Gate locked" });
  await desk.sync();

  const idsOf = (stops) => stops.map((stop) => stop.job.id);
  const board = await desk.read(dayBoard, { date: job.date, today: job.date });
  assert.deepEqual(idsOf(board.needWorker), [job.id]);
  assert.deepEqual(idsOf(board.routes[0].stops), [done.id]);
  assert.equal(board.routes[0].member.displayName, "Former member");
  assertBadge(desk, 2, 2);

  const assigneeId = crew.dispatcher.user.id;
  await change(desk, data.saveJob, { id: job.id, assigneeId });
  await desk.retry();
  assertBadge(desk, 1, 1);
  const { jobs } = await pull(crew.owner);
  assert.equal(jobs.find(({ id }) => id === job.id).assigneeId, assigneeId);
});
