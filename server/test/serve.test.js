import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { get } from "node:https";
import { join } from "node:path";
import { test } from "node:test";
import { findUser } from "../queries/users.js";
import { ROUTES } from "./support/accessTable.js";
import { ok, refused, send } from "./support/client.js";
import { runCommand, scratchFolder } from "./support/command.js";
import { sqliteOnly } from "./support/database.js";
import { createInstallation } from "./support/installation.js";
import { startCompany } from "./support/people.js";

test("a real server", async (t) => {
  const server = await createInstallation(t);
  await server.serve();
  const { owner, worker } = await startCompany(server);
  const { code } = await ok(owner.post("/invite-codes"));

  await t.test("describes each route, and who may call it", async () => {
    const { paths } = await ok(send(`${server.url}/docs/json`, {}));
    for (const route of Object.keys(ROUTES)) {
      const [method, path] = route.replace(/:(\w+)/g, "{$1}").split(" ");
      const { security } = paths[path][method.toLowerCase()];
      assert.deepEqual(security, [{ session: [] }], route);
    }
    assert.deepEqual(paths["/health"].get.security, []);
    const { summary, requestBody } = paths["/members/{userId}"].patch;
    assert.equal(summary, "The owner");
    const { schema } = requestBody.content["application/json"];
    assert.ok(schema.properties.role.enum.includes("dispatcher"));

    const page = await send(`${server.url}/docs`, {});
    assert.match(
      page.headers.get("content-security-policy"),
      /default-src 'none'/,
    );
    const files = [...page.body.matchAll(/(?:src|href)="(.+?)"/g)];
    assert.ok(files.length > 0);
    for (const [, file] of files) {
      const address = new URL(file, `${server.url}/docs`);
      assert.equal(address.origin, server.url);
      await ok(send(address, { method: "HEAD" }));
    }
  });

  await t.test("hides a database's error from the caller", async () => {
    const index = server.db.schema.createIndex("one").unique().on("users");
    await index.column("displayName").execute();
    const clash = worker.patch("/me", { displayName: "Olive Owner" });
    const { message } = await refused(clash, 500, "server_error");
    assert.doesNotMatch(message, /Olive/);
  });

  await t.test("finishes a request in hand before it stops", async () => {
    await ok(owner.get(`/join/${code}?from=Olive`));
    await owner.get(`/nowhere/${code}?from=Olive`);
    await owner.get(`/join/${code}%E0%A4`);
    const slow = request(`${server.url}/me`, {
      method: "PATCH",
      headers: {
        authorization: `Bearer ${worker.token}`,
        "content-type": "application/json",
        expect: "100-continue",
      },
    });
    await once(slow, "continue");
    const stopped = server.stop();
    await server.printed("stopping");
    slow.end(JSON.stringify({ displayName: "Walt Late" }));
    const [reply] = await once(slow, "response");
    assert.equal(reply.resume().statusCode, 200);
    assert.equal(await stopped, 0);
    const { displayName } = await findUser(server.db, worker.user.id);
    assert.equal(displayName, "Walt Late");
  });

  await t.test("logged no name, token, code or query", () => {
    assert.match(server.log(), /"route":"\/join\/:code"/);
    assert.match(server.log(), /"msg":"request failed"/);
    for (const secret of [
      "Olive",
      "Walt",
      "from=",
      code,
      worker.token,
      owner.token,
    ]) {
      assert.ok(!server.log().includes(secret), secret);
    }
  });
});

test(
  "it serves https from a certificate, and no plain http beyond loopback",
  sqliteOnly,
  async (t) => {
    const open = await runCommand(t, "serve", { HOST: "0.0.0.0" });
    assert.equal(open.exitCode, 1);
    assert.match(open.output, /^HOST 0\.0\.0\.0 would carry .* unencrypted/);

    const cwd = scratchFolder(t);
    const words = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes
      -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout key -out cert`;
    execFileSync("openssl", words.split(/\s+/), { cwd, stdio: "ignore" });
    const { url } = await runCommand(t, "serve", {
      TLS_CERT_FILE: join(cwd, "cert"),
      TLS_KEY_FILE: join(cwd, "key"),
    });
    const ca = readFileSync(join(cwd, "cert"));
    const [reply] = await once(get(`${url}/health`, { ca }), "response");
    assert.equal(reply.resume().statusCode, 200);
  },
);
