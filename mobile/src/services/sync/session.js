// Who is signed in on this phone, and so which database is open and syncing.
import { Mutex } from "async-mutex";
import { createVault } from "../database/vault.js";
import { createUserClient, withVerbs } from "../http/client.js";
import { createTransport } from "../http/transport.js";
import { accountAfterPage, createAccountStore, moveTo } from "./account.js";
import { openWorkplaces } from "./workplaces.js";

const SIGNED_OUT = {
  user: null,
  workspace: null,
  membership: null,
  removedFrom: null,
};

export const FIRST_SESSION = {
  ...SIGNED_OUT,
  status: "restoring",
  lapsed: false,
  failure: null,
  db: null,
};

export const FIRST_SYNC = {
  pending: 0,
  failed: 0,
  lastSuccessAt: null,
  syncing: false,
  problem: null,
};

/**
 * `device` is `{serverUrl, driver, secrets, gzip, timers, now, randomHex,
 * isOnline, log}`. `onSession` and `onSync` get the fields that changed.
 */
export function createSession({ onSession, onSync, ...device }) {
  const vault = createVault(device);
  const send = createTransport(device);
  const saved = createAccountStore(device.secrets);
  const changes = new Mutex();
  let account = SIGNED_OUT;
  let client = null;
  let workplaces = null;
  let arrivals = 0;

  const inTurn = (change) => changes.runExclusive(change);

  function connect(tokens) {
    client?.close();
    client = createUserClient({
      send,
      tokens,
      async onTokens(fresh) {
        if (!fresh) onSession({ lapsed: true });
        await saved.writeTokens(account.user.id, fresh);
      },
    });
    onSession({ lapsed: !tokens });
  }

  async function closeData() {
    const closing = workplaces;
    workplaces = null;
    await closing?.close();
    onSync(FIRST_SYNC);
  }

  const showFailure = (failure) =>
    onSession({ ...account, status: "failed", failure, db: null });

  async function openData() {
    await closeData();
    workplaces = await openWorkplaces({
      ...device,
      vault,
      client,
      userId: account.user.id,
      workspaceId: account.workspace?.id ?? null,
      role: () => account.membership?.role,
      admitPage,
      onActivity: onSync,
      onStatus: onSync,
    });
    const { db } = workplaces;
    const status = db ? "ready" : "unjoined";
    onSync(workplaces.status());
    onSession({ ...account, status, failure: null, db });
    workplaces.syncNow();
  }

  async function adopt(next) {
    const isSameData =
      workplaces && next.workspace?.id === account.workspace?.id;
    await saved.write(next);
    account = next;
    if (isSameData) onSession(account);
    else await openData().catch(showFailure);
  }

  /** Drops news about a session that has ended while it waited its turn. */
  function update(change) {
    const asked = client;
    return inTurn(() => asked && asked === client && adopt(change()));
  }

  function arrive(reply) {
    arrivals++;
    return moveTo(account, reply);
  }

  async function refreshAccount() {
    const [asked, before] = [client, arrivals];
    const reply = await asked.get("/me");
    if (asked !== client || !reply?.user) return;
    // A join or a sign-in that finished meanwhile is newer than this reply.
    await update(() =>
      arrivals === before ? moveTo(account, reply) : account,
    );
  }

  // Neither change is awaited: it may have to wait for this very sync to stop.
  function admitPage(page) {
    const next = accountAfterPage(account, page);
    if (!next) {
      refreshAccount().catch((error) => onSync({ problem: error.message }));
    } else if (next !== account) {
      account = next;
      update(() => account).catch(showFailure);
    }
    return next !== null;
  }

  function showSignedOut() {
    client?.close();
    client = null;
    account = SIGNED_OUT;
    onSession({ ...FIRST_SESSION, status: "signedOut" });
  }

  async function restore() {
    const stored = await saved.read();
    const held = await vault.workspacesOf(stored?.user.id);
    // iOS keeps secrets through a reinstall, though not the database.
    if (!stored || (stored.workspace && !held.includes(stored.workspace.id))) {
      await saved.clear();
      return showSignedOut();
    }
    account = stored;
    connect(await saved.readTokens(account.user.id));
    await openData();
  }

  async function signedIn({ token, refreshToken, ...reply }) {
    const tokens = { token, refreshToken };
    if (client && reply.user.id === account.user.id) {
      client.setTokens(tokens);
      onSession({ lapsed: false });
      workplaces?.syncNow();
    } else {
      client?.close();
      await closeData();
      account = { ...SIGNED_OUT, user: reply.user };
      connect(tokens);
    }
    await saved.writeTokens(reply.user.id, tokens);
    await adopt(arrive(reply));
  }

  async function signOut() {
    client?.close();
    await closeData();
    const userId = account.user?.id;
    for (const workspaceId of await vault.workspacesOf(userId)) {
      await vault.destroy({ userId, workspaceId });
    }
    const tokens = await saved.readTokens(userId);
    showSignedOut();
    await saved.clear();
    // With no signal, the server's side of the session runs out by itself.
    const leaving = createUserClient({ send, tokens, onTokens: () => {} });
    leaving.post("/auth/sign-out").catch(() => {});
  }

  return {
    restore: () => inTurn(() => restore().catch(showFailure)),
    signedIn: (reply) => inTurn(() => signedIn(reply)),
    joined: (reply) => update(() => arrive(reply)),
    refreshAccount,
    signOut: () => inTurn(() => signOut().catch(showFailure)),
    api: () => client ?? withVerbs(send),
    publicApi: withVerbs(send),
    workplaces: () => workplaces,
    settled: () => inTurn(() => {}),
    close: () =>
      inTurn(async () => {
        client?.close();
        client = null;
        await closeData();
      }),
  };
}
