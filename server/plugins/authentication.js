import fastifyPlugin from "fastify-plugin";
import { requireAccess } from "../services/access.js";
import { identifyCaller } from "../services/sessions.js";

/**
 * Every route needs a session unless its config says `public: true`, and may
 * ask for `access: "member" | "office" | "owner"`. This runs before the body
 * is read, so a stranger cannot make the server unpack one.
 */
export const authentication = fastifyPlugin(async (app) => {
  app.decorateRequest("caller", null);
  app.addHook("onRequest", async (request) => {
    const { config } = request.routeOptions;
    if (request.is404 || config.public) return;
    const [, token = ""] =
      request.headers.authorization?.match(/^Bearer +(\S+)$/i) ?? [];
    request.caller = await identifyCaller(app.context, token);
    if (config.access) requireAccess(request.caller.membership, config.access);
  });
});
