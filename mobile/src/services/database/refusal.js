import { describeIssues } from "../../../../rules/index.js";

/** An operation that was not allowed. Nothing was saved; `message` is for the user. */
export class Refusal extends Error {
  constructor(code, message, issues = []) {
    super(message);
    this.name = "Refusal";
    this.code = code;
    this.issues = issues;
  }
}

export function parseOrRefuse(schema, value) {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  throw new Refusal("invalid", describeIssues(error.issues), error.issues);
}

const NOUNS = {
  customers: "customer",
  sites: "site",
  siteParts: "part",
  templates: "checklist",
  jobs: "job",
  visits: "visit",
};

export const notOnPhone = (table) =>
  new Refusal("not_found", `This ${NOUNS[table]} is no longer on this phone.`);

export async function getOrRefuse(tx, table, id) {
  const row = await tx.get(table, id);
  if (!row) throw notOnPhone(table);
  return row;
}
