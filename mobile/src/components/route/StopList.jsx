import { View } from "react-native";
import GroupHeading from "../GroupHeading";
import List from "../List";
import Text from "../Text";
import StopRow from "./StopRow";

/** `header` scrolls with the stops, so that a small phone can give them its whole height. */
export default function StopList({ header, stops, earlier, onOpen }) {
  const renderStop = ({ item }) => (
    <View className="gap-2 pb-2">
      {item === earlier[0] && (
        <View className="mt-2">
          <GroupHeading title="Unfinished from earlier days" />
          <Text variant="small" tone="soft" className="px-1">
            Tap one to do it or skip it, or ask the office to move it.
          </Text>
        </View>
      )}
      <StopRow stop={item} onPress={() => onOpen(item)} />
    </View>
  );
  return (
    <List
      data={[...stops, ...earlier]}
      keyExtractor={({ job }) => job.id}
      renderItem={renderStop}
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
      ListHeaderComponent={<View className="gap-2 pb-3">{header}</View>}
    />
  );
}
