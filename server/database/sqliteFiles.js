import Database from "better-sqlite3-multiple-ciphers";

function withFile(file, options, use) {
  const database = new Database(file, { fileMustExist: true, ...options });
  try {
    return use(database);
  } finally {
    database.close();
  }
}

/** Copies one moment of a database that may be in use, and holds up no writer. */
export const copySqlite = (from, to) =>
  withFile(from, { readonly: true }, (database) =>
    database.prepare("vacuum into ?").run(to),
  );

/** Checks a copy, and leaves it as one file that opens on a read-only disk. */
export const sealSqlite = (file) =>
  withFile(file, {}, (database) => {
    database.pragma("journal_mode = DELETE");
    const verdict = database.pragma("quick_check", { simple: true });
    if (verdict !== "ok") throw new Error(`The data is damaged (${verdict})`);
  });

/** In WAL mode even an idle connection holds a shared lock, which ends with its process. */
export function isSqliteOpen(file) {
  try {
    withFile(file, { timeout: 0 }, (database) =>
      database.exec("pragma locking_mode = exclusive; begin exclusive"),
    );
    return false;
  } catch (error) {
    return error.code === "SQLITE_BUSY";
  }
}
