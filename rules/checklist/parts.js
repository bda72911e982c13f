// The item on which a worker says which pools, zones or rooms a site has.
import { comparablePartName } from "../ids.js";
import { seriesFields } from "./memory.js";

function isUnusedAmong(parts) {
  const used = new Set(parts.map(({ name }) => comparablePartName(name)));
  return (name) => !used.has(comparablePartName(name));
}

/** A step of its own type, so that every item can be handled by its step. */
export const partsStep = ({ id, repeat }) => ({
  id,
  type: "parts",
  label: `Add each ${repeat.noun.toLowerCase()} here`,
  required: true,
});

export function partsFields(section, parts) {
  const hasParts = parts.length > 0;
  // It stays a step of this visit while the worker is still adding the first ones.
  const isKnown = parts.some((part) => !part.added);
  return {
    state: isKnown ? "remembered" : "asked",
    title: section.repeat.noun,
    value: hasParts ? parts.map(({ name }) => name) : null,
    done: hasParts,
    needs: hasParts ? null : "Add at least one",
    parts,
    suggestedNames: section.repeat.suggestions.filter(isUnusedAmong(parts)),
  };
}

/**
 * Whoever added "Spa" has already said that it is one. So a once-only choice
 * among a section's suggested names takes its memory entry from the part's name.
 */
export function factInName({ step, part, section }, date) {
  if (!part || step.type !== "choice" || step.ask !== "once") return undefined;
  const names = step.options.map(({ label }) => comparablePartName(label));
  const suggested = section.repeat.suggestions.map(comparablePartName);
  const option = step.options[names.indexOf(comparablePartName(part.name))];
  if (!option || !names.every((name) => suggested.includes(name)))
    return undefined;
  return {
    ...seriesFields(step, part),
    value: [option.id],
    at: `${date}T00:00:00.000Z`,
    date,
    visitId: null,
  };
}

/** The next `count` free names of "Zone 1", "Zone 2", … for a parts item. */
export function numberedPartNames({ section, parts }, count) {
  return Array.from(
    { length: parts.length + count },
    (_, index) => `${section.repeat.noun} ${index + 1}`,
  )
    .filter(isUnusedAmong(parts))
    .slice(0, count);
}

/** The name that a site's next part of this kind most likely has. */
export function nextPartName(repeat, siteParts) {
  const parts = siteParts.filter(({ kind }) => kind === repeat.kind);
  return (
    repeat.suggestions.find(isUnusedAmong(parts)) ??
    numberedPartNames({ section: { repeat }, parts }, 1)[0]
  );
}
