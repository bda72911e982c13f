import { localDay } from "../../../../rules/index.js";
import {
  forgetCursorIfRequested,
  pullCursor,
  storePage,
} from "../database/downloads.js";
import { tidyUp } from "../database/housekeeping.js";
import { withOwnWork } from "../database/ownWork.js";
import { noteStamp, seenStamps } from "../database/restore.js";
import { unreachable } from "../http/errors.js";
import { withHistory } from "./history.js";

const TIMEOUT_MS = 30_000;

async function requestPage(link, { seen, ...query }) {
  const page = await withHistory(link, seen, (params) =>
    link.client.get("/sync/pull", {
      params: { ...params, ...query },
      timeout: TIMEOUT_MS,
      signal: link.signal,
    }),
  );
  if (typeof page?.cursor !== "string") throw unreachable();
  return page;
}

async function wholePage(link, query) {
  const page = await requestPage(link, { ...query, abridged: true });
  if (!page.ownWork) return page;
  return (await link.db.read(withOwnWork, page)) ?? requestPage(link, query);
}

/** Downloads what changed, page by page. `admitPage` may turn a page away. */
export async function pullChanges(link) {
  const { db, now, admitPage } = link;
  await db.write(forgetCursorIfRequested);
  for (;;) {
    const { since, seen } = await db.read(async (tx) => ({
      since: await pullCursor(tx),
      seen: await seenStamps(tx),
    }));
    const askedAt = now();
    const page = await wholePage(link, {
      seen,
      since,
      today: localDay(askedAt),
    });
    if (!(await admitPage(page))) return;
    const agreedAt = page.today ? new Date(page.today) : askedAt;
    await db.write(async (tx) => {
      await storePage(tx, page);
      await noteStamp(tx, "pull", page.stamp);
      if (!page.more) await tidyUp(tx, { now: agreedAt.toISOString() });
    });
    if (!page.more) return;
  }
}
