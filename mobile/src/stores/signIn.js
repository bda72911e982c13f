import { create } from "zustand";
import { askProvider } from "@/services/device/authSession";
import log from "@/utils/log";
import { publicApi } from "./data";
import { useRemote } from "./remote";
import { signedIn } from "./session";

export { handBackSignIn } from "@/services/device/authSession";

/** `provider` is the one being asked now, and `outcome` how the last try ended. */
export const useSignIn = create(() => ({ provider: null, outcome: null }));

export const forgetOutcome = () => useSignIn.setState({ outcome: null });

const OUTCOMES = {
  access_denied: "cancelled",
  unreachable: "offline",
  temporarily_unavailable: "providerDown",
  provider_unavailable: "providerDown",
  ERR_WEB_BROWSER_BLOCKED: "blocked",
};

const loadProviders = async () =>
  (await publicApi.get("/auth/providers")).providers;

export const useProviders = () => useRemote(loadProviders);

async function walkRoad(provider) {
  // With no signal, the browser would open on an error page of its own.
  await publicApi.get("/health");
  const { code, verifier, error } = await askProvider(provider);
  if (error) return error;
  const { id_token: identityToken } = await publicApi.post("/auth/token", {
    code,
    code_verifier: verifier,
  });
  await signedIn(await publicApi.post(`/auth/${provider}`, { identityToken }));
  return null;
}

export async function signIn(provider) {
  if (useSignIn.getState().provider) return;
  useSignIn.setState({ provider, outcome: null });
  const cause = await walkRoad(provider).catch(
    (error) => error.code ?? error.name,
  );
  if (cause) log.info("sign_in_ended", provider, cause);
  useSignIn.setState({
    provider: null,
    outcome: cause && { kind: OUTCOMES[cause] ?? "refused", provider },
  });
}
