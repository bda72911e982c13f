import { addMinutes } from "date-fns";
import { isInviteUsable, readInviteCode } from "../../rules/invites.js";
import { refusal } from "../errors.js";
import {
  countTry,
  findInvite,
  takeInviteUse,
  uncountTry,
} from "../queries/invites.js";
import { listMembershipsOf } from "../queries/memberships.js";
import { findWorkspace, nextRevision } from "../queries/workspaces.js";
import { lockCaller } from "./access.js";
import { describePlace } from "./profile.js";
import { renewSpentRuns } from "./push/jobRows.js";
import { hashOf } from "./secrets.js";
import { admit } from "./workspaces.js";

const TRY_WINDOW_MINUTES = 15;
export const WRONG_TRIES_PER_ACCOUNT = 10;
// Thirty people on one Wi-Fi can each get it wrong five times.
export const WRONG_TRIES_PER_ADDRESS = 200;

/**
 * A try is counted before it is made, and given back if the code was good, so
 * guesses sent all at once cannot slip under the limit.
 */
async function withLimitedTries({ db, now }, { userId, address }, attempt) {
  const limits = [
    [hashOf(`account ${userId}`), WRONG_TRIES_PER_ACCOUNT],
    [hashOf(`address ${address}`), WRONG_TRIES_PER_ADDRESS],
  ];
  for (const [key, limit] of limits) {
    const tries = await countTry(db, {
      key,
      now: now().toISOString(),
      expiresAt: addMinutes(now(), TRY_WINDOW_MINUTES).toISOString(),
    });
    if (tries > limit) throw refusal("too_many_tries");
  }
  const outcome = await attempt();
  for (const [key] of limits) await uncountTry(db, key);
  return outcome;
}

async function requireInvite(db, typed) {
  const invite = await findInvite(db, readInviteCode(typed));
  if (!invite) throw refusal("code_not_valid");
  return invite;
}

/** Refuses a code that this person cannot use. A member's own always passes. */
async function checkInvite(db, { invite, userId, now }) {
  const memberships = await listMembershipsOf(db, userId);
  const here = memberships.find(
    ({ workspaceId }) => workspaceId === invite.workspaceId,
  );
  if (here?.active) return { isMember: true };
  const predatesRemoval = here && invite.createdAt <= here.removedAt;
  if (predatesRemoval || !isInviteUsable(invite, now)) {
    throw refusal("code_not_valid");
  }
  return { worksElsewhere: memberships.some(({ active }) => active) };
}

export const previewInvite = (context, { userId }, { code, address }) =>
  withLimitedTries(context, { userId, address }, async () => {
    const { db, now } = context;
    const invite = await requireInvite(db, code);
    await checkInvite(db, { invite, userId, now: now() });
    const { name } = await findWorkspace(db, invite.workspaceId);
    return { code: invite.code, role: invite.role, workspace: { name } };
  });

export const joinWorkspace = (context, { userId }, { code, address }) =>
  withLimitedTries(context, { userId, address }, () =>
    context.db.transaction().execute(async (trx) => {
      const now = context.now();
      const invite = await requireInvite(trx, code);
      const { workspaceId, role, code: inviteCode } = invite;
      await lockCaller(trx, userId);
      const rev = await nextRevision(trx, workspaceId);

      const standing = await checkInvite(trx, { invite, userId, now });
      if (standing.worksElsewhere) throw refusal("already_in_workspace");
      if (!standing.isMember) {
        if (!(await takeInviteUse(trx, inviteCode))) {
          throw refusal("code_not_valid");
        }
        await admit(trx, { workspaceId, userId, role, inviteCode, rev, now });
        await renewSpentRuns(trx, { workspaceId, userId, rev, now });
      }
      return describePlace(trx, userId);
    }),
  );
