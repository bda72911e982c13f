import assert from "node:assert/strict";
import { test } from "node:test";
import { inviteLink, inviteMessage, starters } from "../rules/index.js";
import { pull, scheduleJob } from "../server/test/support/work.js";
import {
  confirm,
  databasesOn,
  invite,
  isOnFirstScreen,
  queueTwoItems,
  received,
  secretsOn,
  SMALL_PHONE,
  tapRow,
} from "./support/accounts.js";
import { ok, startApp, startCompany } from "./support/app.js";
import { checklistOn } from "./support/checklist.js";

test("a hire gets from the invite link to the first job in three taps, with no typing", async (t) => {
  const { server, openPhone } = await startApp(t);
  const company = await startCompany(server);
  const hire = await server.signIn("Nia New");
  const path = inviteLink({
    serverUrl: server.url,
    code: await invite(company),
  });
  // A job can be given only to a member, so the first download waits for it.
  const download = server.faults.hold("GET /sync/pull");

  const phone = await openPhone(hire, { path });
  await phone.see("Blue Heron Pools");
  await phone.tap("Join");
  await download.arrived;
  await scheduleJob(company, { worker: hire });
  download.release();
  await phone.tap("Start");

  await checklistOn(phone).at("Skimmed");
  assert.deepEqual(await phone.use(), { taps: 3, keys: 0 });
});

test("an invite outlasts a restart before sign-in, and a member's phone turns one down", async (t) => {
  const { server, openPhone, signIn } = await startApp(t);
  const code = await invite(await startCompany(server));
  const phone = await openPhone(null, { path: `/join/${code.toLowerCase()}` });
  await phone.see("Continue with Google");
  // Nothing on the screen says when the code has been stored.
  while (!(await secretsOn(phone)).includes("preferences"));
  await phone.relaunch();
  await phone.see(`with the code ${code}`);

  await signIn(phone, await server.signIn("Nia New"));
  await phone.tap("Join");
  await phone.see("No jobs assigned today");

  await phone.page.goto("/join/ABCDEF");
  await phone.see("You are already in Blue Heron Pools");
});

test("a code is read however it is entered, and joining waits for a connection", async (t) => {
  const { server, openPhone } = await startApp(t);
  const code = await invite(await startCompany(server));
  const phone = await openPhone(await server.signIn("Nia New"));
  const field = phone.field("Invite code");

  await field.pressSequentially("a0-1");
  assert.equal(await field.inputValue(), "AOI");
  await phone.tap("Join");
  await phone.see("Enter all 6 characters");
  await field.fill("see you on monday");
  await phone.see("There is no code in what you pasted");
  await field.fill("");
  await field.pressSequentially("abc defgh");
  await phone.see("Code not valid — ask your dispatcher");
  assert.equal(await field.inputValue(), "ABCDEF");

  await phone.goOffline();
  await field.fill(
    inviteMessage({ serverUrl: server.url, code, workspaceName: "ACME99" }),
  );
  assert.equal(await field.inputValue(), code);
  await phone.see("Connect to join");
  assert.ok(await phone.button("Join").isDisabled());

  await phone.goOnline();
  await phone.see("You'll join as a worker");
  await phone.tap("Join");
  await phone.see("No jobs assigned today");
});

test("someone with no company practises, then starts one, once, though a reply is lost", async (t) => {
  const { server, openPhone } = await startApp(t);
  const founder = await server.signIn("Fay Founder");
  const phone = await openPhone(founder);

  await phone.tap("Try a checklist");
  await phone.tap("Mowing visit");
  await phone.tap("Leave the checklist");
  await phone.tap("Go back");
  assert.deepEqual(await databasesOn(phone), []);

  await phone.tap("Start a company");
  await phone.tap("Create company");
  await phone.see("This can't be empty");
  await phone.field("Company name").fill("  Fay's Lawns ");
  await phone.page.getByRole("checkbox", { name: "Landscaping" }).tap();
  server.faults.dropReply("POST /workspaces");
  await phone.tap("Create company");
  await phone.see("Can't reach the server");
  server.faults.clear();
  await phone.tap("Create company");

  await phone.page
    .getByRole("tab", { name: "Office", selected: true })
    .waitFor();
  assert.deepEqual(
    await server.db.selectFrom("workspaces").select("name").execute(),
    [{ name: "Fay's Lawns" }],
  );
  assert.equal(
    (await pull(founder)).templates.length,
    starters.filter(({ trade }) => trade === "landscaping").length,
  );
});

test("a removed member is told, joins elsewhere, and their unsent work still reaches the old office", async (t) => {
  const { server, openPhone } = await startApp(t);
  const company = await startCompany(server);
  const next = await startCompany(server, { name: "Green Acres" });
  await scheduleJob(company, { customer: "Ada Marsh" });
  const phone = await openPhone(company.worker, SMALL_PHONE);
  await queueTwoItems(phone);

  await ok(company.owner.delete(`/members/${company.worker.user.id}`));
  server.faults.fail("POST /sync/push", 503);
  await phone.goOnline();
  await phone.see("You are no longer in Blue Heron Pools");
  await phone.see("2 items have not been sent");
  assert.doesNotMatch(await phone.page.content(), /Ada Marsh/);

  await phone.field("Invite code").fill(await invite(next));
  await phone.see("Green Acres");
  assert.ok(await isOnFirstScreen(phone.button("Join")));
  await phone.tap("Join");
  await phone.button("Pending (2)").waitFor();
  server.faults.clear();
  await phone.tap("Refresh");
  await phone.button("Synced").waitFor();
  assert.equal((await received(company)).length, 1);
  assert.deepEqual(await received(next), []);
});

test("a worker turns sun mode off for good, changes their name and leaves", async (t) => {
  const { server, openPhone } = await startApp(t);
  const { owner, worker } = await startCompany(server);
  const phone = await openPhone(worker);
  const sunMode = (checked) =>
    phone.page.getByRole("switch", { name: "Sun mode", checked });
  const ink = () =>
    phone.text("Sun mode").evaluate((text) => getComputedStyle(text).color);
  const names = async () =>
    (await ok(owner.get("/members"))).members.map(
      (member) => member.displayName,
    );

  await phone.openTab("Settings");
  const sunInk = await ink();
  await sunMode(true).tap();
  await tapRow(phone, "Walt Worker");
  await phone.field("Your name").fill(" Walter Reyes ");
  await phone.tap("Save");
  await phone.seeNo("Change your name");
  assert.ok((await names()).includes("Walter Reyes"));

  await phone.relaunch();
  await phone.openTab("Settings");
  await sunMode(false).waitFor();
  assert.notEqual(await ink(), sunInk);
  await phone.see("Walter Reyes");

  await phone.tap("Leave company");
  await confirm(phone, "Leave company");
  await phone.see("Join your crew");
  await phone.seeNo("You are no longer in");
  assert.deepEqual(await names(), ["Olive Owner", "Dana Dispatcher"]);
  assert.deepEqual(await databasesOn(phone), []);
});
