import {
  customerView,
  jobView,
  memberView,
  photoView,
  resultView,
  siteMemoryView,
  sitePartView,
  siteView,
  templateView,
  visitView,
} from "../views.js";

/** By table: the reply's list, the row's view and the entity that `gone` names. */
const LISTS = {
  memberships: ["memberships", memberView],
  templateVersions: ["templates", templateView],
  customers: ["customers", customerView, "customer"],
  sites: ["sites", siteView, "site"],
  siteParts: ["siteParts", sitePartView],
  siteMemories: ["siteMemories", siteMemoryView],
  jobs: ["jobs", jobView, "job"],
  visits: ["visits", visitView],
  results: ["results", resultView, "stepResult"],
  photos: ["photos", photoView, "photo"],
};

/** One reply's rows. Each is in it once, in the state that was read last. */
export class Page {
  #entries = new Map();

  get size() {
    return this.#entries.size;
  }

  add(table, row) {
    const [list, view] = LISTS[table];
    this.#entries.set(`${table} ${row.id}`, [list, view(row)]);
  }

  addGone(table, { id }) {
    const entity = LISTS[table][2];
    this.#entries.set(`${table} ${id}`, ["gone", { entity, id }]);
  }

  get(table, id) {
    const [list, row] = this.#entries.get(`${table} ${id}`) ?? [];
    return list === "gone" ? undefined : row;
  }

  remove(table, id) {
    this.#entries.delete(`${table} ${id}`);
  }

  lists() {
    const lists = {};
    for (const [list, row] of this.#entries.values()) {
      (lists[list] ??= []).push(row);
    }
    return lists;
  }
}
