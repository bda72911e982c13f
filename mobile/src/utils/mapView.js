// Places on a Web Mercator map, where the world is 512 points wide at zoom 0.
const WORLD = 512;
const CLOSEST_ZOOM = 15;
// The projection has no poles.
const FURTHEST_LAT = 85;

const RADIANS = Math.PI / 180;

export const hasPin = (site) => site?.lat != null && site?.lng != null;

function project({ lat, lng }) {
  const onMap = Math.max(-FURTHEST_LAT, Math.min(FURTHEST_LAT, lat));
  return {
    x: (lng / 360) * WORLD,
    y: (-Math.asinh(Math.tan(onMap * RADIANS)) / (2 * Math.PI)) * WORLD,
  };
}

function extentOf(values) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: most - least };
}

/** The `{centre, zoom}` that shows every place, `margin` inside a box's edges. */
export function viewOf(places, { width, height, margin }) {
  const points = places.map(project);
  const across = extentOf(points.map(({ x }) => x));
  const down = extentOf(points.map(({ y }) => y));
  const scale = Math.min(
    (width - 2 * margin) / across.span,
    (height - 2 * margin) / down.span,
  );
  return {
    centre: {
      lng: (across.middle / WORLD) * 360,
      lat: Math.atan(Math.sinh((-down.middle / WORLD) * 2 * Math.PI)) / RADIANS,
    },
    zoom: Math.min(CLOSEST_ZOOM, Math.log2(scale)),
  };
}

/** `{x, y}` in points from the view's centre. */
export function offsetOf(place, { centre, zoom }) {
  const [point, middle] = [project(place), project(centre)];
  return {
    x: (point.x - middle.x) * 2 ** zoom,
    y: (point.y - middle.y) * 2 ** zoom,
  };
}

/**
 * `[{x, y, stops}]`. A stop whose target would overlap an earlier one's shares
 * that pin, so every pin stays whole and at a true place.
 */
export function groupPins(stops, view, targetSize) {
  const pins = [];
  for (const stop of stops) {
    const { x, y } = offsetOf(stop.site, view);
    const under = pins.find(
      (pin) => Math.max(Math.abs(pin.x - x), Math.abs(pin.y - y)) < targetSize,
    );
    if (under) under.stops.push(stop);
    else pins.push({ x, y, stops: [stop] });
  }
  return pins;
}
