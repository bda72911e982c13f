// A backup remembers access that has since been taken away. This takes it away
// again, in a copy of the backup, before that copy is put in place.
import {
  findActiveMembership,
  updateMembership,
} from "../queries/memberships.js";
import {
  listAllMemberships,
  listUsers,
  revokeSessionsAndCodes,
} from "../queries/restore.js";
import { updateUser } from "../queries/users.js";
import { nextRevision } from "../queries/workspaces.js";
import { requestDeletion, stepDown } from "./deletion.js";
import { passOwnership } from "./members.js";
import { purgeUser } from "./purge.js";
import { scheduleErasure } from "./workspaces.js";

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

export const readAccounts = async (db) => ({
  users: byId(await listUsers(db)),
  memberships: byId(await listAllMemberships(db)),
});

export const listEveryMember = async (db) =>
  (await listAllMemberships(db)).filter(({ active }) => active);

/** The user id of each open company's owner, by the company's id. */
export const ownersAmong = (memberships) =>
  new Map(
    [...memberships]
      .filter(({ active }) => active)
      .map(({ workspaceId, ownerId }) => [workspaceId, ownerId]),
  );

/** Each member beside what the `later` accounts say of them, owners last. */
const pairMembers = async (db, later) =>
  (await listEveryMember(db))
    .map((member) => [member, later.memberships.get(member.id)])
    .filter(([member, since]) => since?.joinedAt >= member.joinedAt)
    .sort(([a], [b]) => (a.role === "owner") - (b.role === "owner"));

const removeMember = (db, userId, now) =>
  db.transaction().execute(async (trx) => {
    const { workspaceId } = (await findActiveMembership(trx, userId)) ?? {};
    if (workspaceId)
      await stepDown(trx, { userId, workspaceId, choice: {}, now });
  });

async function repeatHandOvers(db, later) {
  for (const [owner, { ownerId }] of await pairMembers(db, later)) {
    if (owner.role !== "owner" || ownerId === owner.userId) continue;
    const successor = await findActiveMembership(db, ownerId);
    if (successor?.workspaceId !== owner.workspaceId) continue;
    const rev = await nextRevision(db, owner.workspaceId);
    await passOwnership(db, { owner, successorId: ownerId, rev });
  }
}

async function repeatRemovalsAndDemotions(db, later) {
  for (const [member, since] of await pairMembers(db, later)) {
    if (!since.active) {
      await removeMember(db, member.userId, new Date(since.removedAt));
    } else if (member.role === "dispatcher" && since.role === "worker") {
      const rev = await nextRevision(db, member.workspaceId);
      await updateMembership(db, member.id, { role: "worker", rev });
    }
  }
}

async function repeatDeletions(db, later, now) {
  for (const user of await listUsers(db)) {
    const since = later.users.get(user.id);
    if (!since || user.purgedAt) continue;
    const { deleteRequestedAt, purgedAt } = since;
    if (deleteRequestedAt) {
      await removeMember(db, user.id, new Date(deleteRequestedAt));
      await updateUser(db, user.id, { deleteRequestedAt });
    }
    // The provider was told the first time.
    if (purgedAt) await purgeUser({ db, providers: {}, now }, since);
  }
}

/** Joining a company withdraws a request to be deleted. */
async function repeatWithdrawals(db, later) {
  const users = byId(await listUsers(db));
  for (const { userId, joinedAt } of later.memberships.values()) {
    const user = users.get(userId);
    if (!user?.purgedAt && user?.deleteRequestedAt < joinedAt) {
      await updateUser(db, userId, { deleteRequestedAt: null });
    }
  }
}

/** A company that closes only for want of its new owner has its full time from today. */
async function postponeErasures(db, later, now) {
  const open = ownersAmong(later.memberships.values());
  const all = await listAllMemberships(db);
  const stillOpen = ownersAmong(all);
  for (const id of new Set(all.map(({ workspaceId }) => workspaceId))) {
    if (open.has(id) && !stillOpen.has(id)) await scheduleErasure(db, id, now);
  }
}

/**
 * `later` is `readAccounts` of the database that is being replaced. `remove`
 * and `erase` are user ids, for what only the operator still knows.
 */
export async function takeAccessAway({ db, now }, { later, remove, erase }) {
  await repeatHandOvers(db, later);
  await repeatRemovalsAndDemotions(db, later);
  await repeatWithdrawals(db, later);
  await repeatDeletions(db, later, now);
  await postponeErasures(db, later, now());
  for (const userId of remove) await removeMember(db, userId, now());
  const users = byId(await listUsers(db));
  for (const userId of erase.filter((id) => !users.get(id).purgedAt)) {
    await requestDeletion({ db, now }, { userId }, {});
  }
  await revokeSessionsAndCodes(db);
}
