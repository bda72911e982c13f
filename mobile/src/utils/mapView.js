// Places on a Web Mercator map, where the world is 512 points wide at zoom 0.
import { isFinished } from "../../../rules/index.js";

const WORLD = 512;
const CLOSEST_ZOOM = 15;
// The projection has no poles.
const FURTHEST_LAT = 85;
const WIDEST_GAP_IN_LEGS = 2;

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

function extentOf(values) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: most - least };
}

function frameOf(points, { width, height, margin }) {
  const across = extentOf(points.map(({ x }) => x));
  const down = extentOf(points.map(({ y }) => y));
  const scale = Math.min(
    (width - 2 * margin) / across.span,
    (height - 2 * margin) / down.span,
    2 ** CLOSEST_ZOOM,
  );
  return { x: across.middle, y: down.middle, scale };
}

/** The `{centre, zoom}` that shows every place, `margin` inside a box's edges. */
export function viewOf(places, box) {
  const { x, y, scale } = frameOf(places.map(project), box);
  return {
    centre: {
      lng: (x / WORLD) * 360,
      lat: Math.atan(Math.sinh((-y / WORLD) * 2 * Math.PI)) / RADIANS,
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

/** For each value, how much to take out so that no gap below it is wider. */
function excessOf(values, widestGap) {
  const sorted = [...new Set(values)].sort((a, b) => a - b);
  const excess = new Map();
  let total = 0;
  for (const [at, value] of sorted.entries()) {
    total += Math.max(0, value - (sorted[at - 1] ?? value) - widestGap);
    excess.set(value, total);
  }
  return values.map((value) => excess.get(value));
}

/**
 * `points` are the places of a route, from a box's top left corner. Empty
 * country is left out, so that one far stop does not shrink the rest to a dot.
 * What is north or east of what stays true, though not always `toScale`.
 */
export function sketchOf(places, box) {
  const real = places.map(project);
  const widestGap = WIDEST_GAP_IN_LEGS * usualLeg(real);
  const [left, up] = ["x", "y"].map((axis) =>
    excessOf(
      real.map((point) => point[axis]),
      widestGap,
    ),
  );
  const drawn = real.map(({ x, y }, at) => ({
    x: x - left[at],
    y: y - up[at],
  }));
  const frame = frameOf(drawn, box);
  return {
    points: drawn.map(({ x, y }) => ({
      x: box.width / 2 + (x - frame.x) * frame.scale,
      y: box.height / 2 + (y - frame.y) * frame.scale,
    })),
    toScale: [...left, ...up].every((excess) => excess === 0),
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
