import { PURGED_NAME } from "../accounts.js";
import { finishedAtOf } from "../visits.js";
import { lateAnswers, readVisit } from "./record.js";

/** `provisional` is a phone's mark on a finish that the server has not ruled on. */
export const isJobRecord = (visit, job) =>
  visit.run === job?.run && Boolean(visit.isRecord || visit.provisional);

const timeOf = (visit) => finishedAtOf(visit) ?? visit.startedAt ?? "";

/**
 * One visit to a job, with the job's others beside it. `lists` are those of
 * `GET /jobs/{id}`. With no `visitId` it is the record, or else the latest.
 */
export function reviewOf({ lists, members, visitId }) {
  const where = (list, field, value) =>
    (lists[list] ?? []).filter((row) => row[field] === value);
  const [job] = lists.jobs;
  const visits = where("visits", "jobId", job.id).sort(
    (a, b) =>
      isJobRecord(b, job) - isJobRecord(a, job) ||
      b.run - a.run ||
      (timeOf(a) < timeOf(b) ? 1 : -1),
  );
  const visit = visits.find(({ id }) => id === visitId) ?? visits[0];
  const [site] = where("sites", "id", (visit ?? job).siteId);
  const [customer] = where("customers", "id", site?.customerId);
  const [template] = where("templates", "versionId", visit?.templateVersionId);
  if (!template) return { job, site, customer, visit: null };

  const rows = {
    visit,
    template,
    results: where("results", "visitId", visit.id),
    photos: where("photos", "visitId", visit.id),
    parts: where("siteParts", "siteId", visit.siteId),
    memory: where("siteMemories", "id", visit.siteId)[0]?.entries,
  };
  const workerOf = ({ userId }) =>
    workerName(members.find((member) => member.userId === userId));
  return {
    job,
    site,
    customer,
    visit,
    template,
    worker: workerOf(visit),
    evaluation: readVisit(rows),
    late: lateAnswers(rows),
    others: visits
      .filter((other) => other !== visit)
      .map((other) => ({ visit: other, worker: workerOf(other) })),
  };
}

export const workerName = (member) => member?.displayName || PURGED_NAME;
