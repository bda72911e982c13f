import { LIMITS, typedNumber } from "@rules";
import FoldingList from "./fields/FoldingList";
import NumberField from "./fields/NumberField";
import WordsField from "./fields/WordsField";
import useDependentsCheck from "./useDependentsCheck";

function describe({ name, unit, strength }) {
  const percent = typedNumber(strength);
  return {
    title: name || "New product",
    subtitle: [unit, percent && `${percent}%`].filter(Boolean).join(" · "),
  };
}

const productForm = (product) => (
  <>
    <WordsField label="Product name" field={product.at("name")} />
    <WordsField
      label="Measured in"
      placeholder="Such as fl oz or lb"
      autoCapitalize="none"
      autoCorrect={false}
      field={product.at("unit")}
    />
    <NumberField
      label="Strength, %"
      hint="Optional, as are the next two. Copy them from the label."
      field={product.at("strength")}
    />
    <WordsField
      label="Registration number"
      field={product.at("registration")}
    />
    <WordsField label="Rate" field={product.at("rate")} />
  </>
);

export default function ProductFields({ editor: { row, newId }, field }) {
  const { check, dialog } = useDependentsCheck();
  const dosesOf = ({ id }) =>
    row.doses.some(({ productId }) => productId === id)
      ? [{ title: "Suggested doses" }]
      : [];
  return (
    <>
      <FoldingList
        label="Products"
        hint="A worker can always add one that is not listed."
        noun="product"
        field={field.at("products")}
        most={LIMITS.materialsPerStep}
        blank={() => ({ id: newId(), name: "", unit: "" })}
        describe={describe}
        renderEntry={productForm}
        beforeRemove={(product, remove) =>
          check(
            dosesOf(product),
            {
              title: `Delete “${product.name}”?`,
              confirmTitle: "Delete product",
            },
            remove,
          )
        }
      />
      {dialog}
    </>
  );
}
