// After a restore, phones send again what the lost database had accepted, in
// whatever order they come back. Each item says when it was first accepted.
import { derivedId, editedFields, withoutEdits } from "../../../rules/index.js";
import { listMembers } from "../../queries/memberships.js";
import { editsSince } from "../../queries/receipts.js";

/** What the item's receipt notes for `withoutNewerEdits`. A worker edits no job. */
export function editOf({ sender }, item) {
  const fields =
    item.entity === "job" && !sender.office ? [] : editedFields(item);
  return fields.length > 0
    ? { entityId: item.entityId, fields: fields.join(" ") }
    : { entityId: null, fields: null };
}

async function withoutNewerEdits({ rows, now }, item) {
  if (editedFields(item).length === 0) return item.payload;
  const newer = await editsSince(rows.trx, rows.workspaceId, item, now);
  return withoutEdits(item, newer);
}

// Out of order, the job may never again have the pair that a worker saw.
async function pairHolders({ rows }, { entityId: jobId, payload }) {
  const holders = await rows.children("jobHolders", jobId);
  const members = await listMembers(rows.trx, rows.workspaceId);
  const named = members.filter(({ userId }) => userId === payload.assigneeId);
  const userIds = [...holders, ...named].map(({ userId }) => userId);
  const siteIds = [...holders, payload].map(({ siteId }) => siteId);
  for (const userId of new Set(userIds)) {
    for (const siteId of new Set(siteIds.filter(Boolean))) {
      const id = derivedId("holder", jobId, userId, siteId);
      rows.put("jobHolders", { id, jobId, userId, siteId });
    }
  }
}

/** Has `apply` do only that part of the item which nothing newer has replaced. */
export async function applyResent(push, item, apply) {
  const { siteId, assigneeId } = item.payload;
  const movesJob =
    item.entity === "job" && push.sender.office && (siteId || assigneeId);
  if (movesJob && siteId) await push.rows.require("sites", siteId, "siteId");
  const payload = await withoutNewerEdits(push, item);
  const conflict = payload && (await apply(push, { ...item, payload }));
  if (movesJob) await pairHolders(push, item);
  return conflict;
}
