import { answersStep } from "./answers.js";
import { conditionHolds } from "./conditions.js";
import { adviseDoses } from "./doses.js";
import { flagsOf } from "./flags.js";
import { hiddenItem, isAnswered, showItem, slotId } from "./items.js";
import { groupBy, indexMemory, latestMemory } from "./memory.js";
import {
  askAgainForParts,
  closeRemovedParts,
  partsFields,
  partsStep,
} from "./parts.js";

const slotOf = ({ stepId, partId }) => slotId(stepId, partId);

const ascendingBy = (field) => (a, b) =>
  (a[field] > b[field]) - (a[field] < b[field]) ||
  (a.id > b.id) - (a.id < b.id);

/** Neighbouring steps of one section, or of none, as [{section, steps}]. */
export function sectionRuns({ steps, sections }) {
  const sectionsById = new Map(sections.map((each) => [each.id, each]));
  const runs = [];
  for (const step of steps) {
    const section = sectionsById.get(step.sectionId) ?? null;
    const run = runs[runs.length - 1];
    if (run?.section === section) run.steps.push(step);
    else runs.push({ section, steps: [step] });
  }
  return runs;
}

/** Gives a lookup from an item to all that is known about its slot. */
function indexSlots({ results, photos, memory, history, date }) {
  const resultsBySlot = groupBy(results, slotOf);
  const photosBySlot = groupBy(photos, slotOf);
  const remembered = indexMemory(memory);
  const known =
    history.length > 0 ? indexMemory([...memory, ...history]) : null;

  return ({ id, step, part }) => {
    const entries = remembered(step, part);
    const answers = resultsBySlot.get(id)?.sort(ascendingBy("recordedAt"));
    return {
      result: answers?.[answers.length - 1] ?? null,
      photos: photosBySlot.get(id)?.sort(ascendingBy("takenAt")) ?? [],
      latest: entries[0],
      previous: (known?.(step, part) ?? entries).filter(({ value }) =>
        answersStep(step, value),
      ),
      date,
    };
  };
}

/** One pass is enough, since a step refers only to steps before it. */
function buildItems(template, { parts, memory }, slotFor) {
  const itemsById = new Map();
  const shownByPart = new Map([null, ...parts].map((part) => [part, []]));
  const partsByKind = groupBy(parts, ({ kind }) => kind);
  const kindsOffered = new Set();
  const lookupFrom = (part) => (stepId) =>
    itemsById.get(slotId(stepId, part?.id)) ?? itemsById.get(stepId);
  const scopeOf = (part) => ({
    itemOf: lookupFrom(part),
    neighbours: () =>
      [...new Set([null, part])].flatMap((owner) => shownByPart.get(owner)),
  });

  function addPartsItem(section, partsOfKind) {
    const item = hiddenItem(partsStep(section), null, section);
    const { kind } = section.repeat;
    const isOffered =
      !kindsOffered.has(kind) && conditionHolds(section.when, lookupFrom(null));
    if (isOffered) {
      kindsOffered.add(kind);
      Object.assign(item, partsFields(section, partsOfKind));
    }
    itemsById.set(item.id, item);
  }

  function addStepItems({ section, steps }, part) {
    const scope = scopeOf(part);
    const { itemOf } = scope;
    const isSectionShown = conditionHolds(section?.when, itemOf);
    for (const step of steps) {
      const item = hiddenItem(step, part, section);
      if (isSectionShown && conditionHolds(step.when, itemOf)) {
        showItem(item, slotFor(item), scope);
        shownByPart.get(part).push(item);
      }
      itemsById.set(item.id, item);
    }
  }

  for (const run of sectionRuns(template)) {
    if (run.section?.repeat) {
      const partsOfKind = partsByKind.get(run.section.repeat.kind) ?? [];
      addPartsItem(run.section, partsOfKind);
      for (const part of partsOfKind) addStepItems(run, part);
    } else {
      addStepItems(run, null);
    }
  }

  // Last, since these also depend on answers further down.
  const items = [...itemsById.values()];
  closeRemovedParts(items);
  askAgainForParts(items);
  const memoryByPart = groupBy(memory, ({ partId }) => partId ?? null);
  adviseDoses(items, (part) => ({
    ...scopeOf(part),
    memory: () => latestMemory(memoryByPart.get(part?.id ?? null) ?? []),
  }));
  return items;
}

function outsideRecord(items, results, photos) {
  const answered = items.filter(isAnswered);
  const recorded = new Set(
    answered.flatMap((item) => [item.result, ...item.photos]),
  );
  const idsOutside = (rows) =>
    rows.filter((row) => !recorded.has(row)).map(({ id }) => id);
  return { resultIds: idsOutside(results), photoIds: idsOutside(photos) };
}

/**
 * Works out one visit: what is asked, missing, flagged and calculated.
 * `template` is parsed content without problems. `history` is more memory
 * entries, which feed each item's `previous` and nothing else.
 */
export function evaluateChecklist({
  template,
  results = [],
  photos = [],
  basis,
  history = [],
  date,
}) {
  const memory = basis?.memory ?? [];
  const parts = basis?.parts ?? [];
  const slotFor = indexSlots({ results, photos, memory, history, date });
  const items = buildItems(template, { parts, memory }, slotFor);
  const asked = items.filter((item) => item.state === "asked");
  const missing = asked.filter((item) => item.step.required && !item.done);
  return {
    items,
    asked,
    missing,
    flags: asked.flatMap(flagsOf),
    complete: missing.length === 0,
    outsideRecord: outsideRecord(asked, results, photos),
  };
}
