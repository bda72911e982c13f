import { isOffice } from "../../rules/index.js";
import { refusal } from "../errors.js";
import {
  findPhoto,
  findPhotoBytes,
  storePhotoBytes,
} from "../queries/photos.js";
import { currentRevision, inRevision } from "../queries/revisions.js";
import { senderOf } from "./sender.js";
import { photoUrl } from "./views.js";

/** How a file of each accepted type begins. */
export const PHOTO_TYPES = {
  "image/jpeg": Buffer.from("ffd8ff", "hex"),
  "image/png": Buffer.from("89504e470d0a1a0a", "hex"),
};

export async function receivePhoto({ db, now }, caller, file) {
  const { id, contentType, bytes } = file;
  const known = await findPhoto(db, id);
  if (known?.userId !== caller.userId) throw refusal("photo_unknown");
  const { workspaceId } = known;
  const sender = await senderOf(db, caller, { workspaceId, now: now() });
  if (sender.shutOut) throw refusal("no_workspace");
  const start = PHOTO_TYPES[contentType];
  if (!start.equals(bytes.subarray(0, start.length))) {
    throw refusal("photo_unreadable");
  }

  await inRevision(db, workspaceId, async (trx, rev) => {
    // Read again under the lock, so that a delete beats a late upload.
    const photo = await findPhoto(trx, id);
    if (photo.deletedAt) throw refusal("photo_deleted");
    if (photo.receivedAt) return { changed: false };
    await storePhotoBytes(trx, {
      ...file,
      rev,
      receivedAt: now().toISOString(),
    });
    return { changed: true };
  });
  const { stamp } = await currentRevision(db, workspaceId);
  return { remoteUrl: photoUrl(id), acceptedAt: now().toISOString(), stamp };
}

export async function readPhoto({ db }, { userId, membership }, id) {
  const photo = await findPhoto(db, id);
  const allowed =
    photo?.workspaceId === membership.workspaceId &&
    (isOffice(membership.role) || photo.userId === userId);
  const file = allowed && (await findPhotoBytes(db, id));
  if (!file) throw refusal("photo_unknown");
  return file;
}
