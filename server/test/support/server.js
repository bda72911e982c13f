import fastifyPlugin from "fastify-plugin";
import { buildApp } from "../../app.js";
import { browserApp } from "../../demo/browserApp.js";
import { createLocalProvider } from "../../demo/localProvider.js";
import { localProviderRoutes } from "../../demo/localProviderRoutes.js";
import { Refusal } from "../../errors.js";
import { readDemoSettings } from "../../settings.js";
import { send, verbs } from "./client.js";
import { createClock } from "./clock.js";
import { openTestDatabase } from "./database.js";
import { createFaults } from "./faults.js";
import { signIn } from "./people.js";

export { ok, refused } from "./client.js";
export { startCompany } from "./people.js";

// The server's own log leaves out messages, which whoever runs a test needs.
const printCrashes = fastifyPlugin(async (app) => {
  app.addHook("onError", async (request, reply, error) => {
    if (!(error instanceof Refusal || error.statusCode < 500)) {
      console.error(error);
    }
  });
});

/**
 * The real server, on an empty database and a spare loopback port. With `app`
 * it serves the built browser app too, and `people` are those whom the
 * stand-in provider's page lists.
 */
export async function startTestServer(options = {}) {
  const database = await openTestDatabase();
  const clock = createClock();
  const faults = createFaults();
  const localProvider = createLocalProvider({ now: clock.now });

  const app = await buildApp({
    db: database.db,
    settings: {
      ...readDemoSettings({ LOG_LEVEL: "silent" }),
      hasBrowserApp: Boolean(options.app),
      ...options.settings,
    },
    providers: options.providers ?? localProvider.providers,
    now: clock.now,
    guards: [faults.plugin, printCrashes, ...(options.guards ?? [])],
  });
  await app.register(localProviderRoutes, {
    localProvider,
    people: options.people,
  });
  if (options.app) await app.register(browserApp);
  const url = await app.listen({ host: "127.0.0.1", port: options.port ?? 0 });

  return {
    url,
    app,
    db: database.db,
    clock,
    faults,
    localProvider,
    notifications: app.context.notify.calls,
    /** Requests from someone who has not signed in. */
    stranger: verbs((path, request) => send(new URL(path, url), request)),
    signIn: (name, identity) => signIn(url, name, identity),
    async close() {
      faults.clear();
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await database.close();
    },
  };
}
