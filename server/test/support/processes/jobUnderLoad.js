// One job's writes from planning to its photo, and how to find each afterwards.
import { randomBytes, randomUUID } from "node:crypto";
import { item, today } from "../work.js";

const PHOTO_BYTES = 200_000;

/**
 * Requests in order, as `{who, items}` or `{who, photoId, bytes}`.
 * The job gains a version with each write, so one applied twice shows.
 */
export function planJob({ worker }) {
  const [jobId, customerId, siteId, templateId, noteId, shotId] = Array.from(
    { length: 6 },
    () => randomUUID(),
  );
  const steps = [
    { id: noteId, type: "note", label: "Notes" },
    { id: shotId, type: "photo", label: "After photo" },
  ];
  const job = (payload) => item("job", jobId, payload);
  const photo = item("photo", randomUUID(), { jobId, stepId: shotId });
  const note = { jobId, stepId: noteId, text: randomUUID() };
  const planning = [
    item("customer", customerId, { name: "Ada Marsh" }),
    item("site", siteId, { customerId, address: "12 Heron Way" }),
    item("template", templateId, { name: "Pool check", steps }),
    job({ siteId, templateId, assigneeId: worker.user.id, date: today() }),
  ];
  const bytes = randomBytes(PHOTO_BYTES).fill("ffd8ff", 0, 3, "hex");
  return {
    jobId,
    requests: [
      { who: "owner", items: planning },
      { who: "owner", items: [job({ routeOrder: 1 }), job({ routeOrder: 2 })] },
      { who: "worker", items: [job({ status: "started" }), photo] },
      { who: "worker", photoId: photo.entityId, bytes },
      { who: "worker", items: [item("stepResult", randomUUID(), note)] },
      { who: "worker", items: [job({ status: "completed" })] },
    ],
  };
}

const LISTS = {
  customer: "customers",
  site: "sites",
  template: "templates",
  job: "jobs",
  stepResult: "results",
  photo: "photos",
};

/** Counts the job's writes that the server lacks, and those that it has twice. */
export async function auditJob({ jobId, requests }, get) {
  const { body: held } = await get(`/jobs/${jobId}`);
  const items = requests.flatMap((request) => request.items ?? []);
  const rowOf = ({ entity, entityId }) =>
    held[LISTS[entity]]?.find(({ id }) => id === entityId);
  const isMissing = (sent) =>
    !rowOf(sent) || rowOf(sent).text !== sent.payload.text;

  const jobWrites = items.filter(({ entity }) => entity === "job");
  const surplus = (rowOf(jobWrites[0])?.version ?? 0) - jobWrites.length;
  const others = items.filter(({ entity }) => entity !== "job");
  const { photoId, bytes } = requests.find((request) => request.bytes);
  const { body: stored } = await get(`/photos/${photoId}`);
  const hasBytes = Buffer.isBuffer(stored) && stored.equals(bytes);
  return {
    lost:
      others.filter(isMissing).length +
      Math.max(0, -surplus) +
      (hasBytes ? 0 : 1),
    doubled: Math.max(0, surplus),
  };
}
