import { View } from "react-native";
import { relativeDay, windowWords } from "@/utils/dates";
import AccessNotes from "../AccessNotes";
import Icon from "../Icon";
import {
  ChevronRight,
  Circle,
  ClipboardList,
  Clock,
  MapPin,
  Play,
} from "../icons";
import StatusPill from "../StatusPill";
import Text from "../Text";
import Touchable from "../Touchable";

const STATUS = {
  scheduled: { text: "Scheduled", icon: Circle },
  started: { text: "Started", icon: Play, tone: "dark" },
};

function Fact({ icon, text }) {
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      <Icon icon={icon} tone="soft" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

export default function StopCard({ stop, route, onPress }) {
  const { job, site, customer, templateName } = stop;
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
        <StatusPill {...STATUS[job.status]} />
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="title" className="flex-1">
          {customer?.name}
        </Text>
        <Icon icon={ChevronRight} size={28} />
      </View>
      <View className="gap-2">
        <Fact icon={MapPin} text={site?.address} />
        <Fact icon={Clock} text={windowWords(job)} />
        <Fact icon={ClipboardList} text={templateName} />
      </View>
      <AccessNotes notes={site?.accessNotes} />
    </Touchable>
  );
}
