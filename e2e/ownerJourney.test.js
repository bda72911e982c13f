import assert from "node:assert/strict";
import { test } from "node:test";
import { pull, today } from "../server/test/support/work.js";
import { startApp } from "./support/app.js";
import { checklistOn } from "./support/checklist.js";
import { plannerOn } from "./support/planning.js";

test("an owner gets from sign-in to a real checklist on a real job, typing three things", async (t) => {
  const { server, openPhone } = await startApp(t);
  const owner = await server.signIn("Fay Founder");
  const phone = await openPhone(owner);
  const office = plannerOn(phone);

  await phone.tap("Start a company");
  await phone.field("Company name").fill("Fay's Pools");
  await office.byRole("checkbox", "Pool service").tap();
  await phone.tap("Create company");

  await phone.tap("Add a customer");
  await office.saveCustomer("Ada Marsh", "12 Heron Way");
  await phone.tap("Schedule a job");
  await phone.tap("Schedule job");
  await phone.button("Invite the crew").waitFor();
  await phone.tap("Go to my job");
  await phone.see("Weekly pool visit");
  await checklistOn(phone).start();
  await phone.button("Spa").waitFor();
  assert.deepEqual(await phone.use(), { taps: 10, keys: 3 });

  await phone.tap("Leave the checklist");
  await phone.button("Synced").waitFor();
  const { jobs } = await pull(owner);
  assert.deepEqual(
    jobs.map(({ status, date, assigneeId }) => [status, date, assigneeId]),
    [["started", today(), owner.user.id]],
  );

  await phone.openTab("Office");
  await phone.tap("Invite the crew");
  await phone.see("New invite code");
  await phone.tap("Close");
  await phone.tap("Go back");
  await phone.tap("Hide these steps");
  await phone.seeNo("Bring in your crew");
});
