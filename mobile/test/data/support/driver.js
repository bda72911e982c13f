import { readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3-multiple-ciphers";

export function connectionTo(database) {
  const prepared = new Map();
  return {
    async query(sql, params = []) {
      // A pragma may take effect as it is prepared, and not as it is run.
      if (!prepared.has(sql) || sql.startsWith("PRAGMA")) {
        prepared.set(sql, database.prepare(sql));
      }
      const statement = prepared.get(sql);
      if (statement.reader) return statement.all(params);
      statement.run(params);
      return [];
    },
    close: async () => database.close(),
  };
}

/** SQLCipher's file format, opened the way the phone's driver opens it. */
export function createDriver(folder, { encrypted = true } = {}) {
  return {
    list: async () => readdirSync(folder),

    async open(name, key) {
      const database = new Database(join(folder, name));
      if (encrypted) {
        database.pragma("cipher = 'sqlcipher'");
        database.pragma("legacy = 4");
        database.pragma(`key = "x'${key}'"`);
      }
      database.pragma("journal_mode = WAL");
      return connectionTo(database);
    },

    remove: async (name) => rmSync(join(folder, name)),
  };
}
