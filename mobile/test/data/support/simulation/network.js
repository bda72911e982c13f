// Every request waits here until the seed says what becomes of it, so the
// phones' loops interleave, and do so the same way on each run.
import { Agent, request as httpRequest } from "node:http";
import { text } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import axios from "axios";

const agent = new Agent({ keepAlive: true });

const page = (status) => ({
  status,
  headers: { "content-type": "text/html" },
  data: "<h1>Log in to Guest Wi-Fi</h1>",
});

/** The reply, or null if the server is down or dies before it answers. */
function exchange(url, { method, path, headers, body }) {
  const bytes = headers["Content-Encoding"] ? gzipSync(body) : body;
  return new Promise((resolve, reject) => {
    httpRequest(url + path, { method, headers, agent }, resolve)
      .on("error", reject)
      .end(bytes);
  })
    .then(async (reply) => ({
      status: reply.statusCode,
      headers: reply.headers,
      data: await text(reply),
    }))
    .catch(() => null);
}

const isPush = ({ path }) => path.startsWith("/sync/push");

/**
 * `onServed(request, reply)` sees all that the server answers, delivered or not.
 * Until it is calm, `whileServing(index)` runs beside each request to `urls[index]`.
 */
export function createNetwork({ urls, dice, onServed, whileServing }) {
  let served = 0;

  async function serve(request) {
    const index = served++ % urls.length;
    const [reply] = await Promise.all([
      exchange(urls[index], request),
      network.calm || whileServing(index),
    ]);
    if (request.method === "post") network.writes++;
    if (reply) onServed(request, reply);
    return reply;
  }

  /** No `reply` is a cut connection. */
  function finish(request, reply) {
    network.waiting = network.waiting.filter((other) => other !== request);
    request.answer(reply);
  }

  function abandon(request) {
    if (!network.waiting.includes(request)) return;
    if (!request.reply) network.strays.push(request);
    finish(request);
  }

  const deliver = async (request) =>
    finish(request, request.reply ?? (await serve(request)));

  function spoilOneItem(request) {
    request.phone.wasRefused = true;
    const body = JSON.parse(request.body);
    dice.pick(body.items).entityId = "spoilt";
    return { ...request, body: JSON.stringify(body) };
  }

  const FAULTS = {
    lostRequest: (request) => finish(request),
    lostReply: (request) => serve(request).then(() => finish(request)),
    timeout: abandon,
    async doubled(request) {
      network.strays.push(request);
      await deliver(request);
    },
    async slowReply(request) {
      request.reply = await serve(request);
    },
    async cutOffReply(request) {
      const reply = await serve(request);
      finish(request, reply && { ...reply, data: reply.data.slice(0, -9) });
    },
    loginPage: (request) => finish(request, page(200)),
    proxyError: (request) => finish(request, page(dice.pick([403, 429, 500]))),
    async expiredToken(request) {
      const headers = { ...request.headers, Authorization: "Bearer old" };
      finish(request, await serve({ ...request, headers }));
    },
    refusedItem: async (request) =>
      finish(request, await serve(spoilOneItem(request))),
  };

  // The server would refuse each copy of an item alike, and a stray is not spoilt.
  const canRefuse = (request) =>
    isPush(request) &&
    !network.strays.some((stray) => stray.phone === request.phone);

  const network = {
    /** While calm, each request goes straight through. */
    calm: true,
    writes: 0,
    waiting: [],
    /** Requests that nobody waits for any more, and that may yet arrive. */
    strays: [],
    abandon,
    deliver,
    serve,

    /** Answers the fault's name. */
    async disturb(request) {
      const name = dice.pick(
        Object.keys(FAULTS).filter(
          (each) => each !== "refusedItem" || canRefuse(request),
        ),
      );
      await FAULTS[name](request);
      return name;
    },

    adapterFor: (phone, life) => (config) =>
      new Promise((resolve, reject) => {
        const { method, data, signal } = config;
        const abort = () => abandon(request);
        const request = {
          phone,
          method,
          path: axios.getUri({ ...config, baseURL: "" }),
          headers: config.headers.toJSON(),
          body: data instanceof ArrayBuffer ? Buffer.from(data) : data,
          answer(reply) {
            signal?.removeEventListener("abort", abort);
            if (life.isOver) return;
            if (reply) resolve(reply);
            else reject(new Error("No reply"));
          },
        };
        if (phone.isCutOff) return request.answer();
        network.waiting.push(request);
        signal?.addEventListener("abort", abort);
        if (network.calm) deliver(request);
      }),
  };
  return network;
}
