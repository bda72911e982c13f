import { isFinished, placeInRoute } from "../../../../../rules/index.js";
import { record } from "../outbox.js";
import { copyPlan } from "../queries/planning.js";
import { dayRoute } from "../queries/stops.js";
import { getOrRefuse } from "../refusal.js";
import { endOfRoute, newestVersionOf, saveJob, saveJobs } from "./records.js";

/** Puts a job at `place` (from 0) on its route. */
export async function placeJob(tx, { id, place }) {
  const job = await getOrRefuse(tx, "jobs", id);
  const route = (await dayRoute(tx, job)).map((stop) => stop.job);
  await saveJobs(tx, placeInRoute(route, job, place));
}

/** With no `place`, a job keeps its own, or goes last on a route that is new to it. */
export async function scheduleJob(tx, { place, ...fields }) {
  const job = await saveJob(tx, fields);
  if (place != null) await placeJob(tx, { id: job.id, place });
  return job;
}

/**
 * The stops go last on their new routes, in the order given. One that was finished
 * in the meantime stays with whoever did it. Answers how many moved.
 */
export async function moveJobs(tx, { ids, assigneeId, date }) {
  const jobs = await tx.byId("jobs", ids);
  const open = ids.filter((id) => jobs.has(id) && !isFinished(jobs.get(id)));
  const target = {
    assigneeId: assigneeId ?? undefined,
    date: date ?? undefined,
  };
  await saveJobs(
    tx,
    open.map((id) => ({ id, ...target })),
  );
  return open.length;
}

/** Answers how many jobs it added. */
export async function copyJobs(tx, input) {
  const { copies } = await copyPlan(tx, input);
  for (const { id, ...copy } of copies) {
    const payload = {
      ...copy,
      ...(await newestVersionOf(tx, copy.templateId)),
      routeOrder: await endOfRoute(tx, copy),
      insertOnly: true,
    };
    await record(tx, { entity: "job", entityId: id, payload });
  }
  return copies.length;
}

export const dismissSetup = (tx) =>
  tx.put("milestones", { id: "setupDismissed", at: tx.now() });
