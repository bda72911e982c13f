import { parseReading } from "@rules";
import { View, useWindowDimensions } from "react-native";
import NumberDisplay from "../NumberDisplay";
import NumberPad from "../NumberPad";
import PreviousValues from "../PreviousValues";
import QuickPicks from "../QuickPicks";
import { readingWords } from "../readingWords";
import StepTitle from "../StepTitle";
import useHardwareKeys from "../useHardwareKeys";

const ROOMY_FROM = 800;

export default function ReadingStep({ item, draft, error, actions }) {
  const { step, range } = item;
  const isRoomy = useWindowDimensions().height >= ROOMY_FROM;
  const hasPicks = step.picks.length > 0;
  const text = draft?.text ?? String(item.value ?? "");
  const { value } = parseReading(text);

  const onKey = actions.pressKey;
  useHardwareKeys({ onKey, onEnter: actions.next });

  return (
    <>
      <View className="grow gap-1">
        <StepTitle item={item} cramped={hasPicks && !isRoomy} />
        <PreviousValues item={item} />
      </View>
      <NumberDisplay
        label="Reading"
        {...{ text, error }}
        {...readingWords(item, value)}
        onDelete={() => onKey("Backspace")}
      />
      {hasPicks && (
        <QuickPicks
          picks={step.picks}
          range={range}
          value={draft ? null : item.value}
          onPick={(numberValue) =>
            actions.answer({ numberValue }, { movesOn: true })
          }
        />
      )}
      <NumberPad onKey={onKey} tall={isRoomy} />
    </>
  );
}
