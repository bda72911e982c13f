// Customers, sites and a site's parts: the last change to each field wins.
import {
  customerSchema,
  LIMITS,
  sitePartSchema,
  siteSchema,
} from "../../../rules/index.js";
import { hasHeldSite } from "../../queries/holders.js";
import { findPin } from "../geocoding/index.js";
import { deleteScheduledJobs } from "./jobRows.js";
import {
  invalid,
  parseOrReject,
  Rejected,
  waitForRow,
  waitIfRestored,
} from "./verdicts.js";

/** The stored row with the changed fields, or a new row if the item has them all. */
async function mergedRow(push, table, schema, { entityId, payload }) {
  const stored = await push.rows.find(table, entityId);
  if (stored) return { ...stored, ...payload };
  if (!schema.safeParse(payload).success) waitForRow(push);
  return { id: entityId, ...parseOrReject(schema, payload) };
}

async function softDelete(push, table, id) {
  const { rows, now } = push;
  const row = await rows.find(table, id);
  if (!row) waitForRow(push);
  if (row && !row.deletedAt) {
    rows.put(table, { ...row, deletedAt: now, updatedAt: now });
  }
}

async function deleteSite(push, id) {
  await softDelete(push, "sites", id);
  await deleteScheduledJobs(push, id);
}

export async function applyCustomer(push, item) {
  const { rows, now } = push;
  if (item.op === "delete") {
    await softDelete(push, "customers", item.entityId);
    for (const site of await rows.children("sites", item.entityId)) {
      await deleteSite(push, site.id);
    }
    return;
  }
  const customer = await mergedRow(push, "customers", customerSchema, item);
  rows.put("customers", { ...customer, updatedAt: now });
}

export async function applySite(push, item) {
  const { rows, now } = push;
  if (item.op === "delete") return deleteSite(push, item.entityId);

  const site = await mergedRow(push, "sites", siteSchema, item);
  if ((site.lat == null) !== (site.lng == null)) {
    throw invalid("lat, lng: a pin needs both.");
  }
  const customer = await rows.require(
    "customers",
    site.customerId,
    "customerId",
  );
  const stored = await rows.find("sites", site.id);
  const needsPin = item.payload.address && site.lat == null;
  const pin = needsPin ? await findPin(rows.trx, site.address) : null;
  // Whichever arrives first, a deleted customer is left with no sites.
  const deletedAt = site.deletedAt ?? customer.deletedAt ?? null;
  rows.put("sites", { ...site, ...pin, deletedAt, updatedAt: now });
  if (deletedAt) await deleteScheduledJobs(push, site.id);
  // Workers with a job at the site have not been sent its new customer.
  if (stored && stored.customerId !== customer.id) {
    rows.resend("customers", customer);
  }
}

export async function applySitePart(push, item) {
  const { rows, sender } = push;
  const stored = await rows.find("siteParts", item.entityId);
  const part = await mergedRow(push, "siteParts", sitePartSchema, item);
  if (stored && (stored.siteId !== part.siteId || stored.kind !== part.kind)) {
    throw invalid("siteId, kind: these never change for a part.");
  }
  await rows.require("sites", part.siteId, "siteId");
  if (
    !sender.office &&
    !(await hasHeldSite(rows.trx, sender.userId, part.siteId))
  ) {
    waitIfRestored(push, "siteId");
    throw new Rejected("forbidden", "You have had no job at this site.");
  }
  // A removed member's visit names its own parts; the site's list is not theirs.
  if (sender.removed) return;

  const siblings = await rows.children("siteParts", part.siteId);
  const live = siblings.filter(({ retiredAt }) => !retiredAt);
  if (!stored && live.length >= LIMITS.partsPerSite) {
    throw invalid(`A site can have at most ${LIMITS.partsPerSite} parts.`);
  }
  rows.put("siteParts", { order: siblings.length, ...part });
}
