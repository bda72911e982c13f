// What Apple and Google have in common. `config` is {clientId, issuer,
// authorizeUrl, tokenUrl, keysUrl, fetch?}.
import { createRemoteJWKSet, customFetch, errors, jwtVerify } from "jose";
import { refusal } from "../errors.js";

export const CLOCK_TOLERANCE_SECONDS = 60;
const TIMEOUT_MS = 10_000;

/** Posts a form to the provider. A refusal carries the provider's own code. */
export async function postForm(config, url, fields) {
  const response = await (config.fetch ?? fetch)(url, {
    method: "POST",
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => null);
  if (!response || response.status >= 500) {
    throw refusal("provider_unavailable");
  }
  const body = await response.json().catch(() => ({}));
  if (response.ok) return body;
  throw Object.assign(refusal("identity_refused"), { reason: body.error });
}

/** Fetches the keys again when a token names one that it has not seen. */
function rotatingKeys(config) {
  const keys = createRemoteJWKSet(new URL(config.keysUrl), {
    [customFetch]: config.fetch,
    cooldownDuration: config.keysCooldownMs,
  });
  return (header, token) =>
    keys(header, token).catch((error) => {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault ? error : refusal("provider_unavailable");
    });
}

export function openIdProvider(config, { authorizeParams, clientSecret }) {
  const keys = rotatingKeys(config);
  return {
    authorizationUrl: ({ callbackUrl, state, nonce }) =>
      `${config.authorizeUrl}?${new URLSearchParams({
        client_id: config.clientId,
        redirect_uri: callbackUrl,
        response_type: "code",
        state,
        nonce,
        ...authorizeParams,
      })}`,

    exchangeCode: async ({ code, callbackUrl }, now) =>
      postForm(config, config.tokenUrl, {
        grant_type: "authorization_code",
        code,
        redirect_uri: callbackUrl,
        client_id: config.clientId,
        client_secret: await clientSecret(now),
      }),

    async verify(identityToken, now) {
      const { payload } = await jwtVerify(identityToken, keys, {
        algorithms: ["RS256"],
        issuer: config.issuer,
        audience: config.clientId,
        requiredClaims: ["sub", "exp"],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
        currentDate: now,
      }).catch((error) => {
        if (!(error instanceof errors.JOSEError)) throw error;
        const reason = error.claim ?? error.code;
        throw Object.assign(refusal("identity_refused"), { reason });
      });
      return payload;
    },
  };
}
