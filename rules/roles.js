export const isOffice = (role) => role === "owner" || role === "dispatcher";

const OFFICE_ENTITIES = ["customer", "site", "template", "siteFact", "visit"];

/** Whether a role may send this kind of outbox item at all. */
export function mayPush(role, { entity, op }) {
  if (isOffice(role)) return true;
  if (entity === "job") return op === "upsert";
  return !OFFICE_ENTITIES.includes(entity);
}

/** A removed member's unsent work is still taken for this long. */
export const REMOVED_MEMBER_GRACE_DAYS = 7;
