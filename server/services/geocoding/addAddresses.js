import { deleteAddresses, insertAddresses } from "../../queries/addresses.js";
import { addressRow } from "./spelling.js";

// Each batch is its own transaction, so a running server never waits for long.
const BATCH = 5000;

/**
 * Stores addresses that the table lacks, and gives `{read, added, incomplete,
 * placeless}`. With `replace`, the old ones go once the first new ones are read.
 */
export async function addAddresses(db, addresses, options = {}) {
  const counts = { read: 0, added: 0, incomplete: 0, placeless: 0 };
  let mustEmpty = options.replace;
  let batch = [];

  async function store() {
    await db.transaction().execute(async (trx) => {
      if (mustEmpty) await deleteAddresses(trx);
      counts.added += await insertAddresses(trx, batch);
    });
    mustEmpty = false;
    batch = [];
  }

  for await (const address of addresses) {
    counts.read += 1;
    if (address) {
      const row = addressRow(address);
      if (!row.town && !row.postcode) counts.placeless += 1;
      batch.push(row);
    } else {
      counts.incomplete += 1;
    }
    if (batch.length === BATCH) await store();
    options.onProgress?.(counts);
  }
  if (batch.length > 0) await store();
  return counts;
}
