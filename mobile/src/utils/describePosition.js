import { formatNumber } from "@rules";

const METRES_PER_DEGREE = 111_195;

// Flat geometry is close enough to tell the driveway from the next town.
function metresBetween(a, b) {
  const squeeze = Math.cos((a.lat * Math.PI) / 180);
  const degrees = Math.hypot(a.lat - b.lat, (a.lng - b.lng) * squeeze);
  return degrees * METRES_PER_DEGREE;
}

const describeLength = (metres) =>
  metres < 1000
    ? `${Math.round(metres)} m`
    : `${formatNumber(Math.round(metres / 100) / 10)} km`;

/** Where a phone was, and how far that is from the site's pin. */
export default function describePosition(position, site) {
  if (!position) return "No position recorded";
  const { lat, lng, accuracy } = position;
  const margin = accuracy ? ` (±${describeLength(accuracy)})` : "";
  const place = `${lat.toFixed(5)}, ${lng.toFixed(5)}${margin}`;
  if (site?.lat == null) return place;
  return `${describeLength(metresBetween(position, site))} from the site\n${place}`;
}
