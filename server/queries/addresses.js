import { chunks } from "./workRows.js";

export const addressesOfHouses = (db, houses) =>
  db.selectFrom("addresses").selectAll().where("house", "in", houses).execute();

export const hasAddresses = async (db) =>
  Boolean(
    await db.selectFrom("addresses").select("lat").limit(1).executeTakeFirst(),
  );

export const deleteAddresses = (db) => db.deleteFrom("addresses").execute();

/** Gives how many of the rows were new. */
export async function insertAddresses(db, rows) {
  let added = 0;
  for (const chunk of chunks(rows)) {
    const { numInsertedOrUpdatedRows } = await db
      .insertInto("addresses")
      .values(chunk)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    added += Number(numInsertedOrUpdatedRows);
  }
  return added;
}

export const pinlessSites = (db) =>
  db
    .selectFrom("sites")
    .select(["id", "workspaceId", "address"])
    .where("lat", "is", null)
    .where("deletedAt", "is", null)
    .execute();

/** Does nothing, and gives false, if the site has since been moved or pinned. */
export async function pinSite(trx, { id, address }, changes) {
  const { numUpdatedRows } = await trx
    .updateTable("sites")
    .set(changes)
    .where("id", "=", id)
    .where("address", "=", address)
    .where("lat", "is", null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
