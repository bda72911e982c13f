// How the office lays out routes: the days in view, order, and copies.
import { addDays, format, parseISO, startOfISOWeek } from "date-fns";
import { jobSchema } from "./changes.js";
import { derivedId } from "./ids.js";

const DAYS_IN_VIEW = {
  worker: { back: 7, ahead: 14 },
  office: { back: 30, ahead: 60 },
};

const asDay = (date) => format(date, "yyyy-MM-dd");

export const dayAfter = (day, days) => asDay(addDays(parseISO(day), days));

/** The days whose jobs a phone holds, on a given day. */
export function windowAround(day, office) {
  const { back, ahead } = DAYS_IN_VIEW[office ? "office" : "worker"];
  return { from: dayAfter(day, -back), to: dayAfter(day, ahead) };
}

/** Monday to Sunday. */
export function weekOf(day) {
  const from = asDay(startOfISOWeek(parseISO(day)));
  return { from, to: dayAfter(from, 6) };
}

/** A job on any other day would leave the phone at its next sync, unseen. */
export function planningDayProblem(date, today) {
  const { from, to } = windowAround(today, true);
  const { back, ahead } = DAYS_IN_VIEW.office;
  if (date < from) return `Choose a day in the last ${back} days, or later`;
  return date > to ? `Choose a day in the next ${ahead} days` : null;
}

/** `heldDate` is the date that the job has already, which may always stay. */
export const jobFormSchema = ({ today, heldDate }) =>
  jobSchema.superRefine(({ date, windowStart, windowEnd }, context) => {
    const complain = (field, message) =>
      context.addIssue({ code: "custom", path: [field], message });
    const problem = date !== heldDate && planningDayProblem(date, today);
    if (problem) complain("date", problem);
    if (windowStart && windowEnd && windowEnd <= windowStart) {
      complain("windowEnd", "The window must end after it starts");
    }
  });

/** The `{id, routeOrder}` changes that put `job` at `place` (from 0) in `route`. */
export function placeInRoute(route, job, place) {
  const placed = route.filter(({ id }) => id !== job.id);
  placed.splice(place, 0, job);
  return placed.flatMap(({ id, routeOrder }, at) =>
    routeOrder === at + 1 ? [] : { id, routeOrder: at + 1 },
  );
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
