import { watchAppState } from "@/services/device/appState";
import { watchConnectivity } from "@/services/device/connectivity";
import { removeSharedFiles } from "@/services/device/documents";
import { serverUrl, serverUrlProblem } from "@/services/device/serverUrl";
import log from "@/utils/log";
import { refreshAccount, restoreSession, useSession } from "./session";
import { syncNow, useSync } from "./sync";
import { stopWatchingToday, watchToday } from "./today";

// With no workspace there is no pull to tell of a join made on another phone.
function checkForWorkspace() {
  if (useSession.getState().status !== "unjoined") return;
  refreshAccount().catch((error) => log.debug("account_check", error.code));
}

function onConnectivity(online) {
  const reconnected = online && !useSync.getState().online;
  useSync.setState({ online });
  if (reconnected) syncNow();
}

function onAppState(inForeground) {
  if (inForeground) {
    watchToday(syncNow);
    checkForWorkspace();
  }
  if (inForeground || useSync.getState().pending > 0) syncNow();
}

/** Restores the session and starts what triggers sync. Answers how to stop. */
export function startApp() {
  removeSharedFiles();
  restoreSession().then(checkForWorkspace);
  if (serverUrlProblem()) return undefined;
  watchToday(syncNow);
  const stops = [
    stopWatchingToday,
    watchAppState(onAppState),
    watchConnectivity(serverUrl, onConnectivity),
  ];
  return () => stops.forEach((stop) => stop());
}
