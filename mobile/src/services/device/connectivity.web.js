export function watchConnectivity(serverUrl, listener) {
  const report = () => listener(navigator.onLine);
  const watching = new AbortController();
  for (const event of ["online", "offline"]) {
    addEventListener(event, report, { signal: watching.signal });
  }
  report();
  return () => watching.abort();
}
