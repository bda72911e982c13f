import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Header from "./Header";

// Leaves room under a focused field for its error.
const FIELD_CLEARANCE = 48;

/**
 * The header, the body and a footer of pills that rides above the keyboard. Other props go to Header.
 * With `scroll={false}` the body is bare and fills the space, for a list, a map or a pad.
 */
export default function Screen({
  scroll = true,
  scrollRef,
  pinned,
  footer,
  children,
  ...header
}) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = tabBarHeight === undefined ? insets.bottom : 0;
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: homeBar }}>
      <Header {...header} />
      {pinned}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight : 0) + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="grow gap-4 p-4">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? homeBar }}>
          <View
            className="gap-2 border-t border-divider bg-page px-4 py-3"
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
