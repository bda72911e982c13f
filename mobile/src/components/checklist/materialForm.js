// The form for one row of materials. It is kept as the step's draft, so its numbers are text.
import { materialRowSchema, parseReading } from "@rules";

const asText = (value) => String(value ?? "");

export const formFor = (row, index = null) => ({
  index,
  chosen: true,
  typed: false,
  productId: row.productId ?? null,
  name: asText(row.name),
  unit: asText(row.unit),
  amount: asText(row.amount),
  strength: asText(row.strength),
  registration: asText(row.registration),
  rate: asText(row.rate),
  dose: row.dose ?? null,
});

export const formForProduct = (product) =>
  formFor({ ...product, productId: product.id });

/** The step's own products, then others that this worker has typed, which have no `id`. */
export function productsToOffer({ products }, typedBefore) {
  const listed = products.map(({ name }) => name.toLowerCase());
  const isOther = ({ name }) => !listed.includes(name.toLowerCase());
  return [...products, ...(typedBefore ?? []).filter(isOther)];
}

/**
 * With products to offer, the form begins by choosing one. Its `position` is fixed
 * now, so that saving it again after a failure or a kill adds no second row.
 */
export const newForm = (products, position) => ({
  ...formFor({}),
  position,
  chosen: products.length === 0,
});

const FROM_THE_LABEL = ["registration", "rate"];

/** `{row}`, or `{errors}` by field. */
export function readForm(step, form) {
  const amount = parseReading(form.amount);
  const strength = parseReading(form.strength);
  const { data: row, error } = materialRowSchema.safeParse({
    ...form,
    amount: amount.value,
    strength: strength.value,
  });
  const faults = [
    ...(error?.issues ?? []).map(({ path, message }) => [path[0], message]),
    ["amount", amount.error],
    ["strength", strength.error],
    ...FROM_THE_LABEL.map((field) => [
      field,
      step.regulated && !form[field].trim() && "Copy this from the label",
    ]),
  ].filter(([, message]) => message);
  return faults.length > 0 ? { errors: Object.fromEntries(faults) } : { row };
}
