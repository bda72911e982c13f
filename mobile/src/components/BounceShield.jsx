import { View } from "react-native";
import { useBounceSpot } from "@/utils/bounce";

const REACH = 36;

/**
 * Swallows a glove's second touch, whatever screen has appeared under it.
 * It covers only the spot that was tapped, so a quick tap elsewhere still counts.
 */
export default function BounceShield() {
  const spot = useBounceSpot((state) => state.spot);
  if (!spot) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{
        position: "absolute",
        left: spot.x - REACH,
        top: spot.y - REACH,
        width: REACH * 2,
        height: REACH * 2,
      }}
    />
  );
}
