import { randomUUID } from "node:crypto";
import { addSeconds, fromUnixTime } from "date-fns";
import { cleanText } from "../../rules/fields.js";
import { LIMITS } from "../../rules/limits.js";
import { refusal } from "../errors.js";
import { CLOCK_TOLERANCE_SECONDS } from "../external/openId.js";
import { claimIdentityToken } from "../queries/sessions.js";
import {
  deleteUser,
  findIdentity,
  insertUser,
  saveIdentity,
} from "../queries/users.js";
import { describeAccount } from "./profile.js";
import { hashOf } from "./secrets.js";
import { startSession } from "./sessions.js";

export function providerNamed({ providers }, name) {
  if (!Object.hasOwn(providers, name)) throw refusal("provider_unknown");
  return providers[name];
}

/** Apple may give no name. The stand-in tells two such people apart. */
function nameOrStandIn(name, userId) {
  const given = typeof name === "string" ? name.trim() : "";
  return (
    cleanText(given.slice(0, LIMITS.nameLength)) ||
    `Member ${userId.slice(0, 4).toUpperCase()}`
  );
}

/** The id of the user with this identity, who is made on first sight. */
export const userFor = ({ db, now }, { name, ...identity }) =>
  db.transaction().execute(async (trx) => {
    const known = await findIdentity(trx, identity);
    const id = known?.userId ?? randomUUID();
    if (!known) {
      await insertUser(trx, {
        id,
        displayName: nameOrStandIn(name, id),
        authProvider: identity.provider,
        createdAt: now().toISOString(),
      });
    }
    const { userId } = await saveIdentity(trx, { ...identity, userId: id });
    // Another first sign-in of the same person won the race.
    if (userId !== id) await deleteUser(trx, id);
    return userId;
  });

export async function signIn(context, { provider, identityToken }) {
  const claims = await providerNamed(context, provider).verify(
    identityToken,
    context.now(),
  );
  // One signature can be spelt in several ways, so only what it signs counts.
  const signed = identityToken.slice(0, identityToken.lastIndexOf("."));
  const expiry = addSeconds(fromUnixTime(claims.exp), CLOCK_TOLERANCE_SECONDS);
  const isFirstUse = await claimIdentityToken(context.db, {
    hash: hashOf(signed),
    expiresAt: expiry.toISOString(),
  });
  if (!isFirstUse) throw refusal("identity_refused");

  const userId = await userFor(context, {
    provider,
    subject: claims.sub,
    name: claims.name,
  });
  return {
    ...(await startSession(context, userId)),
    ...(await describeAccount(context, { userId })),
  };
}
