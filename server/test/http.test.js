import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { gzipSync } from "node:zlib";
import { LIMITS } from "../../rules/index.js";
import { finishRoad, walkRoad } from "./support/road.js";
import {
  ok,
  refused,
  startCompany,
  startTestServer,
} from "./support/server.js";
import { push, scheduleJob, start } from "./support/work.js";

const JSON_TYPE = { "content-type": "application/json" };
const GZIPPED = { ...JSON_TYPE, "content-encoding": "gzip" };

const log = [];
let server;
let company;
before(async () => {
  server = await startTestServer({
    settings: {
      logLevel: "info",
      logStream: { write: (line) => log.push(line) },
    },
  });
  company = await startCompany(server);
});
after(() => server.close());

test("health answers GET and HEAD without a session", async () => {
  await ok(server.stranger.get("/health"));
  const head = await fetch(`${server.url}/health`, { method: "HEAD" });
  assert.equal(head.status, 200);
});

test("an API reply is compressed, never cached, and has no page headers", async () => {
  const { headers } = await company.owner.get("/members");
  assert.equal(headers.get("content-encoding"), "gzip");
  assert.equal(headers.get("cache-control"), "no-store");
  assert.deepEqual(
    [...headers.keys()].filter((name) => /^x-|policy/.test(name)),
    [],
  );
  const refusal = await server.stranger.get("/me");
  assert.equal(refusal.headers.get("cache-control"), "no-store");
});

test("a malformed request gets a 4xx from the catalogue", async () => {
  const { owner } = company;
  const { message } = await refused(
    owner.post("/invite-codes", { maxUses: 0 }),
    400,
    "invalid_request",
  );
  assert.match(message, /^maxUses: /);
  await refused(owner.patch("/me", "{oops", JSON_TYPE), 400, "invalid_request");
  await refused(owner.patch("/me", "[]", JSON_TYPE), 400, "invalid_request");
  await refused(owner.patch("/me", "{}", GZIPPED), 400, "invalid_request");
  await refused(owner.delete("/members/%E0%A4"), 400, "invalid_request");
  await refused(owner.get("/nowhere"), 404, "not_found");
  const xml = { "content-type": "text/xml" };
  await refused(owner.patch("/me", "<a/>", xml), 415, "unsupported_type");
});

test("a body may be gzipped or empty, and is measured unpacked", async () => {
  const { worker, owner } = company;
  const rename = (displayName) =>
    worker.patch("/me", gzipSync(JSON.stringify({ displayName })), GZIPPED);
  await refused(rename("x".repeat(LIMITS.requestBytes)), 413, "too_large");
  assert.equal((await ok(rename("Zoë"))).user.displayName, "Zoë");
  await ok(owner.post("/invite-codes", "", JSON_TYPE));
});

test("the log holds no name, token, code or query, even after a crash", async (t) => {
  const returned = await walkRoad(server, "google", { name: "Quillon Vex" });
  const { token } = await ok(finishRoad(server, "google", returned));
  const { code } = await ok(company.owner.post("/invite-codes"));
  await ok(server.stranger.get(`/join/${code}`));
  await server.stranger.get(`/nowhere/${code}?who=Quillon`);

  t.mock.method(console, "error", () => {});
  t.mock.method(server.app.context, "now", () => {
    throw new Error("Failing row contains (Quillon Vex)");
  });
  const crash = await refused(company.owner.get("/me"), 500, "server_error");
  assert.doesNotMatch(crash.message, /Quillon/);

  // As Fastify logs a reply that was sent twice, and its compressor a broken stream.
  server.app.log.warn({ err: new Error(`Already sent in /join/${code}`) });
  server.app.log.error(new Error("Invalid input: Quillon Vex"));

  const text = log.join("");
  assert.match(text, /"route":"\/join\/:code"/);
  assert.match(text, /"frames":\["at /);
  for (const secret of [
    "Quillon",
    token,
    code,
    returned.code,
    "state=",
    "127.0.0.1",
  ]) {
    assert.ok(
      !text.replace(/Server listening at \S+/, "").includes(secret),
      secret,
    );
  }
});

test("one account's flood is cut off without stopping the rest of its Wi-Fi", async (t) => {
  const limited = await startTestServer({ settings: { requestsPerMinute: 8 } });
  t.after(limited.close);
  const [flooder, mate] = [
    await limited.signIn("A"),
    await limited.signIn("B"),
  ];
  for (let count = 0; count < 8; count++) await ok(flooder.get("/me"));

  const reply = await flooder.get("/me");
  await refused(reply, 429, "too_many_requests");
  assert.ok(Number(reply.headers.get("retry-after")) > 0);
  await ok(mate.get("/me"));
});

test("the test stand-in can fail, hold and force a conflict", async () => {
  const { faults } = server;
  const { worker, dispatcher } = company;
  faults.fail("GET /me", 503, { times: 1 });
  faults.loginPage("GET /me", { times: 1 });
  faults.forgetRequests();
  assert.equal((await worker.get("/me")).status, 503);
  assert.match(await ok(worker.get("/me")), /Wi-Fi/);

  const held = faults.hold("GET /me");
  const waiting = worker.get("/me");
  await held.arrived;
  const statuses = () => faults.requests("GET /me").map(({ status }) => status);
  assert.deepEqual(statuses(), [503, 200, undefined]);
  held.release();
  await ok(waiting);

  const job = await scheduleJob(company);
  faults.conflict(dispatcher, { routeOrder: 7 });
  const [result] = await push(worker, [start(job, { version: 1 })]);
  assert.deepEqual([result.status, result.job.routeOrder], ["conflict", 7]);
});
