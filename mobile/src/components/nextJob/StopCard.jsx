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
      className="gap-2 rounded-card border-2 border-edge bg-card px-4 py-3"
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="strong" tone="soft" className="grow">
          {index < 0
            ? relativeDay(job.date)
            : `Stop ${index + 1} of ${route.length}`}
        </Text>
        <View className="flex-row items-center gap-1">
          <JobStatus status={job.status} />
          <Icon icon={ChevronRight} />
        </View>
      </View>
      <Text variant="title">{customer?.name}</Text>
      <StopFacts {...stop} />
    </Touchable>
  );
}
