// Reads a pin from what people paste: a pair of numbers, degrees and minutes,
// or a link from a maps app.
import { latitude, longitude } from "./fields.js";

const DECIMAL = String.raw`-?\d{1,3}\.\d+`;

// A link's marker comes first, as "@" is only the middle of the map's view.
const IN_LINK = [
  `!3d(${DECIMAL})!4d(${DECIMAL})`,
  `[?&]mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
  `(?:[?&](?:q|query|ll|coordinate|daddr|destination)=|/(?:place|search)/)(${DECIMAL}),[+ ]?(${DECIMAL})`,
  `(?:geo:|@)(${DECIMAL}),(${DECIMAL})`,
].map((pattern) => new RegExp(pattern, "i"));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
// Whole degrees alone are 100 km wide, and more likely a slip than a pin.
const ANGLE = String.raw`([+-]?)(?:(\d{1,3}) ?° ?(${NUMBER}) ?'?(?: ?(${NUMBER}) ?")?|(\d{1,3}[.,]\d+) ?°?)`;
const GAP = " ?[,;/ ] ?";

// Each half is [letter before, sign, degrees, minutes, seconds, decimal, letter after].
const PAIRS = [
  `()${ANGLE}()${GAP}()${ANGLE}()`,
  `()${ANGLE} ?([NSEW])(?:${GAP})?()${ANGLE} ?([NSEW])`,
  `([NSEW]) ?${ANGLE}()(?:${GAP})?([NSEW]) ?${ANGLE}()`,
].map((pattern) => new RegExp(`^${pattern}$`));

const toNumber = (digits = "0") => Number(digits.replace(",", "."));

function readHalf([before, sign, degrees, minutes, seconds, decimal, after]) {
  const letter = before || after;
  const [ofDegree, ofMinute] = [toNumber(minutes), toNumber(seconds)];
  const size = toNumber(decimal ?? degrees) + ofDegree / 60 + ofMinute / 3600;
  const negative = sign === "-" || letter === "S" || letter === "W";
  return {
    value: ofDegree < 60 && ofMinute < 60 ? (negative ? -size : size) : NaN,
    eastWest: letter ? "EW".includes(letter) : null,
  };
}

const tidy = (text) =>
  text
    .toUpperCase()
    .replace(/[−–—]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]]/g, " ")
    .replace(/^\s*LAT\w*\s*[:=]?(.*?)(?:LON|LNG)[A-Z]*\s*[:=]?/s, "$1 ")
    .replace(/\s+/g, " ")
    .trim();

function readPair(text) {
  const match = PAIRS.map((pair) => pair.exec(tidy(text))).find(Boolean);
  if (!match) return [];
  const [first, second] = [match.slice(1, 8), match.slice(8)].map(readHalf);
  if (first.eastWest !== null && first.eastWest === second.eastWest) return [];
  const values = [first.value, second.value];
  return first.eastWest ? values.reverse() : values;
}

function readLink(text) {
  const link = text.replace(/%2C/gi, ",").replace(/%20/g, " ");
  const match = IN_LINK.map((pattern) => pattern.exec(link)).find(Boolean);
  return match?.slice(1).map(Number);
}

/** `{lat, lng}` to about 10 cm, or null if the text holds no place on Earth. */
export function parseCoordinates(text) {
  const [lat, lng] = (readLink(text) ?? readPair(text)).map((value) =>
    Number(value.toFixed(6)),
  );
  const onEarth =
    latitude.safeParse(lat).success && longitude.safeParse(lng).success;
  return onEarth ? { lat, lng } : null;
}
