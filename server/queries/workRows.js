// Reads and writes rows of the work tables in sets, with JSON and booleans
// turned to and from what both engines store.

/** In the order that their foreign keys need them written. */
export const WORK_TABLES = {
  customers: {},
  sites: {},
  siteParts: {},
  siteFacts: { json: ["entry"] },
  siteMemories: { json: ["entries", "recentVisits"] },
  templateVersions: { json: ["content"], booleans: ["archived"] },
  jobs: { booleans: ["deletedWithSite"] },
  jobHolders: {},
  visits: {
    json: [
      "startedPosition",
      "completedPosition",
      "skippedPosition",
      "basis",
      "conflicts",
      "flags",
      "remembered",
    ],
    booleans: ["isRecord"],
  },
  results: { json: ["answer"], booleans: ["outOfRange", "late"] },
  photos: { booleans: ["late"] },
};

// Keeps a statement under both engines' limits on parameters.
const CHUNK = 500;

export function* chunks(list) {
  for (let start = 0; start < list.length; start += CHUNK) {
    yield list.slice(start, start + CHUNK);
  }
}

export function decodeRows(table, rows) {
  const { json = [], booleans = [] } = WORK_TABLES[table];
  for (const row of rows) {
    for (const column of json) row[column] &&= JSON.parse(row[column]);
    for (const column of booleans) row[column] = row[column] === 1;
  }
  return rows;
}

function encodeRow(table, columns, row) {
  const { json = [], booleans = [] } = WORK_TABLES[table];
  const stored = {};
  for (const column of columns) {
    const value = row[column] ?? null;
    if (booleans.includes(column)) stored[column] = value ? 1 : 0;
    else if (json.includes(column))
      stored[column] = value && JSON.stringify(value);
    else stored[column] = value;
  }
  return stored;
}

/** `narrow` adds further conditions to the query. */
export async function rowsWhere(db, table, column, values, narrow = (q) => q) {
  const found = [];
  for (const chunk of chunks([...new Set(values)])) {
    found.push(
      await narrow(
        db.selectFrom(table).selectAll().where(column, "in", chunk),
      ).execute(),
    );
  }
  return decodeRows(table, found.flat());
}

/** Each row must be whole: a column that it lacks is stored as null. */
export async function saveRows(db, table, rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const replacements = (eb) =>
    Object.fromEntries(
      columns
        .filter((column) => column !== "id")
        .map((column) => [column, eb.ref(`excluded.${column}`)]),
    );
  for (const chunk of chunks(rows)) {
    await db
      .insertInto(table)
      .values(chunk.map((row) => encodeRow(table, columns, row)))
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet(replacements)
          .whereRef(`${table}.workspaceId`, "=", "excluded.workspaceId"),
      )
      .execute();
  }
}
