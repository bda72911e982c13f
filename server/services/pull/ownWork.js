import { digestOf, pickFields } from "../../../rules/index.js";

/**
 * Takes out of a page what follows from the caller's own finished visits, which
 * their phone can work out: each visit, its job and its site's memory. The
 * digest tells the phone whether it got exactly these rows.
 */
export function takeOwnWork(page, { userId }) {
  const stops = (page.lists().visits ?? [])
    .filter((visit) => visit.userId === userId && visit.isRecord)
    .map((visit) => ({
      visit,
      job: page.get("jobs", visit.jobId),
      memory: page.get("siteMemories", visit.siteId),
    }))
    .filter(({ job, memory }) => job && memory);
  if (stops.length === 0) return undefined;
  for (const { visit, job, memory } of stops) {
    page.remove("visits", visit.id);
    page.remove("jobs", job.id);
    page.remove("siteMemories", memory.id);
  }
  return {
    jobs: stops.map(({ job }) =>
      pickFields(job, ["id", "version", "updatedAt"]),
    ),
    digest: digestOf(stops),
  };
}
