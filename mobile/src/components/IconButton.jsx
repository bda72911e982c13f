import { memo } from "react";
import { buttonTones, tones } from "@/styles/tones";
import Icon from "./Icon";
import Touchable from "./Touchable";

const bare = { ground: "bg-transparent", border: "border-transparent" };
const variants = {
  ...buttonTones,
  plain: { ...bare, ink: "ink" },
  bar: { ...bare, ink: "onBar" },
};

function IconButton({
  icon,
  label,
  variant = "quiet",
  disabled,
  className = "",
  ...props
}) {
  const { ground, border, ink } = disabled ? tones.disabled : variants[variant];
  return (
    <Touchable
      label={label}
      disabled={disabled}
      className={`h-target w-target items-center justify-center rounded-full border-2 ${ground} ${border} ${className}`}
      {...props}
    >
      <Icon icon={icon} tone={ink} size={28} />
    </Touchable>
  );
}

export default memo(IconButton);
