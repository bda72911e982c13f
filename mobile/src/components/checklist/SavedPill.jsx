import { View } from "react-native";
import { tones } from "@/styles/tones";
import Icon from "../Icon";
import Text from "../Text";
import toneIcons from "../toneIcons";

const SHORT_ANSWERS = ["check", "reading", "choice", "photo"];

function Pill({ tone, title, detail, label = `${title}. ${detail}` }) {
  const { ground, ink } = tones[tone];
  const line = { tone: ink, numberOfLines: 1, maxFontSizeMultiplier: 1.1 };
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={label}
      className={`w-[152px] rounded-field px-2.5 py-0.5 ${ground}`}
    >
      <View className="flex-row items-center gap-1">
        <Icon icon={toneIcons[tone]} tone={ink} size={18} />
        <Text variant="caption" className="shrink" {...line}>
          {title}
        </Text>
      </View>
      <Text variant="small" {...line}>
        {detail}
      </Text>
    </View>
  );
}

/** What was last committed. It sits in the header, so that it takes no room from the pad. */
export default function SavedPill({ saved, practice }) {
  if (!saved) {
    return (
      practice && (
        <Pill tone="neutral" title="Practice" detail="Nothing is kept" />
      )
    );
  }
  const { type, label, answer, flagged } = saved;
  const verb = practice ? "Noted" : "Saved";
  const words = answer ?? "no answer";
  const isShort = SHORT_ANSWERS.includes(type) || answer === null;
  return (
    <Pill
      tone={flagged ? "amber" : "green"}
      title={verb}
      detail={isShort ? `${answer ?? "No answer"} · ${label}` : label}
      label={`${verb}. ${label}: ${words}`}
    />
  );
}
