// Runs one piece of work at a time, and decides when it runs next.

const SECOND = 1000;
const MINUTE = 60 * SECOND;

const BACKOFF_MS = [5 * SECOND, 30 * SECOND, 2 * MINUTE, 10 * MINUTE];
const REST_MS = 5 * MINUTE;

/**
 * `work({full})` does everything, or when not `full` only what is new. It
 * answers how it went:
 * - "done", or "paused" when trying is pointless for now: rest.
 * - "waiting": something is left over. Back off, but let new work go.
 * - "failed": the server can't be used. Back off, new work included.
 */
export function createLoop({ work, timers }) {
  let running = null;
  let next = null;
  let timer = null;
  let failures = 0;
  let serverFailing = false;
  let stopped = false;

  function wait(delay) {
    timers.clearTimeout(timer);
    timer = timers.setTimeout(() => request({ full: true }), delay);
  }

  function schedule(outcome, { full }) {
    serverFailing = outcome === "failed";
    if (serverFailing || outcome === "waiting") {
      if (!full && !serverFailing && failures > 0) return;
      wait(BACKOFF_MS[Math.min(failures++, BACKOFF_MS.length - 1)]);
    } else if (full) {
      failures = 0;
      wait(REST_MS);
    }
  }

  async function drain() {
    while (next && !stopped) {
      const run = next;
      next = null;
      if (!run.full && serverFailing) continue;
      const outcome = await work(run);
      if (!stopped) schedule(outcome, run);
    }
    running = null;
  }

  function request({ full }) {
    next = { full: full || Boolean(next?.full) };
    running ??= Promise.resolve().then(drain);
    return running;
  }

  return {
    /** Cancels the backoff. */
    runNow() {
      failures = 0;
      return request({ full: true });
    },
    runForNewWork: () => request({ full: false }),
    idle: () => running,
    stop() {
      stopped = true;
      timers.clearTimeout(timer);
      return running;
    },
  };
}
