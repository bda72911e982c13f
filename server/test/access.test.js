import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import fastifyPlugin from "fastify-plugin";
import { PAYLOADS, visitId } from "../../rules/index.js";
import { sampleAddresses } from "../demo/sample/addresses.js";
import { addAddresses } from "../services/geocoding/addAddresses.js";
import {
  JPEG,
  OUTBOX_ITEMS,
  PUBLIC_ROUTES,
  ROUTES,
  SIGNED_IN,
} from "./support/accessTable.js";
import {
  ok,
  refused,
  startCompany,
  startTestServer,
} from "./support/server.js";
import { answer, photo, pushAll, scheduleJob, start } from "./support/work.js";

const CUSTOMER = "Ada Private";
const MAY_SEE_CUSTOMER = ["worker", "dispatcher", "owner"];

const routes = { public: [], signedIn: [] };
const collectRoutes = fastifyPlugin(async (app) => {
  const all = [];
  app.addHook("onRoute", (route) => all.push(route));
  app.addHook("onReady", async () => {
    for (const { method, url, config } of all) {
      const list = routes[config?.public ? "public" : "signedIn"];
      for (const verb of [method].flat()) {
        if (verb !== "HEAD") list.push(`${verb} ${url}`);
      }
    }
  });
});

let server;
let shared;

async function companyWithEveryone() {
  const company = await startCompany(server);
  const { owner, worker } = company;
  const rival = await server.signIn(randomUUID());
  await ok(rival.post("/workspaces", { name: "Rival Pools" }));

  const removed = await company.hire(randomUUID(), "dispatcher");
  const { code } = await ok(owner.post("/invite-codes", { maxUses: 9 }));
  await ok(owner.delete(`/members/${removed.user.id}`));

  const job = await scheduleJob(company, { customer: CUSTOMER });
  const result = answer(job, "Notes", { text: "Gate sticks" });
  const picture = photo(job, "After photo");
  await pushAll(worker, [start(job), result, picture]);
  await ok(worker.post(`/photos/${picture.entityId}`, ...JPEG));

  return {
    ...company,
    rival,
    removed,
    colleague: await company.hire(randomUUID()),
    unjoined: await server.signIn(randomUUID()),
    code,
    job,
    visitId: visitId({ jobId: job.id, run: 1, userId: worker.user.id }),
    resultId: result.entityId,
    photoId: picture.entityId,
  };
}

before(async () => {
  server = await startTestServer({
    guards: [collectRoutes],
    settings: { iosAppId: "TEAM.app", androidApp: { packageName: "app" } },
  });
  await addAddresses(server.db, sampleAddresses());
  shared = await companyWithEveryone();
});
after(() => server.close());

const revisionOf = ({ workspace }) =>
  server.db
    .selectFrom("workspaces")
    .select("rev")
    .where("id", "=", workspace.id)
    .executeTakeFirst();

/** `attempt(person, company)` gives {succeeded, reply}. */
async function tryAsEveryone(allowed, { spoils } = {}, attempt) {
  async function tryAs(who, company) {
    const { succeeded, reply } = await attempt(company[who], company);
    const said = `${who}: ${reply.status} ${JSON.stringify(reply.body)}`;
    assert.ok(reply.status < 500, said);
    assert.equal(succeeded, allowed.includes(who), said);
    assert.ok(MAY_SEE_CUSTOMER.includes(who) || !said.includes(CUSTOMER), said);
  }

  const revision = await revisionOf(shared);
  for (const who of SIGNED_IN.filter((who) => !allowed.includes(who))) {
    await tryAs(who, shared);
  }
  assert.deepEqual(await revisionOf(shared), revision, "A refusal wrote");

  for (const who of allowed) {
    await tryAs(who, spoils ? await companyWithEveryone() : shared);
  }
}

test("every route has a row in support/accessTable.js", () => {
  assert.deepEqual(new Set(routes.public), new Set(PUBLIC_ROUTES));
  assert.deepEqual(new Set(routes.signedIn), new Set(Object.keys(ROUTES)));
});

test("every kind of outbox item has a row", () => {
  const kinds = Object.entries(PAYLOADS).flatMap(([entity, ops]) =>
    Object.keys(ops).map((op) => `${entity} ${op}`),
  );
  const rows = Object.keys(OUTBOX_ITEMS).map((name) => name.split(":")[0]);
  assert.deepEqual(new Set(rows), new Set(kinds));
});

for (const [route, [allowed, request, options]] of Object.entries(ROUTES)) {
  test(route, async () => {
    const [method, path] = route.split(" ");
    const send = (person, company) =>
      person[method.toLowerCase()](...(request?.(company) ?? [path]));

    await refused(send(server.stranger, shared), 401, "session_expired");
    await tryAsEveryone(allowed, options, async (person, company) => {
      const reply = await send(person, company);
      return { reply, succeeded: reply.status < 300 };
    });
  });
}

for (const [name, [allowed, itemFor, options]] of Object.entries(
  OUTBOX_ITEMS,
)) {
  test(`outbox: ${name}`, () =>
    tryAsEveryone(allowed, options, async (person, company) => {
      const items = [itemFor(company)];
      const reply = await person.post("/sync/push", { items });
      const status = reply.body.results?.[0].status;
      return { reply, succeeded: ["applied", "conflict"].includes(status) };
    }));
}
