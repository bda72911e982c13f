import formBody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import fastifyPlugin from "fastify-plugin";
import { renderPage } from "../pages/render.js";
import { asRefusal, sendRefusal } from "./refusals.js";

/** Only the demo, which refuses foreign hosts, signs in with no public URL. */
export const originOf = (request) =>
  request.server.context.settings.publicUrl ??
  `${request.protocol}://${request.host}`;

export const wantsPage = (request) =>
  request.headers.accept?.includes("text/html");

/**
 * For routes that a browser visits: they are public, take forms, and carry the
 * headers that API replies leave out. `directives` add to the content policy,
 * and `retry` is the link under a failure.
 */
export const pages = fastifyPlugin(async (app, { directives, retry }) => {
  app.addHook("onRoute", (route) => {
    route.config = { ...route.config, public: true };
  });
  await app.register(formBody);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        fontSrc: ["'self'"],
        frameAncestors: ["'none'"],
        imgSrc: ["data:"],
        styleSrc: ["'unsafe-inline'"],
        ...directives,
      },
    },
    // The browser app's sign-in popup must keep its opener along the whole road.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
  });

  app.decorateReply("page", function (name, view) {
    return this.type("text/html; charset=utf-8").send(renderPage(name, view));
  });

  app.setErrorHandler((error, request, reply) => {
    if (!wantsPage(request)) return sendRefusal(error, request, reply);
    const { statusCode, message } = asRefusal(error, request);
    return reply
      .code(statusCode)
      .page("notice", { title: "That didn't work", message, link: retry });
  });
});
