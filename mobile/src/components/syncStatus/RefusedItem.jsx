import { View } from "react-native";
import Button from "../Button";
import { Trash } from "../icons";
import Text from "../Text";
import { refusalAdvice, refusalWords } from "./problemWords";
import { contentOf, kindOf } from "./queueWords";

export default function RefusedItem({ item, isOffice, onDiscard }) {
  const title = [kindOf(item), item.step?.label].filter(Boolean).join(": ");
  const content = contentOf(item);
  const { cause, detail } = refusalWords(item);
  return (
    <View className="gap-2 border-t border-divider pt-3">
      <Text variant="strong">{title}</Text>
      {content ? (
        <View className="rounded-field bg-quiet p-3">
          <Text selectable>{content}</Text>
        </View>
      ) : null}
      <Text tone="red">Not accepted. {cause}</Text>
      <Text variant="small" tone="soft">
        {refusalAdvice(item, isOffice)}
        {detail && `\nFor whoever runs your server: ${detail}`}
      </Text>
      <Button
        title="Discard"
        label={`Discard ${title}`}
        icon={Trash}
        variant="danger"
        onPress={onDiscard}
      />
    </View>
  );
}
