import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { pull } from "../../../server/test/support/work.js";
import {
  addPart,
  attachPosition,
  clearAnswer,
  correctFact,
  completeJob,
  lastAnswer,
  loadVisit,
  renamePart,
  retirePart,
  saveAnswer,
  saveDraft,
  siteMemory,
  siteParts,
  skipJob,
  startJob,
  syncQueue,
  visitDrafts,
} from "../../src/services/database/index.js";
import { assertBadge, begin, workerWithJob } from "./support/crew.js";

const [LEAK, ZONES] = [randomUUID(), randomUUID()];
const ifLeaking = { tests: [{ stepId: LEAK, op: "is", value: true }] };

const POOL = {
  name: "Pool",
  steps: [
    { id: LEAK, type: "check", label: "Leak" },
    { type: "note", label: "Where", when: ifLeaking },
    { type: "photo", label: "After photo", when: ifLeaking },
    { type: "reading", label: "pH", min: 7.2, max: 7.8 },
    { type: "reading", label: "Volume", key: "volume", ask: "once" },
    { type: "note", label: "Licence", key: "licence", offerLast: true },
  ],
};

const IRRIGATION = {
  name: "Irrigation",
  sections: [
    { id: ZONES, title: "Zones", repeat: { kind: "zone", noun: "Zone" } },
  ],
  steps: [{ type: "check", label: "Runs", sectionId: ZONES }],
};

async function atPool(t, content = POOL) {
  const setting = await workerWithJob(t, { content });
  return { ...setting, visit: await begin(setting.phone, setting.job) };
}

const itemOf = async (phone, visit, label) =>
  (await phone.read(loadVisit, visit)).evaluation.items.find(
    ({ step }) => step.label === label,
  );

test("answers and drafts are there after a relaunch, and drafts are never sent", async (t) => {
  const { phone, visit } = await atPool(t);
  await visit.answer("pH", { numberValue: 8.1 });
  await phone.run(saveDraft, { ...visit, name: "text", value: "Half a no" });
  await phone.run(saveDraft, { ...visit, name: "step", value: 3 });
  assertBadge(phone, 2);
  await phone.relaunch();

  const ph = await itemOf(phone, visit, "pH");
  assert.deepEqual([ph.value, ph.outOfRange], [8.1, true]);
  assert.deepEqual(await phone.read(visitDrafts, visit), {
    text: "Half a no",
    step: 3,
  });
  await visit.complete();
  assert.deepEqual(await phone.read(visitDrafts, visit), {});
});

test("unsent edits of one answer are one item, each under a new id", async (t) => {
  const { phone, visit } = await atPool(t);
  const ids = new Set();
  for (const numberValue of [7, 7.4, 7.45]) {
    await visit.answer("pH", { numberValue });
    ids.add((await phone.read(syncQueue))[1].id);
    assertBadge(phone, 2);
  }
  assert.equal(ids.size, 3);
});

test("a hidden follow-up and a cleared reading reach no record, though already sent", async (t) => {
  const { crew, phone, visit } = await atPool(t);
  await visit.answer("Leak", { boolValue: true });
  await visit.answer("Where", { text: "Pump" });
  await visit.photo();
  await visit.answer("pH", { numberValue: 8.1 });
  await phone.sync();
  await visit.answer("Leak", { boolValue: false });
  await phone.run(clearAnswer, visit.slot("pH"));
  await visit.complete();
  await phone.sync();

  const { results, photos, visits } = await pull(crew.owner);
  assert.deepEqual(
    [results.map(({ boolValue }) => boolValue), photos, visits[0].flags],
    [[false], [], []],
  );
});

test("the last answer wins and is in the record when the clock goes back", async (t) => {
  const { crew, phone, visit } = await atPool(t);
  await visit.answer("pH", { numberValue: 7.1 });
  await phone.sync();
  phone.clock.advance({ hours: -1 });
  await phone.run(clearAnswer, visit.slot("pH"));
  await phone.sync();
  await visit.answer("pH", { numberValue: 7.5 });
  const { completedAt } = await visit.complete();
  await phone.sync();

  const { results, visits } = await pull(crew.owner);
  assert.deepEqual([results[0].numberValue, visits[0].conflicts], [7.5, []]);
  assert.ok(results[0].recordedAt <= completedAt);
});

test("what the server would refuse is refused at once, and nothing is queued", async (t) => {
  const { job, phone } = await workerWithJob(t);
  const invalid = { code: "invalid" };
  const skip = (reason) => phone.run(skipJob, { jobId: job.id, reason });
  await assert.rejects(skip("  "), invalid);
  await assert.rejects(phone.run(correctFact, {}), { code: "forbidden" });
  assertBadge(phone, 0);

  const visit = await begin(phone, job);
  await assert.rejects(visit.answer("pH", { numberValue: NaN }), invalid);
  await assert.rejects(visit.complete(), /Still to do: Skimmed, pH/);
  await skip("Gate locked");
  await skip("Gate locked");
  const finished = { code: "already_finished" };
  await assert.rejects(visit.answer("pH", { numberValue: 7 }), finished);
  await assert.rejects(phone.run(startJob, { jobId: job.id }), finished);
  assertBadge(phone, 2);
});

test("a position that comes after the start is attached once", async (t) => {
  const { crew, phone, visit } = await atPool(t);
  const position = { lat: 33.4, lng: -112, accuracy: 8 };
  const attach = (change) =>
    phone.run(attachPosition, { ...visit, status: "started", ...change });
  await attach({ position });
  await attach({ position: { lat: 0, lng: 0 } });
  await phone.sync();
  const { visits } = await pull(crew.owner);
  assert.deepEqual(visits[0].startedPosition, position);
});

test("the site remembers an unsent visit, exactly as the server then does", async (t) => {
  const { crew, job, phone, visit } = await atPool(t);
  const again = await crew.schedule({ site: job.site, template: job.template });
  await phone.sync();
  await visit.answer("Volume", { numberValue: 12000 });
  await visit.answer("Licence", { text: "AZ-114" });
  await visit.complete();

  const volume = await itemOf(phone, await begin(phone, again), "Volume");
  assert.deepEqual([volume.state, volume.value], ["remembered", 12000]);
  assert.equal(
    await phone.read(lastAnswer, { type: "note", key: "licence" }),
    "AZ-114",
  );
  const unsent = await phone.read(siteMemory, job);
  await phone.sync();
  const { entries, recentVisits } = await phone.read(siteMemory, job);
  assert.deepEqual(
    entries.map(({ value }) => value),
    [12000],
  );
  assert.deepEqual(recentVisits[0].lines, unsent.recentVisits[0].lines);
});

test("the office's unsent correction shows over a download", async (t) => {
  const { crew, faults, job, phone, visit } = await atPool(t);
  const office = await crew.phoneOf(crew.dispatcher);
  await visit.answer("Volume", { numberValue: 1200 });
  await visit.complete();
  await phone.sync();
  const fact = { siteId: job.siteId, key: "volume", type: "reading" };
  office.clock.advance({ minutes: 1 });
  await office.run(correctFact, { ...fact, value: 12000 });
  faults.fail("POST /sync/push", 503);
  await office.sync();
  const { entries } = await office.read(siteMemory, job);
  assert.deepEqual(
    entries.map(({ value }) => value),
    [12000, 1200],
  );
});

for (const finish of [completeJob, skipJob]) {
  test(`after ${finish.name}, a removed part has its answers and a flag, unless it was put back`, async (t) => {
    const { crew, job, phone } = await workerWithJob(t, {
      content: IRRIGATION,
    });
    const add = (name, place) =>
      phone.run(addPart, { ...place, kind: "zone", name });
    const { siteId } = job;
    const zones = [
      await add("Front", { siteId }),
      await add("Side", { siteId }),
    ];
    const visit = await begin(phone, job);
    const { visitId } = visit;
    for (const { id: partId } of zones) {
      const answer = { boolValue: true };
      await phone.run(saveAnswer, { ...visit.slot("Runs"), partId, answer });
      await phone.run(retirePart, { visitId, partId });
    }
    assert.equal((await add("Side", { visitId })).order, zones[1].order);
    await phone.run(finish, { visitId, reason: "Weather" });
    await phone.sync();

    const { visits, results } = await pull(crew.owner);
    assert.equal(results.length, 2);
    assert.deepEqual(
      visits[0].flags.map(({ message }) => message),
      ["Zone: Removed Front"],
    );
  });
}

test("parts that a worker adds, renames and retires reach the visit and the site", async (t) => {
  const { crew, job, phone, visit } = await atPool(t, IRRIGATION);
  const { visitId } = visit;
  const add = (name) => phone.run(addPart, { visitId, kind: "zone", name });
  const rename = ({ id }, name) =>
    phone.run(renamePart, { visitId, partId: id, name });
  const front = await add("Front");
  const side = await add("Side");
  assert.equal((await add(" front ")).id, front.id);
  await assert.rejects(rename(front, "SIDE"), { code: "name_taken" });
  await rename(front, "Back");
  assert.notEqual((await add("Front")).id, front.id);
  for (const { id: partId } of [front, side]) {
    const answer = { boolValue: true };
    await phone.run(saveAnswer, { ...visit.slot("Runs"), partId, answer });
  }
  await phone.run(retirePart, { visitId, partId: side.id });
  await visit.complete();
  await phone.sync();

  const names = (parts) =>
    parts.filter((part) => !part.retiredAt).map(({ name }) => name);
  const { visits, results } = await pull(crew.owner);
  assert.deepEqual(names(visits[0].basis.parts), ["Back", "Front"]);
  assert.deepEqual(names(await phone.read(siteParts, job)), ["Back", "Front"]);
  assert.deepEqual(
    results.map(({ partId }) => partId),
    [front.id],
  );
});
