import { useState } from "react";
import { fieldBox } from "../Labelled";

/** The browser's own picker, whose values are already in the stored form. */
export default function DateInput({ mode, label, error, value, onChange }) {
  // The input reports "" while a part is being retyped, which is not yet a new value.
  const [partial, setPartial] = useState(false);
  const change = ({ target }) => {
    setPartial(!target.value);
    if (target.value) onChange(target.value);
  };
  return (
    <input
      type={mode}
      max={mode === "date" ? "9999-12-31" : undefined}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={partial ? "" : (value ?? "")}
      onChange={change}
      onBlur={() => setPartial(false)}
      className={`w-full min-w-0 font-regular text-body text-ink ${fieldBox(error)}`}
    />
  );
}
