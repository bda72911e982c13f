// Ways to break a server process on purpose, which the kill test must notice.
import fastifyPlugin from "fastify-plugin";
import { receivePhoto } from "../../../services/photos.js";

export const FLAWS = {
  /** Acknowledges each photo at once, and stores it when the next one comes. */
  writeBehind: fastifyPlugin(async (app) => {
    let held;
    app.addHook("preHandler", async (request, reply) => {
      const { method, url, caller, params, body } = request;
      if (method !== "POST" || !url.startsWith("/photos/")) return;
      const store = held;
      held = () => receivePhoto(app.context, caller, { ...params, ...body });
      await store?.();
      return reply.send({ remoteUrl: url });
    });
  }),

  /** Starts with no receipts, as if they had been kept in memory. */
  forgetful: fastifyPlugin(async (app) => {
    await app.context.db.deleteFrom("receipts").execute();
  }),
};
