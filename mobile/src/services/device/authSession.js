import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { APP_SCHEME, SIGNED_IN_PATH } from "@rules";
import { serverUrl } from "./serverUrl";

// Any app can claim a scheme, but only ours can claim the server's own links.
const verifiedLinks = process.env.EXPO_PUBLIC_VERIFIED_LINKS === "true";
const phoneAddress = `${verifiedLinks ? `${serverUrl}/` : `${APP_SCHEME}://`}${SIGNED_IN_PATH}`;

/** In a browser, the sign-in popup ends by loading the app, which hands its result back. */
export const handBackSignIn = () =>
  maybeCompleteAuthSession().type === "success";

/**
 * Takes the user through the provider's pages. Answers `{code, verifier}`, or
 * `{error}` in OAuth's words, where closing the page is "access_denied".
 */
export async function askProvider(provider) {
  const request = new AuthRequest({
    clientId: APP_SCHEME,
    redirectUri: makeRedirectUri({
      native: phoneAddress,
      path: SIGNED_IN_PATH,
    }),
  });
  const result = await request.promptAsync(
    {
      authorizationEndpoint: `${serverUrl}/auth/${provider}/start`,
    },
    { preferUniversalLinks: verifiedLinks },
  );
  if (result.type === "success") {
    return { code: result.params.code, verifier: request.codeVerifier };
  }
  return { error: result.error?.code ?? "access_denied" };
}
