import "@/styles/global.css";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import AppFrame from "@/components/AppFrame";
import { startApp } from "@/stores/startup";
import { fontFiles } from "@/styles/fonts";
import authScreens from "./(auth)/_layout";
import Tabs from "./(tabs)/_layout";
import jobScreens from "./job/_layout";
import officeScreens from "./office/_layout";

SplashScreen.preventAutoHideAsync();

// One stack holds every group, so any screen can navigate to any other by name.
const Stack = createNativeStackNavigator();

const group = (screens) =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  useEffect(() => startApp(), []);
  if (!fontsLoaded && !fontError) return null;
  return (
    <AppFrame sunMode>
      <NavigationContainer
        documentTitle={{ enabled: false }}
        onReady={SplashScreen.hide}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {group({ Tabs })}
          {group(jobScreens)}
          {group(officeScreens)}
          {group(authScreens)}
        </Stack.Navigator>
      </NavigationContainer>
    </AppFrame>
  );
}
