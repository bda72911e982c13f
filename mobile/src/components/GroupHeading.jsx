import { View } from "react-native";
import Text from "./Text";

export default function GroupHeading({ title, detail, className = "" }) {
  return (
    <View className={`flex-row items-baseline gap-3 px-1 pt-1 ${className}`}>
      <Text role="heading" variant="strong" className="flex-1">
        {title}
      </Text>
      {detail != null && (
        <Text variant="small" tone="soft">
          {detail}
        </Text>
      )}
    </View>
  );
}
