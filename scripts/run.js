import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

/** Runs a command with its output on the terminal; true if it succeeded. */
export function run(command, args, { cwd = root, env } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
    // npm and npx are batch files on Windows.
    shell: process.platform === "win32",
  });
  if (error) throw error;
  return status === 0;
}
