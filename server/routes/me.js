import { deletionSchema, profileSchema } from "../../rules/accounts.js";
import { requestDeletion } from "../services/deletion.js";
import { describeAccount, rename } from "../services/profile.js";

export async function meRoutes(app) {
  const { context } = app;

  app.get("/me", ({ caller }) => describeAccount(context, caller));

  app.patch("/me", { schema: { body: profileSchema } }, ({ caller, body }) =>
    rename(context, caller, body),
  );

  app.post(
    "/me/delete-request",
    { schema: { body: deletionSchema } },
    ({ caller, body }) => requestDeletion(context, caller, body),
  );
}
