// Without commas, nothing marks where a street ends and its town begins. So a
// typed address is read in every way, and the table says which one exists.
import { DIRECTIONS, STATES } from "./abbreviations.js";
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

const isPostcode = (words, row) =>
  row.postcode
    ? postcodeKey(textsOf(words)) === row.postcode
    : words.length === 1 && /^\d{5}(-\d{4})?$/.test(words[0].text);

const isRegion = (words, row) =>
  row.region
    ? regionKey(textsOf(words)) === row.region
    : STATES.has(textsOf(words).join(" "));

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

function agrees({ town, region, postcode }, row) {
  const named = (words) => words.length > 0;
  if (named(postcode) && !isPostcode(postcode, row)) return false;
  if (named(region) && !isRegion(region, row)) return false;
  if (named(town) && row.town) {
    return !hasComma(town) && townKey(textsOf(town)) === row.town;
  }
  // What the table lacks is taken on trust only when the postcode agrees.
  if (named(postcode)) return Boolean(row.postcode) && !mayBeStreet(town);
  if (named(town)) return false;
  return !named(region) || (Boolean(row.region) && !mayBeStreet(region));
}

/** Whether every word after the street is the row's town, region or postcode. */
function namesPlace(words, row) {
  for (let codeWords = 0; codeWords <= 2; codeWords++) {
    for (let regionWords = 0; regionWords <= LONGEST_REGION; regionWords++) {
      const regionEnd = words.length - codeWords;
      const townEnd = regionEnd - regionWords;
      const parts = {
        town: words.slice(0, townEnd),
        region: words.slice(townEnd, regionEnd),
        postcode: words.slice(regionEnd),
      };
      if (townEnd >= 0 && agrees(parts, row)) return true;
    }
  }
  return false;
}

/** A unit with no "Apt" or "#" before it counts only if it is the row's own. */
export function fitsRow({ rest }, row) {
  const startsWithUnit = (length) =>
    row.unit && unitKey(textsOf(rest.slice(0, length))) === row.unit;
  return [0, 1, 2].some(
    (length) =>
      (length === 0 || startsWithUnit(length)) &&
      namesPlace(rest.slice(length), row),
  );
}
