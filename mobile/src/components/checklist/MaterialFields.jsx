import { LIMITS } from "@rules";
import { View } from "react-native";
import TextField from "../TextField";

/** What the step's product list does not already say about a product. */
export default function MaterialFields({ step, form, errors, onEdit }) {
  const isOther = !form.productId;
  const field = (name, label, maxLength = LIMITS.nameLength) => ({
    label,
    maxLength,
    value: form[name],
    error: errors[name],
    autoCorrect: false,
    onChangeText: (text) => onEdit({ [name]: text }),
  });
  return (
    <>
      {isOther && (
        <>
          <TextField {...field("name", "Product")} autoCapitalize="words" />
          <View className="flex-row gap-2">
            <TextField
              {...field("amount", "Amount")}
              inputMode="decimal"
              className="flex-1"
            />
            <TextField
              {...field("unit", "Unit", LIMITS.unitLength)}
              placeholder="oz, lb, each"
              autoCapitalize="none"
              className="flex-1"
            />
          </View>
        </>
      )}
      {step.regulated && (
        <>
          <TextField {...field("registration", "Registration number")} />
          <TextField {...field("rate", "Rate")} placeholder="As on the label" />
        </>
      )}
      {isOther && (
        <TextField
          {...field("strength", "Strength in %, if any")}
          inputMode="decimal"
        />
      )}
    </>
  );
}
