import { View } from "react-native";
import { relativeDay } from "@/utils/dates";
import Icon from "../Icon";
import { ChevronRight } from "../icons";
import JobStatus from "../JobStatus";
import StopFacts from "../StopFacts";
import Text from "../Text";
import Touchable from "../Touchable";

export default function StopCard({ stop, route, onPress }) {
  const { job, customer } = stop;
  const index = route.findIndex((each) => each.job.id === job.id);
  return (
    <Touchable
      accessibilityHint="Opens the job's details"
      className="gap-3 rounded-card border-2 border-edge bg-card p-4"
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong" tone="soft">
          {index < 0
            ? relativeDay(job.date)
            : `Stop ${index + 1} of ${route.length}`}
        </Text>
        <JobStatus status={job.status} />
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="title" className="flex-1">
          {customer?.name}
        </Text>
        <Icon icon={ChevronRight} size={28} />
      </View>
      <StopFacts {...stop} />
    </Touchable>
  );
}
