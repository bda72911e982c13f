import { PostgresDialect } from "kysely";
import pg from "pg";

export function postgresDialect(url, onError) {
  const pool = new pg.Pool({
    connectionString: url,
    // By a named connection that stays, a restore can tell that an idle server is running.
    application_name: "field-service",
    min: 1,
    connectionTimeoutMillis: 10_000,
    // A machine that vanishes closes no connection, and would keep a
    // workspace locked for the other processes.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Without a listener, a dropped connection ends the process. The pool
  // reports idle connections; a busy one fails its query as well.
  pool.on("error", onError);
  pool.on("connect", (client) => client.on("error", () => {}));
  return new PostgresDialect({ pool });
}
