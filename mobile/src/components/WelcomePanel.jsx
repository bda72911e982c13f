import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Header from "./Header";
import RouteArt from "./welcome/RouteArt";
import Text from "./Text";

const LEAST_ART_HEIGHT = 96;
// A focused field keeps its error and the button beneath it above the keyboard.
const FIELD_CLEARANCE = 136;

/** Fills whatever room the panel leaves, and gives way on a small phone. */
function Picture() {
  const [height, setHeight] = useState(0);
  return (
    <View
      className="grow"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height >= LEAST_ART_HEIGHT && (
        <View className="absolute inset-0 overflow-hidden">
          <RouteArt />
        </View>
      )}
    </View>
  );
}

/** The screens before a company is joined: words on near-black, and `children` in the white panel. */
export default function WelcomePanel({
  title,
  subtitle,
  onBack,
  right,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-bar">
      {onBack || right ? (
        <Header onBack={onBack} right={right} />
      ) : (
        <View style={{ height: insets.top }} />
      )}
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Picture />
        <View className="gap-1 px-6 pb-6 pt-4">
          <Text variant="title" tone="onBar">
            {title}
          </Text>
          {subtitle ? <Text tone="onBarSoft">{subtitle}</Text> : null}
        </View>
        <View
          className="gap-3 rounded-t-panel bg-card px-6 pt-9"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
