import { refusal } from "../errors.js";
import { revokeInvites, revokeInviteUsedBy } from "../queries/invites.js";
import {
  endMemberships,
  findActiveMembership,
  listMembers,
  updateMembership,
} from "../queries/memberships.js";
import { updateWorkspace } from "../queries/workspaces.js";
import { changeWorkspace } from "./access.js";
import { describePlace } from "./profile.js";

async function requireMember(trx, { workspaceId, userId }) {
  const membership = await findActiveMembership(trx, userId);
  if (membership?.workspaceId !== workspaceId) throw refusal("member_unknown");
  return membership;
}

/** Signing up is free, so a code that someone holds lets a second account of theirs in. */
async function revokeCodesHeldBy(trx, { workspaceId, userId }) {
  await revokeInvites(trx, { workspaceId, createdBy: userId });
  await revokeInviteUsedBy(trx, { workspaceId, userId, role: "dispatcher" });
}

export async function dismiss(trx, { workspaceId, userId, rev, now }) {
  const removedAt = now.toISOString();
  await endMemberships(trx, { workspaceId, userId, removedAt, rev });
  await revokeCodesHeldBy(trx, { workspaceId, userId });
}

/** The old owner stays on as a dispatcher, who may hold no dispatcher's code. */
export async function passOwnership(trx, { owner, successorId, rev }) {
  const { workspaceId } = owner;
  if (successorId === owner.userId) {
    throw refusal("member_unknown", "Name someone else to take over.");
  }
  const successor = await requireMember(trx, {
    workspaceId,
    userId: successorId,
  });
  await updateMembership(trx, owner.id, { role: "dispatcher", rev });
  await updateMembership(trx, successor.id, { role: "owner", rev });
  await updateWorkspace(trx, workspaceId, { ownerId: successorId });
  await revokeInvites(trx, { workspaceId, role: "dispatcher" });
}

export async function showMembers({ db }, { membership }) {
  const members = await listMembers(db, membership.workspaceId);
  return {
    members: members
      .filter(({ active }) => active)
      .map(({ inviteCode, ...member }) => member),
  };
}

export const changeRole = (context, caller, { userId, role }) =>
  changeWorkspace(context, caller, "owner", async (trx, locked) => {
    const { workspaceId, rev } = locked;
    const member = await requireMember(trx, { workspaceId, userId });
    if (member.role === "owner") throw refusal("owner_must_stay");
    await updateMembership(trx, member.id, { role, rev });
    if (role === "worker")
      await revokeCodesHeldBy(trx, { workspaceId, userId });
    return { ...member, role };
  });

export const removeMember = (context, caller, { userId }) =>
  changeWorkspace(context, caller, "office", async (trx, locked) => {
    const member = await requireMember(trx, { ...locked, userId });
    if (member.role === "owner") throw refusal("owner_must_stay");
    if (member.role === "dispatcher" && locked.role !== "owner") {
      throw refusal("forbidden", "Only the owner can remove a dispatcher.");
    }
    await dismiss(trx, { ...locked, userId, now: context.now() });
  });

/** Leaving twice, after a lost reply, is not an error. */
export async function leaveWorkspace(context, caller) {
  if (!caller.membership) return;
  await changeWorkspace(context, caller, "member", async (trx, locked) => {
    if (locked.role === "owner") throw refusal("owner_must_stay");
    const { userId } = caller;
    await dismiss(trx, { ...locked, userId, now: context.now() });
  });
}

export const handOver = (context, caller, { userId }) =>
  changeWorkspace(context, caller, "owner", async (trx, { rev }) => {
    const owner = caller.membership;
    await passOwnership(trx, { owner, successorId: userId, rev });
    return describePlace(trx, caller.userId);
  });
