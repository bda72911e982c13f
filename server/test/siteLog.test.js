import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { LIMITS, logSeries } from "../../rules/index.js";
import {
  ok,
  refused,
  startCompany,
  startTestServer,
} from "./support/server.js";
import {
  addSite,
  answer,
  complete,
  pushAll,
  saveTemplate,
  scheduleJob,
  skip,
} from "./support/work.js";

let server, company;
before(async () => {
  server = await startTestServer();
  company = await startCompany(server);
});
after(() => server.close());

const logOf = (site, query = "") =>
  company.dispatcher.get(`/sites/${site.id}/log${query}`);

const waterTest = (unit) =>
  saveTemplate(company.owner, {
    name: "Water test",
    steps: [{ type: "reading", label: "Water", key: "water", unit, max: 90 }],
  });

async function visit(site, template, date, numberValue, finish = complete) {
  const job = await scheduleJob(company, { site, template, date });
  await pushAll(company.worker, [
    answer(job, "Water", { numberValue }),
    finish(job),
  ]);
}

test("only the site's own office reads its log", async () => {
  const site = await addSite(company.owner);
  const { owner: outsider } = await startCompany(server);
  await refused(company.worker.get(`/sites/${site.id}/log`), 403, "forbidden");
  await refused(outsider.get(`/sites/${site.id}/log`), 404, "not_found");
  await refused(logOf(site, `?before=${randomUUID()}`), 400, "invalid_request");
  assert.deepEqual(await ok(logOf(site)), {
    entries: [],
    next: null,
    memory: [],
  });
});

test("the log holds completed visits to this site, and keeps units apart", async () => {
  const site = await addSite(company.owner);
  const [fahrenheit, celsius] = [await waterTest("°F"), await waterTest("°C")];
  await visit(site, fahrenheit, "2024-06-01", 80);
  await visit(site, celsius, "2024-06-02", 27);
  await visit(site, fahrenheit, "2024-06-03", 95);
  await visit(site, fahrenheit, "2024-06-04", 1, (job) => skip(job, "Storm"));
  await visit(await addSite(company.owner), fahrenheit, "2024-06-05", 2);

  const series = logSeries((await ok(logOf(site))).entries);
  assert.deepEqual(
    series.map(({ unit, points }) => [
      unit,
      ...points.map(
        ({ date, value, outOfRange }) => `${date} ${value} ${outOfRange}`,
      ),
    ]),
    [
      ["°F", "2024-06-03 95 true", "2024-06-01 80 false"],
      ["°C", "2024-06-02 27 false"],
    ],
  );
});

test("a long history comes in pages, newest first", async () => {
  const site = await addSite(company.owner);
  const template = await waterTest("°F");
  const years = Array.from(
    { length: LIMITS.visitsPerLogPage + 2 },
    (_, at) => 2020 - at,
  );
  for (const year of years) await visit(site, template, `${year}-06-01`, year);

  const first = await ok(logOf(site));
  const second = await ok(logOf(site, `?before=${first.next}`));
  assert.deepEqual([second.entries.length, second.next], [2, null]);
  assert.deepEqual(
    [...first.entries, ...second.entries].map(
      ({ readings }) => readings[0].value,
    ),
    years,
  );
});
