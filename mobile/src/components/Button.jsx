import { memo } from "react";
import { ActivityIndicator, View } from "react-native";
import { usePalette } from "@/styles/Theme";
import { buttonTones, tones } from "@/styles/tones";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** `reason` says why the button is disabled, and shows only while it is. */
function Button({
  title,
  variant = "main",
  icon,
  iconAfter,
  tall = variant === "main",
  busy = false,
  disabled = false,
  reason,
  label = title,
  className = "",
  ...props
}) {
  const palette = usePalette();
  const { ground, border, ink } = disabled
    ? tones.disabled
    : buttonTones[variant];
  return (
    <View className={`gap-2 ${className}`}>
      {disabled && reason ? (
        <Text variant="small" tone="soft" className="text-center">
          {reason}
        </Text>
      ) : null}
      <Touchable
        label={label}
        main={tall}
        busy={busy}
        disabled={disabled}
        accessibilityHint={disabled ? reason : undefined}
        className={`grow flex-row items-center justify-center gap-2 rounded-full border-2 px-4 py-1 ${ground} ${border}`}
        {...props}
      >
        {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
        {!busy && icon && <Icon icon={icon} tone={ink} />}
        <Text variant="strong" tone={ink} className="shrink text-center">
          {title}
        </Text>
        {iconAfter && <Icon icon={iconAfter} tone={ink} />}
      </Touchable>
    </View>
  );
}

export default memo(Button);
