// Whole databases, copied table by table from either engine to either.
import { sql, SqliteAdapter } from "kysely";

// A page must fit in memory, and in one statement's parameters.
const rowsInPage = (table) => (table === "photoBytes" ? 10 : 500);

export const isSqlite = (db) =>
  db.getExecutor().adapter instanceof SqliteAdapter;

/**
 * Each table's name and the columns of its key, read from a SQLite database.
 * They are in the order that they were made, which puts parents first.
 */
export async function describeTables(sqlite) {
  const { rows } = await sql`
    select tables.name, json_group_array(columns.name order by pk) as key
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and tables.name not like 'kysely%' and pk > 0
    group by tables.name order by tables.rowid`.execute(sqlite);
  return rows.map(({ name, key }) => ({ name, key: JSON.parse(key) }));
}

async function* pagesOf(db, { name, key }) {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const first = db
    .selectFrom(name)
    .selectAll()
    .orderBy(sql`${columns}`)
    .limit(rowsInPage(name));
  let rows = await first.execute();
  while (rows.length > 0) {
    yield rows;
    const last = sql.join(key.map((column) => rows.at(-1)[column]));
    rows = await first.where(sql`(${columns}) > (${last})`).execute();
  }
}

async function emptyTables(trx, names) {
  if (isSqlite(trx)) {
    for (const name of names.toReversed()) await trx.deleteFrom(name).execute();
  } else {
    // A delete would search the children's dead rows once for each parent.
    const tables = sql.join(names.map((name) => sql.table(name)));
    await sql`truncate ${tables}`.execute(trx);
  }
}

/** Makes `to` hold just what `from` does, or fails and leaves it as it was. */
export const replaceTables = ({ from, to, tables }) =>
  to.transaction().execute(async (trx) => {
    await emptyTables(
      trx,
      tables.map(({ name }) => name),
    );
    for (const table of tables) {
      for await (const rows of pagesOf(from, table)) {
        await trx.insertInto(table.name).values(rows).execute();
      }
    }
  });

/** Lets `read` see one moment of a PostgreSQL database, and holds up no writer. */
export const inSnapshot = (postgres, read) =>
  postgres
    .transaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only")
    .execute(read);

/** The migrations that have run. A database that is not ours has none. */
export async function schemaOf(db) {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(({ name }) => name === "installation")) return [];
  const rows = await db
    .selectFrom("kysely_migration")
    .select("name")
    .orderBy("name")
    .execute();
  return rows.map(({ name }) => name);
}
