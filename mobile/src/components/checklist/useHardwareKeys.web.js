import { useEffect, useEffectEvent } from "react";

const PAD_KEY = /^([\d.,-]|Backspace)$/;

/** Lets a keyboard work the number pad. `inSheet` is for a pad inside a sheet. */
export default function useHardwareKeys({ onKey, onEnter, inSheet = false }) {
  const onKeyDown = useEffectEvent((event) => {
    const isCovered = !inSheet && document.querySelector("[aria-modal]");
    const isTyping = event.target.matches("input, textarea");
    if (isCovered || isTyping || event.ctrlKey || event.metaKey) return;
    if (PAD_KEY.test(event.key)) onKey(event.key);
    else if (event.key === "Enter" && !event.target.matches("button")) {
      onEnter();
    }
  });
  useEffect(() => {
    document.addEventListener("keydown", onKeyDown);
    return () => document.removeEventListener("keydown", onKeyDown);
  }, []);
}
