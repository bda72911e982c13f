import { z } from "zod";
import { PROVIDERS } from "../../rules/providers.js";
import { signIn } from "../services/identity.js";
import { endSession, refreshSession } from "../services/sessions.js";

const config = { public: true };
const secret = z.string().min(1).max(8192);

export async function authRoutes(app) {
  const { context } = app;

  app.get("/auth/providers", { config }, async () => ({
    providers: PROVIDERS.filter((name) => context.providers[name]),
  }));

  for (const provider of PROVIDERS) {
    app.post(
      `/auth/${provider}`,
      { config, schema: { body: z.object({ identityToken: secret }) } },
      ({ body }) => signIn(context, { ...body, provider }),
    );
  }

  app.post(
    "/auth/refresh",
    { config, schema: { body: z.object({ refreshToken: secret }) } },
    ({ body }) => refreshSession(context, body),
  );

  app.post("/auth/sign-out", async ({ caller }, reply) => {
    await endSession(context, caller);
    return reply.code(204).send();
  });
}
