// What a worker typed in a completed visit, kept on their phone to offer again.
import { lastAnswer, lastAnswerId } from "../queries/visits.js";

const PRODUCTS_KEPT = 12;

/** Newest first, one for each name. The amount is that day's alone. */
function withTypedProducts(earlier, rows) {
  const typed = rows
    .filter(({ productId }) => !productId)
    .map(({ amount, ...product }) => product);
  const products = [...typed, ...earlier];
  const names = products.map(({ name }) => name.toLowerCase());
  return products
    .filter((_, at) => names.indexOf(names[at]) === at)
    .slice(0, PRODUCTS_KEPT);
}

export async function keepLastAnswers(tx, { asked }) {
  for (const { step, value } of asked) {
    const keep = (kept) =>
      tx.put("lastAnswers", { id: lastAnswerId(step), value: kept });
    if (step.type === "note" && value !== null) await keep(value);
    if (step.type === "materials" && Array.isArray(value)) {
      await keep(withTypedProducts((await lastAnswer(tx, step)) ?? [], value));
    }
  }
}
