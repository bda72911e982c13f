import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";
import { inviteMessage } from "../../rules/index.js";
import {
  WRONG_TRIES_PER_ACCOUNT,
  WRONG_TRIES_PER_ADDRESS,
} from "../services/joining.js";
import {
  ok,
  refused,
  startCompany,
  startTestServer,
} from "./support/server.js";

let server;
let company;
before(async () => {
  server = await startTestServer({
    settings: { trustedProxies: ["127.0.0.1"] },
  });
});
beforeEach(async () => {
  server.clock.advance({ hours: 1 });
  company = await startCompany(server);
});
after(() => server.close());

let hires = 0;
const newcomer = () => server.signIn(`Hire ${++hires}`);
const times = (count, action) =>
  Promise.all(Array.from({ length: count }, action));

const invite = (wanted) => ok(company.owner.post("/invite-codes", wanted));
const join = (person, code, headers) =>
  person.post("/workspaces/join", { code }, headers);
const preview = (person, code) => person.post("/workspaces/preview", { code });
const listed = async (code) =>
  (await ok(company.owner.get("/invite-codes"))).inviteCodes.find(
    (each) => each.code === code,
  );

test("every bad code gets the one message, from preview and join alike", async () => {
  const expired = await invite({ expiresAt: "2020-01-01T00:00:00Z" });
  const revoked = await invite();
  await ok(company.owner.delete(`/invite-codes/${revoked.code.toLowerCase()}`));
  const usedUp = await invite();
  await ok(join(await newcomer(), usedUp.code));

  for (const code of [
    expired.code,
    revoked.code,
    usedUp.code,
    "ZZ",
    "\0",
    "",
  ]) {
    const person = await newcomer();
    for (const attempt of [preview, join]) {
      const body = await refused(attempt(person, code), 400, "code_not_valid");
      assert.equal(body.message, "Code not valid — ask your dispatcher");
    }
  }
});

test("by default a code makes one worker, within seven days", async () => {
  const [used, unused] = [await invite(), await invite()];
  assert.match(used.code, /^[A-Z2-9]{6}$/);
  assert.equal(used.maxUses, 1);

  server.clock.advance({ days: 6, hours: 23 });
  const { membership } = await ok(join(await newcomer(), used.code));
  assert.equal(membership.role, "worker");
  server.clock.advance({ hours: 2 });
  await refused(join(await newcomer(), unused.code), 400, "code_not_valid");
});

test("only the owner makes or sees a dispatcher's code, and no code makes an owner", async () => {
  const { owner, dispatcher } = company;
  const make = (person, role) => person.post("/invite-codes", { role });
  await refused(make(dispatcher, "dispatcher"), 403, "forbidden");
  await refused(make(owner, "owner"), 400, "invalid_request");

  const { code } = await ok(make(owner, "dispatcher"));
  const { inviteCodes } = await ok(dispatcher.get("/invite-codes"));
  assert.deepEqual(
    inviteCodes.map(({ role }) => role),
    ["worker"],
  );
  const { membership } = await ok(join(await newcomer(), code));
  assert.equal(membership.role, "dispatcher");
});

test("a preview shows the company's name and takes no use", async () => {
  const { code } = await invite();
  assert.deepEqual(await ok(preview(await newcomer(), code)), {
    code,
    role: "worker",
    workspace: { name: "Blue Heron Pools" },
  });
  assert.equal((await listed(code)).usesLeft, 1);
});

test("a code joins as typed or pasted, and the office sees who came", async () => {
  const { code } = await invite({ maxUses: 3 });
  const sloppy = ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase();
  const message = inviteMessage({
    serverUrl: server.url,
    code,
    workspaceName: "A1",
  });
  const people = [await newcomer(), await newcomer()];
  await ok(join(people[0], sloppy));
  await ok(join(people[1], message));

  const { usesLeft, joined } = await listed(code);
  assert.equal(usesLeft, 1);
  assert.deepEqual(
    joined.map(({ displayName }) => displayName),
    people.map(({ user }) => user.displayName),
  );
});

test("twenty people racing for a one-use code admit exactly one", async () => {
  const { code } = await invite();
  const people = await times(20, newcomer);
  const replies = await Promise.all(people.map((person) => join(person, code)));

  const outcomes = replies.map(({ body }) => body.code ?? "joined").sort();
  assert.deepEqual(outcomes, [...Array(19).fill("code_not_valid"), "joined"]);
  assert.equal((await ok(company.owner.get("/members"))).members.length, 4);
});

test("joining again after a lost reply succeeds and takes no second use", async () => {
  for (const maxUses of [1, 5]) {
    const { code } = await invite({ maxUses });
    const person = await newcomer();
    server.faults.dropReply("POST /workspaces/join", { times: 1 });
    await assert.rejects(join(person, code));

    await ok(preview(person, code));
    const { workspace } = await ok(join(person, code));
    assert.equal(workspace.id, company.workspace.id);
    assert.equal((await listed(code)).uses, 1);
  }
});

test("one person racing into two companies ends up in one", async () => {
  const other = await startCompany(server);
  const codes = [await invite(), await ok(other.owner.post("/invite-codes"))];
  const person = await newcomer();
  const replies = await Promise.all(
    codes.map(({ code }) => join(person, code)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
});

test("a removed member needs a code made since the removal", async () => {
  const { owner, worker } = company;
  const old = await invite({ maxUses: 10 });
  await ok(owner.delete(`/members/${worker.user.id}`));
  await refused(join(worker, old.code), 400, "code_not_valid");

  server.clock.advance({ seconds: 1 });
  const { membership } = await ok(join(worker, (await invite()).code));
  assert.deepEqual(membership, worker.membership);
});

test("guessing is cut off, even all at once, and then for a good code too", async () => {
  const { code } = await invite();
  const guesser = await newcomer();
  const replies = await times(30, (_, n) =>
    (n % 2 ? join : preview)(guesser, "AAAAAA"),
  );
  const answered = replies.filter(({ status }) => status !== 429);
  assert.equal(answered.length, WRONG_TRIES_PER_ACCOUNT);
  await refused(join(guesser, code), 429, "too_many_tries");

  server.clock.advance({ minutes: 16 });
  await ok(join(guesser, code));
});

test("guessing from one address with many accounts is cut off", async () => {
  const { code } = await invite();
  const from = (address) => ({ "x-forwarded-for": address });
  const accounts = WRONG_TRIES_PER_ADDRESS / WRONG_TRIES_PER_ACCOUNT;
  await times(accounts, async (_, n) => {
    const guesser = await newcomer();
    await times(WRONG_TRIES_PER_ACCOUNT, () =>
      join(guesser, "AAAAAA", from(`2001:db8::${n + 1}`)),
    );
  });

  const person = await newcomer();
  await refused(
    join(person, code, from("2001:db8::ff")),
    429,
    "too_many_tries",
  );
  await ok(join(person, code, from("192.0.2.7")));
});

test("a crew of thirty on one Wi-Fi all join, typos and all", async () => {
  const { code } = await invite({ maxUses: 30 });
  await times(30, async () => {
    const person = await newcomer();
    for (const typo of ["AAAAAA", "BBBBBB", "CCCCCC", "DDDDDD", "EEEEEE"]) {
      await refused(preview(person, typo), 400, "code_not_valid");
    }
    await ok(preview(person, code));
    await ok(join(person, code));
  });
  assert.equal((await listed(code)).joined.length, 30);
});
