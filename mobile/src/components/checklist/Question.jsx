import { View } from "react-native";
import FlaggedPill from "./FlaggedPill";
import PreviousValues from "./PreviousValues";
import StepTitle from "./StepTitle";

/** Fills the room above a step's controls, which stay at the bottom, under the thumb. */
export default function Question({ item, cramped }) {
  return (
    <View className={`grow justify-center ${cramped ? "gap-0.5" : "gap-2"}`}>
      <StepTitle item={item} cramped={cramped} />
      <PreviousValues item={item} />
      {item.problem && <FlaggedPill />}
    </View>
  );
}
