import { useEffect, useState } from "react";
import { dismissNotice, openVisits, syncNotices } from "@/services/database";
import { discardRefused } from "@/services/database/operations/discard";
import { unsentWork } from "@/services/database/queries/unsent";
import { run, useLiveQuery } from "./data";
import { session, useSession, useSync } from "./session";

export { useSync };

/** "synced" only when nothing is left to send, photo bytes included. */
export const useSyncState = () =>
  useSync(({ pending, failed }) => {
    if (failed > 0) return "error";
    return pending > 0 ? "pending" : "synced";
  });

/** Tries at once, whatever the backoff. It resolves either way: see `problem`. */
export async function syncNow() {
  await session.workplaces()?.syncNow();
}

/** Someone who opens finished work wants it now, not at the next timed sync. */
export function useSyncOnOpening() {
  useEffect(() => {
    syncNow();
  }, []);
}

/** Also sends again what the server refused. */
export async function retrySync() {
  await session.workplaces()?.retry();
}

/** Resolves when records and photo bytes have all been tried, with the count left. */
export async function sendEverything() {
  await syncNow();
  await session.workplaces()?.idle();
  return useSync.getState().pending;
}

/** All that is still to send, work for a former workspace included. */
export function useUnsentWork() {
  const [queue, setQueue] = useState({ data: undefined, loading: true });
  const sync = useSync();
  const db = useSession((state) => state.db);
  useEffect(() => {
    let isCurrent = true;
    const show = (outcome) => isCurrent && setQueue(outcome);
    session
      .workplaces()
      ?.readAll(unsentWork)
      .then(
        (data) => show({ data, loading: false }),
        (error) => show({ error, loading: false }),
      );
    return () => {
      isCurrent = false;
    };
  }, [sync, db]);
  return queue;
}

export async function discardRefusedItem(id) {
  await session.workplaces().writeAll(discardRefused, { id });
  syncNow();
}

export const useOpenVisits = () => useLiveQuery(openVisits);

export const useSyncNotices = () => useLiveQuery(syncNotices);

export const dismissSyncNotice = (id) => run(dismissNotice, { id });
