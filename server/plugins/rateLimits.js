import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import fastifyPlugin from "fastify-plugin";
import { refusal } from "../errors.js";

const NO_COUNTERS = {
  "x-ratelimit-limit": false,
  "x-ratelimit-remaining": false,
  "x-ratelimit-reset": false,
};

/** The client's address or, on IPv6, its /64: one subscriber has all of it. */
export const addressOf = (request) => normalizeIP(request.ip, 64);

/** Signed-in people are counted one by one, so a crew can share a Wi-Fi. */
export const rateLimits = fastifyPlugin(async (app) => {
  await app.register(rateLimit, {
    max: app.context.settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.caller?.userId ?? addressOf(request),
    errorResponseBuilder: () => refusal("too_many_requests"),
    addHeaders: NO_COUNTERS,
    addHeadersOnExceeding: NO_COUNTERS,
  });
});
