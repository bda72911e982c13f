import { openIdProvider } from "./openId.js";

export const GOOGLE_ADDRESSES = {
  issuer: ["https://accounts.google.com", "accounts.google.com"],
  authorizeUrl: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenUrl: "https://oauth2.googleapis.com/token",
  keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
};

export const googleProvider = (config) => ({
  ...openIdProvider(config, {
    authorizeParams: { scope: "openid profile", prompt: "select_account" },
    clientSecret: () => config.clientSecret,
  }),
  cancelError: "access_denied",
});
