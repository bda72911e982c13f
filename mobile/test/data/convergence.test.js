import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, format } from "date-fns";
import fc from "fast-check";
import { isOffice } from "../../../rules/index.js";
import { ok } from "../../../server/test/support/server.js";
import * as data from "../../src/services/database/index.js";
import { assertBadge, begin, rowsOf, startCrew, work } from "./support/crew.js";

const SEEDS = Number(process.env.SYNC_SEEDS ?? 4);
const STEPS = 70;
const COMPARED = [
  "customers",
  "sites",
  "siteParts",
  "visits",
  "results",
  "photos",
];

const dayAt = (offset) => format(addDays(new Date(), offset), "yyyy-MM-dd");

/** What can happen next. `pick(list)` chooses by the seed. */
function happenings({ crew, office, worker, jobs, pick }) {
  const { faults } = crew;
  const job = pick(jobs);
  const edit = (fields) => office.run(data.saveJob, { id: job.id, ...fields });
  const syncOne = () => pick([office, worker]).sync();
  const syncWith = (breakIt) => async () => {
    breakIt(pick(["POST /sync/push", "/sync/pull", "/photos/:id"]));
    await syncOne();
    faults.clear();
  };
  const { id: templateId } = job.template;
  const content = { ...job.template, name: pick(["Spring", "Weekly"]) };
  return [
    syncOne,
    syncOne,
    syncOne,
    syncWith(faults.dropReply),
    syncWith((route) => faults.fail(route, 503)),
    () => pick([office, worker]).relaunch().then(office.idle).then(worker.idle),
    async () => (await begin(worker, job)).answer("pH", { numberValue: 8 }),
    () => work(worker, job, { ph: pick([7.4, 8.2]) }),
    () => work(office, job),
    () => worker.run(data.skipJob, { jobId: job.id, reason: "Dog out" }),
    () => worker.run(data.addPart, { ...job, kind: "pool", name: "Spa" }),
    () => office.run(data.reopenJob, job),
    () => edit({ assigneeId: pick([crew.worker, crew.owner]).user.id }),
    () => edit({ date: dayAt(pick([0, 0, 1, -10, 20])) }),
    () => edit({ siteId: pick(jobs).siteId }),
    () => office.run(data.saveTemplate, { id: templateId, content }),
    () => office.run(data.archiveTemplate, { id: templateId }),
    () => office.run(data.saveSite, { id: job.siteId, accessNotes: "Gate" }),
    () =>
      pick([
        () => office.run(data.deleteJob, job),
        () => office.run(data.deleteCustomer, { id: job.site.customerId }),
      ])(),
    async () => {
      const { visit } = pick(await office.read(data.finishedVisits)) ?? {};
      if (visit) await office.run(data.markReviewed, { visitId: visit.id });
    },
    async () => {
      const role = pick(["dispatcher", "worker"]);
      await ok(crew.owner.patch(`/members/${crew.worker.user.id}`, { role }));
    },
  ];
}

// The server spells out a missing value as null, and the phone leaves it out.
const withoutNulls = (value) =>
  JSON.parse(JSON.stringify(value, (key, each) => each ?? undefined));

async function allShown(phone) {
  const shown = {};
  for (const { id: jobId } of await rowsOf(phone, "jobs")) {
    const stop = await phone.read(data.jobStop, { jobId });
    shown[jobId] = {
      stop,
      memory: await phone.read(data.siteMemory, stop.job),
    };
  }
  for (const table of COMPARED) shown[table] = await rowsOf(phone, table);
  // Only the office sees `archived`, and only on a template's current version.
  shown.versions = (await rowsOf(phone, "templates")).map(
    ({ archived, ...version }) => version,
  );
  if (isOffice(phone.state.membership.role)) {
    shown.templates = await phone.read(data.listTemplates);
  }
  return withoutNulls(shown);
}

async function drain(phone) {
  for (const { visit } of await phone.read(data.openVisits)) {
    await phone.run(data.skipJob, { visitId: visit.id, reason: "Day's end" });
  }
  await phone.sync();
  await phone.sync();
  assertBadge(phone, 0);
}

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`a drained phone shows what a new phone would (seed ${seed})`, async (t) => {
    const crew = await startCrew(t);
    const jobs = [];
    while (jobs.length < 4) {
      jobs.push(await crew.schedule());
    }
    const office = await crew.phoneOf(crew.owner);
    const worker = await crew.phoneOf(crew.worker);
    const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 8 });
    const pick = (list) => list[dice.pop() % list.length];

    for (let step = 0; step < STEPS; step++) {
      const happen = pick(happenings({ crew, office, worker, jobs, pick }));
      await happen().catch((error) => {
        if (!(error instanceof data.Refusal)) throw error;
      });
    }
    for (const phone of [office, worker, office, worker]) await drain(phone);

    for (const [phone, person] of [
      [office, crew.owner],
      [worker, crew.worker],
    ]) {
      const fresh = await crew.phoneOf(person);
      assert.deepEqual(await allShown(phone), await allShown(fresh));
    }
  });
}
