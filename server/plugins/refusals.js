import fastifyPlugin from "fastify-plugin";
import { Refusal, refusal } from "../errors.js";

const CODE_FOR_STATUS = {
  403: "forbidden",
  404: "not_found",
  413: "too_large",
  415: "unsupported_type",
};

/** Turns any failure into one from the catalogue, and logs the unexpected. */
export function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODE_FOR_STATUS[error.statusCode] ?? "invalid_request";
    return refusal(code, error.message);
  }
  request.log.error({ err: error }, "request failed");
  return refusal("server_error");
}

export function sendRefusal(error, request, reply) {
  const { statusCode, code, message } = asRefusal(error, request);
  return reply.code(statusCode).send({ code, message });
}

export const refusals = fastifyPlugin(async (app) => {
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(async () => {
    throw refusal("not_found");
  });
});
