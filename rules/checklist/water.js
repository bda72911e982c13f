// What kind of water a part holds, and what is being put in it. These go by the
// owner's own words, so that no edit of a checklist can switch them off.
const BROMINE = /bromi[nd]/i;
const SALT = /^salt/i;
const ACID =
  /muriatic|hydrochloric|bisul(f|ph)ate|sul(f|ph)uric|(?<!cyanuric )\bacid\b|\bph[ -]?(down|minus|reducer|decreaser|[-−–](?! ?\w))/i;
const SANITISER = /chlorine|chlorinat|hypo|(di|tri)-?chlor|bleach|shock|bromi/i;

const SAYS = {
  choice: ({ step, value }, words) =>
    step.options.some(
      ({ id, label }) => value.includes(id) && words.test(label),
    ),
  check: ({ step, value }, words) => value && words.test(step.label),
  reading: ({ step, value }, words) => value > 0 && words.test(step.label),
  materials: ({ value }, words) =>
    Array.isArray(value) && value.some(({ name }) => words.test(name)),
};

const says = (words) => (item) =>
  item.value !== null && SAYS[item.step.type]?.(item, words);

/** A salt reading says so by its size, which is for the index to weigh. */
export const isSaltWater = (items) =>
  items.filter(({ step }) => step.type !== "reading").some(says(SALT));

/**
 * `reading` is the one to be dosed. `memory` may be from other checklists, where
 * a choice is known only by its id.
 */
export function isBromineWater({ reading, items, memory }) {
  const isRestated = ({ key }) =>
    items.some(({ step, value }) => step.key === key && value !== null);
  const wasBromine = ({ type, value }) =>
    type === "choice" && Array.isArray(value) && BROMINE.test(value.join());
  return (
    BROMINE.test(reading.step.label) ||
    items.some(says(BROMINE)) ||
    memory.some((entry) => wasBromine(entry) && !isRestated(entry))
  );
}

/** `products` are [{name, isAcid?, isChlorine?}]. Null when they can share a day. */
export function mixingWarning(products) {
  const sanitisers = products.filter(
    ({ name, isChlorine }) => isChlorine || SANITISER.test(name),
  );
  if (sanitisers.length === 0) return null;
  if (products.some(({ name, isAcid }) => isAcid || ACID.test(name))) {
    return "Never mix acid and chlorine or bromine, and never add them at the same time.";
  }
  return new Set(sanitisers.map(({ name }) => name.toLowerCase())).size > 1
    ? "Never mix chlorine or bromine products with one another, or put one in another's feeder."
    : null;
}
