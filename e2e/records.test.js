import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { dayAfter } from "../rules/index.js";
import {
  draftOf,
  forEach,
  options,
  step,
} from "../rules/test/support/templates.js";
import {
  addSite,
  answer,
  complete,
  pushAll,
  saveTemplate,
  scheduleJob,
  today,
} from "../server/test/support/work.js";
import { startApp, startCompany } from "./support/app.js";
import { checklistOn } from "./support/checklist.js";
import { officeOn } from "./support/office.js";

/** A site with a checklist, and `visit(daysAgo, answers)` to complete it there. */
async function startSite(t, steps, siteFields) {
  const { server, openPhone } = await startApp(t);
  const company = await startCompany(server);
  const site = await addSite(company.owner, siteFields);
  const template = await saveTemplate(company.owner, draftOf(...steps));
  const schedule = (date, worker) =>
    scheduleJob(company, { site, template, date, worker });

  async function visit(daysAgo, answers) {
    const job = await schedule(dayAfter(today(), -daysAgo));
    const at = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
    await pushAll(company.worker, [
      ...Object.entries(answers).map(([label, fields]) =>
        answer(job, label, { ...fields, recordedAt: at }),
      ),
      complete(job, { completedAt: at }),
    ]);
  }
  return { company, openPhone, schedule, visit };
}

test("the site log has the whole history online, and the phone's part of it offline", async (t) => {
  const { company, openPhone, visit } = await startSite(t, [
    step("reading", "pH", { min: 7.2, max: 7.8 }),
  ]);
  for (const [daysAgo, numberValue] of [
    [400, 6.9],
    [7, 7.4],
    [0, 7.9],
  ]) {
    await visit(daysAgo, { pH: { numberValue } });
  }
  const desk = await openPhone(company.dispatcher);
  const office = officeOn(desk);
  const chartOf = (count) =>
    desk.page.getByRole("img", { name: `Chart of ${count} readings of pH` });
  await office.open("Finished jobs", "1 flag");
  assert.match(
    await office.answer("pH").innerText(),
    /7\.9[^]*Before: 7\.4 .*, 6\.9 /,
  );

  await desk.goOffline();
  await desk.tap("Site log");
  await desk.see("Only what is on this phone");
  await chartOf(2).waitFor();

  await desk.goOnline();
  await chartOf(3).waitFor();
  await desk.seeNo("Only what is on this phone");
  await desk.page.getByRole("button", { name: /^6\.9/ }).tap();
  const oldAnswer = await office.answer("pH").innerText();
  assert.match(oldAnswer, /6\.9\s+Out of range/);
  assert.doesNotMatch(oldAnswer, /Before/);

  for (let screens = 0; screens < 4; screens += 1) await office.back();
  await desk.see("2 visits to review");
  await office.open("Needs attention", "pH: 6.9");
  await desk.tap("Mark reviewed");
  await desk.seeNo("pH: 6.9");
  await office.back();
  await desk.see("1 visit to review");
});

test("a fact that the office corrects reaches the next visit, and the old record stands", async (t) => {
  const { company, openPhone, schedule, visit } = await startSite(t, [
    step("reading", "Volume", { unit: "gal", ask: "once" }),
    step("choice", "Sanitiser", {
      options: options("Salt", "Bromine"),
      ask: "once",
    }),
    step("check", "Heated?", { ask: "once" }),
    step("check", "Skimmed?"),
    forEach("spa", "Spas", [step("reading", "Jets", { ask: "once" })]),
  ]);
  await visit(7, {
    Volume: { numberValue: 1500 },
    Sanitiser: { choices: ["salt"] },
    "Heated?": { boolValue: true },
    "Skimmed?": { boolValue: true },
  });
  const substitute = await company.hire("Sue Stand-in");
  await schedule(today(), substitute);
  const desk = await openPhone(company.dispatcher);
  const office = officeOn(desk);
  await office.open("Finished jobs", "Ada Marsh");
  await desk.tap("Site log");
  await office.tapText(/^Facts$/);

  await desk.goOffline();
  await office.tapText("Volume: 1,500 gal");
  await desk.field("Volume").fill("lots");
  await desk.tap("Save");
  await desk.see("Enter a number");
  await desk.field("Volume").fill(" 15 000 ");
  await desk.tap("Save");
  await office.tapText("Sanitiser: Salt");
  await desk.page.getByRole("radio", { name: "Bromine" }).tap();
  await desk.tap("Save");
  await office.tapText("Heated? Yes");
  await desk.tap("Ask at the next visit");
  await desk.see("Heated? Asked at the next visit");
  await desk.tap("Add spa");
  await desk.field("Name").fill("Hot tub");
  await desk.tap("Save");
  await office.tapText("Not known yet");
  await desk.field("Jets").fill("6");
  await desk.tap("Save");
  await desk.see("Jets: 6");
  const sent = desk.page.waitForResponse(/sync\/push/);
  await desk.goOnline();
  await sent;
  await office.back();
  assert.match(await office.answer("Volume").innerText(), /1,500 gal/);

  const phone = await openPhone(substitute);
  const list = checklistOn(phone);
  await list.start();
  await list.tap("Heated?", "No");
  await list.tap("Skimmed?", "Yes");
  await list.complete();
  await phone.button("Synced").waitFor();

  await office.back();
  await office.back();
  await office.open("Finished jobs", "Sue Stand-in");
  assert.match(
    await office.answer("Volume").innerText(),
    /15,000 gal\s+Remembered from the office/,
  );
  assert.match(await office.answer("Sanitiser").innerText(), /Bromine/);
  assert.match(
    await office.answer("Hot tub: Jets").innerText(),
    /6\s+Remembered from the office/,
  );
});

test("markup and formulas stay text in the review, the report and the export", async (t) => {
  const markup = "<script>document.title='ran'</script><b>bold</b>";
  const { company, openPhone, visit } = await startSite(
    t,
    [step("note", "Seen"), step("note", "Sum")],
    { name: "Zoë Núñez", accessNotes: "Gate code #4471" },
  );
  await visit(0, { Seen: { text: markup }, Sum: { text: "=1+1" } });
  const desk = await openPhone(company.dispatcher);
  const office = officeOn(desk);
  await office.open("Finished jobs", "Zoë Núñez");
  await desk.see(markup);

  await desk.tap("Report");
  await desk.page.evaluate(() => {
    // Stands in for the print dialog, which nothing can read or close here.
    const catchPrint = ({ target: { contentWindow: frame } }) => {
      if (frame)
        frame.print = () => (window.printed = frame.document.body.innerText);
    };
    document.addEventListener("load", catchPrint, true);
  });
  await desk.tap("Print");
  const printed = await (
    await desk.page.waitForFunction(() => window.printed)
  ).jsonValue();
  assert.ok(printed.includes(markup), printed);
  assert.doesNotMatch(printed, /#4471/);
  await desk.tap("Close");
  await office.back();
  await office.back();

  await office.open("Export answers");
  const file = await office.download("Export CSV");
  assert.ok(file.startsWith("\ufeff"));
  assert.deepEqual(
    parse(file, { columns: true, bom: true }).map(({ customer, value }) => [
      customer,
      value,
    ]),
    [
      ["Zoë Núñez", markup],
      ["Zoë Núñez", "'=1+1"],
    ],
  );

  await office.tapText("Last year");
  await desk.tap("Export CSV");
  await desk.see("No answers on these days");
  await desk.goOffline();
  await desk.tap("Export CSV");
  await desk.see("Can't reach the server");
});
