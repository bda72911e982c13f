// Mapbox's setup and its offline packs. With no token, any call to it crashes the app.
import {
  clearData,
  offlineManager,
  setAccessToken,
  setTelemetryEnabled,
} from "@rnmapbox/maps";

const STYLE_URL = "mapbox://styles/mapbox/streets-v12";
const WIDEST_ZOOM = 8;
// Vector tiles of this zoom draw every street at any closer one.
const STREET_ZOOM = 14;
// Bounds snap outwards to 2 km or so, so a small change of route downloads nothing.
const STEPS_PER_DEGREE = 50;

let starting;
let lastChange = Promise.resolve();

async function start(token) {
  await setAccessToken(token);
  setTelemetryEnabled(false);
  return STYLE_URL;
}

/** Resolves to the map's style once Mapbox may be used, or to null if it may not. */
export async function startStreetMaps() {
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim();
  return token ? (starting ??= start(token)) : null;
}

function rangeOf(values) {
  const steps = values.map((value) => Math.round(value * STEPS_PER_DEGREE));
  return [Math.min(...steps) - 1, Math.max(...steps) + 1].map(
    (step) => step / STEPS_PER_DEGREE,
  );
}

function packFor(places) {
  const [south, north] = rangeOf(places.map(({ lat }) => lat));
  const [west, east] = rangeOf(places.map(({ lng }) => lng));
  // One stop pinned in the wrong state must not download the streets of three.
  const halvings = Math.ceil(
    Math.log2(Math.max(1, north - south, east - west)),
  );
  const maxZoom = STREET_ZOOM - halvings;
  return {
    name: ["route", south, west, north, east].join("_"),
    styleURL: STYLE_URL,
    bounds: [
      [east, north],
      [west, south],
    ],
    minZoom: Math.min(WIDEST_ZOOM, maxZoom),
    maxZoom,
  };
}

async function keepOnly(areas) {
  const wanted = new Map(areas.map(packFor).map((pack) => [pack.name, pack]));
  for (const held of await offlineManager.getPacks()) {
    if (!wanted.delete(held.name)) await offlineManager.deletePack(held.name);
    else if ((await held.status()).percentage !== 100) await held.resume();
  }
  for (const pack of wanted.values()) await offlineManager.createPack(pack);
}

/** One at a time, since creating a pack twice throws. */
function inTurn(change) {
  const run = async () => (await startStreetMaps()) && change();
  lastChange = lastChange.then(run, run);
  return lastChange;
}

/** Holds a pack for each area, a list of `{lat, lng}`, and deletes every other. */
export const keepAreasOffline = (areas) => inTurn(() => keepOnly(areas));

/** The tiles that were only looked at also tell where the customers are. */
export const eraseStreetMaps = () =>
  inTurn(async () => {
    await keepOnly([]);
    await clearData();
  });
