// One company with five phones: two in the office, two of one worker's, and
// that of a drifter, who is promoted, removed and hired again.
import { randomUUID } from "node:crypto";
import { setImmediate as microtasksDone } from "node:timers/promises";
import {
  signIn,
  startCompany,
} from "../../../../../server/test/support/people.js";
import { localDay } from "../../../../../rules/index.js";
import { Refusal } from "../../../../src/services/database/index.js";
import { openPhone } from "../phone.js";
import { createDice } from "./dice.js";
import { createHardware } from "./hardware.js";
import { createLedger } from "./ledger.js";
import { createNetwork } from "./network.js";

async function hireEveryone(url) {
  const identities = new Map();
  async function newcomer(name) {
    const subject = randomUUID();
    const person = await signIn(url, name, { subject });
    identities.set(person, () => signIn(url, name, { subject }));
    return person;
  }
  const company = await startCompany({ signIn: newcomer });
  const drifter = await company.hire("Drew Drifter");
  return { company, drifter, again: (person) => identities.get(person)() };
}

export async function createWorld(seed, { urls, note, upset }) {
  const { company, drifter, again } = await hireEveryone(urls[0]);
  const dice = createDice(seed);
  const ledger = createLedger();
  const opened = [];
  const crashes = [];
  let time = Date.now();
  let words = 0;

  function onServed({ phone, path, ...request }, reply) {
    const [route] = path.match(/^\/(photos|[/a-z]+)/);
    note(`  phone ${opened.indexOf(phone)} ${route}: ${reply.status}`);
    if (reply.status >= 500) crashes.push(route);
    if (reply.status !== 200) return;
    if (path.startsWith("/sync/pull")) phone.mayOweWork = false;
    if (!path.startsWith("/sync/push")) return;
    const { items } = JSON.parse(request.body);
    for (const [at, verdict] of JSON.parse(reply.data).results.entries()) {
      const { op, entity, payload, acceptedAt } = items[at];
      const words = [acceptedAt && "resent", op, entity, payload.status];
      const said = [
        verdict.repeated && "repeated",
        verdict.code ?? verdict.status,
      ];
      note(`    ${[...words, "->", ...said].filter(Boolean).join(" ")}`);
      if (verdict.acceptedAt) ledger.noteCommit(items[at], verdict);
    }
  }
  async function whileServing(index) {
    const fault = await upset?.(index);
    if (fault) note(fault, { isFault: true });
  }
  const network = createNetwork({ urls, dice, onServed, whileServing });

  async function addPhone(person, account = person) {
    const hardware = createHardware();
    const phone = await openPhone({ url: urls[0] }, account, {
      deviceFor(self) {
        const { life, ...storage } = hardware.launch(self.secrets);
        Object.assign(self, { life, hardware, person });
        return {
          ...storage,
          adapter: network.adapterFor(self, life),
          gzip: (text) => text,
          now: () => new Date(time + (self.skew ?? 0)),
        };
      },
    });
    opened.push(phone);
    return phone;
  }

  /** Lets each phone run until it needs the network, and relaunches the killed. */
  async function settle() {
    await microtasksDone();
    for (const phone of world.phones.filter(({ life }) => life.isOver)) {
      const own = network.waiting.filter((each) => each.phone === phone);
      own.forEach(network.abandon);
      phone.session = null;
      phone.timers.clear();
      await phone.relaunch();
      await microtasksDone();
    }
  }

  /** Ends when `work` does, is refused, or is cut short with the app. */
  async function attempt(phone, work) {
    await Promise.race([work, phone.life.over]).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    await settle();
  }

  const world = {
    url: urls[0],
    company,
    crashes,
    dice,
    ledger,
    network,
    workers: [company.worker, drifter],
    today: localDay(new Date()),
    made: { customers: [], sites: [], templates: [], jobs: [] },
    word: () => `Word ${++words}`,
    tick: () => (time += 1000),
    addPhone,
    settle,
    attempt,
    signIn: again,
    signInOn: async (phone) =>
      attempt(phone, phone.session.signedIn(await again(phone.person))),
    async close() {
      for (const phone of opened) {
        phone.life.end();
        phone.session = null;
        await phone.close();
        phone.hardware.close();
      }
    },
  };
  const { owner, dispatcher, worker } = company;
  world.phones = [
    // The owner's first session is for checking, and must never lapse.
    Object.assign(await addPhone(owner, await again(owner)), { isDesk: true }),
    Object.assign(await addPhone(dispatcher), { isDesk: true }),
    Object.assign(await addPhone(worker), { hasTwin: true }),
    Object.assign(await addPhone(worker, await again(worker)), {
      hasTwin: true,
    }),
    await addPhone(drifter),
  ];
  world.drifter = world.phones.at(-1);
  return world;
}
