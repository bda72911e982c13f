import { View } from "react-native";
import { tones } from "@/styles/tones";
import Icon from "../../Icon";
import { Check, X } from "../../icons";
import Text from "../../Text";
import Touchable from "../../Touchable";
import PreviousValues from "../PreviousValues";
import ProblemNotice from "../ProblemNotice";
import StepTitle from "../StepTitle";

const ANSWERS = [
  { value: false, word: "No", icon: X },
  { value: true, word: "Yes", icon: Check },
];
const UNCHOSEN = { ground: "bg-card", border: "border-outline", ink: "ink" };

export default function CheckStep({ item, actions }) {
  const chosenTone = item.problem ? tones.amber : tones.dark;
  return (
    <>
      <View className="grow gap-2">
        <StepTitle item={item} />
        <PreviousValues item={item} />
      </View>
      {item.problem && <ProblemNotice />}
      <View
        role="radiogroup"
        aria-label={item.title}
        className="flex-row gap-2 pb-1"
      >
        {ANSWERS.map(({ value, word, icon }) => {
          const chosen = item.value === value;
          const { ground, border, ink } = chosen ? chosenTone : UNCHOSEN;
          return (
            <Touchable
              guarded
              key={word}
              role="radio"
              label={word}
              checked={chosen}
              className={`h-44 flex-1 items-center justify-center gap-2 rounded-card border-2 ${ground} ${border}`}
              onPress={() =>
                actions.answer({ boolValue: value }, { movesOn: true })
              }
            >
              <Icon icon={icon} tone={ink} size={52} />
              <Text variant="title" role="none" tone={ink}>
                {word}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
