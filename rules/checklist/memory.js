// Site memory: the latest answers for each part and key of one site.
import { answersStep, isProblemAnswer, isRememberedAsDone } from "./answers.js";
import { isImplausible } from "./numbers.js";

const READINGS_KEPT = 3;
const DAY_MS = 86_400_000;
const ALWAYS_REMEMBERED = ["reading", "check", "choice"];

export const unitOf = (step) => (step.type === "reading" ? step.unit : null);

/** The unit is part of a series' name, so that units are never mixed. */
export const seriesName = ({ partId, key, type, unit }) =>
  `${partId ?? ""}\n${type}\n${unit ?? ""}\n${key}`;

export const seriesFields = (step, part) => ({
  partId: part?.id ?? null,
  key: step.key,
  type: step.type,
  unit: unitOf(step),
});

const descending = (a, b) => (a < b) - (a > b);

/** On a tie an office correction, which has no visit, comes first. */
const newestFirst = (a, b) =>
  descending(a.at, b.at) || descending(a.visitId ?? "~", b.visitId ?? "~");

function newestOf(series) {
  const seen = new Set();
  const kept = series[0].type === "reading" ? READINGS_KEPT : 1;
  // The phone holds its own visit twice once the server's copy has arrived.
  const isFirstCopy = ({ visitId, at }) =>
    !seen.has(visitId ?? at) && seen.add(visitId ?? at);
  return series.sort(newestFirst).filter(isFirstCopy).slice(0, kept);
}

export function groupBy(rows, nameOf) {
  const groups = new Map();
  for (const row of rows) {
    const name = nameOf(row);
    if (groups.has(name)) groups.get(name).push(row);
    else groups.set(name, [row]);
  }
  return groups;
}

/** The entries worth keeping: the newest 3 of each reading, else the newest. */
export const latestMemory = (entries) =>
  [...groupBy(entries, seriesName).values()].flatMap(newestOf);

/** Gives a lookup from a step and a part to their entries, newest first. */
export function indexMemory(entries) {
  const groups = groupBy(entries, seriesName);
  return (step, part) => {
    const series = groups.get(seriesName(seriesFields(step, part)));
    return series ? newestOf(series) : [];
  };
}

function isStillFresh(step, entry, date) {
  const age = (Date.parse(date) - Date.parse(entry.date)) / DAY_MS;
  // A day ahead is a time zone; more is a wrong clock, which must not put a test off.
  return age >= -1 && age < step.everyDays;
}

/** Whether the entry spares the worker this step today. */
export function standsInFor(step, entry, date) {
  if (!entry || step.ask === "visit") return false;
  if (!answersStep(step, entry.value)) return false;
  if (step.type === "reading" && isImplausible(step, entry.value)) return false;
  if (step.ask === "once") return true;
  // "Filter rinsed? No" leaves the task due.
  return isStillFresh(step, entry, date) && !isProblemAnswer(step, entry.value);
}

const entersMemory = ({ step, state, value, done, cantDo, implausible }) =>
  state === "asked" &&
  step.type !== "parts" &&
  value !== null &&
  done &&
  !cantDo &&
  !implausible &&
  !step.identifiesWorker &&
  (step.ask !== "visit" || ALWAYS_REMEMBERED.includes(step.type));

export const memoryFromVisit = (evaluation, { visitId, at, date }) =>
  evaluation.items.filter(entersMemory).map(({ step, part, value }) => ({
    ...seriesFields(step, part),
    value: isRememberedAsDone(step) ? true : value,
    at,
    date,
    visitId,
  }));

/** The least basis that gives this evaluation's record again. */
export const reliedBasis = ({ items }) => ({
  parts: items.flatMap((item) => item.parts ?? []),
  memory: items.flatMap((item) => item.remembered ?? []),
});
