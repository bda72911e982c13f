import { Pressable } from "react-native";
import { admitTap } from "@/utils/bounce";

/**
 * The base of every control: big enough for a glove, and it shows that it was pressed.
 * `guarded` is for a tap that puts another control under the finger.
 */
export default function Touchable({
  role = "button",
  label,
  checked,
  selected,
  busy,
  disabled = false,
  main = false,
  guarded = false,
  onPress,
  className = "",
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      aria-busy={busy}
      disabled={disabled || busy}
      // The press event is withheld, so that an action can be passed as it is.
      onPress={(event) => {
        if (!guarded || admitTap(event?.nativeEvent)) onPress?.();
      }}
      className={`min-w-target select-none active:opacity-60 ${main ? "min-h-main" : "min-h-target"} ${className}`}
      {...props}
    />
  );
}
