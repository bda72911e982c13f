import { View } from "react-native";
import Icon from "./Icon";
import { CircleAlert } from "./icons";
import Text from "./Text";

/** The outlined box that every kind of field is drawn in. */
export const fieldBox = (error) =>
  `min-h-target rounded-field border-2 bg-card px-4 ${error ? "border-red" : "border-outline"}`;

/** Puts a label above a control, and its error, or else its hint, beneath. */
export default function Labelled({
  label,
  hideLabel,
  hint,
  error,
  className = "",
  children,
}) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label && !hideLabel ? <Text variant="strong">{label}</Text> : null}
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon icon={CircleAlert} tone="red" size={22} />
          <Text variant="caption" tone="red" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="soft">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
