import { isOffice } from "../../rules/roles.js";
import { refusal } from "../errors.js";
import { findActiveMembership } from "../queries/memberships.js";
import { lockUser } from "../queries/users.js";
import { nextRevision } from "../queries/workspaces.js";

const ALLOWS = {
  member: () => true,
  office: isOffice,
  owner: (role) => role === "owner",
};

export function requireAccess(membership, access) {
  if (!membership) throw refusal("no_workspace");
  if (!ALLOWS[access](membership.role)) throw refusal("forbidden");
}

/** Locks the caller's row, unless a purge took it while they waited. */
export async function lockCaller(trx, userId) {
  const user = await lockUser(trx, userId);
  if (user.purgedAt) throw refusal("session_expired");
  return user;
}

/**
 * Runs `change(trx, {workspaceId, rev, role})` under the lock of the caller's
 * workspace. Their role is read again there, since the request that held the
 * lock before may have changed it.
 */
export function changeWorkspace({ db }, caller, access, change) {
  const { workspaceId } = caller.membership;
  return db.transaction().execute(async (trx) => {
    const rev = await nextRevision(trx, workspaceId);
    const membership = await findActiveMembership(trx, caller.userId);
    if (membership?.workspaceId !== workspaceId) throw refusal("no_workspace");
    requireAccess(membership, access);
    return change(trx, { workspaceId, rev, role: membership.role });
  });
}
