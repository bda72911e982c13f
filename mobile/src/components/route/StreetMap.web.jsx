// Keeps Mapbox out of the browser's bundle. The sketch is the map there.
export default function StreetMap() {
  return null;
}
