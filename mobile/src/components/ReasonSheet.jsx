import { LIMITS, skipReasonSchema } from "@rules";
import { useState } from "react";
import Button from "./Button";
import Choice from "./Choice";
import Sheet from "./Sheet";
import TextField from "./TextField";

/** Asks why something was not done. `onConfirm(reason)` may reject; the reason then stays. */
export default function ReasonSheet({
  title,
  reasons,
  confirmTitle,
  onConfirm,
  onClose,
  children,
}) {
  const [reason, setReason] = useState("");
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);

  function change(text) {
    setReason(text);
    setError(null);
  }

  async function confirm() {
    const parsed = skipReasonSchema.safeParse(reason);
    if (!parsed.success) return setError(parsed.error.issues[0].message);
    setBusy(true);
    try {
      await onConfirm(parsed.data);
      onClose();
    } catch {
      setError("Not saved. The phone may be full. Try again.");
      setBusy(false);
    }
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button guarded title={confirmTitle} busy={busy} onPress={confirm} />
      }
    >
      <TextField
        label="Reason"
        placeholder="Type, or tap one below"
        maxLength={LIMITS.skipReasonLength}
        value={reason}
        error={error}
        onChangeText={change}
      />
      <Choice
        hideLabel
        label="Common reasons"
        layout="chips"
        options={reasons.map((each) => ({ value: each, label: each }))}
        value={reason}
        onChange={change}
      />
      {children}
    </Sheet>
  );
}
