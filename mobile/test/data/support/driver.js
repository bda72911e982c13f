import { readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3-multiple-ciphers";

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
      return {
        async query(sql, params = []) {
          const statement = database.prepare(sql);
          if (statement.reader) return statement.all(params);
          statement.run(params);
          return [];
        },
        close: async () => database.close(),
      };
    },

    remove: async (name) => rmSync(join(folder, name)),
  };
}
