import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import fastifyPlugin from "fastify-plugin";
import { ok } from "./client.js";

const LOGIN_PAGE = "<!doctype html><title>Guest Wi-Fi</title><h1>Log in</h1>";

/** `route` is "POST /sync/push", "/photos/:id" (any method) or "*". */
const matches = (route, request) =>
  route === "*" ||
  route === request.route ||
  route === `${request.method} ${request.route}`;

function deferred() {
  let resolve;
  const promise = new Promise((settle) => (resolve = settle));
  return { promise, resolve };
}

async function changeJobs(office, items, changes) {
  const jobIds = items
    .filter(({ entity }) => entity === "job")
    .map(({ entityId }) => entityId);
  const edits = [...new Set(jobIds)].map((entityId) => ({
    id: randomUUID(),
    entity: "job",
    entityId,
    op: "upsert",
    payload: changes,
  }));
  await ok(office.post("/sync/push", { items: edits }));
}

/**
 * Makes the real server misbehave. A fault lasts for `times` requests, or with
 * none until `clear()`.
 */
export function createFaults() {
  let faults = [];
  const gates = [];
  const requests = [];
  const records = new WeakMap();

  const add = (route, { times = Infinity } = {}, hooks) => {
    faults.push({ route, times, ...hooks });
  };

  async function run(stage, request, reply) {
    for (const fault of faults) {
      if (reply.sent) return;
      const applies =
        fault[stage] &&
        fault.times > 0 &&
        matches(fault.route, records.get(request)) &&
        (fault.when?.(request) ?? true);
      if (!applies) continue;
      fault.times -= 1;
      await fault[stage](request, reply);
    }
  }

  const plugin = fastifyPlugin(async (app) => {
    app.addHook("onRequest", async (request, reply) => {
      const { method, url, headers } = request;
      const record = { method, url, headers, route: request.routeOptions.url };
      records.set(request, record);
      requests.push(record);
      await run("onRequest", request, reply);
    });
    app.addHook("preHandler", async (request, reply) => {
      records.get(request).body = request.body;
      await run("preHandler", request, reply);
    });
    app.addHook("onSend", async (request, reply) => {
      records.get(request).status = reply.statusCode;
      await run("onSend", request, reply);
    });
  });

  return {
    plugin,

    /** What has arrived: [{method, route, url, headers, body, status}]. */
    requests: (route = "*") =>
      requests.filter((request) => matches(route, request)),

    delay: (route, ms, options) =>
      add(route, options, { onRequest: () => sleep(ms) }),

    /**
     * Keeps requests waiting until `release()`. With `afterCommit` it is the
     * reply that waits. `arrived` resolves once one is being held.
     */
    hold(route, { afterCommit, ...options } = {}) {
      const [arrival, gate] = [deferred(), deferred()];
      gates.push(gate);
      add(route, options, {
        [afterCommit ? "onSend" : "preHandler"]: () => {
          arrival.resolve();
          return gate.promise;
        },
      });
      return { arrived: arrival.promise, release: gate.resolve };
    },

    fail: (route, status = 500, { code = "test_fault", ...options } = {}) =>
      add(route, options, {
        onRequest: (request, reply) =>
          reply.code(status).send({ code, message: "The test said no." }),
      }),

    /** Cuts the connection before the server has done anything. */
    disconnect: (route, options) =>
      add(route, options, {
        onRequest: (request, reply) => reply.hijack().raw.destroy(),
      }),

    /** Does the work, commits it, and then cuts the connection. */
    dropReply: (route, options) =>
      add(route, options, { onSend: (request) => request.socket.destroy() }),

    loginPage: (route, options) =>
      add(route, options, {
        onRequest: (request, reply) => reply.type("text/html").send(LOGIN_PAGE),
      }),

    /** `office` changes each job of the next push just before it is applied. */
    conflict: (office, changes = { routeOrder: 99 }, options = { times: 1 }) =>
      add("POST /sync/push", options, {
        when: ({ caller, body }) =>
          caller.userId !== office.user.id &&
          body.items.some(({ entity }) => entity === "job"),
        preHandler: ({ body }) => changeJobs(office, body.items, changes),
      }),

    /** Ends every fault, and lets held requests go. */
    clear() {
      faults = [];
      for (const gate of gates.splice(0)) gate.resolve();
    },

    forgetRequests() {
      requests.length = 0;
    },
  };
}
