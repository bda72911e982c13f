// A draft is half-given input. It stays on the phone, and becomes the answer
// when the worker leaves its step.
import { cleanText, isImplausible, likelyMeant, parseReading } from "@rules";
import { pressKey } from "@/utils/padText";

const signerOf = (item, { name }) =>
  cleanText(name ?? item.result?.signerName ?? "");

const SETTLE = {
  reading(writes, item, { text }) {
    const { value } = parseReading(text);
    return value === null
      ? writes.clearAnswer(item)
      : writes.saveAnswer(item, { numberValue: value });
  },

  note: (writes, item, { text }) =>
    cleanText(text)
      ? writes.saveAnswer(item, { text })
      : writes.clearAnswer(item),

  async signature(writes, item, draft, drawInk) {
    const { strokes } = draft;
    const picture = strokes?.length > 0 ? await drawInk() : null;
    await writes.saveSignature(item, {
      ...picture,
      erasesInk: Boolean(strokes),
      signerName: signerOf(item, draft),
    });
  },

  choice: (writes, item, { choices }) =>
    choices.length > 0
      ? writes.saveAnswer(item, { choices })
      : writes.clearAnswer(item),

  parts: (writes, item, { name }) =>
    writes.addParts(item, [cleanText(name)].filter(Boolean)),
};

/** A half-filled product form has its own Save, so leaving does not record it. */
export const settlesOnLeaving = (item) => item.step.type in SETTLE;

/** `drawInk` gives the signature pad's picture. */
export const settleDraft = (writes, item, draft, drawInk) =>
  SETTLE[item.step.type](writes, item, draft, drawInk);

/** Why a draft cannot be saved as it is: `{error}`, `{value, meant}` for a likely typo, or null. */
export function doubtAbout(item, draft) {
  if (item.step.type === "signature") {
    const hasInk = (draft.strokes ?? item.photos).length > 0;
    return hasInk && !signerOf(item, draft)
      ? { error: "Give the signer's name" }
      : null;
  }
  if (item.step.type !== "reading" || draft.confirmed) return null;
  const { value, error } = parseReading(draft.text);
  if (error) return { error };
  if (value === null || value === item.value) return null;
  return isImplausible(item.step, value)
    ? { value, meant: likelyMeant(item.step, value, item.range ?? {}) }
    : null;
}

/** A reading's draft after a key. As on a calculator, the first digit replaces a saved value. */
export function draftAfterKey(item, draft, key) {
  const keepsSaved = key === "Backspace" || key === "-";
  const text = draft?.text ?? (keepsSaved ? String(item.value ?? "") : "");
  return { text: pressKey(text, key), confirmed: false };
}
