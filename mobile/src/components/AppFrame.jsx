import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Theme from "@/styles/Theme";
import BounceShield from "./BounceShield";
import ErrorBoundary from "./frame/ErrorBoundary";
import Toasts from "./frame/Toasts";

/** Everything that the primitives need around them. On a wide window the app stays phone-width. */
export default function AppFrame({ sunMode, children }) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Theme sunMode={sunMode}>
            <StatusBar style="light" />
            <View className="flex-1 items-center bg-barRaised">
              <View className="w-full max-w-phone flex-1 overflow-hidden bg-bar">
                <ErrorBoundary>{children}</ErrorBoundary>
                <Toasts />
              </View>
            </View>
            <BounceShield />
          </Theme>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
