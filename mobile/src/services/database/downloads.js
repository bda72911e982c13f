// Stores what a pull brought, with the unsent changes shown over it.
import { effectsOf } from "./effects.js";
import { UNSENT, unsentItems } from "./outbox.js";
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

const HAS_UNSENT = `id IN (SELECT entityId FROM outbox WHERE ${UNSENT})`;

async function unsentOverlay(tx) {
  const effects = new Map();
  for (const item of await unsentItems(tx)) {
    for (const { table, id, apply } of effectsOf(item, tx)) {
      const target = `${table}/${id}`;
      effects.set(target, [...(effects.get(target) ?? []), apply]);
    }
  }
  return (table, row) =>
    (effects.get(`${table}/${row.id}`) ?? []).reduce(
      (current, apply) => apply(current),
      row,
    );
}

// The server learns a visit's basis and flags only when it is completed.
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
  const overlay = await unsentOverlay(tx);
  for (const table of tables) {
    const rows = lists[table].map((row) => overlay(table, row)).filter(Boolean);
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
    await tx.remove(table, `WHERE id IN ${LIST} AND NOT ${HAS_UNSENT}`, [ids]);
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
    const wasDownloaded =
      table === "jobs" ? "data ->> 'version' IS NOT NULL" : `NOT ${HAS_UNSENT}`;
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

async function neededByOwnWork(tx) {
  const jobIds = await jobsWithOwnWork(tx);
  const ofJobs = (table) => tx.list(table, `WHERE jobId IN ${LIST}`, [jobIds]);
  const visits = await ofJobs("visits");
  const jobs = [...(await tx.byId("jobs", jobIds)).values()];
  const siteIds = [...visits, ...jobs].map(({ siteId }) => siteId);
  const others = [
    ...(await ofJobs("results")),
    ...(await ofJobs("photos")),
    ...(await tx.list("siteParts", `WHERE siteId IN ${LIST}`, [siteIds])),
    ...(await tx.list("templates", "WHERE data ->> 'provisional'")),
  ];
  return new Set([
    ...siteIds,
    ...[...visits, ...jobs].map((row) => row.templateVersionId),
    ...[...visits, ...others].map((row) => row.versionId ?? row.id),
  ]);
}

async function withdrawUnconfirmed(tx) {
  const rows = await tx.sql("SELECT source, id FROM unconfirmed");
  if (rows.length === 0) return;
  const needed = await neededByOwnWork(tx);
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
