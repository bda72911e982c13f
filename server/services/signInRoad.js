// Apple returns only to an https address, and Google no longer to an app's
// scheme. So both return here, and the app is handed a one-time code.
import { APP_SCHEME, SIGNED_IN_PATH } from "../../rules/accounts.js";
import { Refusal, refusal } from "../errors.js";
import { providerNamed, userFor } from "./identity.js";
import { hashOf, newSecret } from "./secrets.js";
import { issueTicket, redeemTicket } from "./tickets.js";

const stateFor = (provider) => ({ purpose: ["state", provider], minutes: 15 });

// The challenge is part of the code's key, so without its verifier a stolen
// code neither opens nor spoils the sign-in.
const codeFor = (challenge) => ({ purpose: ["code", challenge], minutes: 2 });

export function checkReturnAddress({ settings }, { origin, returnTo }) {
  const allowed = [
    ...(settings.returnAddresses ?? [`${APP_SCHEME}://${SIGNED_IN_PATH}`]),
    ...(settings.hasBrowserApp ? [`${origin}/${SIGNED_IN_PATH}`] : []),
  ];
  if (!allowed.includes(returnTo)) throw refusal("return_address_refused");
}

/** Gives the provider's address to send the browser to. */
export async function beginSignIn(context, { provider, origin, ...client }) {
  const { authorizationUrl } = providerNamed(context, provider);
  const callbackUrl = `${origin}/auth/${provider}/callback`;
  const nonce = newSecret();
  const state = await issueTicket(context, stateFor(provider), {
    ...client,
    callbackUrl,
    nonce,
  });
  return authorizationUrl({ callbackUrl, state, nonce });
}

async function codeForApp(context, { provider: name, fields, attempt }) {
  const provider = providerNamed(context, name);
  const tokens = await provider.exchangeCode(
    { code: fields.code, callbackUrl: attempt.callbackUrl },
    context.now(),
  );
  const claims = await provider.verify(tokens.id_token, context.now());
  if (claims.nonce !== attempt.nonce) throw refusal("identity_refused");

  // Saved now, because Apple will not send the name again if the app never
  // comes back for its code.
  const userId = await userFor(context, {
    provider: name,
    subject: claims.sub,
    name: provider.nameInCallback?.(fields) ?? claims.name,
    providerRefreshToken: provider.revoke ? tokens.refresh_token : undefined,
  });
  return issueTicket(context, codeFor(attempt.challenge), {
    userId,
    identityToken: tokens.id_token,
  });
}

/** The code, or the cause of there being none in OAuth's words. */
async function outcomeOf(context, callback) {
  const { provider, fields } = callback;
  if (fields.error === providerNamed(context, provider).cancelError) {
    return { error: "access_denied" };
  }
  if (fields.error || !fields.code) return { error: "server_error" };
  try {
    return { code: await codeForApp(context, callback) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    context.log.warn({ err: error, provider }, "sign-in failed");
    const isOutage = error.code === "provider_unavailable";
    return { error: isOutage ? "temporarily_unavailable" : "server_error" };
  }
}

/** Takes the provider's answer, and gives the app's address to return to. */
export async function finishSignIn(context, { provider, fields }) {
  const attempt = await redeemTicket(context, stateFor(provider), fields.state);
  const query = new URLSearchParams({
    ...(await outcomeOf(context, { provider, fields, attempt })),
    ...(attempt.state && { state: attempt.state }),
  });
  return `${attempt.returnTo}?${query}`;
}

/** Gives {userId, identityToken}. */
export const redeemCode = (context, { code, verifier }) =>
  redeemTicket(context, codeFor(hashOf(verifier)), code);
