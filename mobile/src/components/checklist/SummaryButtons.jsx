import { useState } from "react";
import { View } from "react-native";
import Button from "../Button";
import Icon from "../Icon";
import { Check, ChevronRight } from "../icons";
import Notice from "../Notice";
import Text from "../Text";
import Touchable from "../Touchable";

const NAMED_MISSING = 2;

function missingWords(missing) {
  const named = missing
    .slice(0, NAMED_MISSING)
    .map(({ title }) => title.replace(/\?$/, ""));
  const more = missing.length - named.length;
  return `Still to do: ${named.join(", ")}${more > 0 ? ` and ${more} more` : ""}`;
}

function StillToDo({ missing, onOpen }) {
  return (
    <Touchable
      guarded
      accessibilityHint="Opens the first missing step"
      className="flex-row items-center gap-2 rounded-field bg-redGround px-4 py-1"
      onPress={() => onOpen(missing[0].id)}
    >
      <Text variant="caption" tone="red" numberOfLines={3} className="flex-1">
        {missingWords(missing)}
      </Text>
      <Icon icon={ChevronRight} tone="red" />
    </Touchable>
  );
}

export default function SummaryButtons({ run, onComplete }) {
  const { evaluation, actions } = run;
  const { missing, complete } = evaluation;
  const [outcome, setOutcome] = useState(null);

  async function confirm() {
    setOutcome("saving");
    try {
      if (await actions.prepareToLeave()) await onComplete();
    } catch {
      setOutcome("failed");
    }
  }

  return (
    <>
      {outcome === "failed" && (
        <Notice
          tone="red"
          title="Not completed"
          message="Your answers are safe. The phone may be full. Try again."
        />
      )}
      {!complete && <StillToDo missing={missing} onOpen={actions.open} />}
      <View className="flex-row gap-2">
        <Button
          tall
          guarded
          title="Back"
          variant="quiet"
          className="flex-1"
          disabled={run.stepsBefore === 0}
          onPress={actions.back}
        />
        <Button
          guarded
          title="Complete"
          icon={Check}
          className="flex-[2]"
          disabled={!complete}
          accessibilityHint={complete ? undefined : missingWords(missing)}
          busy={outcome === "saving"}
          onPress={confirm}
        />
      </View>
    </>
  );
}
