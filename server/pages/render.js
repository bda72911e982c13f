import { readdirSync, readFileSync } from "node:fs";
import Mustache from "mustache";
import {
  CLOSING_TERMS,
  PURGE_AFTER_DAYS,
  PURGED_NAME,
} from "../../rules/accounts.js";

const folder = new URL(".", import.meta.url);

const files = Object.fromEntries(
  readdirSync(folder)
    .filter((file) => /\.(mustache|css)$/.test(file))
    .map((file) => [
      file.split(".")[0],
      readFileSync(new URL(file, folder), "utf8"),
    ]),
);

/** The template `name` inside the layout. Any file here can be a partial. */
export const renderPage = (name, view) =>
  Mustache.render(
    files.layout,
    {
      purgeAfterDays: PURGE_AFTER_DAYS,
      purgedName: PURGED_NAME,
      closingTerms: CLOSING_TERMS,
      ...view,
    },
    { ...files, content: files[name] },
  );
