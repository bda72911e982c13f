// fast-check generators of templates that save, and of visits to them.
import fc from "fast-check";
import { starters } from "../../starters/index.js";
import { drawTemplate } from "./randomTemplate.js";
import { drawVisit } from "./randomVisit.js";

/** Later draws depend on earlier ones, so a failure replays from its seed but does not shrink. */
const anyDice = fc
  .noShrink(fc.infiniteStream(fc.noBias(fc.nat())))
  .map((draws) => {
    const upTo = (max) => draws.next().value % (max + 1);
    return {
      upTo,
      oneIn: (odds) => upTo(odds - 1) === 0,
      pick: (values) => values[upTo(values.length - 1)],
      several: (max, make) =>
        Array.from({ length: upTo(max) }, (_, index) => make(index)),
    };
  });

/** Parsed templates that can be saved: random ones, and now and then a starter. */
export const anyTemplate = anyDice.map((dice) =>
  dice.oneIn(5) ? dice.pick(starters).content : drawTemplate(dice),
);

/** Inputs of evaluateChecklist, with answers and memory that are often unfinished or odd. */
export const anyVisit = fc
  .tuple(anyDice, anyTemplate)
  .map(([dice, template]) => drawVisit(dice, template));
