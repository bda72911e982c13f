import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { isInviteCode } from "@rules";
import { Building, ClipboardCheck, Route, Settings } from "@/components/icons";
import LapsedBar from "@/components/signIn/LapsedBar";
import TabBar from "@/components/TabBar";
import { isJustFounded } from "@/stores/joining";
import { setInviteCode, usePreferences } from "@/stores/preferences";
import { useIsOffice, useSession } from "@/stores/session";
import toast from "@/utils/toast";
import NextJobScreen from "./nextJob";
import OfficeScreen from "./office";
import RouteScreen from "./route";
import SettingsScreen from "./settings";

const Tab = createBottomTabNavigator();

/** A person is in one company at a time, so a member can't use an invite. */
function useInviteRefusal({ name }) {
  const code = usePreferences((state) => state.inviteCode);
  useEffect(() => {
    if (!code) return;
    setInviteCode("");
    if (isInviteCode(code)) {
      toast(
        `You are already in ${name}. To join another company, leave it in Settings.`,
        "amber",
      );
    }
  }, [code, name]);
}

export default function Tabs({ navigation }) {
  const { workspace, lapsed } = useSession();
  const isOffice = useIsOffice();
  useInviteRefusal(workspace);
  const tabBar = (props) => (
    <>
      {lapsed && (
        <LapsedBar onPress={() => navigation.navigate("SignInAgain")} />
      )}
      <TabBar {...props} />
    </>
  );
  return (
    <Tab.Navigator
      tabBar={tabBar}
      initialRouteName={
        isOffice && isJustFounded(workspace) ? "Office" : "NextJob"
      }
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
      {isOffice && (
        <Tab.Screen
          name="Office"
          component={OfficeScreen}
          options={{ title: "Office", icon: Building }}
        />
      )}
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: "Settings", icon: Settings }}
      />
    </Tab.Navigator>
  );
}
