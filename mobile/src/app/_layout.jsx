import "@/styles/global.css";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import AppFrame from "@/components/AppFrame";
import CannotOpen from "@/components/signIn/CannotOpen";
import { signOutAndWipe } from "@/stores/account";
import { useLaunch } from "@/stores/launch";
import { usePreferences } from "@/stores/preferences";
import { restoreSession, useIsOffice, useSession } from "@/stores/session";
import { handBackSignIn } from "@/stores/signIn";
import { useOfflineStreets } from "@/stores/streetMaps";
import { fontFiles } from "@/styles/fonts";
import {
  accountScreens,
  signedOutScreens,
  unjoinedScreens,
} from "./(auth)/_layout";
import Tabs from "./(tabs)/_layout";
import jobScreens from "./job/_layout";
import officeScreens from "./office/_layout";

SplashScreen.preventAutoHideAsync();
const isSignInPopup = handBackSignIn();

// One stack holds every group, so any screen can navigate to any other by name.
const Stack = createNativeStackNavigator();

function screensFor(status, isOffice) {
  if (status === "signedOut") return signedOutScreens;
  return {
    ...(status === "ready" ? { Tabs } : unjoinedScreens),
    ...accountScreens,
    ...jobScreens,
    ...(isOffice && officeScreens),
  };
}

function Gate() {
  const { status, failure, user, workspace } = useSession();
  const isOffice = useIsOffice();
  useOfflineStreets();
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  if (status === "failed") {
    return (
      <CannotOpen
        failure={failure}
        onRetry={restoreSession}
        onErase={signOutAndWipe}
      />
    );
  }
  return (
    // A new key drops every open screen, so nothing carries over to the next person or company.
    <NavigationContainer
      key={`${user?.id} ${workspace?.id}`}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screensFor(status, isOffice)).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function App() {
  const launched = useLaunch();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const restoring = useSession(({ status }) => status === "restoring");
  const sunMode = usePreferences((state) => state.sunMode);
  if (!launched || restoring || !(fontsLoaded || fontError)) return null;
  return (
    <AppFrame sunMode={sunMode}>
      <Gate />
    </AppFrame>
  );
}

export default function RootLayout() {
  return isSignInPopup ? null : <App />;
}
