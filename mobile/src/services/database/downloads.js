// Stores what a pull brought, with the unsent changes shown over it.
import { UNSENT, unsentItems } from "./outbox.js";
import { withUnsentChanges } from "./overlay.js";
import { keyOf } from "./schema.js";
import { LIST } from "./tables.js";

export const DOWNLOADED_TABLES = [
  "customers",
  "sites",
  "siteParts",
  "siteMemories",
  "templates",
  "jobs",
  "visits",
  "results",
  "photos",
  "memberships",
];

const TABLE_OF = {
  customer: "customers",
  site: "sites",
  job: "jobs",
  stepResult: "results",
  photo: "photos",
};

/** These are marked, and stay for as long as work on the phone needs them. */
const WITHDRAWABLE = ["customers", "sites", "jobs"];

// A memory has its site's id, but a change to the site is none to the memory.
const hasUnsent = (table) =>
  table === "siteMemories"
    ? "false"
    : `id IN (SELECT entityId FROM outbox WHERE ${UNSENT})`;

// The server learns a visit's basis and flags only when it is finished.
async function withLocalFields(tx, visits) {
  const held = await tx.byId(
    "visits",
    visits.map(({ id }) => id),
  );
  return visits.map((visit) => {
    const local = held.get(visit.id);
    if (!local) return visit;
    if (visit.provisional) {
      return { ...visit, flags: local.flags, isRecord: local.isRecord };
    }
    if (visit.status !== "started") return visit;
    return { ...visit, basis: local.basis ?? visit.basis };
  });
}

/** `lists` holds the server's rows by table. */
async function storeRows(tx, lists) {
  const tables = DOWNLOADED_TABLES.filter((table) => lists[table]?.length > 0);
  if (tables.length === 0) return;
  const downloaded = tables.map((table) => [table, lists[table]]);
  for (const [table, rows] of await withUnsentChanges(tx, downloaded)) {
    await tx.put(
      table,
      table === "visits" ? await withLocalFields(tx, rows) : rows,
    );
    await tx.remove("unconfirmed", `WHERE source = ? AND id IN ${LIST}`, [
      table,
      lists[table].map((row) => keyOf(table, row)),
    ]);
  }
}

async function withdraw(tx, table, ids) {
  if (ids.length === 0) return;
  if (!WITHDRAWABLE.includes(table)) {
    await tx.remove(table, `WHERE id IN ${LIST} AND NOT ${hasUnsent(table)}`, [
      ids,
    ]);
    return;
  }
  const rows = [...(await tx.byId(table, ids)).values()];
  await tx.put(
    table,
    rows.map((row) => ({ ...row, withdrawn: true })),
  );
}

// Until the whole download has come, every row that the phone holds stays usable.
async function awaitConfirmation(tx) {
  await tx.remove("unconfirmed");
  for (const table of DOWNLOADED_TABLES) {
    const wasDownloaded = `NOT ${hasUnsent(table)}${table === "jobs" ? " OR data ->> 'version'" : ""}`;
    await tx.sql(
      `INSERT INTO unconfirmed SELECT ?, id FROM ${table} WHERE ${wasDownloaded}`,
      [table],
    );
  }
}

const JOBS_WITH_OWN_WORK = `
  SELECT lane FROM outbox WHERE ${UNSENT}
  UNION SELECT jobId FROM uploads WHERE ${UNSENT}
  UNION SELECT jobId FROM visits WHERE userId = ? AND status = 'started'`;

/** The jobs with unsent work, or with this user's visit still open. */
export async function jobsWithOwnWork(tx) {
  const rows = await tx.sql(JOBS_WITH_OWN_WORK, [tx.userId]);
  return rows.map(({ lane }) => lane);
}

/**
 * The ids that this user's unfinished work needs. Where the download brought the
 * job or the site, it brought all that belongs to it, and the rest is stale.
 */
async function neededByOwnWork(tx, unconfirmed) {
  const jobIds = await jobsWithOwnWork(tx);
  const within = (table, column, ids) =>
    tx.list(table, `WHERE ${column} IN ${LIST}`, [ids]);
  const jobs = await within("jobs", "id", jobIds);
  const visits = (await within("visits", "jobId", jobIds)).filter(
    ({ userId }) => userId === tx.userId,
  );
  const unseenVisitIds = visits
    .filter(({ jobId }) => unconfirmed.has(`jobs/${jobId}`))
    .map(({ id }) => id);
  const unseenSiteIds = [...visits, ...jobs]
    .map(({ siteId }) => siteId)
    .filter((id) => unconfirmed.has(`sites/${id}`));
  const others = [
    ...(await within("results", "visitId", unseenVisitIds)),
    ...(await within("photos", "visitId", unseenVisitIds)),
    ...(await within("siteParts", "siteId", unseenSiteIds)),
  ];
  const unsent = await unsentItems(tx);
  const ofEntity = (name) => unsent.filter(({ entity }) => entity === name);
  return new Set([
    ...[...visits, ...jobs].map((row) => row.templateVersionId),
    ...[...visits, ...others].map(({ id }) => id),
    ...ofEntity("template").map(({ payload }) => payload.versionId),
    ...ofEntity("siteFact").map(({ payload }) => payload.siteId),
  ]);
}

async function withdrawUnconfirmed(tx) {
  const rows = await tx.sql("SELECT source, id FROM unconfirmed");
  if (rows.length === 0) return;
  const needed = await neededByOwnWork(
    tx,
    new Set(rows.map(({ source, id }) => `${source}/${id}`)),
  );
  for (const table of DOWNLOADED_TABLES) {
    const mayGo = (id) => WITHDRAWABLE.includes(table) || !needed.has(id);
    const ids = rows.filter((row) => row.source === table).map(({ id }) => id);
    await withdraw(tx, table, ids.filter(mayGo));
  }
  await tx.remove("unconfirmed");
}

export const pullCursor = async (tx) =>
  (await tx.get("syncState", "cursor"))?.value;

const WHOLE_DOWNLOAD = "wholeDownload";

/** For the next pull: one under way would be mistaken for the whole if its cursor went. */
export const requestWholeDownload = (tx) =>
  tx.put("syncState", { id: WHOLE_DOWNLOAD });

export async function forgetCursorIfRequested(tx) {
  if (!(await tx.get("syncState", WHOLE_DOWNLOAD))) return;
  await tx.remove("syncState", "WHERE id IN ('cursor', ?)", [WHOLE_DOWNLOAD]);
}

/** Stores one page and its cursor together. */
export async function storePage(tx, page) {
  if (page.reset || !(await pullCursor(tx))) await awaitConfirmation(tx);
  for (const [entity, table] of Object.entries(TABLE_OF)) {
    const gone = (page.gone ?? []).filter((row) => row.entity === entity);
    await withdraw(
      tx,
      table,
      gone.map(({ id }) => id),
    );
  }
  await storeRows(tx, page);
  if (!page.more) await withdrawUnconfirmed(tx);
  await tx.put("syncState", { id: "cursor", value: page.cursor });
  if (!(await tx.get("milestones", "firstDownload"))) {
    await tx.put("milestones", { id: "firstDownload", at: tx.now() });
  }
}
