import { format } from "date-fns";
import { ROLE_NAMES } from "@/utils/accountWords";

export function whyEnded({ revoked, usesLeft }) {
  if (revoked) return "Revoked";
  return usesLeft === 0 ? "Used" : "Expired";
}

export const inviteTerms = ({ role, usesLeft, expiresAt }) =>
  [
    ROLE_NAMES[role],
    usesLeft === 1 ? "1 use left" : `${usesLeft} uses left`,
    `until ${format(expiresAt, "MMM d")}`,
  ].join(" · ");

export const whoJoined = ({ joined }) =>
  `Joined: ${joined.map(({ displayName }) => displayName).join(", ")}`;
