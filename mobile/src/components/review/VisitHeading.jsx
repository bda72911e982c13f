import { View } from "react-native";
import { finishedAtOf } from "@rules";
import { relativeDay, timeOfDay } from "@/utils/dates";
import StatusPill from "../StatusPill";
import Text from "../Text";
import { visitStatus } from "./visitStatus";

/** What was done, by whom and when, in as little height as it takes. */
export default function VisitHeading({ visit, template, worker }) {
  const times = [visit.startedAt, finishedAtOf(visit)]
    .filter(Boolean)
    .map(timeOfDay);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text role="heading" variant="strong" className="shrink grow">
          {template.name}
        </Text>
        <StatusPill {...visitStatus(visit)} />
        {visit.reviewedAt ? <StatusPill tone="green" text="Reviewed" /> : null}
      </View>
      <Text variant="small" tone="soft">
        {[worker, relativeDay(visit.date), times.join("–")]
          .filter(Boolean)
          .join(" · ")}
      </Text>
    </View>
  );
}
