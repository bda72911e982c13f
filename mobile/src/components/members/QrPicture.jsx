import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";
import { usePalette } from "@/styles/Theme";

// Scanners need this many blank modules around the code.
const QUIET_ZONE = 4;

function draw(text) {
  const { size, data } = encode(text, { ecc: "M", border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return { modules: size, path: squares.join("") };
}

export default function QrPicture({ text, label, size = 216 }) {
  const palette = usePalette();
  const { modules, path } = useMemo(() => draw(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill={palette.card} />
        <Path d={path} fill={palette.ink} />
      </Svg>
    </View>
  );
}
