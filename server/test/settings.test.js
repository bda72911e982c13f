import assert from "node:assert/strict";
import { generateKeyPairSync } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { readDemoSettings, readSettings } from "../settings.js";
import { scratchFolder } from "./support/command.js";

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
