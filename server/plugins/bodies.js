import compress from "@fastify/compress";
import fastifyPlugin from "fastify-plugin";
import { describeIssues, parseToFirstFault } from "../../rules/fields.js";
import { refusal } from "../errors.js";

const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { data, error } = parseToFirstFault(schema, input);
    return error
      ? { error: refusal("invalid_request", describeIssues(error.issues)) }
      : { value: data };
  };

/** JSON in and out: compressed, checked by zod, and never cached. */
export const bodies = fastifyPlugin(async (app) => {
  await app.register(compress, { threshold: 300, requestEncodings: ["gzip"] });
  app.setValidatorCompiler(validatorCompiler);

  // Many clients name a JSON body on every request, even when they send none.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser(
    "application/json",
    { parseAs: "buffer" },
    (request, bytes, done) =>
      bytes.length === 0 ? done() : parseJson(request, bytes.toString(), done),
  );
  app.addHook("preValidation", async (request) => {
    if (request.routeOptions.schema?.body) request.body ??= {};
  });

  // React Native would otherwise keep replies on disk, unencrypted.
  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
  });
});
