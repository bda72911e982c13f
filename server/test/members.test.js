import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { starters } from "../../rules/index.js";
import {
  ok,
  refused,
  startCompany,
  startTestServer,
} from "./support/server.js";
import { pull } from "./support/work.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const newcomer = () => server.signIn(randomUUID());
const pathOf = (person) => `/members/${person.user.id}`;
const roleOf = async (person) => (await ok(person.get("/me"))).membership?.role;

async function assertDead(code) {
  const joining = (await newcomer()).post("/workspaces/join", { code });
  await refused(joining, 400, "code_not_valid");
}

test("creating a company twice makes one, with its trades' starters once", async () => {
  const owner = await newcomer();
  const wanted = { id: randomUUID(), name: " Pine & Co ", trades: ["pool"] };
  const [first, second] = await Promise.all(
    [1, 2].map(() => ok(owner.post("/workspaces", wanted))),
  );
  assert.deepEqual(first, second);
  assert.equal(first.workspace.name, "Pine & Co");
  assert.equal(first.membership.role, "owner");

  const { templates } = await pull(owner);
  assert.deepEqual(
    templates.map(({ name }) => name).sort(),
    starters
      .filter(({ trade }) => trade === "pool")
      .map(({ content }) => content.name)
      .sort(),
  );
});

test("a company's id cannot be taken over, and a bad field is named", async () => {
  const { workspace } = await startCompany(server);
  const person = await newcomer();
  const create = (fields) =>
    person.post("/workspaces", { name: "Mine", ...fields });
  await refused(create({ id: workspace.id }), 409, "workspace_id_taken");

  for (const fields of [{ name: "x".repeat(81) }, { trades: ["alchemy"] }]) {
    const { message } = await refused(create(fields), 400, "invalid_request");
    assert.ok(message.startsWith(Object.keys(fields)[0]), message);
  }
});

test("the owner cannot be removed, demoted or leave", async () => {
  const { owner, dispatcher } = await startCompany(server);
  for (const attempt of [
    dispatcher.delete(pathOf(owner)),
    owner.delete(pathOf(owner)),
    owner.patch(pathOf(owner), { role: "worker" }),
    owner.post("/workspaces/leave"),
  ]) {
    await refused(attempt, 409, "owner_must_stay");
  }
});

test("only the owner removes a dispatcher", async () => {
  const { owner, dispatcher, hire } = await startCompany(server);
  const second = await hire(randomUUID(), "dispatcher");
  await refused(dispatcher.delete(pathOf(second)), 403, "forbidden");
  await ok(owner.delete(pathOf(second)));

  const { members } = await ok(owner.get("/members"));
  assert.deepEqual(
    members.map(({ displayName }) => displayName),
    ["Olive Owner", "Dana Dispatcher", "Walt Worker"],
  );
});

for (const [name, change] of Object.entries({
  "is removed": ({ owner, dispatcher }) => owner.delete(pathOf(dispatcher)),
  leaves: ({ dispatcher }) => dispatcher.post("/workspaces/leave"),
  "becomes a worker": ({ owner, dispatcher }) =>
    owner.patch(pathOf(dispatcher), { role: "worker" }),
})) {
  test(`a dispatcher who ${name} loses the office at once, and their codes die`, async () => {
    const company = await startCompany(server);
    const theirs = await ok(company.dispatcher.post("/invite-codes"));
    const owners = await ok(company.owner.post("/invite-codes"));
    await ok(change(company));

    assert.equal((await company.dispatcher.get("/members")).status, 403);
    await assertDead(theirs.code);
    await ok((await newcomer()).post("/workspaces/join", owners));
  });

  test(`a dispatcher who ${name} cannot take a second account in on the code that they came with`, async () => {
    const { owner } = await startCompany(server);
    const terms = { role: "dispatcher", maxUses: 2 };
    const { code } = await ok(owner.post("/invite-codes", terms));
    const dispatcher = await newcomer();
    await ok(dispatcher.post("/workspaces/join", { code }));

    await ok(change({ owner, dispatcher }));
    await assertDead(code);
  });
}

test("removing a worker leaves the crew's code open for the rest", async () => {
  const { owner } = await startCompany(server);
  const invite = await ok(owner.post("/invite-codes", { maxUses: 2 }));
  const worker = await newcomer();
  await ok(worker.post("/workspaces/join", invite));
  await ok(owner.delete(pathOf(worker)));
  await ok((await newcomer()).post("/workspaces/join", invite));
});

test("a hand-over ends the old owner's dispatcher codes, and not their worker codes", async () => {
  const { owner, worker } = await startCompany(server);
  const codeFor = (role) => ok(owner.post("/invite-codes", { role }));
  const [forOffice, forCrew] = [
    await codeFor("dispatcher"),
    await codeFor("worker"),
  ];
  const handTo = ({ user }) =>
    owner.post("/workspaces/hand-over", { userId: user.id });
  await refused(handTo(owner), 404, "member_unknown");
  await ok(handTo(worker));

  await assertDead(forOffice.code);
  await ok((await newcomer()).post("/workspaces/join", forCrew));
});

test("a dispatcher cannot revoke a dispatcher's code, or tell it from none", async () => {
  const { owner, dispatcher } = await startCompany(server);
  const invite = await ok(owner.post("/invite-codes", { role: "dispatcher" }));
  const revoking = dispatcher.delete(`/invite-codes/${invite.code}`);
  await refused(revoking, 404, "not_found");
  await ok((await newcomer()).post("/workspaces/join", invite));
});

test("the office's phones learn of a new name, a new role and a removal", async () => {
  const { owner, worker } = await startCompany(server);
  let { cursor } = await pull(owner);
  async function seenAfter(change) {
    await ok(change);
    const changes = await pull(owner, { since: cursor });
    cursor = changes.cursor;
    assert.equal(changes.memberships.length, 1);
    return changes.memberships[0];
  }

  const renamed = await seenAfter(
    worker.patch("/me", { displayName: "Walter" }),
  );
  assert.equal(renamed.displayName, "Walter");
  const promoted = await seenAfter(
    owner.patch(pathOf(worker), { role: "dispatcher" }),
  );
  assert.equal(promoted.role, "dispatcher");
  assert.equal((await seenAfter(owner.delete(pathOf(worker)))).active, false);
});

test("two hand-overs at once leave one owner, and the old one a dispatcher", async () => {
  const { owner, dispatcher, worker } = await startCompany(server);
  const heirs = [dispatcher, worker];
  const replies = await Promise.all(
    heirs.map(({ user }) =>
      owner.post("/workspaces/hand-over", { userId: user.id }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 403]);

  const { members } = await ok(owner.get("/members"));
  const { workspace, membership } = await ok(owner.get("/me"));
  assert.deepEqual(
    members.filter(({ role }) => role === "owner").map(({ userId }) => userId),
    [workspace.ownerId],
  );
  assert.equal(membership.role, "dispatcher");
});

test("closing a company frees everyone to join another, and kills its codes", async () => {
  const mistake = await startCompany(server);
  const { code } = await ok(mistake.owner.post("/invite-codes"));
  const real = await startCompany(server);
  const invite = await ok(real.owner.post("/invite-codes"));
  const join = () => mistake.owner.post("/workspaces/join", invite);
  await refused(join(), 409, "already_in_workspace");

  await ok(mistake.owner.post("/workspaces/close"));
  await assertDead(code);
  assert.equal(await roleOf(mistake.worker), undefined);
  await ok(join());
  assert.equal(await roleOf(mistake.owner), "worker");
});
