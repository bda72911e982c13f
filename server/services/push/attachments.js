// What a push's reply says about rows, beside each item's verdict.
import { heldAmong } from "../../queries/holders.js";
import { rowsWhere } from "../../queries/workRows.js";
import { jobView, photoView } from "../views.js";

export async function attachConflictingJobs({ rows, sender }, entries) {
  if (sender.removed) return;
  const conflicting = entries.filter(
    ({ item, outcome }) =>
      item.entity === "job" && outcome.status === "conflict",
  );
  // A receipt vouches for an item's id, and not for the job that a replay names.
  const readable = await heldAmong(
    rows.trx,
    {
      workspaceId: sender.workspaceId,
      userId: sender.office ? undefined : sender.userId,
    },
    conflicting.map(({ item }) => item.entityId),
  );
  for (const { item, outcome } of conflicting) {
    if (readable.has(item.entityId)) {
      outcome.job = jobView(await rows.find("jobs", item.entityId));
    }
  }
}

/** Saves a phone from uploading again the photos that a backup held. */
export async function attachReceivedPhotos({ rows }, entries) {
  const repeats = entries.filter(
    ({ item, history }) => item.entity === "photo" && history?.repeated,
  );
  const photos = await rowsWhere(
    rows.trx,
    "photos",
    "id",
    repeats.map(({ item }) => item.entityId),
    (query) => query.where("workspaceId", "=", rows.workspaceId),
  );
  const urls = new Map(photos.map((row) => [row.id, photoView(row).remoteUrl]));
  for (const { item, history } of repeats) {
    history.remoteUrl = urls.get(item.entityId) ?? undefined;
  }
}
