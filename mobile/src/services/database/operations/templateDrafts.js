// Unsaved edits of checklists. They stay on this phone and are never sent.
import { saveTemplate } from "./templates.js";

const rowId = (id) => `template/${id}`;

/** [{id, baseVersionId, draft}] */
export async function templateDrafts(tx) {
  const rows = await tx.list("drafts", "WHERE visitId IS NULL ORDER BY seq");
  return rows.map(({ value }) => value);
}

export const keepTemplateDraft = (tx, value) =>
  tx.put("drafts", { id: rowId(value.id), value });

export const dropTemplateDraft = (tx, { id }) =>
  tx.remove("drafts", "WHERE id = ?", [rowId(id)]);

export async function saveTemplateDraft(tx, { id, content }) {
  await dropTemplateDraft(tx, { id });
  return saveTemplate(tx, { id, content });
}
