import { describeConflict } from "../../../../rules/index.js";
import { jobStop } from "./queries/stops.js";

/** One for each job and cause. It names the customer, as the job may soon go. */
export async function addNotice(tx, { jobId, code, message }) {
  const id = `${jobId}/${code}`;
  if (await tx.get("notices", id)) return;
  // The server's own reason says more than "withdrawn", and takes its place.
  const ofJob = "WHERE data ->> 'jobId' = ?";
  if (code === "withdrawn" && (await tx.first("notices", ofJob, [jobId])))
    return;
  await tx.remove("notices", "WHERE id = ?", [`${jobId}/withdrawn`]);
  const stop = await jobStop(tx, { jobId });
  await tx.put("notices", {
    id,
    jobId,
    code,
    message: describeConflict(code) ?? message,
    customerName: stop?.customer?.name ?? null,
    at: tx.now(),
  });
}
