import Fastify, { LogController } from "fastify";
import { LIMITS } from "../rules/limits.js";
import { recordingNotifier } from "./external/notify.js";
import { authentication } from "./plugins/authentication.js";
import { bodies } from "./plugins/bodies.js";
import { loggerOptions, requestLog } from "./plugins/logging.js";
import { openApi } from "./plugins/openApi.js";
import { rateLimits } from "./plugins/rateLimits.js";
import { refusals, sendRefusal } from "./plugins/refusals.js";
import { authRoutes } from "./routes/auth.js";
import { deletionPages } from "./routes/deletionPages.js";
import { geocodeRoutes } from "./routes/geocode.js";
import { healthRoutes } from "./routes/health.js";
import { meRoutes } from "./routes/me.js";
import { memberRoutes } from "./routes/members.js";
import { photoRoutes } from "./routes/photos.js";
import { recordRoutes } from "./routes/records.js";
import { syncRoutes } from "./routes/sync.js";
import { publicPages } from "./routes/publicPages.js";
import { signInRoad } from "./routes/signInRoad.js";
import { workspaceRoutes } from "./routes/workspaces.js";

const PLUMBING = [refusals, requestLog, bodies, authentication, rateLimits];

const ROUTES = [
  healthRoutes,
  authRoutes,
  meRoutes,
  workspaceRoutes,
  memberRoutes,
  signInRoad,
  deletionPages,
  publicPages,
  syncRoutes,
  photoRoutes,
  recordRoutes,
  geocodeRoutes,
];

/**
 * Builds the server without listening. `providers` holds the configured
 * sign-in providers by name, and `guards` are plugins whose hooks see each
 * request first.
 */
export async function buildApp({
  db,
  settings,
  providers = {},
  now = () => new Date(),
  notify = recordingNotifier(),
  guards = [],
}) {
  const app = Fastify({
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBytes,
    // Long enough for a photo on a weak link.
    requestTimeout: 10 * 60_000,
    trustProxy: settings.trustedProxies,
    https: settings.tls,
    frameworkErrors: sendRefusal,
  });
  app.decorate("context", {
    db,
    settings,
    providers,
    now,
    notify,
    log: app.log,
  });

  for (const plugin of [...guards, ...PLUMBING, openApi, ...ROUTES]) {
    await app.register(plugin);
  }
  return app;
}
