import assert from "node:assert/strict";
import { generateKeyPairSync } from "node:crypto";
import { after, before, test } from "node:test";
import { decodeJwt, SignJWT, UnsecuredJWT } from "jose";
import { ok, refused, startTestServer } from "./support/server.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const tokenFor = (claims) =>
  server.localProvider.issueToken({
    provider: "google",
    subject: "robin",
    ...claims,
  });

const present = (identityToken, provider = "google") =>
  server.stranger.post(`/auth/${provider}`, { identityToken });

const isRefused = (...token) =>
  refused(present(...token), 401, "identity_refused");

test("a forged token is refused", async () => {
  const genuine = await tokenFor();
  const claims = decodeJwt(genuine);
  const sign = (alg, key) =>
    new SignJWT(claims).setProtectedHeader({ alg, kid: "local" }).sign(key);
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  await isRefused(await sign("RS256", privateKey));
  await isRefused(await sign("HS256", Buffer.alloc(32)));

  const [header, , signature] = genuine.split(".");
  const [, otherPerson] = (await tokenFor({ subject: "boss" })).split(".");
  await isRefused([header, otherPerson, signature].join("."));
  await isRefused("not a token");
  await ok(present(genuine));
});

test("an unsigned token is refused", async () => {
  await isRefused(new UnsecuredJWT(decodeJwt(await tokenFor())).encode());
});

test("an expired token is refused", async () => {
  const token = await tokenFor();
  server.clock.advance({ minutes: 12 });
  await isRefused(token);
});

test("a token for another app, or from another issuer, is refused", async () => {
  await isRefused(await tokenFor({ aud: "another-app" }));
  await isRefused(await tokenFor({ iss: "https://elsewhere.invalid" }));
  await isRefused(await tokenFor(), "apple");
});

test("a token works once, however it is respelt or raced", async () => {
  const token = await tokenFor();
  const replies = await Promise.all([1, 2, 3].map(() => present(token)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401]);

  // The last character of an RS256 signature has four bits that say nothing.
  const spare = String.fromCharCode(token.charCodeAt(token.length - 1) + 1);
  await isRefused(token.slice(0, -1) + spare);
});

test("a user is a provider and a subject, even when first sign-ins race", async () => {
  const phones = await Promise.all(
    [1, 2, 3, 4].map(() => server.signIn("Kim", { subject: "kim" })),
  );
  assert.equal(new Set(phones.map(({ user }) => user.id)).size, 1);
  const named = server.db.selectFrom("users").select("id");
  assert.equal(
    (await named.where("displayName", "=", "Kim").execute()).length,
    1,
  );

  const apple = await server.signIn("Kim", {
    subject: "kim",
    provider: "apple",
  });
  assert.notEqual(apple.user.id, phones[0].user.id);
});

test("someone with no name gets a stand-in, and keeps the name that they set", async () => {
  const identity = { provider: "apple", subject: "nameless" };
  const person = await server.signIn(undefined, identity);
  assert.match(person.user.displayName, /^Member \w{4}$/);

  await refused(
    person.patch("/me", { displayName: " " }),
    400,
    "invalid_request",
  );
  await ok(person.patch("/me", { displayName: " Zoë " }));
  const later = await server.signIn("Another Name", identity);
  assert.equal(later.user.displayName, "Zoë");
});

const refresh = ({ refreshToken }) =>
  server.stranger.post("/auth/refresh", { refreshToken });

const readMe = ({ token }) =>
  server.stranger.get("/me", { authorization: `Bearer ${token}` });

test("a session token lasts an hour, and is no refresh token", async () => {
  const person = await server.signIn("Lee");
  await refused(
    refresh({ refreshToken: person.token }),
    401,
    "refresh_refused",
  );
  await refused(readMe({ token: person.refreshToken }), 401, "session_expired");

  server.clock.advance({ minutes: 59 });
  await ok(readMe(person));
  server.clock.advance({ minutes: 2 });
  await refused(readMe(person), 401, "session_expired");
  await ok(readMe(await ok(refresh(person))));
});

test("a refresh token works until its successor is used", async () => {
  const first = await server.signIn("Lee");
  const kept = await ok(refresh(first));
  // A request that the phone gave up on arrives after the one that it kept.
  await ok(refresh(first));

  const third = await ok(refresh(kept));
  await refused(refresh(first), 401, "refresh_refused");
  await ok(readMe(third));
});

test("a session lapses after 90 idle days, not 90 days", async () => {
  const person = await server.signIn("Lee");
  server.clock.advance({ days: 89 });
  const second = await ok(refresh(person));
  server.clock.advance({ days: 89 });
  const third = await ok(refresh(second));
  server.clock.advance({ days: 91 });
  await refused(refresh(third), 401, "refresh_refused");
});

test("signing out ends that phone's session and no other", async () => {
  const [phone, tablet] = [
    await server.signIn("Lee"),
    await server.signIn("Lee"),
  ];
  const renewed = await ok(refresh(phone));
  await ok(phone.post("/auth/sign-out"));

  await refused(readMe(renewed), 401, "session_expired");
  await refused(refresh(renewed), 401, "refresh_refused");
  await ok(readMe(tablet));
});
