import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { subDays } from "date-fns";
import { companyForEachTest } from "./support/company.js";
import {
  answer,
  complete,
  item,
  pull,
  push,
  pushAll,
  scheduleJob,
  skip,
} from "./support/work.js";

const content = {
  name: "Tank round",
  steps: [
    {
      type: "reading",
      label: "Volume",
      key: "volume",
      unit: "gal",
      ask: "once",
    },
    { type: "reading", label: "Level", key: "level", unit: "in" },
    { type: "signature", label: "Sign-off" },
  ],
};

const daysAgo = (days) => subDays(new Date(), days).toISOString();

describe("site memory", () => {
  const company = companyForEachTest();

  async function visit({ site, template }, readings, at = daysAgo(0)) {
    const job = await scheduleJob(company, { site, template, content });
    const answers = Object.entries(readings).map(([label, numberValue]) =>
      answer(job, label, { numberValue, recordedAt: at }),
    );
    const completedPosition = { lat: 33.123456, lng: -112 };
    await pushAll(company.worker, [
      ...answers,
      complete(job, { completedAt: at, completedPosition }),
    ]);
    return job;
  }

  async function remembered(key) {
    const [{ entries }] = (await pull(company.owner)).siteMemories;
    return entries
      .filter((entry) => entry.key === key)
      .map(({ value }) => value);
  }

  const correctVolume = ({ siteId }, value) =>
    item("siteFact", randomUUID(), {
      siteId,
      key: "volume",
      type: "reading",
      unit: "gal",
      value,
    });

  test("a substitute gets the facts and last three visits, but no colleague's work", async () => {
    const first = await visit({}, { Volume: 500, Level: 1 }, daysAgo(40));
    for (const level of [3, 2, 4])
      await visit(first, { Level: level }, daysAgo(30 - level));
    const substitute = await company.hire(randomUUID());
    const { cursor } = await pull(substitute);
    await scheduleJob(company, {
      site: first.site,
      template: first.template,
      worker: substitute,
    });

    const seen = await pull(substitute, { since: cursor });
    const [{ entries, recentVisits }] = seen.siteMemories;
    assert.deepEqual(entries.map(({ value }) => value).sort(), [2, 3, 4, 500]);
    assert.deepEqual(
      recentVisits.map(({ lines }) => lines[0].text),
      ["4 in", "3 in", "2 in"],
    );
    assert.deepEqual([seen.visits, seen.results], [[], []]);
    assert.doesNotMatch(JSON.stringify(seen), /33\.123456/);
  });

  test("a late upload does not undo a newer correction, even from a fast clock", async () => {
    const first = await visit({}, { Volume: 500 }, daysAgo(-400));
    company.server.clock.advance({ minutes: 1 });
    await pushAll(company.dispatcher, [correctVolume(first, 650)]);
    await visit(first, { Volume: 510 }, daysAgo(2));
    assert.equal((await remembered("volume"))[0], 650);
  });

  test("a reopen takes its run out of the memory and brings back what it hid", async () => {
    const first = await visit({}, { Level: 1 }, daysAgo(5));
    await pushAll(company.owner, [correctVolume(first, 650)]);
    for (const level of [2, 3])
      await visit(first, { Level: level }, daysAgo(5 - level));
    const wrong = await visit(first, { Level: 99 });
    assert.deepEqual(await remembered("level"), [99, 3, 2]);

    await pushAll(company.owner, [
      item("job", wrong.id, { status: "scheduled" }),
    ]);
    assert.deepEqual(await remembered("level"), [3, 2, 1]);
    assert.deepEqual(await remembered("volume"), [650]);
  });

  test("a skipped visit is in the history, and its answers are not remembered", async () => {
    const job = await scheduleJob(company, { content });
    await pushAll(company.worker, [
      answer(job, "Level", { numberValue: 7 }),
      skip(job, "Gate locked"),
    ]);
    const [{ entries, recentVisits }] = (await pull(company.worker))
      .siteMemories;
    assert.deepEqual(
      [entries, recentVisits[0].skipReason],
      [[], "Gate locked"],
    );
  });

  test("a visit keeps the fact that it relied on", async () => {
    const first = await visit({}, { Volume: 500 }, daysAgo(7));
    const second = await visit(first, { Level: 2 });
    await pushAll(company.owner, [correctVolume(first, 650)]);
    await pushAll(company.worker, [
      answer(second, "Sign-off", { signerName: "Ada" }),
    ]);
    const { basis } = (await pull(company.owner)).visits.find(
      ({ jobId }) => jobId === second.id,
    );
    assert.deepEqual(
      basis.memory.map(({ value }) => value),
      [500],
    );
  });

  test("a worker can add a part only at a site of their own jobs", async () => {
    const job = await scheduleJob(company);
    const part = () =>
      item("sitePart", randomUUID(), {
        siteId: job.siteId,
        kind: "water",
        name: "Spa",
      });
    const [refusal] = await push(await company.hire(randomUUID()), [part()]);
    assert.equal(refusal.status, "rejected");
    await pushAll(company.worker, [part()]);
    assert.deepEqual(
      (await pull(company.owner)).siteParts.map(({ name }) => name),
      ["Spa"],
    );
  });
});
