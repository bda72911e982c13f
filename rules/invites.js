export const INVITE_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";
export const INVITE_CODE_LENGTH = 6;
export const INVITE_DAYS = 7;

const IN_A_LINK = /\/join\/([a-z0-9]{6})(?![a-z0-9])/i;
const AFTER_THE_WORD_CODE =
  /\b[Cc][Oo][Dd][Ee](?: is)?[:\s]+([A-Za-z0-9]{6}|[A-Z0-9]{3}[ -][A-Z0-9]{3})(?![A-Za-z0-9])/g;
const STANDING_ALONE = /\b[A-Z0-9]{6}\b/;

const tidy = (typed) =>
  typed
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "")
    .replaceAll("0", "O")
    .replaceAll("1", "I");

function findInMessage(message) {
  const named = [...message.matchAll(AFTER_THE_WORD_CODE)].map(
    (match) => match[1],
  );
  // A plain word comes last, because "the code before Monday" names no code.
  return (
    message.match(IN_A_LINK)?.[1] ??
    named.find((code) => /\d|^[^a-z]+$/.test(code)) ??
    message.match(STANDING_ALONE)?.[0] ??
    named.at(-1)
  );
}

/**
 * What was typed or pasted, as the characters of a code. It may be too short
 * or too long: `isInviteCode` says whether it is whole.
 */
export function readInviteCode(input) {
  const typed = tidy(input);
  if (typed.length <= INVITE_CODE_LENGTH) return typed;
  return tidy(findInMessage(input) ?? typed);
}

export const isInviteCode = (code) => /^[A-Z2-9]{6}$/.test(code);

export const isInviteUsable = (invite, now) =>
  !invite.revoked &&
  invite.uses < invite.maxUses &&
  new Date(invite.expiresAt) > now;

/** The server's landing page for a code. It is also what a QR code holds. */
export const inviteLink = ({ serverUrl, code }) =>
  `${serverUrl.replace(/\/+$/, "")}/join/${code}`;

export const inviteMessage = ({ serverUrl, code, workspaceName }) =>
  `Join ${workspaceName} with the code ${code}, or open ${inviteLink({ serverUrl, code })}`;
