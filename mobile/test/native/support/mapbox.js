// Stands in for Mapbox's native half, under the library's own JavaScript. It
// follows the library's Kotlin and Swift sources, and reaches no network.
import { NativeModules } from "react-native";

export const mapbox = { calls: [], packs: new Map(), token: null };

const recorded = (methods) =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async (...input) => {
        mapbox.calls.push(name);
        if (!mapbox.token && name !== "setAccessToken") {
          throw new Error(`${name} crashes the app before there is a token`);
        }
        await null;
        return method(...input);
      },
    ]),
  );

NativeModules.RNMBXModule = recorded({
  setAccessToken: (token) => (mapbox.token = token),
  setTelemetryEnabled: (enabled) => (mapbox.telemetry = enabled),
  clearData() {},
});

NativeModules.RNMBXOfflineModule = {
  addListener() {},
  removeListeners() {},
  ...recorded({
    getPacks: () => [...mapbox.packs.values()],
    createPack(options) {
      mapbox.packs.set(options.name, { ...options, percentage: 0 });
      return mapbox.packs.get(options.name);
    },
    deletePack: (name) => mapbox.packs.delete(name),
    getPackStatus: (name) => mapbox.packs.get(name),
    resumePackDownload: (name) => (mapbox.packs.get(name).percentage = 100),
  }),
};

const source = (path) =>
  jest.requireActual(`../../../../node_modules/@rnmapbox/maps/src/${path}`);

export const library = {
  ...source("RNMBXModule"),
  offlineManager: source("modules/offline/offlineManager").default,
  MapView: "MapView",
  Camera: "Camera",
  MarkerView: "MarkerView",
};
