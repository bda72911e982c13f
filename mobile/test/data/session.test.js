import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { ok } from "../../../server/test/support/server.js";
import { pull } from "../../../server/test/support/work.js";
import { nextJob } from "../../src/services/database/index.js";
import {
  assertBadge,
  begin,
  jpeg,
  MINUTE,
  namesOn,
  startCrew,
  work,
} from "./support/crew.js";

async function hiredWithJob(t) {
  const crew = await startCrew(t);
  const worker = await crew.hire("Wendy");
  const job = await crew.schedule({ worker, customer: "Ada Marsh" });
  return { crew, worker, job, phone: await crew.phoneOf(worker) };
}

async function lapse(crew, phone) {
  await phone.session.api().post("/auth/sign-out");
  await phone.sync();
  assert.equal(phone.state.lapsed, true);
  crew.faults.forgetRequests();
}

test("a launch shows the next job while the server says nothing", async (t) => {
  const { crew, job, phone } = await hiredWithJob(t);
  crew.faults.hold("*");
  await phone.relaunch();
  const stop = await phone.read(nextJob, { date: phone.today() });
  assert.equal(stop.job.id, job.id);
});

test("calls that meet an old token share one refresh, which is saved", async (t) => {
  const { crew, phone } = await hiredWithJob(t);
  crew.server.clock.advance({ hours: 2 });
  await Promise.all([1, 2, 3].map(() => phone.session.api().get("/me")));
  await phone.relaunch();
  await phone.session.api().get("/me");
  assert.equal(crew.faults.requests("/auth/refresh").length, 1);
});

test("a refresh that gets no real answer does not end the session", async (t) => {
  const { crew, job, phone } = await hiredWithJob(t);
  await begin(phone, job);
  crew.server.clock.advance({ hours: 2 });
  crew.faults.loginPage("/auth/refresh", { times: 1 });
  await phone.sync();
  crew.faults.dropReply("/auth/refresh", { times: 1 });
  await phone.sync();
  assert.equal(phone.state.lapsed, false);
  await phone.sync();
  assertBadge(phone, 0);
});

test("after a lapse work goes on, sync pauses, and signing in sends it all", async (t) => {
  const { crew, job, phone } = await hiredWithJob(t);
  const visit = await begin(phone, job);
  await lapse(crew, phone);
  await phone.relaunch();
  await visit.finish();
  await phone.wait(200 * MINUTE);
  assert.deepEqual(crew.faults.requests(), []);
  assertBadge(phone, 7, 0);

  await phone.signIn(await crew.server.signIn("Wendy"));
  assert.equal(phone.state.lapsed, false);
  assertBadge(phone, 0);
  assert.equal((await pull(crew.owner)).results.length, 3);
});

test("another user sees and sends none of it, and their sign-out leaves it whole", async (t) => {
  const { crew, job, phone } = await hiredWithJob(t);
  await lapse(crew, phone);
  await work(phone, job);

  await phone.signIn(crew.worker);
  assertBadge(phone, 0);
  assert.deepEqual(await namesOn(phone), []);
  await phone.session.signOut();
  assert.deepEqual(crew.faults.requests("/sync/push"), []);

  await phone.signIn(await crew.server.signIn("Wendy"));
  assert.equal((await pull(crew.owner)).jobs[0].status, "completed");
});

test("signing out wipes the database, its key and the tokens", async (t) => {
  const { job, phone } = await hiredWithJob(t);
  await begin(phone, job);
  await phone.session.signOut();
  assert.deepEqual([phone.files(), phone.secrets.values.size], [[], 0]);
  await phone.relaunch();
  assert.equal(phone.state.status, "signedOut");
});

test("the files hold no name and no photo, though an unencrypted control does", async (t) => {
  const { crew, worker, job } = await hiredWithJob(t);
  const base64 = jpeg();
  const secrets = ["Ada Marsh", Buffer.from(base64, "base64").subarray(0, 40)];
  for (const encrypted of [true, false]) {
    const phone = await crew.phoneOf(worker, { encrypted });
    await (await begin(phone, job)).photo(base64);
    const stored = Buffer.concat(
      phone.files().map((name) => readFileSync(join(phone.folder, name))),
    );
    assert.deepEqual(
      secrets.map((secret) => stored.includes(secret)),
      [!encrypted, !encrypted],
    );
  }
});

test("a key that can't be read is a failure to show, and is never replaced", async (t) => {
  const { job, phone } = await hiredWithJob(t);
  await begin(phone, job);
  const { values } = phone.secrets;
  const [name, key] = [...values].find(([each]) => each.startsWith("key."));
  values.delete(name);
  await phone.relaunch();
  assert.deepEqual([phone.state.status, values.has(name)], ["failed", false]);

  values.set(name, key);
  await phone.session.restore();
  assert.equal(phone.state.status, "ready");
  assertBadge(phone, 1);
});

test("secrets that outlive a reinstall sign no one in", async (t) => {
  const { crew, phone } = await hiredWithJob(t);
  const reinstalled = await crew.phoneOf(crew.worker);
  await reinstalled.session.signOut();
  for (const [name, value] of phone.secrets.values) {
    reinstalled.secrets.values.set(name, value);
  }
  await reinstalled.relaunch();
  assert.equal(reinstalled.state.status, "signedOut");
});

test("a change of role arrives by pull, with the customers that it may see", async (t) => {
  const { crew, worker, phone } = await hiredWithJob(t);
  await crew.schedule({ customer: "Ben Reed" });
  for (const [role, names] of [
    ["dispatcher", ["Ada Marsh", "Ben Reed"]],
    ["worker", ["Ada Marsh"]],
  ]) {
    await ok(crew.owner.patch(`/members/${worker.user.id}`, { role }));
    await phone.sync();
    await phone.relaunch();
    assert.equal(phone.state.membership.role, role);
    assert.deepEqual(await namesOn(phone), names);
    await phone.idle();
  }
});

test("a move to another company, made on another phone, mixes nothing up", async (t) => {
  const { crew, worker, job, phone } = await hiredWithJob(t);
  await work(phone, job);
  await ok(crew.owner.delete(`/members/${worker.user.id}`));
  const id = randomUUID();
  await ok(worker.post("/workspaces", { id, name: "Wendy's Lawns" }));
  await phone.sync();
  await phone.until(({ workspace }) => workspace?.id === id);

  assert.deepEqual(await namesOn(phone), []);
  assertBadge(phone, 0);
  assert.equal((await pull(crew.owner)).results.length, 3);
  assert.deepEqual((await pull(worker)).results, []);
});
