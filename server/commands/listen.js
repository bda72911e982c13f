import { StartupError } from "../errors.js";
import { scheduleHousekeeping } from "../tasks/housekeeping.js";

const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_CHECK_MS = 100;

/** Listens until a signal, then finishes the requests in hand and closes. */
export async function listenUntilStopped(app) {
  const { db, settings } = app.context;
  const { host, port } = settings;

  // From before the address is logged, so that no signal finds it unprepared.
  const signalled = new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, resolve);
  });

  const url = await app.listen({ host, port }).catch((error) => {
    if (!error.syscall) throw error;
    const setting = ["EADDRINUSE", "EACCES"].includes(error.code)
      ? "PORT"
      : "HOST";
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.code}). Set another ${setting}.`,
    );
  });

  const stopHousekeeping = scheduleHousekeeping(app.context);

  signalled.then(async () => {
    app.log.info("stopping");
    // A phone keeps its connection open after a reply, which would use up the grace.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
    // A phone on a weak link sends again whatever is cut off here.
    const cutOff = () => app.server.closeAllConnections();
    setTimeout(cutOff, SHUTDOWN_GRACE_MS).unref();
    await Promise.all([app.close(), stopHousekeeping()]);
    await db.destroy();
  });
  return url;
}
