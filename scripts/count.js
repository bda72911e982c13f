import { InvalidArgumentError } from "commander";

/** Reads a command-line option that is a count. */
export function count(text) {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new InvalidArgumentError("Give a whole number from 1.");
}
