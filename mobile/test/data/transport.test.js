import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../../../server/test/support/server.js";
import axios from "axios";
import { createTransport } from "../../src/services/http/transport.js";

test("a call that timed out gets longer on its next try, until one gets through", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const timeouts = [];
  const send = createTransport({
    serverUrl: server.url,
    adapter(config) {
      timeouts.push(config.timeout);
      const timeout = timeouts.length < 3 ? 20 : 0;
      return axios.getAdapter("http")({ ...config, timeout });
    },
  });
  const call = () => send({ method: "GET", path: "/health", timeout: 1000 });

  const { release } = server.faults.hold("/health");
  await assert.rejects(call(), { kind: "unreachable" });
  await assert.rejects(call(), { kind: "unreachable" });
  release();
  await call();
  await call();
  assert.deepEqual(timeouts, [1000, 4000, 4000, 1000]);
});
