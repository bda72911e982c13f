import { useState } from "react";
import { LIMITS, sitePartSchema } from "@rules";
import AttemptDialog from "../AttemptDialog";
import Button from "../Button";
import Sheet from "../Sheet";
import TextField from "../TextField";
import useAttempt from "../useAttempt";

/** Names a part. One that exists already has `onRetire`. */
export default function PartSheet({
  title,
  initialName,
  onSave,
  onRetire,
  onClose,
}) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState(null);
  const [isRetiring, setRetiring] = useState(false);
  const { attempt, busy, problem } = useAttempt();

  function save() {
    const parsed = sitePartSchema.shape.name.safeParse(name);
    setError(parsed.error?.issues[0].message);
    if (parsed.success) attempt(() => onSave(parsed.data).then(onClose));
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button title="Save" busy={busy} onPress={save} />
          {onRetire && (
            <Button
              title="Retire"
              variant="danger"
              onPress={() => setRetiring(true)}
            />
          )}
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
          title={`Retire ${title}?`}
          message="Visits will no longer ask about it. Its past readings stay in the log."
          confirmTitle="Retire"
          onConfirm={() => onRetire().then(onClose)}
          onCancel={() => setRetiring(false)}
        />
      )}
    </Sheet>
  );
}
