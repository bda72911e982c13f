import {
  findActiveMembership,
  listMembershipsOf,
  updateMembership,
} from "../queries/memberships.js";
import { findUser, updateUser } from "../queries/users.js";
import { findWorkspace, nextRevision } from "../queries/workspaces.js";

export async function describePlace(db, userId) {
  const membership = await findActiveMembership(db, userId);
  const workspace =
    membership && (await findWorkspace(db, membership.workspaceId));
  return { workspace, membership };
}

export const describeAccount = async ({ db }, { userId }) => ({
  user: await findUser(db, userId),
  ...(await describePlace(db, userId)),
});

/** Phones learn a member's name from the membership, so that is stamped too. */
export async function saveName(trx, userId, displayName) {
  await updateUser(trx, userId, { displayName });
  for (const { id, workspaceId } of await listMembershipsOf(trx, userId)) {
    const rev = await nextRevision(trx, workspaceId);
    await updateMembership(trx, id, { rev });
  }
}

export async function rename(context, caller, { displayName }) {
  await context.db
    .transaction()
    .execute((trx) => saveName(trx, caller.userId, displayName));
  return describeAccount(context, caller);
}
