import assert from "node:assert/strict";
import { test } from "node:test";
import { step, when } from "../rules/test/support/templates.js";
import {
  answer,
  complete,
  photo,
  pull,
  pushAll,
  scheduleJob,
  skip,
  today,
} from "../server/test/support/work.js";
import { ok, startApp, startCompany } from "./support/app.js";
import { answerFiveSteps, checklistOn } from "./support/checklist.js";
import { officeOn, uploadPhoto } from "./support/office.js";

async function startOffice(t) {
  const { server, openPhone } = await startApp(t);
  const company = await startCompany(server);
  const desk = await openPhone(company.dispatcher);
  return { company, openPhone, desk, office: officeOn(desk) };
}

async function synced(phone) {
  await phone.goOnline();
  await phone.button("Synced").waitFor();
}

test("the office reads all five kinds of answer that were given offline", async (t) => {
  const { company, openPhone, desk, office } = await startOffice(t);
  await scheduleJob(company);
  const phone = await openPhone(company.worker);
  await phone.see("Ada Marsh");
  await phone.goOffline();
  await checklistOn(phone).start();
  await answerFiveSteps(phone, { ph: "8.1" });
  await checklistOn(phone).complete();
  await phone.see(/^Pending/);
  await synced(phone);

  await office.open("Needs attention", "Ada Marsh");
  for (const [title, words] of Object.entries({
    Skimmed: /Yes/,
    pH: /8\.1\s+Out of range/,
    "After photo": /1 photo/,
    Notes: /Pump is noisy/,
    "Customer sign-off": /Signed by Ada Marsh/,
  })) {
    const text = await office.answer(title).innerText();
    assert.match(text, words);
    assert.match(text, /Walt Worker, \d+:\d\d/);
  }
  assert.ok((await office.inkShare("After photo", "photo 1")) > 0.5);
  const ink = await office.inkShare("Customer sign-off", "signature");
  assert.ok(ink > 0.005 && ink < 0.2, `${ink} of the signature is ink`);

  await desk.tap("Enlarge photo 1");
  await desk.see(/^Taken /);
  await desk.tap("Close");
  await desk.tap("Report");
  const report = await office.download("Share report");
  assert.equal(report.match(/<img [^>]*src="data:image/g).length, 2);
  await desk.tap("Close");

  await desk.goOffline();
  await desk.tap("Mark reviewed");
  await desk.see("Nothing needs attention");
});

test("a completion that arrives with 1 of 3 photos says so, and the rest attach", async (t) => {
  const { company, desk, office } = await startOffice(t);
  const content = { name: "Tidy", steps: [step("photo", "After")] };
  const job = await scheduleJob(company, { content });
  const [first, ...rest] = [1, 2, 3].map(() => photo(job, "After"));
  await pushAll(company.worker, [first, ...rest, complete(job)]);
  await uploadPhoto(company.worker, first);

  await office.open("Finished jobs", "Ada Marsh");
  await desk.see("1 of 3 photos received");
  await desk.text("Not arrived").nth(1).waitFor();

  await desk.goOffline();
  for (const each of rest) await uploadPhoto(company.worker, each);
  await desk.goOnline();
  await desk.seeNo("photos received");
  for (const number of [1, 2, 3])
    await desk.button(`Enlarge photo ${number}`).waitFor();
});

test("after Yes, a follow-up and then No, the follow-up is in no record, flag or export", async (t) => {
  const { company, openPhone, desk, office } = await startOffice(t);
  const ifLeaking = { when: when("Leak?", "is", true) };
  const steps = [
    step("check", "Leak?"),
    step("reading", "Drips a minute", { max: 5, ...ifLeaking }),
    step("check", "Tidy?"),
  ];
  await scheduleJob(company, { content: { name: "Leaks", steps } });
  const phone = await openPhone(company.worker);
  const list = checklistOn(phone);
  await list.start();
  await list.tap("Leak?", "Yes");
  await list.type("Drips a minute", "97");
  await list.at("Tidy?");
  await list.back();
  await list.at("Drips a minute");
  await list.back();
  await list.tap("Leak?", "No");
  await list.saved("Leak?", "No");
  await list.next();
  await list.tap("Tidy?", "Yes");
  await list.complete();
  await synced(phone);

  await office.open("Finished jobs", "Ada Marsh");
  assert.match(await office.answer("Leak?").innerText(), /No/);
  assert.equal(await desk.text(/Drips|flag/).count(), 0);
  await desk.tap("Report");
  const csv = `/exports/readings.csv?from=${today()}&to=${today()}`;
  for (const output of [
    await office.download("Share report"),
    await ok(company.owner.get(csv)),
  ]) {
    assert.match(output, /Leak\?/);
    assert.doesNotMatch(output, /Drips/);
  }
  assert.deepEqual((await pull(company.owner)).visits[0].flags, []);
});

test("a skip is read with its reason, and stays as evidence after a reopen", async (t) => {
  const { company, desk, office } = await startOffice(t);
  const job = await scheduleJob(company);
  await pushAll(company.worker, [
    answer(job, "pH", { numberValue: 7.3 }),
    skip(job, "Dog in the yard"),
  ]);
  await office.open("Finished jobs", "Ada Marsh");
  await desk.see("Dog in the yard");
  await desk.tap("Reopen job");
  const sent = desk.page.waitForResponse(/sync\/push/);
  await desk.tap("Reopen");
  await desk.see("No recent finished jobs");
  await sent;

  await pushAll(company.worker, [
    answer(job, "pH", { numberValue: 7.6 }),
    complete(job),
  ]);
  await office.back();
  await office.open("Finished jobs", "Ada Marsh");
  assert.match(await office.answer("pH").innerText(), /7\.6/);
  await desk.see("Missing from the record");
  await office.tapText("From before the job was reopened");
  await desk.see("Dog in the yard");
  assert.match(await office.answer("pH").innerText(), /7\.3/);
});
