import { v5 } from "uuid";

const NAMESPACE = "7f0c5d52-3b1e-4a55-9d0b-6c1f4e8a2b97";

/** The same words give the same uuid on every phone and on the server. */
export const derivedId = (...words) => v5(words.join("/"), NAMESPACE);

export const visitId = ({ jobId, run, userId }) =>
  derivedId("visit", jobId, run, userId);

/** Part names that differ only in case or spacing name one part. */
export const comparablePartName = (name) =>
  name.toLowerCase().replace(/\s+/g, "");

/** Two workers who each add "Spa" while offline have added the same part. */
export const partId = ({ siteId, kind, name }) =>
  derivedId("part", siteId, kind, comparablePartName(name));
