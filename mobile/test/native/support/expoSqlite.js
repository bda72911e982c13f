// Stand-ins for expo-sqlite and expo-file-system, on real files and real SQLite.
import { existsSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3-multiple-ciphers";

export const device = { documents: null, hasCipher: true };

const openNames = new Set();
const pathOf = (name) => join(device.documents, "SQLite", name);

async function openDatabaseAsync(name) {
  mkdirSync(pathOf(""), { recursive: true });
  const database = new Database(pathOf(name));
  database.pragma("cipher = 'sqlcipher'");
  database.pragma("legacy = 4");
  openNames.add(name);

  async function getAllAsync(sql, params = []) {
    // Plain SQLite ignores a pragma that it does not know.
    if (sql.startsWith("PRAGMA key") && !device.hasCipher) return [];
    if (sql === "PRAGMA cipher_version") {
      return device.hasCipher ? [{ cipher_version: "4.7.0 community" }] : [];
    }
    const statement = database.prepare(sql);
    if (statement.reader) return statement.all(...params);
    statement.run(...params);
    return [];
  }

  return {
    getAllAsync,
    execAsync: async (sql) => void (await getAllAsync(sql)),
    getFirstAsync: async (sql) => (await getAllAsync(sql))[0] ?? null,
    async closeAsync() {
      database.close();
      openNames.delete(name);
    },
  };
}

export const sqlite = {
  openDatabaseAsync,
  /** Throws for an open or missing database, and leaves the files beside it. */
  async deleteDatabaseAsync(name) {
    if (openNames.has(name)) throw new Error("The database is open");
    rmSync(pathOf(name));
  },
};

export const fileSystem = {
  Paths: {
    get document() {
      return device.documents;
    },
  },
  Directory: class {
    constructor(...parts) {
      this.path = join(...parts);
      this.exists = existsSync(this.path);
    }

    list() {
      return readdirSync(this.path).map((name) => ({
        name,
        delete: () => rmSync(join(this.path, name)),
      }));
    }
  },
};
