import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import GroupHeading from "../GroupHeading";
import StopRow from "./StopRow";

/** `header` scrolls with the stops, so that a small phone can give them its whole height. */
export default function StopList({ header, stops, earlier, onOpen }) {
  const renderStop = ({ item }) => (
    <View className="gap-2 pb-2">
      {item === earlier[0] && (
        <GroupHeading title="Unfinished from earlier days" className="mt-2" />
      )}
      <StopRow stop={item} onPress={() => onOpen(item)} />
    </View>
  );
  return (
    <FlashList
      data={[...stops, ...earlier]}
      keyExtractor={({ job }) => job.id}
      renderItem={renderStop}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
      ListHeaderComponent={<View className="gap-2 pb-3">{header}</View>}
    />
  );
}
