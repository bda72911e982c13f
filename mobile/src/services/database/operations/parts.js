// A site's parts. With `visitId`, the change also reaches that open visit.
import {
  LIMITS,
  partId as partIdOf,
  sitePartSchema,
  withPartRemoved,
} from "../../../../../rules/index.js";
import { record } from "../outbox.js";
import { siteBasis } from "../queries/visits.js";
import { getOrRefuse, parseOrRefuse, Refusal } from "../refusal.js";
import { openVisit } from "./openVisit.js";

const recordPart = (tx, entityId, payload) =>
  record(tx, { entity: "sitePart", entityId, payload });

const partsAt = (tx, siteId) =>
  tx.list("siteParts", "WHERE siteId = ?", [siteId]);

const isNamesake = (part) => (other) => partIdOf(other) === partIdOf(part);

async function changeVisitParts(tx, visitId, change) {
  if (!visitId) return;
  const visit = await openVisit(tx, visitId);
  const basis = visit.basis ?? (await siteBasis(tx, visit));
  const parts = change(basis.parts);
  await tx.put("visits", { ...visit, basis: { ...basis, parts } });
}

// A renamed part keeps its first name's id, which a new part then can't take.
async function createPart(tx, fields, siblings) {
  const derived = partIdOf(fields);
  const retired = siblings.find(isNamesake(fields));
  const isTaken = siblings.some(({ id }) => id === derived);
  const id = retired?.id ?? (isTaken ? tx.newId() : derived);
  const live = siblings.filter((part) => !part.retiredAt);
  if (live.length >= LIMITS.partsPerSite) {
    throw new Refusal(
      "too_many_parts",
      `A site has at most ${LIMITS.partsPerSite} parts.`,
    );
  }
  const order =
    retired?.order ?? Math.max(0, ...live.map((part) => part.order ?? 0)) + 1;
  await recordPart(tx, id, { ...fields, order, retiredAt: null });
  return tx.get("siteParts", id);
}

/** Adding a name that the site has, or once had, gives that part. */
export async function addPart(tx, { visitId, ...input }) {
  const { siteId } = visitId ? await openVisit(tx, visitId) : input;
  const fields = parseOrRefuse(sitePartSchema, { ...input, siteId });
  await getOrRefuse(tx, "sites", siteId);
  const siblings = await partsAt(tx, siteId);
  const part =
    siblings.filter(({ retiredAt }) => !retiredAt).find(isNamesake(fields)) ??
    (await createPart(tx, fields, siblings));
  const { id, kind, name } = part;
  await changeVisitParts(tx, visitId, (parts) =>
    parts.some((each) => each.id === id)
      ? parts.map((each) =>
          each.id === id && each.removed ? { id, kind, name } : each,
        )
      : [...parts, { id, kind, name, added: true }],
  );
  return part;
}

export async function renamePart(tx, { visitId, partId, name: typed }) {
  const part = await getOrRefuse(tx, "siteParts", partId);
  const name = parseOrRefuse(sitePartSchema.shape.name, typed);
  const isUsed = (await partsAt(tx, part.siteId))
    .filter((other) => other.id !== partId && !other.retiredAt)
    .some(isNamesake({ ...part, name }));
  if (isUsed) throw new Refusal("name_taken", `"${name}" is already here.`);
  await recordPart(tx, partId, { name });
  await changeVisitParts(tx, visitId, (parts) =>
    parts.map((each) => (each.id === partId ? { ...each, name } : each)),
  );
}

export async function retirePart(tx, { visitId, partId }) {
  await getOrRefuse(tx, "siteParts", partId);
  await recordPart(tx, partId, { retiredAt: tx.now() });
  await changeVisitParts(tx, visitId, (parts) =>
    withPartRemoved(parts, partId),
  );
}
