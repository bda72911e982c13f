import { View } from "react-native";
import Button from "../Button";
import IconButton from "../IconButton";
import { ArrowUpDown } from "../icons";
import Text from "../Text";

export default function BoardHeading({ title, detail, onMove, onReorder }) {
  return (
    <View className="flex-row items-center gap-2 pb-2 pl-1 pt-3">
      <View className="flex-1">
        <Text role="heading" variant="strong">
          {title}
        </Text>
        <Text variant="small" tone="soft">
          {detail}
        </Text>
      </View>
      {onReorder && (
        <IconButton
          icon={ArrowUpDown}
          label={`Reorder: ${title}`}
          onPress={onReorder}
        />
      )}
      {onMove && (
        <Button
          variant="quiet"
          title="Move"
          label={`Move: ${title}`}
          onPress={onMove}
        />
      )}
    </View>
  );
}
