import { mkdirSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { connectDatabase, openDatabase } from "../database/open.js";
import {
  copySqlite,
  isSqliteOpen,
  sealSqlite,
} from "../database/sqliteFiles.js";
import { StartupError } from "../errors.js";
import { kindOf } from "../queries/installation.js";
import { emptyWriteAheadLog } from "../queries/purge.js";
import { hasOtherConnections } from "../queries/restore.js";
import { describeTables, replaceTables, schemaOf } from "../queries/tables.js";
import {
  listEveryMember,
  ownersAmong,
  readAccounts,
  takeAccessAway,
} from "../services/restore.js";
import { readStorageSettings } from "../settings.js";
import { reportRestore } from "./restoreReport.js";
import { scratchFile } from "./scratchFile.js";
import {
  cannot,
  databaseFile,
  openAnyStorage,
  placeOf,
  withDatabase,
} from "./storage.js";

const WRONG_KIND = {
  demo: "This is a backup of the demo, where anyone could be anyone. It can replace only a demo's database.",
  real: "This backup holds real data, and the database is the demo's. Use another DATA_DIR.",
};

function scratchFolder({ databaseUrl, dataDir }) {
  if (databaseUrl) return tmpdir();
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return dataDir;
}

/** A checked copy at the newest schema. The backup itself is only read. */
async function openCopy(backup, settings) {
  const found = statSync(backup, { throwIfNoEntry: false });
  if (!found) throw new Error("There is no such file.");
  if (!found.isFile()) throw new Error("It is a folder. Name a file in it.");
  const file = scratchFile(scratchFolder(settings));
  copySqlite(backup, file);
  sealSqlite(file);
  const schema = await withDatabase(connectDatabase({ file }), schemaOf);
  if (schema.length === 0) throw new Error("It is not a field-service backup.");
  return openDatabase({ file });
}

/** A running server would go on acknowledging work that the restore then erases. */
async function requireStopped(settings) {
  const { databaseUrl: url } = settings;
  const isInUse = url
    ? await withDatabase(connectDatabase({ url }), hasOtherConnections)
    : isSqliteOpen(databaseFile(settings));
  if (isInUse) {
    throw new StartupError(
      `The database ${placeOf(settings)} is in use. Stop every server process, and anything else that has it open, then restore.`,
    );
  }
}

/** Refuses before anything changes. Gives the accounts that will be replaced. */
async function checkTarget({ copy, target, settings }, { replace }) {
  const kind = (await kindOf(copy)) ?? "real";
  if (kind !== ((await kindOf(target)) ?? "real")) {
    throw new StartupError(WRONG_KIND[kind]);
  }
  const accounts = await readAccounts(target);
  if (accounts.users.size > 0 && !replace) {
    throw new StartupError(
      `The database ${placeOf(settings)} holds data. Stop the server, back that data up, and add --replace.`,
    );
  }
  return accounts;
}

async function putBack(databases, { replace, remove = [], erase = [] }) {
  const { copy, target } = databases;
  const later = await checkTarget(databases, { replace });
  const { users } = await readAccounts(copy);
  const unknown = [...remove, ...erase].find((id) => !users.has(id));
  if (unknown) {
    throw new StartupError(`Nobody in the backup has the id ${unknown}.`);
  }

  const before = await listEveryMember(copy);
  const context = { db: copy, now: () => new Date() };
  await takeAccessAway(context, { later, remove, erase });
  const tables = await describeTables(copy);
  await replaceTables({ from: copy, to: target, tables });
  await emptyWriteAheadLog(target);
  return {
    before,
    after: await listEveryMember(copy),
    users: (await readAccounts(copy)).users,
    laterOwners: ownersAmong(later.memberships.values()),
    knewLater: [...users.keys()].some((id) => later.users.has(id)),
  };
}

function suggestEmptyDatabase({ message }) {
  throw new StartupError(
    `${message}\nIf it is damaged or too new, restore into an empty DATA_DIR or a new PostgreSQL database.`,
  );
}

export async function restore(backup, options) {
  const settings = readStorageSettings(process.env);
  await requireStopped(settings).catch(
    cannot(`open the database ${placeOf(settings)}`),
  );
  const outcome = await withDatabase(
    openCopy(backup, settings).catch(cannot(`restore from ${backup}`)),
    (copy) =>
      withDatabase(
        openAnyStorage(settings).catch(suggestEmptyDatabase),
        (target) => putBack({ copy, target, settings }, options),
      ),
  ).catch(cannot(`restore the database ${placeOf(settings)}`));
  console.log(`Restored ${backup} to the database ${placeOf(settings)}.`);
  console.log(reportRestore(outcome));
}
