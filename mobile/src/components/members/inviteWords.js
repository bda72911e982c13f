import { ROLE_NAMES } from "@/utils/accountWords";
import { counted } from "@/utils/counted";
import { shortDay } from "@/utils/dates";

export function whyEnded({ revoked, usesLeft }) {
  if (revoked) return "Revoked";
  return usesLeft === 0 ? "Used" : "Expired";
}

const unbroken = (words) => words.replaceAll(" ", "\u00a0");

export const inviteTerms = ({ role, usesLeft, expiresAt }) =>
  [
    ROLE_NAMES[role],
    `${counted(usesLeft, "use")} left`,
    unbroken(`until ${shortDay(expiresAt)}`),
  ].join(" · ");

export const whoJoined = ({ joined }) =>
  `Joined: ${joined.map(({ displayName }) => displayName).join(", ")}`;
