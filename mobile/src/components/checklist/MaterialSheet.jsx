import { useState } from "react";
import { View } from "react-native";
import { pressKey } from "@/utils/padText";
import Button from "../Button";
import Dialog from "../Dialog";
import Row from "../Row";
import RowGroup from "../RowGroup";
import Sheet from "../Sheet";
import MaterialFields from "./MaterialFields";
import { formForProduct, readForm } from "./materialForm";
import NumberDisplay from "./NumberDisplay";
import NumberPad from "./NumberPad";
import SaveFailure from "./SaveFailure";
import useHardwareKeys from "./useHardwareKeys";

function ProductList({ products, onChange }) {
  return (
    <RowGroup>
      {products.map((product) => (
        <Row
          guarded
          key={product.id ?? product.name}
          title={product.name}
          subtitle={
            product.strength
              ? `${product.strength}%, in ${product.unit}`
              : `In ${product.unit}`
          }
          label={product.name}
          onPress={() => onChange(formForProduct(product))}
        />
      ))}
      <Row
        guarded
        title="Another product"
        onPress={() => onChange({ chosen: true })}
      />
    </RowGroup>
  );
}

function AmountPad({ form, error, onEdit, onEnter }) {
  function onKey(key) {
    const edits = form.typed || key === "Backspace";
    onEdit({ amount: pressKey(edits ? form.amount : "", key) });
  }
  useHardwareKeys({ onKey, onEnter, inSheet: true });
  return (
    <View className="gap-2">
      <NumberDisplay
        label="Amount"
        caption="Amount"
        detail={form.unit}
        text={form.amount}
        error={error}
        onDelete={() => onKey("Backspace")}
      />
      <NumberPad onKey={onKey} />
    </View>
  );
}

export default function MaterialSheet({
  step,
  products,
  form,
  failure,
  onChange,
  onSave,
  onRemove,
  onClose,
}) {
  const [tried, setTried] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const { row, errors } = readForm(step, form);
  const shownErrors = (tried && errors) || {};
  const onEdit = (change) => onChange({ ...change, typed: true });
  const save = () => (row ? onSave(row) : setTried(true));

  const footer = form.chosen && (
    <View className="flex-row gap-2">
      {form.index !== null && (
        <Button
          tall
          guarded
          title="Remove"
          variant="danger"
          className="flex-1"
          onPress={onRemove}
        />
      )}
      <Button guarded title="Save" className="flex-1" onPress={save} />
    </View>
  );
  return (
    <Sheet
      visible
      title={form.productId ? form.name : "Add a product"}
      pinned={failure && <SaveFailure failure={failure} />}
      footer={footer}
      onClose={() => (form.typed ? setDiscarding(true) : onClose())}
    >
      {!form.chosen && <ProductList products={products} onChange={onChange} />}
      {form.productId && (
        <AmountPad
          form={form}
          error={shownErrors.amount}
          onEdit={onEdit}
          onEnter={save}
        />
      )}
      {form.chosen && (
        <MaterialFields {...{ step, form, onEdit }} errors={shownErrors} />
      )}
      <Dialog
        danger
        visible={discarding}
        title="Discard what you typed?"
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        onConfirm={onClose}
        onCancel={() => setDiscarding(false)}
      />
    </Sheet>
  );
}
