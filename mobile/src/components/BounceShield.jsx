import { View } from "react-native";
import { BOUNCE_REACH, useBounceSpot } from "@/utils/bounce";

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
        left: spot.x - BOUNCE_REACH,
        top: spot.y - BOUNCE_REACH,
        width: BOUNCE_REACH * 2,
        height: BOUNCE_REACH * 2,
      }}
    />
  );
}
