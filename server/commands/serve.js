import { buildApp } from "../app.js";
import { APPLE_ADDRESSES, appleProvider } from "../external/apple.js";
import { GOOGLE_ADDRESSES, googleProvider } from "../external/google.js";
import { readSettings } from "../settings.js";
import { listenUntilStopped } from "./listen.js";
import { openStorage } from "./storage.js";

const providersFrom = ({ apple, google }) => ({
  ...(apple && { apple: appleProvider({ ...APPLE_ADDRESSES, ...apple }) }),
  ...(google && { google: googleProvider({ ...GOOGLE_ADDRESSES, ...google }) }),
});

export async function serve() {
  const settings = readSettings(process.env);
  const app = await buildApp({
    db: await openStorage(settings),
    settings,
    providers: providersFrom(settings),
  });
  if (!settings.apple && !settings.google) {
    app.log.warn("Nobody can sign in until Apple or Google is set up.");
  }
  await listenUntilStopped(app);
}
