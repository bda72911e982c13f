// Real processes, on the engine that this run of the suite is for.
import assert from "node:assert/strict";
import { test } from "node:test";
import { simulate } from "../../mobile/test/data/support/simulation/index.js";
import { startShakyCluster } from "../../mobile/test/data/support/simulation/shakyCluster.js";
import { PURGED_NAME } from "../../rules/accounts.js";
import { openStorage } from "../commands/storage.js";
import { openDatabase } from "../database/open.js";
import { migrations } from "../migrations/index.js";
import { ok } from "./support/client.js";
import { scratchFolder } from "./support/command.js";
import {
  isOnPostgres as onPostgres,
  postgresOnly,
  sqliteOnly,
} from "./support/database.js";
import { signIn, startCompany } from "./support/people.js";
import { startCluster } from "./support/processes/cluster.js";
import { killUnderLoad } from "./support/processes/killUnderLoad.js";

test("after SIGKILL under load every acknowledged write is there, once", async () => {
  const { lost, doubled, crashes, photos } = await killUnderLoad({
    kills: 2,
    onPostgres,
  });
  assert.deepEqual([lost, doubled, crashes], [0, 0, []]);
  assert.ok(photos >= 4);
});

test(
  "the kill test notices a reply that comes before its commit",
  sqliteOnly,
  async () => {
    const { lost } = await killUnderLoad({ kills: 1, flaw: "writeBehind" });
    assert.ok(lost > 0);
  },
);

test(
  "the kill test notices receipts that end with the process",
  sqliteOnly,
  async () => {
    const { doubled } = await killUnderLoad({ kills: 1, flaw: "forgetful" });
    assert.ok(doubled > 0);
  },
);

test(
  "phones converge while a process is killed and the database crashes",
  postgresOnly,
  async (t) => {
    const cluster = await startShakyCluster();
    t.after(cluster.close);
    const { problems, faults } = await simulate(1, cluster);
    assert.deepEqual([problems, cluster.crashes], [[], []]);
    assert.ok(faults.killedServer > 0 && faults.databaseCrash > 0);
  },
);

test("processes that start at once migrate once and purge once", async (t) => {
  const cluster = await startCluster({ onPostgres, size: 3 });
  const db = await openStorage({ ...cluster.storage, kind: "demo" });
  t.after(async () => {
    await db.destroy();
    await cluster.close();
  });
  const { worker } = await startCompany({
    signIn: (name) => signIn(cluster.urls[0], name),
  });
  await ok(worker.post("/me/delete-request"));
  await cluster.stop();

  const user = (query) => query.where("id", "=", worker.user.id);
  const revision = async () =>
    (await db.selectFrom("workspaces").select("rev").executeTakeFirst()).rev;
  await user(db.updateTable("users"))
    .set({ deleteRequestedAt: "2020-01-01T00:00:00.000Z" })
    .execute();
  const before = await revision();
  await cluster.start();
  await cluster.stop();

  const [purged] = await user(db.selectFrom("users")).selectAll().execute();
  assert.equal(purged.displayName, PURGED_NAME);
  assert.equal(await revision(), before + 1);
  assert.deepEqual(cluster.crashes, []);
});

test(
  "a migration that is cut short leaves a database that still opens",
  sqliteOnly,
  async (t) => {
    const file = `${scratchFolder(t)}/server.sqlite`;
    const whole = migrations["002-work"];
    migrations["002-work"] = {
      up: (db) => whole.up(db).then(() => Promise.reject(new Error("Cut"))),
    };
    await assert.rejects(openDatabase({ file }), /Cut/);
    migrations["002-work"] = whole;

    const db = await openDatabase({ file });
    assert.deepEqual(await db.selectFrom("jobs").selectAll().execute(), []);
    await db.destroy();
  },
);
