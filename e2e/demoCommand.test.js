import assert from "node:assert/strict";
import { once } from "node:events";
import { get } from "node:http";
import { test } from "node:test";
import { SAMPLE_PEOPLE } from "../server/demo/sampleCompany.js";
import { ok, refused, send } from "../server/test/support/client.js";
import { runCommand } from "../server/test/support/command.js";
import { signIn } from "../server/test/support/people.js";

test("the demo command serves the app and its company, to localhost only", async (t) => {
  const { url, stop } = await runCommand(t, "demo", {
    DATABASE_URL: "postgres://127.0.0.1:1/never-opened",
  });

  const [foreign] = await once(
    get(url, { headers: { host: "rebound.invalid" } }),
    "response",
  );
  assert.equal(foreign.resume().statusCode, 403);

  const asBrowser = { headers: { accept: "text/html" } };
  const app = await ok(send(url, asBrowser));
  assert.match(app, /id="root"/);
  for (const path of ["/signed-in?code=x", "/join/ABCDEF"]) {
    assert.equal(await ok(send(url + path, asBrowser)), app);
  }
  await refused(send(`${url}/nowhere`, {}), 404, "not_found");
  await refused(send(`${url}/missing.js`, {}), 404, "not_found");

  const [{ name, subject }] = SAMPLE_PEOPLE;
  const apple = await signIn(url, name, { subject, provider: "apple" });
  const google = await signIn(url, name, { subject, provider: "google" });
  assert.equal(apple.user.id, google.user.id);
  assert.equal(apple.membership.role, "worker");
  assert.equal(await stop(), 0);
});
