import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";
import { fileURLToPath } from "node:url";

export const mobile = fileURLToPath(new URL("../../..", import.meta.url));

const cli = fileURLToPath(import.meta.resolve("expo/bin/cli"));

/** Runs Expo offline, and with none of the developer's own settings. */
export function expo(args, { cwd = mobile, env } = {}) {
  execFileSync(process.execPath, [cli, ...args], {
    cwd,
    stdio: "pipe",
    encoding: "utf8",
    env: {
      ...process.env,
      APP_ID: undefined,
      APP_VARIANT: undefined,
      EXPO_PUBLIC_VERIFIED_LINKS: undefined,
      CI: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      ...env,
    },
  });
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "field-service-"));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
}
