// A handler throws one of these before it changes anything, which leaves the
// other items of the push free to go on.
import { describeIssues, parseToFirstFault } from "../../../rules/index.js";

export class Rejected extends Error {
  status = "rejected";

  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

export class Waiting extends Error {
  status = "retry";
  code = "waiting";

  constructor(field) {
    super(
      field
        ? `${field}: the server does not have this yet.`
        : "An earlier change to the same job or record is waiting.",
    );
  }
}

/** A phone changes only rows that it has held, so one that is missing is on its way. */
export function waitForRow({ keepsHistory }) {
  if (keepsHistory) throw new Waiting("entityId");
}

/** What a restore lost may be on another phone still, so the item waits for it. */
export function waitIfRestored({ afterRestore }, field) {
  if (afterRestore) throw new Waiting(field);
}

export const invalid = (message) => new Rejected("invalid", message);

export function parseOrReject(schema, value) {
  const parsed = parseToFirstFault(schema, value);
  if (!parsed.success) throw invalid(describeIssues(parsed.error.issues));
  return parsed.data;
}
