import { isFinished } from "@rules";
import { View } from "react-native";
import { counted } from "@/utils/counted";
import { relativeDay } from "@/utils/dates";
import IconButton from "../IconButton";
import { ChevronLeft, ChevronRight } from "../icons";
import Text from "../Text";

function tally({ stops, earlier }) {
  const done = stops.filter(({ job }) => isFinished(job)).length;
  const all = counted(stops.length, "stop");
  const ofDay = done > 0 ? `${done} of ${all} done` : all;
  return earlier.length > 0 ? `${ofDay}, ${earlier.length} overdue` : ofDay;
}

/** A way that has no handler is closed. */
export default function DayStepper({ route, onEarlier, onLater }) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 pl-1">
        <Text role="heading" variant="heading">
          {relativeDay(route.date)}
        </Text>
        {route.stops.length > 0 && (
          <Text variant="small" tone="soft">
            {tally(route)}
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
