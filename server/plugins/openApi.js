import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import fastifyPlugin from "fastify-plugin";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import { manifest } from "../manifest.js";
import { pages } from "./pages.js";

const WHO = {
  member: "Any member of the company",
  office: "A dispatcher or the owner",
  owner: "The owner",
};

const response = {
  "2xx": z.unknown().describe("Done"),
  "4xx": z
    .object({ code: z.string(), message: z.string() })
    .describe("Refused"),
};

const description = `Requests are described by the schemas that check them.
Replies, and the payloads of sync items, are in the package's
\`docs/accounts-api.md\` and \`docs/sync-protocol.md\`.`;

/** Who may call a route comes from the same config that guards it. */
function describeRoute(document) {
  const { config = {} } = document.route;
  const schema = {
    tags: [document.url.split("/")[1]],
    summary: config.public
      ? "Anyone"
      : (WHO[config.access] ?? "Anyone who is signed in"),
    security: config.public ? [] : [{ session: [] }],
    response,
    ...document.schema,
  };
  return jsonSchemaTransform({ ...document, schema });
}

async function page(app) {
  const own = ["'self'"];
  await app.register(pages, {
    directives: {
      scriptSrc: own,
      connectSrc: own,
      imgSrc: [...own, "data:", "blob:"],
      styleSrc: [...own, "'unsafe-inline'"],
    },
  });
  await app.register(swaggerUi, {
    routePrefix: "/docs",
    logo: null,
    theme: { title: "Field Service API" },
    // The default layout adds a bar that asks another host to validate the document.
    uiConfig: { layout: "BaseLayout", validatorUrl: null },
  });
}

/** Describes the routes that are registered after it, at /docs and /docs/json. */
export const openApi = fastifyPlugin(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Field Service API",
        version: manifest.version,
        description,
      },
      components: {
        securitySchemes: { session: { type: "http", scheme: "bearer" } },
      },
    },
    transform: describeRoute,
  });
  await app.register(page);
});
