import * as Haptics from "expo-haptics";

// A phone with no motor, or with haptics off, rejects; the screen says the same.
const silently = (feedback) => feedback.catch(() => {});

export const feelSaved = () =>
  silently(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium));

export const feelWarning = () =>
  silently(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning));
