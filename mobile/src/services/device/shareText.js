import { Share } from "react-native";

/** Opens the system's share sheet, which gives its own feedback. */
export async function shareText(message) {
  await Share.share({ message });
  return { copied: false };
}
