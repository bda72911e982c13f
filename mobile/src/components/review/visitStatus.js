import { isFinished, isJobRecord } from "@rules";
import { Play, SkipForward } from "../icons";

const PILLS = {
  started: { text: "Started", tone: "neutral", icon: Play },
  skipped: { text: "Skipped", tone: "amber", icon: SkipForward },
  completed: { text: "Completed", tone: "green" },
};

export const visitStatus = ({ status }) => PILLS[status];

/** Whether the visit is the job's record and, if not, why. */
export function standingOf(visit, job) {
  if (visit.run < job.run) return "From before the job was reopened";
  if (isJobRecord(visit, job)) return "The job's record";
  if (isFinished(job)) return "Kept beside the job's record";
  return isFinished(visit)
    ? "Kept as evidence. The job is still open"
    : "Not finished yet";
}
