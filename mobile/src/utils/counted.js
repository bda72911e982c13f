/** "1 stop", "3 stops" */
export const counted = (count, noun) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;
