import { View } from "react-native";
import Svg, { Path, Polyline } from "react-native-svg";
import { usePalette } from "@/styles/Theme";
import Pin from "./Pin";

const GRID = 32;

const marks = (length, draw) =>
  Array.from({ length: length / GRID }, (_, at) => draw((at + 0.5) * GRID));

const gridPath = ({ width, height }) =>
  [
    ...marks(width + GRID, (x) => `M${x} 0V${height}`),
    ...marks(height + GRID, (y) => `M0 ${y}H${width}`),
  ].join("");

/** The stops in their relative places, north up, for when there are no streets to show. */
export default function Sketch({ stops, pins, box, pinSize, onPress }) {
  const palette = usePalette();
  const pinOf = (stop) => pins.find((pin) => pin.stops.includes(stop));
  return (
    <View className="absolute inset-0 bg-card">
      <Svg aria-hidden width={box.width} height={box.height}>
        <Path d={gridPath(box)} stroke={palette.quiet} strokeWidth={1} />
        <Polyline
          points={stops
            .map(pinOf)
            .map(({ x, y }) => `${x},${y}`)
            .join(" ")}
          fill="none"
          stroke={palette.soft}
          strokeWidth={4}
          strokeDasharray="0.1 9"
          strokeLinecap="round"
        />
      </Svg>
      {pins.map((pin) => (
        <View
          key={pin.stops[0].job.id}
          className="absolute"
          style={{ left: pin.x - pinSize / 2, top: pin.y - pinSize / 2 }}
        >
          <Pin stops={pin.stops} onPress={() => onPress(pin.stops)} />
        </View>
      ))}
    </View>
  );
}
