/** The server that served the app. */
export const serverUrl = location.origin;

export const serverUrlProblem = () =>
  isSecureContext ? null : "Open the app at its https address.";
