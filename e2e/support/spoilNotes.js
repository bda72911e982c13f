import { randomUUID } from "node:crypto";
import fastifyPlugin from "fastify-plugin";

/** A guard that makes the server refuse the first note of each push. */
export const spoilNotes = fastifyPlugin(async (server) => {
  server.addHook("preHandler", async ({ body }) => {
    const note = body?.items?.find(({ payload }) => payload.text);
    if (note) note.payload.stepId = randomUUID();
  });
});
