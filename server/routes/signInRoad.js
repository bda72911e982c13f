// The app's side of these routes is plain OAuth with PKCE, so its field names
// are OAuth's.
import { z } from "zod";
import { originOf, pages } from "../plugins/pages.js";
import { asRefusal } from "../plugins/refusals.js";
import {
  beginSignIn,
  checkReturnAddress,
  finishSignIn,
  redeemCode,
} from "../services/signInRoad.js";

const field = z.string().max(2048);

const start = z.object({
  redirect_uri: field,
  state: field.optional(),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal("S256").optional(),
});

const callback = z.object({
  state: field,
  code: field.optional(),
  error: field.optional(),
  user: field.optional(),
});

const exchange = z.object({ code: field, code_verifier: field });

/** An OAuth client looks for `error`; ours look for `code`. */
function sendGrantRefusal(error, request, reply) {
  const { statusCode, code, message } = asRefusal(error, request);
  return reply.code(statusCode).send({ error: "invalid_grant", code, message });
}

export async function signInRoad(app) {
  const { context } = app;
  await app.register(pages);

  app.get(
    "/auth/:provider/start",
    { schema: { querystring: start } },
    async (request, reply) => {
      const { params, query } = request;
      const road = { origin: originOf(request), returnTo: query.redirect_uri };
      checkReturnAddress(context, road);
      return reply.redirect(
        await beginSignIn(context, {
          ...road,
          provider: params.provider,
          state: query.state,
          challenge: query.code_challenge,
        }),
      );
    },
  );

  // Google comes back with a query, and Apple posts a form.
  const finish = async ({ params, query, body }, reply) =>
    reply.redirect(
      await finishSignIn(context, { ...params, fields: body ?? query }),
      303,
    );
  const path = "/auth/:provider/callback";
  app.get(path, { schema: { querystring: callback } }, finish);
  app.post(path, { schema: { body: callback } }, finish);

  app.post(
    "/auth/token",
    {
      schema: { body: exchange },
      helmet: false,
      errorHandler: sendGrantRefusal,
    },
    async ({ body }) => {
      const proof = { code: body.code, verifier: body.code_verifier };
      return { id_token: (await redeemCode(context, proof)).identityToken };
    },
  );
}
