import { shareHistory, stepsSharingHistory, stepsToShareWith } from "@rules";
import Button from "../../Button";
import { Link } from "../../icons";
import Notice from "../../Notice";
import SelectField from "../../SelectField";
import Text from "../../Text";
import Fault from "../fields/Fault";

function summary({ row, others }) {
  const names = stepsSharingHistory(row, others).map((each) => each.checklist);
  return names.length > 0 ? `Shared with ${names.join(", ")}` : "Its own";
}

function HistoryForm({ editor, field }) {
  const { draft, row, others, edit, newId } = editor;
  const key = field.at("key");
  const isShared = stepsSharingHistory(row, others).length > 0;
  const offered = stepsToShareWith(draft, row.id, others);
  return (
    <>
      <Notice
        title={summary(editor)}
        message="Each site remembers this step's last answers. Steps that share a history show each other's, and a fact is asked only once between them."
      />
      {key.error && <Fault reason={key.error} />}
      <SelectField
        label="Share with"
        placeholder="Choose a step"
        hint="This step then shows that step's past answers, and no longer its own."
        emptyMessage="No other checklist has a step of the same type and unit that repeats as this one does."
        options={offered.map(({ step, checklist }, value) => ({
          value,
          label: step.label,
          hint: checklist,
        }))}
        onChange={(index) =>
          edit((latest) => shareHistory(latest, row.id, offered[index].step))
        }
      />
      {isShared && (
        <>
          <Button
            variant="quiet"
            title="Stop sharing"
            onPress={() => key.set(newId())}
          />
          <Text variant="small" tone="soft">
            This step then starts with no past answers. The others keep them.
          </Text>
        </>
      )}
    </>
  );
}

export const history = {
  title: "History",
  icon: Link,
  fields: ["key"],
  summary,
  Form: HistoryForm,
};
