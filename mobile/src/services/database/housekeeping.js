// Drops what the phone no longer needs. Unsent work is never among it.
import { subDays } from "date-fns";
import { isOffice } from "../../../../rules/index.js";
import { DOWNLOADED_TABLES, jobsWithOwnWork } from "./downloads.js";
import { addNotice } from "./notices.js";
import { UNSENT } from "./outbox.js";
import { ageRestore } from "./restore.js";
import { LIST } from "./tables.js";

const DAYS_KEPT = 14;

const UNSENT_ROWS = `(SELECT entityId FROM outbox WHERE ${UNSENT})`;

const isUsedAs = (column, id) =>
  `(EXISTS (SELECT 1 FROM jobs WHERE ${column} = ${id})
    OR EXISTS (SELECT 1 FROM visits WHERE ${column} = ${id}))`;

async function dropWithdrawnJobs(tx) {
  const withdrawn = await tx.list("jobs", "WHERE withdrawn = 1");
  if (withdrawn.length === 0) return;
  const held = new Set(await jobsWithOwnWork(tx));
  const ids = withdrawn.map(({ id }) => id).filter((id) => !held.has(id));
  await tx.remove("jobs", `WHERE id IN ${LIST}`, [ids]);
  for (const table of ["visits", "results", "photos"]) {
    await tx.remove(table, `WHERE jobId IN ${LIST}`, [ids]);
  }
  for (const job of withdrawn) {
    if (!held.has(job.id) || job.noticed) continue;
    await addNotice(tx, {
      jobId: job.id,
      code: "withdrawn",
      message:
        "This job is no longer on your route. Your work on it is kept and sent.",
    });
    await tx.put("jobs", { ...job, noticed: true });
  }
}

// The office keeps every customer that exists; a worker only those on their jobs.
async function dropUnusedRecords(tx) {
  const mayGo = `${isOffice(tx.role) ? "hidden = 1" : "true"}
    AND id NOT IN ${UNSENT_ROWS}`;
  const siteIds = await tx.remove(
    "sites",
    `WHERE ${mayGo} AND NOT ${isUsedAs("siteId", "sites.id")}`,
  );
  await tx.remove(
    "customers",
    `WHERE ${mayGo}
     AND NOT EXISTS (SELECT 1 FROM sites WHERE customerId = customers.id)`,
  );
  // The server sends these to the office only once, even for a deleted site.
  if (isOffice(tx.role)) return;
  await tx.remove("siteParts", `WHERE siteId IN ${LIST}`, [siteIds]);
  await tx.remove("siteMemories", `WHERE id IN ${LIST}`, [siteIds]);
  await tx.remove(
    "templates",
    `WHERE NOT ${isUsedAs("templateVersionId", "templates.id")}`,
  );
}

async function dropOldHistory(tx, now) {
  const cutoff = subDays(now, DAYS_KEPT).toISOString();
  await ageRestore(tx, { now, cutoff });
  const isOld = "WHERE state = 'acknowledged' AND acceptedAt < ?";
  await tx.remove("outbox", isOld, [cutoff]);
  const photoIds = await tx.remove("uploads", isOld, [cutoff]);
  await tx.remove("photoBytes", `WHERE id IN ${LIST}`, [photoIds]);
  await tx.remove("notices", "WHERE data ->> 'at' < ?", [cutoff]);
}

/**
 * For the end of a download, when the phone knows all that is in view. `now` is
 * a time that the server has agreed with, as the phone's clock may be years out.
 */
export async function tidyUp(tx, { now }) {
  await dropWithdrawnJobs(tx);
  await dropUnusedRecords(tx);
  await tx.remove(
    "drafts",
    `WHERE visitId IS NOT NULL AND NOT EXISTS
       (SELECT 1 FROM visits WHERE id = drafts.visitId AND status = 'started')`,
  );
  await dropOldHistory(tx, now);
}

/** Leaves only the unsent work of someone who is no longer a member. */
export async function forgetCompany(tx) {
  const local = ["drafts", "lastAnswers", "notices", "milestones"];
  for (const table of [...DOWNLOADED_TABLES, ...local, "unconfirmed"]) {
    await tx.remove(table);
  }
  await tx.remove("syncState", "WHERE id != 'restore'");
  await tx.remove("outbox", "WHERE state = 'acknowledged'");
  await tx.remove("uploads", "WHERE state = 'acknowledged'");
  await tx.remove("photoBytes", "WHERE id NOT IN (SELECT id FROM uploads)");
}
