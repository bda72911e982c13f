import { localDay } from "../database/database.js";
import {
  forgetCursorIfRequested,
  pullCursor,
  storePage,
} from "../database/downloads.js";
import { tidyUp } from "../database/housekeeping.js";
import { unreachable } from "../http/errors.js";

const TIMEOUT_MS = 30_000;

/** Downloads what changed, page by page. `admitPage` may turn a page away. */
export async function pullChanges({ db, client, signal, now, admitPage }) {
  await db.write(forgetCursorIfRequested);
  for (;;) {
    const page = await client.get("/sync/pull", {
      params: { since: await db.read(pullCursor), today: localDay(now()) },
      timeout: TIMEOUT_MS,
      signal,
    });
    if (typeof page?.cursor !== "string") throw unreachable();
    if (!(await admitPage(page))) return;
    await db.write(async (tx) => {
      await storePage(tx, page);
      if (!page.more) await tidyUp(tx);
    });
    if (!page.more) return;
  }
}
