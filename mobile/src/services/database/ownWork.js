import { digestOf, visitId } from "../../../../rules/index.js";
import { siteMemory } from "./queries/visits.js";

async function stopAsSent(tx, serverFields) {
  const job = await tx.get("jobs", serverFields.id);
  if (!job) return null;
  const id = visitId({ jobId: job.id, run: job.run, userId: tx.userId });
  const visit = await tx.get("visits", id);
  if (!visit) return null;
  return {
    visit: { ...visit, provisional: undefined },
    job: { ...job, ...serverFields },
    memory: await siteMemory(tx, visit),
  };
}

/**
 * Puts back the rows that an abridged page leaves out, from the phone's own
 * work. Null unless they come out exactly as the server has them.
 */
export async function withOwnWork(tx, { ownWork, ...page }) {
  const stops = [];
  for (const job of ownWork.jobs) stops.push(await stopAsSent(tx, job));
  if (digestOf(stops) !== ownWork.digest) return null;
  const plus = (rows = [], name) => [
    ...rows,
    ...stops.map((stop) => stop[name]),
  ];
  return {
    ...page,
    visits: plus(page.visits, "visit"),
    jobs: plus(page.jobs, "job"),
    siteMemories: plus(page.siteMemories, "memory"),
  };
}
