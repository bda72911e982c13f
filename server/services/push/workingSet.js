import { isDeepStrictEqual } from "node:util";
import { rowsWhere, saveRows, WORK_TABLES } from "../../queries/workRows.js";
import { Rejected, Waiting } from "./verdicts.js";

const PARENT_COLUMN = {
  sites: "customerId",
  siteParts: "siteId",
  siteFacts: "siteId",
  templateVersions: "templateId",
  jobs: "siteId",
  jobHolders: "jobId",
  visits: "jobId",
  results: "visitId",
  photos: "visitId",
};

class TableCache {
  rows = new Map();
  childIds = new Map();
  loaded = { id: new Set(), parent: new Set() };
  changed = new Set();

  constructor(parentColumn) {
    this.parentColumn = parentColumn;
  }

  keep(row) {
    this.rows.set(row.id, row);
    this.loaded.id.add(row.id);
    const parentId = row[this.parentColumn];
    if (!parentId) return;
    if (!this.childIds.has(parentId)) this.childIds.set(parentId, new Set());
    this.childIds.get(parentId).add(row.id);
  }
}

/**
 * The rows that one revision of a workspace reads and writes. Items are applied
 * to it one by one, while the database is read and written in sets.
 */
export class WorkingSet {
  #tables = Object.fromEntries(
    Object.keys(WORK_TABLES).map((table) => [
      table,
      new TableCache(PARENT_COLUMN[table]),
    ]),
  );

  constructor(trx, { workspaceId, rev }) {
    this.trx = trx;
    this.workspaceId = workspaceId;
    this.rev = rev;
  }

  async #load(table, by, values) {
    const cache = this.#tables[table];
    const wanted = values.filter((id) => id && !cache.loaded[by].has(id));
    if (wanted.length === 0) return;
    const column = by === "id" ? "id" : cache.parentColumn;
    for (const row of await rowsWhere(this.trx, table, column, wanted)) {
      if (!cache.rows.has(row.id)) cache.keep(row);
    }
    for (const id of wanted) cache.loaded[by].add(id);
  }

  /** Reading ahead only saves queries; nothing depends on it. */
  preload(table, ids) {
    return this.#load(table, "id", ids);
  }

  preloadChildren(table, parentIds) {
    return this.#load(table, "parent", parentIds);
  }

  #ours(row) {
    if (row && row.workspaceId !== this.workspaceId) {
      throw new Rejected("forbidden", "An id belongs to another company.");
    }
    return row;
  }

  async find(table, id) {
    await this.preload(table, [id]);
    return this.#ours(this.#tables[table].rows.get(id));
  }

  /** Like `find`, for a row that `field` names and that must have arrived. */
  async require(table, id, field) {
    const row = await this.find(table, id);
    if (!row) throw new Waiting(field);
    return row;
  }

  async children(table, parentId) {
    await this.preloadChildren(table, [parentId]);
    const { childIds, rows, parentColumn } = this.#tables[table];
    return [...(childIds.get(parentId) ?? [])]
      .map((id) => this.#ours(rows.get(id)))
      .filter((row) => row[parentColumn] === parentId);
  }

  /** At least as many as `children` gives, without the cost of listing them. */
  async mostChildren(table, parentId) {
    await this.preloadChildren(table, [parentId]);
    return this.#tables[table].childIds.get(parentId)?.size ?? 0;
  }

  /** Stamps and keeps the row. One that has not changed is not sent out again. */
  put(table, row) {
    const before = this.#tables[table].rows.get(row.id);
    return isDeepStrictEqual(row, before) ? before : this.resend(table, row);
  }

  resend(table, row) {
    const stamped = { ...row, workspaceId: this.workspaceId, rev: this.rev };
    this.#tables[table].keep(stamped);
    this.#tables[table].changed.add(row.id);
    return stamped;
  }

  changedRows(table) {
    const { changed, rows } = this.#tables[table];
    return [...changed].map((id) => rows.get(id));
  }

  async save() {
    for (const table of Object.keys(WORK_TABLES)) {
      await saveRows(this.trx, table, this.changedRows(table));
      this.#tables[table].changed.clear();
    }
  }
}
