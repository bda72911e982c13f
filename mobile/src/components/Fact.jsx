import { View } from "react-native";
import Icon from "./Icon";
import Text from "./Text";

export default function Fact({ icon, text }) {
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      <Icon icon={icon} tone="soft" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
