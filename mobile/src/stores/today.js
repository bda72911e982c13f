import { localDay } from "@rules";
import { startOfTomorrow } from "date-fns";
import { create } from "zustand";

const useDay = create(() => localDay(new Date()));

let midnight = null;

/** The phone's local day, as yyyy-MM-dd. */
export const useToday = () => useDay();

export const stopWatchingToday = () => clearTimeout(midnight);

/** Checks the day now, and again at each midnight, when it calls `onMidnight`. */
export function watchToday(onMidnight) {
  useDay.setState(localDay(new Date()));
  stopWatchingToday();
  midnight = setTimeout(() => {
    watchToday(onMidnight);
    onMidnight();
  }, startOfTomorrow() - Date.now());
}
