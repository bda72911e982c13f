import Button from "../Button";
import Sheet from "../Sheet";
import NumberField from "./fields/NumberField";

export default function RecordSheet({ field, onClose }) {
  return (
    <Sheet
      visible
      title="Legal record"
      onClose={onClose}
      footer={<Button title="Done" onPress={onClose} />}
    >
      <NumberField
        whole
        label="Years to keep it"
        hint="Answers that identify a worker are kept this long, even if the worker deletes their account. Leave it empty unless the law asks for it."
        field={field}
      />
    </Sheet>
  );
}
