// SQLite Multiple Ciphers in WebAssembly, with its encrypted pages in IndexedDB.
import { Factory, SQLITE_ROW } from "@journeyapps/wa-sqlite";
import loadModule from "@journeyapps/wa-sqlite/dist/mc-wa-sqlite-async.mjs";
import wasm from "@journeyapps/wa-sqlite/dist/mc-wa-sqlite-async.wasm";
import { IDBBatchAtomicVFS } from "@journeyapps/wa-sqlite/src/examples/IDBBatchAtomicVFS.js";
import { Asset } from "expo-asset";
import { promisifyRequest } from "idb-keyval";
import { Refusal } from "../refusal.js";

// A page that is being reloaded lets go of the lock a moment late.
const WAIT_FOR_OTHER_TAB_MS = 1500;
// A name holds two uuids, which the default of 64 has no room for.
const LONGEST_PATH = 128;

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

async function rowsOf(sqlite, database, sql, params) {
  const rows = [];
  for await (const statement of sqlite.statements(database, sql)) {
    sqlite.bind_collection(statement, params);
    const names = sqlite.column_names(statement);
    while ((await sqlite.step(statement)) === SQLITE_ROW) {
      const values = sqlite.row(statement);
      rows.push(Object.fromEntries(names.map((name, n) => [name, values[n]])));
    }
  }
  return rows;
}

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
    const storage = await IDBBatchAtomicVFS.create("idb", module, {
      idbName: name,
    });
    storage.mxPathname = LONGEST_PATH;
    sqlite.vfs_register(storage, true);
    module.ccall("sqlite3mc_vfs_create", "int", ["string", "int"], ["idb", 1]);
    // Locks go by this name across the origin, so two databases must not share it.
    const database = await sqlite.open_v2(name);
    const query = (sql, params = []) => rowsOf(sqlite, database, sql, params);
    await query(`PRAGMA key = 'raw:${key}'`);
    await query("PRAGMA locking_mode = EXCLUSIVE");
    // This storage commits each transaction whole, so a stored journal only costs time.
    await query("PRAGMA journal_mode = MEMORY");
    return {
      query,
      async close() {
        await sqlite.close(database);
        storage.close();
      },
    };
  },

  remove: (name) => promisifyRequest(indexedDB.deleteDatabase(name)),
};
