import { dayAfter } from "@rules";

const firstOfMonth = (day) => `${day.slice(0, 7)}-01`;
const firstOfYear = (day) => `${day.slice(0, 4)}-01-01`;

/** The days that an office most often exports, as [{label, range: {from, to}}]. */
export default function usualRanges(today) {
  const upTo = (to, firstOf) => ({ from: firstOf(to), to });
  const previous = (firstOf) => upTo(dayAfter(firstOf(today), -1), firstOf);
  return [
    { label: "This month", range: upTo(today, firstOfMonth) },
    { label: "Last month", range: previous(firstOfMonth) },
    { label: "This year", range: upTo(today, firstOfYear) },
    { label: "Last year", range: previous(firstOfYear) },
  ];
}
