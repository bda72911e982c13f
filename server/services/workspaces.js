import { randomUUID } from "node:crypto";
import { addDays } from "date-fns";
import { PURGE_AFTER_DAYS } from "../../rules/accounts.js";
import { refusal } from "../errors.js";
import { revokeInvites } from "../queries/invites.js";
import {
  activateMembership,
  endMemberships,
  findActiveMembership,
} from "../queries/memberships.js";
import { updateUser } from "../queries/users.js";
import {
  insertWorkspace,
  nextRevision,
  updateWorkspace,
} from "../queries/workspaces.js";
import { changeWorkspace, lockCaller } from "./access.js";
import { describePlace } from "./profile.js";
import { installStarters } from "./templates.js";

/** Starting work again withdraws a request to be deleted. */
export async function admit(trx, { now, ...membership }) {
  await activateMembership(trx, {
    id: randomUUID(),
    joinedAt: now.toISOString(),
    ...membership,
  });
  await updateUser(trx, membership.userId, { deleteRequestedAt: null });
}

export const createWorkspace = (
  { db, now },
  { userId },
  { id: workspaceId = randomUUID(), name, trades },
) =>
  db.transaction().execute(async (trx) => {
    await lockCaller(trx, userId);
    const current = await findActiveMembership(trx, userId);
    const isRepeat =
      current?.workspaceId === workspaceId && current.role === "owner";
    if (isRepeat) return describePlace(trx, userId);
    if (current) throw refusal("already_in_workspace");

    const created = await insertWorkspace(trx, {
      id: workspaceId,
      name,
      ownerId: userId,
      createdAt: now().toISOString(),
    });
    if (!created) throw refusal("workspace_id_taken");
    const rev = await nextRevision(trx, workspaceId);
    await admit(trx, { workspaceId, userId, role: "owner", rev, now: now() });
    await installStarters(trx, { workspaceId, rev, trades, now: now() });
    return describePlace(trx, userId);
  });

export const scheduleErasure = (db, workspaceId, now) =>
  updateWorkspace(db, workspaceId, {
    eraseAt: addDays(now, PURGE_AFTER_DAYS).toISOString(),
  });

export async function shutDown(trx, { workspaceId, rev, now }) {
  await endMemberships(trx, { workspaceId, removedAt: now.toISOString(), rev });
  await revokeInvites(trx, { workspaceId });
  await scheduleErasure(trx, workspaceId, now);
}

export const closeWorkspace = (context, caller) =>
  changeWorkspace(context, caller, "owner", (trx, locked) =>
    shutDown(trx, { ...locked, now: context.now() }),
  );
