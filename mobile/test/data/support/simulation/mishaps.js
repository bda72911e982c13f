// What goes wrong apart from the network. Each answers whether it happened.
import { ok, send } from "../../../../../server/test/support/client.js";

const HOUR = 3_600_000;

export const tokensOn = (phone) =>
  JSON.parse(phone.secrets.values.get("tokens") ?? "null")?.tokens;

async function removeOrRehire(world) {
  const { company, drifter, network } = world;
  const { person } = drifter;
  if (world.isDrifterRemoved) {
    const { code } = await ok(company.owner.post("/invite-codes", {}));
    await ok((await world.signIn(person)).post("/workspaces/join", { code }));
    await world.signInOn(drifter);
    world.isDrifterRemoved = false;
    return true;
  }
  // A removed member's phone drops its sent work, so no restore can call on it.
  const isWaiting = network.waiting.some(({ phone }) => phone === drifter);
  if (drifter.mayOweWork || (world.hasRestored && isWaiting)) return false;
  world.backup = null;
  world.isDrifterRemoved = world.hasRemoved = true;
  await ok(company.owner.delete(`/members/${person.user.id}`));
  return true;
}

export const MISHAPS = {
  killedApp({ dice }, phone) {
    phone.life.callsLeft = dice.below(40);
    return true;
  },
  noSignal(world, phone) {
    phone.isCutOff = !phone.isCutOff;
    phone.online = !phone.isCutOff;
    if (phone.online) phone.session.workplaces()?.syncNow();
    return phone.isCutOff;
  },
  wrongClock({ dice }, phone) {
    phone.skew = dice.pick([-9000, -24, -1, 1, 24, 9000]) * HOUR;
    return true;
  },
  async lapsedSession({ url }, phone) {
    const token = tokensOn(phone)?.token;
    if (token) await send(`${url}/auth/sign-out`, { method: "POST", token });
    return Boolean(token);
  },
  async strayRequest({ network, dice }) {
    const [stray] = network.strays.splice(dice.below(3), 1);
    if (stray) await network.serve(stray);
    return Boolean(stray);
  },
  removal: removeOrRehire,
  async roleChange({ company, drifter, dice, isDrifterRemoved }) {
    if (isDrifterRemoved) return false;
    const role = dice.pick(["dispatcher", "worker"]);
    const path = `/members/${drifter.person.user.id}`;
    await ok(company.owner.patch(path, { role }));
    return true;
  },
  async restore(world) {
    const { backup, network, drifter } = world;
    if (!backup) return false;
    await backup.restore();
    // Connections end with the server, though a reply may be on its way still.
    network.strays = [];
    world.ledger.noteRestore();
    world.hasRestored = drifter.mayOweWork = true;
    return true;
  },
};
