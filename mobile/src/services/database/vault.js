// One encrypted database for each user and workspace, each with its own key.
import { openDatabase } from "./database.js";

const KEY_BYTES = 32;

const nameOf = ({ userId, workspaceId }) => `${userId}_${workspaceId}.db`;
const secretOf = (name) => `key.${name}`;

/** `driver` is `{list(), open(name, key), remove(name)}`. */
export function createVault({ driver, secrets, now, randomHex }) {
  // A key is made only for a new database, never because a read failed.
  async function keyFor(name) {
    if (!(await driver.list()).includes(name)) {
      const key = await randomHex(KEY_BYTES);
      await secrets.set(secretOf(name), key);
      return key;
    }
    const key = await secrets.get(secretOf(name));
    if (!key) throw new Error("The key to this phone's saved work is missing.");
    return key;
  }

  return {
    async open(member) {
      const name = nameOf(member());
      const connection = await driver.open(name, await keyFor(name));
      return openDatabase({ connection, member, now, randomHex });
    },

    async workspacesOf(userId) {
      const names = await driver.list();
      return names
        .map((name) => name.match(/^(.+)_(.+)\.db$/))
        .filter((match) => match && match[1] === userId)
        .map((match) => match[2]);
    },

    /** The database must be closed. */
    async destroy(member) {
      await driver.remove(nameOf(member));
      await secrets.remove(secretOf(nameOf(member)));
    },
  };
}
