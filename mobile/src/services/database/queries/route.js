// What the Route tab and Job detail read.
import { dayRoute, jobStop, nextJob, unfinishedStops } from "./stops.js";
import { hasDownloaded } from "./syncStatus.js";
import { siteMemory } from "./visits.js";

/** `stops` have their `number` and `isNext`. `earlier` ones show with today's only. */
export async function routeOfDay(tx, { date, today }) {
  const next = await nextJob(tx, { date: today });
  const stops = await dayRoute(tx, { date });
  return {
    date,
    stops: stops.map((stop, index) => ({
      ...stop,
      number: index + 1,
      isNext: stop.job.id === next?.job.id,
    })),
    earlier: date === today ? await unfinishedStops(tx, { date }) : [],
    downloaded: await hasDownloaded(tx),
  };
}

/** For each of `dates`, the sites on this user's route. */
export async function sitesOfDays(tx, { dates }) {
  const days = [];
  for (const date of dates) {
    days.push((await dayRoute(tx, { date })).map(({ site }) => site));
  }
  return days;
}

/** A stop with its site's `recentVisits`, or null once the job has left the phone. */
export async function jobDetail(tx, { jobId }) {
  const stop = await jobStop(tx, { jobId });
  if (!stop) return null;
  const { recentVisits } = await siteMemory(tx, { siteId: stop.job.siteId });
  return { ...stop, recentVisits };
}
