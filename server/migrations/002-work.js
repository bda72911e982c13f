// Customers, checklists, jobs and the work done on them. Every row carries the
// revision of its workspace that last changed it.
import { sql } from "kysely";

const required = (column) => column.notNull();
const references = (target) => (column) =>
  column.notNull().references(target).onDelete("cascade");

const withColumns = (type, names, build) => (table) =>
  names.reduce((next, name) => next.addColumn(name, type, build), table);

const workspaceTable = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("workspaceId", "text", references("workspaces.id"))
    .addColumn("rev", "integer", required);

const TRANSITIONS = ["startedAt", "completedAt", "skippedAt", "skipReason"];

const tables = (db) => [
  workspaceTable(db, "customers")
    .$call(withColumns("text", ["name", "updatedAt"], required))
    .$call(withColumns("text", ["phone", "notes", "deletedAt"])),

  workspaceTable(db, "sites")
    .addColumn("customerId", "text", references("customers.id"))
    .$call(withColumns("text", ["address", "updatedAt"], required))
    .$call(withColumns("double precision", ["lat", "lng"]))
    .$call(withColumns("text", ["accessNotes", "deletedAt"])),

  workspaceTable(db, "siteParts")
    .addColumn("siteId", "text", references("sites.id"))
    .$call(withColumns("text", ["kind", "name"], required))
    .addColumn("order", "integer", required)
    .addColumn("retiredAt", "text"),

  workspaceTable(db, "siteFacts")
    .addColumn("siteId", "text", references("sites.id"))
    .addColumn("entry", "text", required),

  workspaceTable(db, "siteMemories")
    .$call(withColumns("text", ["entries", "recentVisits"], required))
    .addForeignKeyConstraint("memoryOfSite", ["id"], "sites", ["id"], (key) =>
      key.onDelete("cascade"),
    ),

  workspaceTable(db, "templateVersions")
    .$call(
      withColumns("text", ["templateId", "content", "createdAt"], required),
    )
    .$call(withColumns("integer", ["version", "archived"], required))
    .addUniqueConstraint("oneVersionOfANumber", ["templateId", "version"]),

  workspaceTable(db, "jobs")
    .addColumn("siteId", "text", references("sites.id"))
    .addColumn("templateVersionId", "text", references("templateVersions.id"))
    .addColumn("assigneeId", "text", (c) => c.notNull().references("users.id"))
    .$call(withColumns("text", ["templateId", "date", "status"], required))
    .$call(withColumns("integer", ["templateVersion", "routeOrder"], required))
    .$call(withColumns("integer", ["run", "version"], required))
    .$call(withColumns("text", ["windowStart", "windowEnd", ...TRANSITIONS]))
    .$call(withColumns("text", ["updatedAt", "changedBy"], required))
    .addColumn("deletedAt", "text")
    // Nobody deleted the job itself, so it may come back.
    .addColumn("deletedWithSite", "integer", (c) => c.notNull().defaultTo(0))
    // The last version made by someone other than changedBy.
    .addColumn("othersVersion", "integer", required)
    // The version at which the current run began.
    .addColumn("runVersion", "integer", required)
    // The last revision that may have brought the job into someone's view.
    .addColumn("scopeRev", "integer", required),

  // Everyone who has ever been given a job, with the site it had then.
  workspaceTable(db, "jobHolders")
    .addColumn("jobId", "text", references("jobs.id"))
    .addColumn("siteId", "text", references("sites.id"))
    .addColumn("userId", "text", references("users.id")),

  workspaceTable(db, "visits")
    .addColumn("jobId", "text", references("jobs.id"))
    .addColumn("siteId", "text", references("sites.id"))
    .addColumn("templateVersionId", "text", references("templateVersions.id"))
    .addColumn("userId", "text", (c) => c.notNull().references("users.id"))
    .$call(withColumns("integer", ["run", "isRecord"], required))
    .$call(withColumns("text", ["date", "status"], required))
    .$call(withColumns("text", ["conflicts", "flags"], required))
    .$call(withColumns("text", [...TRANSITIONS, "basis", "reviewedAt"]))
    .$call(withColumns("text", ["startedPosition", "completedPosition"]))
    .$call(withColumns("text", ["skippedPosition", "finishReceivedAt"]))
    // What the visit gave its site's memory: {entries, summary}.
    .addColumn("remembered", "text"),

  workspaceTable(db, "results")
    .addColumn("visitId", "text", references("visits.id"))
    // Not a foreign key, here or in photos: with no index, erasing a job would scan the table.
    .addColumn("jobId", "text", required)
    .$call(withColumns("text", ["stepId", "answer", "recordedAt"], required))
    .$call(withColumns("integer", ["outOfRange", "late"], required))
    .$call(withColumns("text", ["partId", "deletedAt"]))
    // The session whose phone already holds this exact row.
    .addColumn("writtenBy", "text"),

  workspaceTable(db, "photos")
    .addColumn("visitId", "text", references("visits.id"))
    .addColumn("jobId", "text", required)
    .$call(withColumns("text", ["stepId", "takenAt"], required))
    .$call(withColumns("integer", ["width", "height"]))
    .addColumn("late", "integer", required)
    .$call(withColumns("text", ["partId", "receivedAt", "deletedAt"])),

  db.schema
    .createTable("photoBytes")
    .addColumn("id", "text", (c) => references("photos.id")(c).primaryKey())
    .addColumn("contentType", "text", required)
    // SQLite takes any type name, and keeps a Buffer as a blob under this one.
    .addColumn("bytes", "bytea", required),

  db.schema
    .createTable("receipts")
    .addColumn("workspaceId", "text", references("workspaces.id"))
    .$call(withColumns("text", ["userId", "id", "acceptedAt"], required))
    .addColumn("conflict", "text")
    // For an edit: its row, and the names of the fields that it set.
    .$call(withColumns("text", ["entityId", "fields"]))
    .addPrimaryKeyConstraint("oneReceipt", ["workspaceId", "userId", "id"]),
];

const CHANGED = ["workspaceId", "rev", "id"];

const INDEXES = {
  customers: [CHANGED],
  sites: [CHANGED, ["customerId"]],
  siteParts: [CHANGED, ["siteId"]],
  siteFacts: [["siteId"]],
  siteMemories: [CHANGED],
  templateVersions: [CHANGED],
  jobs: [
    CHANGED,
    ["workspaceId", "date", "id"],
    ["assigneeId", "date", "id"],
    ["workspaceId", "status", "date", "id"],
    ["siteId", "date"],
  ],
  jobHolders: [["jobId"], ["siteId", "userId"]],
  visits: [CHANGED, ["jobId"], ["siteId", "date"], ["workspaceId", "date"]],
  results: [CHANGED, ["visitId"]],
  photos: [CHANGED, ["visitId"]],
  receipts: [["acceptedAt"], ["entityId", "workspaceId", "acceptedAt"]],
};

export async function up(db) {
  for (const table of tables(db)) await table.execute();
  for (const [table, indexes] of Object.entries(INDEXES)) {
    for (const columns of indexes) {
      await db.schema
        .createIndex(`${table}_${columns.join("_")}`)
        .on(table)
        .columns(columns)
        .execute();
    }
  }
  await db.schema
    .createIndex("visits_unreviewed")
    .on("visits")
    .columns(["workspaceId", "date", "jobId"])
    .where(
      sql`"reviewedAt" is null and (status = 'skipped' or conflicts != '[]' or flags != '[]')`,
    )
    .execute();
}
