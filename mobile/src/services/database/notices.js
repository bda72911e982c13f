import { CONFLICTS } from "../../../../rules/index.js";
import { jobStop } from "./queries/stops.js";

const MESSAGES = {
  ...CONFLICTS,
  withdrawn:
    "The office took this job off your route. Your work on it is kept and sent.",
};

/** One for each job and cause. It names the customer, as the job may soon go. */
export async function addNotice(tx, { jobId, code, message }) {
  const id = `${jobId}/${code}`;
  if (await tx.get("notices", id)) return;
  const stop = await jobStop(tx, { jobId });
  await tx.put("notices", {
    id,
    jobId,
    code,
    message: MESSAGES[code] ?? message,
    customerName: stop?.customer?.name ?? null,
    at: tx.now(),
  });
}
