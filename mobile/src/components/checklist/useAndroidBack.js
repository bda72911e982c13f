import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** While this screen is in front, Android's Back calls `onBack` and does not close it. */
export default function useAndroidBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const back = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => back.remove();
    }, [onBack]),
  );
}
