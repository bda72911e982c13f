// Days ("yyyy-MM-dd") and instants in words, in the phone's time zone.
import {
  differenceInDays,
  format,
  isThisYear,
  isToday,
  isTomorrow,
  isYesterday,
  parseISO,
} from "date-fns";

// In January, last week needs no year.
const NEARBY_DAYS = 90;

function withYearIfOther(text, pattern) {
  const date = parseISO(text);
  const isNearby = Math.abs(differenceInDays(date, new Date())) <= NEARBY_DAYS;
  return format(
    date,
    isNearby || isThisYear(date) ? pattern : `${pattern}, yyyy`,
  );
}

/** "Mar 10" */
export const shortDay = (day) => withYearIfOther(day, "MMM d");

/** "Wednesday, Mar 10" */
export const longDay = (day) => withYearIfOther(day, "EEEE, MMM d");

export function relativeDay(day) {
  const date = parseISO(day);
  if (isToday(date)) return "Today";
  if (isYesterday(date)) return "Yesterday";
  return isTomorrow(date) ? "Tomorrow" : longDay(day);
}

/** "5:30 PM" */
export const timeOfDay = (instant) => format(parseISO(instant), "h:mm a");

/** "Mar 10, 5:30 PM" */
export const dayAndTime = (instant) =>
  `${shortDay(instant)}, ${timeOfDay(instant)}`;

const clockWords = (time) => timeOfDay(`2000-01-01T${time}`);

/** A job's time window: "8:00 AM – 10:00 AM", "From 8:00 AM", "By 10:00 AM" or "Any time". */
export function windowWords({ windowStart, windowEnd }) {
  if (windowStart && windowEnd) {
    return `${clockWords(windowStart)} – ${clockWords(windowEnd)}`;
  }
  if (windowStart) return `From ${clockWords(windowStart)}`;
  return windowEnd ? `By ${clockWords(windowEnd)}` : "Any time";
}
