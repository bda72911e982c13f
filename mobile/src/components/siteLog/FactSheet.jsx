import { useState } from "react";
import { checkFact, LIMITS } from "@rules";
import Button from "../Button";
import Choice from "../Choice";
import Notice from "../Notice";
import Sheet from "../Sheet";
import TextField from "../TextField";
import useAttempt from "../useAttempt";

const YES_OR_NO = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

function FactInput({ step, value, onChange, error }) {
  const field = { label: step.label, hideLabel: true, error };
  if (step.type === "check") {
    return (
      <Choice
        {...field}
        layout="split"
        options={YES_OR_NO}
        {...{ value, onChange }}
      />
    );
  }
  if (step.type === "choice") {
    return (
      <Choice
        {...field}
        multiple={step.multiple}
        options={step.options.map(({ id, label }) => ({ value: id, label }))}
        value={step.multiple ? value : value?.[0]}
        onChange={(chosen) => onChange([chosen].flat())}
      />
    );
  }
  const isNote = step.type === "note";
  return (
    <TextField
      {...field}
      multiline={isNote}
      maxLength={LIMITS.noteLength}
      hint={step.help}
      signed={!isNote}
      value={value}
      onChangeText={onChange}
    />
  );
}

/** Sets or corrects one fact. `onSave(null)` forgets it, so that the next visit asks. */
export default function FactSheet({ fact, onSave, onClose }) {
  const { step } = fact;
  const [input, setInput] = useState(
    step.type === "reading" ? String(fact.value ?? "") : fact.value,
  );
  const [error, setError] = useState(null);
  const { attempt, busy, problem } = useAttempt();
  const save = (value) => attempt(() => onSave(value).then(onClose));

  function submit() {
    const checked = checkFact(step, input);
    setError(checked.error);
    if (!checked.error) save(checked.value);
  }

  return (
    <Sheet
      visible
      title={step.unit ? `${fact.title} (${step.unit})` : fact.title}
      onClose={onClose}
      footer={
        <>
          <Button title="Save" busy={busy} onPress={submit} />
          {fact.value !== null && (
            <Button
              title="Ask at the next visit"
              variant="quiet"
              onPress={() => save(null)}
            />
          )}
        </>
      }
    >
      {problem && <Notice tone="red" title="Not saved" message={problem} />}
      <FactInput step={step} value={input} onChange={setInput} error={error} />
    </Sheet>
  );
}
