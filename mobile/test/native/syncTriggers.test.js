import NetInfo from "@react-native-community/netinfo";
import { act, renderHook } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { AppState } from "react-native";
import { secrets } from "@/services/device/secrets";
import { session, useSync } from "@/stores/session";
import { startApp } from "@/stores/startup";
import { useToday } from "@/stores/today";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock("@/services/database/drivers", () => ({
  driver: { list: async () => [] },
}));
jest.mock("@/services/device/serverUrl", () => ({
  serverUrl: "https://crew.example",
  serverUrlProblem: () => null,
}));

const syncNow = jest.fn();
let stopApp;

const network = (state) => NetInfo.addEventListener.mock.lastCall[0](state);
const appState = (state) =>
  act(() => AppState.addEventListener.mock.lastCall[1](state));

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 0) });
  jest.spyOn(session, "workplaces").mockReturnValue({ syncNow });
  useSync.setState({ online: true, pending: 0 });
  stopApp = startApp();
  await session.settled();
});

afterEach(() => {
  stopApp();
  jest.useRealTimers();
});

test("NetInfo is pointed at our own server before anything listens", () => {
  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: "https://crew.example/health",
    useNativeReachability: false,
  });
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test("getting signal back syncs, and not knowing yet counts as online", () => {
  network({ isConnected: true, isInternetReachable: false });
  expect(useSync.getState().online).toBe(false);
  expect(syncNow).not.toHaveBeenCalled();
  network({ isConnected: true, isInternetReachable: null });
  network({ isConnected: true, isInternetReachable: true });
  expect(syncNow).toHaveBeenCalledTimes(1);
});

test("coming forward always syncs, and going back does with work to send", () => {
  network({ isConnected: false });
  appState("inactive");
  appState("background");
  expect(syncNow).not.toHaveBeenCalled();
  appState("active");
  useSync.setState({ pending: 1 });
  appState("background");
  expect(syncNow).toHaveBeenCalledTimes(2);
});

test("the day turns at midnight, and on waking after timers have slept", () => {
  const { result } = renderHook(useToday);
  expect(result.current).toBe("2027-03-10");
  act(() => jest.advanceTimersByTime(60 * 60_000));
  expect(result.current).toBe("2027-03-11");
  jest.setSystemTime(new Date(2027, 2, 13, 7, 0));
  appState("active");
  expect(result.current).toBe("2027-03-13");
});

test("secrets stay on this device, and can be read while it is locked", async () => {
  await secrets.set("tokens", "value");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("tokens", "value", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("a release build refuses a server address that is not https", () => {
  const problemWith = (address) => {
    let problem;
    process.env.EXPO_PUBLIC_SERVER_URL = address;
    jest.isolateModules(() => {
      const settings = jest.requireActual("@/services/device/serverUrl");
      const release = jest.replaceProperty(global, "__DEV__", false);
      problem = settings.serverUrlProblem();
      release.restore();
    });
    return problem;
  };
  expect(problemWith("http://crew.example")).toMatch("not https");
  expect(problemWith("")).toMatch("no server address");
  expect(problemWith("https://crew.example/")).toBeNull();
});
