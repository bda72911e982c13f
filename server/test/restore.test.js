// The real serve, backup and restore commands, with the app's own sync code.
import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { assertBadge, work } from "../../mobile/test/data/support/crew.js";
import { openPhone } from "../../mobile/test/data/support/phone.js";
import { updateMembership } from "../queries/memberships.js";
import { findUser, updateUser } from "../queries/users.js";
import { listEveryMember } from "../services/restore.js";
import { keepHouse } from "../tasks/housekeeping.js";
import { ok, refused } from "./support/client.js";
import { scratchFolder } from "./support/command.js";
import { dumpDatabase } from "./support/database.js";
import { createInstallation, signInAgain } from "./support/installation.js";
import { startCompany } from "./support/people.js";
import { pull, scheduleJob } from "./support/work.js";

const rolesIn = async ({ db }) =>
  Object.fromEntries(
    (await listEveryMember(db)).map(({ displayName, role }) => [
      displayName,
      role,
    ]),
  );

async function workAt(owner) {
  const { jobs, visits, results, photos } = await pull(owner);
  const bytes = [];
  for (const { remoteUrl } of photos)
    bytes.push(await ok(owner.get(remoteUrl)));
  const statuses = jobs.map(({ id, status }) => `${id} ${status}`).sort();
  return { statuses, visits, results, photos, bytes };
}

test("a backup at 9, a completion at 10 and a restore at 11", async (t) => {
  const file = join(scratchFolder(t), "nine.sqlite");
  const server = await createInstallation(t);
  await server.serve();
  const company = await startCompany(server);
  const { owner, worker, dispatcher } = company;
  const leaver = await company.hire("Lee Leaver");
  const demoted = await company.hire("Dee Demoted", "dispatcher");
  const erased = await company.hire("Quillon Vex");
  const returner = await company.hire("Rae Returner");
  await ok(returner.post("/me/delete-request"));
  const { code } = await ok(owner.post("/invite-codes", { maxUses: 9 }));
  const [early, late] = [
    await scheduleJob(company),
    await scheduleJob(company),
  ];
  const phone = await openPhone(server, worker);
  t.after(phone.close);
  await work(phone, early);
  await phone.sync();

  await server.run(["backup", file]);
  const atNine = await workAt(owner);

  await work(phone, late);
  await phone.sync();
  const atTen = await workAt(owner);
  assert.deepEqual([atNine.bytes.length, atTen.bytes.length], [2, 4]);
  await ok(returner.post("/workspaces/join", { code }));
  await ok(owner.delete(`/members/${leaver.user.id}`));
  await ok(owner.patch(`/members/${demoted.user.id}`, { role: "worker" }));
  await ok(owner.post("/workspaces/hand-over", { userId: dispatcher.user.id }));
  await ok(owner.post("/workspaces/leave"));
  await ok(erased.post("/me/delete-request"));
  await updateUser(server.db, erased.user.id, {
    deleteRequestedAt: "2020-01-01T00:00:00.000Z",
  });
  await keepHouse(server.context);
  assert.match(await server.restore([file, "--replace"], 1), /is in use/);
  await ok(worker.get("/me"));
  await server.stop();

  assert.match(await server.restore([file], 1), /holds data.*--replace/);
  // Naming someone who has been erased already does no harm.
  const words = ["--replace", "--erase", erased.user.id];
  const report = await server.restore([file, ...words]);
  await server.serve();

  await t.test("nobody gets back what was taken from them", async () => {
    assert.deepEqual(await rolesIn(server), {
      "Dana Dispatcher": "owner",
      "Walt Worker": "worker",
      "Dee Demoted": "worker",
    });
    assert.match(report, /removed +Lee Leaver \(worker in the backup\)/);
    assert.match(
      report,
      new RegExp(`${worker.user.id} +worker +Walt Worker\n`),
    );
    assert.doesNotMatch(report, /Warning/);
    assert.doesNotMatch(report + (await dumpDatabase(server.db)), /Quillon/);
    const { deleteRequestedAt } = await findUser(server.db, returner.user.id);
    assert.equal(deleteRequestedAt, null);

    await refused(dispatcher.get("/me"), 401, "session_expired");
    const { refreshToken } = dispatcher;
    await refused(
      leaver.post("/auth/refresh", { refreshToken }),
      401,
      "refresh_refused",
    );
    const newcomer = await server.signIn("Nia New");
    await refused(
      newcomer.post("/workspaces/join", { code }),
      400,
      "code_not_valid",
    );
  });

  await t.test("the completion and its photos come back, once", async () => {
    const office = await signInAgain(server, dispatcher);
    assert.deepEqual(await workAt(office), atNine);
    await phone.relaunch();
    await phone.sync();
    await phone.signIn(await signInAgain(server, worker));
    await phone.sync();
    assertBadge(phone, 0);
    assert.deepEqual(await workAt(office), atTen);
    assert.deepEqual(phone.errors, []);
  });

  await t.test(
    "on a new disk, the operator is asked who has left",
    async (t) => {
      const fresh = await createInstallation(t, { onPostgres: false });
      const words = ["--remove", leaver.user.id, "--erase", erased.user.id];
      const warning = await fresh.restore([file, ...words]);
      assert.match(warning, /after the backup is back/);
      assert.match(warning, /removed +Quillon Vex .*asked to be deleted/);
      assert.deepEqual(await rolesIn(fresh), {
        "Olive Owner": "owner",
        "Dana Dispatcher": "dispatcher",
        "Walt Worker": "worker",
        "Dee Demoted": "dispatcher",
      });
    },
  );
});

test("a company whose new owner the backup lacks is named, and not erased at once", async (t) => {
  const file = join(scratchFolder(t), "before-the-sale.sqlite");
  const server = await createInstallation(t);
  await server.serve();
  const kept = await startCompany(server, { name: "Kept Pools" });
  const sold = await startCompany(server, { name: "Sold Pools" });
  await scheduleJob(sold, { customer: "Quillon Vex" });
  await ok(sold.dispatcher.post("/workspaces/leave"));
  await server.run(["backup", file]);

  for (const { owner, hire, workspace } of [kept, sold]) {
    const buyer = await hire(`Buyer of ${workspace.name}`);
    await ok(owner.post("/workspaces/hand-over", { userId: buyer.user.id }));
  }
  await ok(sold.owner.post("/workspaces/leave"));
  await updateMembership(server.db, sold.owner.membership.id, {
    removedAt: "2020-01-01T00:00:00.000Z",
  });
  await server.stop();

  const report = await server.restore([file, "--replace"]);
  await keepHouse(server.context);
  assert.match(await dumpDatabase(server.db), /Quillon Vex/);
  assert.match(report, /Kept Pools\n {2}Warning: .*last owner/);
  assert.match(report, /Sold Pools\n.*last owner.*\n {2}Warning: .*closed/);
  assert.equal(report.match(/is closed/g).length, 1);
});
