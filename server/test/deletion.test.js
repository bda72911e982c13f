import assert from "node:assert/strict";
import { test } from "node:test";
import { keepHouse } from "../tasks/housekeeping.js";
import { dumpDatabase } from "./support/database.js";
import {
  answerProvider,
  finishRoad,
  hiddenFields,
  locationOf,
  walkRoad,
} from "./support/road.js";
import {
  ok,
  refused,
  startCompany,
  startTestServer,
} from "./support/server.js";
import {
  answer,
  complete,
  photo,
  pull,
  pushAll,
  scheduleJob,
  start,
} from "./support/work.js";

const NAME = "Quillon Vex";
const STEPS = [
  { type: "note", label: "Notes" },
  { type: "note", label: "Licence", identifiesWorker: true },
  { type: "signature", label: "Applicator", identifiesWorker: true },
];

async function setUp(t) {
  const people = [{ subject: `subject-${NAME}`, name: NAME }];
  const server = await startTestServer({ people });
  t.after(server.close);
  const company = await startCompany(server);
  const afterDays = (days) => {
    server.clock.advance({ days });
    return keepHouse(server.app.context);
  };
  async function assertStored(expected, traces) {
    const dump = await dumpDatabase(server.db);
    for (const trace of traces)
      assert.equal(dump.includes(trace), expected, trace);
  }
  return { server, company, ...company, afterDays, assertStored };
}

/** Completes a job, leaving a `mark` in each thing that identifies the worker. */
async function doJob(company, worker, { mark, keepYears }) {
  const content = { name: "Treatment", steps: STEPS, keepYears };
  const job = await scheduleJob(company, { worker, content });
  const signature = photo(job, "Applicator");
  await pushAll(worker, [
    start(job, { startedPosition: { lat: 41.123456, lng: -71.654321 } }),
    answer(job, "Notes", { text: "Ants by the shed" }),
    answer(job, "Licence", { text: `licence-${mark}` }),
    answer(job, "Applicator", { signerName: `signer-${mark}` }),
    signature,
    complete(job, { completedPosition: { lat: 41.234567, lng: -71.765432 } }),
  ]);
  const png = Buffer.from(`\x89PNG\r\n\x1a\nstrokes-${mark}`, "latin1");
  const type = { "content-type": "image/png" };
  await ok(worker.post(`/photos/${signature.entityId}`, png, type));
  return {
    ...job,
    traces: ["licence", "signer", "strokes"].map((kind) => `${kind}-${mark}`),
  };
}

test("after the purge the database holds no trace of the person, and their jobs still open", async (t) => {
  const { server, company, owner, afterDays, assertStored } = await setUp(t);
  const person = await company.hire(NAME);
  const job = await doJob(company, person, { mark: "q" });
  const colleagues = await doJob(company, company.worker, { mark: "w" });
  await ok(person.post("/me/delete-request"));
  const traces = [NAME, `subject-${NAME}`, ...job.traces];

  await afterDays(13);
  await assertStored(true, traces);
  const { cursor } = await pull(owner);
  await afterDays(2);
  await assertStored(false, traces);
  await assertStored(true, colleagues.traces);
  await refused(person.get("/me"), 401, "session_expired");

  const opened = await ok(owner.get(`/jobs/${job.id}`));
  assert.equal(opened.jobs[0].assigneeId, person.user.id);
  assert.deepEqual(
    opened.results.map(({ text }) => text),
    ["Ants by the shed"],
  );

  const news = await pull(owner, { since: cursor });
  assert.equal(news.memberships[0].displayName, "Former member");
  assert.equal(news.visits[0].startedPosition, null);
  assert.deepEqual(news.gone.map(({ entity }) => entity).sort(), [
    "photo",
    "stepResult",
    "stepResult",
  ]);

  assert.notEqual((await server.signIn(NAME)).user.id, person.user.id);
});

test("positions go in every company, and a legal record when its time ends", async (t) => {
  const { server, company, afterDays, assertStored } = await setUp(t);
  const person = await company.hire(NAME);
  const record = await doJob(company, person, { mark: "legal", keepYears: 2 });
  await ok(person.post("/workspaces/leave"));
  const second = await startCompany(server);
  const plain = await doJob(second, await second.hire(NAME), { mark: "plain" });
  const positions = ["41.123456", "71.654321", "41.234567", "71.765432"];
  await assertStored(true, positions);

  await ok(person.post("/me/delete-request"));
  await afterDays(15);
  await assertStored(false, [NAME, ...positions, ...plain.traces]);
  await afterDays(710);
  await assertStored(true, record.traces);
  await afterDays(10);
  await assertStored(false, record.traces);
});

test("work that was still on the phone arrives after the request", async (t) => {
  const { company, worker, owner } = await setUp(t);
  const job = await scheduleJob(company);
  const { user, membership } = await ok(worker.post("/me/delete-request"));
  assert.ok(user.deleteRequestedAt);
  assert.equal(membership, null);

  await pushAll(worker, [answer(job, "pH", { numberValue: 7.5 })]);
  assert.equal((await pull(owner)).results[0].numberValue, 7.5);
});

test("asking twice does not put the purge off, and joining withdraws the request", async (t) => {
  const { server, company, afterDays, assertStored } = await setUp(t);
  const [leaver, stayer] = [
    await server.signIn(NAME),
    await server.signIn("Stays On"),
  ];
  await ok(leaver.post("/me/delete-request"));
  await ok(stayer.post("/me/delete-request"));
  await afterDays(10);
  await ok(leaver.post("/me/delete-request"));
  await company.hire("Stays On");

  await afterDays(5);
  await assertStored(false, [NAME]);
  assert.equal((await ok(stayer.get("/me"))).user.displayName, "Stays On");
});

test("an owner is never simply refused", async (t) => {
  const { server } = await setUp(t);
  async function ownerAfter(prepare) {
    const company = await startCompany(server);
    await ok(company.owner.post("/me/delete-request", await prepare(company)));
    const { workspace } = await ok(company.worker.get("/me"));
    const heir = ["dispatcher", "worker"].find(
      (who) => company[who].user.id === workspace?.ownerId,
    );
    return workspace ? heir : "closed";
  }

  assert.equal(
    await ownerAfter(({ worker }) => ({ successorId: worker.user.id })),
    "worker",
  );
  assert.equal(await ownerAfter(() => ({ closeWorkspace: true })), "closed");
  assert.equal(await ownerAfter(() => ({})), "dispatcher");
  const withNoDispatcher = ({ dispatcher }) =>
    ok(dispatcher.post("/workspaces/leave"));
  assert.equal(await ownerAfter(withNoDispatcher), "closed");
});

test("naming oneself or a stranger as successor changes nothing", async (t) => {
  const { server, owner } = await setUp(t);
  for (const { user } of [owner, await server.signIn("Stranger")]) {
    const asking = owner.post("/me/delete-request", { successorId: user.id });
    await refused(asking, 404, "member_unknown");
  }
  const { user, membership } = await ok(owner.get("/me"));
  assert.deepEqual([user.deleteRequestedAt, membership.role], [null, "owner"]);
});

async function leaveWithApple(server) {
  const returned = await walkRoad(server, "apple", { name: NAME });
  const { token } = await ok(finishRoad(server, "apple", returned));
  const authorization = `Bearer ${token}`;
  await ok(server.stranger.post("/me/delete-request", {}, { authorization }));
}

test("the purge revokes the sign-in at Apple", async (t) => {
  const { server, afterDays, assertStored } = await setUp(t);
  await leaveWithApple(server);
  const [[subject, refreshToken]] = server.localProvider.appleConsents;
  await assertStored(true, [subject, refreshToken]);

  await afterDays(15);
  assert.equal(server.localProvider.appleConsents.size, 0);
  await assertStored(false, [NAME, subject, refreshToken]);
});

test("an outage at Apple delays the purge, but not past 30 days", async (t) => {
  const { server, afterDays, assertStored } = await setUp(t);
  await leaveWithApple(server);
  t.mock.method(server.localProvider.providers.apple, "revoke", () =>
    Promise.reject(new Error("Down")),
  );
  await afterDays(15);
  await assertStored(true, [NAME]);
  await afterDays(11);
  await assertStored(false, [NAME]);
});

test("an owner asks on the web, from the browser that signed in, and hands over", async (t) => {
  const { server, owner, worker } = await setUp(t);
  const { stranger } = server;
  const heir = await server.signIn(NAME);
  await ok(
    heir.post("/workspaces/join", await ok(owner.post("/invite-codes"))),
  );
  await ok(owner.post("/workspaces/hand-over", { userId: heir.user.id }));

  await ok(owner.patch("/me", { displayName: "<script>=1+1" }));

  const [, link] = (await ok(stranger.get("/delete-account"))).match(
    /href="([^"]*google)"/,
  );
  const begun = await stranger.get(link);
  const [cookie] = begun.headers.get("set-cookie").split(";");
  const back = await answerProvider(server, locationOf(begun), {
    subject: `subject-${NAME}`,
  });
  await refused(stranger.get(locationOf(back)), 400, "sign_in_expired");
  const page = await ok(stranger.get(locationOf(back), { cookie }));
  assert.match(page, /Hand it to Walt Worker/);
  assert.match(page, /Hand it to &lt;script&gt;&#x3D;1\+1/);
  assert.equal((await ok(heir.get("/me"))).user.deleteRequestedAt, null);

  const form = hiddenFields(page);
  form.set("successor", worker.user.id);
  const forged = new URLSearchParams({ ticket: "invented" });
  await refused(
    stranger.post("/delete-account", forged),
    400,
    "sign_in_expired",
  );
  assert.match(
    await ok(stranger.post("/delete-account", form)),
    /Request received/,
  );
  assert.ok((await ok(heir.get("/me"))).user.deleteRequestedAt);
  assert.equal((await ok(worker.get("/me"))).membership.role, "owner");
});
