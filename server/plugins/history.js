import { z } from "zod";
import { stamp } from "../../rules/index.js";
import { requireHistory } from "../services/history.js";

const MOST_STAMPS = 8;

/** `?seen=` lists stamps, with commas between them. It may be empty. */
export const seenSchema = z.object({
  seen: z
    .string()
    .transform((text) => text.split(",").filter(Boolean))
    .pipe(z.array(stamp).max(MOST_STAMPS))
    .optional(),
});

/** A `preHandler` for a route whose query extends `seenSchema`. */
export const checksHistory = (context) => (request) =>
  requireHistory(context, request.query.seen);
