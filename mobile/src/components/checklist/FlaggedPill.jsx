import { View } from "react-native";
import { Flag } from "../icons";
import StatusPill from "../StatusPill";

export default function FlaggedPill() {
  return (
    <View role="status" aria-live="polite">
      <StatusPill tone="amber" icon={Flag} text="Flagged for the office" />
    </View>
  );
}
