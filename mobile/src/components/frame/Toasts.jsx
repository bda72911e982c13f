import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { sizes } from "@/styles/metrics";
import Notice from "../Notice";
import Touchable from "../Touchable";

const config = {
  // The library keeps the last toast mounted off screen, where a screen reader would still find it.
  notice: ({ isVisible, text1, props, hide }) =>
    isVisible && (
      <View className="w-full px-4">
        <Touchable
          label={text1}
          accessibilityHint="Dismisses this message"
          onPress={hide}
        >
          <Notice tone={props.tone} title={text1} />
        </Touchable>
      </View>
    ),
};

// Sliding in, a toast would cross the header and could take a tap meant for Back.
const IN_PLACE = { type: "timing", duration: 0 };

/** Shows toasts under the header, clear of its buttons and of the pills at the bottom. */
export default function Toasts() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="notice"
      animationConfig={IN_PLACE}
      topOffset={insets.top + sizes.main + 8}
    />
  );
}
