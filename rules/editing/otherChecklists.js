// What a draft has, or could have, in common with the company's other checklists.
import { isSectionRow } from "./draft.js";
import { outlineOf, partKindOf } from "./outline.js";
import { isSameMeasure } from "./stepChanges.js";

const stepsOf = (templates) =>
  templates.flatMap(({ name, steps, sections }) => {
    const byId = new Map(sections.map((section) => [section.id, section]));
    return steps.map((step) => ({
      step,
      checklist: name,
      kind: partKindOf(byId.get(step.sectionId)),
    }));
  });

export const stepsSharingHistory = (step, templates) =>
  stepsOf(templates).filter((other) => other.step.key === step.key);

/** History is kept for each part, so only steps about the same parts can share it. */
export function stepsToShareWith(draft, id, templates) {
  const { row, section } = outlineOf(draft).find((each) => each.id === id);
  const taken = new Set(draft.rows.map(({ key }) => key));
  return stepsOf(templates).filter(
    ({ step, kind }) =>
      kind === partKindOf(section) &&
      isSameMeasure(row, step) &&
      !taken.has(step.key),
  );
}

/** One `repeat` for each kind of part in use. The draft's own wording comes first. */
export function knownRepeats(draft, templates) {
  const sections = [
    ...draft.rows.filter(isSectionRow),
    ...templates.flatMap((template) => template.sections),
  ];
  const byKind = new Map();
  for (const { repeat } of sections) {
    if (repeat && !byKind.has(repeat.kind)) byKind.set(repeat.kind, repeat);
  }
  return [...byKind.values()];
}

/** A starter's sections keep their ids through every edit, and lose them in a copy. */
export const comesFromStarter = (template, { content }) =>
  template.sections.some(({ id }) =>
    content.sections.some((section) => section.id === id),
  );
