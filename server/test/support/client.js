import assert from "node:assert/strict";

async function readBody(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const type = response.headers.get("content-type") ?? "";
  if (bytes.length === 0) return undefined;
  if (type.includes("json")) return JSON.parse(bytes);
  return type.startsWith("text/") ? bytes.toString() : bytes;
}

/**
 * Gives {status, headers, body}, and follows no redirect. Bytes, text and forms
 * are sent as they are, and anything else as JSON.
 */
export async function send(url, { method, body, token, headers }) {
  const isJson =
    typeof body === "object" &&
    !(body instanceof Uint8Array || body instanceof URLSearchParams);
  const response = await fetch(url, {
    method,
    redirect: "manual",
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { "content-type": "application/json" }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const { status } = response;
  return { status, headers: response.headers, body: await readBody(response) };
}

/** get(path, headers), and post, put, patch and delete(path, body, headers). */
export function verbs(request) {
  const verb = (method) => (path, body, headers) =>
    request(path, { method, body, headers });
  return {
    get: (path, headers) => verb("GET")(path, undefined, headers),
    post: verb("POST"),
    put: verb("PUT"),
    patch: verb("PATCH"),
    delete: verb("DELETE"),
  };
}

/** The body of a reply that must have succeeded. */
export async function ok(pending) {
  const { status, body } = await pending;
  assert.ok(status < 300, `Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function refused(pending, status, code) {
  const reply = await pending;
  assert.deepEqual([reply.status, reply.body?.code], [status, code]);
  return reply.body;
}
