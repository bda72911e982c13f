import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  REFERENCE_STOP,
  tapsForReferenceStop,
} from "./support/referenceStop.js";
import { startWorkday } from "./support/workday.js";

const check = (label, fields) => ({
  type: "check",
  label,
  required: true,
  ...fields,
});
const PH = {
  type: "reading",
  label: "pH",
  min: 7.2,
  max: 7.8,
  plausibleMin: 6,
  plausibleMax: 9,
  allowCantDo: true,
  picks: [7, 7.4, 8],
};
const stop = (...steps) => ({ content: { name: "Pool check", steps } });
const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

test("readings: a decimal comma, a typo, a cleared value and a can't-do", async (t) => {
  const labels = ["Comma", "Typo", "Kept", "Cleared", "Pick", "No kit"];
  const { phone, list, atOffice } = await startWorkday(t, [
    stop(...labels.map((label) => ({ ...PH, label }))),
  ]);
  await list.start();
  await list.at("Comma");
  await phone.page.keyboard.type("7,4");
  await list.next();
  await list.at("Typo");
  await list.back();
  await list.at("Comma");
  assert.match(await list.reading().innerText(), /^7\.4\s+Range/);
  await list.next();

  await list.type("Typo", "75");
  await phone.see("75? Did you mean 7.5?");
  await phone.tap("Use 7.5");
  await list.type("Kept", "75");
  await phone.tap("Keep 75");

  await list.type("Cleared", "8.1");
  await list.at("Pick");
  await list.back();
  await list.at("Cleared");
  for (let digit = 0; digit < 3; digit += 1) await phone.tap("Delete digit");
  await list.next();

  await list.tap("Pick", 8);
  await list.saved("Pick", 8);
  await list.pass("Pick");

  await phone.tap("Can't do");
  await list.option("Out of supplies").tap();
  await phone.tap("Save reason");
  await list.complete();

  const { answers, visit, results } = await atOffice();
  assert.deepEqual(answers, {
    Comma: "7.4",
    Typo: "7.5",
    Kept: "75",
    Cleared: "Not answered",
    Pick: "8",
    "No kit": "Can't do: Out of supplies",
  });
  assert.equal(results.length, 5);
  assert.deepEqual(
    visit.flags.map(({ message }) => message.split(":")[0]),
    ["Kept", "Kept", "Pick", "No kit"],
  );
});

test("a follow-up that is hidden again is in no record or flag", async (t) => {
  const id = randomUUID();
  const when = { tests: [{ stepId: id, op: "is", value: true }] };
  const { phone, list, atOffice } = await startWorkday(t, [
    stop(check("Any leaks?", { id, problemAnswer: true }), {
      type: "note",
      label: "Describe the leak",
      required: true,
      phrases: ["Pump lid"],
      when,
    }),
  ]);
  await list.start();
  await list.tapFlagged("Any leaks?", "Yes");
  await phone.tap("Pump lid");
  await list.next();
  await phone
    .button(/^Any leaks\?/)
    .first()
    .tap();
  await list.tapFlagged("Any leaks?", "No");
  await list.complete();

  const { answers, visit, results } = await atOffice();
  assert.deepEqual(answers, { "Any leaks?": "No" });
  assert.deepEqual([results.length, visit.flags], [1, []]);
});

test("a bounced tap answers one step and confirms one job", async (t) => {
  const twoChecks = stop(check("First"), check("Second"));
  const { phone, list } = await startWorkday(t, [twoChecks, twoChecks]);
  const { clock, touchscreen } = phone.page;
  await clock.install();

  // The page's clock stands still, so the second touch is a bounce however slow the machine.
  async function bounceOn(control, title) {
    await control.hover();
    const { x, y, width, height } = await control.boundingBox();
    await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 10_000);
    await touchscreen.tap(x + width / 2, y + height / 2);
    await list.at(title);
    await touchscreen.tap(x + width / 2 + 5, y + height / 2 - 5);
  }

  await list.start();
  await bounceOn(list.option("Yes"), "Second");
  // A tap elsewhere in the same instant is deliberate, and counts.
  await list.option("No").tap();
  await list.saved("Second", "No");
  await clock.resume();

  await bounceOn(phone.button("Complete"), "Next job");
  await clock.resume();
  await phone.button("Start").hover();
  await phone.see("Scheduled");
  await phone.see("Stop 2 of 2");
});

test("the reference stop takes at most 29 taps, with nothing to scroll on a small phone", async (t) => {
  const { phone, atOffice } = await startWorkday(
    t,
    [{ content: REFERENCE_STOP }],
    SMALL_PHONE,
  );
  const taps = await tapsForReferenceStop(phone, async ({ type, label }) => {
    if (type !== "reading") return;
    const lastKey = await phone.button("0").boundingBox();
    const next = await phone.button("Next").boundingBox();
    assert.ok(
      lastKey.y + lastKey.height <= next.y - 8,
      `${label} needs scrolling`,
    );
  });

  t.diagnostic(`${taps} taps`);
  assert.ok(taps >= 21 && taps <= 29, `${taps} taps`);
  const { results, visit } = await atOffice();
  assert.deepEqual([results.length, visit.flags], [17, []]);
});
