import assert from "node:assert/strict";
import { test } from "node:test";
import { pull, scheduleJob } from "../server/test/support/work.js";
import {
  confirm,
  databasesOn,
  queueTwoItems,
  received,
  secretsOn,
  spoilDatabase,
  signOut,
} from "./support/accounts.js";
import { openProvider, startApp, startCompany } from "./support/app.js";
import { checklistOn } from "./support/checklist.js";

async function continueAs(phone, provider, name) {
  const popup = await openProvider(phone, provider);
  await popup.getByLabel("Your name").fill(name);
  await popup.getByRole("button", { name: "Continue" }).click();
}

async function cancel(phone, provider) {
  const popup = await openProvider(phone, provider);
  await popup.getByRole("button", { name: "Cancel" }).click();
  await phone.see("Sign-in cancelled");
}

test("Google's sign-in says when it is cancelled, offline or refused, and then works", async (t) => {
  const { server, openPhone } = await startApp(t);
  const phone = await openPhone(null);
  await cancel(phone, "Google");

  await phone.goOffline();
  await phone.tap("Continue with Google");
  await phone.see("Connect to sign in");
  assert.equal(phone.context.pages().length, 1);
  await phone.goOnline();

  await (await openProvider(phone, "Google")).close();
  await phone.see("Sign-in cancelled");

  server.faults.fail("POST /auth/google", 401, {
    code: "identity_refused",
    times: 1,
  });
  await continueAs(phone, "Google", "Gia Green");
  await phone.see("Sign-in with Google was refused");

  await continueAs(phone, "Google", "Gia Green");
  await phone.tap("Settings");
  await phone.button("Gia Green Signed in with Google").waitFor();
});

test("Apple posts a form, and the name that it gives once is kept", async (t) => {
  const { server, openPhone } = await startApp(t);
  const phone = await openPhone(null);
  await cancel(phone, "Apple");

  for (let visit = 1; visit <= 2; visit += 1) {
    await continueAs(phone, "Apple", "Ana Appleby");
    await phone.tap("Settings");
    await phone.button("Ana Appleby Signed in with Apple").waitFor();
    await signOut(phone);
  }
  const posted = server.faults.requests("POST /auth/:provider/callback");
  assert.deepEqual(
    posted.map(({ body }) => Object.keys(body).sort().join()),
    ["error,state", "code,state,user", "code,state"],
  );
});

test("only the server's providers are offered, once it can be reached", async (t) => {
  const { server, openPhone } = await startApp(t);
  delete server.app.context.providers.apple;
  const phone = await openPhone(null, { offline: true });
  await phone.see("Connect to sign in");
  assert.equal(await phone.text("Continue with").count(), 0);

  await phone.goOnline();
  await phone.see("Continue with Google");
  assert.equal(await phone.text("Continue with").count(), 1);
});

async function workerWithJob(t) {
  const app = await startApp(t);
  const company = await startCompany(app.server);
  await scheduleJob(company, { customer: "Ada Marsh" });
  const phone = await app.openPhone(company.worker);
  const endSessions = () =>
    app.server.db
      .deleteFrom("sessionTokens")
      .where("userId", "=", company.worker.user.id)
      .execute();
  return { ...app, company, phone, endSessions };
}

test("a session that lapses at step 3 stops no work, and every answer arrives after signing in", async (t) => {
  const { company, phone, signIn, endSessions } = await workerWithJob(t);
  const list = checklistOn(phone);
  await list.start();
  await list.tap("Skimmed", "Yes");
  await list.type("pH", "7.4");
  await endSessions();
  await phone.goOffline();
  await list.photograph("After photo");
  await list.write("Notes", "Pump is noisy");
  await list.sign("Customer sign-off", "Ada Marsh");
  await list.complete();

  await phone.goOnline();
  await phone.tap("Sign in again");
  await signIn(phone, company.worker);

  await phone.button("Synced").waitFor();
  assert.equal(await phone.button("Sign in again").count(), 0);
  const { jobs, results, photos } = await pull(company.owner);
  assert.equal(jobs[0].status, "completed");
  assert.deepEqual(
    results
      .map((it) =>
        String(it.boolValue ?? it.numberValue ?? it.text ?? it.signerName),
      )
      .sort(),
    ["7.4", "Ada Marsh", "Pump is noisy", "true"],
  );
  assert.equal(photos.filter(({ remoteUrl }) => remoteUrl).length, 2);
});

test("another user who signs in sees and sends none of the first one's work, which waits for them", async (t) => {
  const { server, company, phone, signIn, endSessions } =
    await workerWithJob(t);
  const colleague = await company.hire("Cal Colleague");
  await queueTwoItems(phone);
  await endSessions();
  await phone.goOnline();
  await phone.tap("Sign in again");

  server.faults.forgetRequests();
  await signIn(phone, colleague);
  await phone.see("No jobs assigned today");
  await phone.button("Synced").waitFor();
  assert.doesNotMatch(await phone.page.content(), /Ada Marsh|Walt/);
  await phone.openTab("Settings");
  await signOut(phone);
  assert.deepEqual(server.faults.requests("POST /sync/push"), []);

  await signIn(phone, company.worker);
  await phone.button("Synced").waitFor();
  assert.equal((await received(company)).length, 1);
});

test("a second tab, and a database that won't open, each say so and offer a way on", async (t) => {
  const { company, phone, signIn } = await workerWithJob(t);
  await phone.see("Ada Marsh");
  const firstTab = phone.page;
  phone.page = await phone.context.newPage();
  await phone.page.goto("/");
  await phone.see("Open in another tab");
  assert.equal(await phone.button("Erase and sign out").count(), 0);
  await firstTab.close();
  await phone.tap("Try again");
  await phone.see("Ada Marsh");

  const loseKey = () => secretsOn(phone, { remove: "key." });
  for (const harm of [loseKey, () => spoilDatabase(phone)]) {
    await harm();
    await phone.relaunch();
    await phone.see("Your saved work won't open");
    assert.equal((await databasesOn(phone)).length, 1);
    await phone.tap("Erase and sign out");
    await confirm(phone, "Erase");
    await signIn(phone, company.worker);
    await phone.see("Ada Marsh");
  }
});
