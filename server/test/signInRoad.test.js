import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import {
  answerProvider,
  APP_ADDRESS,
  exchange,
  finishRoad,
  locationOf,
  paramsOf,
  startRoad,
  walkRoad,
} from "./support/road.js";
import { ok, refused, startTestServer } from "./support/server.js";

const people = [{ subject: "sam", name: "Sam <Lee>", description: "Worker" }];

let server;
before(async () => (server = await startTestServer({ people })));
after(() => server.close());

test("a return address that is not on the list is refused", async () => {
  for (const redirect_uri of [
    "https://elsewhere.invalid/signed-in",
    `${APP_ADDRESS}/more`,
    `${APP_ADDRESS}?next=x`,
    `${server.url}/signed-in`,
    `${server.url}/delete-account/confirm`,
  ]) {
    const { reply } = await startRoad(server, "google", { redirect_uri });
    await refused(reply, 400, "return_address_refused");
  }
});

test("a start without an S256 challenge, or for no provider, is refused", async () => {
  for (const changes of [
    { code_challenge: "" },
    { code_challenge_method: "plain" },
  ]) {
    const { reply } = await startRoad(server, "google", changes);
    const { message } = await refused(reply, 400, "invalid_request");
    assert.match(message, /code_challenge/);
  }
  for (const provider of ["facebook", "constructor"]) {
    const { reply } = await startRoad(server, provider);
    await refused(reply, 404, "provider_unknown");
  }
});

test("a stolen code is useless without its verifier, and the owner's works once", async () => {
  const returned = await walkRoad(server, "google", { name: "Robin" });
  const stolen = { ...returned, verifier: "a guess" };
  const body = await refused(exchange(server, stolen), 400, "sign_in_expired");
  assert.equal(body.error, "invalid_grant");

  await ok(exchange(server, returned));
  await refused(exchange(server, returned), 400, "sign_in_expired");
});

test("a code lapses within minutes", async () => {
  const returned = await walkRoad(server, "google", { name: "Robin" });
  server.clock.advance({ minutes: 3 });
  await refused(exchange(server, returned), 400, "sign_in_expired");
});

test("a callback needs a state that was issued for its provider and is unused", async () => {
  const { reply } = await startRoad(server, "google");
  const callback = (provider, state) =>
    server.stranger.get(`/auth/${provider}/callback?code=x&state=${state}`);
  const { state } = paramsOf(reply);

  await refused(callback("google", "invented"), 400, "sign_in_expired");
  await refused(callback("apple", state), 400, "sign_in_expired");
  assert.equal(paramsOf(await callback("google", state)).error, "server_error");
  await refused(callback("google", state), 400, "sign_in_expired");
});

test("a provider's code from another sign-in is refused by its nonce", async () => {
  const { reply } = await startRoad(server, "google");
  const swapped = locationOf(reply).replace(/nonce=[\w-]+/, "nonce=another");
  const back = await answerProvider(server, swapped, { name: "Mallory" });
  assert.equal(paramsOf(back).error, "server_error");
});

for (const provider of ["apple", "google"]) {
  test(`${provider}: the app gets only its state and a code, and signs in`, async () => {
    const { verifier, reply } = await startRoad(server, provider);
    const page = await ok(server.stranger.get(locationOf(reply)));
    assert.match(page, /Sam &lt;Lee&gt;/);

    const back = await answerProvider(server, locationOf(reply), {
      subject: "sam",
    });
    assert.ok(locationOf(back).startsWith(`${APP_ADDRESS}?`));
    const { code, ...rest } = paramsOf(back);
    assert.deepEqual(rest, { state: "the app's state" });

    const { user } = await ok(finishRoad(server, provider, { code, verifier }));
    assert.equal(user.displayName, "Sam <Lee>");
    assert.equal(user.authProvider, provider);
  });

  test(`${provider}: cancelling returns to the app as access_denied`, async () => {
    const { error, code } = await walkRoad(server, provider, { cancel: "yes" });
    assert.deepEqual([error, code], ["access_denied", undefined]);
  });
}

test("Apple's one-time name is kept even if that first sign-in is abandoned", async () => {
  await walkRoad(server, "apple", { name: "María de la Cruz" });
  const second = await walkRoad(server, "apple", { name: "María de la Cruz" });
  const { user } = await ok(finishRoad(server, "apple", second));
  assert.equal(user.displayName, "María de la Cruz");
});

test("only the configured providers and return addresses are offered", async (t) => {
  const { google } = server.localProvider.providers;
  const verified = "https://crew.invalid/signed-in";
  const other = await startTestServer({
    providers: { google },
    settings: { returnAddresses: [verified] },
  });
  t.after(other.close);

  assert.deepEqual(await ok(other.stranger.get("/auth/providers")), {
    providers: ["google"],
  });
  const start = async (provider, changes) =>
    (await startRoad(other, provider, changes)).reply;
  const changes = { redirect_uri: verified };
  await refused(start("apple", changes), 404, "provider_unknown");
  await refused(start("google"), 400, "return_address_refused");
  assert.equal((await start("google", changes)).status, 302);
});
