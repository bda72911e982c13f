import { View } from "react-native";
import { relativeDay, windowWords } from "@/utils/dates";
import { hasPin } from "@/utils/mapView";
import { CalendarDays, MapPin } from "../icons";
import JobStatus from "../JobStatus";
import Row from "../Row";
import RowGroup from "../RowGroup";
import StatusPill from "../StatusPill";
import { stopTone } from "./stopTone";

/** A stop with no `number` is from an earlier day. */
export default function StopRow({ stop, onPress }) {
  const { job, site, customer, number } = stop;
  const hasWindow = job.windowStart || job.windowEnd;
  const when = number ? hasWindow && windowWords(job) : relativeDay(job.date);
  const lead = number
    ? { badge: number, tone: stopTone(stop) }
    : { icon: CalendarDays, tone: "amber" };
  const showsStatus = job.status !== "scheduled";
  const isOffMap = number && !hasPin(site);
  return (
    <RowGroup>
      <Row
        {...lead}
        title={customer?.name}
        subtitle={[site?.address, when].filter(Boolean).join("\n")}
        onPress={onPress}
      >
        {(showsStatus || isOffMap) && (
          <View className="flex-row flex-wrap gap-1.5">
            {showsStatus && <JobStatus status={job.status} />}
            {isOffMap && <StatusPill icon={MapPin} text="Not on the map" />}
          </View>
        )}
      </Row>
    </RowGroup>
  );
}
