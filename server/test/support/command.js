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
 * Runs the command with only these settings, until it prints its address or
 * exits. Gives {url, stop(), printed(text), log()} or {exitCode, output}. `words` is one word
 * or a list, and `installed` is another copy of the command to run.
 */
export function runCommand(t, words, settings, { installed } = {}) {
  const [program, ...args] = installed ? [installed] : [process.execPath, cli];
  const child = spawn(program, args.concat(words), {
    cwd: scratchFolder(t),
    env: { PORT: "0", ...settings },
  });
  const closed = once(child, "close").then(([exitCode]) => exitCode);
  const stop = () => {
    child.kill("SIGTERM");
    return closed;
  };
  t.after(stop);

  let output = "";
  async function printed(text) {
    while (!output.includes(text)) await once(child.stdout, "data");
  }
  return new Promise((resolve) => {
    child.stderr.on("data", (text) => (output += text));
    child.stdout.on("data", (text) => {
      output += text;
      const [url] = String(text).match(/https?:\/\/127\.0\.0\.1:\d+/) ?? [];
      if (url) resolve({ url, stop, printed, log: () => output });
    });
    closed.then((exitCode) => resolve({ exitCode, output }));
  });
}
