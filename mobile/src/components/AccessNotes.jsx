import { View } from "react-native";
import Icon from "./Icon";
import { KeyRound } from "./icons";
import Text from "./Text";

export default function AccessNotes({ notes }) {
  if (!notes) return null;
  return (
    <View className="flex-row gap-2 rounded-field bg-quiet px-3 py-2">
      <Icon icon={KeyRound} />
      <Text variant="strong" className="flex-1">
        {notes}
      </Text>
    </View>
  );
}
