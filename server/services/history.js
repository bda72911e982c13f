// Whether this database is still the one that a phone last spoke to.
import { subDays } from "date-fns";
import { refusal } from "../errors.js";
import { deleteReceipts } from "../queries/receipts.js";
import {
  deleteStamps,
  isStampedBefore,
  unknownStamps,
} from "../queries/stamps.js";

// A phone sends old work again only while its stamps can be checked, so each
// step here outlasts the one before: a receipt is there whenever it is needed.
const DAYS_CHECKED = 120;
const DAYS_KEPT = 180;

/** `seen` holds the stamps of the newest revisions that the caller was told of. */
export async function requireHistory({ db, now }, seen = []) {
  const oldest = subDays(now(), DAYS_CHECKED);
  const checked = seen.filter((stamp) => !isStampedBefore(stamp, oldest));
  if ((await unknownStamps(db, checked)).length > 0) {
    throw refusal("server_restored");
  }
}

export async function pruneHistory({ db, now }) {
  const oldest = subDays(now(), DAYS_KEPT);
  await deleteStamps(db, oldest);
  await deleteReceipts(db, oldest.toISOString());
}
