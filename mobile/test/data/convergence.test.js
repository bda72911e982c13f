import assert from "node:assert/strict";
import { after, afterEach, before, test } from "node:test";
import { simulate } from "./support/simulation/index.js";
import { startOwnServer } from "./support/simulation/ownServer.js";

let server;
before(async () => {
  server = await startOwnServer();
});
afterEach(() => server.empty());
after(() => server.close());

for (let seed = 1; seed <= 6; seed++) {
  test(`after a day of faults nothing is lost, doubled, leaked or stuck (seed ${seed})`, async () => {
    const { problems, acknowledged } = await simulate(seed, server);
    assert.deepEqual(problems, []);
    assert.ok(acknowledged > 20);
  });
}

test("a seed plays the same events and faults again, also with no restores", async () => {
  const { urls } = server;
  const first = await simulate(7, { urls });
  assert.deepEqual(first.problems, []);
  assert.deepEqual(await simulate(7, { urls }), first);
});
