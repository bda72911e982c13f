import assert from "node:assert/strict";
import { test } from "node:test";
import { keepHouse } from "../tasks/housekeeping.js";
import { takeBackup } from "./support/backup.js";
import {
  ok,
  refused,
  startCompany,
  startTestServer,
} from "./support/server.js";
import { addSite, pull } from "./support/work.js";

async function ownCompany(t) {
  const server = await startTestServer();
  t.after(server.close);
  return { server, ...(await startCompany(server)) };
}

const stampOf = ({ pages }) => pages.at(-1).stamp;

test("a cursor or a stamp from a lost history is known, at the same revision too", async (t) => {
  const { server, owner } = await ownCompany(t);
  const kept = await pull(owner);
  const backup = await takeBackup(server.db);
  await addSite(owner, { name: "Lost" });
  const lost = await pull(owner);
  await backup.restore();
  await addSite(owner, { name: "New" });

  const { pages, customers } = await pull(owner, { since: lost.cursor });
  assert.deepEqual([pages[0].reset, customers[0].name], [true, "New"]);
  await ok(owner.get(`/sync/pull?seen=${stampOf(kept)}`));
  const seen = `seen=${stampOf(kept)},${stampOf(lost)}`;
  await refused(owner.get(`/sync/pull?${seen}`), 409, "server_restored");
  const push = owner.post(`/sync/push?${seen}`, { items: [] });
  await refused(push, 409, "server_restored");
  await refused(owner.get("/sync/pull?seen=junk"), 400, "invalid_request");
});

test("old receipts and stamps are pruned, and that is not taken for a restore", async (t) => {
  const { server, owner } = await ownCompany(t);
  const old = await pull(owner);
  await addSite(owner);
  const newest = await pull(owner);
  async function countsAfter(days) {
    // In steps that the owner's session outlasts.
    for (const step of days) {
      server.clock.advance({ days: step });
      await ok(owner.get("/me"));
    }
    await keepHouse(server.app.context);
    const rows = (table) => server.db.selectFrom(table).selectAll().execute();
    return [(await rows("receipts")).length, (await rows("stamps")).length > 1];
  }

  assert.deepEqual(await countsAfter([60, 60, 59]), [2, true]);
  assert.deepEqual(await countsAfter([2]), [0, false]);
  const back = `/sync/pull?since=${old.cursor}&seen=${stampOf(old)}`;
  assert.equal((await ok(owner.get(back))).reset, true);
  const { pages } = await pull(owner, { since: newest.cursor });
  assert.equal(pages[0].reset, undefined);
});
