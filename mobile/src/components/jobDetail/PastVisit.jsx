import { useState } from "react";
import { View } from "react-native";
import { relativeDay } from "@/utils/dates";
import Button from "../Button";
import Card from "../Card";
import { ChevronDown } from "../icons";
import JobStatus from "../JobStatus";
import StatusPill from "../StatusPill";
import Text from "../Text";

const LINES_AT_FIRST = 3;

function Line({ label, text, flagged }) {
  if (flagged) return <StatusPill tone="amber" text={`${label}: ${text}`} />;
  return (
    <Text tone="soft">
      {label}: <Text variant="strong">{text}</Text>
    </Text>
  );
}

/** A flagged line is never folded away. */
export default function PastVisit({ visit }) {
  const { date, status, templateName, skipReason, lines } = visit;
  const [isOpen, setIsOpen] = useState(false);
  const shown = lines.filter(
    ({ flagged }, index) => isOpen || flagged || index < LINES_AT_FIRST,
  );
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text variant="strong">{relativeDay(date)}</Text>
          <Text variant="small" tone="soft">
            {templateName}
          </Text>
        </View>
        <JobStatus status={status} />
      </View>
      {skipReason && <Line label="Reason" text={skipReason} />}
      {shown.length > 0 && (
        <View className="gap-1">
          {shown.map((line, index) => (
            <Line key={index} {...line} />
          ))}
        </View>
      )}
      {shown.length < lines.length && (
        <Button
          title={`Show ${lines.length - shown.length} more`}
          iconAfter={ChevronDown}
          variant="quiet"
          onPress={() => setIsOpen(true)}
        />
      )}
    </Card>
  );
}
