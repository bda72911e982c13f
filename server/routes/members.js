import { z } from "zod";
import { inviteSchema, roleChangeSchema } from "../../rules/accounts.js";
import { uuid } from "../../rules/fields.js";
import {
  createInvite,
  revokeInvite,
  showInvites,
} from "../services/invites.js";
import { changeRole, removeMember, showMembers } from "../services/members.js";

const config = { access: "office" };
const member = z.object({ userId: uuid });

export async function memberRoutes(app) {
  const { context } = app;

  app.get("/members", { config }, ({ caller }) => showMembers(context, caller));

  app.patch(
    "/members/:userId",
    {
      config: { access: "owner" },
      schema: { params: member, body: roleChangeSchema },
    },
    ({ caller, params, body }) =>
      changeRole(context, caller, { ...params, ...body }),
  );

  app.delete(
    "/members/:userId",
    { config, schema: { params: member } },
    async ({ caller, params }, reply) => {
      await removeMember(context, caller, params);
      return reply.code(204).send();
    },
  );

  app.get("/invite-codes", { config }, ({ caller }) =>
    showInvites(context, caller),
  );

  app.post(
    "/invite-codes",
    { config, schema: { body: inviteSchema } },
    ({ caller, body }) => createInvite(context, caller, body),
  );

  app.delete(
    "/invite-codes/:code",
    { config },
    async ({ caller, params }, reply) => {
      await revokeInvite(context, caller, params);
      return reply.code(204).send();
    },
  );
}
