import { visitId } from "../../../rules/index.js";

/** The sender's visits that these answers or photos name. */
function visitIdsOf(items, entity, userId) {
  const runs = new Map(
    items
      .filter((item) => item.entity === entity)
      .map(({ payload }) => [payload.jobId, payload.run ?? 1]),
  );
  return [...runs].map(([jobId, run]) => visitId({ jobId, run, userId }));
}

/** Loads, in a few queries, the rows that these items are likely to need. */
export async function readAhead({ rows, sender }, items) {
  const idsOf = (entity) =>
    items.filter((item) => item.entity === entity).map((item) => item.entityId);
  const named = (field) =>
    items
      .filter((item) => item.entity !== "template")
      .map(({ payload }) => payload[field] ?? payload.visit?.[field]);

  const jobIds = [...idsOf("job"), ...named("jobId")];
  await rows.preload("customers", [
    ...idsOf("customer"),
    ...named("customerId"),
  ]);
  await rows.preload("sites", [...idsOf("site"), ...named("siteId")]);
  await rows.preload("siteParts", idsOf("sitePart"));
  await rows.preload("jobs", jobIds);
  await rows.preloadChildren("jobHolders", jobIds);
  await rows.preloadChildren("visits", jobIds);
  await rows.preload("results", idsOf("stepResult"));
  await rows.preload("photos", idsOf("photo"));
  const { userId } = sender;
  await rows.preloadChildren(
    "results",
    visitIdsOf(items, "stepResult", userId),
  );
  await rows.preloadChildren("photos", visitIdsOf(items, "photo", userId));
}
