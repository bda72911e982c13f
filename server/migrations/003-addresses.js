// The geocoder's public addresses. They belong to no workspace.

const required = (column) => column.notNull();
const WORDS = ["house", "town", "region", "postcode", "unit"];

export async function up(db) {
  await WORDS.reduce(
    (table, name) => table.addColumn(name, "text", required),
    db.schema.createTable("addresses"),
  )
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    // The pin is part of the key, so that two houses which a file does not tell
    // apart stay two, and a look-up sees that it can't choose.
    .addPrimaryKeyConstraint("oneAddress", [...WORDS, "lat", "lng"])
    .execute();
}
