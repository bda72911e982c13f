import { AppState } from "react-native";

/** Calls `listener(inForeground)`. iOS's passing "inactive" state is neither. */
export function watchAppState(listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener(true);
    else if (state === "background") listener(false);
  });
  return () => subscription.remove();
}
