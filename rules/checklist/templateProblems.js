import { sectionRuns } from "./evaluate.js";
import { groupBy, unitOf } from "./memory.js";
import { conditionProblems } from "./referenceProblems.js";
import { stepProblems } from "./stepProblems.js";
import { templateContentSchema } from "./templateSchema.js";

const named = (noun, index, name) =>
  typeof name === "string" && name.trim()
    ? `${noun} ${index + 1}, "${name.trim()}"`
    : `${noun} ${index + 1}`;

const stepProblem = (step, index, words, path = []) => ({
  stepId: step?.id,
  path,
  reason: words,
  message: `${named("Step", index, step?.label)}: ${words}`,
});

const sectionProblem = (section, index, words, path = []) => ({
  sectionId: section?.id,
  path,
  reason: words,
  message: `${named("Section", index, section?.title)}: ${words}`,
});

/** ["options", 1, "label"] -> "options 2 label" */
const fieldWords = (path) =>
  path
    .map((part) => (typeof part === "number" ? part + 1 : part))
    .join(" ")
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

function shapeProblem(content, { path, message }) {
  const [list, index, ...rest] = path;
  const about = (field) =>
    field.length > 0 ? `${message} (${fieldWords(field)})` : message;
  if (index === undefined)
    return { path, reason: message, message: about(path) };
  const problemAt = list === "steps" ? stepProblem : sectionProblem;
  return {
    ...problemAt(content[list][index], index, about(rest), rest),
    reason: message,
  };
}

/** Gives, for a step's position, what references from there can reach. */
function placesIn({ steps, sections }) {
  const kinds = new Map(sections.map(({ id, repeat }) => [id, repeat?.kind]));
  const kindAt = (index) => kinds.get(steps[index].sectionId) ?? null;
  const positions = new Map(steps.map(({ id }, index) => [id, index]));
  return (from) => ({
    kind: kindAt(from),
    find(stepId) {
      const index = positions.get(stepId);
      if (index === undefined) return null;
      return {
        step: steps[index],
        kind: kindAt(index),
        isEarlier: index < from,
      };
    },
  });
}

function* identityProblems({ steps, sections }) {
  const sectionIds = new Set(sections.map(({ id }) => id));
  const ids = new Set(sectionIds);
  const keys = new Map();
  for (const [index, step] of steps.entries()) {
    if (ids.has(step.id)) {
      yield stepProblem(step, index, "Its id is used twice");
    } else if (keys.has(step.key)) {
      const words = `It has the same key as "${keys.get(step.key)}"`;
      yield stepProblem(step, index, words, ["key"]);
    }
    if (step.sectionId && !sectionIds.has(step.sectionId)) {
      yield stepProblem(step, index, "Its section was deleted");
    }
    ids.add(step.id);
    keys.set(step.key, step.label);
  }
}

function* sectionProblems(template, placeAt) {
  const runs = groupBy(sectionRuns(template), ({ section }) => section);
  for (const [index, section] of template.sections.entries()) {
    const [run, apart] = runs.get(section) ?? [];
    const problem = (words, path) =>
      sectionProblem(section, index, words, path);
    if (!run) {
      yield problem("It has no steps");
      continue;
    }
    if (apart) {
      yield problem(`"${apart.steps[0].label}" is apart from its other steps`);
    }
    const place = placeAt(template.steps.indexOf(run.steps[0]));
    for (const words of conditionProblems(section.when, place)) {
      yield problem(words, ["when"]);
    }
  }
}

function* sharedKeyProblems({ steps }, otherTemplates) {
  const uses = groupBy(
    otherTemplates.flatMap(({ name, steps: others }) =>
      others.map((other) => ({ name, other })),
    ),
    ({ other }) => other.key,
  );
  for (const [index, step] of steps.entries()) {
    const clash = uses
      .get(step.key)
      ?.find(
        ({ other }) =>
          other.type !== step.type || unitOf(other) !== unitOf(step),
      );
    if (!clash) continue;
    const words = `It shares its history with "${clash.other.label}" in ${clash.name}, so it needs the same type and unit`;
    yield stepProblem(step, index, words, ["key"]);
  }
}

/**
 * Why a template cannot be saved, as [{stepId?, sectionId?, path, reason, message}].
 * `path` is the field at fault within its step or section, and `reason` is the
 * message without the names, to show beside that field.
 * `content` may be an unparsed draft. `otherTemplates` are the current
 * versions of the workspace's other templates.
 */
export function templateProblems(content, otherTemplates = []) {
  const { data: template, error } = templateContentSchema.safeParse(content);
  if (error) return error.issues.map((issue) => shapeProblem(content, issue));

  const placeAt = placesIn(template);
  return [
    ...identityProblems(template),
    ...sectionProblems(template, placeAt),
    ...template.steps.flatMap((step, index) =>
      [...stepProblems(step, placeAt(index))].map(([path, words]) =>
        stepProblem(step, index, words, path),
      ),
    ),
    ...sharedKeyProblems(template, otherTemplates),
  ];
}
