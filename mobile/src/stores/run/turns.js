import { Mutex } from "async-mutex";

/**
 * Makes taps wait their turn, so that Next during a slow photo neither loses the
 * photo nor is lost. A tap whose step has closed in the meantime is dropped,
 * unless its action suits `anyStep`.
 */
export function takingTurns(getPlace) {
  const queue = new Mutex();
  return (action, { anyStep = false } = {}) =>
    (...input) => {
      const place = getPlace();
      return queue.runExclusive(
        () => (anyStep || getPlace() === place) && action(...input),
      );
    };
}

// Long enough for the screen to be painted first.
const PAUSE_MS = 60;

/** Runs `work` just after each call, but only once for all the calls that came meanwhile. */
export function coalesced(work) {
  const queue = new Mutex();
  let isWaiting = false;
  return () => {
    if (isWaiting) return;
    isWaiting = true;
    queue.runExclusive(async () => {
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
      isWaiting = false;
      await work();
    });
  };
}
