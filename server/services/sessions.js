import { randomUUID } from "node:crypto";
import { subHours } from "date-fns";
import { refusal } from "../errors.js";
import { findActiveMembership } from "../queries/memberships.js";
import {
  deleteEarlierTokens,
  deleteTokens,
  findTokens,
  insertTokens,
} from "../queries/sessions.js";
import { hashOf, newSecret } from "./secrets.js";

const TOKEN_HOURS = 1;
export const REFRESH_HOURS = 90 * 24;

async function issueTokens(db, session, now) {
  const token = newSecret();
  const refreshToken = newSecret();
  await insertTokens(db, {
    ...session,
    tokenHash: hashOf(token),
    refreshHash: hashOf(refreshToken),
    issuedAt: now.toISOString(),
  });
  return { token, refreshToken };
}

export const startSession = ({ db, now }, userId) =>
  issueTokens(db, { sessionId: randomUUID(), userId, generation: 1 }, now());

export async function identifyCaller({ db, now }, token) {
  const session = await findTokens(
    db,
    { tokenHash: hashOf(token) },
    subHours(now(), TOKEN_HOURS).toISOString(),
  );
  if (!session) throw refusal("session_expired");
  const { userId, sessionId } = session;
  return {
    userId,
    sessionId,
    membership: await findActiveMembership(db, userId),
  };
}

/**
 * A refresh token works until one of its successors is used, so neither a lost
 * reply nor a retry that overtakes the first request signs anyone out.
 */
export const refreshSession = ({ db, now }, { refreshToken }) =>
  db.transaction().execute(async (trx) => {
    const session = await findTokens(
      trx,
      { refreshHash: hashOf(refreshToken) },
      subHours(now(), REFRESH_HOURS).toISOString(),
    );
    if (!session) throw refusal("refresh_refused");
    await deleteEarlierTokens(trx, session);
    const generation = session.generation + 1;
    return issueTokens(trx, { ...session, generation }, now());
  });

export async function endSession({ db }, { sessionId }) {
  await deleteTokens(db, { sessionId });
}
