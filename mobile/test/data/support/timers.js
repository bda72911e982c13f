/** Timers that fire only when a test moves time on. */
export function createTimers() {
  const pending = new Set();
  let elapsed = 0;
  const soonest = () => [...pending].sort((a, b) => a.due - b.due)[0];
  const timers = {
    setTimeout(action, delay) {
      const timer = { action, due: elapsed + delay };
      pending.add(timer);
      return timer;
    },
    clearTimeout: (timer) => pending.delete(timer),

    /** Fires what falls due, in order, and awaits `settle` after each. */
    async advance(ms, settle) {
      const end = elapsed + ms;
      for (;;) {
        const timer = soonest();
        if (!timer || timer.due > end) break;
        pending.delete(timer);
        elapsed = timer.due;
        timer.action();
        await settle();
      }
      elapsed = end;
    },
    fireNext: (settle) =>
      timers.advance((soonest()?.due ?? elapsed) - elapsed, settle),
    clear: () => pending.clear(),
  };
  return timers;
}
