// SQLCipher through expo-sqlite.
import { Directory, Paths } from "expo-file-system";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

function files() {
  const folder = new Directory(Paths.document, "SQLite");
  return folder.exists ? folder.list() : [];
}

async function unlock(database, key) {
  await database.execAsync(`PRAGMA key = "x'${key}'"`);
  // Plain SQLite accepts the key and leaves the data readable.
  if (!(await database.getFirstAsync("PRAGMA cipher_version"))) {
    throw new Error(
      "This build of the app can't encrypt its data. It needs SQLCipher, which Expo Go lacks.",
    );
  }
  await database.execAsync("PRAGMA journal_mode = WAL");
  // On iOS a plain fsync leaves the data in the drive's cache.
  await database.execAsync("PRAGMA fullfsync = ON");
}

export const driver = {
  list: async () => files().map(({ name }) => name),

  async open(name, key) {
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    try {
      await unlock(database, key);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return {
      query: (sql, params = []) => database.getAllAsync(sql, params),
      close: () => database.closeAsync(),
    };
  },

  async remove(name) {
    await deleteDatabaseAsync(name);
    // A killed app leaves its write-ahead log beside the database.
    for (const file of files()) {
      if (file.name.startsWith(`${name}-`)) file.delete();
    }
  },
};
