/** A `SelectField`'s options for these members. */
export const workerOptions = (members) =>
  members.map(({ userId, displayName }) => ({
    value: userId,
    label: displayName,
  }));
