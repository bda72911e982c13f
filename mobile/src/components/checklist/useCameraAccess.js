import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

/** "asking", "granted" or "denied". It looks again when the worker comes back from Settings. */
export default function useCameraAccess() {
  const [permission, , lookAgain] = useCameraPermissions({ request: true });
  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") lookAgain();
    });
    return () => listener.remove();
  }, [lookAgain]);
  if (!permission) return "asking";
  return permission.granted ? "granted" : "denied";
}
