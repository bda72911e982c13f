// A client that knows nothing of runs or parts, and sends back whole rows.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { starters } from "../../rules/index.js";
import { companyForEachTest } from "./support/company.js";
import {
  answer,
  complete,
  item,
  pull,
  pushAll,
  saveTemplate,
  scheduleJob,
  start,
} from "./support/work.js";

const { content } = starters.find(({ slug }) => slug === "pool-weekly");

describe("a plain client", () => {
  const company = companyForEachTest();
  const office = () => pull(company.owner);
  const jobRow = async () => (await office()).jobs[0];
  const sendBack = (row, fields) =>
    pushAll(company.owner, [item("job", row.id, { ...row, ...fields })]);

  test("a job sent back with a new order is neither reopened nor worked", async () => {
    const job = await scheduleJob(company);
    const rows = [await jobRow()];
    for (const transition of [start, complete]) {
      await pushAll(company.worker, [transition(job)]);
      rows.unshift(await jobRow());
    }
    for (const [routeOrder, row] of rows.entries()) {
      await sendBack(row, { routeOrder });
      const { jobs, visits } = await office();
      assert.deepEqual(
        [jobs[0].status, jobs[0].routeOrder, visits.length],
        ["completed", routeOrder, 1],
      );
    }
  });

  test("a job sent back with a new status takes it", async () => {
    const job = await scheduleJob(company, { worker: company.owner });
    const first = await jobRow();
    await sendBack(first, { status: "started" });
    await sendBack(first, complete(job).payload);
    const finished = await jobRow();
    assert.equal(finished.status, "completed");
    await sendBack(finished, { status: "scheduled" });
    assert.equal((await jobRow()).run, 2);
  });

  test("a checklist sent back is a new version only if it was edited", async () => {
    const template = await saveTemplate(company.owner);
    await pushAll(company.owner, [
      item("template", template.id, template),
      item("template", template.id, { ...template, name: "Edited" }),
    ]);
    const { templates } = await office();
    assert.deepEqual(
      templates.map(({ version, name }) => [version, name]).sort(),
      [
        [1, template.name],
        [2, "Edited"],
      ],
    );
  });

  test("an answer with no part is for the site's first, which is made if need be", async () => {
    const first = await scheduleJob(company, { content });
    const { cursor } = await pull(company.worker);
    await pushAll(company.worker, [
      complete(first),
      answer(first, "pH", { numberValue: 8.1 }),
      answer(first, "Alkalinity", { numberValue: 100 }),
    ]);
    const news = await pull(company.worker, { since: cursor });
    const [pool, ...others] = news.siteParts;
    assert.deepEqual([pool?.name, others], ["Pool", []]);
    assert.equal(news.results.length, 2);

    const { site, template } = first;
    const second = await scheduleJob(company, { site, template });
    const spa = { siteId: site.id, kind: pool.kind, name: "Spa" };
    await pushAll(company.worker, [
      item("sitePart", randomUUID(), spa),
      answer(second, "pH", { numberValue: 8.2 }),
    ]);
    const { results } = await office();
    assert.deepEqual(
      results.map((r) => [r.numberValue, r.partId, r.outOfRange]).sort(),
      [
        [100, pool.id, false],
        [8.1, pool.id, true],
        [8.2, pool.id, true],
      ],
    );
  });

  test("an answer with no part counts when its completion came in an earlier push", async () => {
    const job = await scheduleJob(company, { content });
    await pushAll(company.worker, [complete(job)]);
    await pushAll(company.worker, [answer(job, "pH", { numberValue: 8.1 })]);
    assert.equal((await office()).results[0].outOfRange, true);
  });
});
