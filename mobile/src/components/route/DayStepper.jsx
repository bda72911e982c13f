import { isFinished } from "@rules";
import { View } from "react-native";
import { counted } from "@/utils/counted";
import { relativeDay } from "@/utils/dates";
import IconButton from "../IconButton";
import { ChevronLeft, ChevronRight } from "../icons";
import Text from "../Text";

function tally(stops) {
  const done = stops.filter(({ job }) => isFinished(job)).length;
  const all = counted(stops.length, "stop");
  return done > 0 ? `${done} of ${all} done` : all;
}

/** A way that has no handler is closed. */
export default function DayStepper({ date, stops, onEarlier, onLater }) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 pl-1">
        <Text role="heading" variant="heading">
          {relativeDay(date)}
        </Text>
        {stops.length > 0 && (
          <Text variant="small" tone="soft">
            {tally(stops)}
          </Text>
        )}
      </View>
      {onEarlier && (
        <IconButton icon={ChevronLeft} label="Day before" onPress={onEarlier} />
      )}
      <IconButton
        icon={ChevronRight}
        label="Day after"
        disabled={!onLater}
        onPress={onLater}
      />
    </View>
  );
}
