import { z } from "zod";
import { laneOf, mayPush, PAYLOADS, uuid } from "../../../rules/index.js";
import { heldAmong } from "../../queries/holders.js";
import { findReceipts, insertReceipts } from "../../queries/receipts.js";
import { inRevision } from "../../queries/revisions.js";
import { senderOf } from "../sender.js";
import { jobView } from "../views.js";
import { applyPhoto, applyResult } from "./answers.js";
import { applyJob } from "./jobs.js";
import { readAhead } from "./readAhead.js";
import { applyCustomer, applySite, applySitePart } from "./records.js";
import { settleVisits } from "./settle.js";
import { applySiteFact } from "./siteMemory.js";
import { applyTemplate } from "./templates.js";
import { invalid, parseOrReject, Rejected, Waiting } from "./verdicts.js";
import { applyReview } from "./visits.js";
import { WorkingSet } from "./workingSet.js";

/** Each takes (push, item), and gives the conflict that the item met, if any. */
const HANDLERS = {
  customer: applyCustomer,
  site: applySite,
  sitePart: applySitePart,
  siteFact: applySiteFact,
  template: applyTemplate,
  job: applyJob,
  visit: applyReview,
  stepResult: applyResult,
  photo: applyPhoto,
};

const itemSchema = z.object({
  id: uuid,
  entity: z.enum(Object.keys(PAYLOADS)),
  entityId: uuid,
  op: z.enum(["upsert", "delete"]),
  payload: z.looseObject({}).nullish(),
});

function parseItem(sent) {
  const item = parseOrReject(itemSchema, sent);
  const schema = PAYLOADS[item.entity][item.op];
  if (!schema) throw invalid(`op: a ${item.entity} can't be deleted.`);
  return { ...item, payload: parseOrReject(schema, item.payload ?? {}) };
}

function failureOf(error) {
  if (!(error instanceof Rejected || error instanceof Waiting)) throw error;
  return { status: error.status, code: error.code, message: error.message };
}

const successOf = (conflict) =>
  conflict ? { status: "conflict", code: conflict } : { status: "applied" };

function checkAllowed(sender, item) {
  if (sender.shutOut) {
    throw new Rejected("forbidden", "You are no longer in this company.");
  }
  if (!mayPush(sender.role, item)) {
    throw new Rejected("forbidden", "Only the office can make this change.");
  }
}

/** Gives each entry its `outcome`, and returns the receipts to store. */
async function applyInOrder(push, entries, receipts) {
  const waitingLanes = new Set();
  const issued = [];
  for (const entry of entries) {
    const { item } = entry;
    try {
      if (!receipts.has(item.id)) {
        checkAllowed(push.sender, item);
        if (waitingLanes.has(laneOf(item))) throw new Waiting();
        const conflict = (await HANDLERS[item.entity](push, item)) ?? null;
        receipts.set(item.id, conflict);
        issued.push({ id: item.id, conflict });
      }
      entry.outcome = successOf(receipts.get(item.id));
    } catch (error) {
      entry.outcome = failureOf(error);
      if (error instanceof Waiting) waitingLanes.add(laneOf(item));
    }
  }
  return issued;
}

async function attachConflictingJobs({ rows, sender }, entries) {
  if (sender.removed) return;
  const conflicting = entries.filter(
    ({ item, outcome }) =>
      item.entity === "job" && outcome.status === "conflict",
  );
  // A receipt vouches for an item's id, and not for the job that a replay names.
  const readable = await heldAmong(
    rows.trx,
    {
      workspaceId: sender.workspaceId,
      userId: sender.office ? undefined : sender.userId,
    },
    conflicting.map(({ item }) => item.entityId),
  );
  for (const { item, outcome } of conflicting) {
    if (readable.has(item.entityId)) {
      outcome.job = jobView(await rows.find("jobs", item.entityId));
    }
  }
}

function entryOf(sent) {
  try {
    return { id: sent.id, item: parseItem(sent) };
  } catch (error) {
    return { id: sent.id, outcome: failureOf(error) };
  }
}

/** Applies outbox items once each, in order, in one transaction. */
export async function pushItems(context, caller, { items, ...named }) {
  const now = context.now();
  const { userId } = caller;
  const { workspaceId } = await senderOf(context.db, caller, { ...named, now });

  const entries = items.map(entryOf);
  const valid = entries.filter((entry) => entry.item);
  const rerouted = new Set();

  await inRevision(context.db, workspaceId, async (trx, rev) => {
    const push = {
      rows: new WorkingSet(trx, { workspaceId, rev }),
      // Read again under the lock, so that a removal can't slip in between.
      sender: await senderOf(trx, caller, { workspaceId, now }),
      now: now.toISOString(),
      touchedVisits: new Set(),
      rerouted,
    };
    const ids = valid.map(({ item }) => item.id);
    const receipts = await findReceipts(trx, { workspaceId, userId }, ids);
    await readAhead(
      push.rows,
      valid.map(({ item }) => item).filter(({ id }) => !receipts.has(id)),
    );
    const issued = await applyInOrder(push, valid, receipts);
    await settleVisits(push);
    await push.rows.save();
    await insertReceipts(
      trx,
      issued.map((receipt) => ({ ...receipt, workspaceId, userId, rev })),
    );
    await attachConflictingJobs(push, valid);
    return { changed: issued.length > 0 };
  });

  rerouted.delete(userId);
  for (const workerId of rerouted) {
    context.notify(workerId, "Your route has changed.");
  }
  return { results: entries.map(({ id, outcome }) => ({ id, ...outcome })) };
}
