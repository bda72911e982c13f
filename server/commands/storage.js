import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { openDatabase } from "../database/open.js";
import { StartupError } from "../errors.js";
import { stampDatabase } from "../queries/installation.js";

const WRONG_KIND = {
  demo: "This database holds real data, and the demo lets anyone in. Give the demo another DATA_DIR.",
  real: "This database is the demo's, where anyone could be anyone. Use another DATA_DIR.",
};

export const databaseFile = ({ dataDir }) =>
  join(dataDir, "field-service.sqlite");

/** For public data, which suits a demo and a real server alike. */
export async function openAnyStorage(settings) {
  const { databaseUrl: url, dataDir } = settings;
  try {
    if (!url) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return await openDatabase({ url, file: databaseFile(settings) });
  } catch (error) {
    const where = url ? "at DATABASE_URL" : `in ${dataDir}`;
    const cause = error.message || error.code;
    throw new StartupError(`Cannot open the database ${where}: ${cause}`);
  }
}

/** Opens the database that the settings name, if it is of their kind. */
export async function openStorage(settings) {
  const db = await openAnyStorage(settings);
  if ((await stampDatabase(db, settings.kind)) === settings.kind) return db;
  await db.destroy();
  throw new StartupError(WRONG_KIND[settings.kind]);
}
