import assert from "node:assert/strict";
import { test } from "node:test";
import { answerFiveSteps } from "../support/checklist.js";
import { startWorkday } from "../support/workday.js";

const PH = {
  name: "Water test",
  steps: [{ type: "reading", label: "pH", required: true, min: 7.2, max: 7.8 }],
};
const PHOTO = {
  name: "Proof of visit",
  steps: [{ type: "photo", label: "After photo", required: true }],
};
const AMBER = "rgb(255, 224, 138)";

test("check 2: the app opens on the first job in route order", async (t) => {
  const { phone } = await startWorkday(t, [
    { customer: "Third Stop", routeOrder: 3 },
    {
      customer: "First Stop",
      routeOrder: 1,
      windowStart: "08:00",
      windowEnd: "10:00",
    },
    { customer: "Second Stop", routeOrder: 2 },
  ]);
  await phone.relaunch();

  await phone.see("First Stop");
  for (const fact of [
    "Stop 1 of 3",
    "12 Heron Way",
    "8:00 AM – 10:00 AM",
    "Scheduled",
  ]) {
    await phone.see(fact);
  }
  assert.equal(await phone.text(/(Second|Third) Stop/).count(), 0);
});

test("a job is completed offline and then reaches the office", async (t) => {
  const { app, company, phone, list, atOffice } = await startWorkday(t, [
    { customer: "Ada Marsh" },
    { customer: "Ben Ortiz" },
  ]);
  const began = new Date().toISOString();

  await t.test(
    "check 3: offline, it completes with a time and the badge shows Pending",
    async () => {
      await phone.goOffline();
      await list.start();
      await answerFiveSteps(phone);
      await phone.see(/^Completion time: \w+ \d+, \d+:\d\d/);
      await list.complete();

      await phone.see(/^Completed \d+:\d\d [AP]M · Ada Marsh$/);
      await phone.see(/^Pending \(\d+\)$/);
      await phone.see("Stop 2 of 2");
    },
  );

  await t.test(
    "check 4: back online, the badge shows Synced and the dispatcher sees completed",
    async () => {
      const reconnected = new Date().toISOString();
      const { job, answers, photos } = await atOffice();
      assert.equal(job.status, "completed");
      assert.ok(began < job.completedAt && job.completedAt < reconnected);
      assert.deepEqual(answers, {
        Skimmed: "Yes",
        pH: "7.4",
        "After photo": "1 photo",
        Notes: "Pump is noisy",
        "Customer sign-off": "Signed by Ada Marsh",
      });
      assert.deepEqual(
        photos.map(({ remoteUrl }) => Boolean(remoteUrl)),
        [true, true],
      );

      const office = await app.openPhone(company.dispatcher);
      await office.openTab("Office");
      await office.text("Finished jobs").tap();
      await office.text("Ada Marsh").first().tap();
      await office.see(/^Completed \w+ \d+, /);
      await office.see("Pump is noisy");
    },
  );
});

test("check 5: Complete stays disabled until a required photo is taken", async (t) => {
  const { phone, list } = await startWorkday(t, [{ content: PHOTO }]);
  await list.start();
  await list.pass("After photo");

  await phone.see("Still to do: After photo");
  assert.equal(await phone.button("Complete").isDisabled(), true);

  await phone.text("Required · Take 1 photo").tap();
  await list.photograph("After photo");
  await list.complete();
});

test("check 6: a reading out of range is saved, amber and flagged", async (t) => {
  const { phone, list, atOffice } = await startWorkday(t, [{ content: PH }]);
  await list.start();
  await list.type("pH", "8.1");
  await list.saved("pH", "8.1");
  await phone.see("8.1 (should be 7.2–7.8)");

  await list.back();
  await list.reading().getByText("Out of range").waitFor();
  const ground = await list
    .reading()
    .evaluate((box) => getComputedStyle(box).backgroundColor);
  assert.equal(ground, AMBER);

  await list.next();
  await list.complete();
  const { results } = await atOffice();
  assert.deepEqual(
    results.map(({ numberValue, outOfRange }) => ({ numberValue, outOfRange })),
    [{ numberValue: 8.1, outOfRange: true }],
  );
});

test("check 8: with the camera denied, a photo step points to Settings", async (t) => {
  const { phone, list } = await startWorkday(t, [{ content: PHOTO }], {
    permissions: [],
  });
  await list.start();

  await phone.see("Camera needed — open Settings");
  await phone.tap("Open Settings");
  await phone.see(/Allow the camera in this site's settings/);
  await list.next();
  assert.equal(await phone.button("Complete").isDisabled(), true);

  await phone.allow(["camera"]);
  await list.back();
  await list.shoot();
});
