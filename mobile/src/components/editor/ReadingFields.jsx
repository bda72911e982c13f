import { changeRow, uncheckedUnit, withUnitChecked } from "@rules";
import Button from "../Button";
import Notice from "../Notice";
import RangeFields from "./fields/RangeFields";
import WordsField from "./fields/WordsField";
import { namesOf } from "./useDependentsCheck";

export default function ReadingFields({ editor, field }) {
  const { draft, row, edit } = editor;
  const unchecked = uncheckedUnit(draft, row);
  const markChecked = () =>
    edit((latest) => changeRow(latest, row.id, withUnitChecked));
  const elsewhere = unchecked?.rows.length
    ? `, and the conditions of ${namesOf(unchecked.rows)}`
    : "";
  return (
    <>
      <WordsField
        label="Unit"
        placeholder="Such as ppm, psi or °F"
        autoCapitalize="none"
        autoCorrect={false}
        field={field.at("unit")}
        // The numbers so far were written for the unit that is about to be typed over.
        onFocus={() =>
          !unchecked && row.checkedUnit !== row.unit && markChecked()
        }
      />
      <RangeFields
        low={field.at("min")}
        high={field.at("max")}
        hint="A reading outside this range is saved, and flagged."
      />
      {unchecked && (
        <Notice
          tone="amber"
          title={`The numbers were written in ${unchecked.was}`}
          message={`Nothing is converted. Check this step's ranges, quick picks and typo guard${elsewhere}. Past readings stay in ${unchecked.was}. To go metric, undo this and use Convert to metric, at the end of the checklist.`}
        >
          <Button
            variant="quiet"
            title="I have checked them"
            onPress={markChecked}
          />
        </Notice>
      )}
    </>
  );
}
