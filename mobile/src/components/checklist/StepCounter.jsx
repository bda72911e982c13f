import { View } from "react-native";
import Icon from "../Icon";
import { ChevronDown } from "../icons";
import Text from "../Text";
import Touchable from "../Touchable";

function wordsFor({ item, stepsBefore, total }) {
  if (!item) return "Summary";
  if (item.state === "remembered") return "On file";
  return `${stepsBefore + 1} of ${total}`;
}

export default function StepCounter({ fallback, onPress, ...place }) {
  const words = wordsFor(place);
  const onBar = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };
  return (
    <Touchable
      label={`${words}. Show all steps`}
      className="justify-center"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1">
        <Text variant="heading" tone="onBar" className="shrink" {...onBar}>
          {words}
        </Text>
        <Icon icon={ChevronDown} tone="onBar" size={20} />
      </View>
      <Text variant="small" tone="onBarSoft" {...onBar}>
        {place.item?.section?.title ?? fallback}
      </Text>
    </Touchable>
  );
}
