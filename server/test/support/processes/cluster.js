// Real server processes over one database of their own, which a test may kill.
import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startPostgres } from "../../../../scripts/postgres.js";

/**
 * `urls` always holds the newest address of each of the `size` processes.
 * `crashes` lists those that ended without being told to.
 */
export async function startCluster({ onPostgres, size = 1, flaw }) {
  const postgres = onPostgres ? await startPostgres() : null;
  const dataDir = mkdtempSync(join(tmpdir(), "field-service-"));
  const storage = { dataDir, databaseUrl: postgres?.url };
  const children = [];
  const urls = [];
  const crashes = [];

  function launch(index) {
    const child = fork(
      new URL("child.js", import.meta.url),
      [JSON.stringify({ ...storage, flaw })],
      { execArgv: [], stdio: ["ignore", "ignore", "inherit", "ipc"] },
    );
    const exited = once(child, "exit").then(([code]) => {
      if (!child.killed || code)
        crashes.push(`Process ${index} exited ${code}`);
    });
    children[index] = { child, exited };
    return Promise.race([
      once(child, "message").then(([url]) => (urls[index] = url)),
      exited.then(() => Promise.reject(new Error("A server did not start"))),
    ]);
  }

  function end(index, signal) {
    const { child, exited } = children[index];
    child.kill(signal);
    return exited;
  }

  const each = (act) =>
    Promise.all(Array.from({ length: size }, (_, index) => act(index)));

  const cluster = {
    urls,
    crashes,
    storage,
    /** All at once. */
    start: () => each(launch),
    /** Lets each finish its requests and its housekeeping. */
    stop: () => each((index) => end(index, "SIGTERM")),
    /** SIGKILL, and a new process in its place. */
    async kill(index) {
      await end(index, "SIGKILL");
      await launch(index);
    },
    crashDatabase: () => postgres.crashAndRestart(),
    async close() {
      await each((index) => end(index, "SIGKILL"));
      postgres?.stop();
      rmSync(dataDir, { recursive: true });
    },
  };
  await cluster.start().catch(async (error) => {
    await cluster.close();
    throw error;
  });
  return cluster;
}
