import { openDatabase } from "../../database/open.js";
import { describeTables, replaceTables } from "../../queries/tables.js";

/**
 * Copies every table into memory. `restore()` puts the copy back behind the
 * server's back, as a disk snapshot would: unlike the command, it ends no session.
 */
export async function takeBackup(db) {
  const copy = await openDatabase({ file: ":memory:" });
  const tables = await describeTables(copy);
  await replaceTables({ from: db, to: copy, tables });
  return { restore: () => replaceTables({ from: copy, to: db, tables }) };
}
