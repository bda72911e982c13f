import { memo } from "react";
import { View } from "react-native";
import { usePalette } from "@/styles/Theme";

/** Draws one of icons.js. It is decoration: the word beside it is what a screen reader says. */
function Icon({ icon: Glyph, tone = "ink", size = 24 }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[tone]} size={size} strokeWidth={2.25} />
    </View>
  );
}

// An SVG is the dearest thing on a screen to redraw.
export default memo(Icon);
