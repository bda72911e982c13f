import { randomUUID } from "node:crypto";
import { ok, send, verbs } from "./client.js";

/** Signs in through the stand-in provider. The same name is the same person. */
export async function signIn(url, name, options = {}) {
  const { provider = "google", subject = `subject-${name}` } = options;
  const post = (path, body) => send(url + path, { method: "POST", body });
  const identity = await ok(
    post("/local-provider/token", { provider, subject, name }),
  );
  const person = await ok(post(`/auth/${provider}`, identity));

  // Like the phone, a person refreshes once when the clock outruns their token.
  async function request(path, options) {
    const attempt = () => send(url + path, { ...options, token: person.token });
    const reply = await attempt();
    if (reply.body?.code !== "session_expired") return reply;
    const { refreshToken } = person;
    const renewed = await post("/auth/refresh", { refreshToken });
    if (renewed.status !== 200) return reply;
    Object.assign(person, renewed.body);
    return attempt();
  }
  return Object.assign(person, verbs(request));
}

/** A company with an owner, a dispatcher and a worker, all new people. */
export async function startCompany(
  server,
  { name = "Blue Heron Pools", trades } = {},
) {
  const newcomer = (who) => server.signIn(who, { subject: randomUUID() });

  const owner = await newcomer("Olive Owner");
  const place = await ok(
    owner.post("/workspaces", { id: randomUUID(), name, trades }),
  );
  Object.assign(owner, place);

  async function enrol(person, role) {
    const { code } = await ok(owner.post("/invite-codes", { role }));
    const joined = await ok(person.post("/workspaces/join", { code }));
    return Object.assign(person, joined);
  }

  return {
    workspace: place.workspace,
    owner,
    dispatcher: await enrol(await newcomer("Dana Dispatcher"), "dispatcher"),
    worker: await enrol(await newcomer("Walt Worker"), "worker"),
    /** `server.signIn(name)` then gives this person on a second phone. */
    hire: async (who, role = "worker") => enrol(await server.signIn(who), role),
  };
}
