import {
  CALCULATIONS,
  conditionWords,
  LIMITS,
  typedNumber,
  withCalculationInput,
} from "@rules";
import Choice from "../../Choice";
import { Calculator, Gauge, Grid, TriangleAlert } from "../../icons";
import ConditionField from "../fields/ConditionField";
import Fault from "../fields/Fault";
import FoldingList from "../fields/FoldingList";
import LineList from "../fields/LineList";
import NumberField from "../fields/NumberField";
import RangeFields from "../fields/RangeFields";
import StepField from "../fields/StepField";
import { listOrNone, rangeWords } from "../words";

export const picks = {
  title: "Quick picks",
  icon: Grid,
  fields: ["picks"],
  summary: ({ row }) =>
    listOrNone(row.picks.map(typedNumber).filter(Number.isFinite)),
  Form: ({ field }) => (
    <LineList
      hint="Usual values that take one tap, such as a test kit's scale. Include low and high ones too."
      noun="Value"
      addTitle="Add a value"
      Input={NumberField}
      blank={() => null}
      field={field.at("picks")}
      most={LIMITS.picksPerStep}
    />
  ),
};

export const plausible = {
  title: "Typo guard",
  icon: TriangleAlert,
  fields: ["plausibleMin", "plausibleMax"],
  summary: ({ row }) =>
    rangeWords({ min: row.plausibleMin, max: row.plausibleMax }, row.unit) ||
    "None",
  Form: ({ field }) => (
    <RangeFields
      labels={["Lowest plausible", "Highest plausible"]}
      hint="Outside these the worker is asked “75? Did you mean 7.5?”, and can still keep the number."
      low={field.at("plausibleMin")}
      high={field.at("plausibleMax")}
    />
  ),
};

export const ranges = {
  title: "Special ranges",
  icon: Gauge,
  fields: ["ranges"],
  summary: ({ row }) =>
    listOrNone(row.ranges.map((range) => rangeWords(range, row.unit))),
  Form: ({ editor, field }) => (
    <FoldingList
      hint="A range for a special case, such as a spa. The first that fits replaces the usual range."
      noun="range"
      field={field.at("ranges")}
      most={LIMITS.rangesPerStep}
      blank={() => ({ when: null, min: null, max: null })}
      describe={(range) => ({
        title: rangeWords(range, editor.row.unit) || "No limits",
        subtitle:
          range.when && `If ${conditionWords(range.when, editor.draft)}`,
      })}
      renderEntry={(range) => (
        <>
          <RangeFields low={range.at("min")} high={range.at("max")} />
          <ConditionField
            editor={editor}
            field={range.at("when")}
            lead="Used if"
            otherwise="Choose the step that decides when this range is used."
          />
        </>
      )}
    />
  ),
};

const FORMULAS = [
  { value: null, label: "None", hint: "The worker enters the number." },
  ...Object.entries(CALCULATIONS).map(([value, { label }]) => ({
    value,
    label,
  })),
];

function CalculationForm({ editor, field: step }) {
  const field = step.at("calculation");
  const formula = field.value?.formula ?? null;
  const pick = (picked) =>
    picked !== formula && field.set(picked && { formula: picked, inputs: {} });
  function setInput(name, id) {
    const source = editor.draft.rows.find((row) => row.id === id);
    step.set(withCalculationInput(step.value, name, source));
  }
  return (
    <>
      {field.error && <Fault reason={field.error} />}
      <Choice
        hideLabel
        label="Formula"
        options={FORMULAS}
        value={formula}
        onChange={pick}
      />
      {CALCULATIONS[formula]?.inputs.map(
        ({ name, label, optional, fits, units }) => (
          <StepField
            key={name}
            {...{ editor, label, optional }}
            hint={units && `A reading in ${units}.`}
            field={field.at("inputs", name)}
            onChange={(id) => setInput(name, id)}
            fits={({ type, unit }) =>
              type === "reading" && (fits?.(unit) ?? true)
            }
          />
        ),
      )}
    </>
  );
}

export const calculation = {
  title: "Calculation",
  icon: Calculator,
  fields: ["calculation"],
  summary: ({ row }) => CALCULATIONS[row.calculation?.formula]?.label ?? "None",
  Form: CalculationForm,
};
