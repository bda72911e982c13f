import { localDay, partId, slotId, templateContentSchema } from "@rules";
import { createRun } from "./createRun";

function storageThatKeepsNothing() {
  const pictures = new Map();
  let count = 0;
  const row = (slot) => ({ id: String((count += 1)), ...slot });
  const nothing = async () => {};
  const ink = new Map();

  async function addPhoto(slot, { type, base64, width, height }) {
    const takenAt = new Date().toISOString();
    const photo = { ...row(slot), width, height, takenAt };
    pictures.set(photo.id, `data:${type};base64,${base64}`);
    return photo;
  }

  async function saveSignature(slot, { signerName, erasesInk, ...picture }) {
    const id = slotId(slot.stepId, slot.partId);
    if (erasesInk) ink.delete(id);
    if (picture.base64) ink.set(id, [await addPhoto(slot, picture)]);
    return {
      results: signerName ? [{ ...row(slot), signerName }] : [],
      photos: ink.get(id) ?? [],
    };
  }

  return {
    saveAnswer: async (slot, fields) => ({ ...row(slot), ...fields }),
    addPhoto,
    saveSignature,
    deletePhoto: async (photo) => pictures.delete(photo.id),
    photoUri: async (photo) => pictures.get(photo.id),
    clearAnswer: nothing,
    async addParts(added, present) {
      const parts = new Map(present.map((part) => [part.id, part]));
      for (const part of added) {
        const id = partId({ siteId: "practice", ...part });
        if (!parts.has(id)) parts.set(id, { id, ...part, added: true });
      }
      return [...parts.values()];
    },
    retirePart: nothing,
    saveProgress: nothing,
  };
}

/** The real runner on a template's content, at a site never visited before. */
export const createPracticeRun = (content) =>
  createRun({
    record: {
      template: templateContentSchema.parse(content),
      basis: { parts: [], memory: [] },
      results: [],
      photos: [],
      date: localDay(new Date()),
    },
    storage: storageThatKeepsNothing(),
  });
