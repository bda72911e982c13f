import { fromByteArray } from "base64-js";
import {
  noteFailure,
  noteUploaded,
  queuedUploads,
} from "../database/deliveries.js";
import { imageTypeOf } from "../database/imageType.js";
import { photoBytes } from "../database/queries/visits.js";
import { noteStamp, seenStamps } from "../database/restore.js";
import { unreachable } from "../http/errors.js";
import { withHistory } from "./history.js";

const TIMEOUT_MS = 120_000;

// Refusals that say nothing against the photo itself.
const PASSING = [401, 404, 408, 429];

async function upload(link, id) {
  const { db, client, signal } = link;
  const bytes = await db.read(photoBytes, { photoId: id });
  if (!bytes) return;
  const seen = await db.read(seenStamps);
  const reply = await withHistory(link, seen, (params) =>
    client.post(`/photos/${id}`, undefined, {
      params,
      bytes,
      contentType: imageTypeOf(bytes),
      timeout: TIMEOUT_MS,
      signal,
    }),
  );
  if (typeof reply?.remoteUrl !== "string") throw unreachable();
  await db.write(async (tx) => {
    await noteUploaded(tx, { ...reply, id });
    await noteStamp(tx, "upload", reply.stamp);
  });
}

/** Answers whether the photo is still to be tried again. */
async function noteUploadError({ db, countsAsAttempt }, id, error) {
  if (error.code === "photo_deleted") {
    await db.write(noteUploaded, { id });
    return false;
  }
  if (!countsAsAttempt(error)) throw error;
  const isFinal = error.kind === "refused" && !PASSING.includes(error.status);
  await db.write(noteFailure, {
    table: "uploads",
    ids: [id],
    message: error.message,
    state: isFinal ? "rejected" : "queued",
  });
  return !isFinal;
}

/** Tries each photo once; unless `full`, only those not tried before. */
export async function uploadPhotos(link, { full }) {
  let waiting = false;
  for (const { id, attempts } of await link.db.read(queuedUploads)) {
    if (!full && attempts > 0) continue;
    try {
      await upload(link, id);
    } catch (error) {
      if (await noteUploadError(link, id, error)) waiting = true;
    }
  }
  return { waiting };
}

/** A data URI, so that no readable copy is left in the system's image cache. */
export async function photoUri({ db, client }, { id, remoteUrl }) {
  let bytes = await db.read(photoBytes, { photoId: id });
  if (!bytes && !remoteUrl) return null;
  bytes ??= await client.get(`/photos/${id}`, {
    as: "bytes",
    timeout: TIMEOUT_MS,
  });
  const type = imageTypeOf(bytes);
  if (!type) throw unreachable();
  return `data:${type};base64,${fromByteArray(bytes)}`;
}
