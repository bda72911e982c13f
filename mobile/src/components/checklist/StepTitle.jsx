import { describeValue } from "@rules";
import { useState } from "react";
import { View } from "react-native";
import { shortDay } from "@/utils/dates";
import IconButton from "../IconButton";
import { Info } from "../icons";
import Sheet from "../Sheet";
import StatusPill from "../StatusPill";
import Text from "../Text";

const LONG_TITLE = 48;

function stateWords({ step, state, remembered, cantDo }) {
  if (cantDo) return { tone: "amber", text: `Can't do: ${cantDo}` };
  if (state !== "remembered" || !remembered) return null;
  const value = describeValue(step, remembered.value);
  return { text: `${value}, on file since ${shortDay(remembered.date)}` };
}

/** The question. When `cramped`, its help waits behind a button. */
export default function StepTitle({ item, cramped = false }) {
  const { step, section } = item;
  const [helpShown, setHelpShown] = useState(false);
  const title = step.type === "parts" ? step.label : item.title;
  const help = step.help ?? section?.help;
  const state = stateWords(item);
  const isOptional = !step.required && !item.computed;
  const variant = cramped || title.length > LONG_TITLE ? "heading" : "title";
  return (
    <View className={cramped ? "gap-0.5" : "gap-2"}>
      <View className="flex-row items-center gap-2">
        <Text
          role="heading"
          aria-live="polite"
          variant={variant}
          className="flex-1"
        >
          {item.part && (
            <Text variant={variant} role="none" tone="soft">
              {item.part.name}:{" "}
            </Text>
          )}
          {step.label}
        </Text>
        {isOptional && (
          <Text variant="small" tone="soft">
            Optional
          </Text>
        )}
        {cramped && help && (
          <IconButton
            icon={Info}
            label="Help"
            variant="plain"
            className="-my-2 -mr-2"
            onPress={() => setHelpShown(true)}
          />
        )}
      </View>
      {!cramped && help && <Text tone="soft">{help}</Text>}
      {state && <StatusPill {...state} />}
      {helpShown && (
        <Sheet visible title={title} onClose={() => setHelpShown(false)}>
          <Text>{help}</Text>
        </Sheet>
      )}
    </View>
  );
}
