import { FAILURES_BEFORE_ERROR, UNSENT, unsentItems } from "../outbox.js";
import { stopsOf } from "./stops.js";

/** A photo counts once: as its row until that is sent, then as its bytes. */
export const AWAITING_BYTES = `${UNSENT} AND NOT EXISTS (
  SELECT 1 FROM outbox WHERE entityId = uploads.id AND +outbox.${UNSENT})`;

const isFailed = ({ state, attempts }) =>
  state === "rejected" || attempts >= FAILURES_BEFORE_ERROR;

/** False until today's route has come, which is not the same as having no jobs. */
export const hasDownloaded = async (tx) =>
  (await tx.get("milestones", "firstDownload")) !== null;

export async function syncStatus(tx) {
  const [{ pending, failed }] = await tx.sql(
    `SELECT count(*) AS pending,
            count(*) FILTER (WHERE state = 'rejected' OR attempts >= ?) AS failed
     FROM (SELECT state, attempts FROM outbox WHERE ${UNSENT}
           UNION ALL
           SELECT state, attempts FROM uploads WHERE ${AWAITING_BYTES})`,
    [FAILURES_BEFORE_ERROR],
  );
  const lastSuccess = await tx.get("syncState", "lastSuccess");
  return { pending, failed, lastSuccessAt: lastSuccess?.at ?? null };
}

async function withStops(tx, rows, jobIdOf) {
  const jobs = await tx.byId("jobs", rows.map(jobIdOf));
  const stops = await stopsOf(tx, [...jobs.values()]);
  const byJob = new Map(stops.map((stop) => [stop.job.id, stop]));
  return rows.map((row) => ({ ...row, stop: byJob.get(jobIdOf(row)) ?? null }));
}

const asQueueItem = ({ jobId, run, stepId, partId, ...upload }) => ({
  ...upload,
  entity: "photoBytes",
  entityId: upload.id,
  op: "upsert",
  lane: jobId,
  payload: { jobId, run, stepId, partId },
});

/** What is still to send, oldest first, each with `failed` and its job's `stop`. */
export async function syncQueue(tx) {
  const uploads = await tx.list(
    "uploads",
    `WHERE ${AWAITING_BYTES} ORDER BY seq`,
  );
  const items = [...(await unsentItems(tx)), ...uploads.map(asQueueItem)];
  return withStops(
    tx,
    items.map((item) => ({ ...item, failed: isFailed(item) })),
    ({ lane }) => lane,
  );
}

/** Newest first: `{id, jobId, code, message, customerName, at, stop}`. */
export const syncNotices = async (tx) =>
  withStops(
    tx,
    await tx.list("notices", "ORDER BY seq DESC"),
    ({ jobId }) => jobId,
  );
