import { findActiveMembership, listMembers } from "../queries/memberships.js";
import { updateUser } from "../queries/users.js";
import { nextRevision } from "../queries/workspaces.js";
import { lockCaller } from "./access.js";
import { dismiss, passOwnership } from "./members.js";
import { describeAccount } from "./profile.js";
import { hashOf, newSecret } from "./secrets.js";
import { beginSignIn, redeemCode } from "./signInRoad.js";
import { issueTicket, redeemTicket } from "./tickets.js";
import { shutDown } from "./workspaces.js";

const CONFIRMATION = { purpose: "deletion", minutes: 15 };

/** Who could take over from an owner: dispatchers first, by length of service. */
async function possibleSuccessors(db, workspaceId) {
  const members = await listMembers(db, workspaceId);
  return ["dispatcher", "worker"].flatMap((role) =>
    members.filter((member) => member.active && member.role === role),
  );
}

/**
 * An owner who does not choose is never refused. A dispatcher takes over, as
 * they can already see every customer. With none, the company closes.
 */
async function chooseSuccessor(trx, workspaceId, choice) {
  if (choice.closeWorkspace) return null;
  if (choice.successorId) return choice.successorId;
  const [first] = await possibleSuccessors(trx, workspaceId);
  return first?.role === "dispatcher" ? first.userId : null;
}

export async function stepDown(trx, { userId, workspaceId, choice, now }) {
  const rev = await nextRevision(trx, workspaceId);
  // The role may have changed while this waited for the workspace's lock.
  const membership = await findActiveMembership(trx, userId);
  if (membership?.role === "owner") {
    const successorId = await chooseSuccessor(trx, workspaceId, choice);
    if (!successorId) return shutDown(trx, { workspaceId, rev, now });
    await passOwnership(trx, { owner: membership, successorId, rev });
  }
  return dismiss(trx, { workspaceId, userId, rev, now });
}

/** The person leaves at once. Their sessions stay, to send unsent work. */
export async function requestDeletion(context, { userId }, choice) {
  const now = context.now();
  await context.db.transaction().execute(async (trx) => {
    const user = await lockCaller(trx, userId);
    const { workspaceId } = (await findActiveMembership(trx, userId)) ?? {};
    if (workspaceId) await stepDown(trx, { userId, workspaceId, choice, now });
    await updateUser(trx, userId, {
      deleteRequestedAt: user.deleteRequestedAt ?? now.toISOString(),
    });
  });
  return describeAccount(context, { userId });
}

export async function beginWebDeletion(context, road) {
  const verifier = newSecret();
  const challenge = hashOf(verifier);
  return { verifier, url: await beginSignIn(context, { ...road, challenge }) };
}

/** What the person who has just signed in on the web is asked to confirm. */
export async function prepareWebDeletion(context, proof) {
  const { userId } = await redeemCode(context, proof);
  const account = await describeAccount(context, { userId });
  const isOwner = account.membership?.role === "owner";
  return {
    ...account,
    isOwner,
    successors: isOwner
      ? await possibleSuccessors(context.db, account.workspace.id)
      : [],
    ticket: await issueTicket(context, CONFIRMATION, { userId }),
  };
}

export async function confirmWebDeletion(context, { ticket, ...choice }) {
  const caller = await redeemTicket(context, CONFIRMATION, ticket);
  return requestDeletion(context, caller, choice);
}
