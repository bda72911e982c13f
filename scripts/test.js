// Runs the linters and every suite, or only those named on the command line.
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { findChromium } from "../e2e/support/chromium.js";
import { findPostgres, startPostgres } from "./postgres.js";
import { root, run } from "./run.js";

function nodeTests(folder, { env, concurrency } = {}) {
  const files = readdirSync(join(root, folder), { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => join(folder, file));
  const options = ["--test", "--test-reporter=spec", "--test-timeout=600000"];
  if (concurrency) options.push(`--test-concurrency=${concurrency}`);
  return run("node", [...options, ...files], { env });
}

async function serverOnPostgres() {
  const postgres = await startPostgres();
  try {
    const env = { TEST_DATABASE_URL: postgres.url };
    return nodeTests("server/test", { env, concurrency: 2 });
  } finally {
    postgres.stop();
  }
}

const inBrowser = (folder) => () =>
  run("node", ["scripts/buildApp.js"]) && nodeTests(folder, { concurrency: 2 });

const CHROMIUM = { name: "Chromium", find: findChromium };
const POSTGRES = { name: "PostgreSQL", find: findPostgres };

const SUITES = {
  lint: { run: () => run("npm", ["run", "--silent", "lint"]) },
  rules: { run: () => nodeTests("rules/test", { concurrency: 2 }) },
  server: { run: () => nodeTests("server/test", { concurrency: 2 }) },
  postgres: { run: serverOnPostgres, needs: POSTGRES },
  data: { run: () => nodeTests("mobile/test/data", { concurrency: 2 }) },
  native: { run: () => run("npx", ["jest"], { cwd: join(root, "mobile") }) },
  // Two Metro processes in one checkout clear each other's style cache.
  bundles: { run: () => nodeTests("mobile/test/build", { concurrency: 1 }) },
  browser: { run: inBrowser("e2e"), needs: CHROMIUM },
  acceptance: {
    run: inBrowser("e2e/acceptance"),
    needs: CHROMIUM,
    partOf: "browser",
  },
};

const named = process.argv.slice(2);
const unknown = named.filter((name) => !SUITES[name]);
if (unknown.length > 0) {
  const known = Object.keys(SUITES).join(", ");
  console.error(`There is no suite ${unknown[0]}. The suites are: ${known}.`);
  process.exit(2);
}

async function outcomeOf(name) {
  const { run: runSuite, needs } = SUITES[name];
  if (needs && !needs.find()) {
    // A run that was asked for this suite has not done its job without it.
    const failed = Boolean(process.env.CI) || named.includes(name);
    return { failed, words: `LEFT OUT: ${needs.name} is not installed` };
  }
  console.log(`\n=== ${name} ===`);
  const began = Date.now();
  const passed = await runSuite();
  const seconds = Math.round((Date.now() - began) / 1000);
  const words = `${passed ? "passed" : "FAILED"} in ${seconds} s`;
  return { failed: !passed, words };
}

const everySuite = Object.keys(SUITES).filter((name) => !SUITES[name].partOf);
const outcomes = new Map();
for (const name of named.length > 0 ? named : everySuite) {
  outcomes.set(name, await outcomeOf(name));
}

console.log();
for (const [name, { words }] of outcomes) console.log(name.padEnd(11), words);
process.exit([...outcomes.values()].some(({ failed }) => failed) ? 1 : 0);
