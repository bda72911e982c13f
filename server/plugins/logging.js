// A URL can hold an invite code or a sign-in code, and an error's message can
// quote a customer's row. So the log has the route's pattern, and an error's
// kind and stack frames.
import fastifyPlugin from "fastify-plugin";

const describeError = (error) => ({
  type: error.constructor.name,
  code: error.code,
  reason: error.reason,
  frames: error.stack?.match(/^ {4}at .*:\d+:\d+\)?$/gm)?.map((f) => f.trim()),
});

/** Libraries log an error with no words, or with its own, which pino then prints. */
function withoutErrorMessage([first, ...rest], write) {
  const error = first instanceof Error ? first : first?.err;
  const [words = error?.message] = rest;
  const isQuoted = error && words === error.message;
  write.apply(this, isQuoted ? [first, "failed"] : [first, ...rest]);
}

export const loggerOptions = ({ logLevel, logStream }) => ({
  level: logLevel,
  stream: logStream,
  hooks: { logMethod: withoutErrorMessage },
  serializers: {
    err: describeError,
    req: ({ method }) => ({ method }),
  },
});

export const requestLog = fastifyPlugin(async (app) => {
  app.addHook("onResponse", async (request, reply) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      "request",
    );
  });
});
