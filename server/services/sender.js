// Who may send work. Unlike reading, this outlasts a membership by some days.
import { subDays } from "date-fns";
import { isOffice, REMOVED_MEMBER_GRACE_DAYS } from "../../rules/index.js";
import { refusal } from "../errors.js";
import { listMembershipsOf } from "../queries/memberships.js";

export async function presentOrLastMembership(db, userId, workspaceId) {
  const memberships = (await listMembershipsOf(db, userId)).filter(
    (each) => !workspaceId || each.workspaceId === workspaceId,
  );
  return (
    memberships.find(({ active }) => active) ??
    memberships.sort((a, b) => (a.removedAt < b.removedAt ? 1 : -1))[0]
  );
}

/** With no `workspaceId`, the work is for the caller's present or last one. */
export async function senderOf(
  db,
  { userId, sessionId },
  { workspaceId, now },
) {
  const membership = await presentOrLastMembership(db, userId, workspaceId);
  if (!membership) throw refusal("no_workspace");
  const removed = !membership.active;
  const role = removed ? "worker" : membership.role;
  const graceStart = subDays(now, REMOVED_MEMBER_GRACE_DAYS).toISOString();
  return {
    userId,
    sessionId,
    workspaceId: membership.workspaceId,
    role,
    office: isOffice(role),
    removed,
    shutOut: removed && membership.removedAt < graceStart,
  };
}
