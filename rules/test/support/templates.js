// Short ways to write a template in a test. A step's id comes from its label.
import { templateContentSchema } from "../../checklist/index.js";
import { derivedId } from "../../ids.js";
import { starters } from "../../starters/index.js";

export const idOf = (label) => derivedId("test", label);

export const step = (type, label, fields) => ({
  id: idOf(label),
  type,
  label,
  required: true,
  ...fields,
});

export const options = (...labels) =>
  labels.map((label) => ({ id: label.toLowerCase(), label }));

export const when = (label, op, value) => ({
  tests: [{ stepId: idOf(label), op, value }],
});

/** Sections are given as {title, steps, …} among the steps. */
export function draftOf(...entries) {
  const sections = entries
    .filter((entry) => entry.steps)
    .map((section) => ({ id: idOf(section.title), ...section }));
  const steps = entries.flatMap(
    (entry) =>
      entry.steps?.map((each) => ({ ...each, sectionId: idOf(entry.title) })) ??
      entry,
  );
  return { name: "Test", steps, sections };
}

export const templateOf = (...entries) =>
  templateContentSchema.parse(draftOf(...entries));

export const forEach = (kind, title, steps, fields) => ({
  title,
  steps,
  repeat: { kind, noun: kind },
  ...fields,
});

export const starterContent = (slug) =>
  starters.find((starter) => starter.slug === slug).content;
