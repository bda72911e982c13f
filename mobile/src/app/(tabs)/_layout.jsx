import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Building, ClipboardCheck, Route, Settings } from "@/components/icons";
import TabBar from "@/components/TabBar";
import NextJobScreen from "./nextJob";
import OfficeScreen from "./office";
import RouteScreen from "./route";
import SettingsScreen from "./settings";

const Tab = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="NextJob"
        component={NextJobScreen}
        options={{ title: "Next job", icon: ClipboardCheck }}
      />
      <Tab.Screen
        name="Route"
        component={RouteScreen}
        options={{ title: "Route", icon: Route }}
      />
      <Tab.Screen
        name="Office"
        component={OfficeScreen}
        options={{ title: "Office", icon: Building }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: "Settings", icon: Settings }}
      />
    </Tab.Navigator>
  );
}
