import Database from "better-sqlite3-multiple-ciphers";
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from "kysely";
import { withStatementCache } from "./statementCache.js";

// A deferred transaction that reads and then writes fails at once when another
// process has written in between. An immediate one waits its turn.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

// Kysely migrates SQLite outside a transaction, so a kill would leave half a
// schema, and two processes would both make it.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file) {
  const database = new Database(file);
  database.pragma("journal_mode = WAL");
  // In WAL mode the default, NORMAL, can lose acknowledged commits in a power cut.
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // Purged personal data must not linger in the file's free pages.
  database.pragma("secure_delete = ON");

  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () =>
    new ImmediateDriver({ database: withStatementCache(database) });
  dialect.createAdapter = () => new TransactionalAdapter();
  return dialect;
}
