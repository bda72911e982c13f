/**
 * `kind` says what a failed call means:
 * - "unreachable": no reply came, or one that was not our server's.
 * - "failed": our server answered that it could not do it now.
 * - "refused": our server said no, and `code` and `message` are its own.
 * - "lapsed": the user has to sign in again.
 */
export class RequestError extends Error {
  constructor({ kind, code = kind, message, status = null }) {
    super(message);
    this.name = "RequestError";
    this.kind = kind;
    this.code = code;
    this.status = status;
  }
}

export const unreachable = (status) =>
  new RequestError({
    kind: "unreachable",
    message: "Can't reach the server. Check your connection and try again.",
    status,
  });

export const lapsed = () =>
  new RequestError({ kind: "lapsed", message: "Sign in again to continue." });

/** A Wi-Fi login page or a proxy can answer anything, so only our JSON counts. */
export function errorOfReply({ status, body }) {
  const { code, message } = body ?? {};
  if (typeof code !== "string" || typeof message !== "string") {
    return unreachable(status);
  }
  const kind = status >= 400 && status < 500 ? "refused" : "failed";
  return new RequestError({ kind, code, message, status });
}
