import { View } from "react-native";
import { dayAndTime, longDay } from "@/utils/dates";
import describePosition from "@/utils/describePosition";
import Card from "../Card";
import StatusPill from "../StatusPill";
import Text from "../Text";
import { visitStatus } from "./visitStatus";

const TRANSITIONS = {
  started: "Started",
  completed: "Completed",
  skipped: "Skipped",
};

function Stamp({ label, at, position, site }) {
  return (
    <View className="border-t border-divider pt-3">
      <Text variant="strong">
        {label} {dayAndTime(at)}
      </Text>
      <Text variant="small" tone="soft">
        {describePosition(position, site)}
      </Text>
    </View>
  );
}

/** Who did the visit, when and where. */
export default function VisitCard({ visit, template, site, worker }) {
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        <StatusPill {...visitStatus(visit)} />
        {visit.reviewedAt ? <StatusPill tone="green" text="Reviewed" /> : null}
      </View>
      <View>
        <Text role="heading" variant="heading">
          {template.name}
        </Text>
        <Text tone="soft">
          {worker} · {longDay(visit.date)}
        </Text>
      </View>
      {Object.entries(TRANSITIONS).map(([name, label]) =>
        visit[`${name}At`] ? (
          <Stamp
            key={name}
            label={label}
            at={visit[`${name}At`]}
            position={visit[`${name}Position`]}
            site={site}
          />
        ) : null,
      )}
    </Card>
  );
}
