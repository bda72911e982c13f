import { z } from "zod";
import {
  instant,
  laneOf,
  mayPush,
  PAYLOADS,
  uuid,
} from "../../../rules/index.js";
import { findReceipts, insertReceipts } from "../../queries/receipts.js";
import { currentRevision, inRevision } from "../../queries/revisions.js";
import { senderOf } from "../sender.js";
import { applyPhoto, applyResult } from "./answers.js";
import { attachConflictingJobs, attachReceivedPhotos } from "./attachments.js";
import { applyJob } from "./jobs.js";
import { readAhead } from "./readAhead.js";
import { applyCustomer, applySite, applySitePart } from "./records.js";
import { applyResent, editOf } from "./resent.js";
import { settleVisits } from "./settle.js";
import { applySiteFact, noLaterThan } from "./siteMemory.js";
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
  acceptedAt: instant.optional(),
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

/** Gives the item's receipt. One that is resent is applied as of its first time. */
async function applyItem(push, item) {
  const { id, entity, acceptedAt } = item;
  const { receivedAt } = push;
  push.now = acceptedAt ? noLaterThan(receivedAt, acceptedAt) : receivedAt;
  push.isResent = Boolean(acceptedAt);
  const conflict = await (push.isResent
    ? applyResent(push, item, HANDLERS[entity])
    : HANDLERS[entity](push, item));
  const receipt = { id, conflict: conflict ?? null, acceptedAt: push.now };
  return { ...receipt, ...editOf(push, item) };
}

/** Gives each entry its `outcome`, and returns the receipts to store. */
async function applyInOrder(push, entries, receipts) {
  const waitingLanes = new Set();
  const issued = [];
  for (const entry of entries) {
    const { item } = entry;
    try {
      const repeated = receipts.has(item.id);
      if (!repeated) {
        checkAllowed(push.sender, item);
        if (waitingLanes.has(laneOf(item))) throw new Waiting();
        issued.push(await applyItem(push, item));
        receipts.set(item.id, issued.at(-1));
      }
      const { conflict, acceptedAt } = receipts.get(item.id);
      entry.outcome = successOf(conflict);
      entry.history = { acceptedAt, ...(repeated && { repeated }) };
    } catch (error) {
      entry.outcome = failureOf(error);
      if (error instanceof Waiting) waitingLanes.add(laneOf(item));
    }
  }
  return issued;
}

function entryOf(sent) {
  try {
    return { id: sent.id, item: parseItem(sent) };
  } catch (error) {
    return { id: sent.id, outcome: failureOf(error) };
  }
}

/** Applies outbox items once each, in order, in one transaction. */
export async function pushItems(context, caller, request) {
  const { items, afterRestore, keepsHistory, ...named } = request;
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
      receivedAt: context.now().toISOString(),
      afterRestore,
      keepsHistory,
      touchedVisits: new Set(),
      rerouted,
    };
    const ids = valid.map(({ item }) => item.id);
    const receipts = await findReceipts(trx, { workspaceId, userId }, ids);
    await readAhead(
      push,
      valid.map(({ item }) => item).filter(({ id }) => !receipts.has(id)),
    );
    const issued = await applyInOrder(push, valid, receipts);
    await settleVisits(push);
    await push.rows.save();
    await insertReceipts(
      trx,
      issued.map((receipt) => ({ ...receipt, workspaceId, userId })),
    );
    await attachConflictingJobs(push, valid);
    await attachReceivedPhotos(push, valid);
    return { changed: issued.length > 0 };
  });

  rerouted.delete(userId);
  for (const workerId of rerouted) {
    context.notify(workerId, "Your route has changed.");
  }
  const results = entries.map(({ id, outcome, history }) => ({
    id,
    ...outcome,
    ...(keepsHistory && history),
  }));
  if (!keepsHistory) return { results };
  const { stamp } = await currentRevision(context.db, workspaceId);
  return { results, stamp };
}
