import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const cli = fileURLToPath(new URL("../../cli.js", import.meta.url));

export function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), "field-service-"));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/**
 * Runs the installed command with only these settings, until it prints its
 * address or exits. Gives {url, stop()} or {exitCode, output}.
 */
export function runCommand(t, command, settings, cwd = scratchFolder(t)) {
  const env = { PORT: "0", ...settings };
  const child = spawn(process.execPath, [cli, command], { cwd, env });
  const closed = once(child, "close").then(([exitCode]) => exitCode);
  const stop = () => {
    child.kill("SIGTERM");
    return closed;
  };
  t.after(stop);

  let output = "";
  return new Promise((resolve) => {
    child.stderr.on("data", (text) => (output += text));
    child.stdout.on("data", (text) => {
      const [url] = String(text).match(/https?:\/\/127\.0\.0\.1:\d+/) ?? [];
      if (url) resolve({ url, stop });
    });
    closed.then((exitCode) => resolve({ exitCode, output }));
  });
}
