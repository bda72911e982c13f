// The item on which a worker says which pools, zones or rooms a site has.
import { comparablePartName } from "../ids.js";
import { groupBy } from "./memory.js";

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
 * A spa service at a site with only a pool on file would ask nothing. So the parts
 * are asked for again where none on file has any step of every visit to do.
 */
export function askAgainForParts(items) {
  const everyVisit = groupBy(
    items.filter(({ part, step }) => part && step.ask === "visit"),
    ({ part }) => part.kind,
  );
  for (const item of items.filter(({ parts }) => parts)) {
    const isPassedOver = everyVisit
      .get(item.section.repeat.kind)
      ?.every(({ part, state }) => part.added || state === "hidden");
    if (isPassedOver) item.state = "asked";
  }
}

/** The key of "Pool or spa?". No other question is sure to ask what a part is. */
export const WATER_TYPE_KEY = "pool.type";

/** The id of the option that an item's part is named after, if that answers it. */
export const optionInName = ({ step, part }) =>
  part && step.type === "choice" && step.key === WATER_TYPE_KEY
    ? step.options.find(
        ({ label }) =>
          comparablePartName(label) === comparablePartName(part.name),
      )?.id
    : undefined;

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
