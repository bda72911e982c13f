// The item on which a worker says which pools, zones or rooms a site has.
import { comparablePartName } from "../ids.js";
import { hiddenItem, isAnswered } from "./items.js";
import { groupBy } from "./memory.js";

function isUnusedAmong(parts) {
  const used = new Set(parts.map(({ name }) => comparablePartName(name)));
  return (name) => !used.has(comparablePartName(name));
}

const isRemoved = (part) => part?.removed;

/** A part that the site had before today stays in the visit, for its answers and its flag. */
export const withPartRemoved = (parts, id) =>
  parts
    .filter((part) => !(part.id === id && part.added))
    .map((part) => (part.id === id ? { ...part, removed: true } : part));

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
  const isKnown = parts.some((part) => !part.added) && !parts.some(isRemoved);
  const nameOf = (part) =>
    isRemoved(part) ? `${part.name} (removed)` : part.name;
  return {
    state: isKnown ? "remembered" : "asked",
    title: section.repeat.noun,
    value: hasParts ? parts.map(nameOf) : null,
    done: hasParts,
    needs: hasParts ? null : "Add at least one",
    parts,
    suggestedNames: section.repeat.suggestions.filter(isUnusedAmong(parts)),
  };
}

/** A removed part is asked nothing more. Its answers stay, with the facts that they rest on. */
export function closeRemovedParts(items) {
  const ofRemoved = items.filter(({ part }) => isRemoved(part));
  for (const own of groupBy(ofRemoved, ({ part }) => part).values()) {
    const wasWorked = own.some(
      (item) => item.state === "asked" && !item.computed && isAnswered(item),
    );
    for (const item of own) {
      Object.assign(
        item,
        wasWorked && isAnswered(item)
          ? { done: true, needs: null }
          : hiddenItem(item.step, item.part, item.section),
      );
    }
  }
}

/**
 * A spa service at a site with only a pool on file would ask nothing. So the parts
 * are asked for again where none on file has any step of every visit to do, and
 * the office is told if their facts still rule every step out.
 */
export function askAgainForParts(items) {
  const byKind = groupBy(items, ({ part }) => part?.kind);
  for (const item of items.filter(({ parts }) => parts)) {
    const ofParts = byKind.get(item.section.repeat.kind) ?? [];
    const everyVisit = ofParts.filter(({ step }) => step.ask === "visit");
    const hasWork = ({ part, state }) => !part.added && state !== "hidden";
    if (everyVisit.length === 0 || everyVisit.some(hasWork)) continue;
    const shown = ofParts.filter(({ state }) => state !== "hidden");
    item.state = "asked";
    item.nothingApplies =
      shown.length > 0 &&
      shown.every(({ step, value }) => step.ask === "once" && value !== null);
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
