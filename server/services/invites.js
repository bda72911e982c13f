import { randomInt } from "node:crypto";
import { addHours, subDays } from "date-fns";
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  isInviteUsable,
  readInviteCode,
} from "../../rules/invites.js";
import { refusal } from "../errors.js";
import {
  findInvite,
  insertInvite,
  listInvites,
  revokeInvites,
} from "../queries/invites.js";
import { listMembers } from "../queries/memberships.js";
import { changeWorkspace } from "./access.js";

const DAYS_LISTED_AFTER_EXPIRY = 30;

const randomCode = () =>
  Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join("");

// A dispatcher who could read a dispatcher's code could pass it on.
const mayHandle = (role, invite) =>
  role === "owner" || invite.role === "worker";

const describeInvite = ({ rev, ...invite }, now, members = []) => ({
  ...invite,
  usesLeft: invite.maxUses - invite.uses,
  usable: isInviteUsable(invite, now),
  joined: members
    .filter((member) => member.inviteCode === invite.code)
    .map(({ userId, displayName, joinedAt }) => ({
      userId,
      displayName,
      joinedAt,
    })),
});

export const createInvite = (context, caller, wanted) =>
  changeWorkspace(context, caller, "office", async (trx, locked) => {
    if (!mayHandle(locked.role, wanted)) {
      throw refusal("forbidden", "Only the owner can invite a dispatcher.");
    }
    const now = context.now();
    let invite;
    while (!invite) {
      invite = await insertInvite(trx, {
        expiresAt: addHours(now, INVITE_DAYS * 24).toISOString(),
        ...wanted,
        code: randomCode(),
        workspaceId: locked.workspaceId,
        createdBy: caller.userId,
        createdAt: now.toISOString(),
        rev: locked.rev,
      });
    }
    return describeInvite(invite, now);
  });

export async function showInvites({ db, now }, { membership }) {
  const { workspaceId, role } = membership;
  const members = await listMembers(db, workspaceId);
  const invites = await listInvites(db, {
    workspaceId,
    expiringAfter: subDays(now(), DAYS_LISTED_AFTER_EXPIRY).toISOString(),
  });
  return {
    inviteCodes: invites
      .filter((invite) => mayHandle(role, invite))
      .map((invite) => describeInvite(invite, now(), members)),
  };
}

export const revokeInvite = (context, caller, { code }) =>
  changeWorkspace(context, caller, "office", async (trx, locked) => {
    const invite = await findInvite(trx, readInviteCode(code));
    const isOurs = invite?.workspaceId === locked.workspaceId;
    if (!isOurs || !mayHandle(locked.role, invite)) {
      throw refusal("not_found", "Your company has no such code.");
    }
    await revokeInvites(trx, {
      workspaceId: invite.workspaceId,
      code: invite.code,
    });
  });
