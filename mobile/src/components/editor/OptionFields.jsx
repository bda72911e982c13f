import { blankOption, LIMITS, rowsUsingOption } from "@rules";
import LineList from "./fields/LineList";
import useDependentsCheck from "./useDependentsCheck";

export default function OptionFields({ editor: { draft, row, newId }, field }) {
  const { check, dialog } = useDependentsCheck();
  return (
    <>
      <LineList
        label="Options"
        noun="Option"
        addTitle="Add an option"
        field={field.at("options")}
        part="label"
        most={LIMITS.optionsPerStep}
        blank={() => blankOption(newId())}
        beforeRemove={({ id, label }, remove) =>
          check(
            rowsUsingOption(draft, row.id, id),
            { title: `Delete “${label}”?`, confirmTitle: "Delete option" },
            remove,
          )
        }
      />
      {dialog}
    </>
  );
}
