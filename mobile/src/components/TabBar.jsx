import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { View } from "react-native";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

function Tab({ title, icon, active, onPress }) {
  return (
    <Touchable
      main
      role="tab"
      label={title}
      selected={active}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5"
    >
      <View
        className={`h-9 w-16 items-center justify-center rounded-full ${active ? "bg-onBar" : "bg-bar"}`}
      >
        <Icon icon={icon} tone={active ? "bar" : "onBarSoft"} />
      </View>
      <Text
        variant="label"
        tone={active ? "onBar" : "onBarSoft"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** The tab navigator's bar. Each tab's options hold its `title` and `icon`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      className="flex-row gap-2 bg-bar px-2 pt-1"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          title={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.icon}
          active={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}
