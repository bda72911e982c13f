import assert from "node:assert/strict";
import { test } from "node:test";
import { dayAfter } from "../rules/index.js";
import {
  addSite,
  answer,
  complete,
  pushAll,
  scheduleJob,
  skip,
  start,
  today,
} from "../server/test/support/work.js";
import { startWorkday } from "./support/workday.js";

const inDays = (days) => dayAfter(today(), days);

test("the route shows every stop: apart, close together, pinless, overdue and to come", async (t) => {
  const { phone } = await startWorkday(t, async ({ owner }) => {
    const at = async (name, lat, lng) => ({
      site: await addSite(owner, { name, lat, lng }),
    });
    return [
      await at("South West", 33.4, -112.1),
      await at("North East", 33.5, -112),
      await at("Next Door", 33.5001, -112),
      await at("Pinless", null, null),
      { customer: "Overdue", date: inDays(-2) },
      { customer: "To Come", date: inDays(1) },
    ];
  });
  await phone.goOffline();
  await phone.openTab("Route");
  await phone.see("4 stops, 1 overdue");

  const first = await phone.button(/^Pin 1: South West/).boundingBox();
  const shared = await phone.button("Pins 2, 3").boundingBox();
  assert.ok(first.x < shared.x && first.y > shared.y, "North is up");
  assert.deepEqual([first.width, first.height], [56, 56]);
  await phone.button(/Pinless.*Not on the map/s).waitFor();

  await phone.tap("Pins 2, 3");
  const sheet = phone.page.getByRole("dialog", { name: "Stops here" });
  await sheet.getByRole("button", { name: /Next Door/ }).tap();
  await phone.page.getByRole("heading", { name: "Next Door" }).waitFor();
  await phone.tap("Go back");

  await phone.tap("Day after");
  await phone.button(/^Pin 1: To Come/).waitFor();
  await phone.tap("Day before");

  await phone.tap(/Overdue/);
  await phone.tap("Start");
  await phone.see("Skimmed");
});

test("job detail has the notes, the contact and the site's last three jobs, offline", async (t) => {
  const { phone, list } = await startWorkday(t, async (company) => {
    const site = await addSite(company.owner, {
      phone: "Home (602) 555-0101 x12",
      accessNotes: "Side gate, code 4180",
    });
    for (const week of [4, 3, 2, 1]) {
      const date = inDays(-7 * week);
      const at = `${date}T12:00:00Z`;
      const job = await scheduleJob(company, { site, date });
      await pushAll(
        company.worker,
        week > 1
          ? [skip(job, `Rain in week ${week}`, { skippedAt: at })]
          : [
              start(job, { startedAt: at }),
              answer(job, "pH", { numberValue: 8.1, recordedAt: at }),
              complete(job, { completedAt: at }),
            ],
      );
    }
    return [{ site, windowStart: "08:00", windowEnd: "10:00" }];
  });
  await phone.goOffline();
  await phone.tap(/Ada Marsh/);
  await phone.see("Last jobs here");
  await phone.see("Side gate, code 4180");
  await phone.see("8:00 AM – 10:00 AM");
  await phone.see("pH: 8.1");
  assert.deepEqual(await phone.text(/^Rain in week/).allTextContents(), [
    "Rain in week 2",
    "Rain in week 3",
  ]);

  await phone.page.evaluate(() => {
    window.opened = new Promise((resolve) => (window.open = resolve));
  });
  await phone.tap("Text Ada Marsh");
  assert.equal(
    await phone.page.evaluate(() => window.opened),
    "sms:6025550101",
  );

  await list.start();
  await list.tap("Skimmed", "Yes");
  await list.at("pH");
  await phone.tap("Leave the checklist");
  await phone.tap("Open checklist");
  await list.at("pH");
});
