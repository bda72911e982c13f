import assert from "node:assert/strict";
import { test } from "node:test";
import { scheduleJob } from "../../server/test/support/work.js";
import {
  confirm,
  databasesOn,
  invite,
  queueTwoItems,
  secretsOn,
} from "../support/accounts.js";
import { ok, startApp, startCompany } from "../support/app.js";

test("check 1: a new account joins with a code, and has no jobs today", async (t) => {
  const { server, openPhone } = await startApp(t);
  const company = await startCompany(server);
  const hire = await server.signIn("Nia New");
  const phone = await openPhone(hire);

  await phone.field("Invite code").fill(await invite(company));
  await phone.tap("Join");

  await phone.see("No jobs assigned today");
  const { workspace, membership } = await ok(hire.get("/me"));
  assert.deepEqual(
    [workspace.id, membership.role],
    [company.workspace.id, "worker"],
  );
  assert.deepEqual(await phone.page.getByRole("tab").allTextContents(), [
    "Next job",
    "Route",
    "Settings",
  ]);
});

test("check 9: an expired code is not valid", async (t) => {
  const { server, openPhone } = await startApp(t);
  const code = await invite(await startCompany(server));
  server.clock.advance({ days: 8 });
  const hire = await server.signIn("Nia New");
  const phone = await openPhone(hire);

  await phone.field("Invite code").fill(code);
  await phone.tap("Join");

  await phone.see("Code not valid — ask your dispatcher");
  assert.equal((await ok(hire.get("/me"))).workspace, null);
});

test("check 12: signing out warns of two pending items, and keeps them until it is confirmed", async (t) => {
  const { server, openPhone } = await startApp(t);
  const company = await startCompany(server);
  await scheduleJob(company);
  const phone = await openPhone(company.worker);
  await queueTwoItems(phone);

  async function askToSignOut() {
    await phone.openTab("Settings");
    await phone.tap("Sign out");
    await phone.page
      .getByRole("dialog", { name: "2 items have not been sent" })
      .waitFor();
  }

  await askToSignOut();
  await confirm(phone, "Stay signed in");
  await phone.relaunch();
  await phone.button("Pending (2)").waitFor();
  assert.equal((await databasesOn(phone)).length, 1);

  await askToSignOut();
  await confirm(phone, "Erase and sign out");
  await phone.see("Connect to sign in");
  await phone.relaunch();
  await phone.see("Connect to sign in");
  assert.deepEqual(await databasesOn(phone), []);
  const secrets = await secretsOn(phone);
  assert.deepEqual(
    secrets.filter((name) => name !== "preferences"),
    [],
  );
});
