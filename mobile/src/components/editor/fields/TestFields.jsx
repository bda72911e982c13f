import { answersOffered, opsOffered, opWords, testOn } from "@rules";
import Choice from "../../Choice";
import NumberField from "./NumberField";
import StepField from "./StepField";

export const canBeTested = (step) => opsOffered(step).length > 0;

function Answer({ step, field }) {
  if (step.type === "reading") {
    const label = step.unit ? `Number (${step.unit})` : "Number";
    const isNumber = typeof field.value === "number" || field.value?.typed;
    const value = isNumber ? field.value : null;
    return <NumberField label={label} field={{ ...field, value }} />;
  }
  return (
    <Choice
      label="Answer"
      layout={step.type === "check" ? "split" : "chips"}
      options={answersOffered(step)}
      value={field.value}
      onChange={field.set}
    />
  );
}

/** One test of a condition: a step, how to compare its answer, and with what. */
export default function TestFields({ editor, field }) {
  const stepWith = (id) => editor.draft.rows.find((row) => row.id === id);
  const { stepId, op } = field.value;
  const step = stepWith(stepId);
  const ops = step ? opsOffered(step) : [];
  const setOp = (picked) =>
    picked === "outOfRange"
      ? field.set({ stepId, op: picked, value: null })
      : field.at("op").set(picked);
  return (
    <>
      <StepField
        label="Earlier step"
        editor={editor}
        field={field.at("stepId")}
        fits={canBeTested}
        onChange={(id) => id !== stepId && field.set(testOn(stepWith(id)))}
      />
      {ops.length > 0 && (ops.length > 1 || ops[0] !== op) && (
        <Choice
          hideLabel
          label="Comparison"
          layout="chips"
          options={ops.map((value) => ({ value, label: opWords(step, value) }))}
          value={op}
          onChange={setOp}
        />
      )}
      {ops.length > 0 && op !== "outOfRange" && (
        <Answer step={step} field={field.at("value")} />
      )}
    </>
  );
}
