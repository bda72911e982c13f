import { View } from "react-native";
import Labelled from "../../Labelled";
import NumberField from "./NumberField";

export default function RangeFields({
  low,
  high,
  labels = ["Minimum", "Maximum"],
  hint,
}) {
  return (
    <Labelled hint={hint}>
      <View className="flex-row gap-2">
        <NumberField className="flex-1" label={labels[0]} field={low} />
        <NumberField className="flex-1" label={labels[1]} field={high} />
      </View>
    </Labelled>
  );
}
