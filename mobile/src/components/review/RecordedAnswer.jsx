import { View } from "react-native";
import {
  answeredAt,
  answerLines,
  describeValue,
  flagsOf,
  formatRange,
} from "@rules";
import { timeOfDay, shortDay } from "@/utils/dates";
import StatusPill from "../StatusPill";
import Text from "../Text";
import ReceivedPhotos from "./ReceivedPhotos";

const FLAG_NAMES = {
  outOfRange: "Out of range",
  implausible: "Looks wrong",
  problem: "Problem",
  cantDo: "Not done",
  changedFact: "Changed",
  doseChanged: "Check the dose",
  note: "For the office",
};

const LONGEST_BESIDE_LABEL = 12;

function sourceOf(item, worker) {
  if (item.state === "remembered") {
    const { visitId, date } = item.remembered;
    return `Remembered from ${visitId ? "a visit" : "the office"} on ${shortDay(date)}`;
  }
  if (item.computed) {
    return item.computed.working && `Calculated: ${item.computed.working}`;
  }
  const at = answeredAt(item);
  return at && `${worker}, ${timeOfDay(at)}`;
}

function previousOf({ state, step, previous }) {
  const values = previous
    .filter(({ value }) => value !== true || step.type === "check")
    .map(
      ({ value, date }) => `${describeValue(step, value)} (${shortDay(date)})`,
    );
  return (
    state === "asked" && values.length > 0 && `Before: ${values.join(", ")}`
  );
}

export default function RecordedAnswer({ item, worker, ...pictures }) {
  const flags = item.state === "asked" ? flagsOf(item) : [];
  const isFlagged = flags.length > 0;
  const isBlank = item.value === null && !item.cantDo;
  const range = formatRange(item.range, item.step.unit);
  const details = [
    range && `Range: ${range}`,
    previousOf(item),
    sourceOf(item, worker),
  ].filter(Boolean);
  const lines = answerLines(item);
  const isShort =
    lines.join().length <= LONGEST_BESIDE_LABEL && lines.length === 1;
  const softInk = isFlagged ? "amber" : "soft";
  return (
    <View
      role="group"
      aria-label={item.title}
      className={`gap-1 px-4 py-3 ${isFlagged ? "bg-amberGround" : "bg-card"}`}
    >
      <View className={isShort ? "flex-row items-baseline gap-3" : undefined}>
        <Text tone={softInk} className={isShort ? "flex-1" : undefined}>
          {item.step.label}
        </Text>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant={
              item.step.type === "reading" && !isBlank ? "heading" : "strong"
            }
            tone={isFlagged || isBlank ? softInk : "ink"}
          >
            {line}
          </Text>
        ))}
      </View>
      {flags.map(({ kind }) => (
        <StatusPill
          key={kind}
          tone="amber"
          text={FLAG_NAMES[kind]}
          className="border-2 border-amber"
        />
      ))}
      {!isBlank && item.photos.length > 0 && (
        <ReceivedPhotos item={item} {...pictures} />
      )}
      {details.length > 0 && (
        <Text variant="small" tone={softInk}>
          {details.join("\n")}
        </Text>
      )}
    </View>
  );
}
