/** The photo's row, with the `userId` of the person who took it. */
export const findPhoto = (db, id) =>
  db
    .selectFrom("photos")
    .innerJoin("visits", "visits.id", "photos.visitId")
    .selectAll("photos")
    .select("visits.userId")
    .where("photos.id", "=", id)
    .executeTakeFirst();

export async function storePhotoBytes(db, { rev, receivedAt, ...file }) {
  await db.insertInto("photoBytes").values(file).execute();
  await db
    .updateTable("photos")
    .set({ rev, receivedAt })
    .where("id", "=", file.id)
    .execute();
}

export const findPhotoBytes = (db, id) =>
  db
    .selectFrom("photoBytes")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();

export const deletePhotoBytes = (db, id) =>
  db.deleteFrom("photoBytes").where("id", "=", id).execute();
