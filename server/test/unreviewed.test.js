import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { dayAfter } from "../../rules/index.js";
import { step } from "../../rules/test/support/templates.js";
import { companyForEachTest } from "./support/company.js";
import { ok } from "./support/server.js";
import {
  answer,
  complete,
  item,
  pushAll,
  scheduleJob,
  skip,
  today,
} from "./support/work.js";

describe("visits that are too old for the office's phone", () => {
  const company = companyForEachTest();
  const content = {
    name: "Test",
    steps: [step("reading", "pH", { max: 7.8 })],
  };
  const withPh = (numberValue) => (job) => [
    answer(job, "pH", { numberValue }),
    complete(job),
  ];

  async function visit(customer, daysAgo, work) {
    const date = dayAfter(today(), -daysAgo);
    const job = await scheduleJob(company, { customer, content, date });
    await pushAll(company.worker, work(job));
  }

  const older = () =>
    ok(company.dispatcher.get(`/visits/unreviewed?today=${today()}`));

  test("wait for review however old they are", async () => {
    await visit("On the phone", 30, withPh(9));
    await visit("Flagged", 31, withPh(9));
    await visit("Fine", 40, withPh(7.4));
    await visit("Skipped", 400, (job) => [skip(job, "Gate locked")]);

    const { count, rows } = await older();
    assert.equal(count, 2);
    assert.deepEqual(
      rows.map(({ customer, templateName, worker }) => [
        customer.name,
        templateName,
        worker.displayName,
      ]),
      [
        ["Flagged", "Test", "Walt Worker"],
        ["Skipped", "Test", "Walt Worker"],
      ],
    );

    const reviewedAt = new Date().toISOString();
    await pushAll(company.owner, [
      item("visit", rows[0].visit.id, { reviewedAt }),
    ]);
    assert.equal((await older()).count, 1);
  });
});
