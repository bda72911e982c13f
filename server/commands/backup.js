import { existsSync, renameSync, statSync } from "node:fs";
import { open } from "node:fs/promises";
import { dirname, join, resolve, sep } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { connectDatabase, openDatabase } from "../database/open.js";
import { copySqlite, sealSqlite } from "../database/sqliteFiles.js";
import { StartupError } from "../errors.js";
import { kindOf } from "../queries/installation.js";
import {
  describeTables,
  inSnapshot,
  replaceTables,
  schemaOf,
} from "../queries/tables.js";
import { readStorageSettings } from "../settings.js";
import { scratchFile } from "./scratchFile.js";
import { cannot, databaseFile, placeOf, withDatabase } from "./storage.js";

const isFolder = (path) =>
  statSync(path, { throwIfNoEntry: false })?.isDirectory();

function datedName(kind) {
  const time = new Date().toISOString().replace(/:|\.\d+/g, "");
  return `field-service-${kind === "demo" ? "demo-" : ""}${time}.sqlite`;
}

function requireUnused(file) {
  if (existsSync(file)) {
    throw new StartupError(
      `${file} already exists. Name a new file, or a folder.`,
    );
  }
}

// A job that ran with the wrong settings must not go on saving an empty database.
const noDatabase = (settings) =>
  new StartupError(
    `There is no database ${placeOf(settings)}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );

async function copyPostgres(from, to, settings) {
  const schema = await schemaOf(from);
  if (schema.length === 0) throw noDatabase(settings);
  if (!isDeepStrictEqual(schema, await schemaOf(to))) {
    throw new StartupError(
      "Another version of field-service serves this database. Back it up with that version.",
    );
  }
  const tables = await describeTables(to);
  await inSnapshot(from, (trx) => replaceTables({ from: trx, to, tables }));
}

/** It runs no migration on the original, which an older server may be using. */
async function copyDatabase(settings, file) {
  const { databaseUrl: url } = settings;
  if (url) {
    return withDatabase(connectDatabase({ url }), (from) =>
      withDatabase(openDatabase({ file }), (to) =>
        copyPostgres(from, to, settings),
      ),
    );
  }
  if (!existsSync(databaseFile(settings))) throw noDatabase(settings);
  copySqlite(databaseFile(settings), file);
}

async function flush(path, flags) {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** The file gets its name only once it is whole, checked and on the disk. */
async function writeBackup(settings, path) {
  const intoFolder = isFolder(path) || path.endsWith(sep);
  const folder = resolve(intoFolder ? path : dirname(path));
  if (!isFolder(folder))
    throw new StartupError(`There is no folder ${folder}.`);
  if (!intoFolder) requireUnused(path);

  const copy = scratchFile(folder);
  await copyDatabase(settings, copy);
  const kind = await withDatabase(connectDatabase({ file: copy }), kindOf);
  sealSqlite(copy);
  await flush(copy, "r+");

  const file = resolve(intoFolder ? join(folder, datedName(kind)) : path);
  requireUnused(file);
  renameSync(copy, file);
  // Windows cannot flush a folder.
  if (process.platform !== "win32") await flush(folder, "r");
  return { file, kind };
}

export async function backup(path) {
  const settings = readStorageSettings(process.env);
  const { file, kind } = await writeBackup(settings, path).catch(
    cannot(`back up the database ${placeOf(settings)} to ${path}`),
  );
  const megabytes = (statSync(file).size / 1e6).toFixed(1);
  const what = kind === "demo" ? "the demo's data" : "the database";
  console.log(`Saved ${what} to ${file} (${megabytes} MB).`);
}
