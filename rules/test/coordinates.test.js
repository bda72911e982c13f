import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCoordinates } from "../index.js";

const PHOENIX = { lat: 33.4485, lng: -112.074 };

test("a pin reads the same however it is pasted", () => {
  for (const text of [
    "33.4485, -112.074",
    " 33.4485,-112.0740\n",
    "33.4485 -112.074",
    "33.4485\t−112.074",
    "(33.4485, -112.074)",
    "33,4485 -112,074",
    "33,4485, -112,074",
    "33,4485,-112,074",
    "33,4485; -112,074",
    "Lat: 33.4485, Long: -112.074",
    "latitude 33.4485\nlongitude -112.074",
    "33.44850° N, 112.07400° W",
    "33.4485n 112.074w",
    "112.074 W, 33.4485 N",
    `33°26'54.6"N 112°04'26.4"W`,
    "33° 26′ 54.6″ N, 112° 4′ 26.4″ W",
    "N 33° 26.910 W 112° 04.440",
    "geo:33.4485,-112.074",
    "https://maps.google.com/?q=33.4485%2C-112.074",
    "https://www.google.com/maps/@33.4485,-112.074,17z",
    "https://www.google.com/maps/place/X/@33.4,-112.1,17z/data=!3d33.4485!4d-112.074",
    "My pin https://maps.apple.com/?ll=33.4485,-112.074&q=Dropped%20Pin",
    "https://maps.apple.com/place?coordinate=33.4485,-112.074",
    "https://www.openstreetmap.org/?mlat=33.4485&mlon=-112.074#map=17/33.4/-112.1",
  ]) {
    assert.deepEqual(parseCoordinates(text), PHOENIX, text);
  }
});

test("south and east have their signs", () => {
  assert.deepEqual(parseCoordinates("33.8688° S, 151.2093° E"), {
    lat: -33.8688,
    lng: 151.2093,
  });
});

test("text that is not clearly a place gives no pin", () => {
  for (const text of [
    "",
    "33.4485",
    "33,44",
    "12 34",
    "12 Heron Way",
    "-112.074, 33.4485",
    "33.4485, -212.074",
    "33.4485 N, 112.074 N",
    `33°66'54.6"N 112°04'26.4"W`,
    "33.4485, -112.074, 12.5",
    "https://maps.app.goo.gl/abc123",
  ]) {
    assert.equal(parseCoordinates(text), null, text);
  }
});
