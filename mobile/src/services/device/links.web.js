/** A browser's only link is the address that it opened. */
export function watchLinks(listener) {
  listener(location.href);
  // A reload must not follow the link again.
  history.replaceState(null, "", "/");
  return () => {};
}
