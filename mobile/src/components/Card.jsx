import { View } from "react-native";
import { tones } from "@/styles/tones";

/** `flush` drops the padding, for a map, a photo or rows that reach the edges. */
export default function Card({
  tone,
  flush = false,
  className = "",
  ...props
}) {
  const colours = tone
    ? `${tones[tone].ground} ${tones[tone].border}`
    : "border-edge bg-card";
  return (
    <View
      className={`rounded-card border-2 ${colours} ${flush ? "overflow-hidden" : "gap-3 p-4"} ${className}`}
      {...props}
    />
  );
}
