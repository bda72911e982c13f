// Builds the browser app into mobile/dist, unless that build is current.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { root, run } from "./run.js";

const mobile = join(root, "mobile");
const stampFile = join(mobile, "dist", ".sources");

const filesIn = (folder, options) =>
  readdirSync(folder, { withFileTypes: true, ...options })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

function hashSources() {
  const sources = [
    join(root, "package-lock.json"),
    ...filesIn(mobile),
    ...filesIn(join(mobile, "src"), { recursive: true }),
    ...filesIn(join(root, "rules"), { recursive: true }),
  ];
  const hash = createHash("sha256");
  for (const file of sources.sort()) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

// For `npm install -g <git URL>`, npm installs no build tools, and then leaves a
// link to a clone that it has deleted.
if (process.env.npm_config_global && !existsSync(join(root, "node_modules"))) {
  console.error(
    "npm cannot install this globally from git. Run `npm pack <git URL>`, and install the file that it makes.",
  );
  process.exit(1);
}

const stamp = hashSources();
if (!existsSync(stampFile) || readFileSync(stampFile, "utf8") !== stamp) {
  const built = run("npx", ["expo", "export", "--platform", "web"], {
    cwd: mobile,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  if (!built) process.exit(1);
  writeFileSync(stampFile, stamp);
}
