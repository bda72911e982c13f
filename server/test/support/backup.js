import { WORK_TABLES, chunks } from "../../queries/workRows.js";

const PARENTS_FIRST = ["users", "workspaces", ...Object.keys(WORK_TABLES)];

/** Copies every table. `restore()` puts the copy back behind the server's back. */
export async function takeBackup(db) {
  const names = (await db.introspection.getTables()).map(({ name }) => name);
  const tables = [];
  for (const name of new Set([...PARENTS_FIRST, ...names])) {
    tables.push([name, await db.selectFrom(name).selectAll().execute()]);
  }
  return {
    restore: () =>
      db.transaction().execute(async (trx) => {
        for (const [name] of tables.toReversed()) {
          await trx.deleteFrom(name).execute();
        }
        for (const [name, rows] of tables) {
          for (const chunk of chunks(rows)) {
            await trx.insertInto(name).values(chunk).execute();
          }
        }
      }),
  };
}
