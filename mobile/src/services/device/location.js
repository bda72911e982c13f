import * as Location from "expo-location";

// A minute's drive is another customer's street.
const RECENT_MS = 15_000;
const WAIT_MS = 15_000;

async function isAllowed() {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.status !== "undetermined") return permission.granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

async function findFix() {
  if (!(await isAllowed())) return null;
  const recent = await Location.getLastKnownPositionAsync({
    maxAge: RECENT_MS,
  });
  return (
    recent ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
      // A browser would otherwise answer with a fix of any age.
      maximumAge: RECENT_MS,
    })
  );
}

/** `{lat, lng, accuracy}`, or null when location is denied, off or slow. Never rejects. */
export async function currentPosition() {
  let timer;
  const tooLate = new Promise((resolve) => {
    timer = setTimeout(resolve, WAIT_MS);
  });
  const fix = await Promise.race([findFix().catch(() => null), tooLate]);
  clearTimeout(timer);
  if (!fix) return null;
  const { latitude, longitude, accuracy } = fix.coords;
  return { lat: latitude, lng: longitude, accuracy };
}
