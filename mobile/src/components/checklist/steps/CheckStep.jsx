import { memo } from "react";
import { View } from "react-native";
import { tones } from "@/styles/tones";
import Icon from "../../Icon";
import { Check, X } from "../../icons";
import Text from "../../Text";
import Touchable from "../../Touchable";
import Question from "../Question";
import useIsRoomy from "../useIsRoomy";

const ANSWERS = [
  { value: false, word: "No", icon: X },
  { value: true, word: "Yes", icon: Check },
];
const UNCHOSEN = { ground: "bg-card", border: "border-outline", ink: "ink" };

const Answers = memo(function Answers({ given, isProblem, actions }) {
  const chosenTone = isProblem ? tones.amber : tones.dark;
  const height = useIsRoomy() ? "h-72" : "h-52";
  return ANSWERS.map(({ value, word, icon }) => {
    const chosen = given === value;
    const { ground, border, ink } = chosen ? chosenTone : UNCHOSEN;
    return (
      <Touchable
        guarded
        key={word}
        role="radio"
        label={word}
        checked={chosen}
        className={`${height} flex-1 items-center justify-center gap-2 rounded-card border-2 ${ground} ${border}`}
        onPress={() => actions.answer({ boolValue: value }, { movesOn: true })}
      >
        <Icon icon={icon} tone={ink} size={52} />
        <Text variant="title" role="none" tone={ink}>
          {word}
        </Text>
      </Touchable>
    );
  });
});

export default function CheckStep({ item, actions }) {
  return (
    <>
      <Question item={item} />
      <View
        role="radiogroup"
        aria-label={item.title}
        className="flex-row gap-2 pb-1"
      >
        <Answers
          given={item.value}
          isProblem={item.problem}
          actions={actions}
        />
      </View>
    </>
  );
}
