import { addMinutes } from "date-fns";
import { SignJWT } from "jose";
import { openIdProvider, postForm } from "./openId.js";

export const APPLE_ADDRESSES = {
  issuer: "https://appleid.apple.com",
  authorizeUrl: "https://appleid.apple.com/auth/authorize",
  tokenUrl: "https://appleid.apple.com/auth/token",
  keysUrl: "https://appleid.apple.com/auth/keys",
  revokeUrl: "https://appleid.apple.com/auth/revoke",
};

/** Apple sends the name once, as JSON in the first callback's `user` field. */
function nameInCallback({ user }) {
  try {
    const { firstName, lastName } = JSON.parse(user).name;
    return [firstName, lastName].filter(Boolean).join(" ");
  } catch {
    return undefined;
  }
}

export function appleProvider(config) {
  // Made afresh for each call, so that there is no secret to expire.
  const clientSecret = (now) =>
    new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: config.keyId })
      .setIssuer(config.teamId)
      .setSubject(config.clientId)
      .setAudience(config.issuer)
      .setIssuedAt(now)
      .setExpirationTime(addMinutes(now, 5))
      .sign(config.privateKey);

  return {
    ...openIdProvider(config, {
      authorizeParams: { scope: "name", response_mode: "form_post" },
      clientSecret,
    }),
    cancelError: "user_cancelled_authorize",
    nameInCallback,
    revoke: async (refreshToken, now) =>
      postForm(config, config.revokeUrl, {
        client_id: config.clientId,
        client_secret: await clientSecret(now),
        token: refreshToken,
        token_type_hint: "refresh_token",
      }),
  };
}
