import { PURGE_AFTER_DAYS } from "../../rules/accounts.js";
import { ownersAmong } from "../services/restore.js";

// People choose their own names, and a terminal would obey a control character.
const printable = (text) => text.replace(/\p{C}/gu, " ");

function* companyWarnings({ owner, laterOwner }) {
  if (laterOwner && laterOwner !== owner) {
    yield "  Warning: its last owner is not one of these members.";
  }
  if (!owner) {
    yield `  Warning: it is closed, and erased within ${PURGE_AFTER_DAYS} days. To undo that, restore into an empty database.`;
  }
}

function* memberLines({ before, after, users, laterOwners }) {
  const owners = ownersAmong(after);
  const roles = new Map(after.map(({ id, role }) => [id, role]));
  let lastWorkspace;
  for (const { id, workspaceId, userId, company, role: was } of before) {
    if (workspaceId !== lastWorkspace) {
      yield `\n${printable(company)}`;
      yield* companyWarnings({
        owner: owners.get(workspaceId),
        laterOwner: laterOwners.get(workspaceId),
      });
    }
    lastWorkspace = workspaceId;
    const role = roles.get(id) ?? "removed";
    const { displayName, deleteRequestedAt } = users.get(userId);
    const notes = [
      role !== was && ` (${was} in the backup)`,
      deleteRequestedAt && " (asked to be deleted)",
    ];
    yield `  ${userId}  ${role.padEnd(10)}  ${printable(displayName)}${notes.filter(Boolean).join("")}`;
  }
}

const KNOWN =
  "Those whom the replaced database had removed, demoted or deleted still are.";
const UNKNOWN =
  "Warning: anyone who was removed, demoted or deleted after the backup is back.";

/** `before` and `after` are the members in the backup, and those who are left. */
export const reportRestore = (outcome) =>
  [
    "Everyone must sign in again, and every invite code is revoked.",
    ...memberLines(outcome),
    "",
    outcome.knewLater ? KNOWN : UNKNOWN,
    "Check this list with each owner before you start the server. To take someone",
    "out, restore again with --replace and --remove <id>, or --erase <id>.",
  ].join("\n");
