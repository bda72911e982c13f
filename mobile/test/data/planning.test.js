import assert from "node:assert/strict";
import { test } from "node:test";
import { copyId, dayAfter } from "../../../rules/index.js";
import { ok } from "../../../server/test/support/server.js";
import {
  addSite,
  FIVE_STEPS,
  item,
  pull,
  pushAll,
  saveTemplate,
  skip,
  today,
} from "../../../server/test/support/work.js";
import {
  dayRoute,
  deleteJob,
  deleteSite,
  saveJob,
  saveSite,
  searchCustomers,
} from "../../src/services/database/index.js";
import { deleteCustomerWithJobs } from "../../src/services/database/operations/customers.js";
import {
  copyJobs,
  moveJobs,
  scheduleJob,
} from "../../src/services/database/operations/planning.js";
import {
  dayBoard,
  jobChoices,
} from "../../src/services/database/queries/planning.js";
import { assertBadge, startCrew } from "./support/crew.js";

const TODAY = today();
const NEXT_WEEK = dayAfter(TODAY, 7);
const A_WEEK_ON = { from: TODAY, to: TODAY, days: 7 };

const names = (stops) => stops.map(({ customer }) => customer.name);

const routeOn = async (phone, { user }, date = TODAY) =>
  names(await phone.read(dayRoute, { date, assigneeId: user.id }));

/** Walt's route today is Ada, Ben and Cy, on one checklist. */
async function crewWithRoute(t) {
  const crew = await startCrew(t);
  const template = await saveTemplate(crew.owner);
  const jobs = [];
  for (const [at, customer] of ["Ada", "Ben", "Cy"].entries()) {
    jobs.push(await crew.schedule({ customer, template, routeOrder: at + 1 }));
  }
  return { crew, template, jobs };
}

test("copies keep their order and take the newest checklist version", async (t) => {
  const { crew, template } = await crewWithRoute(t);
  await saveTemplate(crew.owner, { ...FIVE_STEPS, name: "v2" }, template.id);
  const phone = await crew.phoneOf(crew.owner);

  assert.equal(await phone.run(copyJobs, A_WEEK_ON), 3);
  assert.equal(await phone.run(copyJobs, A_WEEK_ON), 0);
  await phone.sync();

  const worker = await crew.phoneOf(crew.worker);
  const stops = await worker.read(dayRoute, { date: NEXT_WEEK });
  assert.deepEqual(names(stops), ["Ada", "Ben", "Cy"]);
  assert.deepEqual(
    stops.map(({ job }) => job.templateVersion),
    [2, 2, 2],
  );
});

test("a second phone's copy makes no duplicates and undoes no edits", async (t) => {
  const { crew, jobs } = await crewWithRoute(t);
  const first = await crew.phoneOf(crew.owner);
  const second = await crew.phoneOf(crew.dispatcher);
  const [ada, ben] = jobs.map((job) => copyId(job, 7));

  await first.run(copyJobs, A_WEEK_ON);
  await first.run(saveJob, { id: ada, assigneeId: crew.owner.user.id });
  await first.run(deleteJob, { id: ben });
  await first.sync();
  assert.equal(await second.run(copyJobs, A_WEEK_ON), 3);
  await second.sync();
  await first.sync();

  for (const phone of [first, second]) {
    assertBadge(phone, 0);
    assert.deepEqual(await routeOn(phone, crew.owner, NEXT_WEEK), ["Ada"]);
    assert.deepEqual(await routeOn(phone, crew.worker, NEXT_WEEK), ["Cy"]);
    assert.equal(await phone.run(copyJobs, A_WEEK_ON), 0);
  }
});

test("a deleted copy stays deleted when a phone that never saw it copies", async (t) => {
  const { crew, jobs } = await crewWithRoute(t);
  const first = await crew.phoneOf(crew.owner);
  await first.run(copyJobs, A_WEEK_ON);
  await first.run(deleteJob, { id: copyId(jobs[0], 7) });
  await first.sync();

  const late = await crew.phoneOf(crew.dispatcher);
  await late.run(copyJobs, A_WEEK_ON);
  await late.sync();
  assert.deepEqual(await routeOn(late, crew.worker, NEXT_WEEK), ["Ben", "Cy"]);
});

test("a new job can go between two stops", async (t) => {
  const { crew, template } = await crewWithRoute(t);
  const site = await addSite(crew.owner, { name: "Dot" });
  const phone = await crew.phoneOf(crew.owner);
  await phone.run(scheduleJob, {
    siteId: site.id,
    templateId: template.id,
    assigneeId: crew.worker.user.id,
    date: TODAY,
    place: 1,
  });
  await phone.sync();
  const worker = await crew.phoneOf(crew.worker);
  assert.deepEqual(await routeOn(worker, crew.worker), [
    "Ada",
    "Dot",
    "Ben",
    "Cy",
  ]);
});

test("moved stops go last, and one finished meanwhile stays", async (t) => {
  const { crew, jobs } = await crewWithRoute(t);
  await crew.schedule({ customer: "Own", worker: crew.owner, routeOrder: 5 });
  await pushAll(crew.worker, [skip(jobs[1], "Gate locked")]);
  const phone = await crew.phoneOf(crew.owner);

  const ids = jobs.map(({ id }) => id);
  const move = { ids, assigneeId: crew.owner.user.id, date: null };
  assert.equal(await phone.run(moveJobs, move), 2);
  assert.deepEqual(await routeOn(phone, crew.owner), ["Own", "Ada", "Cy"]);
  assert.deepEqual(await routeOn(phone, crew.worker), ["Ben"]);
});

test("the board keeps overdue stops and a removed member's in sight, once each", async (t) => {
  const crew = await startCrew(t);
  const leaver = await crew.hire("Lee Leaver");
  const yesterday = dayAfter(TODAY, -1);
  await crew.schedule({ customer: "Overdue", date: yesterday });
  const skipped = await crew.schedule({ customer: "Skipped", date: yesterday });
  await pushAll(crew.worker, [skip(skipped, "Gate locked")]);
  await crew.schedule({ customer: "Due" });
  for (const date of [yesterday, TODAY, NEXT_WEEK]) {
    await crew.schedule({ customer: date, worker: leaver, date });
  }
  await ok(crew.owner.delete(`/members/${leaver.user.id}`));

  const phone = await crew.phoneOf(crew.owner);
  const board = await phone.read(dayBoard, { date: TODAY, today: TODAY });
  assert.deepEqual(names(board.earlier), ["Overdue"]);
  assert.deepEqual(names(board.needWorker), [yesterday, TODAY, NEXT_WEEK]);
  assert.deepEqual(
    board.routes.map(({ stops }) => names(stops)),
    [["Due"]],
  );
});

test("a new job is like the site's last one, but never a removed member's", async (t) => {
  const crew = await startCrew(t);
  const last = await crew.schedule({ windowStart: "08:00" });
  await crew.schedule({ worker: crew.dispatcher });
  const phone = await crew.phoneOf(crew.owner);
  const suggest = async () =>
    (await phone.read(jobChoices, { siteId: last.siteId })).suggested;

  const { templateId, assigneeId, windowStart } = await suggest();
  assert.deepEqual(
    [templateId, assigneeId, windowStart],
    [last.templateId, crew.worker.user.id, "08:00"],
  );
  await ok(crew.owner.delete(`/members/${crew.worker.user.id}`));
  await phone.sync();
  assert.notEqual((await suggest()).assigneeId, crew.worker.user.id);
});

test("a new address drops even a pin that this phone has not seen", async (t) => {
  const crew = await startCrew(t);
  const { id } = await addSite(crew.owner, { lat: null, lng: null });
  const phone = await crew.phoneOf(crew.owner);
  await pushAll(crew.dispatcher, [item("site", id, { lat: 1, lng: 2 })]);

  await phone.run(saveSite, { id, address: "9 Elm St", lat: null, lng: null });
  await phone.sync();
  const [site] = (await pull(crew.dispatcher)).sites;
  assert.deepEqual([site.address, site.lat ?? null], ["9 Elm St", null]);
});

test("search follows a site that is changed, handed on or deleted", async (t) => {
  const crew = await startCrew(t);
  const { id } = await addSite(crew.owner, {
    name: "Ada",
    address: "4 Oak Ln",
  });
  const { customerId } = await addSite(crew.owner, { name: "Ben" });
  const phone = await crew.phoneOf(crew.owner);
  const found = async (text) =>
    (await phone.read(searchCustomers, { text })).map(({ name }) => name);

  assert.deepEqual(await found("oak ada"), ["Ada"]);
  await phone.run(saveSite, { id, address: "9 Elm St" });
  assert.deepEqual([await found("oak"), await found("elm")], [[], ["Ada"]]);
  await phone.run(saveSite, { id, customerId });
  assert.deepEqual(await found("elm"), ["Ben"]);
  await phone.run(deleteSite, { id });
  assert.deepEqual([await found("elm"), await found("heron")], [[], ["Ben"]]);
});

test("search takes a street's long or short form, and either way to write and", async (t) => {
  const crew = await startCrew(t);
  const [bob, cy] = ["Bob & Mary", "Cy and Di"];
  await addSite(crew.owner, { name: bob, address: "12 N. Penstock Dr., Mesa" });
  await addSite(crew.owner, { name: cy, address: "3 Dryden Road" });
  const phone = await crew.phoneOf(crew.owner);

  for (const [text, name] of [
    ["penstock drive", bob],
    ["north penstock dri", bob],
    ["drive", bob],
    ["dryden rd", cy],
    ["bob and mary", bob],
    ["bob & mary", bob],
    ["cy & di", cy],
  ]) {
    const found = await phone.read(searchCustomers, { text });
    assert.deepEqual(
      found.map((each) => each.name),
      [name],
      text,
    );
  }
});

test("deleting a customer takes its scheduled jobs and keeps the finished", async (t) => {
  const crew = await startCrew(t);
  const done = await crew.schedule();
  await crew.schedule({ site: done.site, date: NEXT_WEEK });
  const other = await crew.schedule({ customer: "Ben" });
  await pushAll(crew.worker, [skip(done, "Gate locked")]);
  const phone = await crew.phoneOf(crew.owner);

  await phone.run(deleteCustomerWithJobs, { id: done.site.customerId });
  await phone.sync();
  const { jobs } = await pull(crew.worker);
  assert.deepEqual(jobs.map(({ id }) => id).sort(), [done.id, other.id].sort());
});
