// With no statistics, SQLite prefers any range to one more equality. A worker's
// download then reads the whole company's jobs, and still gives the right rows.
import assert from "node:assert/strict";
import { test } from "node:test";
import { CompiledQuery } from "kysely";
import { openDatabase } from "../database/open.js";
import { jobsDated, ownJobsToday } from "../queries/changes.js";

const WINDOW = { from: "2027-01-01", to: "2027-03-01" };
const WORKER = {
  workspaceId: "company",
  userId: "worker",
  office: false,
  today: "2027-01-06",
  window: WINDOW,
};

async function planOf(db, list) {
  let query;
  const watched = db.withPlugin({
    transformQuery({ node, queryId }) {
      query = db.getExecutor().compileQuery(node, queryId);
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  await list(watched)(undefined, 100);
  const { rows } = await db.executeQuery(
    CompiledQuery.raw(`explain query plan ${query.sql}`, query.parameters),
  );
  return rows[0].detail;
}

test("a worker's jobs are found without reading their colleagues'", async (t) => {
  const db = await openDatabase({ file: ":memory:" });
  t.after(() => db.destroy());
  const today = await planOf(db, (db) => ownJobsToday(db, WORKER, 0));
  assert.match(today, /assigneeId=\? AND date=\?/);
  const dated = await planOf(db, (db) => jobsDated(db, WORKER, WINDOW));
  assert.match(dated, /assigneeId=\? AND date>\?/);
});
