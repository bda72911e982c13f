export const utcDay = (date) => date.toISOString().slice(0, 10);
