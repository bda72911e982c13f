// A phone's storage, which outlives the app, and the app's life, which can end
// between any two of its calls to that storage.
import Database from "better-sqlite3-multiple-ciphers";
import { connectionTo } from "../driver.js";

const never = () => new Promise(() => {});

function createLife() {
  let announce;
  const life = {
    isOver: false,
    over: new Promise((resolve) => (announce = resolve)),
    callsLeft: Infinity,
    guard:
      (call) =>
      (...input) => {
        if (life.callsLeft-- <= 0) life.end();
        return life.isOver ? never() : call(...input);
      },
    end() {
      life.isOver = true;
      announce();
    },
  };
  return life;
}

const guardAll = ({ guard }, calls) =>
  Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [name, guard(call)]),
  );

export function createHardware() {
  const databases = new Map();
  const driverFor = (life) => ({
    list: async () => [...databases.keys()],
    async open(name) {
      if (!databases.has(name)) databases.set(name, new Database(":memory:"));
      const database = databases.get(name);
      if (database.inTransaction) database.exec("ROLLBACK");
      const { query } = connectionTo(database);
      return guardAll(life, { query, close: async () => {} });
    },
    async remove(name) {
      databases.get(name).close();
      databases.delete(name);
    },
  });

  return {
    databases,
    launch({ get, set, remove }) {
      const life = createLife();
      const driver = guardAll(life, driverFor(life));
      return { life, driver, secrets: guardAll(life, { get, set, remove }) };
    },
    close: () => databases.forEach((database) => database.close()),
  };
}
