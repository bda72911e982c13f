// Keeps one database and the server in step: records in one loop, push and then
// pull, and photo bytes in another, so that a photo never delays a status.
import { noteSuccess, requeueRejected } from "../database/deliveries.js";
import { QUEUED } from "../database/outbox.js";
import { RequestError } from "../http/errors.js";
import { isRestored } from "./history.js";
import { createLoop } from "./loop.js";
import { uploadPhotos } from "./photos.js";
import { pullChanges } from "./pull.js";
import { pushOutbox } from "./push.js";

const AFTER_WRITE_MS = 1000;

/**
 * With no `admitPage` it only sends. `onActivity` gets `{syncing, problem}`,
 * where `problem` is why the last round failed.
 */
export function createEngine({ timers, isOnline, onActivity, log, ...rest }) {
  const { db, admitPage } = rest;
  const stopping = new AbortController();
  const link = { ...rest, signal: stopping.signal, countsAsAttempt };
  let afterWrite = null;

  function countsAsAttempt(error) {
    if (stopping.signal.aborted || error.kind === "lapsed") return false;
    if (isRestored(error)) return false;
    return error.kind !== "unreachable" || error.status !== null || isOnline();
  }

  function outcomeOf(error) {
    if (!(error instanceof RequestError)) log.error("sync_failed", error.name);
    return countsAsAttempt(error) ? "failed" : "paused";
  }

  // A server that can't take the outbox may still have new jobs to give.
  async function push() {
    try {
      return await pushOutbox(link);
    } catch (error) {
      if (admitPage && error.status && !isRestored(error))
        await pullChanges(link);
      throw error;
    } finally {
      photos.runForNewWork();
    }
  }

  async function syncRecords({ full, again }) {
    onActivity({ syncing: true });
    try {
      const { sent, waiting, needsPull } = await push();
      if (admitPage && (full || needsPull)) await pullChanges(link);
      if ((sent || full) && !waiting) await db.write(noteSuccess);
      onActivity({ syncing: false, problem: null });
      return waiting ? "waiting" : "done";
    } catch (error) {
      if (isRestored(error) && !again) {
        return syncRecords({ full: true, again: true });
      }
      onActivity({ syncing: false, problem: error.message });
      return outcomeOf(error);
    }
  }

  const syncPhotos = (run) =>
    uploadPhotos(link, run).then(
      ({ waiting }) => (waiting ? "waiting" : "done"),
      outcomeOf,
    );

  const records = createLoop({ work: syncRecords, timers });
  const photos = createLoop({ work: syncPhotos, timers });

  const unsubscribe = db.subscribe((changed) => {
    if (!changed.has(QUEUED)) return;
    afterWrite ??= timers.setTimeout(() => {
      afterWrite = null;
      if (isOnline()) records.runForNewWork();
    }, AFTER_WRITE_MS);
  });

  /** Resolves when the records have been tried. Photos go on behind. */
  function syncNow() {
    photos.runNow();
    return records.runNow();
  }

  return {
    syncNow,
    async retry() {
      await db.write(requeueRejected);
      await syncNow();
    },
    async idle() {
      while (records.idle() || photos.idle()) {
        await (records.idle() ?? photos.idle());
      }
    },
    async stop() {
      stopping.abort();
      unsubscribe();
      timers.clearTimeout(afterWrite);
      await Promise.all([records.stop(), photos.stop()]);
    },
  };
}
