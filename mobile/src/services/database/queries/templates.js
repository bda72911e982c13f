// A version that the server has not numbered yet will come after all the others.
const NEWEST_FIRST = "ORDER BY data ->> 'provisional' DESC, version DESC";

export const currentTemplate = (tx, { templateId }) =>
  tx.first("templates", `WHERE templateId = ? ${NEWEST_FIRST}`, [templateId]);

/** The current version of each, by name. */
export const listTemplates = (tx, { archived = false } = {}) =>
  tx.list(
    "templates",
    `WHERE seq IN (
       SELECT (SELECT seq FROM templates WHERE templateId = each.templateId
               ${NEWEST_FIRST} LIMIT 1)
       FROM (SELECT DISTINCT templateId FROM templates) AS each)
     AND coalesce(data ->> 'archived', 0) = ?
     ORDER BY data ->> 'name' COLLATE NOCASE, templateId`,
    [Number(archived)],
  );
