import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  loadVisit,
  saveCustomer,
  syncQueue,
} from "../../src/services/database/index.js";
import { discardRefused } from "../../src/services/database/operations/discard.js";
import {
  assertBadge,
  begin,
  namesOn,
  rowsOf,
  workerWithJob,
} from "./support/crew.js";

/** Makes the server refuse each item for which `spoil` changes the payload. */
const spoiling = (spoil) => ({
  hooks: { preHandler: async ({ body }) => body?.items?.forEach(spoil) },
});

async function discardAll(phone) {
  for (const { id } of await phone.read(syncQueue)) {
    await phone.run(discardRefused, { id });
  }
}

test("discarding takes back a refused answer and photo, and no work that is only waiting", async (t) => {
  const { job, phone } = await workerWithJob(
    t,
    spoiling(({ entity, payload }) => {
      if (payload.text || entity === "photo") payload.stepId = randomUUID();
    }),
  );
  const visit = await begin(phone, job);
  await visit.answer("Skimmed", { boolValue: true });
  await visit.photo();
  await visit.answer("Notes", { text: "Leak at the pump" });
  await phone.sync();
  await visit.answer("pH", { numberValue: 7.4 });
  assertBadge(phone, 3, 2);

  await discardAll(phone);
  assertBadge(phone, 1, 0);
  await phone.sync();
  assertBadge(phone, 0, 0);
  const { evaluation } = await phone.read(loadVisit, visit);
  assert.deepEqual(
    evaluation.items.map(({ value }) => value),
    [true, 7.4, null, null, null],
  );
  assert.deepEqual(
    await phone.read((tx) => tx.sql("SELECT id FROM photoBytes")),
    [],
  );
});

test("the office sees the server's records again, also if it discards during a pull", async (t) => {
  const { crew, faults, job } = await workerWithJob(
    t,
    spoiling(({ payload }) => {
      if (payload.name?.startsWith("Refused")) payload.name = "";
    }),
  );
  const office = await crew.phoneOf(crew.dispatcher);
  await office.run(saveCustomer, {
    id: job.site.customerId,
    name: "Refused edit",
  });
  await office.run(saveCustomer, { name: "Refused newcomer" });
  await office.sync();
  assertBadge(office, 2, 2);

  const pull = faults.hold("GET /sync/pull", { times: 1, afterCommit: true });
  const syncing = office.sync();
  await pull.arrived;
  await discardAll(office);
  pull.release();
  await syncing;
  assert.equal((await rowsOf(office, "jobs")).length, 1);

  await office.sync();
  assert.deepEqual(await namesOn(office), ["Ada Marsh"]);
});
