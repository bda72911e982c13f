import { randomBytes } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { createClock } from "../../../../server/test/support/clock.js";
import { localDay } from "../../../../rules/index.js";
import {
  createSession,
  FIRST_SESSION,
  FIRST_SYNC,
} from "../../../src/services/sync/session.js";
import { createDriver } from "./driver.js";
import { createTimers } from "./timers.js";

function createSecrets() {
  const values = new Map();
  return {
    values,
    get: async (name) => values.get(name) ?? null,
    set: async (name, value) => void values.set(name, value),
    remove: async (name) => void values.delete(name),
  };
}

/**
 * The shipped database, session and sync code, signed in as `person` and with
 * its first download done. After that it syncs only on `sync()`, `retry()` and
 * `wait(ms)`. `server` needs only a `url`. `deviceFor(phone)` replaces parts of
 * the device at each launch.
 */
export async function openPhone(server, person, options = {}) {
  const { encrypted, wrapDriver = (driver) => driver, deviceFor } = options;
  const folder = mkdtempSync(join(tmpdir(), "phone-"));
  const timers = createTimers();
  const events = new EventEmitter();
  const phone = {
    folder,
    files: () => readdirSync(folder),
    clock: createClock(),
    timers,
    secrets: createSecrets(),
    /** What the system claims. Use the server's faults to really cut it off. */
    online: true,
    /** What the app logged as its own faults. */
    errors: [],

    async run(operation, input) {
      const result = await phone.state.db.write(operation, input);
      await phone.state.db.settled();
      return result;
    },
    read: (query, input) => phone.state.db.read(query, input),
    today: () => localDay(phone.clock.now()),

    /** Resolves when every sync and session change under way has ended. */
    async idle() {
      let workplaces;
      do {
        workplaces = phone.session.workplaces();
        await workplaces?.idle();
        await phone.session.settled();
      } while (workplaces !== phone.session.workplaces());
    },
    /** For a change of session that sync sets off but does not wait for. */
    async until(holds) {
      while (!holds(phone.state)) await once(events, "session");
      await phone.idle();
    },
    async sync() {
      await phone.session.workplaces().syncNow();
      await phone.idle();
    },
    async retry() {
      await phone.session.workplaces().retry();
      await phone.idle();
    },
    /** Moves the timers on, but not the clock. */
    wait: (ms) => timers.advance(ms, phone.idle),

    async signIn({ token, refreshToken, user, workspace, membership }) {
      const reply = { token, refreshToken, user, workspace, membership };
      await phone.session.signedIn(reply);
      await phone.idle();
    },
    /** Resolves as soon as the saved session is open, before any sync. */
    async relaunch() {
      await phone.session?.close();
      phone.state = { ...FIRST_SESSION };
      phone.status = { ...FIRST_SYNC };
      phone.session = createSession({
        serverUrl: server.url,
        driver: wrapDriver(createDriver(folder, { encrypted })),
        secrets: phone.secrets,
        gzip: gzipSync,
        randomHex: async (count) => randomBytes(count).toString("hex"),
        now: phone.clock.now,
        timers,
        isOnline: () => phone.online,
        log: { error: (...words) => phone.errors.push(words) },
        onSession(change) {
          Object.assign(phone.state, change);
          events.emit("session");
        },
        onSync: (change) => Object.assign(phone.status, change),
        ...deviceFor?.(phone),
      });
      await phone.session.restore();
    },
    async close() {
      await phone.session?.close();
      rmSync(folder, { recursive: true });
    },
  };
  await phone.relaunch();
  await phone.signIn(person);
  return phone;
}
