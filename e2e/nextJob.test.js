import assert from "node:assert/strict";
import { test } from "node:test";
import {
  addSite,
  item,
  pushAll,
  scheduleJob,
} from "../server/test/support/work.js";
import { startApp, startCompany } from "./support/app.js";
import { startWorkday } from "./support/workday.js";

const ONE_CHECK = {
  name: "Quick look",
  steps: [{ type: "check", label: "All well?", required: true }],
};
const HERE = { latitude: 33.4501, longitude: -112.0702, accuracy: 8 };

async function workOneCheck(list) {
  await list.start();
  await list.tap("All well?", "Yes");
  await list.complete();
}

test("not downloaded, no jobs and all done are three different screens", async (t) => {
  const app = await startApp(t);
  const company = await startCompany(app.server);
  app.server.faults.fail("GET /sync/pull");
  const phone = await app.openPhone(company.dispatcher);
  await phone.see("Your route hasn't downloaded yet");
  await phone.tap("Refresh");
  await phone.see("The office can't be reached");

  app.server.faults.clear();
  await phone.tap("Refresh");
  await phone.see("No jobs assigned today");
  await phone.tap("Go to Office");
  await phone.page
    .getByRole("tab", { name: "Office", selected: true })
    .waitFor();
  await phone.openTab("Next job");

  await scheduleJob(company, { worker: company.dispatcher });
  await phone.tap("Refresh");
  await phone.tap("Skip");
  await phone.tap("Skip job");
  await phone.see("Give a reason of at least 3 characters");
  await phone.page.getByRole("radio", { name: "Gate locked" }).tap();
  await phone.tap("Skip job");
  await phone.see("All done for today");
  await phone.see("0 completed, 1 skipped.");

  await phone.goOffline();
  await phone.see("Working offline");
});

test("Navigate goes to the pin, or by address without one", async (t) => {
  const { phone, list, atOffice } = await startWorkday(t, async ({ owner }) => [
    {},
    {
      site: await addSite(owner, {
        address: "7 Elm & Oak #2",
        lat: null,
        lng: null,
      }),
    },
  ]);
  async function destination() {
    await phone.page.evaluate(() => {
      window.opened = new Promise((resolve) => (window.open = resolve));
    });
    await phone.tap("Navigate");
    const link = new URL(await phone.page.evaluate(() => window.opened));
    return link.searchParams.get("destination");
  }
  assert.equal(await destination(), "33.45,-112.07");

  await list.start();
  await list.openOverview();
  await phone.tap("Skip this job");
  await phone.field("Reason").fill("  Pool is drained ");
  await phone.tap("Skip job");
  await phone.see("Stop 2 of 2");
  assert.equal(await destination(), "7 Elm & Oak #2");
  assert.equal((await atOffice()).job.skipReason, "Pool is drained");
});

test("a transition never waits for a position, and takes one that comes", async (t) => {
  const { phone, list, jobs, atOffice } = await startWorkday(t, [
    { content: ONE_CHECK },
    { content: ONE_CHECK },
  ]);
  await workOneCheck(list);
  const denied = await atOffice();
  assert.equal(denied.job.status, "completed");
  assert.equal(denied.visit.startedPosition, null);
  assert.equal(denied.visit.completedPosition, null);

  await phone.allow(["geolocation"]);
  await phone.goOffline();
  await phone.page.evaluate(() => {
    window.awaitingFix = [];
    navigator.geolocation.getCurrentPosition = (give) =>
      window.awaitingFix.push(give);
  });
  await workOneCheck(list);
  await phone.see("All done for today");
  await phone.see("Pending (3)");

  await phone.page.waitForFunction(() => window.awaitingFix.length === 2);
  await phone.page.evaluate(
    (coords) => window.awaitingFix.pop()({ coords, timestamp: Date.now() }),
    HERE,
  );
  await phone.see("Pending (4)");
  const { visit } = await atOffice(jobs[1]);
  assert.equal(visit.startedPosition, null);
  assert.deepEqual(visit.completedPosition, {
    lat: HERE.latitude,
    lng: HERE.longitude,
    accuracy: 8,
  });
});

test("a visit whose job went to someone else can still be finished", async (t) => {
  const { company, phone, list, jobs, atOffice } = await startWorkday(t, [
    { content: ONE_CHECK },
  ]);
  await list.start();
  await list.tap("All well?", "Yes");
  await phone.tap("Leave the checklist");
  await phone.button("Continue").waitFor();
  await atOffice();

  const assigneeId = company.dispatcher.user.id;
  await pushAll(company.owner, [item("job", jobs[0].id, { assigneeId })]);
  await phone.relaunch();
  await phone.see("Started and not finished");
  await phone.text("Ada Marsh").tap();
  await phone.tap("Complete");
  await phone.see("No jobs assigned today");

  const { job, answers } = await atOffice();
  assert.deepEqual([job.status, job.assigneeId], ["completed", assigneeId]);
  assert.deepEqual(answers, { "All well?": "Yes" });
});
