import { subDays, subHours } from "date-fns";
import { PURGE_AFTER_DAYS } from "../../rules/accounts.js";
import { listCompaniesToErase } from "../queries/closedCompanies.js";
import {
  deleteExpired,
  emptyWriteAheadLog,
  listLapsedRecords,
  listUsersToPurge,
} from "../queries/purge.js";
import { eraseClosedCompany } from "../services/closedCompanies.js";
import { pruneHistory } from "../services/history.js";
import { purgeLapsedRecord, purgeUser } from "../services/purge.js";
import { REFRESH_HOURS } from "../services/sessions.js";
import { utcDay } from "../services/utcDay.js";

const INTERVAL_MS = 60 * 60_000;

const reportTo = (log) => (error) =>
  log.error({ err: error }, "housekeeping failed");

/** Safe to run in several server processes at once. */
export async function keepHouse(context) {
  const { db } = context;
  const now = context.now();
  // One person's failure must not hold up everyone else's deletion.
  const report = reportTo(context.log);

  const due = subDays(now, PURGE_AFTER_DAYS).toISOString();
  for (const user of await listUsersToPurge(db, due)) {
    await purgeUser(context, user).catch(report);
  }
  for (const visit of await listLapsedRecords(db, utcDay(now))) {
    await purgeLapsedRecord(context, visit).catch(report);
  }
  for (const { id } of await listCompaniesToErase(db, now.toISOString())) {
    await eraseClosedCompany(context, id).catch(report);
  }
  await deleteExpired(db, {
    now: now.toISOString(),
    sessionsIssuedBefore: subHours(now, REFRESH_HOURS).toISOString(),
  });
  await pruneHistory(context);
  await emptyWriteAheadLog(db);
}

/** Runs now and then hourly. The function that it gives stops it. */
export function scheduleHousekeeping(context) {
  let running = Promise.resolve();
  const run = () => {
    running = running
      .then(() => keepHouse(context))
      .catch(reportTo(context.log));
  };
  run();
  const timer = setInterval(run, INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
