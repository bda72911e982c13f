import assert from "node:assert/strict";
import { test } from "node:test";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { confirm, tapRow } from "./support/accounts.js";
import { ok, startApp, startCompany } from "./support/app.js";

async function openMembers(t, role) {
  const { server, openPhone } = await startApp(t);
  const company = await startCompany(server);
  const permissions = ["clipboard-read", "clipboard-write"];
  const phone = await openPhone(company[role], { permissions });
  await phone.openTab("Office");
  await tapRow(phone, "Members and codes");
  await phone.see("Walt Worker");
  return { server, company, phone };
}

const radio = (phone, name, checked) =>
  phone.page.getByRole("radio", { name, checked });

test("a dispatcher makes a crew's code, shares it, sees who joined and revokes it", async (t) => {
  const { server, company, phone } = await openMembers(t, "dispatcher");
  const clipboard = () =>
    phone.page.evaluate(() => navigator.clipboard.readText());
  const newestCode = async () =>
    (await ok(company.owner.get("/invite-codes"))).inviteCodes[0];
  assert.equal(
    await phone.page.getByRole("button", { name: "Olive Owner" }).count(),
    0,
  );

  await phone.goOffline();
  await phone.see("Connect to manage members");
  await phone.goOnline();

  await phone.tap("Invite someone");
  await phone.field("How many people").fill("2.5");
  await phone.see("Enter a whole number");
  assert.equal(await radio(phone, "Dispatcher").count(), 0);
  await phone.field("How many people").fill(" 3");
  await phone.tap("Make code");
  await phone.tap("Share link");
  await phone.see("Link copied");
  const { code } = await newestCode();
  const link = `${server.url}/join/${code}`;
  assert.equal(await clipboard(), link);
  const { data, width, height } = PNG.sync.read(await phone.page.screenshot());
  assert.equal(jsQR(new Uint8ClampedArray(data), width, height)?.data, link);

  await phone.tap("Share message");
  await phone.see("Message copied");
  const hire = await server.signIn("Nia New");
  await ok(hire.post("/workspaces/join", { code: await clipboard() }));
  await phone.tap("Close");
  await phone.see("Joined: Nia New");
  await phone.see("2 uses left");

  await tapRow(phone, code);
  await phone.tap("Revoke");
  await confirm(phone, "Revoke code");
  await phone.see("Revoked");
  assert.equal((await newestCode()).usable, false);
});

test("the owner changes a role, removes a member, hands over, and is then free to leave", async (t) => {
  const { company, phone } = await openMembers(t, "owner");
  const roles = async () =>
    (await ok(company.worker.get("/members"))).members.map(
      ({ displayName, role }) => `${displayName}: ${role}`,
    );

  await tapRow(phone, "Walt Worker Worker");
  await radio(phone, "Dispatcher").tap();
  await radio(phone, "Dispatcher", true).waitFor();
  await phone.tap("Close");

  await tapRow(phone, "Dana Dispatcher");
  await phone.tap("Remove from company");
  await confirm(phone, "Remove");
  await phone.seeNo(/^Dana Dispatcher$/);
  assert.deepEqual(await roles(), [
    "Olive Owner: owner",
    "Walt Worker: dispatcher",
  ]);

  await tapRow(phone, "Walt Worker");
  await phone.tap("Make owner");
  await confirm(phone, "Hand over");
  await phone.see("Dispatcher · you");

  await phone.tap("Leave company");
  await confirm(phone, "Leave company");
  await phone.see("Join your crew");
  assert.deepEqual(await roles(), ["Walt Worker: owner"]);
});

test("closing a company takes a typed word, and ends every membership", async (t) => {
  const { company, phone } = await openMembers(t, "owner");
  const workspace = async () => (await ok(company.worker.get("/me"))).workspace;

  await phone.tap("Close company");
  await phone.see("erased in 14 days");
  await confirm(phone, "Close company");
  await phone.see("Type the word first");
  assert.ok(await workspace());

  await phone.field("Type “close” to confirm").fill("Close ");
  await confirm(phone, "Close company");
  await phone.see("Join your crew");
  assert.equal(await workspace(), null);
});

test("a dispatcher who is made a worker loses the office's screens at the next sync", async (t) => {
  const { company, phone } = await openMembers(t, "dispatcher");
  await phone.goOffline();
  await ok(
    company.owner.patch(`/members/${company.dispatcher.user.id}`, {
      role: "worker",
    }),
  );
  await phone.goOnline();

  await phone.see("No jobs assigned today");
  assert.doesNotMatch(
    await phone.page.content(),
    /Walt Worker|Members and codes/,
  );
});
