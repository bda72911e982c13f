// Fields that the last change wins. An item that is applied out of its turn,
// after a refusal or a restore, must leave alone those changed since.
import { OFFICE_JOB_FIELDS } from "./jobs.js";

const CHANGED_TOGETHER = [
  ["lat", "lng"],
  ["templateId", "templateVersion", "templateVersionId"],
];

const IS_EDITABLE = {
  customer: () => true,
  site: () => true,
  sitePart: () => true,
  visit: () => true,
  template: (field) => field === "archived",
  job: (field, payload) =>
    OFFICE_JOB_FIELDS.includes(field) && !payload.insertOnly,
};

export const editedFields = ({ entity, payload }) =>
  Object.keys(payload).filter((field) => IS_EDITABLE[entity]?.(field, payload));

/** The item's payload without the `newer` fields, or null if none of it is left. */
export function withoutEdits(item, newer) {
  const outdated = newer.flatMap(
    (field) => CHANGED_TOGETHER.find((group) => group.includes(field)) ?? field,
  );
  const dropped = editedFields(item).filter((name) => outdated.includes(name));
  if (dropped.length === 0) return item.payload;
  const left = Object.entries(item.payload).filter(
    ([field]) => !dropped.includes(field),
  );
  return left.length > 0 ? Object.fromEntries(left) : null;
}
