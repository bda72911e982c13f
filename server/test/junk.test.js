// The inputs come from the server's own routes and schemas, so a new route,
// field or kind of outbox item is covered without a change here.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import fastifyPlugin from "fastify-plugin";
import { PAYLOADS, starters, visitId } from "../../rules/index.js";
import { sampleAddresses } from "../demo/sample/addresses.js";
import { addAddresses } from "../services/geocoding/addAddresses.js";
import { JPEG, ROUTES } from "./support/accessTable.js";
import {
  fittingInput,
  forAll,
  inAddress,
  spoilt,
  toJson,
} from "./support/junk.js";
import { ok, startCompany, startTestServer } from "./support/server.js";
import {
  photo,
  pull,
  pushAll,
  scheduleJob,
  start,
  today,
} from "./support/work.js";

const JSON_TYPE = { "content-type": "application/json" };
const one = fc.constantFrom;
const contents = starters.map(({ content }) => content);

const routes = [];
const collectRoutes = fastifyPlugin(async (app) => {
  app.addHook("onRoute", (route) => {
    for (const method of [route.method].flat()) {
      routes.push({ ...route, method });
    }
  });
});
const server = await startTestServer({ guards: [collectRoutes] });
after(server.close);
await addAddresses(server.db, sampleAddresses());

/** A company with a job in progress, and its ids by the fields that name them. */
async function companyAtWork(content) {
  const company = await startCompany(server);
  const userId = company.worker.user.id;
  const job = await scheduleJob(company, { content });
  const picture = content ? [] : [photo(job, "After photo")];
  await pushAll(company.worker, [start(job), ...picture]);
  const { code } = await ok(company.owner.post("/invite-codes"));
  const { steps, versionId } = job.template;
  const known = {
    id: one(job.id, job.templateId, picture[0]?.entityId ?? job.id),
    code: one(code),
    provider: one("apple", "google"),
    redirect_uri: one("fieldservice://signed-in"),
    code_challenge: one("A".repeat(43)),
    workspaceId: one(company.workspace.id),
    ...Object.fromEntries(
      ["userId", "assigneeId", "successorId"].map((name) => [
        name,
        one(userId),
      ]),
    ),
    customerId: one(job.site.customerId),
    siteId: one(job.siteId),
    jobId: one(job.id),
    templateId: one(job.templateId),
    templateVersionId: one(versionId),
    templateVersion: one(1),
    run: one(1),
    stepId: one(...steps.map(({ id }) => id)),
    key: one("__proto__", ...steps.map(({ key }) => key)),
    windowStart: one("09:00"),
    windowEnd: one("08:00"),
    seen: one(""),
  };
  const rowIds = {
    customer: job.site.customerId,
    site: job.siteId,
    template: job.templateId,
    job: job.id,
    visit: visitId({ jobId: job.id, run: 1, userId }),
  };
  return { ...company, job, known, rowIds };
}

function requestsTo({ url, schema = {} }, known) {
  const part = (name) =>
    schema[name] ? fittingInput(schema[name], known) : one(undefined);
  const names = url.match(/(?<=:)\w+|\*/g) ?? [];
  const params = names.map((name) => [name, known[name] ?? fc.uuid()]);
  return spoilt(
    fc.record({
      params: fc.record(Object.fromEntries(params)),
      query: part("querystring"),
      body: schema.body?.shape?.steps ? one(...contents) : part("body"),
    }),
  );
}

function sendTo({ method, url }, person, { params, query, body }) {
  const path = url.replace(/:(\w+)|\*/g, (_, name = "*") =>
    inAddress(params?.[name]),
  );
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${inAddress(name)}=${inAddress(value)}`);
  const address = `${path}?${search.join("&")}`;
  if (method === "GET") return person.get(address);
  const sent = url.startsWith("/photos/") ? JPEG : [toJson(body), JSON_TYPE];
  return person[method.toLowerCase()](address, ...sent);
}

const shared = await companyAtWork();

for (const route of routes.filter(({ method }) => method !== "HEAD")) {
  const name = `${route.method} ${route.url}`;
  const [allowed = [], , { spoils } = {}] = ROUTES[name] ?? [];
  const takesInput =
    route.schema?.body || route.schema?.querystring || /[:*]/.test(name);

  test(`junk to ${name}`, async () => {
    const company = spoils ? await companyAtWork() : shared;
    const who = ["owner", "worker"].find((role) => allowed.includes(role));
    const person = company[who] ?? (await server.signIn(randomUUID()));
    const requests = requestsTo(route, company.known);
    await forAll(requests, takesInput ? 25 : 3, async (request) => {
      const { status, body } = await sendTo(route, person, request);
      assert.ok(status < 500, `${status} ${JSON.stringify(body)}`);
    });
  });
}

function itemsOf(entity, { known, rowIds }) {
  const kinds = Object.entries(PAYLOADS[entity]).map(([op, schema]) => ({
    weight: op === "delete" ? 1 : 8,
    arbitrary: fc.record(
      {
        id: fc.uuid(),
        entity: one(entity),
        entityId: rowIds[entity] ? one(rowIds[entity]) : fc.uuid(),
        op: one(op),
        payload:
          entity === "template" && op === "upsert"
            ? fc.oneof(one(...contents), fittingInput(schema, known))
            : fittingInput(schema, known),
        acceptedAt: one("0000-01-01T00:00:00Z", "9999-01-01T00:00:00Z"),
      },
      { requiredKeys: ["id", "entity", "entityId", "op", "payload"] },
    ),
  }));
  return spoilt(fc.oneof(...kinds));
}

async function readEverything({ owner, worker, job }) {
  await pull(owner);
  await pull(worker);
  await ok(owner.get(`/jobs/${job.id}`));
  await ok(owner.get(`/sites/${job.siteId}/log`));
  await ok(owner.get(`/visits/unreviewed?today=${today()}`));
  await ok(owner.get(`/exports/readings.csv?from=${today()}&to=${today()}`));
}

// An id that is not text, or a `__proto__` key, makes the whole request invalid.
const isSendable = (item) =>
  /^\{"id":"/.test(toJson(item)) && !toJson(item).includes('"__proto__":');

for (const [at, entity] of Object.keys(PAYLOADS).entries()) {
  test(`junk in ${entity} items is applied or rejected, and stays readable`, async () => {
    const pick = at + Number(process.env.JUNK_SEED ?? 0);
    const company = await companyAtWork(
      entity === "photo" ? undefined : contents[pick % contents.length],
    );
    const batch = fc.record({
      who: one("owner", "owner", "worker"),
      items: fc.array(itemsOf(entity, company).filter(isSendable), {
        minLength: 20,
        maxLength: 20,
      }),
    });
    const statuses = new Set();
    await forAll(batch, 8, async ({ who, items }) => {
      const { results } = await ok(
        company[who].post("/sync/push", toJson({ items }), JSON_TYPE),
      );
      for (const [index, { status, message }] of results.entries()) {
        const said = `${message} ${JSON.stringify(items[index])}`;
        assert.notEqual(status, "retry", said);
        statuses.add(status);
      }
    });
    assert.ok(statuses.has("applied") && statuses.has("rejected"));

    const finish = { ...start(company.job), payload: { status: "completed" } };
    await pushAll(company.owner, [finish]);
    await readEverything(company);
  });
}
