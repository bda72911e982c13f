import { rowName } from "@rules";
import { useState } from "react";
import Dialog from "../Dialog";

const MOST_NAMED = 3;

export function namesOf(rows) {
  const names = rows.slice(0, MOST_NAMED).map((row) => `“${rowName(row)}”`);
  if (rows.length > MOST_NAMED) names.push(`${rows.length - MOST_NAMED} more`);
  const last = names.pop();
  return names.length > 0 ? `${names.join(", ")} and ${last}` : last;
}

export const dependentsWarning = (rows) =>
  `${namesOf(rows)} ${rows.length > 1 ? "depend" : "depends"} on it. You will have to fix that before you can save.`;

/** `check(rows, question, go)` goes at once when no rows depend on the thing, and otherwise asks. */
export default function useDependentsCheck() {
  const [held, setHeld] = useState(null);
  return {
    check: (rows, question, go) =>
      rows.length > 0 ? setHeld({ rows, question, go }) : go(),
    dialog: held && (
      <Dialog
        visible
        danger
        {...held.question}
        message={dependentsWarning(held.rows)}
        onCancel={() => setHeld(null)}
        onConfirm={() => {
          setHeld(null);
          held.go();
        }}
      />
    ),
  };
}
