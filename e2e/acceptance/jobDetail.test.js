import assert from "node:assert/strict";
import { test } from "node:test";
import { directionLinks } from "../../mobile/src/utils/directionLinks.js";
import { startWorkday } from "../support/workday.js";

async function openJobDetail(t) {
  const day = await startWorkday(t);
  await day.phone.openTab("Route");
  await day.phone.tap(/^Pin 1:/);
  await day.phone.see("Job detail");
  return day;
}

test("check 7: a skip needs a reason, and is stamped with its time", async (t) => {
  const { phone, atOffice } = await openJobDetail(t);
  await phone.tap("Skip");
  await phone.tap("Skip job");
  await phone.see("Give a reason of at least 3 characters");

  const before = new Date().toISOString();
  await phone.field("Reason").fill("Gate locked");
  await phone.tap("Skip job");
  await phone.see(/^Skipped \w+ \d+, \d+:\d\d/);
  await phone.button("Start").waitFor({ state: "detached" });

  await phone.tap("Go back");
  const { job } = await atOffice();
  assert.deepEqual([job.status, job.skipReason], ["skipped", "Gate locked"]);
  assert.ok(job.skippedAt >= before, job.skippedAt);
});

test("check 10: Navigate opens the maps app at the site's coordinates", async (t) => {
  const { phone, jobs } = await openJobDetail(t);
  await phone.page.evaluate(() => {
    window.opened = new Promise((resolve) => (window.open = resolve));
  });
  await phone.tap("Navigate");
  assert.equal(
    await phone.page.evaluate(() => window.opened),
    "https://www.google.com/maps/dir/?api=1&destination=33.45,-112.07",
  );

  const [{ site }] = jobs;
  assert.deepEqual(directionLinks("ios", site), [
    "maps://?daddr=33.45,-112.07&dirflg=d",
    "https://maps.apple.com/?daddr=33.45,-112.07&dirflg=d",
  ]);
  assert.deepEqual(directionLinks("android", site), [
    "google.navigation:q=33.45,-112.07",
    "geo:0,0?q=33.45,-112.07",
  ]);
});
