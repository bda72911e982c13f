// How the other stores reach the phone's database and the server.
import { useEffect, useState } from "react";
import { Refusal } from "@/services/database";
import { RequestError } from "@/services/http/errors";
import { session, useSession } from "./session";

export { randomUUID as newId } from "@/services/device/random";

function openDatabase() {
  const { db } = useSession.getState();
  if (!db) throw new Refusal("no_workspace", "Join a workspace first.");
  return db;
}

/** One transaction. Resolves once it is committed and live queries show it. */
export async function run(operation, input) {
  const db = openDatabase();
  const result = await db.write(operation, input);
  await db.settled();
  return result;
}

export const read = async (query, input) => openDatabase().read(query, input);

const LOADING = { data: undefined, error: undefined, loading: true };

/**
 * `{data, error, loading}`, kept current. `query` must be the same function on
 * every render, and `input` plain JSON. With `keepPrevious`, the last data stays
 * while a new input loads.
 */
export function useLiveQuery(query, input, { keepPrevious = false } = {}) {
  const db = useSession((state) => state.db);
  const key = JSON.stringify([input]);
  const [latest, setLatest] = useState(null);
  useEffect(
    () =>
      db?.watch(query, JSON.parse(key)[0] ?? undefined, (outcome) =>
        setLatest({
          db,
          query,
          key,
          result: { ...LOADING, ...outcome, loading: false },
        }),
      ),
    [db, query, key],
  );
  if (!latest || latest.db !== db || latest.query !== query) return LOADING;
  if (latest.key === key) return latest.result;
  return keepPrevious ? { ...latest.result, loading: true } : LOADING;
}

const asUser =
  (verb) =>
  (...request) =>
    session.api()[verb](...request);

/** The server, as the signed-in user. A failure is a RequestError. */
export const api = {
  get: asUser("get"),
  post: asUser("post"),
  put: asUser("put"),
  patch: asUser("patch"),
  delete: asUser("delete"),
};

/** The server, with no token: for signing in. */
export const { publicApi } = session;

/** What to tell the user about a failed `run` or `api` call. */
export const messageOf = (error) =>
  error instanceof Refusal || error instanceof RequestError
    ? error.message
    : "The phone couldn't save this. Check that it has free space, then try again.";
