import { useState } from "react";

const blankAsNull = (value) => (value === "" ? null : (value ?? null));

/**
 * Keeps only what the user edits, over `stored`. So a field that a sync changes
 * while the form is open shows its new value, and a save does not put the old one back.
 */
export default function useForm(schema, stored) {
  const [edits, setEdits] = useState({});
  const [checked, setChecked] = useState(false);
  const values = { ...stored, ...edits };
  const { data, error } = schema.safeParse(values);
  const set = (fields) => setEdits((before) => ({ ...before, ...fields }));

  const errorOf = (name) =>
    checked
      ? error?.issues.find(({ path }) => path[0] === name)?.message
      : undefined;

  const bind = (handler) => (name) => ({
    value: values[name],
    error: errorOf(name),
    [handler]: (value) => set({ [name]: value }),
  });

  return {
    values,
    set,
    changed: Object.entries(edits).some(
      ([name, value]) => blankAsNull(value) !== blankAsNull(stored[name]),
    ),
    invalid: checked && Boolean(error),
    /** The props of a `TextField`. */
    typed: bind("onChangeText"),
    /** The props of any other field. */
    picked: bind("onChange"),
    /** A handler that gives `action` the cleaned values, or else shows the errors. */
    whenValid: (action) => () => {
      setChecked(true);
      if (error) return;
      const cleaned = Object.entries(data).map(([name, value]) => [
        name,
        blankAsNull(value),
      ]);
      action(Object.fromEntries(cleaned));
    },
  };
}
