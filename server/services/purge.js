import { addYears, differenceInDays, parseISO } from "date-fns";
import { PURGED_NAME } from "../../rules/accounts.js";
import { localDay } from "../../rules/planning.js";
import { listMembershipsOf, updateMembership } from "../queries/memberships.js";
import {
  deleteIdentities,
  eraseAnswers,
  erasePositions,
  keepRecords,
  listIdentities,
  releaseRecord,
} from "../queries/purge.js";
import { deleteTokens } from "../queries/sessions.js";
import { lockUser, updateUser } from "../queries/users.js";
import { rowsWhere } from "../queries/workRows.js";
import { nextRevision } from "../queries/workspaces.js";
import { utcDay } from "./utcDay.js";

// After this, the promise of 30 days matters more than telling the provider.
const DAYS_TO_KEEP_TRYING_PROVIDER = 25;

/** The last day on which a visit is a legal record, if its checklist makes it one. */
export const keptThrough = (visit, { keepYears }) =>
  keepYears && localDay(addYears(parseISO(visit.date), keepYears));

/** Erases what identifies the worker, or notes how long the law needs it. */
async function eraseIdentifyingSteps(trx, visits, { rev, now }) {
  const deletedAt = now.toISOString();
  const today = utcDay(now);
  const versionIds = visits.map((visit) => visit.templateVersionId);

  for (const version of await rowsWhere(
    trx,
    "templateVersions",
    "id",
    versionIds,
  )) {
    const stepIds = version.content.steps
      .filter((step) => step.identifiesWorker)
      .map((step) => step.id);
    if (stepIds.length === 0) continue;

    const records = visits
      .filter((visit) => visit.templateVersionId === version.id)
      .map((visit) => ({
        visitId: visit.id,
        keptThrough: keptThrough(visit, version.content),
      }));
    const isKept = (record) =>
      record.keptThrough && record.keptThrough >= today;
    const visitIds = records
      .filter((record) => !isKept(record))
      .map((record) => record.visitId);
    await keepRecords(trx, records.filter(isKept));
    await eraseAnswers(trx, { visitIds, stepIds, rev, deletedAt });
  }
}

/** Apple requires this of an app that deletes an account. */
async function revokeAtProviders({ db, providers, now }, userId) {
  for (const identity of await listIdentities(db, userId)) {
    const { provider, providerRefreshToken: token } = identity;
    if (token) await providers[provider]?.revoke(token, now());
  }
}

export async function purgeUser(context, { id: userId, deleteRequestedAt }) {
  const now = context.now();
  try {
    await revokeAtProviders(context, userId);
  } catch (error) {
    context.log.warn({ err: error }, "revoking a sign-in failed");
    const waited = differenceInDays(now, deleteRequestedAt);
    if (waited < DAYS_TO_KEEP_TRYING_PROVIDER) return;
  }

  await context.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    // The request was withdrawn, or another server process got here first.
    if (user.deleteRequestedAt !== deleteRequestedAt || user.purgedAt) return;

    await updateUser(trx, userId, {
      displayName: PURGED_NAME,
      authProvider: null,
      purgedAt: now.toISOString(),
    });
    await deleteIdentities(trx, userId);
    await deleteTokens(trx, { userId });
    for (const { id, workspaceId } of await listMembershipsOf(trx, userId)) {
      const rev = await nextRevision(trx, workspaceId);
      await updateMembership(trx, id, { rev });
      const visits = await erasePositions(trx, { workspaceId, userId, rev });
      await eraseIdentifyingSteps(trx, visits, { rev, now });
    }
  });
}

export const purgeLapsedRecord = ({ db, now }, visit) =>
  db.transaction().execute(async (trx) => {
    const rev = await nextRevision(trx, visit.workspaceId);
    await releaseRecord(trx, visit.id);
    await eraseIdentifyingSteps(trx, [visit], { rev, now: now() });
  });
