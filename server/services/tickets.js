// One-time secrets that carry a sign-in from one request to the next. They are
// kept in the database, so that any server process can take the next step.
import { addMinutes } from "date-fns";
import { refusal } from "../errors.js";
import { insertAttempt, takeAttempt } from "../queries/signInAttempts.js";
import { hashOf, newSecret } from "./secrets.js";

const keyOf = (purpose, ticket) => hashOf(JSON.stringify([purpose, ticket]));

export async function issueTicket({ db, now }, { purpose, minutes }, details) {
  const ticket = newSecret();
  await insertAttempt(db, {
    secretHash: keyOf(purpose, ticket),
    details,
    expiresAt: addMinutes(now(), minutes).toISOString(),
  });
  return ticket;
}

/** A ticket opens only for the purpose that it was issued for. */
export async function redeemTicket({ db, now }, { purpose }, ticket) {
  const details = await takeAttempt(db, {
    secretHash: keyOf(purpose, ticket),
    now: now().toISOString(),
  });
  if (!details) throw refusal("sign_in_expired");
  return details;
}
