import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from "@testing-library/react-native";
import AppFrame from "@/components/AppFrame";
import RouteMap from "@/components/route/RouteMap";
import {
  eraseStreetMaps,
  keepAreasOffline,
  startStreetMaps,
} from "@/services/device/streetMaps";
import { useSession, useSync } from "@/stores/session";
import { useOfflineStreets } from "@/stores/streetMaps";
import { mapbox } from "./support/mapbox";

jest.mock(
  "@rnmapbox/maps",
  () => jest.requireActual("./support/mapbox").library,
);
jest.mock("@/stores/session", () => {
  const { create } = jest.requireActual("zustand");
  return {
    session: {},
    useSession: create(() => ({})),
    useSync: create(() => ({})),
  };
});

const SITES = [
  { lat: 33.4, lng: -112.1 },
  { lat: 33.5, lng: -112 },
  { lat: 33.502, lng: -112 },
];
const packs = () => [...mapbox.packs.values()];

test("with no token, Mapbox is never called", async () => {
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  expect(await startStreetMaps()).toBeNull();
  await keepAreasOffline([SITES]);
  await eraseStreetMaps();
  expect(mapbox.calls).toEqual([]);
});

describe("offline packs", () => {
  beforeEach(async () => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "pk.test";
    await eraseStreetMaps();
    mapbox.calls.length = 0;
  });

  test("a route gets one pack around its stops, resumed if it was cut off", async () => {
    await Promise.all([
      keepAreasOffline([SITES, SITES]),
      keepAreasOffline([SITES]),
    ]);
    expect(packs()).toMatchObject([{ maxZoom: 14, percentage: 100 }]);
    const { features } = JSON.parse(packs()[0].bounds);
    expect(features.map(({ geometry }) => geometry.coordinates)).toEqual([
      [-111.98, 33.52],
      [-112.12, 33.38],
    ]);
    expect(mapbox.telemetry).toBe(false);
  });

  test("a new route replaces the pack, and a vast one has less detail", async () => {
    await keepAreasOffline([SITES]);
    await keepAreasOffline([[...SITES, { lat: 40, lng: -74 }]]);
    expect(packs()).toMatchObject([{ maxZoom: 8 }]);
  });

  test("the route is kept once there is signal, and erased at sign-out", async () => {
    const data = [[...SITES, { lat: null, lng: null }], []];
    const db = { watch: (query, input, show) => show({ data }) };
    useSession.setState({ status: "ready", db });
    renderHook(useOfflineStreets);
    await act(async () => {});
    expect(packs()).toEqual([]);

    act(() => useSync.setState({ online: true }));
    await waitFor(() => expect(packs()).toMatchObject([{ maxZoom: 14 }]));

    act(() => useSession.setState({ status: "signedOut", db: null }));
    await waitFor(() => expect(mapbox.calls).toContain("clearData"));
    expect(packs()).toEqual([]);
  });
});

describe("the map", () => {
  const stops = SITES.map((site, index) => ({
    site,
    number: index + 1,
    customer: { name: "Ada" },
    job: { id: String(index), status: "scheduled" },
  }));
  const onPress = jest.fn();
  const mapWith = (props) => (
    <AppFrame sunMode>
      <RouteMap stops={stops} onPress={onPress} {...props} />
    </AppFrame>
  );
  const native = (type) => screen.UNSAFE_queryAllByType(type);
  const pins = () =>
    screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);

  function show(props) {
    render(mapWith(props));
    fireEvent(screen.getByLabelText("Route map"), "layout", {
      nativeEvent: { layout: { width: 324 } },
    });
  }

  test("with no style it is the sketch alone", () => {
    show({ styleUrl: null });
    expect(native("MapView")).toHaveLength(0);
    expect(pins()).toEqual(["Pin 1: Ada, scheduled", "Pins 2, 3"]);
  });

  test("its pins move onto the streets, and part when zoomed in", () => {
    show({ styleUrl: "style" });
    const [map] = native("MapView");
    fireEvent(map, "didFinishLoadingMap");
    fireEvent(map, "mapLoadingError");
    expect(native("MarkerView").map(({ props }) => props.coordinate)).toEqual([
      [-112.1, 33.4],
      [-112, 33.5],
    ]);
    fireEvent(map, "mapIdle", { properties: { zoom: 15 } });
    fireEvent.press(screen.getByRole("button", { name: /^Pin 3/ }));
    expect(onPress).toHaveBeenCalledWith([stops[2]]);
  });

  test("with no tiles the sketch stays, and the streets are tried again with signal", () => {
    show({ styleUrl: "style", online: false });
    fireEvent(native("MapView")[0], "mapLoadingError");
    expect(native("MapView")).toHaveLength(0);
    expect(pins()).toHaveLength(2);
    screen.rerender(mapWith({ styleUrl: "style", online: true }));
    expect(native("MapView")).toHaveLength(1);
  });
});
