// What an outbox item may hold. A payload names only the fields that changed.
import { z } from "zod";
import {
  answerFields,
  basisSchema,
  memoryEntrySchema,
} from "./checklist/index.js";
import {
  clockTime,
  day,
  instant,
  latitude,
  longitude,
  requiredText,
  text,
  uuid,
} from "./fields.js";
import { JOB_STATUSES } from "./jobs.js";
import { LIMITS } from "./limits.js";

const count = z.int().min(0).max(1_000_000);

export const customerSchema = z.object({
  name: requiredText(LIMITS.nameLength),
  phone: text(LIMITS.nameLength).nullish(),
  notes: text(LIMITS.noteLength).nullish(),
});

export const siteSchema = z.object({
  customerId: uuid,
  address: requiredText(LIMITS.addressLength),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  accessNotes: text(LIMITS.noteLength).nullish(),
});

export const sitePartSchema = z.object({
  siteId: uuid,
  kind: requiredText(LIMITS.handleLength),
  name: requiredText(LIMITS.nameLength),
  order: count.optional(),
  retiredAt: instant.nullish(),
});

export const jobSchema = z.object({
  siteId: uuid,
  templateId: uuid,
  templateVersion: count.optional(),
  templateVersionId: uuid.optional(),
  assigneeId: uuid,
  date: day,
  routeOrder: count.optional(),
  windowStart: clockTime.nullish(),
  windowEnd: clockTime.nullish(),
});

export const skipReasonSchema = text(LIMITS.skipReasonLength).min(
  LIMITS.skipReasonMinLength,
  `Give a reason of at least ${LIMITS.skipReasonMinLength} characters`,
);

const position = z.object({
  lat: latitude,
  lng: longitude,
  accuracy: z.number().min(0).nullish(),
});

const jobChange = jobSchema
  .partial()
  .extend({
    insertOnly: z.boolean().optional(),
    version: count.optional(),
    run: count.min(1).optional(),
    status: z.enum(JOB_STATUSES).optional(),
    startedAt: instant.nullish(),
    completedAt: instant.nullish(),
    skippedAt: instant.nullish(),
    skipReason: skipReasonSchema.nullish(),
    startedPosition: position.nullish(),
    completedPosition: position.nullish(),
    skippedPosition: position.nullish(),
    visit: z
      .object({ siteId: uuid, templateVersionId: uuid, date: day })
      .optional(),
    basis: basisSchema.optional(),
  })
  .refine((change) => change.status !== "skipped" || change.skipReason, {
    path: ["skipReason"],
    error: "A skip needs a reason",
  });

const slot = z.object({
  jobId: uuid,
  run: count.min(1).optional(),
  stepId: uuid,
  partId: uuid.nullish(),
});

const stepResult = slot.extend({
  ...answerFields,
  recordedAt: instant.optional(),
});

const photo = slot.extend({
  width: count.nullish(),
  height: count.nullish(),
  takenAt: instant.optional(),
});

const siteFact = z.object({
  siteId: uuid,
  partId: uuid.nullish(),
  key: memoryEntrySchema.shape.key,
  type: memoryEntrySchema.shape.type,
  unit: memoryEntrySchema.shape.unit,
  value: memoryEntrySchema.shape.value,
  recordedAt: instant.optional(),
  date: day.optional(),
});

// The checklist's own schema checks the rest, when there are steps.
const templateChange = z.looseObject({
  versionId: uuid.optional(),
  archived: z.boolean().optional(),
});

const nothing = z.object({});

/** The payload's schema, by entity and then by op. */
export const PAYLOADS = {
  customer: { upsert: customerSchema.partial(), delete: nothing },
  site: { upsert: siteSchema.partial(), delete: nothing },
  sitePart: { upsert: sitePartSchema.partial() },
  siteFact: { upsert: siteFact },
  template: { upsert: templateChange, delete: nothing },
  job: { upsert: jobChange, delete: nothing },
  visit: { upsert: z.object({ reviewedAt: instant.nullable() }) },
  stepResult: {
    upsert: stepResult,
    delete: slot.extend({ recordedAt: instant }).partial(),
  },
  photo: { upsert: photo, delete: slot.partial() },
};

/** Items in one lane are applied in order: a job with its work, or one record. */
export const laneOf = ({ entity, entityId, payload }) =>
  entity === "stepResult" || entity === "photo"
    ? (payload?.jobId ?? entityId)
    : entityId;
