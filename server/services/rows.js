export const pluck = (rows, field) => rows.map((row) => row[field]);

export const live = (rows) => rows.filter(({ deletedAt }) => !deletedAt);
