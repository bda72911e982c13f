import { finishedAtOf, isFinished } from "@rules";
import { dayAndTime } from "@/utils/dates";
import { SkipForward } from "../icons";
import Notice from "../Notice";

/** Why a job can't be started, if it can't. */
export default function Standing({ job, visit }) {
  if (isFinished(job)) {
    const at = finishedAtOf(job);
    const when = at ? ` ${dayAndTime(at)}` : "";
    return job.status === "completed" ? (
      <Notice tone="green" title={`Completed${when}`} />
    ) : (
      <Notice
        tone="amber"
        icon={SkipForward}
        title={`Skipped${when}`}
        message={job.skipReason}
      />
    );
  }
  if (!job.withdrawn && !job.deletedAt) return null;
  return (
    <Notice
      tone="amber"
      title="This job is no longer on your route"
      message={visit && "You can still finish it. Your work is kept and sent."}
    />
  );
}
