import { isStepRow, rowName, rowsUsingSteps, rowWithSteps } from "@rules";
import { useState } from "react";
import { counted } from "@/utils/counted";
import Choice from "../Choice";
import Dialog from "../Dialog";
import { dependentsWarning } from "./useDependentsCheck";

function keptStepsHint({ when, repeat }) {
  const changes = [repeat && "no longer repeat", when && "lose its condition"];
  const words = changes.filter(Boolean).join(", and ");
  return words ? `They ${words}.` : undefined;
}

/** `onDelete` is told whether a section's steps are to stay. */
export default function DeleteRowDialog({ draft, row, onDelete, onCancel }) {
  const rows = rowWithSteps(draft, row.id);
  const stepCount = rows.length - 1;
  const [keepSteps, setKeepSteps] = useState(stepCount > 0);
  const going = keepSteps ? [] : rows.map(({ id }) => id);
  const dependents = rowsUsingSteps(draft, going);
  return (
    <Dialog
      visible
      danger
      title={`Delete “${rowName(row)}”?`}
      message={
        dependents.length > 0
          ? dependentsWarning(dependents)
          : "Jobs that already have it keep it."
      }
      confirmTitle={isStepRow(row) ? "Delete step" : "Delete section"}
      onConfirm={() => onDelete({ keepSteps })}
      onCancel={onCancel}
    >
      {stepCount > 0 && (
        <Choice
          hideLabel
          label="Its steps"
          options={[
            {
              value: true,
              label: `Keep its ${counted(stepCount, "step")}`,
              hint: keptStepsHint(row),
            },
            { value: false, label: "Delete its steps too" },
          ]}
          value={keepSteps}
          onChange={setKeepSteps}
        />
      )}
    </Dialog>
  );
}
