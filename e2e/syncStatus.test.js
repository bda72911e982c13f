import assert from "node:assert/strict";
import { test } from "node:test";
import { item, pushAll, scheduleJob } from "../server/test/support/work.js";
import { ok, startApp, startCompany } from "./support/app.js";
import { checklistOn } from "./support/checklist.js";
import { spoilNotes } from "./support/spoilNotes.js";
import { startWorkday } from "./support/workday.js";

const NOTE = "Leak at the pump";
const content = {
  name: "Quick look",
  steps: [{ type: "note", label: "Notes", required: true }],
};

async function workOffline(phone) {
  const list = checklistOn(phone);
  await phone.goOffline();
  await list.start();
  await list.write("Notes", NOTE);
  await list.complete();
}

test("a completion whose reply is lost waits in plain words, and Retry sends it once", async (t) => {
  const { app, phone, atOffice } = await startWorkday(t, [{ content }]);
  await workOffline(phone);
  await phone.tap("Pending (3)");
  await phone.see("It goes by itself when signal returns");
  await phone.see("Started, 1 answer, completed");

  app.server.faults.dropReply("POST /sync/push");
  await phone.goOnline();
  await phone.see(/^Tried .* Can't reach the server/);
  app.server.faults.clear();
  await phone.tap("Retry");
  await phone.see("Everything is sent");
  await phone.see(/^Last synced/);
  await phone.seeNo("Conflicts");

  await phone.tap("Go back");
  const { job, visit, results } = await atOffice();
  assert.deepEqual(
    [job.status, visit.conflicts, results.length],
    ["completed", [], 1],
  );
});

test("a refused note shows Error, can be read after a pull, and goes only when confirmed", async (t) => {
  const app = await startApp(t, { guards: [spoilNotes] });
  const company = await startCompany(app.server);
  await scheduleJob(company, { content });
  const phone = await app.openPhone(company.worker);
  await phone.button("Start").waitFor();
  await workOffline(phone);
  await scheduleJob(company, { customer: "Pulled Later", routeOrder: 2 });
  await phone.goOnline();
  await phone.see("Pulled Later");

  await phone.tap("Error");
  await phone.see(/^Not accepted\. It does not fit the checklist/);
  await phone.tap("Discard Answer: Notes");
  await phone.tap("Keep it");
  await phone.see(NOTE);
  await phone.tap("Discard Answer: Notes");
  await phone.tap("Discard");
  await phone.see("Everything is sent");
});

test("coming to the foreground syncs, though the system says there is no internet", async (t) => {
  const { phone, list, company, jobs } = await startWorkday(t, [{ content }]);
  await phone.page.evaluate(() => {
    Object.defineProperty(navigator, "onLine", { value: false });
    dispatchEvent(new Event("offline"));
  });
  await list.start();
  await list.write("Notes", NOTE);
  await list.complete();
  await phone.button("Pending (3)").waitFor();

  await phone.page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
  await phone.button("Synced").waitFor();
  const copy = await ok(company.dispatcher.get(`/jobs/${jobs[0].id}`));
  assert.equal(copy.jobs[0].status, "completed");
});

test("a job moved mid-visit is flagged on both sides, and is finished from Sync status", async (t) => {
  const { phone, list, company, jobs, atOffice } = await startWorkday(t, [
    { content },
  ]);
  const { user: second } = await company.hire("Cal Colleague");
  await phone.goOffline();
  await list.start();
  await list.at("Notes");
  await phone.tap("Leave the checklist");
  await pushAll(company.dispatcher, [
    item("job", jobs[0].id, { assigneeId: second.id }),
  ]);
  await phone.tap("Pending (1)");
  await phone.goOnline();
  await phone.see(/moved to another worker.*The work still counts/);

  await phone.tap("Finish checklist");
  await list.write("Notes", NOTE);
  await phone.tap("Complete");
  const { job, visit, answers } = await atOffice();
  assert.deepEqual(
    [job.status, job.assigneeId, visit.conflicts, answers.Notes],
    ["completed", second.id, ["reassigned"], NOTE],
  );

  await phone.tap("Synced");
  await phone.tap("Got it");
  await phone.seeNo("Conflicts");
});

test("a lapsed session says so, and signing in from here sends the work", async (t) => {
  const { app, phone, company } = await startWorkday(t, [{ content }]);
  await workOffline(phone);
  await app.server.db
    .deleteFrom("sessionTokens")
    .where("userId", "=", company.worker.user.id)
    .execute();
  await phone.tap("Pending (3)");
  await phone.goOnline();
  await phone.see("Sign in to sync");
  await phone.tap("Sign in again");
  await app.signIn(phone, company.worker);
  await phone.see("Everything is sent");
});
