import { useState } from "react";
import { LIMITS, sitePartSchema } from "@rules";
import AttemptDialog from "../AttemptDialog";
import Button from "../Button";
import Sheet from "../Sheet";
import TextField from "../TextField";
import useAttempt from "../useAttempt";

export default function PartSheet({ part, onRename, onRetire, onClose }) {
  const [name, setName] = useState(part.name);
  const [error, setError] = useState(null);
  const [isRetiring, setRetiring] = useState(false);
  const { attempt, busy, problem } = useAttempt();

  function save() {
    const parsed = sitePartSchema.shape.name.safeParse(name);
    setError(parsed.error?.issues[0].message);
    if (parsed.success) attempt(() => onRename(parsed.data).then(onClose));
  }

  return (
    <Sheet
      visible
      title={part.name}
      onClose={onClose}
      footer={
        <>
          <Button title="Save" busy={busy} onPress={save} />
          <Button
            title="Retire"
            variant="danger"
            onPress={() => setRetiring(true)}
          />
        </>
      }
    >
      <TextField
        label="Name"
        maxLength={LIMITS.nameLength}
        value={name}
        error={error ?? problem}
        onChangeText={setName}
      />
      {isRetiring && (
        <AttemptDialog
          title={`Retire ${part.name}?`}
          message="Visits will no longer ask about it. Its past readings stay in the log."
          confirmTitle="Retire"
          onConfirm={() => onRetire().then(onClose)}
          onCancel={() => setRetiring(false)}
        />
      )}
    </Sheet>
  );
}
