import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { keepHouse } from "../tasks/housekeeping.js";
import { JPEG } from "./support/accessTable.js";
import { dumpDatabase } from "./support/database.js";
import {
  ok,
  refused,
  startCompany,
  startTestServer,
} from "./support/server.js";
import {
  answer,
  complete,
  item,
  photo,
  push,
  pushAll,
  scheduleJob,
  start,
} from "./support/work.js";

const STEPS = [
  { type: "note", label: "Notes", ask: "once" },
  { type: "photo", label: "After" },
];

async function setUp(t) {
  const server = await startTestServer();
  t.after(server.close);
  /** Runs the purge so many days on, and gives the `traces` that are still stored. */
  async function storedAfter(days, traces) {
    server.clock.advance({ days });
    await keepHouse(server.app.context);
    const dump = await dumpDatabase(server.db);
    return traces.filter((trace) => dump.includes(trace));
  }
  return { server, storedAfter };
}

/** A finished job with `mark` in each thing of its `record`, and in the `extras` about its customer. */
async function doJob(company, mark, keepYears) {
  const marked = (...kinds) => kinds.map((kind) => `${kind}-${mark}`);
  const record = marked("customer", "address", "list", "answer", "pixels");
  const extras = marked("phone", "notes", "gate", "fact");
  const [customer, address, name, text, pixels] = record;
  const [phone, notes, accessNotes, key] = extras;

  const content = { name, steps: STEPS, keepYears };
  const job = await scheduleJob(company, { customer, content });
  const { siteId } = job;
  const picture = photo(job, "After");
  await pushAll(company.worker, [
    start(job),
    answer(job, "Notes", { text }),
    picture,
    complete(job),
  ]);
  await pushAll(company.owner, [
    item("customer", job.site.customerId, { phone, notes }),
    item("site", siteId, { address, accessNotes }),
    item("siteFact", randomUUID(), { siteId, key, type: "check", value: true }),
  ]);
  const bytes = Buffer.concat([JPEG[0], Buffer.from(pixels)]);
  await ok(company.worker.post(`/photos/${picture.entityId}`, bytes, JPEG[1]));
  return { job, record, all: [...record, ...extras] };
}

test("a closed company's records are erased after 14 days, and no other company's", async (t) => {
  const { server, storedAfter } = await setUp(t);
  const closed = await startCompany(server, { name: "Vex Pools" });
  const { job, all } = await doJob(closed, "closed");
  const others = (await doJob(await startCompany(server), "open")).all;
  const traces = [...all, "Vex Pools", job.id, job.siteId];
  await ok(closed.owner.post("/workspaces/close"));

  assert.deepEqual(await storedAfter(13, traces), traces);
  assert.deepEqual(await storedAfter(2, [...traces, ...others]), others);

  // Neither a phone that was off all this time, nor a new owner, brings it back.
  const [late] = await push(closed.worker, [start(job)]);
  assert.equal(late.code, "forbidden");
  const again = { id: closed.workspace.id, name: "Mine" };
  await refused(
    closed.worker.post("/workspaces", again),
    409,
    "workspace_id_taken",
  );
});

test("each legal record of a closed company stays, bare, until its own time ends", async (t) => {
  const { server, storedAfter } = await setUp(t);
  const company = await startCompany(server, { name: "Vex Pools" });
  const jobs = [
    await doJob(company, "plain"),
    await doJob(company, "one", 1),
    await doJob(company, "two", 2),
  ];
  const traces = [...jobs.flatMap(({ all }) => all), "Vex Pools"];
  const [, oneYear, twoYears] = jobs.map(({ record }) => record);
  await ok(company.owner.post("/me/delete-request", { closeWorkspace: true }));

  const both = [...oneYear, ...twoYears, "Vex Pools"];
  assert.deepEqual(await storedAfter(15, traces), both);
  assert.deepEqual(await storedAfter(345, traces), both);
  assert.deepEqual(await storedAfter(10, traces), [...twoYears, "Vex Pools"]);
  assert.deepEqual(await storedAfter(365, traces), []);
});
