import { Modal, Pressable, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Theme, { useSunMode } from "@/styles/Theme";
import BounceShield from "./BounceShield";

/** The dimmed layer under a sheet or a dialog. A tap on it, Back or Escape closes it. */
export default function Overlay({ label, onClose, className, children }) {
  const sunMode = useSunMode();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own, out of reach of the root's gestures and CSS variables. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Theme sunMode={sunMode}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0 bg-scrim"
            onPress={() => onClose()}
          />
          <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={{ flex: 1 }}
          >
            <View
              pointerEvents="box-none"
              onAccessibilityEscape={onClose}
              className={`w-full max-w-phone flex-1 self-center ${className}`}
            >
              {children}
            </View>
          </KeyboardAvoidingView>
          <BounceShield />
        </Theme>
      </GestureHandlerRootView>
    </Modal>
  );
}
