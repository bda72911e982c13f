// Work rows as callers see them. Each names its fields, so that a column added
// for the server's own use is not sent out by accident.
import {
  OFFICE_JOB_FIELDS,
  POSITION_FIELDS,
  UNWORKED,
} from "../../rules/index.js";

const STATUS_FIELDS = Object.keys(UNWORKED);
const SLOT_FIELDS = ["id", "visitId", "jobId", "stepId", "partId"];

const viewOf =
  (...fields) =>
  (row) => {
    const view = {};
    for (const field of fields) view[field] = row[field] ?? null;
    return view;
  };

export const memberView = (row) => ({
  ...viewOf("id", "workspaceId", "userId", "role", "displayName")(row),
  active: row.active === 1,
});

export const customerView = viewOf(
  "id",
  "workspaceId",
  "name",
  "phone",
  "notes",
  "updatedAt",
  "deletedAt",
);

export const siteView = viewOf(
  "id",
  "customerId",
  "address",
  "lat",
  "lng",
  "accessNotes",
  "updatedAt",
  "deletedAt",
);

export const sitePartView = viewOf(
  "id",
  "siteId",
  "kind",
  "name",
  "order",
  "retiredAt",
);

export const siteMemoryView = viewOf("id", "entries", "recentVisits");

export const templateView = (row) => ({
  id: row.templateId,
  versionId: row.id,
  workspaceId: row.workspaceId,
  version: row.version,
  archived: row.archived,
  createdAt: row.createdAt,
  ...row.content,
});

export const jobView = viewOf(
  "id",
  "workspaceId",
  ...OFFICE_JOB_FIELDS,
  "run",
  ...STATUS_FIELDS,
  "version",
  "updatedAt",
  "deletedAt",
);

export const visitView = viewOf(
  "id",
  "jobId",
  "run",
  "userId",
  "siteId",
  "templateVersionId",
  "date",
  ...STATUS_FIELDS,
  ...POSITION_FIELDS,
  "basis",
  "conflicts",
  "flags",
  "isRecord",
  "reviewedAt",
);

const slotView = viewOf(...SLOT_FIELDS);

export const resultView = (row) => ({
  ...slotView(row),
  ...row.answer,
  outOfRange: row.outOfRange,
  late: row.late,
  recordedAt: row.recordedAt,
});

export const photoUrl = (id) => `/photos/${id}`;

export const photoView = (row) => ({
  ...slotView(row),
  width: row.width,
  height: row.height,
  takenAt: row.takenAt,
  late: row.late,
  remoteUrl: row.receivedAt ? photoUrl(row.id) : null,
});
