import { View } from "react-native";
import { tones } from "@/styles/tones";
import Icon from "../Icon";
import Text from "../Text";
import toneIcons from "../toneIcons";

/** What was last committed. It sits in the header, so that it takes no room from the pad. */
export default function SavedPill({ saved, practice }) {
  if (!saved) return null;
  const tone = saved.flagged ? "amber" : "green";
  const { ground, ink } = tones[tone];
  const verb = practice ? "Noted" : "Saved";
  const line = { tone: ink, numberOfLines: 1, maxFontSizeMultiplier: 1.1 };
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`${verb}. ${saved.label}: ${saved.answer}`}
      className={`w-40 rounded-field px-2.5 py-1 ${ground}`}
    >
      <View className="flex-row items-center gap-1">
        <Icon icon={toneIcons[tone]} tone={ink} size={18} />
        <Text variant="caption" className="shrink" {...line}>
          {verb} {saved.answer}
        </Text>
      </View>
      <Text variant="small" {...line}>
        {saved.label}
      </Text>
    </View>
  );
}
