import { View } from "react-native";

export default function ProgressBar({ done, total }) {
  return (
    <View aria-hidden className="h-1 bg-divider">
      <View
        className="h-1 bg-green"
        style={{ width: `${total > 0 ? (100 * done) / total : 100}%` }}
      />
    </View>
  );
}
