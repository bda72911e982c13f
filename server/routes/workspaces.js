import { z } from "zod";
import { workspaceSchema } from "../../rules/accounts.js";
import { uuid } from "../../rules/fields.js";
import { LIMITS } from "../../rules/limits.js";
import { addressOf } from "../plugins/rateLimits.js";
import { joinWorkspace, previewInvite } from "../services/joining.js";
import { handOver, leaveWorkspace } from "../services/members.js";
import { closeWorkspace, createWorkspace } from "../services/workspaces.js";

const config = { access: "owner" };
const typedCode = z.object({ code: z.string().max(LIMITS.noteLength) });

const tryOf = (request) => ({ ...request.body, address: addressOf(request) });

export async function workspaceRoutes(app) {
  const { context } = app;

  app.post(
    "/workspaces",
    { schema: { body: workspaceSchema } },
    ({ caller, body }) => createWorkspace(context, caller, body),
  );

  app.post("/workspaces/preview", { schema: { body: typedCode } }, (request) =>
    previewInvite(context, request.caller, tryOf(request)),
  );

  app.post("/workspaces/join", { schema: { body: typedCode } }, (request) =>
    joinWorkspace(context, request.caller, tryOf(request)),
  );

  app.post("/workspaces/leave", async ({ caller }, reply) => {
    await leaveWorkspace(context, caller);
    return reply.code(204).send();
  });

  app.post(
    "/workspaces/hand-over",
    { config, schema: { body: z.object({ userId: uuid }) } },
    ({ caller, body }) => handOver(context, caller, body),
  );

  app.post("/workspaces/close", { config }, async ({ caller }, reply) => {
    await closeWorkspace(context, caller);
    return reply.code(204).send();
  });
}
