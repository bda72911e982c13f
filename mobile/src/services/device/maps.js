import { Linking, Platform } from "react-native";
import { directionLinks } from "@/utils/directionLinks";

/**
 * Starts directions to a site, by its address when it has no pin, and tells
 * whether a maps app opened. `canOpenURL` says no to apps that do open, so
 * each link is simply tried.
 */
export async function openDirections(site) {
  for (const link of directionLinks(Platform.OS, site)) {
    const opened = await Linking.openURL(link).then(
      () => true,
      () => false,
    );
    if (opened) return true;
  }
  return false;
}
