import { StartupError } from "../errors.js";
import { scheduleHousekeeping } from "../tasks/housekeeping.js";

const SHUTDOWN_GRACE_MS = 10_000;

/** Listens until a signal, then finishes the requests in hand and closes. */
export async function listenUntilStopped(app) {
  const { db, settings } = app.context;
  const { host, port } = settings;

  const url = await app.listen({ host, port }).catch((error) => {
    if (!error.syscall) throw error;
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.code}). Set another PORT.`,
    );
  });

  const stopHousekeeping = scheduleHousekeeping(app.context);

  let stopping;
  async function stop() {
    // A phone on a weak link sends again whatever is cut off here.
    const cutOff = () => app.server.closeAllConnections();
    setTimeout(cutOff, SHUTDOWN_GRACE_MS).unref();
    await Promise.all([app.close(), stopHousekeeping()]);
    await db.destroy();
  }
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => (stopping ??= stop()));
  }
  return url;
}
