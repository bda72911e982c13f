// Adding, copying, moving and deleting rows. Each gives a new draft.
import { isSectionRow, isStepRow, looseHeading } from "./draft.js";
import { copiedRows } from "./references.js";

const COPY = " (copy)";

const indexOf = ({ rows }, id) => rows.findIndex((row) => row.id === id);

/** Each heading with its steps, after any steps that have none. */
export function blocksOf({ rows }) {
  const blocks = [];
  for (const row of rows) {
    if (isStepRow(row) && blocks.length > 0) blocks.at(-1).push(row);
    else blocks.push([row]);
  }
  return blocks;
}

/** A loose heading is kept only where it ends a section and has steps under it. */
function withRows(draft, rows) {
  const kept = [];
  for (const [first, ...steps] of blocksOf({ rows })) {
    const endsSection = kept.length > 0 && isSectionRow(kept.at(-1)[0]);
    if (first.type !== "loose") kept.push([first, ...steps]);
    else if (steps.length > 0)
      kept.push(endsSection ? [first, ...steps] : steps);
  }
  return { ...draft, rows: kept.flat() };
}

function spliced(list, start, count, ...added) {
  const copy = [...list];
  copy.splice(start, count, ...added);
  return copy;
}

const moved = (list, from, to) =>
  spliced(spliced(list, from, 1), to, 0, list[from]);

/** Every row, with a step's number and the section that the row is in or is. */
export function outlineOf({ rows }) {
  let section = null;
  let count = 0;
  return rows.map((row) => {
    if (!isStepRow(row)) section = isSectionRow(row) ? row : null;
    const number = isStepRow(row) ? ++count : null;
    return { id: row.id, row, number, section };
  });
}

export const partKindOf = (section) => section?.repeat?.kind ?? null;

/** The steps whose answers are known by the time that this row is reached. */
export function stepsBefore(draft, id) {
  const outline = outlineOf(draft);
  const index = indexOf(draft, id);
  const kinds = [null, partKindOf(outline[index].section)];
  return outline
    .slice(0, index)
    .filter(
      ({ number, section }) => number && kinds.includes(partKindOf(section)),
    );
}

/** A step alone, or a heading with its steps. */
export function rowWithSteps(draft, id) {
  const row = draft.rows[indexOf(draft, id)];
  return isStepRow(row) ? [row] : blocksOf(draft).find(([top]) => top === row);
}

export const changeRow = (draft, id, change) => ({
  ...draft,
  rows: draft.rows.map((row) => (row.id === id ? change(row) : row)),
});

/** With no `afterId` the row goes at the end. */
export function addRow(draft, row, afterId) {
  const index = afterId ? indexOf(draft, afterId) + 1 : draft.rows.length;
  return { ...draft, rows: spliced(draft.rows, index, 0, row) };
}

/** Gives `{draft, id}`, where `id` is the copy's. */
export function duplicateRow(draft, id, newId) {
  const originals = rowWithSteps(draft, id);
  const [top, ...steps] = copiedRows(originals, newId);
  const name = isStepRow(top) ? "label" : "title";
  const copies = [{ ...top, [name]: top[name] + COPY }, ...steps];
  const end = indexOf(draft, id) + originals.length;
  return {
    id: top.id,
    draft: { ...draft, rows: spliced(draft.rows, end, 0, ...copies) },
  };
}

export const copyOfDraft = (draft, newId, options) => ({
  ...draft,
  name: draft.name + COPY,
  rows: copiedRows(draft.rows, newId, options),
});

/**
 * References to what is deleted stay, so that saving refuses them. Dropping a
 * condition instead would quietly show its step at every visit.
 */
export function deleteRow(draft, id) {
  const count = rowWithSteps(draft, id).length;
  return withRows(draft, spliced(draft.rows, indexOf(draft, id), count));
}

/** Its steps stay, outside any section, and do not join the one above. */
export const deleteHeading = (draft, id) =>
  withRows(draft, spliced(draft.rows, indexOf(draft, id), 1, looseHeading(id)));

export const moveRow = (draft, from, to) =>
  withRows(draft, moved(draft.rows, from, to));

export function moveBlock(draft, from, to, newId) {
  const headed = blocksOf(draft).map((block) =>
    isStepRow(block[0]) ? [looseHeading(newId()), ...block] : block,
  );
  return withRows(draft, moved(headed, from, to).flat());
}
