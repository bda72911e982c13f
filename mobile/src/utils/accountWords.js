import { counted } from "./counted.js";

export const ROLE_NAMES = {
  owner: "Owner",
  dispatcher: "Dispatcher",
  worker: "Worker",
};

export const unsentWords = (count) =>
  count === 1
    ? "1 item has not been sent"
    : `${count} items have not been sent`;

export const unsavedDraftWords = (count) =>
  `${counted(count, "checklist draft")} not saved`;
