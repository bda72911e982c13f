import { z } from "zod";
import { PURGE_AFTER_DAYS } from "../../rules/accounts.js";
import { uuid } from "../../rules/fields.js";
import { PROVIDER_BRANDS } from "../../rules/providers.js";
import { refusal } from "../errors.js";
import { originOf, pages } from "../plugins/pages.js";
import {
  beginWebDeletion,
  confirmWebDeletion,
  prepareWebDeletion,
} from "../services/deletion.js";

const PATH = "/delete-account";
const title = "Delete account";

const returned = z.object({
  code: z.string().optional(),
  error: z.string().optional(),
});

const confirmation = z.object({
  ticket: z.string(),
  successor: z.union([z.literal("nobody"), uuid]).optional(),
});

// The PKCE verifier, which ties the sign-in to the browser that began it.
const verifierCookie = (verifier, origin) =>
  `verifier=${verifier}; Path=${PATH}; Max-Age=900; HttpOnly; SameSite=Lax` +
  (origin.startsWith("https:") ? "; Secure" : "");

const verifierIn = ({ cookie = "" }) =>
  cookie.match(/(?:^|; )verifier=([\w-]+)/)?.[1] ?? "";

export async function deletionPages(app) {
  const { context } = app;
  await app.register(pages, { retry: { href: PATH, label: "Start again" } });

  app.get(PATH, (request, reply) =>
    reply.page("deletionStart", {
      title,
      isCancelled: "cancelled" in request.query,
      providers: Object.keys(context.providers).map((provider) => ({
        provider,
        ...PROVIDER_BRANDS[provider],
      })),
    }),
  );

  app.get(`${PATH}/with/:provider`, async (request, reply) => {
    const origin = originOf(request);
    const { url, verifier } = await beginWebDeletion(context, {
      provider: request.params.provider,
      origin,
      returnTo: `${origin}${PATH}/confirm`,
    });
    return reply
      .header("set-cookie", verifierCookie(verifier, origin))
      .redirect(url);
  });

  app.get(
    `${PATH}/confirm`,
    { schema: { querystring: returned } },
    async ({ query, headers }, reply) => {
      if (query.error === "access_denied") {
        return reply.redirect(`${PATH}?cancelled`);
      }
      if (!query.code) throw refusal("identity_refused");
      const proof = { code: query.code, verifier: verifierIn(headers) };
      const view = await prepareWebDeletion(context, proof);
      return reply.page("deletionConfirm", { title, ...view });
    },
  );

  app.post(
    PATH,
    { schema: { body: confirmation } },
    async ({ body }, reply) => {
      await confirmWebDeletion(context, {
        ticket: body.ticket,
        closeWorkspace: body.successor === "nobody",
        successorId: body.successor,
      });
      return reply.page("notice", {
        title: "Request received",
        message: `Your personal data will be erased ${PURGE_AFTER_DAYS} days after you first asked. Sign out on your phone to wipe its copy.`,
      });
    },
  );
}
