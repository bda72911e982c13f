import { Linking, Platform } from "react-native";

function destinationOf({ lat, lng, address }) {
  const hasPin = lat != null && lng != null;
  return hasPin ? `${lat},${lng}` : encodeURIComponent(address);
}

const LINKS = {
  ios: (to) => [
    `maps://?daddr=${to}&dirflg=d`,
    `https://maps.apple.com/?daddr=${to}&dirflg=d`,
  ],
  android: (to) => [`google.navigation:q=${to}`, `geo:0,0?q=${to}`],
  web: (to) => [`https://www.google.com/maps/dir/?api=1&destination=${to}`],
};

/**
 * Starts directions to a site, by its address when it has no pin, and tells
 * whether a maps app opened. `canOpenURL` says no to apps that do open, so
 * each link is simply tried.
 */
export async function openDirections(site) {
  for (const link of LINKS[Platform.OS](destinationOf(site))) {
    const opened = await Linking.openURL(link).then(
      () => true,
      () => false,
    );
    if (opened) return true;
  }
  return false;
}
