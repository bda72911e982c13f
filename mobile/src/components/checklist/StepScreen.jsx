import { useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import Screen from "../Screen";
import SaveFailure from "./SaveFailure";
import StepButtons from "./StepButtons";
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

export default function StepScreen({ run, header, onCantDo }) {
  const { item, actions, failure } = run;
  const Step = item.computed ? ComputedStep : STEPS[item.step.type];
  const draft = run.drafts[item.id];
  const opensKeyboard = OPENS_KEYBOARD.includes(item.step.type);
  const body = useRef(null);
  useEffect(() => {
    body.current?.scrollTo({ y: 0, animated: false });
  }, [item.id]);

  const step = (
    <Step
      {...{ draft, actions }}
      item={{ ...item, value: failure?.value ?? item.value }}
      error={run.doubt?.error}
      failure={failure}
      partCount={run.partCount}
      lastAnswer={run.lastAnswers[item.step.key]}
    />
  );
  const footer = (
    <>
      {failure && (
        <SaveFailure message={failure.message} onRetry={actions.settle} />
      )}
      <StepButtons
        {...{ item, actions, onCantDo }}
        isReady={item.done || !item.step.required || Boolean(draft)}
        isFirst={run.stepsBefore === 0}
      />
    </>
  );
  return (
    <Screen {...header} scroll={opensKeyboard} footer={footer}>
      {opensKeyboard ? (
        step
      ) : (
        <ScrollView ref={body} contentContainerStyle={{ flexGrow: 1 }}>
          <View className="grow gap-2 px-4 py-2">{step}</View>
        </ScrollView>
      )}
    </Screen>
  );
}
