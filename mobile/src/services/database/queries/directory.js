import { searchable } from "../searchText.js";
import { LIST } from "../tables.js";

const MOST_SEARCH_WORDS = 8;

/** Removed members come too, with `active` false, as old jobs name them. */
export const listMembers = (tx) =>
  tx.list("memberships", "ORDER BY data ->> 'displayName' COLLATE NOCASE");

async function withSites(tx, customers) {
  const sites = new Map(customers.map(({ id }) => [id, []]));
  const rows = await tx.list(
    "sites",
    `WHERE customerId IN ${LIST} AND NOT hidden ORDER BY search`,
    [[...sites.keys()]],
  );
  for (const site of rows) sites.get(site.customerId).push(site);
  return customers.map((each) => ({ ...each, sites: sites.get(each.id) }));
}

/** By name, each with its `sites`. Every word must be in a name, phone or address. */
export async function searchCustomers(tx, { text = "", limit = 100 } = {}) {
  const words = searchable(text)
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MOST_SEARCH_WORDS);
  const hasWord = "AND (instr(search, ?) OR instr(addresses, ?)) ";
  const customers = await tx.list(
    "customers",
    `WHERE hidden = 0 ${hasWord.repeat(words.length)} ORDER BY search LIMIT ?`,
    [...words.flatMap((word) => [word, word]), limit],
  );
  return withSites(tx, customers);
}

/** Brings all that a search compares into the database's page cache. */
export const loadSearchIndex = (tx) =>
  tx.sql("SELECT count(addresses) FROM customers WHERE hidden = 0");

export async function customerWithSites(tx, { customerId }) {
  const customer = await tx.get("customers", customerId);
  return customer && (await withSites(tx, [customer]))[0];
}
