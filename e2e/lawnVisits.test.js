import assert from "node:assert/strict";
import { test } from "node:test";
import { starterContent, startWorkday } from "./support/workday.js";

test("an irrigation check repeats for each of 8 zones", async (t) => {
  const { phone, list, atOffice } = await startWorkday(t, [
    { content: starterContent("Irrigation check") },
  ]);
  await phone.goOffline();
  await list.start();
  await list.tap("Controller set right?", "Yes");
  await list.tap("Rain sensor", "Works");
  await list.tap("Backflow preventer", "Dry and sound");
  await phone.tap("Add 8");
  await phone.tap("Add 1");
  await phone.tap("Remove Zone 9");
  await phone.seeNo(/^Zone 9$/);
  await list.next();

  for (let zone = 1; zone <= 8; zone += 1) {
    await list.tap(`Zone ${zone}: Valve opens and closes?`, "Yes");
    if (zone === 5) await list.tapFlagged("Zone 5: Heads", "Broken");
    else await list.tap(`Zone ${zone}: Heads`, "All good");
    await list.tap(`Zone ${zone}: Any overspray?`, "No");
    await list.tap(`Zone ${zone}: Any leaks?`, "No");
    if (zone === 5) await list.photograph("Zone 5: Photo of the fault");
  }
  await list.pass("Parts used");
  await list.tap("Controller back on auto?", "Yes");
  await list.tap("Gate latched?", "Yes");
  await list.pass("Notes for the office");
  await list.complete();

  const { answers, visit, results } = await atOffice();
  assert.equal(visit.basis.parts.length, 8);
  assert.equal(results.length, 3 + 8 * 4 + 2);
  assert.equal(answers["Zone 5: Photo of the fault"], "1 photo");
  assert.deepEqual(
    visit.flags.map(({ message }) => message),
    ["Zone 5 · Heads: Broken"],
  );
});

test("an application record takes two products, and offers them and the licence number next time", async (t) => {
  const content = starterContent("Application record");
  const { phone, list, atOffice } = await startWorkday(t, [
    { content },
    { content },
  ]);
  async function fill(fields) {
    for (const [name, text] of Object.entries(fields))
      await phone.field(name).fill(text);
    await phone.tap("Save");
  }
  await phone.goOffline();
  await list.start();
  await list.write("Target", "Crabgrass");
  await list.type("Wind speed", "4");
  await list.tap("Wind from", "SW");
  await list.type("Air temperature", "71");
  await list.tap("People and pets clear?", "Yes");

  await phone.tap("Add a product");
  await fill({
    Product: "Weed-Go",
    Amount: "1,5",
    Unit: "fl oz",
    Rate: "0.3 per 1,000 sq ft",
  });
  await phone.see("Copy this from the label");
  await fill({ "Registration number": "100-200" });
  await phone.tap("Add a product");
  await fill({
    Product: "Grub-Stop",
    Amount: "12",
    Unit: "lb",
    "Registration number": "300-400",
    Rate: "2.4 lb",
  });
  await list.next();

  await list.tap("Method", "Spot spray");
  await list.tick("Where applied", "Lawn", "Beds");
  await list.type("Area treated", "5000");
  await list.tap("Sign posted?", "Yes");
  await list.tap("Gate latched?", "Yes");
  await list.write("Applicator's name", "Walt Worker");
  await list.write("Licence number", "TX-0451");
  await list.complete();

  const { answers } = await atOffice();
  assert.equal(
    answers["Products applied"],
    "1.5 fl oz Weed-Go (reg. 100-200, rate 0.3 per 1,000 sq ft); 12 lb Grub-Stop (reg. 300-400, rate 2.4 lb)",
  );
  assert.equal(answers["Where applied"], "Lawn, Beds");

  await list.start();
  await list.openOverview();
  await phone.text("Licence number").tap();
  assert.equal(await phone.field("Licence number").inputValue(), "");
  await phone.tap("TX-0451");
  assert.equal(await phone.field("Licence number").inputValue(), "TX-0451");

  await list.openOverview();
  await phone.text("Products applied").tap();
  await phone.tap("Add a product");
  await phone.button("Weed-Go").waitFor();
  await phone.tap("Grub-Stop");
  assert.equal(await phone.field("Amount").inputValue(), "");
  await fill({ Amount: "9" });
  await phone.see("9 lb Grub-Stop (reg. 300-400, rate 2.4 lb)");
});
