import { View } from "react-native";

/** Light on the header's dark, and set in from the edge, so that it reads in the sun. */
export default function ProgressBar({ done, total }) {
  return (
    <View aria-hidden className="bg-bar px-2 pb-1">
      <View className="h-1.5 overflow-hidden rounded-full bg-soft">
        <View
          className="h-1.5 bg-onBar"
          style={{ width: `${total > 0 ? (100 * done) / total : 100}%` }}
        />
      </View>
    </View>
  );
}
