import { randomUUID } from "node:crypto";
import pg from "pg";
import { openDatabase } from "../../database/open.js";

const adminUrl = process.env.TEST_DATABASE_URL;

export const isOnPostgres = Boolean(adminUrl);

/** Options for a test that needs one engine, or would only repeat itself on the other. */
export const sqliteOnly = { skip: isOnPostgres && "runs with SQLite" };
export const postgresOnly = { skip: !isOnPostgres && "runs with PostgreSQL" };

async function asAdmin(statement) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await asAdmin(`create database ${name}`);
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href;
  return { url, drop: () => asAdmin(`drop database ${name} with (force)`) };
}

/** An empty database: on PostgreSQL if TEST_DATABASE_URL is set, else in memory. */
export async function openTestDatabase() {
  if (!adminUrl) {
    const db = await openDatabase({ file: ":memory:" });
    return { db, close: () => db.destroy() };
  }
  const { url, drop } = await createPostgresDatabase();
  const db = await openDatabase({ url });
  return {
    db,
    async close() {
      await db.destroy();
      await drop();
    },
  };
}

/** Every value in every table as text, with bytes read as Latin-1. */
export async function dumpDatabase(db) {
  const values = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    values.push(...rows.flatMap(Object.values));
  }
  return values
    .map((value) => (Buffer.isBuffer(value) ? value.toString("latin1") : value))
    .join("\n");
}
