// The road over real HTTP, against an OpenID provider that someone else wrote.
import assert from "node:assert/strict";
import { generateKeyPairSync } from "node:crypto";
import { test } from "node:test";
import { jwtVerify } from "jose";
import { OAuth2Server } from "oauth2-mock-server";
import { appleProvider } from "../external/apple.js";
import { googleProvider } from "../external/google.js";
import { dumpDatabase } from "./support/database.js";
import { finishRoad, locationOf, paramsOf, startRoad } from "./support/road.js";
import { ok, refused, startTestServer } from "./support/server.js";

const appleKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });

async function setUp(t) {
  const mock = new OAuth2Server();
  await mock.issuer.keys.generate("RS256");
  await mock.start(0, "127.0.0.1");
  const issuer = (mock.issuer.url = `http://127.0.0.1:${mock.address().port}`);
  t.after(() => mock.listening && mock.stop());

  const tokenRequests = [];
  mock.service.on("beforeResponse", (reply, { body }) =>
    tokenRequests.push(body),
  );
  const config = {
    issuer,
    clientId: "our-client",
    authorizeUrl: `${issuer}/authorize`,
    tokenUrl: `${issuer}/token`,
    keysUrl: `${issuer}/jwks`,
    revokeUrl: `${issuer}/revoke`,
    keysCooldownMs: 0,
  };
  const server = await startTestServer({
    providers: {
      google: googleProvider({ ...config, clientSecret: "our-secret" }),
      apple: appleProvider({
        ...config,
        teamId: "TEAM123456",
        keyId: "KEY1234567",
        privateKey: appleKeys.privateKey,
      }),
    },
  });
  t.after(server.close);

  /** Goes to the provider, and gives what was asked of it and its answer. */
  async function authorize(provider) {
    const { verifier, reply } = await startRoad(server, provider);
    const answer = await server.stranger.get(locationOf(reply));
    return { verifier, asked: paramsOf(reply), answer };
  }
  const comeBack = async ({ verifier, answer }) => ({
    verifier,
    ...paramsOf(await server.stranger.get(locationOf(answer))),
  });
  const tokenSignedBy = (kid) =>
    mock.issuer.buildToken({
      kid,
      scopesOrTransform: (header, claims) =>
        Object.assign(claims, { sub: "ada", aud: "our-client" }),
    });
  const present = (identityToken) =>
    server.stranger.post("/auth/google", { identityToken });

  return {
    mock,
    server,
    tokenRequests,
    authorize,
    comeBack,
    tokenSignedBy,
    present,
  };
}

test("Google: the name comes from the token, and no email address is kept", async (t) => {
  const { mock, server, tokenRequests, authorize, comeBack } = await setUp(t);
  mock.service.on("beforeTokenSigning", ({ payload }) =>
    Object.assign(payload, { name: "Ada Byron", email: "ada@example.com" }),
  );
  const trip = await authorize("google");
  assert.equal(trip.asked.prompt, "select_account");
  assert.equal(trip.asked.scope, "openid profile");

  const { user } = await ok(finishRoad(server, "google", await comeBack(trip)));
  assert.equal(user.displayName, "Ada Byron");
  assert.equal(tokenRequests[0].client_secret, "our-secret");
  assert.equal(
    tokenRequests[0].redirect_uri,
    `${server.url}/auth/google/callback`,
  );
  assert.doesNotMatch(await dumpDatabase(server.db), /ada@example|eyJ[\w-]+\./);
});

test("Apple: a form post brings the name, and the client secret is an ES256 token", async (t) => {
  const { mock, server, tokenRequests, authorize } = await setUp(t);
  const { verifier, asked, answer } = await authorize("apple");
  assert.deepEqual([asked.response_mode, asked.scope], ["form_post", "name"]);

  const name = { firstName: "Ada", lastName: "Byron" };
  const back = await server.stranger.post(
    asked.redirect_uri,
    new URLSearchParams({
      ...paramsOf(answer),
      user: JSON.stringify({ name }),
    }),
  );
  const returned = { verifier, ...paramsOf(back) };
  const { user } = await ok(finishRoad(server, "apple", returned));
  assert.equal(user.displayName, "Ada Byron");

  const { protectedHeader } = await jwtVerify(
    tokenRequests[0].client_secret,
    appleKeys.publicKey,
    { issuer: "TEAM123456", subject: "our-client", audience: mock.issuer.url },
  );
  assert.deepEqual(protectedHeader, { alg: "ES256", kid: "KEY1234567" });
});

test("a key that the provider adds later is picked up", async (t) => {
  const { mock, tokenSignedBy, present } = await setUp(t);
  await ok(present(await tokenSignedBy()));
  const { kid } = await mock.issuer.keys.generate("RS256");
  await ok(present(await tokenSignedBy(kid)));
});

test("a provider that refuses, and one that is down, are told apart", async (t) => {
  const { mock, authorize, comeBack, tokenSignedBy, present } = await setUp(t);
  mock.service.once("beforeResponse", (reply) =>
    Object.assign(reply, { statusCode: 400, body: { error: "invalid_grant" } }),
  );
  assert.equal(
    (await comeBack(await authorize("google"))).error,
    "server_error",
  );

  const [trip, token] = [await authorize("google"), await tokenSignedBy()];
  mock.service.on("beforeResponse", (reply) => (reply.statusCode = 503));
  assert.equal((await comeBack(trip)).error, "temporarily_unavailable");
  await mock.stop();
  await refused(present(token), 503, "provider_unavailable");
});
