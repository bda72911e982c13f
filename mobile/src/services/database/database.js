// One connection behind a queue. A query or an operation is a function of
// `(tx, input)`, and has the database to itself while it runs.
import { Mutex } from "async-mutex";
import { localDay } from "../../../../rules/index.js";
import { MIGRATIONS } from "./schema.js";
import { openTables } from "./tables.js";

/** One random prefix and a counter: still uuids, but a day's worth compresses. */
function countedIds(hex) {
  const prefix = `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 22)}`;
  let count = 0;
  return () => prefix + (count++).toString(16).padStart(8, "0");
}

async function inTransaction(connection, work) {
  try {
    await connection.query("BEGIN IMMEDIATE");
    const result = await work();
    await connection.query("COMMIT");
    return result;
  } catch (error) {
    // After some failures, a full disk for one, SQLite has rolled back already.
    await connection.query("ROLLBACK").catch(() => {});
    throw error;
  }
}

async function migrate(connection) {
  const [{ user_version: version }] = await connection.query(
    "PRAGMA user_version",
  );
  if (version > MIGRATIONS.length) {
    throw new Error("A newer version of the app saved this data. Update it.");
  }
  if (version === MIGRATIONS.length) return;
  await inTransaction(connection, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await connection.query(statement);
    }
    await connection.query(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

async function prepare(connection) {
  try {
    await connection.query("PRAGMA synchronous = FULL");
    await connection.query("PRAGMA cache_size = -16000");
    // Temporary files are not encrypted.
    await connection.query("PRAGMA temp_store = MEMORY");
    await migrate(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * `connection` is a driver's `{query(sql, params), close()}`, and `member()`
 * answers the `{userId, workspaceId, role}` whose data this is.
 */
export async function openDatabase({ connection, member, now, randomHex }) {
  await prepare(connection);
  const newId = countedIds(await randomHex(11));
  const queue = new Mutex();
  const listeners = new Set();
  let closed = false;

  const begin = () => ({
    ...openTables(connection),
    ...member(),
    newId,
    now: () => now().toISOString(),
    today: () => localDay(now()),
  });

  const inTurn = (work) =>
    queue.runExclusive(() => {
      if (closed) throw new Error("The phone's database is closed.");
      return work(begin());
    });

  /** Calls `listener` with the set of tables that each commit changed. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const write = (operation, input) =>
    inTurn(async (tx) => {
      const result = await inTransaction(connection, () =>
        operation(tx, input),
      );
      for (const listener of [...listeners]) listener(tx.changed);
      return result;
    });

  /** Reports `{data}` or `{error}` now, and after a table that it read changes. */
  function watch(query, input, report) {
    let tables = null;
    let watching = true;

    function refresh() {
      tables = null;
      queue.runExclusive(async () => {
        if (closed || !watching) return;
        const tx = begin();
        let outcome;
        try {
          outcome = { data: await query(tx, input) };
        } catch (error) {
          outcome = { error };
        }
        tables = tx.read;
        if (watching) report(outcome);
      });
    }

    const unsubscribe = subscribe((changed) => {
      if ([...changed].some((table) => tables?.has(table))) refresh();
    });
    refresh();
    return () => {
      watching = false;
      unsubscribe();
    };
  }

  return {
    read: (query, input) => inTurn((tx) => query(tx, input)),
    write,
    watch,
    subscribe,
    /** Resolves once the live queries have caught up with the writes so far. */
    settled: () => queue.runExclusive(() => {}),
    close: () =>
      queue.runExclusive(async () => {
        if (closed) return;
        closed = true;
        await connection.close();
      }),
  };
}
