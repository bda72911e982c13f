// A restored database gives out the same revision numbers again, but never the
// same stamps. Each begins with its time, so they sort by age.
import { randomBytes } from "node:crypto";

const timePart = (date) => date.getTime().toString(16).padStart(11, "0");

export const newStamp = () =>
  timePart(new Date()) + randomBytes(5).toString("hex");

export const isStampedBefore = (stamp, date) => stamp < timePart(date);

export const insertStamp = (db, stamp) =>
  db.insertInto("stamps").values({ stamp }).execute();

/** Those of the stamps that this database has no record of giving. */
export async function unknownStamps(db, stamps) {
  if (stamps.length === 0) return [];
  const rows = await db
    .selectFrom("stamps")
    .select("stamp")
    .where("stamp", "in", stamps)
    .execute();
  return stamps.filter((stamp) => !rows.some((row) => row.stamp === stamp));
}

/** A workspace's newest stays, however long it has been idle. */
export const deleteStamps = (db, before) =>
  db
    .deleteFrom("stamps")
    .where("stamp", "<", timePart(before))
    .where("stamp", "not in", db.selectFrom("workspaces").select("stamp"))
    .execute();
