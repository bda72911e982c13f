// Fails a visit's push and its photo at each of the server's writes.
import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import { sql } from "kysely";
import { dumpDatabase, sqliteOnly } from "./support/database.js";
import { ok, startCompany, startTestServer } from "./support/server.js";
import { answer, complete, photo, scheduleJob, start } from "./support/work.js";

const WRITES = ["InsertQueryNode", "UpdateQueryNode", "DeleteQueryNode"];
const JPEG = Buffer.concat([Buffer.from("ffd8ff", "hex"), randomBytes(40_000)]);

/** Sends each with `hamper(server, 0)`, 1... until it succeeds. Gives the failures. */
async function failEachRequest(t, hamper) {
  t.mock.method(console, "error", () => {});
  const server = await startTestServer();
  t.after(server.close);
  const { worker, owner, ...company } = await startCompany(server);
  const job = await scheduleJob({ worker, owner, ...company });
  const picture = photo(job, "After photo");
  const items = [
    start(job),
    answer(job, "Notes", { text: "Leak ".repeat(1000).trim() }),
    picture,
    complete(job),
  ];
  const headers = { "content-type": "image/jpeg" };
  const failures = [];
  for (const request of [
    () => worker.post("/sync/push", { items }),
    () => worker.post(`/photos/${picture.entityId}`, JPEG, headers),
  ]) {
    const before = await dumpDatabase(server.db);
    for (let n = 0; ; n++) {
      await hamper(server, n);
      const { status } = await request();
      await hamper(server, 1_000_000);
      if (status === 200) {
        failures.push(n);
        break;
      }
      assert.equal(status, 500);
      assert.equal(await dumpDatabase(server.db), before);
    }
  }
  const { jobs, results, photos } = await ok(owner.get(`/jobs/${job.id}`));
  assert.deepEqual([jobs[0].status, results.length], ["completed", 1]);
  assert.deepEqual(await ok(owner.get(photos[0].remoteUrl)), JPEG);
  return failures;
}

test("a request that fails at any write stores nothing, and is not acknowledged", async (t) => {
  const failures = await failEachRequest(t, ({ app, db }, failAt) => {
    app.context.db = db.withPlugin({
      transformQuery({ node }) {
        if (WRITES.includes(node.kind) && failAt-- === 0) {
          throw new Error("disk I/O error");
        }
        return node;
      },
      transformResult: async ({ result }) => result,
    });
  });
  assert.ok(failures.every((count) => count > 3));
});

test(
  "a request that fills the disk stores nothing, and is not acknowledged",
  sqliteOnly,
  async (t) => {
    const failures = await failEachRequest(t, async ({ db }, room) => {
      const { rows } = await sql`pragma page_count`.execute(db);
      const pages = sql.lit(rows[0].page_count + room);
      await sql`pragma max_page_count = ${pages}`.execute(db);
    });
    assert.ok(failures.every((count) => count > 0));
  },
);
