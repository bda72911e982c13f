// Plays many seeds of the sync simulation, and prints the counts.
import { Command, InvalidArgumentError } from "commander";
import { simulate } from "../mobile/test/data/support/simulation/index.js";
import { startOwnServer } from "../mobile/test/data/support/simulation/ownServer.js";

function count(text) {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new InvalidArgumentError("Give a whole number from 1.");
}

const { seeds, first, url, trace } = new Command("npm run simulate --")
  .option("--seeds <count>", "how many seeds to play", count, 100)
  .option("--first <seed>", "the first of them", count, 1)
  .option("--url <address...>", "running demo servers over one database")
  .option("--trace", "print each seed's events")
  .parse()
  .opts();

const server = url ? { urls: url } : await startOwnServer();
const faults = {};
const failed = [];
let acknowledged = 0;
let lost = 0;

for (let seed = first; seed < first + seeds; seed++) {
  const outcome = await simulate(seed, server);
  await server.empty?.();
  acknowledged += outcome.acknowledged;
  lost += outcome.lost.length;
  for (const [name, times] of Object.entries(outcome.faults)) {
    faults[name] = (faults[name] ?? 0) + times;
  }
  if (trace) console.log(outcome.trace.join("\n"));
  if (outcome.problems.length === 0) continue;
  failed.push(seed);
  console.log(`Seed ${seed} failed:\n${outcome.problems.join("\n")}\n`);
}
await server.close?.();

const byName = Object.entries(faults).sort();
console.log(`Seeds: ${seeds}
Faults injected: ${byName.reduce((sum, [, times]) => sum + times, 0)}
${byName.map(([name, times]) => `  ${name}: ${times}`).join("\n")}
Writes acknowledged: ${acknowledged}
Writes lost: ${lost}
Seeds failed: ${failed.length}`);
if (failed.length > 0) {
  console.log(
    `Replay one: npm run simulate -- --first ${failed[0]} --seeds 1 --trace`,
  );
  process.exitCode = 1;
}
