import { finishedAtOf } from "@rules";
import { View } from "react-native";
import { tones } from "@/styles/tones";
import { timeOfDay } from "@/utils/dates";
import Icon from "../Icon";
import { CircleCheck, SkipForward } from "../icons";
import Text from "../Text";

const OUTCOMES = {
  completed: { word: "Completed", icon: CircleCheck, ...tones.green },
  skipped: { word: "Skipped", icon: SkipForward, ...tones.amber },
};

/** Proof that the stop before this one was saved. */
export default function LastStop({ done }) {
  const [last] = done
    .filter(({ job }) => finishedAtOf(job))
    .sort((a, b) => (finishedAtOf(a.job) < finishedAtOf(b.job) ? 1 : -1));
  if (!last) return null;
  const { word, icon, ground, ink } = OUTCOMES[last.job.status];
  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row items-center gap-2 px-4 py-2 ${ground}`}
    >
      <Icon icon={icon} tone={ink} size={20} />
      <Text variant="caption" tone={ink} numberOfLines={2} className="flex-1">
        {word} {timeOfDay(finishedAtOf(last.job))} · {last.customer?.name}
      </Text>
    </View>
  );
}
