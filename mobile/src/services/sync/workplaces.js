// A user's open databases, each with its sync. Besides the current workspace
// there may be former ones, which last until their unsent work has gone.
import { forgetCompany } from "../database/housekeeping.js";
import { syncStatus } from "../database/queries/syncStatus.js";
import { createEngine } from "./engine.js";

async function openWorkplace({ vault, member, onStatus, ...link }) {
  const db = await vault.open(member);
  const { workspaceId } = member();
  const workplace = { db, workspaceId };
  try {
    if (!link.admitPage) await db.write(forgetCompany);
    workplace.status = await db.read(syncStatus);
  } catch (error) {
    await db.close();
    throw error;
  }
  workplace.engine = createEngine({ ...link, db, workspaceId });
  db.watch(syncStatus, undefined, ({ data }) => {
    // A count that can't be read must not pass for Synced.
    const pending = Math.max(workplace.status.pending, 1);
    workplace.status = data ?? { ...workplace.status, pending };
    onStatus();
  });
  return workplace;
}

async function closeWorkplace({ engine, db }) {
  await engine.stop();
  await db.close();
}

/** `role()` is the user's present role in `workspaceId`, which may be null. */
export async function openWorkplaces(options) {
  const { vault, userId, workspaceId, role, onStatus, log } = options;
  const all = [];

  function status() {
    const total = (field) =>
      all.reduce((sum, each) => sum + each.status[field], 0);
    return {
      pending: total("pending"),
      failed: total("failed"),
      lastSuccessAt: all[0]?.status.lastSuccessAt ?? null,
    };
  }

  const open = (overrides) =>
    openWorkplace({
      ...options,
      onStatus: () => onStatus(status()),
      ...overrides,
    });

  async function openFormer(formerId) {
    const member = { userId, workspaceId: formerId, role: null };
    const former = await open({
      member: () => member,
      admitPage: null,
      onActivity: () => {},
    });
    if (former.status.pending > 0) return all.push(former);
    await closeWorkplace(former);
    await vault.destroy(member);
  }

  const held = await vault.workspacesOf(userId);
  if (workspaceId) {
    const member = () => ({ userId, workspaceId, role: role() });
    all.push(await open({ member }));
  }
  for (const formerId of held.filter((id) => id !== workspaceId)) {
    // A former company's database must not keep anyone from today's work.
    await openFormer(formerId).catch((error) =>
      log.error("former_database_failed", error.name),
    );
  }

  const each = (action) => () => Promise.all(all.map(action));
  return {
    db: workspaceId ? all[0].db : null,
    status,
    readAll: async (query) => (await each(({ db }) => db.read(query))()).flat(),
    writeAll: (operation, input) =>
      each(({ db }) => db.write(operation, input))(),
    syncNow: each(({ engine }) => engine.syncNow()),
    retry: each(({ engine }) => engine.retry()),
    idle: each(({ engine, db }) => engine.idle().then(db.settled)),
    close: each(closeWorkplace),
  };
}
