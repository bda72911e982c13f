import { setImmediate } from "node:timers/promises";
import { exportRows } from "../../../rules/index.js";
import { recordsOfDays } from "../../queries/records.js";
import { evaluateAll, placesOf, workerNames } from "./lookUps.js";

const VISITS_PER_BATCH = 100;

async function rowsOfBatch(db, visits, workers) {
  const placeOf = await placesOf(db, visits);
  return (await evaluateAll(db, visits)).flatMap((record) =>
    exportRows({
      ...record,
      ...placeOf(record.visit),
      worker: workers.get(record.visit.userId),
    }),
  );
}

/** Holds one batch at a time, and no connection between batches. */
export async function* exportAnswers({ db }, caller, { from, to }) {
  const { workspaceId } = caller.membership;
  const workers = await workerNames(db, workspaceId);
  const range = { workspaceId, from, to, limit: VISITS_PER_BATCH };

  let visits = await recordsOfDays(db, range);
  while (visits.length > 0) {
    yield* await rowsOfBatch(db, visits, workers);
    // SQLite answers without ever yielding, which would stall other requests.
    await setImmediate();
    visits = await recordsOfDays(db, { ...range, after: visits.at(-1) });
  }
}
