import assert from "node:assert/strict";
import { test } from "node:test";
import { pull, saveTemplate } from "../server/test/support/work.js";
import { startApp, startCompany } from "./support/app.js";
import { checklistOn } from "./support/checklist.js";
import {
  plannerOn,
  openPhoneAtServerTime,
  untilSynced,
} from "./support/planning.js";

const MONDAY = "2027-03-08";
const NEXT_MONDAY = "2027-03-15";
const ON_UTC = { timezoneId: "UTC" };

const POOL_CHECK = {
  name: "Pool check",
  steps: [
    { type: "reading", label: "pH", required: true, min: 7.2, max: 7.8 },
    { type: "check", label: "Skimmed", required: true },
  ],
};

/** All that the server holds, with a day's jobs as "worker: customer, status". */
async function books(person) {
  const held = await pull(person, { today: MONDAY });
  const find = (list, id, key = "id") =>
    held[list].find((row) => row[key] === id);
  const line = ({ assigneeId, siteId, status }) =>
    `${find("memberships", assigneeId, "userId").displayName}: ${find("customers", find("sites", siteId).customerId).name}, ${status}`;
  const jobs = held.jobs.toSorted((a, b) => a.routeOrder - b.routeOrder);
  return {
    ...held,
    on: (day) => jobs.filter(({ date }) => date === day).map(line),
  };
}

async function dragOnto(phone, name, other) {
  const middleOf = async (label) => {
    const grip = phone.page.getByTestId(`Drag ${label}`);
    await grip.hover();
    const { x, y, width, height } = await grip.boundingBox();
    return [x + width / 2, y + height / 2];
  };
  const to = await middleOf(other);
  await middleOf(name);
  await phone.page.mouse.down();
  // In one jump, as a flick arrives on a busy phone.
  await phone.page.mouse.move(...to);
  await phone.page.mouse.up();
}

test("a company's week loses nothing, and nothing is entered twice", async (t) => {
  const app = await startApp(t);
  app.server.clock.set(`${MONDAY}T08:00:00Z`);
  const { owner, dispatcher, worker } = await startCompany(app.server);
  await saveTemplate(owner, POOL_CHECK);
  const desk = await openPhoneAtServerTime(app, dispatcher, ON_UTC);
  const office = plannerOn(desk);

  async function leaveBoard() {
    await desk.tap("Go back");
    await untilSynced(desk);
  }

  await t.test("Monday is planned with no signal", async () => {
    await desk.openTab("Office");
    await desk.see("Add your first customer");
    await desk.goOffline();
    await office.open("Day board");
    for (const [at, name] of ["Cy", "Ben", "Ada"].entries()) {
      await desk.tap("Add job");
      if (at === 0) await office.choose("Worker", "Walt Worker");
      await office.row("Site:").tap();
      await desk.field("Search customers").fill(name);
      await desk.see("No match");
      await desk.tap("Add a customer");
      await desk.field("Address").fill(`${at + 1} Heron Way`);
      await desk.tap("Save customer");
      await office.row(`Site: ${name}`).waitFor();
      await desk.tap("Schedule job");
      await office.row(`${at + 1} ${name}`).waitFor();
    }
    await desk.tap("Reorder: Walt Worker");
    await dragOnto(desk, "Ada", "Cy");
    await desk.see("1. Ada");
    await desk.tap("Move Ben up");
    await desk.see("2. Ben");
    await desk.tap("Done");
  });

  await t.test("it is copied forward, once", async () => {
    await desk.tap("Copy forward");
    await desk.tap("Copy 3 jobs");
    await desk.tap("Copy forward");
    await office.byRole("radio", "This week").tap();
    await desk.see("3 jobs already copied or planned");
    assert.ok(await desk.button("Copy 0 jobs").isDisabled());
    await desk.tap("Go back");
    await desk.button("Add job").waitFor();
    await desk.goOnline();
    await leaveBoard();
  });

  await t.test(
    "a sick worker's stops move while one is in progress offline",
    async () => {
      const truck = await openPhoneAtServerTime(app, worker, ON_UTC);
      const list = checklistOn(truck);
      await truck.see("Ada");
      await truck.goOffline();
      await list.start();
      await list.type("pH", "7.4");

      await office.open("Day board");
      await desk.tap("Move: Walt Worker");
      await office.choose("To worker", "Dana Dispatcher");
      await desk.tap("Move 3 stops");
      await desk.button("Move: Dana Dispatcher").waitFor();
      await leaveBoard();

      await list.tap("Skimmed", "Yes");
      await list.complete();
      await truck.goOnline();
      await truck.button("Synced").waitFor();
      await truck.quit();
    },
  );

  await t.test("a locked gate is skipped, and the job reopened", async () => {
    await desk.page.reload();
    await desk.see("Stop 2 of 3");
    await desk.tap("Skip");
    await office.byRole("radio", "Gate locked").tap();
    await desk.tap("Skip job");
    await desk.see("Stop 3 of 3");

    await office.open("Day board");
    await desk.see("2 of 3 done");
    await office.row("2 Ben").tap();
    await desk.tap("Reopen job");
    await desk.tap("Reopen");
    await desk.see("1 of 3 done");
    await leaveBoard();
    await desk.see("Stop 2 of 3");
  });

  const { on, customers, jobs, visits, results } = await books(owner);
  assert.deepEqual(on(MONDAY), [
    "Dana Dispatcher: Ada, completed",
    "Dana Dispatcher: Ben, scheduled",
    "Dana Dispatcher: Cy, scheduled",
  ]);
  assert.deepEqual(on(NEXT_MONDAY), [
    "Walt Worker: Ada, scheduled",
    "Walt Worker: Ben, scheduled",
    "Walt Worker: Cy, scheduled",
  ]);
  assert.deepEqual([customers.length, jobs.length, visits.length], [3, 6, 2]);
  const visitBy = ({ user }) => visits.find(({ userId }) => userId === user.id);
  assert.deepEqual(visitBy(worker).conflicts, ["reassigned"]);
  assert.equal(visitBy(dispatcher).skipReason, "Gate locked");
  assert.deepEqual(
    results
      .map(({ numberValue, boolValue }) => numberValue ?? boolValue)
      .sort(),
    [7.4, true],
  );
});
