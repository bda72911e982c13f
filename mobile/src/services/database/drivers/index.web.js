// SQLite Multiple Ciphers in WebAssembly, with its encrypted pages in IndexedDB.
import { Factory, SQLITE_ROW } from "@journeyapps/wa-sqlite";
import loadModule from "@journeyapps/wa-sqlite/dist/mc-wa-sqlite-async.mjs";
import wasm from "@journeyapps/wa-sqlite/dist/mc-wa-sqlite-async.wasm";
import { Asset } from "expo-asset";
import { promisifyRequest } from "idb-keyval";
import { Refusal } from "../refusal.js";
import { openPageStore, PAGE_BYTES } from "./pageStore.web.js";

// A page that is being reloaded lets go of the lock a moment late.
const WAIT_FOR_OTHER_TAB_MS = 1500;

let claim = null;

/** One tab holds the databases, from its first use of them until it closes. */
function claimTab() {
  claim ??= new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(WAIT_FOR_OTHER_TAB_MS);
    const holdForever = () => new Promise(() => resolve());
    navigator.locks.request("databases", { signal }, holdForever).catch(() => {
      claim = null;
      reject(
        new Refusal(
          "other_tab",
          "The app is open in another tab. Close that tab, then try again.",
        ),
      );
    });
  });
  return claim;
}

async function rowsOf(sqlite, statement, params) {
  const rows = [];
  try {
    sqlite.bind_collection(statement, params);
    let names;
    while ((await sqlite.step(statement)) === SQLITE_ROW) {
      names ??= sqlite.column_names(statement);
      const values = sqlite.row(statement);
      rows.push(Object.fromEntries(names.map((name, n) => [name, values[n]])));
    }
    return rows;
  } finally {
    // A reset only repeats the error of the step before it.
    await sqlite.reset(statement).catch(() => {});
    sqlite.clear_bindings(statement);
  }
}

/** Each statement is compiled once. Values are always bound, so there are few. */
function connectionTo(sqlite, database, storage) {
  const compiled = new Map();

  async function compile(sql) {
    const statements = sqlite.statements(database, sql, { unscoped: true });
    for await (const statement of statements) return statement;
  }

  return {
    async query(sql, params = []) {
      if (!compiled.has(sql)) compiled.set(sql, await compile(sql));
      return rowsOf(sqlite, compiled.get(sql), params);
    },
    async close() {
      for (const statement of compiled.values()) {
        await sqlite.finalize(statement);
      }
      await sqlite.close(database);
      storage.close();
    },
  };
}

const unlock = (sqlite, database, key) =>
  sqlite.exec(
    database,
    `PRAGMA page_size = ${PAGE_BYTES};
     PRAGMA key = 'raw:${key}';
     PRAGMA locking_mode = EXCLUSIVE;
     PRAGMA journal_mode = MEMORY;`,
  );

export const driver = {
  async list() {
    await claimTab();
    return (await indexedDB.databases()).map(({ name }) => name);
  },

  // A module runs one call at a time, so each database gets its own.
  async open(name, key) {
    const module = await loadModule({
      locateFile: () => Asset.fromModule(wasm).uri,
    });
    const sqlite = Factory(module);
    const storage = await openPageStore("idb", module, name);
    sqlite.vfs_register(storage, true);
    module.ccall("sqlite3mc_vfs_create", "int", ["string", "int"], ["idb", 1]);
    const database = await sqlite.open_v2(name);
    const connection = connectionTo(sqlite, database, storage);
    try {
      await unlock(sqlite, database, key);
    } catch (error) {
      // While the storage is open, erasing it would wait for ever.
      await connection.close();
      throw error;
    }
    return connection;
  },

  remove: (name) => promisifyRequest(indexedDB.deleteDatabase(name)),
};
