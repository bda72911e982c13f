import assert from "node:assert/strict";
import { test } from "node:test";
import { PNG } from "pngjs";
import { item, pushAll } from "../server/test/support/work.js";
import { ok } from "./support/app.js";
import { setDiskFull } from "./support/checklist.js";
import { startWorkday } from "./support/workday.js";

const required = (type, label) => ({ type, label, required: true });
const SIX_STEPS = {
  name: "Pool check",
  steps: [
    required("check", "Skimmed"),
    required("reading", "pH"),
    required("photo", "After photo"),
    required("note", "Notes"),
    required("signature", "Sign-off"),
    required("check", "Gate latched"),
  ],
};
const only = (...labels) => ({
  ...SIX_STEPS,
  steps: SIX_STEPS.steps.filter(({ label }) => labels.includes(label)),
});

/** Drafts show no receipt, so this waits until the page's database has gone quiet. */
const writesSettle = (phone) =>
  phone.page.waitForFunction(async () => {
    const writes = window.writes;
    await new Promise((resolve) => setTimeout(resolve, 500));
    return window.writes === writes && window.openWrites === 0;
  });

function watchWrites() {
  Object.assign(window, { writes: 0, openWrites: 0 });
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...input) {
    const begun = transaction.apply(this, input);
    window.writes += 1;
    window.openWrites += 1;
    begun.addEventListener("complete", () => (window.openWrites -= 1));
    return begun;
  };
}

function inkedPixels(bytes) {
  const { data, width, height } = PNG.sync.read(bytes);
  let dark = 0;
  for (let at = 0; at < data.length; at += 4) {
    if (data[at] < 64 && data[at + 3] === 255) dark += 1;
  }
  return { width, height, share: dark / (width * height) };
}

test("after a kill, the visit is back at its step with half a note, its ink and its photo", async (t) => {
  const { company, phone, list, atOffice } = await startWorkday(t, [
    { content: SIX_STEPS },
  ]);
  const photoShown = () =>
    phone.page
      .locator('img[src^="data:image/jpeg"]')
      .first()
      .getAttribute("src");
  async function killAfter(input) {
    await phone.page.evaluate(watchWrites);
    await input();
    await writesSettle(phone);
    await phone.relaunch({ kill: true });
  }

  await phone.goOffline();
  await list.start();
  await list.tap("Skimmed", "Yes");
  await list.type("pH", "7.4");
  await list.shoot();
  const taken = await photoShown();
  await list.next();
  await killAfter(() => phone.field("Notes").pressSequentially("Pump is noi"));

  await phone.see("4 of 6");
  assert.equal(await phone.field("Notes").inputValue(), "Pump is noi");
  await list.back();
  assert.equal(await photoShown(), taken);
  await list.next();
  await list.pass("Notes");
  await killAfter(list.drawSignature);

  await phone.field("Signer's name").fill("Ada Marsh");
  await list.next();
  await list.tap("Gate latched", "Yes");
  await list.complete();

  const { answers, photos } = await atOffice();
  assert.deepEqual(Object.values(answers), [
    "Yes",
    "7.4",
    "1 photo",
    "Pump is noi",
    "Signed by Ada Marsh",
    "Yes",
  ]);
  const [photo, ink] = await Promise.all(
    photos
      .sort((a, b) => a.takenAt.localeCompare(b.takenAt))
      .map(({ id }) => ok(company.dispatcher.get(`/photos/${id}`))),
  );
  assert.equal(`data:image/jpeg;base64,${photo.toString("base64")}`, taken);
  assert.ok(inkedPixels(ink).share > 0.005);
});

test("a blank pad is not a signature, and ink outlasts leaving the step", async (t) => {
  const { company, phone, list, atOffice } = await startWorkday(t, [
    { content: only("Sign-off") },
  ]);
  await list.start();
  await phone.field("Signer's name").fill("Ada Marsh");
  await phone.page.getByRole("img", { name: "Signature pad" }).tap();
  await list.next();
  await phone.see("Required · Sign and give a name");
  assert.equal(await phone.button("Complete").isDisabled(), true);

  await list.back();
  await list.drawSignature();
  await list.next();
  await list.saved("Sign-off", "Signed by Ada Marsh");
  await list.back();
  await phone.tap("Sign again");
  await list.drawSignature();
  await list.next();
  await list.saved("Sign-off", "Signed by Ada Marsh");
  await list.back();
  await list.pass("Sign-off");
  await list.complete();

  const { photos } = await atOffice();
  assert.equal(photos.length, 1);
  const [{ id, width, height }] = photos;
  const { share, ...size } = inkedPixels(
    await ok(company.dispatcher.get(`/photos/${id}`)),
  );
  assert.ok(share > 0.005 && share < 0.2, `${share} of the picture is ink`);
  assert.deepEqual(size, { width, height });
});

test("a download that reorders the route leaves the open note alone", async (t) => {
  const { company, jobs, phone, list } = await startWorkday(t, [
    { customer: "Ada Marsh", content: only("Skimmed", "Notes") },
    { customer: "Ben Ortiz" },
  ]);
  await phone.goOffline();
  await list.start();
  await list.tap("Skimmed", "Yes");
  await phone.field("Notes").pressSequentially("Pump is ");

  await pushAll(company.owner, [item("job", jobs[0].id, { routeOrder: 3 })]);
  await phone.goOnline();
  // Next job is redrawn underneath once the download has been applied.
  await phone.page.getByText("Stop 2 of 2").waitFor({ state: "attached" });
  await phone.page.keyboard.type("noisy");

  assert.equal(await phone.field("Notes").inputValue(), "Pump is noisy");
  await phone.see("2 of 2");
  await phone.see("Ada Marsh");
});

test("a failed write keeps the answer on screen, says so, and can be tried again", async (t) => {
  const { phone, list, atOffice } = await startWorkday(t, [
    { content: only("Skimmed", "Notes") },
  ]);
  await phone.goOffline();
  await list.start();
  await list.at("Skimmed");

  await setDiskFull(phone, true);
  await list.tap("Skimmed", "Yes");
  await phone.see("Not saved");
  assert.equal(await list.option("Yes").isChecked(), true);
  assert.equal(await phone.text(/^Saved/).count(), 0);
  await phone.tap("Leave the checklist");
  await phone.tap("Leave anyway");
  await phone.openTab("Route");
  await phone.page
    .getByRole("button", { name: /Ada Marsh/ })
    .first()
    .waitFor();
  await phone.button("Pending (1)").waitFor();
  await setDiskFull(phone, false);
  await phone.openTab("Next job");
  await phone.tap("Continue");
  await list.at("Skimmed");
  assert.equal(await list.option("Yes").isChecked(), false);

  await setDiskFull(phone, true);
  await list.tap("Skimmed", "Yes");
  await phone.see("Not saved");
  await setDiskFull(phone, false);
  await phone.tap("Try again");
  await list.saved("Skimmed", "Yes");
  await list.next();

  await list.at("Notes");
  await setDiskFull(phone, true);
  // The draft's failure looks the same, and may come before Next's.
  await Promise.all([
    phone.page.waitForEvent("console", (message) =>
      message.text().includes("answer.failed"),
    ),
    list.write("Notes", "Pump is noisy"),
  ]);
  await phone.see("Not saved");
  await phone.field("Notes").fill("Pump is very noisy");
  await setDiskFull(phone, false);
  await list.next();
  await list.complete();

  await phone.relaunch({ kill: true });
  const { answers } = await atOffice();
  assert.deepEqual(answers, { Skimmed: "Yes", Notes: "Pump is very noisy" });
});

test("a photo can be deleted, and a step stops at ten", async (t) => {
  const { phone, list, atOffice } = await startWorkday(t, [
    { content: only("After photo") },
  ]);
  await list.start();
  await list.shoot(10);
  await phone.see("A step holds 10 photos");
  assert.equal(await phone.button("Take photo").count(), 0);

  await phone.tap("Delete photo 10");
  await phone.tap("Delete");
  await list.saved("After photo", "9 photos");
  await phone.button("Take photo").waitFor();
  await list.next();
  await list.complete();
  assert.equal((await atOffice()).photos.length, 9);
});
