import { draftProblems, rowProblems } from "@rules";
import { useMemo } from "react";

/** An empty name or section is only work not yet done, until a save has been refused. */
export default function useOutlineProblems(draft, others, wasRefused) {
  const { name, keepYears, rows } = draft;
  const ofRows = useMemo(
    () =>
      rowProblems(rows, others).filter(
        ({ path }) => wasRefused || path.length > 0,
      ),
    [rows, others, wasRefused],
  );
  const ofChecklist = draftProblems({ name, keepYears, rows: [] }).filter(
    ({ path }) => wasRefused || path[0] === "keepYears",
  );
  return { ofRows, ofChecklist };
}
