// Plays many seeds of the sync simulation, and prints the counts.
import { Command } from "commander";
import { simulate } from "../mobile/test/data/support/simulation/index.js";
import { startOwnServer } from "../mobile/test/data/support/simulation/ownServer.js";
import { startShakyCluster } from "../mobile/test/data/support/simulation/shakyCluster.js";
import { count } from "./count.js";

const { seeds, first, postgres, trace } = new Command("npm run simulate --")
  .option("--seeds <count>", "how many seeds to play", count, 100)
  .option("--first <seed>", "the first of them", count, 1)
  .option("--postgres", "three processes over PostgreSQL, with kills")
  .option("--trace", "print each seed's events")
  .parse()
  .opts();

const server = await (postgres ? startShakyCluster() : startOwnServer());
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
await server.close();

const byName = Object.entries(faults).sort();
console.log(`Seeds: ${seeds}
Faults injected: ${byName.reduce((sum, [, times]) => sum + times, 0)}
${byName.map(([name, times]) => `  ${name}: ${times}`).join("\n")}
Writes acknowledged: ${acknowledged}
Writes lost: ${lost}
Seeds failed: ${failed.length}`);
for (const crash of server.crashes ?? []) {
  console.log(crash);
  process.exitCode = 1;
}
if (failed.length > 0) {
  console.log(
    `Replay one: npm run simulate -- --first ${failed[0]} --seeds 1 --trace`,
  );
  process.exitCode = 1;
}
