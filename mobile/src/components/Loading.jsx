import { ActivityIndicator, View } from "react-native";
import { usePalette } from "@/styles/Theme";
import Text from "./Text";

export default function Loading({ message = "Loading…" }) {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator
        aria-label={message}
        size="large"
        color={palette.ink}
      />
      <Text tone="soft" className="text-center">
        {message}
      </Text>
    </View>
  );
}
