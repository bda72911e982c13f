// Every table keeps whole rows as JSON, beside the few columns that queries
// filter or sort by.
import { needsAttention } from "../../../../rules/index.js";
import { searchable, searchableAddress } from "./searchText.js";

const fields = (...names) =>
  Object.fromEntries(names.map((name) => [name, (row) => row[name]]));

const hidden = (row) => Boolean(row.withdrawn || row.deletedAt);

export const TABLES = {
  customers: {
    hidden,
    search: ({ name, phone }) =>
      searchable(`${name} ${phone?.replace(/\s/g, "") ?? ""}`),
  },
  sites: {
    ...fields("customerId"),
    hidden,
    search: ({ address }) => searchableAddress(address),
  },
  siteParts: fields("siteId"),
  siteMemories: {},
  templates: { ...fields("version"), templateId: (row) => row.id },
  jobs: {
    ...fields("assigneeId", "date", "routeOrder", "status", "run", "siteId"),
    ...fields("templateVersionId", "withdrawn"),
    hidden,
  },
  visits: {
    ...fields("jobId", "run", "userId", "siteId", "templateVersionId"),
    ...fields("status"),
    finishedAt: (row) => row.completedAt ?? row.skippedAt,
    attention: (row) => Boolean(needsAttention(row)),
  },
  results: fields("visitId", "jobId", "recordedAt"),
  photos: fields("visitId", "jobId"),
  memberships: fields("userId"),
  outbox: {
    ...fields("lane", "entityId", "state", "attempts", "acceptedAt"),
    recordedAt: (item) => item.payload.recordedAt,
  },
  uploads: fields("jobId", "state", "attempts", "acceptedAt"),
  drafts: fields("visitId"),
  lastAnswers: {},
  notices: {},
  milestones: {},
  syncState: {},
};

/** Tables with plain columns and no JSON. */
export const PLAIN_TABLES = ["photoBytes", "unconfirmed"];

/** A template's versions share its id, so they are stored by their own. */
export const keyOf = (table, row) =>
  table === "templates" ? row.versionId : row.id;

const jsonTable = (name, columns = [], indexes = []) => [
  `CREATE TABLE ${name} (${[
    "seq INTEGER PRIMARY KEY",
    "id TEXT NOT NULL UNIQUE",
    ...columns,
    "data TEXT NOT NULL",
  ].join(", ")})`,
  ...indexes.map((on, n) => `CREATE INDEX ${name}_${n} ON ${name} (${on})`),
];

const words = (text) => text.split(" ");

// Each customer carries its sites' addresses, so a search is one pass over one index.
const ADDRESS_TRIGGERS = [
  ["INSERT ON customers", "new.id"],
  ["INSERT ON sites", "new.customerId"],
  ["UPDATE ON sites", "new.customerId, old.customerId"],
  ["DELETE ON sites", "old.customerId"],
].map(
  ([event, ids], n) => `CREATE TRIGGER addresses_${n} AFTER ${event} BEGIN
    UPDATE customers SET addresses = (
      SELECT group_concat(sites.search, ' ') FROM sites
      WHERE customerId = customers.id AND NOT sites.hidden)
    WHERE id IN (${ids});
  END`,
);

/** Append only: a database's user_version counts the migrations it has had. */
export const MIGRATIONS = [
  [
    ...jsonTable("customers", words("hidden search addresses"), [
      "hidden, search, addresses",
    ]),
    ...jsonTable("sites", words("customerId hidden search"), [
      "customerId",
      "hidden",
    ]),
    ...ADDRESS_TRIGGERS,
    ...jsonTable("siteParts", ["siteId"], ["siteId"]),
    ...jsonTable("siteMemories"),
    ...jsonTable("templates", words("templateId version"), [
      "templateId, version",
    ]),
    ...jsonTable(
      "jobs",
      words(
        "assigneeId date routeOrder status run siteId templateVersionId withdrawn hidden",
      ),
      ["assigneeId, date", "assigneeId, status", "date", "siteId", "withdrawn"],
    ),
    ...jsonTable(
      "visits",
      words(
        "jobId run userId siteId templateVersionId status finishedAt attention",
      ),
      [
        "jobId",
        "userId, status",
        "siteId",
        "finishedAt",
        "attention, finishedAt",
      ],
    ),
    ...jsonTable("results", words("visitId jobId recordedAt"), [
      "visitId, recordedAt",
      "jobId",
    ]),
    ...jsonTable("photos", words("visitId jobId"), ["visitId", "jobId"]),
    ...jsonTable("memberships", ["userId"], ["userId"]),
    ...jsonTable(
      "outbox",
      words("lane entityId state attempts acceptedAt recordedAt"),
      ["lane, recordedAt", "entityId", "state, acceptedAt, attempts"],
    ),
    ...jsonTable("uploads", words("jobId state attempts acceptedAt"), [
      "state, acceptedAt",
    ]),
    ...jsonTable("drafts", ["visitId"], ["visitId"]),
    ...jsonTable("lastAnswers"),
    ...jsonTable("notices"),
    ...jsonTable("milestones"),
    ...jsonTable("syncState"),
    "CREATE TABLE photoBytes (id TEXT PRIMARY KEY, bytes BLOB NOT NULL)",
    `CREATE TABLE unconfirmed (source TEXT, id TEXT, PRIMARY KEY (source, id))
       WITHOUT ROWID`,
  ],
];
