// One server process for cluster.js: the real storage, app and housekeeping,
// with the stand-in provider. It tells its parent where it listens.
import { buildApp } from "../../../app.js";
import { listenUntilStopped } from "../../../commands/listen.js";
import { openStorage } from "../../../commands/storage.js";
import { createLocalProvider } from "../../../demo/localProvider.js";
import { localProviderRoutes } from "../../../demo/localProviderRoutes.js";
import { readDemoSettings } from "../../../settings.js";
import { FLAWS } from "./flaws.js";

process.on("disconnect", () => process.exit());
process.channel.unref();

const { flaw, ...storage } = JSON.parse(process.argv[2]);
const settings = {
  ...readDemoSettings({ PORT: "0", LOG_LEVEL: "silent" }),
  ...storage,
};
const localProvider = createLocalProvider();
const app = await buildApp({
  db: await openStorage(settings),
  settings,
  providers: localProvider.providers,
  guards: flaw ? [FLAWS[flaw]] : [],
});
await app.register(localProviderRoutes, { localProvider });
process.send(await listenUntilStopped(app));
