import { formatRange, typedNumber } from "@rules";
import { counted } from "@/utils/counted";

export const listOrNone = (values) =>
  values.filter((value) => value !== "").join(", ") || "None";

function finiteOrNull(held) {
  const number = typedNumber(held);
  return Number.isFinite(number) ? number : null;
}

export const rangeWords = ({ min, max }, unit) =>
  formatRange({ min: finiteOrNull(min), max: finiteOrNull(max) }, unit);

/** Null for a step that is asked at every visit. */
export function askWords({ ask, everyDays }) {
  if (ask !== "days") return ask === "once" ? "Asked once" : null;
  return `Every ${counted(finiteOrNull(everyDays) ?? "…", "day")}`;
}
