import assert from "node:assert/strict";
import { generateKeyPairSync } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { openStorage } from "../commands/storage.js";
import { createLocalProvider } from "../demo/localProvider.js";
import { requestDeletion } from "../services/deletion.js";
import { userFor } from "../services/identity.js";
import { readDemoSettings, readSettings } from "../settings.js";
import { ok, refused, send, verbs } from "./support/client.js";
import { runCommand, scratchFolder } from "./support/command.js";

const clientOf = (url) => verbs((path, request) => send(url + path, request));

test("a real server has no stand-in provider, and stops cleanly", async (t) => {
  const { url, stop } = await runCommand(t, "serve");
  const client = clientOf(url);
  const person = { provider: "google", subject: "anyone", name: "Anyone" };
  await refused(client.post("/local-provider/token", person), 404, "not_found");
  await refused(
    client.get("/local-provider/google/authorize"),
    404,
    "not_found",
  );

  const identityToken = await createLocalProvider().issueToken(person);
  await refused(
    client.post("/auth/google", { identityToken }),
    404,
    "provider_unknown",
  );
  assert.deepEqual(await ok(client.get("/auth/providers")), { providers: [] });

  const second = await runCommand(t, "serve", { PORT: new URL(url).port });
  assert.match(second.output, /^Cannot listen on .*EADDRINUSE/m);
  assert.equal(await stop(), 0);
});

test("each command refuses the other's database", async (t) => {
  for (const [command, read, message] of [
    ["serve", readDemoSettings, /is the demo's/],
    ["demo", readSettings, /holds real data/],
  ]) {
    const settings = { DATA_DIR: scratchFolder(t) };
    await (await openStorage(read(settings))).destroy();
    const { exitCode, output } = await runCommand(t, command, settings);
    assert.equal(exitCode, 1);
    assert.match(output, message);
  }
});

test("the server purges by itself, and leaves nothing in its files", async (t) => {
  const DATA_DIR = scratchFolder(t);
  const db = await openStorage(readSettings({ DATA_DIR }));
  t.after(() => db.destroy());
  const longAgo = { db, now: () => new Date("2020-01-01") };
  const identity = { provider: "google", subject: "vex-1", name: "Quillon" };
  await requestDeletion(
    longAgo,
    { userId: await userFor(longAgo, identity) },
    {},
  );
  const files = () =>
    readdirSync(DATA_DIR)
      .filter((file) => !file.endsWith("-shm"))
      .map((file) => readFileSync(join(DATA_DIR, file), "latin1"))
      .join("");
  assert.match(files(), /Quillon/);

  const { stop } = await runCommand(t, "serve", { DATA_DIR });
  await stop();
  assert.doesNotMatch(files(), /Quillon|vex-1/);
});

test("a bad setting is named before anything starts", () => {
  const notPem = fileURLToPath(import.meta.url);
  const google = { GOOGLE_CLIENT_ID: "id", GOOGLE_CLIENT_SECRET: "secret" };
  for (const [environment, message] of [
    [{ PORT: "http" }, /^PORT: Expected a whole number/],
    [{ HOST: "0.0.0.0" }, /unencrypted/],
    [{ HOST: "127.0.0.1.example.com" }, /unencrypted/],
    [{ HOST: "0.0.0.0", TLS_PROXY: "true" }, /^TLS_PROXY.*IP address/],
    [{ TLS_CERT_FILE: "/nowhere.pem" }, /^TLS_CERT_FILE: .*ENOENT/],
    [{ TLS_CERT_FILE: notPem, TLS_KEY_FILE: notPem }, /not a PEM certificate/],
    [{ DATABASE_URL: "mysql://db/app" }, /^DATABASE_URL: /],
    [{ PUBLIC_URL: "http://crew.invalid" }, /^PUBLIC_URL: .*https/],
    [{ PUBLIC_URL: "crew.invalid" }, /^PUBLIC_URL: .*https/],
    [
      { APPLE_CLIENT_ID: "id" },
      /needs APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_KEY_FILE/,
    ],
    [{ APPLE_KEY_FILE: "/nowhere.p8" }, /^APPLE_KEY_FILE: .*ENOENT/],
    [google, /needs PUBLIC_URL/],
  ]) {
    assert.throws(() => readSettings(environment), { message });
  }
});

test("a full set of settings is read, and none of it reaches the demo", (t) => {
  const APPLE_KEY_FILE = join(scratchFolder(t), "AuthKey.p8");
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  writeFileSync(
    APPLE_KEY_FILE,
    privateKey.export({ type: "pkcs8", format: "pem" }),
  );
  const environment = {
    HOST: "0.0.0.0",
    TLS_PROXY: "10.0.0.0/8, ::1",
    DATABASE_URL: "postgres://db.invalid/app",
    PUBLIC_URL: " HTTPS://Crew.invalid/",
    GOOGLE_CLIENT_ID: "",
    APPLE_CLIENT_ID: "invalid.crew",
    APPLE_TEAM_ID: "TEAM",
    APPLE_KEY_ID: "KEY",
    APPLE_KEY_FILE,
  };
  const settings = readSettings(environment);
  assert.equal(settings.publicUrl, "https://crew.invalid");
  assert.deepEqual(settings.trustedProxies, ["10.0.0.0/8", "::1"]);
  assert.ok(settings.apple.privateKey.equals(privateKey));
  assert.equal(settings.google, undefined);
  assert.equal(readSettings({ LOG_LEVEL: "WARN " }).logLevel, "warn");

  assert.deepEqual(readDemoSettings(environment), readDemoSettings({}));
  assert.notEqual(readDemoSettings({}).dataDir, readSettings({}).dataDir);
});
