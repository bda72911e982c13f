import { create } from "zustand";
import { isOffice } from "@rules";
import { driver } from "@/services/database/drivers";
import { gzip } from "@/services/device/gzip";
import { randomHex } from "@/services/device/random";
import { secrets } from "@/services/device/secrets";
import { serverUrl, serverUrlProblem } from "@/services/device/serverUrl";
import {
  createSession,
  FIRST_SESSION,
  FIRST_SYNC,
} from "@/services/sync/session";
import log from "@/utils/log";

/**
 * `{status, user, workspace, membership, removedFrom, lapsed, failure}`, where
 * `status` is "restoring", "signedOut", "unjoined", "ready" or "failed".
 */
export const useSession = create(() => FIRST_SESSION);

/** `{pending, failed, lastSuccessAt, syncing, problem, online}` */
export const useSync = create(() => ({ ...FIRST_SYNC, online: true }));

export const session = createSession({
  serverUrl,
  driver,
  secrets,
  gzip,
  randomHex,
  log,
  now: () => new Date(),
  timers: {
    setTimeout: (action, delay) => setTimeout(action, delay),
    clearTimeout: (timer) => clearTimeout(timer),
  },
  isOnline: () => useSync.getState().online,
  onSession: useSession.setState,
  onSync: useSync.setState,
});

export const { signedIn, joined, refreshAccount, signOut } = session;

/** For a user who left or closed the workspace themselves. */
export const leftWorkspace = () => joined({ left: true });

/** Opens the saved session with no network wait. Also the retry after a failure. */
export async function restoreSession() {
  const problem = serverUrlProblem();
  if (!problem) return session.restore();
  const failure = { code: "bad_server_url", message: problem };
  useSession.setState({ status: "failed", failure });
}

export const useIsOffice = () =>
  useSession(({ membership }) => isOffice(membership?.role));
