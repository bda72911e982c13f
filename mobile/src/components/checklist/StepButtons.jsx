import { View } from "react-native";
import Button from "../Button";
import { ArrowRight } from "../icons";

const TAPPED_ANSWERS = ["check", "choice"];

function middleButton(item, actions, onCantDo) {
  const isTapped = TAPPED_ANSWERS.includes(item.step.type);
  if (item.cantDo || (isTapped && item.result)) {
    return { title: "Clear", onPress: actions.clear };
  }
  if (item.step.allowCantDo && !item.done) {
    return { title: "Can't do", onPress: onCantDo };
  }
  return null;
}

/** Next always works, but stands out only when the step `isReady` to be left. */
export default function StepButtons({
  item,
  isFirst,
  isReady,
  actions,
  onCantDo,
}) {
  const middle = middleButton(item, actions, onCantDo);
  return (
    <View className="flex-row gap-2">
      <Button
        tall
        guarded
        title="Back"
        variant="quiet"
        className={middle ? "" : "flex-1"}
        disabled={isFirst}
        onPress={actions.back}
      />
      {middle && <Button tall guarded variant="quiet" {...middle} />}
      <Button
        guarded
        tall
        title="Next"
        variant={isReady ? "main" : "quiet"}
        iconAfter={middle ? undefined : ArrowRight}
        className={middle ? "flex-1" : "flex-[2]"}
        onPress={actions.next}
      />
    </View>
  );
}
