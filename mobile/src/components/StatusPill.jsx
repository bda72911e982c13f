import { View } from "react-native";
import { tones } from "@/styles/tones";
import Icon from "./Icon";
import Text from "./Text";
import toneIcons from "./toneIcons";

export default function StatusPill({
  tone = "neutral",
  icon = toneIcons[tone],
  text,
  className = "",
}) {
  const { ground, ink } = tones[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 self-start rounded-[20px] py-1.5 pl-2.5 pr-3 ${ground} ${className}`}
    >
      <Icon icon={icon} tone={ink} size={20} />
      <Text variant="caption" tone={ink} className="shrink">
        {text}
      </Text>
    </View>
  );
}
