import NetInfo from "@react-native-community/netinfo";

const MINUTE = 60_000;

/** Calls `listener(online)` now and on each change. It is only ever a hint. */
export function watchConnectivity(serverUrl, listener) {
  // Left alone, NetInfo would ask Google.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async ({ status }) => status === 200,
    reachabilityLongTimeout: 5 * MINUTE,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
