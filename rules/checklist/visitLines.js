import { describeAnswer } from "./describe.js";
import { flagsOf } from "./flags.js";
import { shorten } from "./shorten.js";

const ALWAYS_LISTED = ["reading", "materials", "note"];

/** What the next worker wants to know of a visit, as [{label, text, flagged}]. */
export const visitLines = ({ asked }) =>
  asked.flatMap((item) => {
    const { type, identifiesWorker } = item.step;
    if (identifiesWorker || type === "signature") return [];
    const flagged = flagsOf(item).length > 0;
    const isListed =
      flagged || (item.value !== null && ALWAYS_LISTED.includes(type));
    if (!isListed) return [];
    return { label: item.title, text: shorten(describeAnswer(item)), flagged };
  });
