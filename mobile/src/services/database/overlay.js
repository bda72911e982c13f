// Shows the unsent changes over downloaded rows.
import { withoutEdits } from "../../../../rules/index.js";
import { effectsOf } from "./effects.js";
import { unsentItems } from "./outbox.js";

// The server spells out a missing value as null, and the phone leaves it out.
const differs = (a, b) =>
  !b ||
  Object.keys(b).some(
    (field) =>
      JSON.stringify(a[field] ?? null) !== JSON.stringify(b[field] ?? null),
  );

/**
 * Answers `lists` as the phone should hold them. An item that changes a row here
 * is marked, because the phone then has no copy of what the server holds.
 */
export async function withUnsentChanges(tx, lists) {
  const effects = new Map();
  for (const item of await unsentItems(tx)) {
    const payload = withoutEdits(item, item.outdated ?? []);
    if (!payload) continue;
    for (const { table, id, apply } of effectsOf({ ...item, payload }, tx)) {
      const target = `${table}/${id}`;
      if (!effects.has(target)) effects.set(target, []);
      effects.get(target).push({ item, apply });
    }
  }
  const covering = new Set();
  const overlay = (table) => (downloaded) => {
    const own = effects.get(`${table}/${downloaded.id}`);
    if (!own) return downloaded;
    const row = own.reduce((current, { apply }) => apply(current), downloaded);
    if (differs(downloaded, row)) own.forEach(({ item }) => covering.add(item));
    return row;
  };
  const shown = lists.map(([table, rows]) => [
    table,
    rows.map(overlay(table)).filter(Boolean),
  ]);
  await tx.put(
    "outbox",
    [...covering].map((item) => ({ ...item, coversDownload: true })),
  );
  return shown;
}
