// Without commas, nothing marks where a street ends and its town begins. So a
// typed address is read in every way, and the table says which one exists.
import { DIRECTIONS, STATES } from "../../../rules/index.js";
import {
  fold,
  houseKey,
  isStreetWord,
  postcodeKey,
  regionKey,
  townKey,
  UNIT_WORD,
  unitKey,
  wordsOf,
} from "./spelling.js";

const LONGEST_STREET = 10;
const LONGEST_REGION = 3;

// "4", "12b", "C-2", "R 208" or "G".
const UNIT_ID = String.raw`(?:[a-z][ -](?=\d{1,4}\b))?[a-z]{0,2}\d[a-z\d]*(?:-\d+)?|[a-z]{1,2}`;
const UNIT = new RegExp(
  String.raw`(?:# ?|\b${UNIT_WORD}(?![a-z])\.? ?){1,3}(${UNIT_ID})\b`,
  "g",
);
const COUNTRY = /\b(?:usa?|united states(?: of america)?)[.,\s]*$/;

const textsOf = (words) => words.map(({ text }) => text);

/** Takes the unit out, and notes for each word whether a comma came before it. */
function split(address) {
  let unit = "";
  const words = fold(address)
    .replace(/[^\S\n]+/g, " ")
    .replace(COUNTRY, "")
    .replace(/^ ?#(?=\d\w* [a-z])/, "")
    .replace(UNIT, (match, id) => {
      unit = unitKey(wordsOf(id));
      return ",";
    })
    .split(/[,;\n]/)
    .flatMap((piece) =>
      wordsOf(piece).map((text, index) => ({ text, afterComma: index === 0 })),
    );
  return { unit, words };
}

const hasComma = (words) => words.slice(1).some((word) => word.afterComma);

/** Each street that the words could begin with, and the words left after it. */
export function streetsIn(address) {
  const { unit, words } = split(address);
  const [number, ...after] = words;
  const streets = [];
  for (let end = 1; end <= Math.min(after.length, LONGEST_STREET); end++) {
    const [street, rest] = [after.slice(0, end), after.slice(end)];
    // "T Street, SE, Washington" is one street. "Main St, North Bend" is not.
    if (hasComma(street) && rest[0]?.afterComma === false) continue;
    streets.push({ house: houseKey(number.text, textsOf(street)), unit, rest });
  }
  return streets;
}

/** Whether words that nothing confirms could be the end of a longer street. */
function mayBeStreet(words) {
  const comma = words.findIndex((word) => word.afterComma);
  const sameLine = comma < 0 ? words : words.slice(0, comma);
  return (
    textsOf(sameLine).some(isStreetWord) ||
    textsOf(words).some((text) => /\d/.test(text)) ||
    (words.length > 0 && DIRECTIONS.has(words[0].text) && hasComma(words))
  );
}

// What a row is compared with. A part that was not typed is null.
const townOf = (words) => ({
  key: hasComma(words) ? null : townKey(textsOf(words)),
  mayBeStreet: mayBeStreet(words),
});

const regionOf = (words) => ({
  key: regionKey(textsOf(words)),
  isState: STATES.has(textsOf(words).join(" ")),
  mayBeStreet: mayBeStreet(words),
});

const postcodeOf = (words) => ({
  key: postcodeKey(textsOf(words)),
  isZip: words.length === 1 && /^\d{5}(-\d{4})?$/.test(words[0].text),
});

/** Each way to take all of the words as a town, a region and a postcode. */
function placesIn(words) {
  const part = (read, start, end) =>
    start < end ? read(words.slice(start, end)) : null;
  const places = [];
  for (let codeWords = 0; codeWords <= 2; codeWords++) {
    for (let regionWords = 0; regionWords <= LONGEST_REGION; regionWords++) {
      const regionEnd = words.length - codeWords;
      const townEnd = regionEnd - regionWords;
      if (townEnd < 0) continue;
      places.push({
        town: part(townOf, 0, townEnd),
        region: part(regionOf, townEnd, regionEnd),
        postcode: part(postcodeOf, regionEnd, words.length),
      });
    }
  }
  return places;
}

const isPostcode = ({ key, isZip }, row) =>
  row.postcode ? key === row.postcode : isZip;

const isRegion = ({ key, isState }, row) =>
  row.region ? key === row.region : isState;

function agrees({ town, region, postcode }, row) {
  if (postcode && !isPostcode(postcode, row)) return false;
  if (region && !isRegion(region, row)) return false;
  if (town && row.town) return town.key === row.town;
  // What the table lacks is taken on trust only when the postcode agrees.
  if (postcode) return Boolean(row.postcode) && !town?.mayBeStreet;
  if (town) return false;
  return !region || (Boolean(row.region) && !region.mayBeStreet);
}

/**
 * Gives a test of whether the words after a street name a row's place. They are
 * read once, as a common street or a large complex has thousands of rows.
 * A unit with no "Apt" or "#" before it counts only if it is the row's own.
 */
export function rowTestOf({ rest }) {
  const readings = [0, 1, 2].map((length) => ({
    unit: length > 0 ? unitKey(textsOf(rest.slice(0, length))) : null,
    places: placesIn(rest.slice(length)),
  }));
  return (row) =>
    readings.some(
      ({ unit, places }) =>
        (unit === null || (unit !== "" && unit === row.unit)) &&
        places.some((place) => agrees(place, row)),
    );
}
