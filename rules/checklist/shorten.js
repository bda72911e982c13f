import { cleanText } from "../fields.js";
import { LIMITS } from "../limits.js";

/** Flags and history lines go to every phone, so long text is cut in them. */
export const shorten = (text) =>
  text.length > LIMITS.helpLength
    ? `${cleanText(text.slice(0, LIMITS.helpLength - 1))}…`
    : text;
