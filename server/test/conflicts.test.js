import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { companyForEachTest } from "./support/company.js";
import { ok, startCompany } from "./support/server.js";
import {
  addSite,
  answer,
  complete,
  item,
  outcomes,
  pull,
  push,
  pushAll,
  scheduleJob,
  skip,
  start,
} from "./support/work.js";

describe("conflicts", () => {
  const company = companyForEachTest();
  const edit = (job, fields) =>
    pushAll(company.owner, [item("job", job.id, fields)]);
  const office = () => pull(company.dispatcher);
  const visitOf = ({ visits }, person) =>
    visits.find(({ userId }) => userId === person.user.id);

  test("a worker's own queued changes are no conflict", async () => {
    const job = await scheduleJob(company);
    const results = await push(company.worker, [
      start(job, { version: 1 }),
      complete(job, { version: 1 }),
    ]);
    assert.deepEqual(outcomes(results), ["applied", "applied"]);
  });

  test("the worker's status and the office's order both win", async () => {
    const job = await scheduleJob(company);
    await edit(job, { routeOrder: 4 });
    const [result] = await push(company.worker, [
      complete(job, { version: 1, routeOrder: 1 }),
    ]);
    assert.deepEqual(
      [result.status, result.code, result.job.status, result.job.routeOrder],
      ["conflict", "merged", "completed", 4],
    );
    assert.deepEqual((await office()).visits[0].conflicts, []);
  });

  test("an office row that was read before the completion does not reopen it", async () => {
    const job = await scheduleJob(company);
    await pushAll(company.worker, [complete(job)]);
    await edit(job, { status: "scheduled", version: 1, routeOrder: 2 });
    const [stored] = (await office()).jobs;
    assert.deepEqual([stored.status, stored.routeOrder], ["completed", 2]);
  });

  for (const [name, earlier] of [
    ["run", { run: 1 }],
    ["version", { version: 1 }],
  ]) {
    test(`a late completion does not undo a reopen, by its ${name}`, async () => {
      const job = await scheduleJob(company);
      await pushAll(company.worker, [skip(job, "Gate locked")]);
      await edit(job, { status: "scheduled" });
      assert.deepEqual(
        outcomes(await push(company.worker, [complete(job, earlier)])),
        ["reopened"],
      );

      const { jobs, visits } = await office();
      assert.deepEqual(
        [jobs[0].status, jobs[0].run, jobs[0].skipReason],
        ["scheduled", 2, null],
      );
      assert.deepEqual(
        visits.map(({ run, status, isRecord, conflicts }) => [
          run,
          status,
          isRecord,
          conflicts,
        ]),
        [[1, "completed", false, ["reopened"]]],
      );
    });
  }

  test("two dispatchers who reopen the same run open one new run", async () => {
    const job = await scheduleJob(company);
    await pushAll(company.worker, [complete(job)]);
    await edit(job, { status: "scheduled", run: 1 });
    await pushAll(company.worker, [complete(job, { run: 2 })]);
    await pushAll(company.dispatcher, [
      item("job", job.id, { status: "scheduled", run: 1 }),
    ]);
    const [stored] = (await office()).jobs;
    assert.deepEqual([stored.status, stored.run], ["completed", 2]);
  });

  test("a status only rises, and each person's answers are kept", async () => {
    const { worker } = company;
    const second = await company.hire(randomUUID());
    const job = await scheduleJob(company);
    await edit(job, { assigneeId: second.user.id });
    const sharedId = randomUUID();

    await pushAll(worker, [
      answer(job, "pH", { numberValue: 7.3 }, sharedId),
      skip(job, "Raining"),
    ]);
    await pushAll(second, [
      answer(job, "pH", { numberValue: 7.6 }, sharedId),
      complete(job),
    ]);
    await pushAll(worker, [start(job), complete(job)]);

    const seen = await office();
    assert.deepEqual(
      [seen.jobs[0].status, seen.jobs[0].skipReason],
      ["completed", null],
    );
    assert.equal(visitOf(seen, second).isRecord, true);
    assert.equal(visitOf(seen, worker).isRecord, false);
    assert.deepEqual(visitOf(seen, worker).conflicts, [
      "reassigned",
      "already_finished",
    ]);
    assert.deepEqual(
      seen.results.map((each) => each.numberValue).sort(),
      [7.3, 7.6],
    );
    assert.deepEqual(
      seen.siteMemories[0].entries.map(({ value }) => value),
      [7.6],
    );
  });

  test("work on a job that was moved away counts, flagged, and the assignee stays", async () => {
    const job = await scheduleJob(company);
    await pushAll(company.worker, [start(job)]);
    const assigneeId = company.dispatcher.user.id;
    await edit(job, { assigneeId });
    assert.deepEqual((await office()).visits[0].conflicts, ["reassigned"]);

    const results = await push(company.worker, [
      answer(job, "pH", { numberValue: 7.4 }),
      complete(job),
    ]);
    assert.deepEqual(outcomes(results), ["reassigned", "reassigned"]);
    const seen = await office();
    assert.deepEqual(
      [seen.jobs[0].status, seen.jobs[0].assigneeId],
      ["completed", assigneeId],
    );
    assert.equal(seen.results[0].numberValue, 7.4);
  });

  test("work is filed under the site that was visited", async () => {
    const job = await scheduleJob(company);
    const elsewhere = await addSite(company.owner);
    await edit(job, { siteId: elsewhere.id });
    const visit = {
      siteId: job.siteId,
      templateVersionId: job.template.versionId,
      date: job.date,
    };
    const results = await push(company.worker, [
      start(job, { visit }),
      answer(job, "pH", { numberValue: 7.4 }),
      complete(job),
    ]);
    assert.deepEqual(outcomes(results), Array(3).fill("site_changed"));
    const seen = await office();
    assert.equal(seen.jobs[0].siteId, elsewhere.id);
    assert.deepEqual(
      seen.siteMemories.map(({ id }) => id),
      [job.siteId],
    );
  });

  test("a deleted job comes back to the office when work on it arrives", async () => {
    const job = await scheduleJob(company);
    await pushAll(company.owner, [item("job", job.id, {}, "delete")]);
    const before = await office();
    assert.deepEqual(before.jobs, []);

    const results = await push(company.worker, [
      answer(job, "pH", { numberValue: 7.4 }),
      complete(job),
    ]);
    assert.deepEqual(outcomes(results), ["job_deleted", "job_deleted"]);
    const after = await pull(company.dispatcher, { since: before.cursor });
    assert.ok(after.jobs[0].deletedAt);
    assert.equal(after.results[0].numberValue, 7.4);
  });

  test("a removed member's work is evidence for 7 days, and refused after", async () => {
    const { worker, server } = company;
    const job = await scheduleJob(company);
    await ok(company.owner.delete(`/members/${worker.user.id}`));
    server.clock.advance({ days: 6 });

    const results = await push(worker, [
      answer(job, "pH", { numberValue: 7.4 }),
      complete(job),
    ]);
    assert.deepEqual(outcomes(results), ["member_removed", "member_removed"]);
    assert.equal(results[1].job, undefined);
    const seen = await office();
    assert.deepEqual(
      [seen.jobs[0].status, seen.visits[0].status],
      ["scheduled", "completed"],
    );
    assert.deepEqual(seen.siteMemories, []);

    server.clock.advance({ days: 2 });
    const [late] = await push(worker, [
      answer(job, "Notes", { text: "One more" }),
    ]);
    assert.equal(late.status, "rejected");
  });

  test("a site added to a customer who was deleted meanwhile goes with them", async () => {
    const { customerId } = await addSite(company.owner);
    await pushAll(company.owner, [item("customer", customerId, {}, "delete")]);
    await pushAll(company.dispatcher, [
      item("site", randomUUID(), { customerId, address: "3 Reed Lane" }),
    ]);
    assert.deepEqual((await office()).sites, []);
  });

  test("a replayed conflict shows no job that the sender never held", async () => {
    const { worker, owner, server } = company;
    const job = await scheduleJob(company);
    await edit(job, { routeOrder: 4 });
    const sent = start(job, { version: 1 });
    await pushAll(worker, [sent]);
    const jobs = [
      job,
      await scheduleJob(company, { worker: owner }),
      await scheduleJob(await startCompany(server)),
    ];
    const results = await push(
      worker,
      jobs.map(({ id }) => ({ ...sent, entityId: id })),
    );
    assert.deepEqual(
      results.map((result) => result.job?.id),
      [job.id, undefined, undefined],
    );
  });
});
