import { View } from "react-native";
import Button from "../Button";
import { Plus } from "../icons";

/** Words that one tap puts in. */
export default function Suggestions({ words, icon = Plus, onPick }) {
  if (words.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {words.map((word) => (
        <Button
          guarded
          key={word}
          title={word}
          icon={icon}
          variant="quiet"
          className="max-w-full"
          onPress={() => onPick(word)}
        />
      ))}
    </View>
  );
}
