// A client that knows nothing of parts can still answer a step that repeats.
import { currentBasis, partId } from "../../../rules/index.js";

async function addFirstPart({ rows }, siteId, { kind, noun, suggestions }) {
  const fields = { siteId, kind, name: suggestions[0] ?? noun };
  const id = partId(fields);
  const stored = await rows.find("siteParts", id);
  const part = stored ?? { id, ...fields, order: 0 };
  rows.put("siteParts", { ...part, retiredAt: null });
  return { id, kind, name: part.name };
}

/**
 * The first part that a `repeat` runs for, made if the site has none, and the
 * visit with that part in it: {visit, partId}.
 */
export async function withDefaultPart(push, visit, repeat) {
  const isOfKind = ({ kind }) => kind === repeat.kind;
  const known = visit.basis?.parts.find(isOfKind);
  if (known) return { visit, partId: known.id };

  const { parts } = currentBasis({
    parts: await push.rows.children("siteParts", visit.siteId),
  });
  const listed = parts.find(isOfKind);
  if (!listed && push.sender.removed) return { visit, partId: null };
  const part = listed ?? (await addFirstPart(push, visit.siteId, repeat));
  const basis = visit.basis && {
    ...visit.basis,
    parts: [...visit.basis.parts, part],
  };
  return { visit: { ...visit, basis }, partId: part.id };
}
