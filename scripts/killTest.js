// Kills a server under load many times, and prints the counts.
import { Command, Option } from "commander";
import { FLAWS } from "../server/test/support/processes/flaws.js";
import { killUnderLoad } from "../server/test/support/processes/killUnderLoad.js";
import { count } from "./count.js";

const { kills, postgres, flaw } = new Command("npm run kill-test --")
  .option("--kills <count>", "how many times to send SIGKILL", count, 50)
  .option("--postgres", "two processes, over a PostgreSQL that also crashes")
  .addOption(
    new Option(
      "--flaw <name>",
      "break the server, to see the check fail",
    ).choices(Object.keys(FLAWS)),
  )
  .parse()
  .opts();

const outcome = await killUnderLoad({ kills, flaw, onPostgres: postgres });
console.log(`Kills: ${outcome.kills}
Database crashes: ${outcome.databaseCrashes}
Writes acknowledged: ${outcome.acknowledged}
  photos: ${outcome.photos}
  committed before a kill and acknowledged after it: ${outcome.repeats}
Writes lost: ${outcome.lost}
Writes applied twice: ${outcome.doubled}
Processes that ended by themselves: ${outcome.crashes.length}`);
if (outcome.lost + outcome.doubled + outcome.crashes.length > 0) {
  process.exitCode = 1;
}
