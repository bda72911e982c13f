// The phone stops at the server's limits, and all that it lets through arrives.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { LIMITS, templateContentSchema } from "../../../rules/index.js";
import { ok, refused } from "../../../server/test/support/server.js";
import {
  answer,
  item,
  outcomes,
  photo,
  push,
  pushAll,
} from "../../../server/test/support/work.js";
import {
  saveCustomer,
  saveTemplate,
} from "../../src/services/database/index.js";
import {
  assertBadge,
  begin,
  MINUTE,
  startCrew,
  work,
  workerWithJob,
} from "./support/crew.js";

// Three bytes in UTF-8, which is the most for one unit of a string's length.
const wide = (length) => "水".repeat(length);
const times = (length, make) => Array.from({ length }, (_, at) => make(at));

const checklistOf = (stepCount) => ({
  name: "Long",
  steps: times(stepCount, (at) => ({
    type: "note",
    label: `Note ${at}`,
    help: wide(LIMITS.helpLength),
    phrases: times(LIMITS.optionsPerStep, () => wide(LIMITS.labelLength)),
  })),
});

test("the longest checklist that a phone saves arrives, and a longer one is refused on both sides", async (t) => {
  const crew = await startCrew(t);
  const phone = await crew.phoneOf(crew.owner);
  const lengthOf = (stepCount) =>
    JSON.stringify(templateContentSchema.parse(checklistOf(stepCount))).length;
  const most = Math.floor(LIMITS.changeLength / (lengthOf(20) / 20));

  const content = checklistOf(most + 1);
  await assert.rejects(phone.run(saveTemplate, { content }), /too long/);
  const put = crew.owner.put(`/templates/${randomUUID()}`, content);
  assert.match(
    (await refused(put, 400, "invalid_request")).message,
    /too long/,
  );

  // Together they are more than one request holds.
  await phone.run(saveTemplate, { content: checklistOf(most) });
  await phone.run(saveTemplate, { content: checklistOf(most) });
  await phone.sync();
  assertBadge(phone, 0);
});

test("a queue of more items than one push takes arrives", async (t) => {
  const crew = await startCrew(t);
  const phone = await crew.phoneOf(crew.owner);
  await phone.run(async (tx) => {
    for (let made = 0; made <= LIMITS.itemsPerPush; made++) {
      await saveCustomer(tx, { name: `Customer ${made}` });
    }
  });
  await phone.sync();
  assertBadge(phone, 0);
});

test("the largest photo that a phone saves arrives", async (t) => {
  const { job, phone } = await workerWithJob(t);
  const visit = await begin(phone, job);
  const jpegOf = (size) =>
    Buffer.alloc(size, "ffd8ff", "hex").toString("base64");
  await assert.rejects(visit.photo(jpegOf(LIMITS.photoBytes + 1)), /too large/);
  await visit.photo(jpegOf(LIMITS.photoBytes));
  await phone.sync();
  assertBadge(phone, 0);
});

test("a full visit takes no more rows on either side, and its answers can still change", async (t) => {
  const { rowsPerVisit } = LIMITS;
  LIMITS.rowsPerVisit = 2;
  t.after(() => Object.assign(LIMITS, { rowsPerVisit }));
  const { crew, job, phone } = await workerWithJob(t);
  const visit = await begin(phone, job);
  await visit.answer("Skimmed", { boolValue: true });
  await visit.answer("pH", { numberValue: 7.4 });
  await visit.photo();
  await visit.photo();
  await phone.sync();

  await assert.rejects(visit.answer("Notes", { text: "A" }), /most 2 answers/);
  await assert.rejects(visit.photo(), /at most 2 photos/);
  const surplus = [
    answer(job, "Notes", { text: "A" }),
    photo(job, "After photo"),
  ];
  assert.deepEqual(outcomes(await push(crew.worker, surplus)), [
    "invalid",
    "invalid",
  ]);
  await visit.answer("pH", { numberValue: 7.5 });
  await phone.sync();
  assertBadge(phone, 0);
});

test("a visit that relies on more memory than one change holds can be completed", async (t) => {
  const crew = await startCrew(t);
  const steps = times(LIMITS.stepsPerTemplate, (at) => ({
    type: "note",
    label: `Note ${at}`,
    key: `note${at}`,
    ask: "once",
    required: true,
  }));
  const job = await crew.schedule({ content: { name: "Survey", steps } });
  const fact = {
    siteId: job.siteId,
    type: "note",
    value: wide(LIMITS.noteLength),
  };
  const facts = steps.map(({ key }) =>
    item("siteFact", randomUUID(), { ...fact, key }),
  );
  await pushAll(crew.owner, facts.slice(0, 150));
  await pushAll(crew.owner, facts.slice(150));

  const phone = await crew.phoneOf(crew.worker);
  await (await begin(phone, job)).complete();
  await phone.sync();
  assertBadge(phone, 0);
  const [visit] = (await ok(crew.owner.get(`/jobs/${job.id}`))).visits;
  assert.deepEqual([visit.status, visit.flags], ["completed", []]);
});

for (const [route, status, code] of [
  ["POST /sync/push", 429, "too_many_requests"],
  ["POST /sync/push", 413, "too_large"],
  ["POST /photos/:id", 429, "too_many_requests"],
]) {
  test(`the queue drains by itself after a spell of ${status} on ${route}`, async (t) => {
    const { faults, job, phone } = await workerWithJob(t);
    await work(phone, job);
    faults.fail(route, status, { code });
    await phone.wait(30 * MINUTE);
    assert.ok(phone.status.pending > 0);
    faults.clear();
    await phone.wait(10 * MINUTE);
    assertBadge(phone, 0);
  });
}
