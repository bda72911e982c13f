// Works a checklist as a worker would, for tests of any layer.
import { randomUUID } from "node:crypto";
import {
  evaluateChecklist,
  isImplausible,
  isOutside,
  memoryFromVisit,
  numberedPartNames,
} from "../../checklist/index.js";

export const TODAY = "2026-06-15";

function normalReading({ step, range }) {
  const fits = (value) =>
    value != null &&
    !isOutside(value, range ?? {}) &&
    !isImplausible(step, value);
  const usual = step.picks.filter(fits);
  const ends = [range?.min, range?.max, step.plausibleMax, step.plausibleMin];
  return usual[Math.floor(usual.length / 2)] ?? [...ends, 1].find(fits);
}

const NORMAL_ANSWER = {
  check: ({ step }) => ({ boolValue: step.problemAnswer !== true }),
  reading: (item) => ({ numberValue: normalReading(item) }),
  note: ({ step }) =>
    step.tellsOffice && !step.required ? {} : { text: "All in order" },
  choice: ({ step: { options } }) => ({
    choices: [(options.find(({ problem }) => !problem) ?? options[0]).id],
  }),
  materials: () => ({ boolValue: false }),
  photo: ({ step }) => ({ photoCount: step.minPhotos || 1 }),
  signature: () => ({ signerName: "Sam Reed", photoCount: 1 }),
};

/** A whole answer that raises no flag on its own step. A calculation from it still may. */
const normalAnswer = (item) => NORMAL_ANSWER[item.step.type](item);

function asAnswer({ step }, given) {
  if (typeof given === "boolean") return { boolValue: given };
  if (typeof given === "number") return { numberValue: given };
  if (typeof given === "object") return given;
  if (step.type !== "choice") return { text: given };
  return { choices: [step.options.find(({ label }) => label === given).id] };
}

/** `input` is that of evaluateChecklist. Items are named by title: "Spa: pH". */
export function startVisit({ template, basis, date = TODAY, ...input }) {
  const results = [...(input.results ?? [])];
  const photos = [...(input.photos ?? [])];
  const parts = [...(basis?.parts ?? [])];
  const memory = basis?.memory ?? [];
  let tick = 0;
  const now = () => new Date(Date.parse(`${date}T12:00Z`) + tick++).toJSON();

  const visit = {
    input: {
      ...input,
      template,
      results,
      photos,
      basis: { parts, memory },
      date,
    },

    evaluate: () => evaluateChecklist(visit.input),

    item(title) {
      const item = visit.evaluate().items.find((each) => each.title === title);
      if (!item) throw new Error(`No item is titled "${title}"`);
      return item;
    },

    addParts(kind, ...names) {
      parts.push(
        ...names.map((name) => ({ id: randomUUID(), kind, name, added: true })),
      );
      return visit;
    },

    /** `photoCount` stands for that many photos of the slot. */
    record({ step, part }, { photoCount = 0, ...fields }) {
      const slot = { stepId: step.id, partId: part?.id ?? null };
      for (let taken = 0; taken < photoCount; taken += 1) {
        photos.push({ id: randomUUID(), ...slot, takenAt: now() });
      }
      if (Object.keys(fields).length > 0) {
        results.push({
          id: randomUUID(),
          ...slot,
          ...fields,
          recordedAt: now(),
        });
      }
      return visit;
    },

    /** By title: a boolean, a number, text, an option's label, or answer fields. */
    answer(answersByTitle) {
      for (const [title, given] of Object.entries(answersByTitle)) {
        const item = visit.item(title);
        visit.record(item, asAnswer(item, given));
      }
      return visit;
    },

    /** Answers, in order, whatever is asked and not done. Each slot is tried once. */
    answerEverything(answerFor = normalAnswer) {
      const tried = new Set();
      const isOpen = ({ id, done }) => !done && !tried.has(id);
      for (let item; (item = visit.evaluate().asked.find(isOpen));) {
        tried.add(item.id);
        if (item.step.type === "parts") {
          visit.addParts(
            item.section.repeat.kind,
            ...numberedPartNames(item, 1),
          );
        } else {
          visit.record(item, answerFor(item));
        }
      }
      return visit;
    },

    /** The site's next visit, which knows what this one learned. */
    next({ date: nextDate, template: nextTemplate = template }) {
      const stamp = { visitId: randomUUID(), at: now(), date };
      return startVisit({
        template: nextTemplate,
        date: nextDate,
        basis: {
          parts: parts.map(({ added, ...part }) => part),
          memory: [...memory, ...memoryFromVisit(visit.evaluate(), stamp)],
        },
      });
    },
  };
  return visit;
}

/** Gives `input` with the results, photos and parts that complete it. */
export const answerEverything = (input, answerFor) =>
  startVisit(input).answerEverything(answerFor).input;

/** What a visit's record consists of, for comparing two evaluations. */
export const recordOf = ({ items, flags, missing, complete }) => ({
  items: items
    .filter(({ state }) => state !== "hidden")
    .map(({ step, section, previous, result, photos, ...item }) => ({
      ...item,
      resultId: item.value !== null || item.cantDo ? result?.id : undefined,
      photoIds: item.value !== null ? photos.map(({ id }) => id) : [],
    })),
  flags,
  missing: missing.map(({ id }) => id),
  complete,
});

export const titlesOf = (items) => items.map(({ title }) => title);
