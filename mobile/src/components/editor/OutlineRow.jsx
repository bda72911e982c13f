import { rowName } from "@rules";
import { memo } from "react";
import { View } from "react-native";
import Card from "../Card";
import GroupHeading from "../GroupHeading";
import Icon from "../Icon";
import IconButton from "../IconButton";
import { Eye, Plus, Repeat } from "../icons";
import Row from "../Row";
import Text from "../Text";
import Fault from "./fields/Fault";
import { stepTypes } from "./stepTypes";
import { askWords, rangeWords } from "./words";

function stepSummary(step) {
  const isReading = step.type === "reading";
  return [
    isReading && step.calculation ? "Calculated" : stepTypes[step.type].label,
    isReading && (rangeWords(step, step.unit) || step.unit),
    askWords(step),
    !step.required && "Optional",
  ]
    .filter(Boolean)
    .join(" · ");
}

function Note({ icon, text }) {
  return (
    <View className="flex-row gap-1.5">
      <Icon icon={icon} size={22} />
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function OutlineRow({ row, number, condition, fault, onOpen, onAddTo }) {
  const name = rowName(row);
  if (row.type === "loose")
    return <GroupHeading title={name} className="mt-4" />;

  const notes = [
    row.repeat && (
      <Note
        key="repeat"
        icon={Repeat}
        text={`For each ${row.repeat.noun.toLowerCase()}`}
      />
    ),
    condition && <Note key="when" icon={Eye} text={`Only if ${condition}`} />,
    fault && <Fault key="fault" reason={fault} />,
  ].filter(Boolean);
  const shared = {
    title: name,
    accessibilityHint: fault ?? condition,
    onPress: () => onOpen(row.id),
    children: notes.length > 0 && notes,
  };
  if (number) {
    return (
      <Card flush>
        <Row
          {...shared}
          label={`Step ${number}: ${name}`}
          badge={number}
          tone={fault && "red"}
          subtitle={stepSummary(row)}
          trailing={null}
        />
      </Card>
    );
  }
  return (
    <Card flush tone="neutral" className="mt-2">
      <Row
        {...shared}
        label={`Section: ${name}`}
        subtitle="Section"
        actions={
          <IconButton
            variant="main"
            icon={Plus}
            label={`Add a step to ${name}`}
            onPress={() => onAddTo(row.id)}
          />
        }
      />
    </Card>
  );
}

export default memo(OutlineRow);
