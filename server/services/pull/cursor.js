// A cursor says what a phone holds: everything in its view as of one revision
// and one day. In the middle of a download it also says how far that has got.
import { z } from "zod";
import { day, stamp, uuid } from "../../../rules/index.js";

const revision = z.int32().min(0);
const pointSchema = z.object({ rev: revision, day });

const cursorSchema = z.object({
  scope: z.string(),
  stamp,
  held: pointSchema.optional(),
  goal: pointSchema.optional(),
  list: z.int32().min(0).optional(),
  after: z
    .object({ rev: revision.optional(), date: day.optional(), id: uuid })
    .optional(),
});

export const encodeCursor = (cursor) =>
  Buffer.from(JSON.stringify(cursor)).toString("base64url");

/** Null for text that no pull gave out. */
export function decodeCursor(text) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, "base64url")));
  } catch {
    return null;
  }
}
