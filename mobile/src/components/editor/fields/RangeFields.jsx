import { View } from "react-native";
import Labelled from "../../Labelled";
import NumberField from "./NumberField";

/** Two ends side by side. Their error goes beneath both, where it has room. */
export default function RangeFields({
  low,
  high,
  labels = ["Minimum", "Maximum"],
  hint,
}) {
  return (
    <Labelled hint={hint} error={low.error ?? high.error}>
      <View className="flex-row gap-2">
        {[low, high].map((field, index) => (
          <NumberField
            key={labels[index]}
            className="flex-1"
            label={labels[index]}
            field={field}
            error={undefined}
            aria-invalid={Boolean(field.error)}
          />
        ))}
      </View>
    </Labelled>
  );
}
