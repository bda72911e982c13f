import { View } from "react-native";
import { tones } from "@/styles/tones";
import Badge from "../Badge";
import Icon from "../Icon";
import { Check, SkipForward } from "../icons";
import Text from "../Text";
import Touchable from "../Touchable";
import { stopTone } from "./stopTone";

const MARKS = { completed: Check, skipped: SkipForward };

function labelOf(stops) {
  const [{ number, customer, job }] = stops;
  return stops.length === 1
    ? `Pin ${number}: ${customer?.name}, ${job.status}`
    : `Pins ${stops.map((stop) => stop.number).join(", ")}`;
}

/** The first stop's number, with how many more share the pin. */
export default function Pin({ stops, onPress }) {
  const [first, ...others] = stops;
  const tone = stopTone(first);
  const mark = MARKS[first.job.status];
  return (
    <Touchable
      label={labelOf(stops)}
      className="h-target w-target items-center justify-center"
      onPress={onPress}
    >
      <View
        className={`rounded-full border-2 ${tone === "neutral" ? "border-ink" : tones[tone].border}`}
      >
        <Badge text={first.number} tone={tone} />
      </View>
      {(others.length > 0 || mark) && (
        <View className="absolute -right-1 -top-1 h-6 min-w-6 items-center justify-center rounded-full border-2 border-ink bg-card px-0.5">
          {others.length > 0 ? (
            <Text variant="label" maxFontSizeMultiplier={1}>
              +{others.length}
            </Text>
          ) : (
            <Icon icon={mark} size={14} />
          )}
        </View>
      )}
    </Touchable>
  );
}
