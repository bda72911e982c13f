import assert from "node:assert/strict";
import { test } from "node:test";
import { groupPins, sketchOf } from "../../src/utils/mapView.js";

const BOX = { width: 324, height: 232, margin: 38 };
const TARGET = 56;

const ROUND_THE_BLOCK = [
  { lat: 33.4, lng: -112.1 },
  { lat: 33.41, lng: -112.1 },
  { lat: 33.41, lng: -112.088 },
  { lat: 33.4, lng: -112.088 },
];
const FAR_EAST = { lat: 33.4, lng: -110 };

test("one far stop does not merge the others' pins, and stays on its side", () => {
  const sites = [...ROUND_THE_BLOCK, FAR_EAST];
  const { points, toScale } = sketchOf(sites, BOX);
  const stops = sites.map(() => ({ job: { status: "scheduled" } }));
  assert.equal(groupPins(stops, points, TARGET).length, sites.length);
  assert.equal(toScale, false);
  assert.equal(Math.round(points.at(-1).x), BOX.width - BOX.margin);
  assert.ok(points[1].y < points[0].y, "North is up");
});

test("an even route is to scale, and stops at one place are in the middle", () => {
  assert.equal(sketchOf(ROUND_THE_BLOCK, BOX).toScale, true);
  const middle = { x: BOX.width / 2, y: BOX.height / 2 };
  assert.deepEqual(sketchOf([FAR_EAST, FAR_EAST], BOX), {
    points: [middle, middle],
    toScale: true,
  });
});
