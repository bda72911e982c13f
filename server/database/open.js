import { Kysely, Migrator } from "kysely";
import { migrations } from "../migrations/index.js";
import { postgresDialect } from "./postgres.js";
import { sqliteDialect } from "./sqlite.js";

/** The database as it stands, whichever version made it. */
export const connectDatabase = ({ url, file, onError = () => {} }) =>
  new Kysely({
    dialect: url ? postgresDialect(url, onError) : sqliteDialect(file),
  });

/**
 * Opens PostgreSQL at `url`, or else SQLite in `file`, at the newest schema.
 * So that each query is written once, instants and JSON are stored as text and
 * booleans as 0 or 1.
 */
export async function openDatabase(place) {
  const db = connectDatabase(place);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
