// A path, such as ["options", 1, "label"], names one field of a draft or a row.

export const valueAt = (holder, path) =>
  path.reduce((inner, part) => inner?.[part], holder);

export function withValueAt(holder, [part, ...rest], value) {
  if (part === undefined) return value;
  const copy = Array.isArray(holder) ? [...holder] : { ...holder };
  copy[part] = withValueAt(holder[part], rest, value);
  return copy;
}
