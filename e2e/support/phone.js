import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { extname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { killChromium, launchChromium } from "./chromium.js";

const BUILD = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
const PATIENCE_MS = 30_000;

const fileAt = ({ pathname }) =>
  join(BUILD, pathname === "/" ? "index.html" : decodeURI(pathname));

// An installed app has its own files with no signal. A page would have to fetch them.
const isAppFile = (url) => extname(fileAt(url)) && existsSync(fileAt(url));
const serveFromDisk = (route) =>
  route.fulfill({ path: fileAt(new URL(route.request().url())) });

function countUse() {
  window.use = { taps: 0, keys: 0 };
  addEventListener("pointerdown", () => (window.use.taps += 1), true);
  addEventListener("input", () => (window.use.keys += 1), true);
}

/** The built app in a browser profile of its own. Other options are Playwright's. */
export async function startPhone(serverUrl, options) {
  const { profile: keptProfile, path = "/", ...browserOptions } = options;
  const profile = keptProfile ?? (await mkdtemp(join(tmpdir(), "phone-")));
  const settings = {
    baseURL: serverUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    permissions: ["camera"],
    ...browserOptions,
  };

  const phone = {
    profile,
    /** Uncaught errors and crashed screens, through every launch. */
    errors: [],

    button: (name) => phone.page.getByRole("button", { name, exact: true }),
    field: (name) => phone.page.getByRole("textbox", { name, exact: true }),
    tap: (name) => phone.button(name).tap(),
    openTab: (name) => phone.page.getByRole("tab", { name }).tap(),
    text: (text) => phone.page.getByText(text).filter({ visible: true }),
    see: (text) => phone.text(text).first().waitFor(),
    seeNo: (text) => phone.text(text).first().waitFor({ state: "detached" }),

    /** `{taps, keys}` in the app since it was launched. A popup's don't count. */
    use: () => phone.page.evaluate(() => window.use),

    screenshot: (file) => phone.page.screenshot({ path: file }),

    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),

    /** Allows these, such as "camera" and "geolocation", and denies the rest. */
    async allow(permissions) {
      settings.permissions = permissions;
      await phone.context.clearPermissions();
      await phone.context.grantPermissions(permissions);
    },

    /** Leaves the profile folder as the browser left it. */
    async quit({ kill = false } = {}) {
      const { context } = phone;
      phone.context = null;
      if (context) await (kill ? killChromium(context) : context.close());
    },

    /** Takes `kill`, a `path` to open, and any launch options to change. */
    async relaunch({ kill, path: link = "/", ...changes } = {}) {
      await phone.quit({ kill });
      Object.assign(settings, changes);
      await launch(link);
    },

    async close() {
      await phone.quit();
      if (!keptProfile) await rm(profile, { recursive: true, maxRetries: 5 });
    },
  };

  async function setOffline(offline) {
    settings.offline = offline;
    if (offline) await phone.context.route(isAppFile, serveFromDisk);
    await phone.context.setOffline(offline);
  }

  async function launch(link) {
    const context = await launchChromium(profile, settings);
    phone.context = context;
    [phone.page] = context.pages();
    context.setDefaultTimeout(PATIENCE_MS);
    context.on("weberror", (thrown) => phone.errors.push(thrown.error()));
    context.on("console", (message) => {
      if (message.text().includes("screen.crashed")) {
        phone.errors.push(new Error(message.text()));
      }
    });
    await phone.page.addInitScript(countUse);
    if (settings.offline) await setOffline(true);
    await phone.page.goto(link);
  }

  await launch(path).catch(async (error) => {
    await phone.close();
    throw error;
  });
  return phone;
}
