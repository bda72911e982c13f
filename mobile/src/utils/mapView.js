// Places on a Web Mercator map, where the world is 512 points wide at zoom 0.
import { isFinished } from "../../../rules/index.js";

const WORLD = 512;
const CLOSEST_ZOOM = 15;
// The projection has no poles.
const FURTHEST_LAT = 85;
// An empty stretch of more than this many usual drives is drawn shorter, as a
// share of the rest of the route: enough to keep a far stop's pin on its own.
const LONG_GAP_IN_LEGS = 2;
const LONG_GAP_SHARE = 0.4;
const MOST_STRETCH = 2;

const RADIANS = Math.PI / 180;

export const hasPin = (site) => site?.lat != null && site?.lng != null;

const urgency = ({ isNext, job }) => (isNext ? 0 : isFinished(job) ? 2 : 1);

function project({ lat, lng }) {
  const onMap = Math.max(-FURTHEST_LAT, Math.min(FURTHEST_LAT, lat));
  return {
    x: (lng / 360) * WORLD,
    y: (-Math.asinh(Math.tan(onMap * RADIANS)) / (2 * Math.PI)) * WORLD,
  };
}

/** `fit` is the scale at which the values fill `room`. */
function extentOf(values, room) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, fit: room / (most - least) };
}

function frameOf(points, { width, height, margin }) {
  const across = extentOf(
    points.map(({ x }) => x),
    width - 2 * margin,
  );
  const down = extentOf(
    points.map(({ y }) => y),
    height - 2 * margin,
  );
  const scale = Math.min(across.fit, down.fit, 2 ** CLOSEST_ZOOM);
  return { across, down, scale };
}

/** The `{centre, zoom}` that shows every place, `margin` inside a box's edges. */
export function viewOf(places, box) {
  const { across, down, scale } = frameOf(places.map(project), box);
  return {
    centre: {
      lng: (across.middle / WORLD) * 360,
      lat: Math.atan(Math.sinh((-down.middle / WORLD) * 2 * Math.PI)) / RADIANS,
    },
    zoom: Math.log2(scale),
  };
}

/** Each place's `{x, y}` on a street map, in points. */
export const streetPoints = (places, zoom) =>
  places
    .map(project)
    .map(({ x, y }) => ({ x: x * 2 ** zoom, y: y * 2 ** zoom }));

function usualLeg(points) {
  const legs = points
    .slice(1)
    .map(({ x, y }, at) => Math.hypot(x - points[at].x, y - points[at].y))
    .filter((length) => length > 0)
    .sort((a, b) => a - b);
  return legs[Math.floor(legs.length / 2)] ?? 0;
}

/** The points again, with each gap along an axis as wide as `redraw` says. */
function respaced(points, redraw) {
  const [xs, ys] = ["x", "y"].map((axis) => {
    const values = points.map((point) => point[axis]).sort((a, b) => a - b);
    const places = new Map();
    let place = 0;
    for (const [at, value] of values.entries()) {
      place += redraw(value - (values[at - 1] ?? value));
      places.set(value, place);
    }
    return places;
  });
  return points.map(({ x, y }) => ({ x: xs.get(x), y: ys.get(y) }));
}

const sizeOf = (points) => Math.max(...points.flatMap(({ x, y }) => [x, y]));

/**
 * `points` are the places of a route, from a box's top left corner. Empty
 * country is left out, so that one far stop does not shrink the rest to a dot.
 * What is north or east of what stays true, though not always `toScale`.
 */
export function sketchOf(places, box) {
  const real = places.map(project);
  const longGap = LONG_GAP_IN_LEGS * usualLeg(real);
  const rest = sizeOf(respaced(real, (gap) => (gap > longGap ? 0 : gap)));
  let toScale = true;
  const drawn = respaced(real, (gap) => {
    const width = gap > longGap ? Math.min(gap, LONG_GAP_SHARE * rest) : gap;
    toScale &&= width === gap;
    return width;
  });
  const { across, down, scale } = frameOf(drawn, box);
  const fitted = (value, { middle, fit }) =>
    (value - middle) * Math.min(fit, toScale ? scale : MOST_STRETCH * scale);
  return {
    points: drawn.map(({ x, y }) => ({
      x: box.width / 2 + fitted(x, across),
      y: box.height / 2 + fitted(y, down),
    })),
    toScale,
  };
}

/**
 * `[{x, y, stops}]`, from a point for each stop. A stop whose target would overlap
 * an earlier one's shares that pin, so every pin stays whole. A shared pin shows
 * its first stop, so the next stop goes first and the finished ones last.
 */
export function groupPins(stops, points, targetSize) {
  const placed = stops
    .map((stop, at) => ({ stop, ...points[at] }))
    .sort((a, b) => urgency(a.stop) - urgency(b.stop));
  const pins = [];
  for (const { stop, x, y } of placed) {
    const under = pins.find(
      (pin) => Math.max(Math.abs(pin.x - x), Math.abs(pin.y - y)) < targetSize,
    );
    if (under) under.stops.push(stop);
    else pins.push({ x, y, stops: [stop] });
  }
  return pins;
}
