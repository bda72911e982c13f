import { hashOf, newSecret } from "../../services/secrets.js";

export const APP_ADDRESS = "fieldservice://signed-in";

export const locationOf = (reply) => reply.headers.get("location");

const decodeEntities = (html) =>
  html
    .replace(/&#x(\w+);/g, (all, hex) => String.fromCharCode(parseInt(hex, 16)))
    .replaceAll("&quot;", '"')
    .replaceAll("&lt;", "<")
    .replaceAll("&gt;", ">")
    .replaceAll("&amp;", "&");

export const hiddenFields = (html) =>
  new URLSearchParams(
    [...html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map(
      ([, name, value]) => [name, decodeEntities(value)],
    ),
  );

/** Opens the road as expo-auth-session does. */
export async function startRoad(server, provider, changes) {
  const verifier = newSecret();
  const query = new URLSearchParams({
    code_challenge: hashOf(verifier),
    code_challenge_method: "S256",
    redirect_uri: APP_ADDRESS,
    client_id: "app",
    response_type: "code",
    state: "the app's state",
    ...changes,
  });
  const reply = await server.stranger.get(`/auth/${provider}/start?${query}`);
  return { verifier, reply };
}

/** Answers the stand-in's page as a browser would, up to our callback's reply. */
export async function answerProvider({ stranger }, pageUrl, choice) {
  const answer = await stranger.post(pageUrl, new URLSearchParams(choice));
  if (answer.status === 303) return stranger.get(locationOf(answer));
  return stranger.post("/auth/apple/callback", hiddenFields(answer.body));
}

export const paramsOf = (reply) =>
  Object.fromEntries(
    new URL(locationOf(reply), "http://localhost").searchParams,
  );

/** Goes as far as the return to the app: {verifier, state, code or error}. */
export async function walkRoad(server, provider, choice) {
  const { verifier, reply } = await startRoad(server, provider);
  const back = await answerProvider(server, locationOf(reply), choice);
  return { verifier, ...paramsOf(back) };
}

export const exchange = ({ stranger }, { code, verifier }) =>
  stranger.post(
    "/auth/token",
    new URLSearchParams({ code, code_verifier: verifier }),
  );

export async function finishRoad(server, provider, returned) {
  const { body } = await exchange(server, returned);
  return server.stranger.post(`/auth/${provider}`, {
    identityToken: body.id_token,
  });
}
