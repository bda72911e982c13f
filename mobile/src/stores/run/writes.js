// Each write commits to the storage first, then gives the change to the run's record.
import { answerFields, optionInName, slotId, withPartRemoved } from "@rules";
import { z } from "zod";

const answerSchema = z.object(answerFields);

const slotOf = (item) => ({
  stepId: item.step.id,
  partId: item.part?.id ?? null,
});

const outside = (item) => (row) => slotId(row.stepId, row.partId) !== item.id;

export const withAnswer = (results, item, answer) => [
  ...results.filter(outside(item)),
  { ...slotOf(item), ...answer },
];

/**
 * `record` is {basis, results, photos}. `storage` has:
 * saveAnswer(slot, fields) and addPhoto(slot, picture), which give the row;
 * saveSignature(slot, signature), which gives the slot's {results, photos};
 * addParts(added, present), which gives all the visit's parts; clearAnswer(slot),
 * deletePhoto(photo) and retirePart(part). `apply(change)` gives the new evaluation.
 */
export function createWrites(storage, getRecord, apply) {
  async function saveAnswer(item, fields) {
    const result = await storage.saveAnswer(
      slotOf(item),
      answerSchema.parse(fields),
    );
    apply({ results: withAnswer(getRecord().results, item, result) });
  }

  async function clearAnswer(item) {
    if (getRecord().results.every(outside(item))) return;
    await storage.clearAnswer(slotOf(item));
    apply({ results: getRecord().results.filter(outside(item)) });
  }

  async function addPhoto(item, picture) {
    const photo = await storage.addPhoto(slotOf(item), picture);
    apply({ photos: [...getRecord().photos, photo] });
  }

  async function deletePhoto(photo) {
    await storage.deletePhoto(photo);
    apply({ photos: getRecord().photos.filter(({ id }) => id !== photo.id) });
  }

  async function saveSignature(item, signature) {
    const saved = await storage.saveSignature(slotOf(item), signature);
    const { results, photos } = getRecord();
    apply({
      results: [...results.filter(outside(item)), ...saved.results],
      photos: [...photos.filter(outside(item)), ...saved.photos],
    });
  }

  async function addParts(item, names) {
    const { kind } = item.section.repeat;
    const { basis } = getRecord();
    const added = names.map((name) => ({ kind, name }));
    const parts = await storage.addParts(added, basis.parts);
    const { asked } = apply({ basis: { ...basis, parts } });
    // Whoever adds "Spa" has just said that it is one.
    for (const each of asked) {
      const option = optionInName(each);
      if (option && !each.result && names.includes(each.part.name)) {
        await saveAnswer(each, { choices: [option] });
      }
    }
  }

  async function retirePart(part) {
    await storage.retirePart(part);
    const { basis } = getRecord();
    const parts = withPartRemoved(basis.parts, part.id);
    apply({ basis: { ...basis, parts } });
  }

  return {
    saveAnswer,
    clearAnswer,
    addPhoto,
    deletePhoto,
    saveSignature,
    addParts,
    retirePart,
  };
}
