import assert from "node:assert/strict";
import { test } from "node:test";
import { shortDay } from "../mobile/src/utils/dates.js";
import { scheduleJob, today } from "../server/test/support/work.js";
import { checklistOn } from "./support/checklist.js";
import { starterContent, startWorkday } from "./support/workday.js";

const WEEKLY = { content: starterContent("Weekly pool visit") };

async function tapAll(list, answers, part) {
  for (const [label, answer] of Object.entries(answers)) {
    await list.tap(part ? `${part}: ${label}` : label, answer);
  }
}

const LOOK = "How does the water look?";
const BALANCE = { pH: 7.5, Alkalinity: 100 };
const CLEANING = {
  "Surface skimmed?": "Yes",
  "Walls and tile brushed?": "Yes",
  "Floor vacuumed?": "Yes",
  "Baskets emptied?": "Yes",
};

async function checkEquipment(list) {
  await list.tap("Filter pressure", 14);
  await list.pass("Pressure rise");
  await list.tap("Any leaks?", "No");
}

async function leave(list) {
  await list.photograph("After photo");
  await tapAll(list, { "Fill hose off?": "Yes", "Gate latched?": "Yes" });
  await list.pass("Notes for the office");
}

async function describeWater(list, part, gallons, sanitiser) {
  await list.type(`${part}: Volume`, gallons);
  await tapAll(list, { Sanitiser: sanitiser, [LOOK]: "Clear" }, part);
}

test("a salt pool with a spa is described once, dosed by its own volumes, and known to the next worker", async (t) => {
  const { app, company, jobs, phone, list, atOffice } = await startWorkday(t, [
    WEEKLY,
  ]);
  await phone.goOffline();
  await list.start();
  await phone.tap("Pool");
  await phone.tap("Spa");
  await list.next();

  await describeWater(list, "Pool", "15000", "Salt");
  await list.tapFlagged("Pool: Free chlorine", 1);
  await tapAll(
    list,
    {
      ...BALANCE,
      Calcium: 300,
      Stabiliser: 70,
      Salt: "3,200",
      "Water temperature": 82,
    },
    "Pool",
  );
  await list.pass("Pool: Saturation index");
  await describeWater(list, "Spa", "400", "Chlorine");
  await list.tapFlagged("Spa: Free chlorine", 1);
  await tapAll(
    list,
    { ...BALANCE, Calcium: 200, Stabiliser: 30, "Water temperature": 102 },
    "Spa",
  );
  await list.pass("Spa: Saturation index");
  await tapAll(list, {
    ...CLEANING,
    "Filter type": "Cartridge",
    "Clean-filter pressure": 10,
  });
  await checkEquipment(list);

  await phone.see("Suggested: 32 fl oz Liquid chlorine");
  await phone.see(
    "Free chlorine from 1 ppm to 3 ppm in 15,000 gal takes 32 fl oz at 12%.",
  );
  await list.pass("Pool: Chemicals added");
  await phone.see("in 400 gal takes 0.86 fl oz");
  await phone.tap("None used");
  await leave(list);

  // The pool's suggestion was seen and not taken, so nothing is recorded for it.
  await phone.text("Still to do: Pool: Chemicals added").tap();
  await phone.tap("I added 32 fl oz");
  await list.saved("Chemicals added", "32 fl oz Liquid chlorine (12%)");
  await list.next();
  await list.complete();

  const first = await atOffice();
  assert.equal(
    first.answers["Pool: Chemicals added"],
    "32 fl oz Liquid chlorine (12%)",
  );
  assert.equal(first.answers["Spa: Pool or spa?"], "Spa");
  assert.equal(first.answers["Spa: Chemicals added"], "None used");
  assert.equal(first.answers["Pool: Salt"], "3,200 ppm");
  assert.equal(first.answers["Spa: Salt"], undefined);

  const worker = await company.hire("Sam Substitute");
  const { site, template } = jobs[0];
  const job = await scheduleJob(company, { site, template, worker });
  const samsPhone = await app.openPhone(worker);
  const sams = checklistOn(samsPhone);
  await samsPhone.button("Start").waitFor();
  await samsPhone.goOffline();
  await sams.start();
  for (const part of ["Pool", "Spa"]) {
    await sams.tap(`${part}: ${LOOK}`, "Clear");
    await samsPhone.see(`Last time, ${shortDay(today())}: 1 ppm`);
    await tapAll(
      sams,
      { "Free chlorine": 3, ...BALANCE, "Water temperature": 82 },
      part,
    );
    await sams.pass(`${part}: Saturation index`);
  }

  await sams.at("Surface skimmed?");
  await sams.openOverview();
  await samsPhone.text("Spa: Volume").tap();
  await sams.type("Spa: Volume", "450");
  await tapAll(sams, CLEANING);
  await checkEquipment(sams);
  for (const part of ["Pool", "Spa"]) {
    await sams.at(`${part}: Chemicals added`);
    await samsPhone.tap("None used");
  }
  await leave(sams);
  await sams.complete();

  const second = await atOffice(job, samsPhone);
  assert.equal(second.answers["Pressure rise"], "4 psi");
  assert.equal(second.answers["Pool: Calcium"], undefined);
  assert.deepEqual(
    second.visit.flags
      .filter(({ kind }) => kind === "changedFact")
      .map(({ message }) => message),
    ["Spa · Volume: Changed from 400 gal to 450 gal"],
  );
});

test("with no volume there is no dose, and a dose is questioned when its reading changes", async (t) => {
  const { phone, list } = await startWorkday(t, [WEEKLY]);
  async function jumpTo(title) {
    await list.openOverview();
    await phone.page
      .getByRole("dialog")
      .getByText(title, { exact: true })
      .tap();
  }
  await phone.goOffline();
  await list.start();
  await phone.field("Add by name").fill("Main");
  await list.next();
  await list.tap("Main: Pool or spa?", "Pool");
  await phone.tap("Can't do");
  await list.option("Don't know").tap();
  await phone.tap("Save reason");
  await tapAll(list, { Sanitiser: "Chlorine", [LOOK]: "Clear" }, "Main");
  await list.tapFlagged("Main: Free chlorine", 1);

  await jumpTo("Chemicals added");
  await phone.see("No dose for Free chlorine: Volume is missing");
  assert.equal(await phone.text(/^Suggested/).count(), 0);

  await jumpTo("Volume");
  await list.type("Main: Volume", "15000");
  await jumpTo("Chemicals added");
  await phone.tap("I added 32 fl oz");
  await jumpTo("Free chlorine");
  await list.tap("Main: Free chlorine", 0);
  await jumpTo("Chemicals added");

  await phone.text("A reading changed. Check the amount").tap();
  await list.tapPad("48");
  await phone.tap("Save");
  await list.saved("Chemicals added", "48 fl oz Liquid chlorine (12%)");
  await phone.seeNo("A reading changed");
});

test("in a commercial log, a pH past the limit opens the closure action and a retest", async (t) => {
  const { phone, list, atOffice } = await startWorkday(t, [
    { content: starterContent("Commercial pool log") },
  ]);
  await phone.goOffline();
  await list.start();
  await phone.tap("Pool");
  await list.next();
  await tapAll(
    list,
    {
      Sanitiser: "Chlorine",
      "Stabiliser in use?": "No",
    },
    "Pool",
  );
  await list.type("Pool: Free chlorine", "2");
  await list.type("Pool: Total chlorine", "2.1");
  await phone.see("Total chlorine 2.1 ppm − Free chlorine 2 ppm");
  await list.pass("Pool: Combined chlorine");
  await list.type("Pool: pH", "8.2");
  await list.type("Pool: Water temperature", "82");
  await tapAll(
    list,
    { "Main drain clearly visible?": "Yes", "Drain covers secure?": "Yes" },
    "Pool",
  );
  await list.type("Pool: Flow rate", "120");

  await list.tap("Pool: Closed to bathers?", "Yes");
  await phone.tap("Dosed by hand");
  await phone.tap("Told the manager");
  await list.next();
  await phone.tap("Add a product");
  await phone.tap("Muriatic acid");
  await list.tapPad("16");
  await phone.tap("Save");
  await list.next();
  await list.type("Pool: pH retest", "7.6");
  await list.tap("Pool: Reopened?", "Yes");
  await tapAll(list, { "Safety gear in place?": "Yes", "Any incident?": "No" });
  await list.sign("Tester's signature", "Walt Worker");
  await list.complete();

  const { answers, visit } = await atOffice();
  assert.equal(
    answers["Pool: Action taken"],
    "Dosed by hand. Told the manager",
  );
  assert.equal(
    answers["Pool: Chemicals added"],
    "16 fl oz Muriatic acid (31.4%)",
  );
  assert.equal(answers["Pool: pH retest"], "7.6");
  assert.deepEqual(
    visit.flags.map(({ message }) => message),
    ["Pool · pH: 8.2 (should be 7–7.8)"],
  );
});
