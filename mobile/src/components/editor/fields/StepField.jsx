import { rowName, stepsBefore } from "@rules";
import SelectField from "../../SelectField";

const NONE = { value: null, label: "None" };

/** Picks one of the earlier steps that `fits`. */
export default function StepField({
  editor: { draft, row },
  field,
  fits,
  optional = false,
  ...props
}) {
  const options = stepsBefore(draft, row.id)
    .filter((each) => fits(each.row))
    .map(({ id, row: step, number, section }) => ({
      value: id,
      label: rowName(step),
      hint: [`Step ${number}`, section?.title].filter(Boolean).join(" · "),
    }));
  return (
    <SelectField
      options={optional ? [NONE, ...options] : options}
      value={field.value ?? null}
      error={field.error}
      placeholder="Choose a step"
      emptyMessage="No step above this one fits. Add one, or move one up."
      onChange={field.set}
      {...props}
    />
  );
}
