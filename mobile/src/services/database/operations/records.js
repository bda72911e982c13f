// The office's customers, sites and jobs. A save takes `{id?, ...fields}`,
// queues only the fields that changed and answers the row. An id that the
// phone does not hold makes a new row.
import {
  customerSchema,
  isFinished,
  isOffice,
  jobSchema,
  pickFields,
  siteSchema,
} from "../../../../../rules/index.js";
import { record } from "../outbox.js";
import { currentTemplate } from "../queries/templates.js";
import { getOrRefuse, notOnPhone, parseOrRefuse, Refusal } from "../refusal.js";

const CUSTOMER = {
  entity: "customer",
  table: "customers",
  schema: customerSchema,
};
// The server may hold a pin that this phone has not seen, for the old address.
const SITE = {
  entity: "site",
  table: "sites",
  schema: siteSchema,
  sentWith: ({ address }) => (address ? ["lat", "lng"] : []),
};
const JOB = { entity: "job", table: "jobs", schema: jobSchema };

const changesTo = (row, fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== undefined && value !== (row[name] ?? null),
    ),
  );

async function save(tx, { entity, table, schema, sentWith }, input) {
  const id = input.id ?? tx.newId();
  const row = await tx.get(table, id);
  const fields = parseOrRefuse(row ? schema.partial() : schema, input);
  const payload = changesTo(row ?? {}, fields);
  if (Object.keys(payload).length === 0) return row;
  Object.assign(payload, pickFields(fields, sentWith?.(payload) ?? []));
  await record(tx, { entity, entityId: id, payload });
  return tx.get(table, id);
}

async function softDelete(tx, { entity, table }, id) {
  const row = await getOrRefuse(tx, table, id);
  if (!row.deletedAt) await record(tx, { entity, entityId: id, op: "delete" });
}

export const saveCustomer = (tx, input) => save(tx, CUSTOMER, input);
export const saveSite = (tx, input) => save(tx, SITE, input);
export const deleteSite = (tx, { id }) => softDelete(tx, SITE, id);
export const deleteJob = (tx, { id }) => softDelete(tx, JOB, id);

export async function deleteCustomer(tx, { id }) {
  await softDelete(tx, CUSTOMER, id);
  const sites = await tx.list("sites", "WHERE customerId = ?", [id]);
  await tx.put(
    "sites",
    sites.map((site) => ({ ...site, deletedAt: site.deletedAt ?? tx.now() })),
  );
}

export async function endOfRoute(tx, { assigneeId, date }) {
  const [{ last }] = await tx.sql(
    `SELECT max(routeOrder) AS last FROM jobs
     WHERE assigneeId = ? AND date = ? AND NOT hidden`,
    [assigneeId, date],
  );
  return (last ?? 0) + 1;
}

export async function newestVersionOf(tx, templateId) {
  const template = await currentTemplate(tx, { templateId });
  if (!template) throw notOnPhone("templates");
  return {
    templateVersion: template.version,
    templateVersionId: template.versionId,
  };
}

function requireOffice({ role }) {
  if (!isOffice(role)) {
    throw new Refusal("forbidden", "Only the office can change a job.");
  }
}

/**
 * A new job, or one given another template, takes that template's newest
 * version. With no `routeOrder`, a new or moved job goes last on its route.
 */
export async function saveJob(tx, input) {
  requireOffice(tx);
  const job = input.id ? await tx.get("jobs", input.id) : null;
  const schema = job ? jobSchema.partial() : jobSchema;
  const fields = parseOrRefuse(schema, input);
  const changes = changesTo(job ?? {}, fields);
  if (changes.templateId && !changes.templateVersionId) {
    Object.assign(changes, await newestVersionOf(tx, changes.templateId));
  }
  if ((changes.assigneeId || changes.date) && fields.routeOrder == null) {
    changes.routeOrder = await endOfRoute(tx, { ...job, ...changes });
  }
  return save(tx, JOB, { ...changes, id: input.id });
}

/** All of them or none. */
export async function saveJobs(tx, jobs) {
  const saved = [];
  for (const job of jobs) saved.push(await saveJob(tx, job));
  return saved;
}

export async function reopenJob(tx, { id }) {
  requireOffice(tx);
  const job = await getOrRefuse(tx, "jobs", id);
  if (!isFinished(job)) return;
  if (await tx.first("sites", "WHERE id = ? AND hidden", [job.siteId])) {
    throw new Refusal(
      "invalid",
      "This job's site has been deleted, so it can't go back on a route.",
    );
  }
  const payload = { status: "scheduled", run: job.run };
  await record(tx, { entity: "job", entityId: id, payload });
}
