// How the office lays out routes: the days in view, order, and copies.
import {
  addDays,
  differenceInCalendarDays,
  format,
  parseISO,
  startOfISOWeek,
} from "date-fns";
import { z } from "zod";
import { jobSchema } from "./changes.js";
import { day, uuid } from "./fields.js";
import { derivedId } from "./ids.js";

export const DAYS_IN_VIEW = {
  worker: { back: 7, ahead: 14 },
  office: { back: 30, ahead: 60 },
};

/** The date in this machine's own time zone. */
export const localDay = (date) => format(date, "yyyy-MM-dd");

export const dayAfter = (date, days) => localDay(addDays(parseISO(date), days));

/** The days whose jobs a phone holds, on a given day. */
export function windowAround(today, office) {
  const { back, ahead } = DAYS_IN_VIEW[office ? "office" : "worker"];
  return { from: dayAfter(today, -back), to: dayAfter(today, ahead) };
}

/** Monday to Sunday. */
export function weekOf(date) {
  const from = localDay(startOfISOWeek(parseISO(date)));
  return { from, to: dayAfter(from, 6) };
}

/** A job on any other day would leave the phone at its next sync, unseen. */
function planningDayProblem(date, today) {
  const { from, to } = windowAround(today, true);
  const { back, ahead } = DAYS_IN_VIEW.office;
  if (date < from) return `Choose a day in the last ${back} days, or later`;
  return date > to ? `Choose a day in the next ${ahead} days` : null;
}

// The checklist's version and the route's numbering follow from what is chosen.
const chosenJob = jobSchema
  .pick({ date: true, windowStart: true, windowEnd: true })
  .extend({
    siteId: z.guid("Choose a site"),
    templateId: z.guid("Choose a checklist"),
    assigneeId: z.guid("Choose a worker"),
  });

/** `faultsOf(values)` answers a message, or nothing, for each field. */
const refined = (schema, faultsOf) =>
  schema.superRefine((values, context) => {
    for (const [field, message] of Object.entries(faultsOf(values))) {
      if (message) context.addIssue({ code: "custom", path: [field], message });
    }
  });

/** `heldDate` is the date that the job has already, which may always stay. */
export const jobFormSchema = ({ today, heldDate }) =>
  refined(chosenJob, ({ date, windowStart, windowEnd }) => ({
    date: date !== heldDate && planningDayProblem(date, today),
    windowEnd:
      windowStart &&
      windowEnd &&
      windowEnd <= windowStart &&
      "The window must end after it starts",
  }));

const move = z.object({ assigneeId: uuid.nullable(), date: day.nullable() });

function moveTargetProblem({ assigneeId, date }, needsWorker) {
  if (assigneeId) return null;
  if (needsWorker) return "Choose a worker who is still in the company";
  return !date && "Choose a worker, a day or both";
}

/** With `needsWorker`, a stop belongs to someone who is no longer a member. */
export const moveFormSchema = ({ today, needsWorker }) =>
  refined(move, ({ assigneeId, date }) => ({
    assigneeId: moveTargetProblem({ assigneeId, date }, needsWorker),
    date: date && planningDayProblem(date, today),
  }));

/** The `{id, routeOrder}` changes that put `job` at `place` (from 0) in `route`. */
export function placeInRoute(route, job, place) {
  const placed = route.filter(({ id }) => id !== job.id);
  placed.splice(place, 0, job);
  return placed.flatMap(({ id, routeOrder }, at) =>
    routeOrder === at + 1 ? [] : { id, routeOrder: at + 1 },
  );
}

/**
 * The days `from` and `to` that a copy of `date`'s "day" or "week" reads, and the
 * `days` that it moves them by to reach `target`.
 */
export function copyRange({ span, date, target, today }) {
  const spanOf = (one) =>
    span === "week" ? weekOf(one) : { from: one, to: one };
  const [source, landing] = [date, target].map(spanOf);
  const days = differenceInCalendarDays(
    parseISO(landing.from),
    parseISO(source.from),
  );
  const problem =
    (days <= 0 && `Choose a later ${span}`) ||
    (planningDayProblem(source.from, today) &&
      `This phone no longer holds all of that ${span}. Copy a later one`) ||
    planningDayProblem(landing.from, today);
  return { ...source, days, problem };
}

/** Every phone that copies a job by the same number of days makes the same job. */
export const copyId = (job, days) => derivedId("copy", job.id, days);

const keyOfWork = ({ date, siteId, templateId }) =>
  `${date}/${siteId}/${templateId}`;

/**
 * What copying `jobs` forward by `days` adds, and how many are left out, by reason.
 * `standing` are the jobs on the days copied to, and `madeIds` the copies that
 * were made before, wherever they are now.
 */
export function planCopies({ jobs, days, today, standing, madeIds, ...live }) {
  const ids = new Set(jobs.map((job) => copyId(job, days)));
  const unmatched = new Map();
  for (const key of standing.filter(({ id }) => !ids.has(id)).map(keyOfWork)) {
    unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  }

  function takeMatch(copy) {
    const left = unmatched.get(keyOfWork(copy)) ?? 0;
    if (left > 0) unmatched.set(keyOfWork(copy), left - 1);
    return left > 0;
  }

  function reasonToLeaveOut(copy) {
    if (madeIds.has(copy.id) || takeMatch(copy)) return "alreadyThere";
    if (!live.siteIds.has(copy.siteId)) return "siteDeleted";
    if (!live.templateIds.has(copy.templateId)) return "checklistArchived";
    if (copy.date < today) return "inThePast";
    return planningDayProblem(copy.date, today) && "tooFarAhead";
  }

  const copies = [];
  const leftOut = {};
  for (const job of jobs) {
    const { siteId, templateId, assigneeId, windowStart, windowEnd } = job;
    const copy = {
      id: copyId(job, days),
      date: dayAfter(job.date, days),
      ...{ siteId, templateId, assigneeId, windowStart, windowEnd },
    };
    const reason = reasonToLeaveOut(copy);
    if (reason) leftOut[reason] = (leftOut[reason] ?? 0) + 1;
    else copies.push(copy);
  }
  return { copies, leftOut };
}
