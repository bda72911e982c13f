import { Children } from "react";
import { View } from "react-native";
import Card from "./Card";
import GroupHeading from "./GroupHeading";

/** Rows in one card, with a line between them and an optional heading above. */
export default function RowGroup({ title, className = "", children }) {
  return (
    <View className={`gap-2 ${className}`}>
      {title ? <GroupHeading title={title} /> : null}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <View
            key={row.key}
            className={index > 0 ? "border-t border-divider" : ""}
          >
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
