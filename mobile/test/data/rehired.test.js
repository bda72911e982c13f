import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "../../../server/test/support/server.js";
import { assertBadge, rowsOf, work, workerWithJob } from "./support/crew.js";

/** A worker who has been removed, though their phone does not know yet. */
async function removedWorker(t) {
  const { crew, ...rest } = await workerWithJob(t);
  const { owner, worker } = crew;
  await ok(owner.delete(`/members/${worker.user.id}`));
  async function rehire() {
    const { code } = await ok(owner.post("/invite-codes", {}));
    await ok(worker.post("/workspaces/join", { code }));
  }
  return { crew, worker, rehire, ...rest };
}

test("a slow reply that says removed does not undo a newer sign-in", async (t) => {
  const { faults, phone, worker, rehire } = await removedWorker(t);
  const reply = faults.hold("GET /me", { afterCommit: true });
  const checking = phone.session.refreshAccount();
  await reply.arrived;
  await rehire();
  await phone.signIn(worker);
  reply.release();
  await checking;
  assert.equal(phone.state.status, "ready");
});

test("work sent while removed does not show as the job's status after a rehire", async (t) => {
  const { faults, job, phone, rehire } = await removedWorker(t);
  await work(phone, job);
  faults.disconnect("/sync/pull", { times: 1 });
  await phone.sync();
  await rehire();
  await phone.sync();
  assert.equal((await rowsOf(phone, "jobs"))[0].status, "scheduled");
});

for (const isMovedAway of [false, true]) {
  const where = isMovedAway ? "is given back to them" : "is still theirs";
  test(`a rehired worker can redo a job that they finished while removed and that ${where}`, async (t) => {
    const { crew, job, phone, worker, rehire } = await removedWorker(t);
    await work(phone, job, { ph: 7.3 });
    await phone.sync();
    const assign = ({ user }) => crew.changeJob(job, { assigneeId: user.id });
    if (isMovedAway) await assign(crew.owner);
    await rehire();
    if (isMovedAway) await assign(worker);
    await phone.signIn(worker);
    await phone.sync();

    await work(phone, job, { ph: 7.5 });
    await phone.sync();
    assertBadge(phone, 0);
    const held = await ok(crew.owner.get(`/jobs/${job.id}`));
    const readingOf = ({ id }) =>
      held.results.find((row) => row.visitId === id && row.numberValue);
    assert.equal(held.jobs[0].status, "completed");
    assert.deepEqual(
      held.visits
        .sort((a, b) => a.run - b.run)
        .map((visit) => [
          readingOf(visit).numberValue,
          visit.isRecord,
          visit.conflicts,
        ]),
      [
        [7.3, false, ["member_removed"]],
        [7.5, true, []],
      ],
    );
  });
}
