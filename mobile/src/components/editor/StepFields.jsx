import { changeRow, rowsUsingSteps, withType } from "@rules";
import { View } from "react-native";
import RowGroup from "../RowGroup";
import SelectField from "../SelectField";
import SwitchField from "./fields/SwitchField";
import WordsField from "./fields/WordsField";
import OptionFields from "./OptionFields";
import PhotoFields from "./PhotoFields";
import ProductFields from "./ProductFields";
import ReadingFields from "./ReadingFields";
import { stepTypeOptions, stepTypes } from "./stepTypes";
import useDependentsCheck from "./useDependentsCheck";

const FIELDS_OF_TYPE = {
  reading: ReadingFields,
  photo: PhotoFields,
  choice: OptionFields,
  materials: ProductFields,
};

/** What every step needs. The rest is in its topics. */
export default function StepFields({ editor, field, onDetailsLayout }) {
  const { draft, row, edit, newId } = editor;
  const { check, dialog } = useDependentsCheck();
  const Details = FIELDS_OF_TYPE[row.type];
  const retype = (type) =>
    check(
      type === row.type ? [] : rowsUsingSteps(draft, [row.id]),
      { title: "Change this step's type?", confirmTitle: "Change type" },
      () =>
        edit((latest) =>
          changeRow(latest, row.id, (step) => withType(step, type, newId)),
        ),
    );
  return (
    <>
      <WordsField
        label="Label"
        placeholder={`Such as “${stepTypes[row.type].example}”`}
        autoFocus={row.label === ""}
        field={field.at("label")}
      />
      <SelectField
        label="Type"
        options={stepTypeOptions}
        value={row.type}
        onChange={retype}
      />
      {Details && (
        <View className="gap-4" onLayout={onDetailsLayout}>
          <Details editor={editor} field={field} />
        </View>
      )}
      <RowGroup>
        <SwitchField
          title="Required"
          subtitle="The job can't be completed without it."
          field={field.at("required")}
        />
      </RowGroup>
      {dialog}
    </>
  );
}
