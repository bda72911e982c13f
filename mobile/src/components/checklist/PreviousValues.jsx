import { describeValue, formatNumber } from "@rules";
import { View } from "react-native";
import { shortDay } from "@/utils/dates";
import Text from "../Text";

export default function PreviousValues({ item: { step, state, previous } }) {
  if (previous.length === 0 || state === "remembered") return null;
  const isSeries = previous.length > 1;
  const words = ({ value }) =>
    isSeries ? formatNumber(value) : describeValue(step, value);
  const spoken = previous.map(
    (entry) => `${words(entry)} on ${shortDay(entry.date)}`,
  );
  return (
    <View
      accessible
      role="note"
      aria-label={`Before: ${spoken.join(", ")}`}
      className="flex-row flex-wrap gap-x-3"
    >
      {previous.map((entry) => (
        <Text key={entry.visitId ?? entry.at} variant="small" tone="soft">
          {isSeries ? "" : "Last time, "}
          {shortDay(entry.date)}: <Text variant="caption">{words(entry)}</Text>
        </Text>
      ))}
    </View>
  );
}
