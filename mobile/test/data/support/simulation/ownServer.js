import { takeBackup } from "../../../../../server/test/support/backup.js";
import { startTestServer } from "../../../../../server/test/support/server.js";

/** What `simulate` takes. `empty()` keeps the next seed's backups small. */
export async function startOwnServer() {
  const server = await startTestServer();
  const blank = await takeBackup(server.db);
  return {
    urls: [server.url],
    isSteady: true,
    takeBackup: () => takeBackup(server.db),
    async empty() {
      server.faults.forgetRequests();
      server.notifications.length = 0;
      await blank.restore();
    },
    close: server.close,
  };
}
