import { View } from "react-native";
import Button from "../Button";
import { ArrowRight } from "../icons";

const TAPPED_ANSWERS = ["check", "choice"];

function middleButton({ item, drafts, failure, actions }, onCantDo) {
  if (failure)
    return { title: "Try again", variant: "main", onPress: actions.settle };
  const isTapped = TAPPED_ANSWERS.includes(item.step.type);
  if (item.cantDo || (isTapped && item.result)) {
    return { title: "Clear", onPress: actions.clear };
  }
  const isErased =
    item.state === "asked" && !item.remembered && drafts[item.id]?.text === "";
  if (item.step.allowCantDo && (!item.done || isErased)) {
    return { title: "Can't do", onPress: onCantDo };
  }
  return null;
}

export default function StepButtons({ run, onCantDo }) {
  const { item, drafts, failure, actions } = run;
  const middle = middleButton(run, onCantDo);
  // Next always works, but stands out only when the step is ready to be left.
  const isReady = item.done || !item.step.required || Boolean(drafts[item.id]);
  return (
    <View className="flex-row gap-2">
      <Button
        tall
        guarded
        title="Back"
        variant="quiet"
        className={middle ? "" : "flex-1"}
        disabled={run.stepsBefore === 0}
        onPress={actions.back}
      />
      {middle && <Button tall guarded variant="quiet" {...middle} />}
      <Button
        guarded
        tall
        title="Next"
        variant={isReady && !failure ? "main" : "quiet"}
        iconAfter={middle ? undefined : ArrowRight}
        className={middle ? "flex-1" : "flex-[2]"}
        onPress={actions.next}
      />
    </View>
  );
}
