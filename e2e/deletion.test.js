import assert from "node:assert/strict";
import { test } from "node:test";
import { pull, scheduleJob } from "../server/test/support/work.js";
import {
  confirm,
  databasesOn,
  isOnFirstScreen,
  queueTwoItems,
  SMALL_PHONE,
} from "./support/accounts.js";
import { ok, startApp, startCompany } from "./support/app.js";

const accountOf = (person) => ok(person.get("/me"));

async function askForDeletion(phone) {
  await phone.tap("Request deletion");
  await confirm(phone, "Delete account");
}

test("a worker's unsent work goes up before their deletion request, and the phone is wiped", async (t) => {
  const { server, openPhone } = await startApp(t);
  const company = await startCompany(server);
  await scheduleJob(company);
  const phone = await openPhone(company.worker);
  await queueTwoItems(phone);
  await phone.openTab("Settings");
  await phone.tap("Delete account");
  await phone.see("Kept by your employer");
  await phone.see("Connect to ask for deletion");

  server.faults.fail("POST /sync/push", 503);
  await phone.goOnline();
  await askForDeletion(phone);
  await phone.button("Delete anyway").waitFor();
  await confirm(phone, "Keep my account");
  assert.equal((await accountOf(company.worker)).user.deleteRequestedAt, null);

  server.faults.clear();
  await askForDeletion(phone);
  await phone.see("Deletion requested");
  assert.ok((await accountOf(company.worker)).user.deleteRequestedAt);
  const { results, visits } = await pull(company.owner);
  assert.equal(results.length, 1);
  assert.deepEqual(visits[0].conflicts, []);
  assert.deepEqual(await databasesOn(phone), []);
});

test("an owner names a successor, and can ask again with no company", async (t) => {
  const { server, openPhone, signIn } = await startApp(t);
  const { owner, worker } = await startCompany(server);
  const phone = await openPhone(owner);
  await phone.openTab("Settings");
  await phone.tap("Delete account");
  await phone.see("Choose what happens to the company");
  assert.ok(await phone.button("Request deletion").isDisabled());

  await phone.page.getByRole("radio", { name: "Hand it to Walt Worker" }).tap();
  await askForDeletion(phone);
  await phone.see("Deletion requested");
  assert.equal((await accountOf(worker)).membership.role, "owner");

  await signIn(phone, owner);
  await phone.see("Your account will be deleted on");
  await phone.tap("Settings");
  await phone.tap("Delete account");
  await askForDeletion(phone);
  await phone.see("Deletion requested");
});

test("the privacy page leads to deletion on the web, with no app", async (t) => {
  const { server, openPhone, offer } = await startApp(t);
  const person = await server.signIn("Ana Appleby", { provider: "apple" });
  await offer(person);
  const phone = await openPhone(null, SMALL_PHONE);
  const [page] = await Promise.all([
    phone.page.waitForEvent("popup"),
    phone.page.getByRole("link", { name: "What we collect" }).tap(),
  ]);

  await page.locator('a[href="/delete-account"]').click();
  const link = (name) => page.getByRole("link", { name });
  async function signIn() {
    await link("Continue with Apple").click();
    await page.getByRole("button", { name: "Ana Appleby" }).click();
    await page.getByText("You are signed in as Ana Appleby").waitFor();
  }
  assert.ok(await isOnFirstScreen(link("Continue with Google")));
  const faces = await page.evaluate(async () => {
    const font = `18px ${getComputedStyle(document.body).fontFamily}`;
    return (await document.fonts.load(font)).map(({ family }) => family);
  });
  assert.match(faces.join(), /Atkinson/);

  await signIn();
  assert.ok(await isOnFirstScreen(link("Keep my account")));
  await link("Keep my account").click();
  await page.getByText("Nothing was deleted").waitFor();
  assert.equal((await accountOf(person)).user.deleteRequestedAt, null);

  await signIn();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByText("Request received").waitFor();
  assert.ok((await accountOf(person)).user.deleteRequestedAt);

  // Turning back would not withdraw the request, so it is not offered again.
  await page.goto("/delete-account");
  await signIn();
  assert.match(await page.content(), /You have already asked/);
  assert.equal(await link("Keep my account").count(), 0);
});
