/** What the site's memory answers for this visit. */
export default ({ items }) =>
  items.filter(({ state, part }) => state === "remembered" && !part?.removed);
