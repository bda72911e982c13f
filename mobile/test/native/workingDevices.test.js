import { File } from "expo-file-system";
import * as Haptics from "expo-haptics";
import { ImageManipulator } from "expo-image-manipulator";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { takePhoto } from "@/services/device/camera";
import { feelSaved } from "@/services/device/haptics";
import { currentPosition } from "@/services/device/location";
import { openDirections } from "@/services/device/maps";
import { openSettings } from "@/services/device/settings";

jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Medium: "medium" },
  impactAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  jest.useRealTimers();
});

describe("taking a photo", () => {
  /** The camera and the resizer each write a file into `cache`. */
  function cameraOf(width, height, { saveFails } = {}) {
    const cache = new Set();
    const written = (uri) => cache.add(uri) && uri;
    File.mockImplementation((uri) => ({
      exists: cache.has(uri),
      delete: () => cache.delete(uri),
    }));
    let size = { width, height };
    const saveAsync = jest.fn(async () => {
      if (saveFails) throw new Error("No space");
      return { ...size, uri: written("file:///small.jpg"), base64: "/9j/" };
    });
    ImageManipulator.manipulate.mockReturnValue({
      resize: (asked) => (size = asked),
      renderAsync: async () => ({ saveAsync, release() {} }),
      release() {},
    });
    const takePictureAsync = async () => ({
      width,
      height,
      uri: written("file:///shot.jpg"),
    });
    return { takePictureAsync, saveAsync, cache };
  }

  test.each([
    [4032, 3024, 1600, 1200],
    [3024, 4032, 1200, 1600],
    [1600, 900, 1600, 900],
    [640, 480, 640, 480],
  ])("%i by %i is kept as %i by %i", async (wide, high, width, height) => {
    const camera = cameraOf(wide, high);
    expect(await takePhoto(camera)).toEqual({
      type: "image/jpeg",
      base64: "/9j/",
      width,
      height,
    });
    expect(camera.saveAsync).toHaveBeenCalledWith({
      format: "jpeg",
      compress: 0.7,
      base64: true,
    });
    expect([...camera.cache]).toEqual([]);
  });

  test("a failure leaves no readable file either", async () => {
    const camera = cameraOf(4032, 3024, { saveFails: true });
    await expect(takePhoto(camera)).rejects.toThrow("No space");
    expect([...camera.cache]).toEqual([]);
  });
});

describe("the position", () => {
  const FIX = { coords: { latitude: 33.4, longitude: -112, accuracy: 9 } };
  const POSITION = { lat: 33.4, lng: -112, accuracy: 9 };
  const permit = (status) =>
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      status,
      granted: status === "granted",
    });

  test("is a recent fix when there is one", async () => {
    permit("granted");
    Location.getLastKnownPositionAsync.mockResolvedValue(FIX);
    expect(await currentPosition()).toEqual(POSITION);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test("asks for permission the first time, and opens no other dialog", async () => {
    permit("undetermined");
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: true,
    });
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);
    expect(await currentPosition()).toEqual(POSITION);
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  test("is null once denied, and is not asked for again", async () => {
    permit("denied");
    expect(await currentPosition()).toBeNull();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("is null with location switched off", async () => {
    permit("granted");
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("Off"));
    expect(await currentPosition()).toBeNull();
  });

  test("is null when no fix comes", async () => {
    jest.useFakeTimers();
    permit("granted");
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const position = currentPosition();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await position).toBeNull();
  });
});

describe("directions", () => {
  const SITE = { lat: 0, lng: -112.07, address: "7 Elm & Oak" };

  test.each([
    [
      "ios",
      "maps://?daddr=0,-112.07&dirflg=d",
      "https://maps.apple.com/?daddr=0,-112.07&dirflg=d",
    ],
    ["android", "google.navigation:q=0,-112.07", "geo:0,0?q=0,-112.07"],
  ])("on %s fall through to a second link", async (os, ...links) => {
    jest.replaceProperty(Platform, "OS", os);
    const openURL = jest
      .spyOn(Linking, "openURL")
      .mockRejectedValueOnce(new Error("No app"))
      .mockResolvedValue();
    expect(await openDirections(SITE)).toBe(true);
    expect(openURL.mock.calls.flat()).toEqual(links);
  });

  test("go by address with no pin, and stop at the first link that opens", async () => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
    await openDirections({ ...SITE, lat: null, lng: null });
    expect(openURL.mock.calls).toEqual([
      ["maps://?daddr=7%20Elm%20%26%20Oak&dirflg=d"],
    ]);
  });

  test("say so when nothing opens", async () => {
    jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No app"));
    expect(await openDirections(SITE)).toBe(false);
  });
});

test("a phone that cannot vibrate still saves", async () => {
  Haptics.impactAsync.mockRejectedValue(new Error("No motor"));
  await expect(feelSaved()).resolves.toBeUndefined();
  expect(Haptics.impactAsync).toHaveBeenCalledWith("medium");
});

test("Open Settings opens the app's own page", () => {
  const open = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  openSettings();
  expect(open).toHaveBeenCalledTimes(1);
});
