import {
  findActiveMembership,
  listMembershipsOf,
  updateMembership,
} from "../queries/memberships.js";
import { findUser, updateUser } from "../queries/users.js";
import { findWorkspace, nextRevision } from "../queries/workspaces.js";
import { lockCaller } from "./access.js";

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

export async function rename(context, { userId }, { displayName }) {
  await context.db.transaction().execute(async (trx) => {
    await lockCaller(trx, userId);
    await updateUser(trx, userId, { displayName });
    // Phones learn a member's name from the membership.
    for (const { id, workspaceId } of await listMembershipsOf(trx, userId)) {
      const rev = await nextRevision(trx, workspaceId);
      await updateMembership(trx, id, { rev });
    }
  });
  return describeAccount(context, { userId });
}
