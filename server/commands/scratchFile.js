import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { constants } from "node:os";
import { join } from "node:path";

/** An empty private file under `parent`, gone when the command ends or is stopped. */
export function scratchFile(parent) {
  const folder = mkdtempSync(join(parent, ".unfinished-"));
  process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  const file = join(folder, "copy");
  writeFileSync(file, "", { mode: 0o600 });
  return file;
}
