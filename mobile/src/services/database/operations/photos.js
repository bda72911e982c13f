import { toByteArray } from "base64-js";
import { LIMITS } from "../../../../../rules/index.js";
import { imageTypeOf } from "../imageType.js";
import { record, recordInstead, untried } from "../outbox.js";
import { Refusal } from "../refusal.js";
import { clearAnswer, saveAnswer } from "./answers.js";
import { openVisit, requireRoom, rowsInSlot, slotOf } from "./openVisit.js";

function decode(base64) {
  // Android wraps its base64 into lines.
  const bytes = toByteArray(base64.replace(/^data:[^,]*,|\s/g, ""));
  if (!imageTypeOf(bytes)) {
    throw new Refusal("invalid", "A photo must be a JPEG or a PNG.");
  }
  if (bytes.length > LIMITS.photoBytes) {
    throw new Refusal("invalid", "This photo is too large. Take it again.");
  }
  return bytes;
}

export async function removePhotos(tx, visit, photos) {
  for (const photo of photos) {
    await tx.remove("photoBytes", "WHERE id = ?", [photo.id]);
    await tx.remove("uploads", "WHERE id = ?", [photo.id]);
    await recordInstead(tx, {
      entity: "photo",
      entityId: photo.id,
      op: "delete",
      payload: slotOf(visit, photo),
    });
  }
}

/** `base64` is a JPEG or a PNG, bare or as a data URI. Answers the saved row. */
export async function addPhoto(tx, { base64, width, height, ...slot }) {
  const visit = await openVisit(tx, slot.visitId);
  const taken = await rowsInSlot(tx, "photos", slot);
  if (taken.length >= LIMITS.photosPerStep) {
    throw new Refusal(
      "too_many_photos",
      `A step takes at most ${LIMITS.photosPerStep} photos.`,
    );
  }
  await requireRoom(tx, "photos", visit);
  const id = tx.newId();
  await tx.sql("INSERT INTO photoBytes (id, bytes) VALUES (?, ?)", [
    id,
    decode(base64),
  ]);
  await tx.put("uploads", { id, ...slotOf(visit, slot), ...untried(tx) });
  await record(tx, {
    entity: "photo",
    entityId: id,
    payload: { ...slotOf(visit, slot), width, height, takenAt: tx.now() },
  });
  return tx.get("photos", id);
}

export async function deletePhoto(tx, { photoId }) {
  const photo = await tx.get("photos", photoId);
  if (!photo) return;
  await removePhotos(tx, await openVisit(tx, photo.visitId), [photo]);
}

/**
 * Stores the ink and the name together. With no `base64` the ink stays as it
 * is, unless `erasesInk`. Answers the slot's `{results, photos}`.
 */
export async function saveSignature(tx, { signerName, erasesInk, ...ink }) {
  const { visitId, stepId, partId } = ink;
  const slot = { visitId, stepId, partId };
  if (ink.base64 || erasesInk) {
    const visit = await openVisit(tx, visitId);
    await removePhotos(tx, visit, await rowsInSlot(tx, "photos", slot));
  }
  if (ink.base64) await addPhoto(tx, ink);
  await (signerName
    ? saveAnswer(tx, { ...slot, answer: { signerName } })
    : clearAnswer(tx, slot));
  return {
    results: await rowsInSlot(tx, "results", slot),
    photos: await rowsInSlot(tx, "photos", slot),
  };
}
