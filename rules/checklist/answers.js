// What each type of step takes as its answer.

const knownChoices = (step, ids) =>
  step.options.map(({ id }) => id).filter((id) => ids.includes(id));

function choiceValue(step, ids) {
  const chosen = knownChoices(step, ids ?? []);
  if (chosen.length === 0) return null;
  return step.multiple || chosen.length === 1 ? chosen : null;
}

/** `boolValue: false` says that nothing was used; no rows alone is no answer. */
function materialsValue(result) {
  if (result.materials?.length > 0) return result.materials;
  return result.boolValue === false ? [] : null;
}

const VALUE_OF = {
  check: (step, result) => result.boolValue ?? null,
  reading: (step, result) => result.numberValue ?? null,
  note: (step, result) => result.text?.trim() || null,
  choice: (step, result) => choiceValue(step, result.choices),
  materials: (step, result) => materialsValue(result),
  photo: (step, result, photos) => photos.length || null,
  signature: (step, result, photos) =>
    (photos.length > 0 && result.signerName?.trim()) || null,
};

/** Null is unanswered. No and 0 are answers. */
export const answerValue = (step, result, photos) =>
  VALUE_OF[step.type](step, result ?? {}, photos);

export const takesPictures = (step) =>
  step.type === "photo" || step.type === "signature";

/** What the worker still has to do for this answer, or null when it is whole. */
export function stillNeeded(step, value) {
  if (step.type === "photo") {
    const short = Math.max(step.minPhotos ?? 1, 1) - (value ?? 0);
    if (short <= 0) return null;
    const photos = short === 1 ? "photo" : "photos";
    return `Take ${short} ${value ? "more " : ""}${photos}`;
  }
  if (value === null) {
    return step.type === "signature" ? "Sign and give a name" : "Not answered";
  }
  const bare =
    step.type === "materials" &&
    step.regulated &&
    value.find((row) => !row.registration || !row.rate);
  return bare ? `Give the registration number and rate of ${bare.name}` : null;
}

export function isProblemAnswer(step, value) {
  if (value === null) return false;
  if (step.type === "check") return value === step.problemAnswer;
  if (step.type === "materials") {
    return step.regulated && step.required && value.length === 0;
  }
  return (
    step.type === "choice" &&
    step.options.some(({ id, problem }) => problem && value.includes(id))
  );
}

/** Site memory holds only that these were done, to tell when they are due. */
export const isRememberedAsDone = (step) =>
  takesPictures(step) || step.type === "materials";

/** Whether a remembered value still answers the step, which may have been edited. */
export function answersStep(step, value) {
  if (isRememberedAsDone(step)) return value === true;
  if (step.type === "choice") {
    return (
      Array.isArray(value) && choiceValue(step, value)?.length === value.length
    );
  }
  const expected = { check: "boolean", reading: "number", note: "string" };
  return typeof value === expected[step.type] && value !== "";
}

export const isSameValue = (a, b) =>
  Array.isArray(a)
    ? a.length === b.length && a.every((id) => b.includes(id))
    : a === b;
