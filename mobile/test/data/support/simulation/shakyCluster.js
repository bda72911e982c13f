import { randomInt } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { startCluster } from "../../../../../server/test/support/processes/cluster.js";

const REQUESTS_BETWEEN_UPSETS = 12;

/**
 * What `simulate` takes: three processes over PostgreSQL. In turn, one is killed
 * in the middle of a request and the database crashes in the middle of another.
 * The first signs people in and is never killed.
 */
export async function startShakyCluster() {
  const cluster = await startCluster({ onPostgres: true, size: 3 });
  let requests = 0;
  let upsets = 0;
  return {
    urls: cluster.urls,
    crashes: cluster.crashes,
    close: cluster.close,
    async upset(index) {
      if (++requests < REQUESTS_BETWEEN_UPSETS || index === 0) return null;
      requests = 0;
      await pause(randomInt(2, 25));
      const isKill = upsets++ % 2 === 0;
      await (isKill ? cluster.kill(index) : cluster.crashDatabase());
      return isKill ? "killedServer" : "databaseCrash";
    },
  };
}
