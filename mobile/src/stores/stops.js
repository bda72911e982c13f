// What a worker does to a stop, from any screen.
import {
  attachPosition,
  completeJob,
  skipJob,
  startJob,
} from "@/services/database";
import {
  interruptedVisitId,
  workingDay,
} from "@/services/database/queries/working";
import { currentPosition } from "@/services/device/location";
import { openDirections } from "@/services/device/maps";
import log from "@/utils/log";
import toast from "@/utils/toast";
import { read, run, useLiveQuery } from "./data";
import { useToday } from "./today";

export const useWorkingDay = () =>
  useLiveQuery(workingDay, { date: useToday() }, { keepPrevious: true });

export const findInterruptedVisit = () => read(interruptedVisitId);

async function stampPosition({ id, status }) {
  const position = await currentPosition();
  if (position) await run(attachPosition, { visitId: id, status, position });
}

/** The change is saved at once, and its position follows if one comes. */
async function transition(operation, input) {
  const asked = new Date().toISOString();
  const visit = await run(operation, input);
  // Opening a visit again, perhaps miles away, must not stamp its start.
  if (visit[`${visit.status}At`] >= asked) {
    stampPosition(visit).catch(() => log.warn("position.failed", visit.id));
  }
  return visit;
}

export const startStop = (jobId) => transition(startJob, { jobId });

export const completeVisit = (visitId) => transition(completeJob, { visitId });

/** `target` is {jobId} or {visitId}. */
export const skipStop = (target, reason) =>
  transition(skipJob, { ...target, reason });

export async function navigateTo(site) {
  if (!(await openDirections(site))) {
    toast("No maps app opened. Install one, or go by the address.", "red");
  }
}
