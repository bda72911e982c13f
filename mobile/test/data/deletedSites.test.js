// One phone deletes a customer while another, with no signal, still plans for them.
import assert from "node:assert/strict";
import { test } from "node:test";
import { dayAfter } from "../../../rules/index.js";
import { addSite, pull, today } from "../../../server/test/support/work.js";
import * as data from "../../src/services/database/index.js";
import { deleteCustomerWithJobs } from "../../src/services/database/operations/customers.js";
import { copyJobs } from "../../src/services/database/operations/planning.js";
import { assertBadge, begin, work, workerWithJob } from "./support/crew.js";

const TODAY = today();
const NEXT_WEEK = dayAfter(TODAY, 7);

async function threePhones(t) {
  const { crew, job, phone } = await workerWithJob(t);
  const deleter = await crew.phoneOf(crew.owner);
  const planner = await crew.phoneOf(crew.dispatcher);
  async function assertRoute(date, names) {
    for (const each of [deleter, planner, phone]) {
      await each.sync();
      assertBadge(each, 0);
      const assigneeId = crew.worker.user.id;
      const stops = await each.read(data.dayRoute, { date, assigneeId });
      assert.deepEqual(
        stops.map(({ customer }) => customer.name),
        names,
      );
    }
  }
  return { crew, job, phone, deleter, planner, assertRoute };
}

for (const first of ["deleter", "planner"]) {
  test(`a copy for a deleted customer leaves the route, the ${first} first`, async (t) => {
    const { crew, job, assertRoute, ...phones } = await threePhones(t);
    await crew.schedule({ customer: "Ben" });
    await phones.planner.sync();

    await phones.planner.run(copyJobs, { from: TODAY, to: TODAY, days: 7 });
    await phones.deleter.run(deleteCustomerWithJobs, {
      id: job.site.customerId,
    });
    await phones[first].sync();
    await assertRoute(TODAY, ["Ben"]);
    await assertRoute(NEXT_WEEK, ["Ben"]);
  });
}

test("a job that went with its site comes back if it had been begun", async (t) => {
  const { crew, job, phone, deleter, assertRoute } = await threePhones(t);
  const visit = await begin(phone, job);
  await deleter.run(data.deleteSite, job.site);
  await deleter.sync();
  assert.deepEqual((await pull(crew.owner)).jobs, []);

  await phone.sync();
  await assertRoute(TODAY, ["Ada Marsh"]);
  await visit.finish();
  await phone.sync();
  const [{ status, isRecord, conflicts }] = (await pull(crew.owner)).visits;
  assert.deepEqual([status, isRecord, conflicts], ["completed", true, []]);
});

for (const isDeletedToo of [false, true]) {
  const outcome = isDeletedToo
    ? "stays away if it was deleted itself"
    : "comes back";
  test(`given another site, a job that went with its own ${outcome}`, async (t) => {
    const { crew, job, deleter, assertRoute } = await threePhones(t);
    const { id: siteId } = await addSite(crew.owner, { name: "Ben" });
    await deleter.run(data.deleteSite, job.site);
    if (isDeletedToo) await deleter.run(data.deleteJob, job);
    await assertRoute(TODAY, []);

    await crew.changeJob(job, { siteId });
    await assertRoute(TODAY, isDeletedToo ? [] : ["Ben"]);
  });
}

test("a finished job at a deleted site stays, and can't be put back on a route", async (t) => {
  const { crew, job, phone, deleter, planner, assertRoute } =
    await threePhones(t);
  await work(phone, job);
  await phone.sync();
  await deleter.run(data.deleteSite, job.site);
  await assertRoute(TODAY, ["Ada Marsh"]);
  await assert.rejects(
    planner.run(data.reopenJob, job),
    /site has been deleted/,
  );

  await crew.changeJob(job, { status: "scheduled", run: 1 });
  await assertRoute(TODAY, []);
  assert.equal((await pull(crew.owner)).visits[0].status, "completed");
});
