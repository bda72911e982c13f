import { z } from "zod";
import { day, LIMITS, templateContentSchema, uuid } from "../../rules/index.js";
import { pullChanges, readJob } from "../services/pull/index.js";
import { pushItems } from "../services/push/index.js";
import { saveTemplate } from "../services/templates.js";

// The rest of each item is checked on its own, so a bad one holds up no other.
const pushSchema = z.object({
  workspaceId: uuid.optional(),
  items: z.array(z.looseObject({ id: z.string() })).max(LIMITS.itemsPerPush),
});

const pullSchema = z.object({
  since: z.string().optional(),
  today: day.optional(),
});

const params = z.object({ id: uuid });
const config = { access: "office" };

export async function syncRoutes(app) {
  const { context } = app;

  app.post("/sync/push", { schema: { body: pushSchema } }, ({ caller, body }) =>
    pushItems(context, caller, body),
  );

  app.get(
    "/sync/pull",
    { schema: { querystring: pullSchema } },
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
