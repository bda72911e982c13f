// The shapes of what a visit records and relies on.
import { z } from "zod";
import { day, instant, requiredText, text, uuid } from "../fields.js";
import { LIMITS } from "../limits.js";
import {
  STEP_TYPES,
  fitsInOneChange,
  handle,
  list,
  listOrEmpty,
  number,
  orNull,
  productFields,
  textOrNull,
} from "./schemaFields.js";

const optionIds = list(handle, LIMITS.optionsPerStep);

export const materialRowSchema = z.object({
  productId: orNull(handle),
  ...productFields,
  amount: number.positive("Enter an amount above 0"),
  dose: orNull(
    z.object({
      id: handle,
      reading: orNull(number),
      volume: orNull(number),
      ph: orNull(number),
    }),
  ),
});

export const answerFields = {
  boolValue: z.boolean().nullish(),
  numberValue: number.nullish(),
  text: text(LIMITS.noteLength).nullish(),
  signerName: text(LIMITS.nameLength).nullish(),
  choices: optionIds.nullish(),
  materials: list(materialRowSchema, LIMITS.materialsPerStep).nullish(),
  cantDoReason: text(LIMITS.skipReasonLength).nullish(),
};

export const memoryEntrySchema = z.object({
  partId: orNull(uuid),
  key: handle,
  type: z.enum(STEP_TYPES),
  unit: textOrNull(LIMITS.unitLength),
  // Null forgets the fact, so that the next visit asks for it again.
  value: orNull(
    z.union([z.boolean(), number, text(LIMITS.noteLength), optionIds]),
  ),
  at: instant,
  date: day,
  visitId: orNull(uuid),
});

export const basisSchema = z
  .object({
    parts: listOrEmpty(
      z.object({
        id: uuid,
        kind: handle,
        name: requiredText(LIMITS.nameLength),
        // Set on a part that the worker added, or removed, during this visit.
        added: z.boolean().optional(),
        removed: z.boolean().optional(),
      }),
      LIMITS.partsPerSite,
    ),
    memory: listOrEmpty(memoryEntrySchema, LIMITS.memoryEntriesPerVisit),
  })
  .refine(fitsInOneChange, "This is too long to send");
