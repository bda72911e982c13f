import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "./IconButton";
import { ArrowLeft } from "./icons";
import Text from "./Text";

export default function Header({
  title,
  subtitle,
  onBack,
  backIcon = ArrowLeft,
  backLabel = "Go back",
  middle,
  right,
}) {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-bar" style={{ paddingTop: insets.top }}>
      <View
        className={`min-h-main flex-row items-center py-1 pr-2 ${onBack ? "pl-1" : "pl-4"}`}
      >
        {onBack && (
          <IconButton
            variant="bar"
            icon={backIcon}
            label={backLabel}
            onPress={onBack}
          />
        )}
        <View className="flex-1 pr-1">
          {middle}
          {title ? (
            <Text
              role="heading"
              variant="heading"
              tone="onBar"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="small"
              tone="onBarSoft"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className="flex-row items-center gap-2">{right}</View>
      </View>
    </View>
  );
}
