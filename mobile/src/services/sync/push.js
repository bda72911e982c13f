import { LIMITS, pickFields } from "../../../../rules/index.js";
import {
  noteFailure,
  queuedItems,
  settleItems,
} from "../database/deliveries.js";
import { isAfterRestore, noteStamp, seenStamps } from "../database/restore.js";
import { unreachable } from "../http/errors.js";
import { withHistory } from "./history.js";

const TIMEOUT_MS = 30_000;
const WIRE_FIELDS = ["id", "entity", "entityId", "op", "payload", "acceptedAt"];
const VERDICTS = ["applied", "conflict", "rejected", "retry"];

// A character takes up to three bytes, and the rest is room for the envelope.
const MOST_CHARACTERS = LIMITS.requestBytes / 4;

// Replies that one item can bring on the whole request.
const ITEM_MAY_CAUSE = [400, 413, 500];
const FAILURES_BEFORE_SPLITTING = 2;

const onWire = (item) => pickFields(item, WIRE_FIELDS);

function oneRequestOf(items) {
  let size = 0;
  const overflow = items.findIndex((item) => {
    size += JSON.stringify(onWire(item)).length;
    return size > MOST_CHARACTERS;
  });
  return overflow === -1 ? items : items.slice(0, Math.max(overflow, 1));
}

async function send(link, { items, seen, afterRestore }) {
  const { db, client, workspaceId, signal } = link;
  const reply = await withHistory(link, seen, (params) =>
    client.post(
      "/sync/push",
      { workspaceId, afterRestore, items: items.map(onWire) },
      { params, compress: true, timeout: TIMEOUT_MS, signal },
    ),
  );
  const verdicts = items.map((_, at) => reply?.results?.[at]);
  const namesItsItem = (verdict, at) =>
    verdict?.id === items[at].id && VERDICTS.includes(verdict.status);
  if (!verdicts.every(namesItsItem)) throw unreachable();
  await db.write(async (tx) => {
    await settleItems(tx, verdicts);
    await noteStamp(tx, "push", reply.stamp);
  });
  return verdicts.map(({ status }, at) => ({ ...items[at], status }));
}

async function countFailure({ db, countsAsAttempt }, items, error) {
  if (!countsAsAttempt(error)) return;
  const ids = items.map(({ id }) => id);
  await db.write(noteFailure, { table: "outbox", ids, message: error.message });
}

// When a request keeps failing as a whole, this finds the job at fault and lets the others go.
async function sendLaneByLane(link, batch) {
  const { items } = batch;
  const outcomes = [];
  for (const lane of new Set(items.map((item) => item.lane))) {
    const own = items.filter((item) => item.lane === lane);
    try {
      outcomes.push(...(await send(link, { ...batch, items: own })));
    } catch (error) {
      await countFailure(link, own, error);
      if (!ITEM_MAY_CAUSE.includes(error.status)) throw error;
      outcomes.push(...own.map((item) => ({ ...item, status: "retry" })));
    }
  }
  return outcomes;
}

async function sendBatch(link, batch) {
  const { items } = batch;
  try {
    return await send(link, batch);
  } catch (error) {
    const [oldest] = items;
    const isWorthSplitting =
      ITEM_MAY_CAUSE.includes(error.status) &&
      oldest.attempts >= FAILURES_BEFORE_SPLITTING &&
      items.some(({ lane }) => lane !== oldest.lane);
    if (isWorthSplitting) return sendLaneByLane(link, batch);
    await countFailure(link, items, error);
    throw error;
  }
}

// The server changes no other row for an answer or a photo that it simply took.
const isRoutine = ({ entity, status }) =>
  status === "applied" && (entity === "stepResult" || entity === "photo");

// Read together, so that new work can't pass what a restore has just queued again.
const nextBatch = async (tx, exceptLanes) => ({
  items: oneRequestOf(
    await queuedItems(tx, { exceptLanes, limit: LIMITS.itemsPerPush }),
  ),
  seen: await seenStamps(tx),
  afterRestore: await isAfterRestore(tx),
});

/** Sends the outbox in order. Answers `{sent, waiting, needsPull}`. */
export async function pushOutbox(link) {
  const waitingLanes = new Set();
  let sent = false;
  let needsPull = false;
  for (;;) {
    const batch = await link.db.read(nextBatch, [...waitingLanes]);
    if (batch.items.length === 0) break;
    sent = true;
    for (const outcome of await sendBatch(link, batch)) {
      if (outcome.status === "retry") waitingLanes.add(outcome.lane);
      else needsPull ||= !isRoutine(outcome);
    }
  }
  return { sent, waiting: waitingLanes.size > 0, needsPull };
}
