import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

/** A passing message. `tone` is green, amber or red; bad news stays longer. */
export default function toast(message, tone = "green") {
  Toast.show({
    text1: message,
    props: { tone },
    visibilityTime: tone === "green" ? 2500 : 6000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
