import { mkdirSync } from "node:fs";
import { join, resolve } from "node:path";
import { openDatabase } from "../database/open.js";
import { StartupError } from "../errors.js";
import { stampDatabase } from "../queries/installation.js";

const WRONG_KIND = {
  demo: "This database holds real data, and the demo lets anyone in. Give the demo another DATA_DIR.",
  real: "This database is the demo's, where anyone could be anyone. Use another DATA_DIR.",
};

export const databaseFile = ({ dataDir }) =>
  join(dataDir, "field-service.sqlite");

export const placeOf = ({ databaseUrl, dataDir }) =>
  databaseUrl ? "at DATABASE_URL" : `in ${resolve(dataDir)}`;

const CAUSES = [
  [
    /Could not locate the bindings file|NODE_MODULE_VERSION/,
    "SQLite is not built for this Node. Install again, with --allow-scripts=better-sqlite3-multiple-ciphers.",
  ],
  [/^corrupted migrations/, "A newer version of field-service made it."],
  [/^EEXIST.*mkdir/, "DATA_DIR must be a folder, and this is a file."],
  [/disk image is malformed/, "The file is damaged or cut short (malformed)."],
  [/is not a database/, "The file is not SQLite. If it is packed, unpack it."],
];

/** Why a database or a file failed, in words that an operator can act on. */
function causeOf({ message, code }) {
  const [, cause] = CAUSES.find(([sign]) => sign.test(message)) ?? [];
  return cause ?? (message || code);
}

/** For `catch`: says what could not be done, and why. */
export const cannot = (what) => (error) => {
  if (error instanceof StartupError) throw error;
  throw new StartupError(`Cannot ${what}: ${causeOf(error)}`);
};

/** For public data, which suits a demo and a real server alike. */
export async function openAnyStorage(settings) {
  const { databaseUrl: url, dataDir } = settings;
  try {
    if (!url) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return await openDatabase({ url, file: databaseFile(settings) });
  } catch (error) {
    return cannot(`open the database ${placeOf(settings)}`)(error);
  }
}

/** Opens the database that the settings name, if it is of their kind. */
export async function openStorage(settings) {
  const db = await openAnyStorage(settings);
  if ((await stampDatabase(db, settings.kind)) === settings.kind) return db;
  await db.destroy();
  throw new StartupError(WRONG_KIND[settings.kind]);
}

/** Closes the database that is `opening` once `use` is done with it. */
export async function withDatabase(opening, use) {
  const db = await opening;
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}
