import { z } from "zod";
import { LIMITS, uuid } from "../../rules/index.js";
import { refusal } from "../errors.js";
import { checksHistory, seenSchema } from "../plugins/history.js";
import { PHOTO_TYPES, readPhoto, receivePhoto } from "../services/photos.js";

const schema = { params: z.object({ id: uuid }) };

export async function photoRoutes(app) {
  const { context } = app;

  app.removeAllContentTypeParsers();
  for (const contentType of Object.keys(PHOTO_TYPES)) {
    app.addContentTypeParser(
      contentType,
      { parseAs: "buffer" },
      async (request, bytes) => ({ contentType, bytes }),
    );
  }

  app.post(
    "/photos/:id",
    {
      schema: { ...schema, querystring: seenSchema },
      bodyLimit: LIMITS.photoBytes,
      preHandler: checksHistory(context),
    },
    async ({ caller, params, query, body }) => {
      if (!body) throw refusal("photo_unreadable");
      const receipt = await receivePhoto(context, caller, {
        ...params,
        ...body,
      });
      return query.seen ? receipt : { remoteUrl: receipt.remoteUrl };
    },
  );

  app.get(
    "/photos/:id",
    { schema, config: { access: "member" } },
    async ({ caller, params }, reply) => {
      const { contentType, bytes } = await readPhoto(
        context,
        caller,
        params.id,
      );
      return reply
        .type(contentType)
        .header("x-content-type-options", "nosniff")
        .send(bytes);
    },
  );
}
