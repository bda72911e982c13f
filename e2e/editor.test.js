import assert from "node:assert/strict";
import { test } from "node:test";
import {
  answer,
  complete,
  pull,
  pushAll,
  saveTemplate,
  scheduleJob,
  start,
} from "../server/test/support/work.js";
import { startApp, startCompany } from "./support/app.js";
import { checklistOn } from "./support/checklist.js";
import { editorOn } from "./support/editor.js";

const checks = (...labels) =>
  labels.map((label) => ({ type: "check", label, required: true }));

const MOWING = { name: "Mowing", steps: checks("Mow", "Trim", "Edge", "Blow") };

async function openEditor(t, prepare, role = "owner") {
  const app = await startApp(t);
  const company = await startCompany(app.server);
  const prepared = await prepare?.(company);
  const phone = await app.openPhone(company[role]);
  const editor = editorOn(phone);
  await editor.openList();
  return { app, company, prepared, phone, editor };
}

/** Every version that the server has, oldest first, once the phone has sent its own. */
async function sentVersions({ phone, company }) {
  await phone.goOnline();
  await phone.tap("Go back");
  await phone.openTab("Next job");
  await phone.button("Synced").waitFor();
  const { templates } = await pull(company.owner);
  return templates.sort((a, b) => a.version - b.version);
}

test("an owner builds a checklist offline, and a worker runs it", async (t) => {
  const office = await openEditor(t);
  const { app, company, phone, editor } = office;
  await phone.goOffline();
  await phone.tap("New checklist");
  await editor.tapRow("From nothing");
  await editor.type("Checklist name", "Bed care");

  await phone.tap("Add");
  await phone.tap("Add a section");
  await editor.type("Section title", "Each bed");
  await editor.select("Repeat", "For each of something else");
  await editor.type("What is one called?", "Bed");
  for (const [index, name] of ["Front", "Back yard"].entries()) {
    await phone.tap("Add a name");
    await editor.type(`Name ${index + 1}`, name);
  }
  await phone.tap("Done");

  await editor.addStep("Reading", "Mulch depth");
  await editor.type("Unit", "in");
  await editor.type("Minimum", " 1,5");
  await editor.type("Maximum", "3");
  await phone.tap("Done");

  await editor.addStep("Yes or no", "Topped up?");
  await phone.tap("More");
  await editor.tapRow("When to show");
  await editor.select("Depends on", "Mulch depth");
  await editor.choose("is below");
  await editor.type("Number (in)", "1,5");
  await phone.see("Shown only if “Mulch depth” is below 1.5 in.");
  await editor.closeSheet();
  await phone.tap("Done");

  await phone.tap("Preview");
  await phone.see("Add each bed here");
  await phone.tap("Leave the checklist");
  await phone.tap("Save");
  await phone.see("2 steps · Version 1");

  const [template] = await sentVersions(office);
  await scheduleJob(company, { template });
  const workerPhone = await app.openPhone(company.worker);
  const list = checklistOn(workerPhone);
  await list.start();
  for (const name of ["Front", "Back yard"]) {
    await workerPhone.page.getByRole("button", { name }).tap();
    await workerPhone.see(name);
  }
  await list.next();
  await list.type("Front: Mulch depth", "2");
  await list.type("Back yard: Mulch depth", "1");
  await list.tap("Back yard: Topped up?", "Yes");
  await list.complete();
  await workerPhone.button("Synced").waitFor();

  const { results, visits } = await pull(company.owner);
  assert.equal(visits[0].status, "completed");
  assert.equal(results.length, 3);
  assert.deepEqual(
    results
      .filter(({ outOfRange }) => outOfRange)
      .map((each) => each.numberValue),
    [1],
  );
});

test("an edit by drag and buttons outlives a kill, and leaves old jobs alone", async (t) => {
  const office = await openEditor(
    t,
    async (company) => {
      const finished = await scheduleJob(company, { content: MOWING });
      const answers = MOWING.steps.map(({ label }) =>
        answer(finished, label, { boolValue: true }),
      );
      await pushAll(company.worker, [
        start(finished),
        ...answers,
        complete(finished),
      ]);
      await scheduleJob(company, {
        template: finished.template,
        routeOrder: 2,
      });
      return pull(company.owner);
    },
    "dispatcher",
  );
  const { company, prepared: before, phone, editor } = office;

  await editor.tapRow("Mowing");
  await phone.tap("Save");
  await phone.see("No changes to save");

  await editor.tapRow("Mowing");
  await phone.tap("Reorder");
  await editor.drag("Mow", 2);
  await editor.seeOrder(["Trim", "Edge", "Mow", "Blow"]);
  await phone.tap("Move Blow up");
  await phone.tap("Move Trim down");
  await editor.seeOrder(["Edge", "Trim", "Blow", "Mow"]);
  await phone.tap("Done");
  await phone.tap("Step 2: Trim");
  await editor.type("Label", "Trim the borders");
  await phone.tap("Done");
  await phone.see("Draft kept");

  await phone.relaunch({ kill: true });
  await phone.openTab("Settings");
  await phone.tap("Sign out");
  await phone.see("1 checklist draft not saved");
  await phone.tap("Stay signed in");
  await phone.tap("Leave company");
  await phone.see("You have 1 checklist draft not saved");
  await phone.tap("Cancel");
  await editor.openList();
  await phone.tap("Continue editing Mowing");
  await phone.tap("Go back");
  await phone.tap("Keep editing");
  await phone.tap("Save");
  await phone.see("4 steps · Version 2");
  await phone.seeNo("Not saved yet");

  const [first, second, ...more] = await sentVersions(office);
  const [mow, trim, edge, blow] = first.steps;
  assert.deepEqual(more, []);
  assert.deepEqual(
    second.steps.map(({ key, label }) => [key, label]),
    [edge, { ...trim, label: "Trim the borders" }, blow, mow].map(
      ({ key, label }) => [key, label],
    ),
  );
  const after = await pull(company.owner);
  assert.deepEqual([first], before.templates);
  for (const list of ["jobs", "visits", "results"]) {
    assert.deepEqual(after[list], before[list]);
  }
});

test("a row held at the edge of a long list scrolls it to the end", async (t) => {
  const labels = Array.from({ length: 40 }, (_, index) => `Task ${index + 1}`);
  const { phone, editor } = await openEditor(t, ({ owner }) =>
    saveTemplate(owner, { name: "Long", steps: checks(...labels) }),
  );
  await editor.tapRow("Long");
  await phone.tap("Reorder");
  await phone.tap("Move Task 1 down");
  await editor.drag("Task 3", 8, async () => {
    const row = phone.page.getByRole("listitem").filter({ hasText: "Task 40" });
    await phone.page.waitForFunction(
      (last) => {
        const list = last.parentElement.parentElement.parentElement;
        return list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
      },
      await row.elementHandle(),
    );
  });
  await phone.tap("Done");
  await phone.button("Step 40: Task 3").waitFor();
});

test("a refusal names its step and leads to the field", async (t) => {
  const { phone, editor } = await openEditor(t, ({ owner }) =>
    saveTemplate(owner, MOWING),
  );
  await phone.tap("New checklist");
  await editor.tapRow("From a starter");
  await editor.tapRow("Mowing visit");

  await phone.tap("Step 1: Grass type");
  await phone.tap("Delete");
  await phone.see(/“Mowing height” depends on it/);
  await phone.tap("Delete step");
  await phone.tap("Save");
  const refusals = phone.page.getByRole("dialog", {
    name: "Fix before you save",
  });
  await refusals
    .getByRole("button", { name: /^Step \d: Mowing height.*deleted/ })
    .tap();
  await phone.page
    .getByRole("dialog", { name: "Special ranges" })
    .getByText("Used if a deleted step is answered.")
    .waitFor();
  await editor.closeSheet();

  await editor.type("Minimum", "1,500");
  await phone.see("Write 1500, or 1.500 if the comma is a decimal point");
  await phone.tap("Go back");
  await phone.tap("Go back");
  await phone.tap("Discard");
  await editor.tapRow("Mowing visit");
  await phone.tap("Save");
  await phone.see("14 steps · Version 1");
  await phone.seeNo("Not saved yet");

  await phone.tap("More for Mowing");
  await editor.tapRow("Archive");
  await phone.tap("Bring back Mowing");
  await phone.button("More for Mowing").waitFor();
});
