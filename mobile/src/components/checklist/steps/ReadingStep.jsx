import { parseReading } from "@rules";
import { useCallback } from "react";
import NumberDisplay from "../NumberDisplay";
import NumberPad from "../NumberPad";
import Question from "../Question";
import QuickPicks from "../QuickPicks";
import { readingWords } from "../readingWords";
import useHardwareKeys from "../useHardwareKeys";
import useIsRoomy from "../useIsRoomy";

export default function ReadingStep({ item, draft, error, actions }) {
  const { step, range } = item;
  const isRoomy = useIsRoomy();
  const hasPicks = step.picks.length > 0;
  const text = draft?.text ?? String(item.value ?? "");
  const { value } = parseReading(text);

  const onKey = actions.pressKey;
  const onDelete = useCallback(() => onKey("Backspace"), [onKey]);
  const onPick = useCallback(
    (numberValue) => actions.answer({ numberValue }, { movesOn: true }),
    [actions],
  );
  useHardwareKeys({ onKey, onEnter: actions.next });

  return (
    <>
      <Question item={item} cramped={hasPicks && !isRoomy} />
      <NumberDisplay
        label="Reading"
        {...{ text, error }}
        {...readingWords(item, value)}
        onDelete={onDelete}
      />
      {hasPicks && (
        <QuickPicks
          picks={step.picks}
          range={range}
          value={draft ? null : item.value}
          onPick={onPick}
        />
      )}
      <NumberPad onKey={onKey} tall={isRoomy} />
    </>
  );
}
