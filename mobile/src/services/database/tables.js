// What a query or an operation reads and writes through. It notes the tables
// touched, so that a live query runs again only when it has to.
import { keyOf, PLAIN_TABLES, TABLES } from "./schema.js";

const TABLE_NAME = new RegExp(
  `\\b(${[...Object.keys(TABLES), ...PLAIN_TABLES].join("|")})\\b`,
  "g",
);

/** For `WHERE id IN ${LIST}`, with an array as the parameter. */
export const LIST = "(SELECT value FROM json_each(?))";

function upsertInto(table) {
  const names = ["id", "data", ...Object.keys(TABLES[table])];
  const values = names.map((_, at) => `value ->> ${at}`);
  const updates = names.slice(1).map((name) => `${name} = excluded.${name}`);
  return `INSERT INTO ${table} (${names}) SELECT ${values} FROM json_each(?)
    WHERE true ORDER BY key ON CONFLICT (id) DO UPDATE SET ${updates}`;
}

const UPSERTS = Object.fromEntries(
  Object.keys(TABLES).map((table) => [table, upsertInto(table)]),
);

const bindable = (value) =>
  Array.isArray(value) ? JSON.stringify(value) : (value ?? null);

export function openTables(connection) {
  const read = new Set();
  const changed = new Set();

  function sql(statement, params = []) {
    for (const table of statement.match(TABLE_NAME) ?? []) read.add(table);
    return connection.query(statement, params.map(bindable));
  }

  /** `clause` is what follows the table's name: joins, WHERE, ORDER BY. */
  async function list(table, clause = "", params = []) {
    const rows = await sql(
      `SELECT ${table}.data FROM ${table} ${clause}`,
      params,
    );
    return rows.map(({ data }) => JSON.parse(data));
  }

  const first = async (table, clause, params) =>
    (await list(table, `${clause} LIMIT 1`, params))[0] ?? null;

  async function byId(table, ids) {
    const rows = await list(table, `WHERE id IN ${LIST}`, [ids]);
    return new Map(rows.map((row) => [keyOf(table, row), row]));
  }

  async function put(table, rowOrRows) {
    const rows = [rowOrRows].flat();
    if (rows.length === 0) return;
    const columns = Object.values(TABLES[table]);
    const tuples = rows.map((row) => [
      keyOf(table, row),
      row,
      ...columns.map((valueOf) => valueOf(row)),
    ]);
    changed.add(table);
    await sql(UPSERTS[table], [tuples]);
  }

  /** Answers the ids that it removed. */
  async function remove(table, clause = "", params = []) {
    const rows = await sql(
      `DELETE FROM ${table} ${clause} RETURNING id`,
      params,
    );
    if (rows.length > 0) changed.add(table);
    return rows.map(({ id }) => id);
  }

  const get = (table, id) => first(table, "WHERE id = ?", [id]);

  return { read, changed, sql, list, first, get, byId, put, remove };
}
