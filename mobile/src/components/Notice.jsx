import { View } from "react-native";
import { tones } from "@/styles/tones";
import Card from "./Card";
import Icon from "./Icon";
import Text from "./Text";
import toneIcons from "./toneIcons";

/** A banner. `children` go beneath the words, and are usually one button. */
export default function Notice({
  tone = "neutral",
  icon = toneIcons[tone],
  title,
  message,
  className,
  children,
}) {
  const { ink } = tones[tone];
  return (
    <Card tone={tone} className={className}>
      <View
        role={tone === "red" ? "alert" : "status"}
        aria-live="polite"
        className="flex-row gap-3"
      >
        <Icon icon={icon} tone={ink} />
        <View className="flex-1">
          {title ? (
            <Text variant="strong" tone={ink}>
              {title}
            </Text>
          ) : null}
          {message ? <Text tone={ink}>{message}</Text> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}
