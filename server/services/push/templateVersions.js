// A checklist's versions are numbered as they arrive, and the last is current.
export async function newestVersion(rows, templateId) {
  const versions = await rows.children("templateVersions", templateId);
  return versions.sort((a, b) => b.version - a.version)[0];
}

export async function addVersion({ rows, now }, { id, versionId, content }) {
  const newest = await newestVersion(rows, id);
  return rows.put("templateVersions", {
    id: versionId,
    templateId: id,
    version: (newest?.version ?? 0) + 1,
    content,
    archived: newest?.archived ?? false,
    createdAt: now,
  });
}

// No phone can send a copy again after a restore, so its id leads back to its
// original: the first 8 digits are some strides further on.
const STRIDE = 0x9e3779b1;
const MOST_STRIDES = 100;

function stridesFrom(id, strides) {
  const head = (parseInt(id.slice(0, 8), 16) + strides * STRIDE) >>> 0;
  return head.toString(16).padStart(8, "0") + id.slice(8);
}

const addCopy = (rows, { templateId, content, createdAt }, versionId) =>
  addVersion({ rows, now: createdAt }, { id: templateId, versionId, content });

export async function makeCurrentAgain(rows, version) {
  let id = version.id;
  while (await rows.find("templateVersions", id)) id = stridesFrom(id, 1);
  await addCopy(rows, version, id);
}

async function originalOf(rows, copyId) {
  const ids = Array.from({ length: MOST_STRIDES }, (_, n) =>
    stridesFrom(copyId, -1 - n),
  );
  await rows.preload("templateVersions", ids);
  for (const id of ids) {
    const version = await rows.find("templateVersions", id);
    if (version) return version;
  }
}

/** The version with this id, if any. A copy that a restore lost is made again. */
export async function recoverVersion(rows, id) {
  const stored = await rows.find("templateVersions", id);
  const original = !stored && (await originalOf(rows, id));
  if (!original) return stored;
  const current = await newestVersion(rows, original.templateId);
  const copy = await addCopy(rows, original, id);
  if (current.id !== original.id) await makeCurrentAgain(rows, current);
  return copy;
}
