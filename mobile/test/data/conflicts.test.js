import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "../../../server/test/support/server.js";
import {
  addSite,
  FIVE_STEPS,
  pull,
} from "../../../server/test/support/work.js";
import {
  currentTemplate,
  jobStop,
  loadVisit,
  nextJob,
  openVisits,
  saveDraft,
  saveJob,
  saveTemplate,
  skipJob,
  syncNotices,
  visitDrafts,
} from "../../src/services/database/index.js";
import {
  assertBadge,
  begin,
  namesOn,
  rowsOf,
  work,
  workerWithJob,
} from "./support/crew.js";

const noticesOn = async (phone) =>
  (await phone.read(syncNotices)).map(({ code }) => code);

const wordsOn = async (phone) =>
  (await phone.read(syncNotices)).map(({ message }) => message).join("\n");

const next = (phone) => phone.read(nextJob, { date: phone.today() });

async function officeView(crew, { id }) {
  const { jobs, visits, results } = await pull(crew.owner);
  const visit = visits.find((each) => each.id === id);
  return {
    job: jobs.find((job) => job.id === visit.jobId),
    visit,
    answers: results.filter(({ visitId }) => visitId === id).length,
  };
}

test("the worker's status and the office's order both stand, with no notice", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  await work(phone, job);
  await crew.changeJob(job, { routeOrder: 9 });
  await phone.sync();
  const shown = (await phone.read(jobStop, { jobId: job.id })).job;
  assert.deepEqual([shown.status, shown.routeOrder], ["completed", 9]);
  assert.deepEqual(await noticesOn(phone), []);
});

test("a pull that reorders the route leaves the started job and its draft", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  const { visitId } = await begin(phone, job);
  const { basis } = await phone.read(loadVisit, { visitId });
  await phone.run(saveDraft, { visitId, name: "note", value: "Pump is lo" });
  await crew.schedule({ routeOrder: 0 });
  await crew.changeJob(job, { routeOrder: 9 });
  await phone.sync();
  const stop = await next(phone);
  assert.deepEqual([stop.job.id, stop.visit.basis], [job.id, basis]);
  assert.deepEqual(await phone.read(visitDrafts, { visitId }), {
    note: "Pump is lo",
  });
});

test("a completion from before a reopen is evidence, and the job stays open", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  const visit = await work(phone, job);
  await crew.changeJob(job, { status: "skipped", skipReason: "No answer" });
  await crew.changeJob(job, { status: "scheduled", run: 1 });
  await phone.sync();

  const office = await officeView(crew, visit);
  assert.deepEqual([office.job.status, office.answers], ["scheduled", 3]);
  assert.deepEqual(await noticesOn(phone), ["reopened"]);
  assert.match(
    await wordsOn(phone),
    /reopened the job.*does not change the job/,
  );
  const stop = await next(phone);
  assert.deepEqual([stop.job.run, stop.visit], [2, null]);
  const earlier = await phone.read(loadVisit, { visitId: visit.id });
  assert.equal(earlier.results.length, 3);
});

test("with two people on one job the status only rises, and both visits are kept", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  const office = await crew.phoneOf(crew.dispatcher);
  const skipped = await phone.run(skipJob, { jobId: job.id, reason: "Dog" });
  await work(office, job);
  await office.sync();
  await phone.sync();

  const view = await officeView(crew, skipped);
  assert.deepEqual(
    [view.job.status, view.visit.status],
    ["completed", "skipped"],
  );
  assert.deepEqual(await noticesOn(phone), ["already_finished"]);
  assert.match(await wordsOn(phone), /another phone.*Both visits are kept/);
  assert.equal((await rowsOf(phone, "jobs"))[0].status, "completed");
});

test("a job reassigned mid-visit can be finished, is flagged on both sides, then goes", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  const second = await crew.hire("Sam Second");
  const visit = await begin(phone, job);
  await phone.sync();
  await crew.changeJob(job, { assigneeId: second.user.id });
  await phone.sync();

  assert.equal(await next(phone), null);
  assert.deepEqual(await noticesOn(phone), ["withdrawn"]);
  assert.match(await wordsOn(phone), /no longer on your route.*kept and sent/);
  const [open] = await phone.read(openVisits);
  assert.equal(open.customer.name, "Ada Marsh");

  const finished = await visit.finish();
  await phone.sync();
  await phone.sync();
  const office = await officeView(crew, finished);
  assert.deepEqual(
    [office.job.status, office.job.assigneeId, office.visit.conflicts],
    ["completed", second.user.id, ["reassigned"]],
  );
  const [notice, ...others] = await phone.read(syncNotices);
  assert.deepEqual(
    [notice.code, notice.customerName, others],
    ["reassigned", "Ada Marsh", []],
  );
  assert.match(notice.message, /another worker.*still counts/);
  for (const table of ["jobs", "results", "customers", "sites", "templates"]) {
    assert.deepEqual(await rowsOf(phone, table), [], table);
  }
});

test("a job with unsent work is kept when it leaves the view, and one without is not", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  const untouched = await crew.schedule({ customer: "Ben Reed" });
  await phone.sync();
  const visit = await work(phone, job);
  await crew.changeJob(job, {}, "delete");
  await crew.changeJob(untouched, {}, "delete");
  crew.faults.fail("POST /sync/push", 503);
  await phone.sync();
  assert.deepEqual(await namesOn(phone), ["Ada Marsh"]);
  const kept = await phone.read(loadVisit, { visitId: visit.id });
  assert.equal(kept.evaluation.complete, true);

  crew.faults.clear();
  await phone.sync();
  assert.deepEqual(await noticesOn(phone), ["job_deleted"]);
  assert.match(await wordsOn(phone), /deleted the job.*work is kept/);
  assert.equal((await officeView(crew, visit)).answers, 3);
});

test("work is filed under the site that was visited", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  const visit = await work(phone, job);
  const elsewhere = await addSite(crew.owner, { name: "Ben Reed" });
  await crew.changeJob(job, { siteId: elsewhere.id });
  await phone.sync();
  assert.equal((await officeView(crew, visit)).visit.siteId, job.siteId);
  assert.deepEqual(await noticesOn(phone), ["site_changed"]);
  assert.match(
    await wordsOn(phone),
    /changed the job's site.*site that was visited/,
  );
  const shown = await phone.read(loadVisit, { visitId: visit.id });
  assert.equal(shown.customer.name, "Ada Marsh");
});

test("a removed member's phone drops its customers and still sends its work", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  const visit = await work(phone, job);
  await ok(crew.owner.delete(`/members/${crew.worker.user.id}`));
  crew.faults.fail("POST /sync/push", 503);
  await phone.sync();
  await phone.until(({ status }) => status === "unjoined");

  assert.equal(phone.state.removedFrom, crew.workspace.name);
  const held = (tx) => tx.list("customers");
  assert.deepEqual(await phone.session.workplaces().readAll(held), []);
  assertBadge(phone, 7);

  crew.faults.clear();
  await phone.relaunch();
  await phone.idle();
  assertBadge(phone, 0);
  const office = await officeView(crew, visit);
  assert.deepEqual(
    [office.visit.conflicts, office.answers],
    [["member_removed"], 3],
  );
  await phone.relaunch();
  assert.deepEqual(phone.files(), []);
});

test("two offline edits of one template are both kept, and each job keeps its own", async (t) => {
  const { crew, job } = await workerWithJob(t);
  const phones = [
    await crew.phoneOf(crew.owner),
    await crew.phoneOf(crew.dispatcher),
  ];
  const jobIds = [];
  for (const [n, phone] of phones.entries()) {
    const content = { ...FIVE_STEPS, name: `Edit ${n}` };
    await phone.run(saveTemplate, { id: job.templateId, content });
    jobIds.push((await phone.run(saveJob, { ...job, id: undefined })).id);
  }
  for (const phone of [...phones, phones[0]]) await phone.sync();

  for (const phone of phones) {
    const current = await phone.read(currentTemplate, job);
    assert.deepEqual([current.name, current.version], ["Edit 1", 3]);
    for (const [n, jobId] of jobIds.entries()) {
      const stop = await phone.read(jobStop, { jobId });
      assert.deepEqual(
        [stop.templateName, stop.job.templateVersion],
        [`Edit ${n}`, n + 2],
      );
    }
  }
});
