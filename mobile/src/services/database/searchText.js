import { DIRECTIONS, STREET_TYPES } from "../../../../rules/index.js";

/** Lower case, with no accents or punctuation: what search compares. */
export const searchable = (text) =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replaceAll("&", "and")
    .replace(/[\u0300-\u036f'’().,+#%_\\-]/g, "");

const SHORT_FORMS = [...STREET_TYPES, ...DIRECTIONS];

const OTHER_SPELLINGS = new Map(
  SHORT_FORMS.map(([word, short]) => [
    word,
    SHORT_FORMS.filter((form) => form[1] === short && form[0] !== word).map(
      ([other]) => other,
    ),
  ]),
);

/** With each other way to write its words, so that "drive" finds "Dr" and "rd" finds "Road". */
export function searchableAddress(address) {
  const written = searchable(address).split(/\s+/);
  const others = written.flatMap((word) => OTHER_SPELLINGS.get(word) ?? []);
  return [...written, ...others].join(" ");
}
