import { View } from "react-native";
import { tones } from "@/styles/tones";
import Icon from "./Icon";
import Text from "./Text";

/** A round badge with an icon, or with a stop's number or someone's initials. */
export default function Badge({ icon, text, tone = "neutral", large = false }) {
  const { ground, ink } = tones[tone];
  return (
    <View
      className={`items-center justify-center rounded-full ${ground} ${large ? "h-20 w-20" : "h-12 w-12"}`}
    >
      {icon ? (
        <Icon icon={icon} tone={ink} size={large ? 38 : 24} />
      ) : (
        <Text
          variant={large ? "display" : "heading"}
          tone={ink}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </Text>
      )}
    </View>
  );
}
