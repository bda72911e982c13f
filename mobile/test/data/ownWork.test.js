import assert from "node:assert/strict";
import { test } from "node:test";
import { skipJob } from "../../src/services/database/index.js";
import { rowsOf, work, workerWithJob } from "./support/crew.js";

const pullsAbridged = (faults) =>
  faults.requests("GET /sync/pull").map(({ url }) => url.includes("abridged"));

async function assertLikeNewPhone(crew, phone) {
  const fresh = await crew.phoneOf(crew.worker);
  for (const table of ["jobs", "visits", "siteMemories"]) {
    assert.deepEqual(await rowsOf(phone, table), await rowsOf(fresh, table));
  }
}

test("a phone's finished stops are not sent back to it", async (t) => {
  const pages = [];
  const preSerialization = async (request, reply, body) => {
    if (body.cursor) pages.push(body);
  };
  const hooks = { preSerialization };
  const { crew, faults, job, phone } = await workerWithJob(t, { hooks });
  const again = await crew.schedule({ site: job.site, template: job.template });
  const skipped = await crew.schedule({ template: job.template });
  await phone.sync();
  await work(phone, job, { ph: 8.2 });
  await work(phone, again);
  const position = { lat: 33.4, lng: -112, accuracy: 5 };
  await phone.run(skipJob, { jobId: skipped.id, reason: "Locked", position });
  faults.forgetRequests();
  pages.length = 0;
  await phone.sync();

  assert.deepEqual(pullsAbridged(faults), [true]);
  const [{ ownWork, jobs, visits, siteMemories }] = pages;
  assert.equal(ownWork.jobs.length, 3);
  assert.deepEqual([jobs, visits, siteMemories].filter(Boolean), []);
  await assertLikeNewPhone(crew, phone);
});

test("a stop that came out otherwise on the server is fetched whole", async (t) => {
  const { crew, faults, job, phone } = await workerWithJob(t);
  await work(phone, job);
  await crew.changeJob(job, { routeOrder: 9 });
  await phone.sync();

  assert.deepEqual(pullsAbridged(faults), [true, false]);
  await assertLikeNewPhone(crew, phone);
});

test("the worker's other phone fetches the stop whole", async (t) => {
  const { crew, job, phone } = await workerWithJob(t);
  const other = await crew.phoneOf(crew.worker);
  await work(phone, job);
  await phone.sync();
  await other.sync();

  await assertLikeNewPhone(crew, other);
});
