import assert from "node:assert/strict";
import { test } from "node:test";
import { pull, scheduleJob } from "../server/test/support/work.js";
import { startApp, startCompany } from "./support/app.js";
import {
  plannerOn,
  openPhoneAtServerTime,
  untilSynced,
} from "./support/planning.js";

process.env.TZ = "UTC";

test("at 17:30 on 10 March in Los Angeles, Next job and the date picker both mean the 10th", async (t) => {
  const app = await startApp(t);
  app.server.clock.set("2027-03-10T17:30:00-08:00");
  const company = await startCompany(app.server);
  const { owner } = company;
  const plan = (customer, date) =>
    scheduleJob(company, { customer, date, worker: owner });
  const { site } = await plan("Tenth", "2027-03-10");
  await plan("Eleventh", "2027-03-11");

  const phone = await openPhoneAtServerTime(app, owner, {
    timezoneId: "America/Los_Angeles",
  });
  const office = plannerOn(phone);
  await phone.see("Tenth");

  await office.open("Day board");
  await office.row("1 Tenth").waitFor();
  assert.equal(await office.when("Day").inputValue(), "2027-03-10");
  await phone.tap("Go back");

  await office.open("Customers and sites");
  await office.row("Tenth").tap();
  await phone.tap(`Schedule a job at ${site.address}`);
  assert.equal(await office.when("Date").inputValue(), "2027-03-10");
  await phone.tap("Schedule job");
  await phone.see("Scheduled: Today");
  await phone.tap("Go back");
  await phone.tap("Go back");
  await untilSynced(phone);
  await phone.see("Stop 1 of 2");

  const { jobs } = await pull(owner, { today: "2027-03-10" });
  assert.deepEqual(jobs.map(({ date }) => date).sort(), [
    "2027-03-10",
    "2027-03-10",
    "2027-03-11",
  ]);
});
