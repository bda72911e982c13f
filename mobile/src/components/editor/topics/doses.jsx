import { CHEMICALS, conditionWords, LIMITS, typedNumber } from "@rules";
import { FlaskConical } from "../../icons";
import SelectField from "../../SelectField";
import ConditionField from "../fields/ConditionField";
import FoldingList from "../fields/FoldingList";
import NumberField from "../fields/NumberField";
import StepField from "../fields/StepField";
import { listOrNone } from "../words";

const chemicalOptions = Object.entries(CHEMICALS).map(([value, { label }]) => ({
  value,
  label,
}));

const isReading = ({ type }) => type === "reading";
const chemicalName = ({ chemical }) => CHEMICALS[chemical]?.label ?? "New dose";

function DoseFields({ editor, field }) {
  const select = (name) => ({
    value: field.value[name],
    error: field.at(name).error,
    onChange: field.at(name).set,
  });
  const reading = (name) => ({
    editor,
    field: field.at(name),
    fits: isReading,
  });
  return (
    <>
      <SelectField
        label="Chemical"
        options={chemicalOptions}
        {...select("chemical")}
      />
      <SelectField
        label="Product"
        emptyMessage="Add the product to this step first."
        options={editor.row.products.map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        {...select("productId")}
      />
      <StepField label="Reading to correct" {...reading("readingStepId")} />
      <NumberField label="Target, in ppm" field={field.at("target")} />
      <StepField label="Volume of water" {...reading("volumeStepId")} />
      {CHEMICALS[field.value.chemical]?.isAcid && (
        <StepField label="pH reading" {...reading("phStepId")} />
      )}
      <ConditionField
        editor={editor}
        field={field.at("when")}
        lead="Suggested only if"
        otherwise="Suggested whenever the reading calls for it."
      />
    </>
  );
}

function describe(dose, draft) {
  const target = typedNumber(dose.target);
  return {
    title: chemicalName(dose) + (target ? ` to ${target} ppm` : ""),
    subtitle: dose.when && `If ${conditionWords(dose.when, draft)}`,
  };
}

export const doses = {
  title: "Suggested doses",
  icon: FlaskConical,
  fields: ["doses"],
  summary: ({ row }) => listOrNone([...new Set(row.doses.map(chemicalName))]),
  Form: ({ editor, field }) => (
    <FoldingList
      hint="When a reading is out of range, the worker is shown how much to add. Nothing is recorded until they take it."
      noun="dose"
      field={field.at("doses")}
      most={LIMITS.materialsPerStep}
      blank={() => ({
        id: editor.newId(),
        chemical: null,
        productId: null,
        target: null,
        when: null,
      })}
      describe={(dose) => describe(dose, editor.draft)}
      renderEntry={(dose) => <DoseFields editor={editor} field={dose} />}
    />
  ),
};
