import { z } from "zod";
import { day, LIMITS, templateContentSchema, uuid } from "../../rules/index.js";
import { checksHistory, seenSchema } from "../plugins/history.js";
import { pullChanges, readJob } from "../services/pull/index.js";
import { pushItems } from "../services/push/index.js";
import { saveTemplate } from "../services/templates.js";

// The rest of each item is checked on its own, so a bad one holds up no other.
const pushSchema = z.object({
  workspaceId: uuid.optional(),
  afterRestore: z.boolean().optional(),
  items: z.array(z.looseObject({ id: z.string() })).max(LIMITS.itemsPerPush),
});

const pullSchema = seenSchema.extend({
  since: z.string().optional(),
  today: day.optional(),
  abridged: z.stringbool().optional(),
});

const params = z.object({ id: uuid });
const config = { access: "office" };

export async function syncRoutes(app) {
  const { context } = app;
  const preHandler = checksHistory(context);

  app.post(
    "/sync/push",
    { preHandler, schema: { querystring: seenSchema, body: pushSchema } },
    ({ caller, query, body }) =>
      pushItems(context, caller, {
        ...body,
        keepsHistory: Boolean(query.seen),
      }),
  );

  app.get(
    "/sync/pull",
    { preHandler, schema: { querystring: pullSchema } },
    ({ caller, query }) => pullChanges(context, caller, query),
  );

  app.get("/jobs/:id", { config, schema: { params } }, ({ caller, params }) =>
    readJob(context, caller, params.id),
  );

  app.put(
    "/templates/:id",
    { config, schema: { params, body: templateContentSchema } },
    ({ caller, params, body }) =>
      saveTemplate(context, caller, { id: params.id, content: body }),
  );
}
