import { createHash } from "node:crypto";

/** The same seed gives the same choices. */
export function createDice(seed) {
  let throws = 0;
  const below = (limit) =>
    createHash("sha256").update(`${seed}/${throws++}`).digest().readUInt32BE() %
    limit;
  const pick = (list) => list[below(list.length || 1)];
  return {
    below,
    pick,
    chance: (percent) => below(100) < percent,
    /** One of the keys of `{name: weight}`. */
    weighted: (weights) =>
      pick(
        Object.entries(weights).flatMap(([name, weight]) =>
          Array(weight).fill(name),
        ),
      ),
  };
}
