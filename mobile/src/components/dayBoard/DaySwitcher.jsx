import { View } from "react-native";
import { dayAfter } from "@rules";
import DateField from "../DateField";
import IconButton from "../IconButton";
import { ChevronLeft, ChevronRight } from "../icons";

/** The arrows stop at the days `from` and `to`. */
export default function DaySwitcher({ date, from, to, onChange }) {
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        disabled={date <= from}
        onPress={() => onChange(dayAfter(date, -1))}
      />
      <DateField
        hideLabel
        label="Day"
        className="flex-1"
        value={date}
        onChange={onChange}
      />
      <IconButton
        icon={ChevronRight}
        label="Next day"
        disabled={date >= to}
        onPress={() => onChange(dayAfter(date, 1))}
      />
    </View>
  );
}
