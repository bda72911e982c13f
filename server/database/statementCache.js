const MOST_STATEMENTS = 500;
// Longer ones list hundreds of rows, take much memory and seldom come again.
const LONGEST_SQL = 4000;

/** The database as Kysely uses it, which would otherwise parse and plan every query anew. */
export function withStatementCache(database) {
  const statements = new Map();
  return {
    prepare(sql) {
      // A pragma may take effect as it is prepared, and not as it is run.
      if (sql.length > LONGEST_SQL || /^\s*pragma/i.test(sql)) {
        return database.prepare(sql);
      }
      if (!statements.has(sql)) {
        if (statements.size === MOST_STATEMENTS) statements.clear();
        statements.set(sql, database.prepare(sql));
      }
      return statements.get(sql);
    },
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
}
