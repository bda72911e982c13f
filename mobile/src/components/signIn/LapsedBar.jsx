import { View } from "react-native";
import Icon from "../Icon";
import { ChevronRight, KeyRound } from "../icons";
import Text from "../Text";
import Touchable from "../Touchable";

export default function LapsedBar({ onPress, className = "" }) {
  return (
    <Touchable
      label="Sign in again"
      accessibilityHint="Your work is saved, and is sent once you sign in"
      onPress={onPress}
      className={`flex-row items-center gap-3 bg-amberGround px-4 py-1 ${className}`}
    >
      <Icon icon={KeyRound} tone="amber" />
      <View className="flex-1">
        <Text variant="strong" tone="amber">
          Sign in again
        </Text>
        <Text variant="small" tone="amber">
          Work is saved, but not being sent
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="amber" />
    </Touchable>
  );
}
