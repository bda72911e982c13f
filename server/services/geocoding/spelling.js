// One spelling for each part of an address, so that what a file holds and what
// a person types can be compared as equal text.
import {
  DIRECTIONS,
  NAME_WORDS,
  STATES,
  STREET_TYPES,
} from "../../../rules/index.js";

const SHORT = new Map([...DIRECTIONS, ...STREET_TYPES, ...NAME_WORDS]);

// "12-14", "1/2" and "36.1" are each one word.
const WORD = /(?:[\p{L}\p{N}]|(?<=\d)[-/.](?=\d))+/gu;

export const UNIT_WORD =
  "(?:apt|apartment|unit|suite|ste|lot|bldg|building|floor|room|rm|space|spc|trlr|flat)";
const UNIT_LABELS = new RegExp(`^(?:${UNIT_WORD} )+`);

/** Lower case, without accents or apostrophes, and with "N.W." as "nw". */
export const fold = (text) =>
  text
    .replace(/(?<=\d)(?=[¼½¾])/g, " ")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘`]/gu, "")
    .replaceAll("⁄", "/")
    .replace(/\p{Pd}/gu, "-")
    .replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, "")
    .replace(/(?<=\d)-(?=[a-z]\b)/g, "");

export const wordsOf = (text) => fold(text).match(WORD) ?? [];

const shorten = (word) =>
  SHORT.get(word) ?? word.replace(/^(\d+)(?:st|nd|rd|th)$/, "$1");

export const isStreetWord = (word) =>
  DIRECTIONS.has(word) || STREET_TYPES.has(word);

/** In "E Street NW" the letter is the name, and East Street is another street. */
const isNamedByDirection = ([name, type, ...rest]) =>
  DIRECTIONS.has(name) &&
  STREET_TYPES.has(type) &&
  rest.every((word) => DIRECTIONS.has(word));

export function houseKey(number, street) {
  const words = street.map(shorten);
  if (isNamedByDirection(street)) words[0] = street[0];
  return [number, ...words].join(" ");
}

export const townKey = (words) => words.map(shorten).join(" ");

export const regionKey = (words) =>
  STATES.get(words.join(" ")) ?? words.join(" ");

/** Without a ZIP code's extra four digits, or the zeros that spreadsheets drop. */
export const postcodeKey = (words) =>
  words
    .join("")
    .replace(/^(\d{5})-?\d{4}$/, "$1")
    .replace(/^0+/, "");

export const unitKey = (words) =>
  words.join(" ").replace(UNIT_LABELS, "").replace(/[ -]/g, "");

/** The stored form of an address from a file. */
export function addressRow({ number, street, lat, lng, ...place }) {
  const { town = "", region = "", postcode = "", unit = "" } = place;
  const [first, ...rest] = wordsOf(number.replace(/(?<=\d) (?=[a-z]$)/i, ""));
  return {
    house: houseKey(first, [...rest, ...wordsOf(street)]),
    town: townKey(wordsOf(town)),
    region: regionKey(wordsOf(region)),
    postcode: postcodeKey(wordsOf(postcode)),
    unit: unitKey(wordsOf(unit)),
    lat: Number(lat.toFixed(7)),
    lng: Number(lng.toFixed(7)),
  };
}
