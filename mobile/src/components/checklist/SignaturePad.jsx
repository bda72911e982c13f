import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path, Rect } from "react-native-svg";
import { palettes } from "@/styles/palettes";
import Text from "../Text";

const { card: PAPER, ink: INK } = palettes.sun;

const LEAST_INK = 12;
const DRAW_WITHIN_MS = 10_000;

const point = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A PNG's size is in its first bytes, and differs from the view's by the screen's density. */
function pngSize(base64) {
  const header = atob(base64.slice(0, 32));
  const at = (start) =>
    header.charCodeAt(start + 2) * 256 + header.charCodeAt(start + 3);
  return { width: at(16), height: at(20) };
}

// The library has no way to report a failure, and simply never calls back.
function drawPng(svg) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(reject, DRAW_WITHIN_MS, new Error("No PNG was drawn."));
    svg.toDataURL(resolve);
  }).finally(() => clearTimeout(timer));
}

/** `strokes` are SVG paths. `ref` gets `draw()`, which gives them as a picture. */
export default function SignaturePad({ ref, strokes, onStroke }) {
  const svg = useRef(null);
  const path = useRef("");
  const hasMoved = useRef(false);
  const [wet, setWet] = useState("");

  useImperativeHandle(ref, () => ({
    async draw() {
      const base64 = await drawPng(svg.current);
      return { type: "image/png", base64, ...pngSize(base64) };
    },
  }));

  const pen = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => {
      path.current = `M${point(touch)}L${point(touch)}`;
      hasMoved.current = false;
    })
    .onUpdate((touch) => {
      path.current += `L${point(touch)}`;
      hasMoved.current ||=
        Math.hypot(touch.translationX, touch.translationY) >= LEAST_INK;
      setWet(path.current);
    })
    .onFinalize(() => {
      // A dot alone is a raindrop or a knuckle; after other strokes it dots an i.
      if (hasMoved.current || strokes.length > 0) onStroke(path.current);
      path.current = "";
      setWet("");
    });

  const ink = [...strokes, wet].join("");
  return (
    <GestureDetector gesture={pen}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label="Signature pad"
        style={{ flex: 1 }}
      >
        <Svg ref={svg} width="100%" height="100%">
          <Rect width="100%" height="100%" fill={PAPER} />
          <Path
            d={ink}
            fill="none"
            stroke={INK}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <View className="pointer-events-none absolute inset-x-4 bottom-3 border-t-2 border-divider pt-1">
          <Text variant="small" tone="soft" className="select-none">
            Sign above the line
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}
