import * as Linking from "expo-linking";

/** Calls `listener(url)` for the link that opened the app, and for each later one. */
export function watchLinks(listener) {
  const first = Linking.getLinkingURL();
  if (first) listener(first);
  const later = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => later.remove();
}
