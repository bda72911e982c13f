import axios from "axios";
import { errorOfReply, unreachable } from "./errors.js";

const TIMEOUT_MS = 20_000;
const SECOND_TRY_PATIENCE = 4;
const WORTH_COMPRESSING = 1000;

function jsonIn({ data, headers }) {
  if (!headers["content-type"]?.includes("application/json")) return undefined;
  try {
    return JSON.parse(
      typeof data === "string" ? data : new TextDecoder().decode(data),
    );
  } catch {
    return undefined;
  }
}

// axios would send a typed array's whole backing buffer.
const exactBuffer = (bytes) => new Uint8Array(bytes).buffer;

async function encode({ body, bytes, contentType, compress }, gzip) {
  if (bytes) {
    return {
      data: exactBuffer(bytes),
      headers: { "Content-Type": contentType },
    };
  }
  if (body === undefined) return { headers: { "Content-Type": false } };
  const json = JSON.stringify(body);
  const headers = { "Content-Type": "application/json" };
  if (!compress || json.length < WORTH_COMPRESSING) {
    return { data: json, headers };
  }
  return {
    data: await gzip(json),
    headers: { ...headers, "Content-Encoding": "gzip" },
  };
}

function decode(reply, as) {
  const { status, data, headers } = reply;
  const succeeded = status >= 200 && status < 300;
  if (succeeded && as === "bytes") return new Uint8Array(data);
  if (succeeded && as === "text") return data;
  if (status === 204 && !headers["content-type"]) return null;
  const body = jsonIn(reply);
  if (succeeded && body !== undefined) return body;
  throw errorOfReply({ status, body });
}

/**
 * Gives `send({method, path, params, body | bytes, as, token, ...})`, which
 * answers the reply's JSON (or "text" or "bytes") or throws a RequestError.
 * `adapter` is an axios adapter to use in place of the platform's.
 */
export function createTransport({ serverUrl, gzip, adapter }) {
  const http = axios.create({
    baseURL: serverUrl,
    adapter,
    // The token goes to our server only, whatever address a row names.
    allowAbsoluteUrls: false,
    proxy: false,
    transformRequest: [],
    transformResponse: [],
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  // On Android a timeout covers the whole call, so on a slow link that works the
  // same large call would fail for ever. Its next try gets longer.
  const timedOut = new Set();

  return async function send(request) {
    const { method, path, params, as, token, signal } = request;
    const { data, headers } = await encode(request, gzip);
    const patience = timedOut.delete(path) ? SECOND_TRY_PATIENCE : 1;
    const reply = await http
      .request({
        method,
        url: path,
        params,
        data,
        headers: { ...headers, Authorization: token && `Bearer ${token}` },
        responseType: as === "bytes" ? "arraybuffer" : "text",
        timeout: (request.timeout ?? TIMEOUT_MS) * patience,
        signal,
      })
      .catch((error) => {
        if (error.code === "ETIMEDOUT") timedOut.add(path);
        throw unreachable();
      });
    return decode(reply, as);
  };
}
