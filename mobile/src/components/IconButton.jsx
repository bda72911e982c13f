import { memo } from "react";
import { tones } from "@/styles/tones";
import Icon from "./Icon";
import Touchable from "./Touchable";

const variants = {
  main: tones.dark,
  quiet: tones.neutral,
  danger: tones.red,
  plain: { ground: "bg-transparent", ink: "ink" },
  bar: { ground: "bg-transparent", ink: "onBar" },
};

function IconButton({
  icon,
  label,
  variant = "quiet",
  disabled,
  className = "",
  ...props
}) {
  const { ground, ink } = disabled ? tones.disabled : variants[variant];
  return (
    <Touchable
      label={label}
      disabled={disabled}
      className={`h-target w-target items-center justify-center rounded-full ${ground} ${className}`}
      {...props}
    >
      <Icon icon={icon} tone={ink} size={28} />
    </Touchable>
  );
}

export default memo(IconButton);
