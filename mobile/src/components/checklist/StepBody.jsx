import { useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import MaterialButtons from "./MaterialButtons";
import CheckStep from "./steps/CheckStep";
import ChoiceStep from "./steps/ChoiceStep";
import ComputedStep from "./steps/ComputedStep";
import MaterialsStep from "./steps/MaterialsStep";
import NoteStep from "./steps/NoteStep";
import PartsStep from "./steps/PartsStep";
import PhotoStep from "./steps/PhotoStep";
import ReadingStep from "./steps/ReadingStep";
import SignatureStep from "./steps/SignatureStep";

const STEPS = {
  check: CheckStep,
  choice: ChoiceStep,
  materials: MaterialsStep,
  note: NoteStep,
  parts: PartsStep,
  photo: PhotoStep,
  reading: ReadingStep,
  signature: SignatureStep,
};

const OPENS_KEYBOARD = ["note", "parts", "signature"];

// These keep nothing from one step to the next, and redrawing is quicker than
// rebuilding. It also leaves the camera running between two photo steps.
const REDRAWN = ["check", "choice", "photo", "reading"];

/** Such a step needs the scrolling of Screen, which makes room for the keyboard. */
export const opensKeyboard = ({ step }) => OPENS_KEYBOARD.includes(step.type);

function Scroller({ place, className, children }) {
  const view = useRef(null);
  const hasScrolled = useRef(false);
  useEffect(() => {
    // Scrolling lays the screen out at once, which most steps need not wait for.
    if (hasScrolled.current) view.current.scrollTo({ y: 0, animated: false });
    hasScrolled.current = false;
  }, [place]);
  return (
    <ScrollView
      ref={view}
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={100}
      onScroll={() => (hasScrolled.current = true)}
    >
      <View className={`grow gap-2 px-4 ${className}`}>{children}</View>
    </ScrollView>
  );
}

export default function StepBody({ run }) {
  const { item, actions, failure, partCount } = run;
  const Step = item.computed ? ComputedStep : STEPS[item.step.type];
  const shown = { ...item, value: failure?.value ?? item.value };
  const lastAnswer = run.lastAnswers[item.step.key];
  const step = (
    <Step
      key={REDRAWN.includes(item.step.type) ? undefined : item.id}
      {...{ actions, failure, partCount, lastAnswer }}
      item={shown}
      asked={run.evaluation.asked}
      draft={run.drafts[item.id]}
      error={run.doubt?.error}
    />
  );
  if (opensKeyboard(item)) return step;
  return (
    <>
      <Scroller
        place={item.id}
        className={Step === ReadingStep ? "py-1.5" : "pb-2 pt-4"}
      >
        {step}
      </Scroller>
      {Step === MaterialsStep && (
        <MaterialButtons item={shown} {...{ lastAnswer, actions }} />
      )}
    </>
  );
}
