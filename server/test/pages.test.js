import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { readSettings } from "../settings.js";
import { ok, startCompany, startTestServer } from "./support/server.js";

const STORES = {
  IOS_APP_URL: "https://apps.example/crew",
  ANDROID_APP_URL: "https://play.example/details?id=crew&hl=en",
};

let server;
before(async () => {
  const { appUrls } = readSettings(STORES);
  const settings = { operatorName: "Heron & Co", appUrls };
  server = await startTestServer({ settings });
});
after(() => server.close());

test("the landing page shows any well-formed code, and gives nothing away", async () => {
  const { owner } = await startCompany(server);
  const { code } = await ok(owner.post("/invite-codes"));
  const real = await server.stranger.get(`/join/${code.toLowerCase()}`);
  const guess = await ok(server.stranger.get("/join/AAAAAA"));
  assert.equal(real.body.replaceAll(code, "AAAAAA"), guess);
  assert.match(guess, /href="fieldservice:.*AAAAAA"/);
  assert.match(
    real.headers.get("content-security-policy"),
    /default-src 'none'/,
  );

  const bad = await server.stranger.get("/join/%3Cb%3E", {
    accept: "text/html",
  });
  assert.equal(bad.status, 400);
  assert.match(bad.body, /<p>Code not valid/);
});

test("the privacy page names the operator and says what deletion keeps", async () => {
  const page = await ok(server.stranger.get("/privacy"));
  assert.match(page, /run by Heron &amp; Co\./);
  assert.match(page, /After 14 days.*keeping time ends/s);
  assert.match(page, /Closing a company.*14 days.*keeping time ends/s);
});

test("a sign-in's return that the app did not catch says what to do, and echoes nothing", async () => {
  const page = await ok(server.stranger.get("/signed-in?code=one-time"));
  assert.match(page, /Go back to the app/);
  assert.doesNotMatch(page, /one-time/);
});

test("the landing page links to the app's stores, which must be https", async () => {
  const page = await ok(server.stranger.get("/join/AAAAAA"));
  assert.match(page, /href="[^"]*apps\.example[^"]*">Get it for iPhone/);
  assert.match(page, /href="[^"]*crew&amp;hl[^"]*">Get it for Android/);
  assert.throws(
    () => readSettings({ IOS_APP_URL: "javascript:alert(1)" }),
    /IOS_APP_URL.*https/,
  );
});
