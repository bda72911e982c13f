// What the account forms send, and the promises that their screens repeat.
import { z } from "zod";
import { instant, requiredText, uuid } from "./fields.js";
import { LIMITS } from "./limits.js";
import { TRADES } from "./starters/index.js";

export const APP_SCHEME = "fieldservice";

/** Where sign-in returns to, under the app's scheme or the browser app's origin. */
export const SIGNED_IN_PATH = "signed-in";

/**
 * Long enough for a removed member's unsent work to arrive, and short enough
 * that a server which was switched off for a while still keeps to 30 days.
 */
export const PURGE_AFTER_DAYS = 14;

export const PURGED_NAME = "Former member";

export const CLOSING_TERMS = `Everyone loses access at once. Its customers, jobs and photos are erased in ${PURGE_AFTER_DAYS} days, and legal records when their keeping time ends.`;

const assignableRole = z.enum(["worker", "dispatcher"]);

export const profileSchema = z.object({
  displayName: requiredText(LIMITS.nameLength),
});

export const workspaceSchema = z.object({
  id: uuid.optional(),
  name: requiredText(LIMITS.nameLength),
  trades: z.array(z.enum(TRADES)).max(TRADES.length).default([]),
});

export const inviteSchema = z.object({
  role: assignableRole.default("worker"),
  maxUses: z.int().min(1).max(LIMITS.usesPerInvite).default(1),
  expiresAt: instant.optional(),
});

export const roleChangeSchema = z.object({ role: assignableRole });

export const deletionSchema = z.object({
  successorId: uuid.nullish(),
  closeWorkspace: z.boolean().default(false),
});
