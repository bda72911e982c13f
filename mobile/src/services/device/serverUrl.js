export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? "")
  .trim()
  .replace(/\/+$/, "");

/** Why this build may not talk to its server, or null. */
export function serverUrlProblem() {
  if (!serverUrl) {
    return "This build has no server address. Set EXPO_PUBLIC_SERVER_URL and build it again.";
  }
  return __DEV__ || serverUrl.startsWith("https://")
    ? null
    : "This build's server address is not https. Correct EXPO_PUBLIC_SERVER_URL and build it again.";
}
