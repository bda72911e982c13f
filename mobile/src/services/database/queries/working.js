// What the Next job tab and the checklist read.
import { isFinished } from "../../../../../rules/index.js";
import { dayRoute, nextJob } from "./stops.js";
import { hasDownloaded } from "./syncStatus.js";
import { lastAnswer, loadVisit, openVisits, visitDrafts } from "./visits.js";

/** The draft that a visit holds while its checklist is on screen. */
export const ON_SCREEN = "onScreen";

/** `strays` are visits in progress that the route no longer leads to. */
export async function workingDay(tx, { date }) {
  const next = await nextJob(tx, { date });
  const route = await dayRoute(tx, { date });
  const begun = await openVisits(tx);
  return {
    next,
    route,
    done: route.filter(({ job }) => isFinished(job)),
    strays: begun.filter(({ visit }) => visit.id !== next?.visit?.id),
    downloaded: await hasDownloaded(tx),
  };
}

/** The visit whose checklist was on screen when the app was ended. */
export async function interruptedVisitId(tx) {
  const draft = await tx.first("drafts", "WHERE data ->> 'name' = ?", [
    ON_SCREEN,
  ]);
  return draft?.visitId ?? null;
}

/** A visit with its drafts, and this worker's last answers to its steps. */
export async function visitToWork(tx, { visitId }) {
  const loaded = await loadVisit(tx, { visitId });
  const lastAnswers = {};
  for (const step of loaded.template.steps) {
    if (step.offerLast || step.type === "materials") {
      lastAnswers[step.key] = await lastAnswer(tx, step);
    }
  }
  return { ...loaded, lastAnswers, drafts: await visitDrafts(tx, { visitId }) };
}
