// Fails a start, an answer, a photo and a completion at each step of their way:
// on the phone's disk and on the wire.
import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import { ok } from "../../../server/test/support/server.js";
import { startJob } from "../../src/services/database/index.js";
import { PLAIN_TABLES, TABLES } from "../../src/services/database/schema.js";
import {
  assertBadge,
  begin,
  startCrew,
  workerWithJob,
} from "./support/crew.js";

const BIG_PHOTO = Buffer.concat([
  Buffer.from("ffd8ffe0", "hex"),
  randomBytes(40_000),
]).toString("base64");

/** The four taps of a visit, in order. Each is an async function of nothing. */
function tapsOf(phone, job) {
  let visit;
  return {
    async start() {
      await phone.run(startJob, { jobId: job.id });
    },
    async answer() {
      await visit.answer("pH", { numberValue: 7.4 });
    },
    photo: () => visit.photo(BIG_PHOTO),
    complete: () => visit.complete(),
    async prepare(tap) {
      if (tap === "answer") visit = await begin(phone, job);
      if (tap !== "complete") return;
      await visit.answer("Skimmed", { boolValue: true });
      await visit.sign("Ada Marsh");
    },
  };
}
const TAPS = ["start", "answer", "photo", "complete"];

/** A driver whose `disk.failAt`th statement from now fails. */
function failingDisk(counts = (statement) => statement !== "ROLLBACK") {
  const disk = { failAt: Infinity };
  disk.wrapDriver = (driver) => ({
    ...driver,
    async open(name, key) {
      const connection = await driver.open(name, key);
      disk.connection = connection;
      const query = async (statement, params) => {
        if (counts(statement) && disk.failAt-- === 0) {
          throw new Error("disk I/O error");
        }
        return connection.query(statement, params);
      };
      return { ...connection, query };
    },
  });
  return disk;
}

async function everythingOn({ connection }) {
  const tables = {};
  for (const name of [...Object.keys(TABLES), ...PLAIN_TABLES]) {
    tables[name] = await connection.query(`SELECT * FROM ${name}`);
  }
  return tables;
}

/** The server has the whole visit, once, and the phone has nothing left to send. */
async function assertArrived(crew, phone, job) {
  assertBadge(phone, 0);
  const { jobs, visits, results, photos } = await ok(
    crew.owner.get(`/jobs/${job.id}`),
  );
  assert.deepEqual(
    [jobs[0].status, jobs[0].version, visits.length, results.length],
    ["completed", 3, 1, 3],
  );
  assert.deepEqual([visits[0].flags, visits[0].conflicts], [[], []]);
  const files = [];
  for (const { remoteUrl } of photos) {
    files.push((await ok(crew.owner.get(remoteUrl))).toString("base64"));
  }
  assert.deepEqual([files.length, files.includes(BIG_PHOTO)], [2, true]);
}

async function doVisit(phone, job) {
  const taps = tapsOf(phone, job);
  for (const tap of TAPS) await taps.prepare(tap).then(taps[tap]);
}

/** Tries each tap with `hamper(0)`, `hamper(1)`... until it says Saved. */
async function failEachTap(t, hamper, failure) {
  const disk = failingDisk();
  const { crew, job, phone } = await workerWithJob(t, disk);
  const taps = tapsOf(phone, job);
  const failures = {};
  for (const tap of TAPS) {
    await taps.prepare(tap);
    for (let n = 0; ; n++) {
      const [before, { pending }] = [await everythingOn(disk), phone.status];
      const mend = await hamper(disk, n);
      const error = await taps[tap]().then(
        () => null,
        (thrown) => thrown,
      );
      await mend();
      if (!error) break;
      failures[tap] = n + 1;
      assert.match(error.code ?? error.message, failure);
      assert.deepEqual(await everythingOn(disk), before);
      assertBadge(phone, pending);
    }
    assert.notEqual(phone.status.pending, 0, "Saved and unsent is not Synced");
    await phone.sync();
  }
  await assertArrived(crew, phone, job);
  return failures;
}

test("a tap that fails at any statement is absent, and is not called Saved", async (t) => {
  const failures = await failEachTap(
    t,
    (disk, n) => {
      disk.failAt = n;
      return () => (disk.failAt = Infinity);
    },
    /I\/O error/,
  );
  assert.ok(TAPS.every((tap) => failures[tap] > 5));
});

test("a tap that fills the disk at any page is absent, and is not called Saved", async (t) => {
  const failures = await failEachTap(
    t,
    async ({ connection: { query } }, room) => {
      // So that even the smallest tap needs pages that the file does not have.
      await query("CREATE TABLE IF NOT EXISTS ballast (bytes)");
      await query(`CREATE TRIGGER IF NOT EXISTS heavier AFTER INSERT ON outbox
        BEGIN INSERT INTO ballast VALUES (zeroblob(20000)); END`);
      const [{ page_count: used }] = await query("PRAGMA page_count");
      await query(`PRAGMA max_page_count = ${used + room}`);
      return () => query("PRAGMA max_page_count = 1000000");
    },
    /SQLITE_FULL/,
  );
  assert.ok(TAPS.every((tap) => failures[tap] > 0));
});

/** Syncs a new visit with `hamper(n)` for each n, until that hampers nothing. */
async function failEachSync(crew, phone, hamper) {
  for (let n = 0; ; n++) {
    const job = await crew.schedule();
    await phone.sync();
    await doVisit(phone, job);
    const mend = await hamper(n);
    await phone.sync();
    const wasHit = await mend();
    if (phone.status.pending === 0) await assertArrived(crew, phone, job);
    await phone.sync();
    await assertArrived(crew, phone, job);
    if (!wasHit) return n;
    await crew.changeJob(job, {}, "delete");
  }
}

test("a visit arrives whole and once whichever of sync's own writes fails", async (t) => {
  const crew = await startCrew(t);
  const disk = failingDisk((statement) =>
    /^(INSERT|DELETE|COMMIT)/.test(statement),
  );
  const phone = await crew.phoneOf(crew.worker, disk);
  const tried = await failEachSync(crew, phone, (n) => {
    disk.failAt = n;
    return () => {
      const wasHit = disk.failAt < 0;
      disk.failAt = Infinity;
      return wasHit;
    };
  });
  assert.ok(tried > 20);
  phone.errors.length = 0;
});

for (const stage of ["onRequest", "onSend"]) {
  test(`a visit arrives whole and once whichever request is cut at ${stage}`, async (t) => {
    let failAt = Infinity;
    const crew = await startCrew(t, {
      async [stage](request, reply) {
        if (failAt-- !== 0) return;
        if (stage === "onRequest") reply.hijack();
        request.socket.destroy();
      },
    });
    const phone = await crew.phoneOf(crew.worker);
    const tried = await failEachSync(crew, phone, (n) => {
      failAt = n;
      return () => {
        const wasHit = failAt < 0;
        failAt = Infinity;
        return wasHit;
      };
    });
    assert.equal(tried, 4, "a push, a pull and two photos");
  });
}
