import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const FLAGS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--use-fake-device-for-media-stream",
  // No test may reach Apple, Google or anyone else.
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
];

/** The CHROMIUM setting, else the first one on PATH, else undefined. */
export const findChromium = () =>
  process.env.CHROMIUM ||
  NAMES.flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
  ).find(existsSync);

// Debian's Chromium with no window code starts on about half the processor time.
const SHELL = "/usr/lib/chromium/chromium-headless-shell";

/** The shell has no way to refuse the camera, so it runs only phones that are allowed it. */
const suitsShell = ({ permissions }) =>
  permissions?.includes("camera") && !process.env.CHROMIUM && existsSync(SHELL);

/** A browser of its own on a profile folder. `options` are Playwright's. */
export function launchChromium(profile, options) {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error("Install Chromium, or set CHROMIUM to its path.");
  }
  const browser = suitsShell(options)
    ? {
        executablePath: SHELL,
        args: [...FLAGS, "--use-fake-ui-for-media-stream"],
      }
    : { executablePath, args: FLAGS };
  return chromium.launchPersistentContext(profile, { ...browser, ...options });
}

/** Ends a browser with no chance to save, as a phone ends an app. */
export async function killChromium(context) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  const { id } = processInfo.find(({ type }) => type === "browser");
  const closed = context.waitForEvent("close");
  // Playwright starts each browser as the leader of a process group of its own.
  process.kill(-id, "SIGKILL");
  await closed;
}
