import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { openStorage } from "../commands/storage.js";
import { createLocalProvider } from "../demo/localProvider.js";
import { requestDeletion } from "../services/deletion.js";
import { userFor } from "../services/identity.js";
import { readDemoSettings, readSettings } from "../settings.js";
import { ok, refused, send, verbs } from "./support/client.js";
import { runCommand, scratchFolder } from "./support/command.js";
import { sqliteOnly } from "./support/database.js";

const clientOf = (url) => verbs((path, request) => send(url + path, request));

test(
  "a real server has no stand-in provider, and stops cleanly",
  sqliteOnly,
  async (t) => {
    const { url, stop } = await runCommand(t, "serve");
    const client = clientOf(url);
    const person = { provider: "google", subject: "anyone", name: "Anyone" };
    await refused(
      client.post("/local-provider/token", person),
      404,
      "not_found",
    );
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
    assert.deepEqual(await ok(client.get("/auth/providers")), {
      providers: [],
    });

    const second = await runCommand(t, "serve", { PORT: new URL(url).port });
    assert.match(second.output, /^Cannot listen on .*EADDRINUSE/m);
    assert.equal(await stop(), 0);
  },
);

test("each command refuses the other's database", sqliteOnly, async (t) => {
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

test(
  "the server purges by itself, and leaves nothing in its files",
  sqliteOnly,
  async (t) => {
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
  },
);
