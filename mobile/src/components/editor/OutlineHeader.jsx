import { isStepRow } from "@rules";
import { View } from "react-native";
import { counted } from "@/utils/counted";
import Button from "../Button";
import GroupHeading from "../GroupHeading";
import { ArrowUpDown } from "../icons";
import Notice from "../Notice";
import WordsField from "./fields/WordsField";

/** `newerVersion` is the number of a version that was saved after this draft began. */
export default function OutlineHeader({
  field,
  newerVersion,
  unkept,
  onReorder,
}) {
  const { rows } = field.value;
  return (
    <View className="gap-4">
      {unkept && (
        <Notice
          tone="red"
          message="The phone couldn't store your changes. Free some space, then save."
        />
      )}
      {newerVersion && (
        <Notice
          tone="amber"
          title={`Version ${newerVersion} arrived after you began`}
          message="Its changes are not in this draft. Saving makes yours the one that new jobs get."
        />
      )}
      <WordsField
        label="Checklist name"
        placeholder="Such as “Weekly visit”"
        field={field.at("name")}
      />
      {rows.length > 0 && (
        <View className="flex-row items-center gap-2">
          <GroupHeading
            className="flex-1"
            title={counted(rows.filter(isStepRow).length, "step")}
          />
          {rows.length > 1 && (
            <Button
              variant="quiet"
              icon={ArrowUpDown}
              title="Reorder"
              onPress={onReorder}
            />
          )}
        </View>
      )}
    </View>
  );
}
