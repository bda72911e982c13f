import { milliseconds } from "date-fns";

/** The server's time. It runs like real time, from wherever a test puts it. */
export function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set(instant) {
      offset = new Date(instant) - Date.now();
    },
    /** Takes a duration such as {days: 8} or {hours: 1, minutes: 1}. */
    advance(duration) {
      offset += milliseconds(duration);
    },
  };
}
