import { valueAt, withValueAt } from "@rules";

const startsWith = (path, start) =>
  start.every((part, index) => path[index] === part);

/**
 * One place in a form: its `value`, its own `error`, the first `fault` at or
 * beneath it, `set`, and `at` to go deeper. `change` takes holder => holder.
 */
export default function fieldOf(form, path = []) {
  const { holder, problems, change } = form;
  const within = problems.filter((each) => startsWith(each.path, path));
  return {
    value: valueAt(holder, path),
    error: within.find((each) => each.path.length === path.length)?.reason,
    fault: within[0]?.reason,
    set: (value) => change((latest) => withValueAt(latest, path, value)),
    at: (...deeper) => fieldOf(form, [...path, ...deeper]),
  };
}
