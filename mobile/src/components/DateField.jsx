import { View } from "react-native";
import DateInput from "./date/DateInput";
import IconButton from "./IconButton";
import { X } from "./icons";
import Labelled from "./Labelled";

/** `value` is a local "yyyy-MM-dd", or "HH:mm" in time mode. Clearing an optional field gives null. */
export default function DateField({
  mode = "date",
  value,
  onChange,
  optional = false,
  ...labelling
}) {
  const { label, error } = labelling;
  return (
    <Labelled {...labelling}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <DateInput {...{ mode, label, error, value, onChange }} />
        </View>
        {optional && value ? (
          <IconButton
            icon={X}
            label={`Clear ${label}`}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </Labelled>
  );
}
