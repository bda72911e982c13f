import { memo } from "react";
import { Text as NativeText } from "react-native";
import { usePalette } from "@/styles/Theme";

const variants = {
  display: "font-heavy text-display",
  title: "font-heavy text-title",
  heading: "font-bold text-heading",
  strong: "font-bold text-body",
  body: "font-regular text-body",
  caption: "font-bold text-small",
  small: "font-regular text-small",
  label: "font-bold text-label",
};

/** `tone` is a palette name. `className` is for layout; it cannot change size or colour. */
function Text({
  variant = "body",
  tone = "ink",
  className = "",
  style,
  ...props
}) {
  const palette = usePalette();
  return (
    <NativeText
      role={variant === "title" ? "heading" : undefined}
      className={`${variants[variant]} ${className}`}
      style={{ color: palette[tone], ...style }}
      {...props}
    />
  );
}

export default memo(Text);
