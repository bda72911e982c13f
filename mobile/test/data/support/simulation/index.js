// Plays one seed: a day of work under faults, then calm, then the checks.
import assert from "node:assert/strict";
import { skipJob } from "../../../../src/services/database/index.js";
import { unsentItems } from "../../../../src/services/database/outbox.js";
import { MINUTE, SECOND } from "../crew.js";
import { checkPhones } from "./checkPhones.js";
import { checkServer } from "./checkServer.js";
import { MISHAPS } from "./mishaps.js";
import { fieldWork, firstPlans, officeWork, openVisitsOn } from "./people.js";
import { createWorld } from "./world.js";

const STEPS = 90;
const FAULT_PERCENT = 25;
const CALM_ROUNDS = 30;

const EVENTS = {
  fieldWork: 26,
  officeWork: 22,
  sync: 18,
  oneRequest: 8,
  timePasses: 4,
  retry: 2,
  backup: 2,
  killedApp: 4,
  noSignal: 3,
  wrongClock: 2,
  lapsedSession: 1,
  strayRequest: 4,
  removal: 1,
  roleChange: 1,
  restore: 2,
};

const needsSignIn = ({ state }) => state.lapsed || state.status === "signedOut";

async function passRequest(world, request, note) {
  const { network, dice } = world;
  const isDisturbed = !request.reply && dice.chance(FAULT_PERCENT);
  if (isDisturbed) note(await network.disturb(request), { isFault: true });
  else await network.deliver(request);
  await world.settle();
}

async function play(world, event, { note, takeBackup }) {
  const { dice, network, phones } = world;
  const phone = dice.pick(event === "officeWork" ? phones.slice(0, 2) : phones);
  note(`${event} on phone ${phones.indexOf(phone)}`);
  if (needsSignIn(phone) && dice.chance(50)) await world.signInOn(phone);
  const workplaces = phone.session.workplaces();
  const next = () =>
    network.waiting.find(
      (request) => request.phone === phone && !request.reply,
    );

  if (MISHAPS[event]) {
    if (await MISHAPS[event](world, phone)) note(event, { isFault: true });
  } else if (event === "backup") {
    if (!world.isDrifterRemoved) world.backup = await takeBackup?.();
  } else if (event === "timePasses") {
    const span = dice.pick([SECOND, MINUTE, 10 * MINUTE]);
    await phone.timers.advance(span, () => {});
  } else if (event === "oneRequest") {
    const request = dice.pick(network.waiting);
    if (request) await passRequest(world, request, note);
  } else if (event === "sync" || event === "retry") {
    workplaces?.[event === "sync" ? "syncNow" : "retry"]();
    await world.settle();
    const held = network.waiting.filter((each) => each.phone === phone);
    for (const request of held.filter(({ reply }) => reply)) {
      await passRequest(world, request, note);
    }
    while (next() && dice.chance(93)) await passRequest(world, next(), note);
  } else if (phone.state.db) {
    const work = event === "fieldWork" ? fieldWork : officeWork;
    await world.attempt(phone, work(world, phone));
  }
  await world.settle();
}

async function calmDown(world) {
  const { network, phones } = world;
  for (const phone of phones) {
    Object.assign(phone, { isCutOff: false, online: true, skew: 0 });
    phone.life.callsLeft = Infinity;
  }
  for (const stray of network.strays.splice(0)) await network.serve(stray);
  while (network.waiting.length > 0) {
    await network.deliver(network.waiting[0]);
    await world.settle();
  }
  network.calm = true;
}

/** Nobody does more than sign in, press Retry at an Error and end their visits. */
async function drain(world) {
  const { phones, ledger, network } = world;
  for (let round = 0; round < CALM_ROUNDS; round++) {
    const writes = network.writes;
    for (const phone of phones) {
      const missedJoin =
        phone.state.status === "unjoined" && !world.isDrifterRemoved;
      if (needsSignIn(phone) || missedJoin) await world.signInOn(phone);
      else if (phone.status.failed > 0) await phone.retry();
      else await phone.timers.fireNext(phone.idle);
      await phone.idle();
      const open = phone.state.db ? await openVisitsOn(world, phone) : [];
      for (const { id: visitId } of open) {
        await ledger.run(phone, skipJob, { visitId, reason: "End of the day" });
      }
    }
    if (phones.some(({ status }) => status.pending > 0)) continue;
    if (network.writes > writes) continue;
    for (const phone of phones.filter((each) => !needsSignIn(each))) {
      await phone.sync();
    }
    if (network.writes === writes && !phones.some(needsSignIn)) return;
  }
  const queues = await Promise.all(
    phones.map((phone) => phone.session.workplaces()?.readAll(unsentItems)),
  );
  assert.fail(`A queue is stuck: ${JSON.stringify(queues)}`);
}

/**
 * `urls` are server processes over one database, with the stand-in provider.
 * `takeBackup()` gives `{restore()}`; without it there are no restores.
 * `upset(index)` may break a server that has a request in hand, and names how.
 * If nobody disturbs the servers (`isSteady`), a 5xx of theirs fails the seed.
 * Answers `{trace, faults, acknowledged, lost, problems}`.
 */
export async function simulate(seed, { urls, takeBackup, upset, isSteady }) {
  const outcome = { trace: [], faults: {}, lost: [], problems: [] };
  function note(words, { isFault } = {}) {
    outcome.trace.push(isFault ? `  ! ${words}` : words);
    if (isFault) outcome.faults[words] = (outcome.faults[words] ?? 0) + 1;
  }
  const world = await createWorld(seed, { urls, note, upset });
  try {
    await firstPlans(world, world.phones[0]);
    for (const phone of world.phones) await phone.sync();
    world.backup = await takeBackup?.();
    world.network.calm = false;
    for (let step = 0; step < STEPS; step++) {
      world.tick();
      await play(world, world.dice.weighted(EVENTS), { note, takeBackup });
    }
    await calmDown(world);
    await drain(world);
    const server = await checkServer(world);
    outcome.lost = server.lost;
    outcome.problems = server.problems;
    await checkPhones(world, server.jobs);
    if (isSteady) assert.deepEqual(world.crashes, [], "The server failed");
  } catch (error) {
    outcome.problems.push(error.stack);
  } finally {
    await world.close();
  }
  return { ...outcome, acknowledged: world.ledger.acknowledged() };
}
