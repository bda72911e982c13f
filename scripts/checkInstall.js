// Installs the package outside the checkout as docs/server.md says to, and works
// a job in each copy's demo. Name `file` or `git` to try that way alone.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { workSampleJob } from "../e2e/support/sampleJob.js";
import { runCommand, scratchFolder } from "../server/test/support/command.js";
import { root, run } from "./run.js";

const { allowScripts } = JSON.parse(readFileSync(join(root, "package.json")));

const SHIPPED =
  /^((server|rules|docs|mobile\/dist)\/|package\.json$|[A-Z]+\.md$)/;
const PRIVATE = /(^|\/)(test\/|\.env)|\.(sqlite|pem|p8|map|log)$/;

const npm = (cwd, ...args) =>
  assert.ok(run("npm", args, { cwd }), `npm ${args.join(" ")} failed`);

const linesOf = (program, ...args) =>
  execFileSync(program, args, { cwd: root, encoding: "utf8" })
    .trim()
    .split("\n");

function checkContents(file) {
  const committed = new Set(linesOf("git", "ls-files"));
  const belongs = (path) =>
    SHIPPED.test(path) &&
    !PRIVATE.test(path) &&
    (committed.has(path) || path.startsWith("mobile/dist/"));
  const strays = linesOf("tar", "-tzf", file)
    .map((path) => path.replace(/^package\//, ""))
    .filter((path) => !belongs(path));
  assert.deepEqual(
    strays,
    [],
    "The packed file holds files that it should not",
  );
}

/** Each installs into `folder`, and gives the command's path. */
const WAYS = {
  file(folder) {
    npm(root, "pack", "--silent", "--pack-destination", folder);
    const file = join(folder, readdirSync(folder)[0]);
    checkContents(file);
    const allow = `--allow-scripts=${Object.keys(allowScripts)}`;
    npm(
      folder,
      "install",
      "-g",
      "--prefix",
      folder,
      "--engine-strict",
      allow,
      file,
    );
    return join(folder, "bin", "field-service");
  },
  git(folder) {
    writeFileSync(
      join(folder, "package.json"),
      JSON.stringify({ allowScripts }),
    );
    npm(folder, "install", `git+${pathToFileURL(join(root, ".git"))}`);
    return join(folder, "node_modules", ".bin", "field-service");
  },
};

const named = process.argv.slice(2);
for (const way of named.length > 0 ? named : Object.keys(WAYS)) {
  test(`installed from ${way}, the demo runs the main job`, async (t) => {
    assert.ok(WAYS[way], `The ways to install are: ${Object.keys(WAYS)}`);
    const installed = WAYS[way](scratchFolder(t));
    const { PATH } = process.env;
    const demo = await runCommand(t, "demo", { PATH }, { installed });
    assert.ok(demo.url, demo.output);
    await workSampleJob(demo.url);
    assert.equal(await demo.stop(), 0);
  });
}
