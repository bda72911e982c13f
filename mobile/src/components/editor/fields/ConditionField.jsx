import { conditionWords, LIMITS, testOn } from "@rules";
import { View } from "react-native";
import Button from "../../Button";
import Choice from "../../Choice";
import { Trash } from "../../icons";
import Notice from "../../Notice";
import entriesOf from "./entriesOf";
import Fault from "./Fault";
import StepField from "./StepField";
import TestFields, { canBeTested } from "./TestFields";

const MATCHES = [
  { value: "all", label: "All of them" },
  { value: "any", label: "Any one" },
];

function Tests({ editor, field }) {
  const { entries } = entriesOf(field.at("tests"));
  return entries.map(({ field: test, number, remove }) => (
    <View key={number} className="gap-3 border-b border-divider pb-4">
      <TestFields editor={editor} field={test} />
      <Button
        variant="quiet"
        icon={Trash}
        title="Remove"
        label={`Remove condition ${number}`}
        onPress={entries.length > 1 ? remove : () => field.set(null)}
      />
    </View>
  ));
}

/** `lead` begins the sentence, as in "Shown only if", and `otherwise` is said with no condition. */
export default function ConditionField({ editor, field, lead, otherwise }) {
  const condition = field.value;
  const tests = condition?.tests ?? [];
  const addTest = (id) =>
    field.set({
      match: condition?.match ?? "all",
      tests: [...tests, testOn(editor.draft.rows.find((row) => row.id === id))],
    });
  return (
    <View className="gap-4">
      <Notice
        message={
          tests.length > 0
            ? `${lead} ${conditionWords(condition, editor.draft)}.`
            : otherwise
        }
      />
      {field.error && <Fault reason={field.error} />}
      {tests.length > 0 && <Tests editor={editor} field={field} />}
      {tests.length > 1 && (
        <Choice
          label="How many must be true?"
          layout="split"
          options={MATCHES}
          value={condition.match}
          onChange={field.at("match").set}
        />
      )}
      {tests.length < LIMITS.testsPerCondition && (
        <StepField
          label={tests.length > 0 ? "Also depends on" : "Depends on"}
          editor={editor}
          field={{ set: addTest }}
          fits={canBeTested}
        />
      )}
    </View>
  );
}
